import fc from 'fast-check';

import {
  getAnchor,
  getAnchoredRect,
  getCenter,
  getDoubleTapWidth,
  getImageRect,
  isTallImage,
  type Placement,
} from './geometry';

const bounds = { x: 0, y: 100, width: 400, height: 600 };
const atRest: Placement = { slot: null, x: 0, y: 0, width: 0, isZoomed: false };
const photo = { slot: 0, width: 4000, height: 3000, focusY: null };
const longPage = { slot: 0, width: 800, height: 36_000, focusY: null };

test('an image at rest is fitted and centered', () => {
  expect(getImageRect(photo, bounds, atRest)).toEqual({ x: 0, y: 250, width: 400, height: 300 });
});

test('the screenshot of a 20:9 phone is not tall, so it fits whole', () => {
  expect(isTallImage({ width: 1080, height: 2400 })).toBe(false);
});

test('a tall image fits the width and starts at its top', () => {
  expect(getImageRect(longPage, bounds, atRest)).toEqual({ ...bounds, height: 18_000 });
});

test('a tall image with a focus starts with it in the middle', () => {
  const rect = getImageRect({ ...longPage, focusY: 0.25 }, bounds, atRest);
  expect(getAnchor(rect, getCenter(bounds)).y).toBeCloseTo(0.25);
});

test('a scrolled image keeps its part in view when the bounds become narrower', () => {
  const scrolled = { slot: 0, x: 0, y: -9000, width: 400, isZoomed: false };
  const rect = getImageRect(longPage, { ...bounds, width: 200 }, scrolled);
  expect(getAnchor(rect, { x: 0, y: 0 }).y).toBeCloseTo(0.5);
});

test('the zoom of one page does not affect another', () => {
  const zoomed = { slot: 1, x: -100, y: 0, width: 1200, isZoomed: true };
  expect(getImageRect(photo, bounds, zoomed).width).toBe(400);
});

test('a double tap makes a panorama fill the height', () => {
  expect(getDoubleTapWidth({ width: 8000, height: 2000 }, bounds)).toBe(2400);
});

test('zooming keeps the anchor under the focal point', () => {
  const focalPoint = { x: 120, y: 300 };
  const anchor = getAnchor(getImageRect(photo, bounds, atRest), focalPoint);
  const zoomedAnchor = getAnchor(getAnchoredRect(photo, 1700, anchor, focalPoint), focalPoint);
  expect(zoomedAnchor.x).toBeCloseTo(anchor.x);
  expect(zoomedAnchor.y).toBeCloseTo(anchor.y);
});

test('no pan uncovers the bounds beside an image that is larger than they are', () => {
  const offset = fc.integer({ min: -9000, max: 9000 });
  const width = fc.integer({ min: 800, max: 4000 });
  fc.assert(
    fc.property(fc.record({ x: offset, y: offset, width }), (pan) => {
      const rect = getImageRect(photo, bounds, { ...pan, slot: 0, isZoomed: true });
      expect(rect.x).toBeLessThanOrEqual(0);
      expect(rect.y).toBeLessThanOrEqual(100);
      expect(rect.x + rect.width).toBeGreaterThanOrEqual(400);
      expect(rect.y + rect.height).toBeGreaterThanOrEqual(700);
    }),
    { seed: 1 },
  );
});
