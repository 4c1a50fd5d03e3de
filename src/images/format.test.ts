import sharp from 'sharp';

import { detectImageFormat } from './format';

function encode(format: 'png' | 'jpeg' | 'gif' | 'webp' | 'avif' | 'tiff') {
  return sharp({ create: { width: 4, height: 4, channels: 3, background: 'red' } })
    .toFormat(format)
    .toBuffer();
}

function buildFileTypeBox(majorBrand: string, compatibleBrands: string, following = '') {
  const size = String.fromCharCode(16 + compatibleBrands.length);
  return Buffer.from(
    `\0\0\0${size}ftyp${majorBrand}\0\0\0\0${compatibleBrands}${following}`,
    'latin1',
  );
}

test.each(['png', 'jpeg', 'gif', 'webp'] as const)('detects %s', async (format) => {
  expect(detectImageFormat(await encode(format))).toBe(format);
});

test.each(['avif', 'tiff'] as const)('does not accept %s', async (format) => {
  expect(detectImageFormat(await encode(format))).toBeNull();
});

test.each([
  ['heic', 'mif1'],
  ['mif1', 'miafheix'],
])('detects HEIC with the major brand %s and the compatible brands %s', (major, compatible) => {
  expect(detectImageFormat(buildFileTypeBox(major, compatible))).toBe('heic');
});

test('ignores a brand name after the file type box', () => {
  expect(detectImageFormat(buildFileTypeBox('isom', 'mp42', 'heic'))).toBeNull();
});

test.each(['', '<svg/>', '%PDF-1.7', 'RIFF\0\0\0\0WAVE'])('does not accept %j', (content) => {
  expect(detectImageFormat(Buffer.from(content))).toBeNull();
});
