import sharp from 'sharp';

import { convertDisplayP3ToSrgb, isDisplayP3Png } from './displayP3';

const HEADER_BYTE_COUNT = 33;

function createImage(background: string) {
  return sharp({ create: { width: 1, height: 1, channels: 4, background } });
}

async function createPng(codePoints: number[] | null) {
  const png = await createImage('red').png().toBuffer();
  const chunk = codePoints ? [0, 0, 0, 4, ...Buffer.from('cICP'), ...codePoints, 0, 0, 0, 0] : [];
  return Buffer.concat([
    png.subarray(0, HEADER_BYTE_COUNT),
    Buffer.from(chunk),
    png.subarray(HEADER_BYTE_COUNT),
  ]);
}

test.each([
  ['Display P3', [12, 13, 0, 1], true],
  ['sRGB', [1, 13, 0, 1], false],
  ['no color space', null, false],
])('detects whether a PNG that declares %s needs conversion', async (_, codePoints, expected) => {
  expect(isDisplayP3Png(await createPng(codePoints))).toBe(expected);
});

test('restores the sRGB color from the values that a color management system stores', async () => {
  const p3Values = await createImage('#cb3427').withIccProfile('p3').raw().toBuffer();

  const converted = convertDisplayP3ToSrgb(p3Values);

  const errors = [0xcb, 0x34, 0x27, 0xff].map((value, index) =>
    Math.abs(value - converted[index]!),
  );
  expect(Math.max(...errors)).toBeLessThanOrEqual(2);
});

test('clips a color outside the sRGB gamut', () => {
  expect([...convertDisplayP3ToSrgb(new Uint8Array([0, 255, 0, 128]))]).toEqual([0, 255, 0, 128]);
});
