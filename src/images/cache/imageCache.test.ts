import { buffer } from 'node:stream/consumers';

import { createApiClient } from '@/api/client';
import type { Capture } from '@/api/records';

import { createImageDevice, type ImageDevice, WIFI } from '../../../dev/fixtures/imageDevice';
import { createTestImage } from '../../../dev/fixtures/images';
import { buildCapture } from '../../../dev/fixtures/records';
import { startTestSite, type TestSite } from '../../../dev/fixtures/testSite';

const IMAGE_BYTE_COUNT = 1000;
const IMAGE_BYTES = Buffer.from('GIF89a'.padEnd(IMAGE_BYTE_COUNT));
const HOUR_MS = 3_600_000;

let server: TestSite;
let device: ImageDevice;

beforeEach(async () => {
  server = await startTestSite();
});
afterEach(() => Promise.all([device.close(), server.close()]));

async function openDevice({
  maxImageCount = 100,
  keepsFavoritesOffline = false,
  captures = [] as Capture[],
  timeoutMs = 20_000,
} = {}) {
  device = await createImageDevice({
    api: createApiClient({ serverUrl: server.url, token: 'secret' }),
    settings: { maxByteCount: maxImageCount * IMAGE_BYTE_COUNT, keepsFavoritesOffline },
    records: { capture: captures },
    timeoutMs,
  });
}

function serveImages(...refs: string[]) {
  for (const ref of refs) server.routes.set(`/assets/${ref}`, IMAGE_BYTES);
}

/** Loads the images an hour apart. */
async function loadImages(...refs: string[]) {
  serveImages(...refs);
  for (const ref of refs) {
    device.timeMs += HOUR_MS;
    await device.imageCache.load(ref);
  }
}

async function importImage() {
  const image = await createTestImage('#ff0000');
  await device.importContent({ images: [await device.provideImage(image.bytes, null)] });
  return image;
}

function waitUntilCached(ref: string) {
  return new Promise<void>((resolve) =>
    device.imageCache.subscribe(() => device.imageCache.getCachedUri(ref) && resolve()),
  );
}

describe('downloads', () => {
  test('an image is downloaded once with the token, and is cached after a restart', async () => {
    await openDevice();
    await loadImages('a.thumb', 'a.thumb');

    await device.restart();

    expect(device.imageCache.getCachedUri('a.thumb')).toMatch(/a\.thumb$/);
    expect(server.requests.map(({ headers }) => headers.authorization)).toEqual(['Bearer secret']);
  });

  test('a download that stalls times out and leaves no file', async () => {
    await openDevice({ timeoutMs: 50 });
    server.routes.set('/assets/a', (_, response) => response.write(IMAGE_BYTES));

    await expect(device.imageCache.load('a')).rejects.toMatchObject({ kind: 'timeout' });

    expect(await device.listCacheFiles()).toEqual([]);
  });

  test('a Wi-Fi login page is not cached as the image', async () => {
    await openDevice();
    server.routes.set('/assets/a', '<html>Accept the terms</html>');

    await expect(device.imageCache.load('a')).rejects.toMatchObject({ kind: 'invalidResponse' });

    expect(await device.listCacheFiles()).toEqual([]);
  });

  test('a ref that is not a plain file name is refused', async () => {
    await openDevice();

    await expect(device.imageCache.load('../a')).rejects.toThrow('not an image ref');
  });

  test('on a full disk the cache makes room and tries again', async () => {
    await openDevice();
    await loadImages('old');
    jest.spyOn(device.files, 'download').mockRejectedValueOnce(new Error('ENOSPC'));
    jest.spyOn(device.files, 'getFreeByteCount').mockResolvedValue(0);

    await loadImages('new');

    expect(await device.listCacheFiles()).toEqual(['new']);
  });
});

describe('size limit', () => {
  test('the least recently used image is evicted', async () => {
    await openDevice({ maxImageCount: 3.5 });
    await loadImages('a', 'b', 'c');
    device.imageCache.getCachedUri('a');

    await loadImages('d');

    expect(await device.listCacheFiles()).toEqual(['a', 'c', 'd']);
  });

  test('full images are evicted before older thumbnails', async () => {
    await openDevice({ maxImageCount: 2.5 });

    await loadImages('a.thumb', 'b.preview', 'c.preview');

    expect(await device.listCacheFiles()).toEqual(['a.thumb', 'c.preview']);
  });

  test('lowering the limit evicts at once', async () => {
    await openDevice();
    await loadImages('a', 'b', 'c');

    await device.imageCache.updateSettings({ maxByteCount: 1500, keepsFavoritesOffline: false });

    expect(await device.imageCache.getUsage()).toMatchObject({ byteCount: IMAGE_BYTE_COUNT });
  });

  test('an original that awaits upload survives eviction, a restart and clearing', async () => {
    await openDevice({ maxImageCount: 0 });
    const { ref, bytes } = await importImage();
    await loadImages('a');
    await device.restart();

    await device.imageCache.clear();

    expect(await device.listCacheFiles()).toEqual([ref]);
    expect(await device.imageCache.getUsage()).toMatchObject({ pinnedByteCount: bytes.length });
  });

  test('favorites that are kept offline survive clearing', async () => {
    await openDevice({
      keepsFavoritesOffline: true,
      captures: [buildCapture('a', { isFavorite: true }), buildCapture('b')],
    });
    await loadImages('asset-a.preview', 'asset-b.preview');

    await device.imageCache.clear();

    expect(await device.listCacheFiles()).toEqual(['asset-a.preview']);
  });

  test('an original that was imported again since it became unused is not removed', async () => {
    await openDevice();
    const { ref } = await importImage();

    await device.imageCache.removeAssets([ref]);

    expect(await device.listCacheFiles()).toEqual([ref]);
  });

  test('removing an asset deletes its renditions too', async () => {
    await openDevice();
    await loadImages('a', 'a.thumb', 'a.segment-0', 'ab.thumb');

    await device.imageCache.removeAssets(['a']);

    expect(await device.listCacheFiles()).toEqual(['ab.thumb']);
    expect(device.imageCache.getCachedUri('a')).toBeNull();
  });
});

describe('prefetching', () => {
  const buildCaptures = (ids: string[]) =>
    ids.map((id, index) =>
      buildCapture(id, { createdAt: new Date(1e12 - index * HOUR_MS).toISOString() }),
    );

  test('on Wi-Fi every thumbnail is prefetched, past one that the server lacks', async () => {
    await openDevice({ captures: buildCaptures(['missing', 'a', 'b']) });
    serveImages('asset-a.thumb', 'asset-b.thumb');

    device.setConnectivity(WIFI);
    await waitUntilCached('asset-b.thumb');

    expect(await device.listCacheFiles()).toEqual(['asset-a.thumb', 'asset-b.thumb']);
  });

  test('the full images of favorites are prefetched when they are kept offline', async () => {
    const tallFavorite = buildCapture('a', { isFavorite: true, width: 100, height: 300 });
    await openDevice({ keepsFavoritesOffline: true, captures: [tallFavorite] });
    const refs = ['', '.preview', '.segment-0', '.segment-1', '.thumb'].map(
      (suffix) => `asset-a${suffix}`,
    );
    serveImages(...refs);

    device.setConnectivity(WIFI);
    await waitUntilCached('asset-a.thumb');

    expect(await device.listCacheFiles()).toEqual(refs);
  });
});

describe('uploads', () => {
  test('the original is sent unchanged after a restart, with progress', async () => {
    await openDevice();
    const { ref, bytes } = await importImage();
    await device.restart();
    let receivedBytes;
    server.routes.set(`/assets/${ref}`, async (request, response) => {
      receivedBytes = new Uint8Array(await buffer(request));
      response.writeHead(201).end('{}');
    });
    const fractions: (number | null)[] = [];
    device.imageCache.subscribe(() => fractions.push(device.imageCache.getUploadProgress(ref)));

    await device.imageCache.uploadAsset(ref);

    expect(receivedBytes).toEqual(bytes);
    expect(fractions).toEqual([1, null]);
  });

  test.each([
    [413, '{"code":"too_large","message":"Too large"}', 'refused'],
    [200, '<html>Accept the terms</html>', 'invalidResponse'],
  ])('the answer %i %s is an error', async (status, body, kind) => {
    await openDevice();
    const { ref } = await importImage();
    server.routes.set(`/assets/${ref}`, (_, response) => response.writeHead(status).end(body));

    await expect(device.imageCache.uploadAsset(ref)).rejects.toMatchObject({ kind });
  });

  test('an asset that is not on the device needs no request', async () => {
    await openDevice();

    await device.imageCache.uploadAsset('a');

    expect(server.requests).toEqual([]);
  });
});
