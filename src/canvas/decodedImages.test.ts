import { createDecodedImages, DECODED_BYTE_LIMIT } from './decodedImages';

const waitForLoads = () => new Promise((resolve) => setImmediate(resolve));

function buildRequest(assetRef: string, width: number) {
  const ref = `${assetRef}.${width > 512 ? 'preview' : 'thumb'}`;
  return { assetRef, ref, width, byteCount: width * width * 4 };
}

/** The images are squares. `liveImages` holds those that have not been disposed of. */
function createTestImages() {
  const unavailableRefs = new Set<string>();
  const decodedRefs: string[] = [];
  const liveImages = new Set<{ width(): number }>();
  const images = createDecodedImages({
    source: {
      load: async (ref) => (unavailableRefs.has(ref) ? Promise.reject(new Error('Offline')) : ref),
    },
    async decodeImage(uri, width) {
      const image = {
        width: () => width,
        height: () => width,
        dispose: () => void liveImages.delete(image),
      };
      decodedRefs.push(uri);
      liveImages.add(image);
      return image;
    },
    onChange: () => undefined,
  });

  async function request(...requests: [assetRef: string, width: number][]) {
    images.setRequests(requests.map(([assetRef, width]) => buildRequest(assetRef, width)));
    await waitForLoads();
  }

  const getLiveByteCount = () =>
    [...liveImages].reduce((sum, image) => sum + image.width() ** 2 * 4, 0);
  return { images, unavailableRefs, decodedRefs, liveImages, request, getLiveByteCount };
}

test('the thumbnail shows first, and the preview replaces it', async () => {
  const { images, decodedRefs, liveImages, request } = createTestImages();
  await request(['a', 1024]);
  expect(decodedRefs).toEqual(['a.thumb', 'a.preview']);
  expect([...liveImages]).toEqual([images.getImage('a')]);
});

test('the thumbnail stays when the preview is unavailable', async () => {
  const { images, unavailableRefs, request } = createTestImages();
  unavailableRefs.add('a.preview');
  await request(['a', 1024]);
  expect(images.getImage('a')?.width()).toBe(512);
});

test('a failed image loads on retry', async () => {
  const { images, unavailableRefs, request } = createTestImages();
  unavailableRefs.add('a.thumb');
  await request(['a', 128]);
  expect(images.hasFailed('a')).toBe(true);

  unavailableRefs.clear();
  images.retry();
  await waitForLoads();
  expect(images.hasFailed('a')).toBe(false);
  expect(images.getImage('a')?.width()).toBe(128);
});

test('an image that leaves the view before its turn is not decoded', async () => {
  const { images, decodedRefs, request } = createTestImages();
  images.setRequests([buildRequest('a', 128)]);
  await request(['b', 128]);
  expect(decodedRefs).toEqual(['b.thumb']);
});

test('panning back, or zooming out a little, decodes nothing', async () => {
  const { decodedRefs, request } = createTestImages();
  await request(['a', 256]);
  await request(['b', 256]);
  await request(['a', 181]);
  expect(decodedRefs).toEqual(['a.thumb', 'b.thumb']);
});

test('a long pan releases the images that left the view first', async () => {
  const { images, request, getLiveByteCount } = createTestImages();
  for (let index = 0; index < 20; index += 1) {
    await request(['always', 2048], [`passing-${index}`, 2048]);
    expect(getLiveByteCount()).toBeLessThanOrEqual(DECODED_BYTE_LIMIT);
  }
  expect(images.getImage('passing-0')).toBeNull();
  expect(images.getImage('passing-18')).not.toBeNull();
  expect(images.getImage('always')?.width()).toBe(2048);
});

test('images that are larger than requested make room for new ones', async () => {
  const { images, request, getLiveByteCount } = createTestImages();
  const buildRequests = (prefix: string, count: number, width: number) =>
    Array.from({ length: count }, (_, index): [string, number] => [`${prefix}-${index}`, width]);
  await request(...buildRequests('old', 4, 2048));
  const requests = [...buildRequests('old', 4, 1024), ...buildRequests('new', 12, 1024)];
  await request(...requests);

  expect(getLiveByteCount()).toBeLessThanOrEqual(DECODED_BYTE_LIMIT);
  expect(requests.filter(([assetRef]) => images.getImage(assetRef) === null)).toEqual([]);
});

test('disposing releases every image, including one that is still loading', async () => {
  const { images, liveImages, request } = createTestImages();
  await request(['a', 128]);
  images.setRequests([buildRequest('b', 128)]);
  images.dispose();
  await waitForLoads();
  expect(liveImages.size).toBe(0);
});
