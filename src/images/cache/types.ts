import type { Unsubscribe } from '@/services/types';

/** `visible` is on screen, `nearby` is about to be, and `prefetch` is for offline use. */
export type LoadPriority = 'visible' | 'nearby' | 'prefetch';

export interface LoadOptions {
  priority?: LoadPriority;
  signal?: AbortSignal;
}

/** Resolves the ref of an asset, or of one of its renditions, to a local file. */
export interface ImageSource {
  /** Returns null when the image has to be loaded first. */
  getCachedUri(ref: string): string | null;
  /** Rejects when the image is unavailable or `signal` aborts. */
  load(ref: string, options?: LoadOptions): Promise<string>;
  /** Returns a fraction from 0 to 1 while the asset is being uploaded, and otherwise null. */
  getUploadProgress(assetRef: string): number | null;
  /** Reports that `getCachedUri` or `getUploadProgress` may have another result. */
  subscribe(listener: () => void): Unsubscribe;
}

export interface CacheSettings {
  maxByteCount: number;
  /** Downloads the full images of favorites on Wi-Fi, and exempts them from eviction. */
  keepsFavoritesOffline: boolean;
}

export interface CacheUsage {
  byteCount: number;
  /** The part that `clear` keeps: images that await upload, and favorites kept offline. */
  pinnedByteCount: number;
}
