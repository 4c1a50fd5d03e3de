import fc from 'fast-check';

import { getMatchFrame, getTopFrame, isStripVisible } from './matchFrame';

const TILE = { width: 170, height: 340 };
const TALL_IMAGE = { width: 790, height: 36_000 };

test('a line that already shows leaves the image at its top', () => {
  const line = { x: 0.1, y: 0.01, width: 0.5, height: 0.001 };

  expect(getMatchFrame(TALL_IMAGE, TILE, line)).toEqual(getTopFrame(TALL_IMAGE, TILE));
});

test('a line at the very end aligns the image with the bottom of the tile', () => {
  const frame = getMatchFrame(TALL_IMAGE, TILE, { x: 0, y: 0.999, width: 1, height: 0.001 });

  expect(frame.top + frame.height).toBeCloseTo(TILE.height);
});

test('the frame fills the tile and shows the start of the line', () => {
  const side = fc.integer({ min: 200, max: 36_000 });
  const fraction = fc.double({ min: 0.01, max: 0.97, noNaN: true });
  fc.assert(
    fc.property(side, side, fraction, fraction, (width, height, x, y) => {
      const line = { x, y, width: 0.02, height: 0.01 };
      const frame = getMatchFrame({ width, height }, TILE, line);

      expect(Math.max(frame.left, frame.top)).toBeLessThanOrEqual(0);
      expect(frame.left + frame.width).toBeGreaterThan(TILE.width - 0.01);
      expect(frame.top + frame.height).toBeGreaterThan(TILE.height - 0.01);
      expect(isStripVisible(line, frame, TILE.height)).toBe(true);
      expect(frame.left + x * frame.width).toBeGreaterThan(-0.01);
      expect(frame.left + x * frame.width).toBeLessThan(TILE.width);
    }),
    { seed: 1 },
  );
});
