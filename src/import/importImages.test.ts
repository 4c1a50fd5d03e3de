import { fileURLToPath } from 'node:url';

import sharp from 'sharp';

import { MAX_IMAGE_BYTES } from '@/images/limits';
import { loadRecords } from '@/library/loadRecords';

import { createImageDevice, type ImageDevice } from '../../dev/fixtures/imageDevice';
import { createTestImage } from '../../dev/fixtures/images';
import { buildBoard, buildCapture } from '../../dev/fixtures/records';
import { stageContent } from './stageContent';

let device: ImageDevice;

beforeEach(async () => {
  device = await createImageDevice({ records: { board: [buildBoard('moodboard')] } });
});
afterEach(() => device.close());

function createCanvas(width: number, height: number, background: string) {
  return sharp({ create: { width, height, channels: 4, background } });
}

async function provideColor(hex: string, fileName: string | null) {
  return device.provideImage((await createTestImage(hex)).bytes, fileName);
}

async function importBytes(bytes: Uint8Array, fileName: string | null = 'file') {
  const [outcome] = await device.importContent({
    images: [await device.provideImage(bytes, fileName)],
  });
  const [capture] = await device.listAllCaptures();
  return { outcome, capture: capture! };
}

async function loadRendition(ref: string) {
  return sharp(fileURLToPath(await device.imageCache.load(ref)));
}

test('an image becomes a pending capture in Inbox, named by its content', async () => {
  const { ref, bytes } = await createTestImage('#ff0000');

  const { capture } = await importBytes(bytes, 'Red poster.PNG');

  expect(capture).toMatchObject({
    kind: 'image',
    title: 'Red poster',
    assetRef: ref,
    byteSize: bytes.length,
    inInbox: true,
    processingState: 'pending',
    palette: [{ hex: '#ff0000', weight: 1 }],
    blurhash: expect.any(String),
  });
});

test('an imported image is found by color at once', async () => {
  const { capture } = await importBytes((await createTestImage('#ff0000')).bytes);

  expect(await device.listIds({ colors: ['#f01010'] })).toEqual([capture.id]);
});

test.each(['png', 'jpeg', 'gif', 'webp'] as const)(
  'a %s is accepted whatever its name says',
  async (format) => {
    const { outcome } = await importBytes(
      await createCanvas(9, 9, 'teal').toFormat(format).toBuffer(),
      'notes.txt',
    );

    expect(outcome?.kind).toBe('saved');
  },
);

test.each(['avif', 'tiff'] as const)('a %s is rejected by name and cause', async (format) => {
  const { outcome } = await importBytes(
    await createCanvas(9, 9, 'teal').toFormat(format).toBuffer(),
    'scan.png',
  );

  expect(outcome).toEqual({ kind: 'rejected', fileName: 'scan.png', reason: 'unsupportedFormat' });
});

test('an image over 50 MiB is rejected', async () => {
  const bytes = new Uint8Array(MAX_IMAGE_BYTES + 1);
  bytes.set((await createTestImage('#ff0000')).bytes);

  expect((await importBytes(bytes)).outcome).toMatchObject({ reason: 'tooLarge' });
});

test.each([null, '1000012345.jpg', '3F2504E0-4F89-11D3-9A0C-0305E82C3301.png'])(
  'an image with the file name %j is saved without a title',
  async (fileName) => {
    const { capture } = await importBytes((await createTestImage('#ff0000')).bytes, fileName);

    expect(capture.title).toBeNull();
  },
);

test('four images with one file name are saved, and a corrupt file among them is named', async () => {
  const images = await Promise.all(
    ['#ff0000', '#00ff00', '#0000ff', '#ffff00'].map((hex) => provideColor(hex, 'image.png')),
  );
  const truncatedBytes = (await createTestImage('#000000')).bytes.slice(0, 40);
  images.splice(2, 0, await device.provideImage(truncatedBytes, 'broken.png'));

  const outcomes = await device.importContent({ images });

  expect(await device.listIds()).toHaveLength(4);
  expect(outcomes[2]).toEqual({ kind: 'rejected', fileName: 'broken.png', reason: 'unreadable' });
});

test('a file that the other app has withdrawn is named', async () => {
  const images = [{ uri: device.files.getUri('missing'), fileName: 'gone.png' }];

  expect(await device.importContent({ images })).toEqual([
    { kind: 'rejected', fileName: 'gone.png', reason: 'unreadable' },
  ]);
});

test('a copy that fails on a full disk says so', async () => {
  const images = [await provideColor('#ff0000', 'red.png')];
  jest.spyOn(device.files, 'copyFromUri').mockRejectedValue(new Error('ENOSPC'));
  jest.spyOn(device.files, 'getFreeByteCount').mockResolvedValue(0);

  expect(await device.importContent({ images })).toMatchObject([{ reason: 'storageFull' }]);
});

test('an image that is already in the library gets the chosen board and tags', async () => {
  await device.importContent({ images: [await provideColor('#ff0000', 'first.png')] });

  const outcomes = await device.importContent(
    { images: [await provideColor('#ff0000', 'second.png')] },
    { boardId: 'moodboard', tagNames: ['red'] },
  );

  expect(outcomes).toMatchObject([{ kind: 'duplicate' }]);
  expect(await device.listAllCaptures()).toMatchObject([
    { title: 'first', boardIds: ['moodboard'], tagIds: [expect.any(String)] },
  ]);
});

test('saving an image again returns its original to a capture that has lost it', async () => {
  const { ref, bytes } = await createTestImage('#ff0000');
  await loadRecords(device.database, { capture: [buildCapture('lost', { assetRef: ref })] });

  const { outcome } = await importBytes(bytes);

  expect(outcome).toEqual({ kind: 'duplicate', captureId: 'lost' });
  expect(await device.listCacheFiles()).toEqual([ref]);
});

test('stopping the importer finishes the current image and refuses the rest', async () => {
  const images = [await provideColor('#ff0000', null), await provideColor('#0000ff', null)];
  const items = await stageContent(device.files, { images, text: null }, 'staged');
  const refusal = device.importer.importItems(items, { boardId: null, tagNames: [] }).catch(String);

  await device.importer.stop();

  expect(await device.listAllCaptures()).toHaveLength(1);
  expect(await refusal).toContain('stopped');
});

test('a rotated photo has its upright size and an upright thumbnail', async () => {
  const { capture } = await importBytes(
    await createCanvas(60, 40, 'teal').withMetadata({ orientation: 6 }).jpeg().toBuffer(),
  );

  expect(capture).toMatchObject({ width: 40, height: 60 });
  expect(await (await loadRendition(capture.thumbRef!)).metadata()).toMatchObject({
    width: 40,
    height: 60,
  });
});

test('the palette of artwork on transparency ignores the transparent pixels', async () => {
  const artwork = createCanvas(8, 8, 'white').extend({ right: 56, background: '#00000000' });

  const { capture } = await importBytes(await artwork.png().toBuffer());

  expect(capture.palette).toEqual([{ hex: '#ffffff', weight: 1 }]);
});

test('a 790 x 36,000 screenshot has a thumbnail of its top and legible segments, without a server', async () => {
  const page = createCanvas(790, 2000, 'red').extend({ bottom: 34_000, background: 'blue' });

  const { capture } = await importBytes(await page.png({ compressionLevel: 1 }).toBuffer());

  const thumb = await loadRendition(capture.thumbRef!);
  expect(await thumb.metadata()).toMatchObject({ width: 540, height: 1188 });
  expect((await thumb.stats()).channels[2]?.max).toBeLessThan(16);
  const lastSegment = await loadRendition(`${capture.assetRef}.segment-20`);
  expect(await lastSegment.metadata()).toMatchObject({ width: 790, height: 1240 });
});

test.each(['gif', 'webp'] as const)(
  'the preview of an animated %s keeps its frames',
  async (format) => {
    const frames = await Promise.all(
      ['red', 'blue'].map((color) => createCanvas(9, 9, color).png().toBuffer()),
    );
    const animation = sharp(frames, { join: { animated: true } }).toFormat(format);

    const { capture } = await importBytes(await animation.toBuffer());

    expect(await (await loadRendition(`${capture.assetRef}.preview`)).metadata()).toMatchObject({
      pages: 2,
    });
  },
);
