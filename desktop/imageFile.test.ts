import sharp from 'sharp';

import { readImageHeader } from './decoding';
import { parseExifDate } from './imageFile';

async function readDate(tags: Record<string, string>) {
  const bytes = await sharp({ create: { width: 2, height: 2, channels: 3, background: 'red' } })
    .withExif({ IFD2: tags })
    .jpeg()
    .toBuffer();
  return parseExifDate((await readImageHeader(bytes)).exif!);
}

test('an EXIF time uses its own offset', async () => {
  const date = await readDate({
    DateTimeOriginal: '2021:06:05 14:30:00',
    OffsetTimeOriginal: '+09:00',
  });

  expect(date).toEqual(new Date('2021-06-05T05:30:00Z'));
});

test('an EXIF time without an offset is local time', async () => {
  expect(await readDate({ DateTimeOriginal: '2021:06:05 14:30:00' })).toEqual(
    new Date(2021, 5, 5, 14, 30),
  );
});

test('the zeros of a camera without a clock are no date', async () => {
  expect(await readDate({ DateTimeOriginal: '0000:00:00 00:00:00' })).toBeNull();
});

test('a damaged EXIF block is no date', () => {
  expect(parseExifDate(Buffer.from('Exif\0\0damaged'))).toBeNull();
});
