import { useEffect } from 'react';
import { useThrottledCallback } from 'use-debounce';

import type { ImageCache } from '@/images/cache/imageCache';
import type { CacheUsage } from '@/images/cache/types';
import { useLibraryQuery } from '@/stores/libraryQuery';

/** Prefetching changes the cache many times a second. */
const REFRESH_INTERVAL_MS = 1000;

export function useCacheUsage(imageCache: ImageCache): CacheUsage | undefined {
  const { data, refetch } = useLibraryQuery({
    key: ['cacheUsage'],
    read: () => imageCache.getUsage(),
    topics: [],
  });
  const refreshUsage = useThrottledCallback(() => void refetch(), REFRESH_INTERVAL_MS);
  useEffect(() => imageCache.subscribe(refreshUsage), [imageCache, refreshUsage]);
  return data;
}
