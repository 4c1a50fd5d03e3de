import PQueue from 'p-queue';

import type { ApiClient } from '@/api/client';
import { ApiError } from '@/api/errors';
import type { Database, SqlReader } from '@/db/database';
import type { Services } from '@/services/types';

import type { ImageSize } from '../pixels';
import { getAssetRef, readImportedSize } from './cacheTable';
import { type FileWriter, isDiskFull, openDiskStore } from './diskStore';
import { createLoadQueue } from './loadQueue';
import { writeRendition } from './localRenditions';
import { startPrefetcher } from './prefetcher';
import { type AssetTransfer, downloadAssetFile, uploadAssetFile } from './transfers';
import type { CacheSettings, CacheUsage, ImageSource, LoadOptions } from './types';

/** Prefetching leaves the rest of the limit to the full images that the user opens. */
const PREFETCH_SHARE = 0.75;

export interface ImageCacheOptions {
  database: Database;
  services: Pick<Services, 'files' | 'imageDecoder' | 'connectivity'>;
  /** Null while signed out: cached images show, and nothing is requested. */
  api: Pick<ApiClient, 'getAssetRequest'> | null;
  /** The cache owns this directory. Each account has its own. */
  directory: string;
  settings: CacheSettings;
  /** Returns the assets that queued and failed changes name. They are never evicted. */
  listPendingAssetRefs: (reader: SqlReader) => Promise<string[]>;
  now?: () => number;
  timeoutMs?: number;
}

export interface ImageCache extends ImageSource {
  /**
   * Stores an imported original, and keeps it while `queueChange` runs. From then on the queued
   * change keeps it, until the server has acknowledged that change.
   */
  addOriginal<Result>(
    original: { assetRef: string; size: ImageSize; writeFile: FileWriter },
    queueChange: () => Promise<Result>,
  ): Promise<Result>;
  /** Does nothing when the original is not on this device. Rejects with an `ApiError`. */
  uploadAsset(assetRef: string, signal?: AbortSignal): Promise<void>;
  /** Deletes the files of assets that no capture names any more. */
  removeAssets(assetRefs: readonly string[]): Promise<void>;
  getUsage(): Promise<CacheUsage>;
  /** Deletes every image that is not pinned. */
  clear(): Promise<void>;
  updateSettings(settings: CacheSettings): Promise<void>;
  /** Call before closing the database. */
  close(): Promise<void>;
}

export async function openImageCache(options: ImageCacheOptions): Promise<ImageCache> {
  const { database, api, directory, now = Date.now, timeoutMs } = options;
  const { files, connectivity } = options.services;
  const listeners = new Set<() => void>();
  const uploadProgress = new Map<string, number>();
  // A decoded original can take hundreds of megabytes.
  const renderQueue = new PQueue({ concurrency: 1 });
  let { settings } = options;

  const notifyListeners = (): void => listeners.forEach((listener) => listener());
  const store = await openDiskStore({
    database,
    files,
    directory,
    now,
    getSettings: () => settings,
    listPendingAssetRefs: options.listPendingAssetRefs,
    onChange: notifyListeners,
  });

  function describeTransfer(ref: string, path: string, signal?: AbortSignal): AssetTransfer {
    if (!api) throw new ApiError('unauthorized', `Transferring ${ref} needs a session`);
    return { files, request: api.getAssetRequest(ref), path, signal, timeoutMs };
  }

  /** The server has no renditions of an image that was imported offline. */
  async function findLocalRenderer(ref: string): Promise<FileWriter | null> {
    const assetRef = getAssetRef(ref);
    const originalPath = store.findPath(assetRef);
    const size = originalPath && (await readImportedSize(database, assetRef));
    if (!size) return null;
    const original = { uri: files.getUri(originalPath), size };
    return (path) =>
      renderQueue.add(() => writeRendition(options.services, { original, ref, path }));
  }

  const loadQueue = createLoadQueue(async (ref, signal) => {
    const downloadFile: FileWriter = (path) =>
      downloadAssetFile(describeTransfer(ref, path, signal));
    return store.findPath(ref) ?? store.add(ref, (await findLocalRenderer(ref)) ?? downloadFile);
  });

  async function loadPath(ref: string, loadOptions: LoadOptions = {}): Promise<string> {
    return store.findPath(ref) ?? loadQueue.load(ref, loadOptions);
  }

  const prefetcher =
    api &&
    startPrefetcher({
      database,
      connectivity,
      keepsFavoritesOffline: () => settings.keepsFavoritesOffline,
      getThumbByteBudget: async () =>
        settings.maxByteCount * PREFETCH_SHARE - (await store.getUsage()).offlineByteCount,
      async prefetchImage(ref, signal) {
        if (store.findPath(ref)) return 0;
        if (await isDiskFull(files)) throw new Error('The disk is too full for prefetching');
        const path = await loadPath(ref, { priority: 'prefetch', signal });
        return (await files.getByteSize(path)) ?? 0;
      },
    });

  async function uploadAsset(assetRef: string, signal?: AbortSignal): Promise<void> {
    const path = store.findPath(assetRef);
    if (!path) return;
    try {
      await uploadAssetFile(describeTransfer(assetRef, path, signal), (fraction) => {
        uploadProgress.set(assetRef, fraction);
        notifyListeners();
      });
    } finally {
      uploadProgress.delete(assetRef);
      notifyListeners();
    }
  }

  return {
    getCachedUri(ref) {
      const path = store.findPath(ref);
      return path && files.getUri(path);
    },
    load: async (ref, loadOptions) => files.getUri(await loadPath(ref, loadOptions)),
    getUploadProgress: (assetRef) => uploadProgress.get(assetRef) ?? null,
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },

    addOriginal: ({ assetRef, size, writeFile }, queueChange) =>
      store.pinWhile(assetRef, async () => {
        await store.add(assetRef, writeFile, size);
        return queueChange();
      }),
    uploadAsset,
    removeAssets: store.removeAssets,
    getUsage: store.getUsage,
    clear: store.clear,

    async updateSettings(nextSettings) {
      settings = nextSettings;
      await store.enforceLimit();
      prefetcher?.requestPass();
    },

    async close() {
      await Promise.all([prefetcher?.stop(), loadQueue.cancelAll()]);
      await store.flush();
    },
  };
}
