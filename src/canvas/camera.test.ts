import fc from 'fast-check';

import {
  getDoubleTapCamera,
  getFitCamera,
  getRevealCamera,
  getTypingCamera,
  panCamera,
  toBoardPoint,
  toScreenArea,
  zoomCamera,
} from './camera';
import { areOverlapping, containsPoint, inflateFrame, type Frame } from './geometry';

const AREA = { x: 16, y: 80, w: 800, h: 600 };
const IDENTITY = { x: 0, y: 0, scale: 1 };
const PARAMETERS = { seed: 8, numRuns: 200 };

const coordinate = fc.integer({ min: -50_000, max: 50_000 });
const length = fc.integer({ min: 1, max: 50_000 });
const frames = fc.record({ x: coordinate, y: coordinate, w: length, h: length });
const scales = fc.double({ min: 0.05, max: 6, noNaN: true });
const cameras = fc.record({ x: coordinate, y: coordinate, scale: scales });

function isInside({ x, y, w, h }: Frame, area: Frame) {
  const tolerantArea = inflateFrame(area, 0.001);
  return (
    containsPoint(tolerantArea, { x, y }) && containsPoint(tolerantArea, { x: x + w, y: y + h })
  );
}

test('fitting shows all content, wherever and however large it is', () => {
  fc.assert(
    fc.property(frames, (bounds) =>
      isInside(toScreenArea(getFitCamera(bounds, AREA), bounds), AREA),
    ),
    PARAMETERS,
  );
});

test('fitting centers small content at its actual size', () => {
  const bounds = { x: -500, y: 900, w: 200, h: 100 };
  expect(toScreenArea(getFitCamera(bounds, AREA), bounds)).toEqual({
    x: 316,
    y: 330,
    w: 200,
    h: 100,
  });
});

test('zooming keeps the focal point in position, also at the limits', () => {
  const focalPoint = { x: 120, y: 450 };
  fc.assert(
    fc.property(cameras, fc.double({ min: 0.01, max: 100, noNaN: true }), (camera, factor) => {
      const before = toBoardPoint(camera, focalPoint);
      const after = toBoardPoint(zoomCamera(camera, factor, focalPoint, 1), focalPoint);
      expect(Math.hypot(after.x - before.x, after.y - before.y)).toBeLessThan(0.001);
    }),
    PARAMETERS,
  );
});

test('a very large board can be zoomed out beyond its fit', () => {
  expect(zoomCamera(IDENTITY, 0.0001, IDENTITY, 0.02).scale).toBe(0.01);
});

test('double taps zoom in until the board is legible, and then fit it', () => {
  const fit = { x: 0, y: 0, scale: 0.2 };
  const first = getDoubleTapCamera(fit, AREA, fit);
  const second = getDoubleTapCamera(first, AREA, fit);
  expect([first.scale, second.scale]).toEqual([0.5, 1.25]);
  expect(getDoubleTapCamera(second, AREA, fit)).toEqual(fit);
});

test('panning never moves all content out of view', () => {
  fc.assert(
    fc.property(frames, coordinate, coordinate, (bounds, x, y) => {
      const camera = panCamera(getFitCamera(bounds, AREA), { x, y }, bounds, AREA);
      return areOverlapping(toScreenArea(camera, bounds), AREA);
    }),
    PARAMETERS,
  );
});

test('a camera that is already beyond the content does not jump back', () => {
  const bounds = { x: 5000, y: 0, w: 100, h: 100 };
  expect(panCamera(IDENTITY, { x: -10, y: 0 }, bounds, AREA).x).toBe(-10);
});

test('revealing a visible frame does not move the camera', () => {
  expect(getRevealCamera(IDENTITY, { x: 100, y: 100, w: 50, h: 50 }, AREA, 1)).toEqual(IDENTITY);
});

test('the text input is always inside the area above the keyboard', () => {
  const area = { ...AREA, h: 260 };
  fc.assert(
    fc.property(cameras, frames, (camera, frame) => {
      const input = { ...frame, h: Math.min(frame.h, area.h) };
      return isInside(toScreenArea(getTypingCamera(camera, frame, area), input), area);
    }),
    PARAMETERS,
  );
});
