import { planImageRequests, VISIBLE_BYTE_LIMIT, type ImageItem } from './resolution';

const TALL_CAPTURE = { assetRef: 'tall', width: 790, height: 36_000 };

function buildItem(fields: Partial<ImageItem> = {}): ImageItem {
  const capture = { assetRef: 'photo', width: 4000, height: 3000 };
  return { x: 0, y: 0, w: 320, h: 240, capture, ...fields };
}

test.each([
  [0.1, 'photo.thumb', 32],
  [1, 'photo.thumb', 362],
  [3, 'photo.preview', 1024],
  [18, 'photo.preview', 2048],
])('at %d pixels a unit, an image is decoded from %s at %d pixels', (pixelsPerUnit, ref, width) => {
  expect(planImageRequests([buildItem()], pixelsPerUnit)).toMatchObject([{ ref, width }]);
});

test('a small image is never enlarged in memory', () => {
  const capture = { assetRef: 'icon', width: 64, height: 48 };
  expect(planImageRequests([buildItem({ capture })], 6)).toMatchObject([{ width: 64 }]);
});

test('the top of a tall image comes from its first segment', () => {
  const requests = planImageRequests([buildItem({ capture: TALL_CAPTURE, h: 704 })], 3);
  expect(requests).toMatchObject([{ ref: 'tall.segment-0', width: 790 }]);
});

test('a tall image that shows more than its top comes from its preview', () => {
  const requests = planImageRequests([buildItem({ capture: TALL_CAPTURE, h: 3000 })], 0.2);
  expect(requests).toMatchObject([{ ref: 'tall.preview' }]);
});

test('two items of one asset share the larger request', () => {
  const requests = planImageRequests([buildItem(), buildItem({ w: 1000, h: 750 })], 1);
  expect(requests).toMatchObject([{ width: 1024 }]);
});

test('a link without a cover needs no image', () => {
  const capture = { assetRef: null, width: 0, height: 0 };
  expect(planImageRequests([buildItem({ capture })], 1)).toEqual([]);
});

test('500 stacked images at full zoom stay within the limit', () => {
  const items = Array.from({ length: 500 }, (_, index) =>
    buildItem({ capture: { assetRef: `photo-${index}`, width: 4000, height: 3000 } }),
  );
  const requests = planImageRequests(items, 18);
  const byteCount = requests.reduce((sum, request) => sum + request.byteCount, 0);
  expect(requests).toHaveLength(500);
  expect(byteCount).toBeLessThanOrEqual(VISIBLE_BYTE_LIMIT);
  expect(byteCount).toBeGreaterThan(VISIBLE_BYTE_LIMIT / 4);
});
