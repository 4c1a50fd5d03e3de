import fc from 'fast-check';

import { buildStripes } from '../../dev/fixtures/pixels';
import { computePalette } from './palette';

test('returns flat colors exactly, with their shares, the largest first', () => {
  expect(computePalette(buildStripes(['#e63946', 10], ['#1d3557', 30]))).toEqual([
    { hex: '#1d3557', weight: 0.75 },
    { hex: '#e63946', weight: 0.25 },
  ]);
});

test('ignores transparent pixels', () => {
  expect(computePalette(buildStripes(['#00000000', 45], ['#ffffff', 5]))).toEqual([
    { hex: '#ffffff', weight: 1 },
  ]);
});

test('is empty for a fully transparent image', () => {
  expect(computePalette(buildStripes(['#ff000000', 5]))).toEqual([]);
});

test('merges shades of one color', () => {
  expect(computePalette(buildStripes(['#2f60c0', 10], ['#3464c4', 10]))).toHaveLength(1);
});

test('keeps a small vivid accent among seven larger grays', () => {
  const grays = ['#000000', '#303030', '#555555', '#808080', '#a8a8a8', '#d0d0d0', '#ffffff'];
  const pixels = buildStripes(...grays.map((hex): [string, number] => [hex, 14]), ['#ff5500', 1]);

  expect(computePalette(pixels).map((color) => color.hex)).toContain('#ff5500');
});

test('has at most six valid colors whose weights sum to 1', () => {
  const stripe = fc.tuple(fc.stringMatching(/^#[0-9a-f]{6}$/), fc.integer({ min: 1, max: 5 }));

  fc.assert(
    fc.property(fc.array(stripe, { minLength: 1, maxLength: 40 }), (stripes) => {
      const palette = computePalette(buildStripes(...stripes));
      expect(palette.map((color) => color.hex).join('')).toMatch(/^(#[0-9a-f]{6}){1,6}$/);
      expect(palette.reduce((sum, color) => sum + color.weight, 0)).toBeCloseTo(1);
    }),
    { seed: 1, numRuns: 50 },
  );
});
