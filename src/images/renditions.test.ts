import { getThumbCropHeight, listSegments } from './renditions';

test('an image of exactly 2.2:1 has no segments', () => {
  expect(listSegments('a', { width: 1000, height: 2200 })).toEqual([]);
});

test('segments cover a taller image without a gap, and the last one is shorter', () => {
  expect(listSegments('a', { width: 1000, height: 4500 })).toEqual([
    { ref: 'a.segment-0', top: 0, height: 2200 },
    { ref: 'a.segment-1', top: 2200, height: 2200 },
    { ref: 'a.segment-2', top: 4400, height: 100 },
  ]);
});

test('a link without a cover has no segments', () => {
  expect(listSegments('a', { width: 0, height: 0 })).toEqual([]);
});

test.each([
  [500, 500],
  [36_000, 1738],
])('the thumbnail of a 790 x %i image shows %i rows', (height, expectedHeight) => {
  expect(getThumbCropHeight({ width: 790, height })).toBe(expectedHeight);
});
