import fc from 'fast-check';

import { toBoardFrame } from './camera';
import { getViewRegion, isSameRegion, listDrawnItems, listVisibleItems } from './culling';
import { containsPoint } from './geometry';

const VIEWPORT = { x: 0, y: 0, w: 390, h: 844 };

test('the region contains everything on screen, at no less than its scale', () => {
  const position = fc.integer({ min: -100_000, max: 100_000 });
  const scale = fc.double({ min: 0.01, max: 6, noNaN: true });
  fc.assert(
    fc.property(fc.record({ x: position, y: position, scale }), (camera) => {
      const region = getViewRegion(camera, VIEWPORT);
      const { x, y, w, h } = toBoardFrame(camera, VIEWPORT);
      expect(containsPoint(region, { x, y })).toBe(true);
      expect(containsPoint(region, { x: x + w, y: y + h })).toBe(true);
      expect(region.scale).toBeGreaterThan(camera.scale * 0.999);
    }),
    { seed: 8 },
  );
});

test('a small pan keeps the region', () => {
  const region = getViewRegion({ x: -10, y: -10, scale: 1 }, VIEWPORT);
  expect(isSameRegion(region, getViewRegion({ x: -30, y: -20, scale: 1 }, VIEWPORT))).toBe(true);
});

test('items near the region are drawn, and only those in it are decoded, center first', () => {
  const region = { x: 0, y: 0, w: 1000, h: 1000, scale: 1 };
  const [corner, center, near, far] = [0, 450, 1200, 5000].map((x) => ({
    x,
    y: x,
    w: 100,
    h: 100,
  }));
  const items = [corner, center, near, far].flatMap((item) => item ?? []);
  expect(listDrawnItems(items, region)).toEqual([corner, center, near]);
  expect(listVisibleItems(items, region)).toEqual([center, corner]);
});
