import { isRefusal } from '@/api/errors';
import type { Database } from '@/db/database';
import type { ConnectivityService } from '@/services/types';

import type { ImageSize } from '../pixels';
import { getPreviewRef, listSegments } from '../renditions';

/** A first sync commits a page at a time; one pass after a pause serves all of them. */
const START_DELAY_MS = 1000;
const PAGE_SIZE = 1000;
/** Leaves most slots of the load queue to the images on screen. */
const BATCH_SIZE = 2;

export interface PrefetcherOptions {
  database: Database;
  connectivity: ConnectivityService;
  keepsFavoritesOffline: () => boolean;
  /** Returns how many more bytes of thumbnails fit into the cache. */
  getThumbByteBudget: () => Promise<number>;
  /** Caches an image, and returns how many bytes that added. */
  prefetchImage: (ref: string, signal: AbortSignal) => Promise<number>;
}

export interface Prefetcher {
  requestPass(): void;
  stop(): Promise<void>;
}

async function listFavoriteRefs(database: Database): Promise<string[]> {
  const favorites = await database.query<ImageSize & { assetRef: string }>(
    `SELECT asset_ref AS assetRef, width, height FROM captures
     WHERE is_favorite AND asset_ref NOT NULL ORDER BY sort_key DESC`,
  );
  return favorites.flatMap(({ assetRef, ...size }) => [
    getPreviewRef(assetRef),
    ...listSegments(assetRef, size).map((segment) => segment.ref),
    assetRef,
  ]);
}

/** Returns the uncached thumbnails among the next captures, newest first, and the next cursor. */
async function readThumbPage(
  database: Database,
  cursor: number,
): Promise<{ refs: string[]; cursor: number | null }> {
  const [page] = await database.query<{ refs: string; cursor: number | null }>(
    `SELECT min(sort_key) AS cursor, json_group_array(thumb_ref ORDER BY sort_key DESC) FILTER (
       WHERE thumb_ref NOT NULL AND NOT EXISTS (SELECT 1 FROM cached_images WHERE ref = thumb_ref)
     ) AS refs
     FROM (SELECT sort_key, thumb_ref FROM captures WHERE sort_key < ? ORDER BY 1 DESC LIMIT ?)`,
    [cursor, PAGE_SIZE],
  );
  return { refs: JSON.parse(page!.refs), cursor: page!.cursor };
}

/** Fills the cache for offline use whenever the device is on an unmetered connection. */
export function startPrefetcher(options: PrefetcherOptions): Prefetcher {
  const { database, connectivity } = options;
  const missingRefs = new Set<string>();
  /** Set while the connection is unmetered. */
  let controller: AbortController | null = null;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let lastPass = Promise.resolve();
  let isPassScheduled = false;

  async function prefetchIfPresent(ref: string, signal: AbortSignal): Promise<number> {
    if (missingRefs.has(ref)) return 0;
    try {
      return await options.prefetchImage(ref, signal);
    } catch (error) {
      if (!isRefusal(error, [404])) throw error;
      missingRefs.add(ref);
      return 0;
    }
  }

  async function prefetchThumbs(signal: AbortSignal): Promise<void> {
    let byteBudget = await options.getThumbByteBudget();
    let cursor: number | null = Number.MAX_SAFE_INTEGER;
    while (cursor !== null && byteBudget > 0 && !signal.aborted) {
      const page = await readThumbPage(database, cursor);
      cursor = page.cursor;
      while (page.refs.length > 0 && byteBudget > 0) {
        const batch = page.refs.splice(0, BATCH_SIZE).map((ref) => prefetchIfPresent(ref, signal));
        for (const byteCount of await Promise.all(batch)) byteBudget -= byteCount;
      }
    }
  }

  async function runPass(): Promise<void> {
    isPassScheduled = false;
    if (!controller) return;
    const { signal } = controller;
    if (options.keepsFavoritesOffline()) {
      for (const ref of await listFavoriteRefs(database)) await prefetchIfPresent(ref, signal);
    }
    await prefetchThumbs(signal);
  }

  function requestPass(): void {
    if (!controller || isPassScheduled) return;
    isPassScheduled = true;
    timer = setTimeout(() => {
      // A failed pass is not reported: the next sync or reconnection starts another.
      lastPass = lastPass.then(runPass).catch(() => undefined);
    }, START_DELAY_MS);
  }

  function setEnabled(isEnabled: boolean): void {
    if (!isEnabled) controller?.abort();
    controller = isEnabled ? (controller ?? new AbortController()) : null;
    requestPass();
  }

  const subscriptions = [
    connectivity.subscribe(({ isConnected, isUnmetered }) =>
      setEnabled(isConnected && isUnmetered),
    ),
    database.subscribe((topics) => {
      if (topics.has('capture') || topics.has('syncState')) requestPass();
    }),
  ];

  return {
    requestPass,
    stop() {
      subscriptions.forEach((unsubscribe) => unsubscribe());
      clearTimeout(timer);
      setEnabled(false);
      return lastPass;
    },
  };
}
