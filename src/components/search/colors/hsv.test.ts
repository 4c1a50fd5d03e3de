import fc from 'fast-check';

import { convertHsvToHex, parseHexInput } from './hsv';

test.each([
  ['#E2762D', '#e2762d'],
  [' e2762d ', '#e2762d'],
  ['##e2762d', '#e2762d'],
  ['#f80', '#ff8800'],
])('%j is read as %s', (text, expected) => {
  expect(convertHsvToHex(parseHexInput(text, 0)!)).toBe(expected);
});

test.each(['', '#', '#e276', '#e2762d80', 'orange', '#ggg'])('%j is not a color', (text) => {
  expect(parseHexInput(text, 0)).toBeNull();
});

test('a gray keeps the previous hue', () => {
  expect(parseHexInput('#808080', 200)?.h).toBe(200);
});

test('a typed color is searched exactly', () => {
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 0xffffff }), (value) => {
      const hex = `#${value.toString(16).padStart(6, '0')}`;
      expect(convertHsvToHex(parseHexInput(hex, 0)!)).toBe(hex);
    }),
    { seed: 1 },
  );
});
