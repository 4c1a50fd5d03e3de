import { copyPatch, getPixelAt, mapPixelToRendition, readPixelHex } from './sampling';

const RED = [255, 0, 10, 255];
const BLUE = [0, 0, 255, 255];
const CLEAR = [0, 0, 0, 0];
const pixels = { width: 2, height: 2, data: Uint8Array.from([RED, BLUE, CLEAR, RED].flat()) };

test('a point maps to the pixel under it in a zoomed and panned image', () => {
  const rect = { x: -1000, y: -500, width: 4000, height: 2000 };
  expect(getPixelAt({ x: 19, y: 10 }, rect, { width: 400, height: 200 })).toEqual({
    x: 101,
    y: 51,
  });
});

test('the far edge of an image maps to its last pixel', () => {
  const rect = { x: 0, y: 0, width: 100, height: 100 };
  expect(getPixelAt({ x: 100, y: 100 }, rect, pixels)).toEqual({ x: 1, y: 1 });
});

test('a pixel of the original maps into a later segment at half the size', () => {
  const part = { ref: 'asset.segment-2', top: 4400, height: 2200 };
  const rendition = { width: 500, height: 1100, data: new Uint8Array() };
  expect(mapPixelToRendition({ x: 301, y: 4410 }, 1000, part, rendition)).toEqual({ x: 150, y: 5 });
});

test('a hex value has two digits for each channel', () => {
  expect(readPixelHex(pixels, { x: 0, y: 0 })).toBe('#ff000a');
});

test('a transparent pixel has no color', () => {
  expect(readPixelHex(pixels, { x: 0, y: 1 })).toBeNull();
});

test('a patch at a corner is transparent outside the image', () => {
  const expectedRows = [
    [CLEAR, CLEAR, CLEAR],
    [RED, BLUE, CLEAR],
    [CLEAR, RED, CLEAR],
  ];
  expect([...copyPatch(pixels, { x: 1, y: 0 }, 3)]).toEqual(expectedRows.flat(2));
});
