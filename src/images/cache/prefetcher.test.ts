import type { Connectivity } from '@/services/types';

import { CELLULAR, WIFI } from '../../../dev/fixtures/imageDevice';
import { openTestLibrary } from '../../../dev/fixtures/library';
import { buildCapture } from '../../../dev/fixtures/records';
import { startPrefetcher } from './prefetcher';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** Runs one pass over captures numbered from the oldest, whose thumbnails have one byte each. */
async function listPrefetchedRefs(
  connectivity: Connectivity,
  captureCount: number,
  byteBudget: number,
) {
  const captures = Array.from({ length: captureCount }, (_, index) =>
    buildCapture(String(index), { createdAt: new Date(1e12 + index).toISOString() }),
  );
  const { database } = await openTestLibrary({ capture: captures });
  const refs: string[] = [];
  const prefetcher = startPrefetcher({
    database,
    connectivity: {
      subscribe(listener) {
        listener(connectivity);
        return () => {};
      },
    },
    keepsFavoritesOffline: () => false,
    getThumbByteBudget: async () => byteBudget,
    async prefetchImage(ref) {
      refs.push(ref);
      return 1;
    },
  });
  await jest.runAllTimersAsync();
  await prefetcher.stop();
  return refs;
}

test('nothing is prefetched on a cellular connection', async () => {
  expect(await listPrefetchedRefs(CELLULAR, 3, Infinity)).toEqual([]);
});

test('the newest thumbnails are prefetched until the budget is spent', async () => {
  expect(await listPrefetchedRefs(WIFI, 5, 2)).toEqual(['asset-4.thumb', 'asset-3.thumb']);
});

test('a pass covers a library of several pages once', async () => {
  const refs = await listPrefetchedRefs(WIFI, 1100, Infinity);

  expect([refs.length, new Set(refs).size]).toEqual([1100, 1100]);
});
