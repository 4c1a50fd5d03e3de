import { useEffect, useState, useSyncExternalStore } from 'react';

import type { LoadPriority } from '@/images/cache/types';
import { useIsOffline } from '@/stores/connectivityStore';
import { useOpenLibrary } from '@/stores/sessionStore';

const RETRY_DELAY_MS = 20_000;

export type AssetUri =
  { state: 'ready'; uri: string } | { state: 'loading' | 'unavailable'; uri: null };

/**
 * Returns the local file of an asset or rendition, in the first render if it is cached. Loading is
 * cancelled on unmount and when `ref` changes, and retried periodically and on reconnection. A null
 * `ref` is unavailable.
 */
export function useAssetUri(ref: string | null, priority: LoadPriority = 'visible'): AssetUri {
  const { images } = useOpenLibrary();
  const isOffline = useIsOffline();
  const uri = useSyncExternalStore(images.subscribe, () => ref && images.getCachedUri(ref));
  const [failedRef, setFailedRef] = useState<string | null>(null);

  useEffect(() => {
    if (ref === null || uri !== null) return;
    const controller = new AbortController();
    const { signal } = controller;
    let retryTimer: ReturnType<typeof setTimeout> | undefined;

    // Also runs offline, where an image imported on this device still loads.
    function loadImage(imageRef: string): void {
      images.load(imageRef, { priority, signal }).catch(() => {
        if (signal.aborted) return;
        setFailedRef(imageRef);
        if (!isOffline) retryTimer = setTimeout(() => loadImage(imageRef), RETRY_DELAY_MS);
      });
    }

    loadImage(ref);
    return () => {
      controller.abort();
      clearTimeout(retryTimer);
      setFailedRef(null);
    };
  }, [images, ref, uri, priority, isOffline]);

  if (uri) return { state: 'ready', uri };
  return { state: ref === null || ref === failedRef ? 'unavailable' : 'loading', uri: null };
}

/** Returns a fraction from 0 to 1 while the asset is being uploaded, and otherwise null. */
export function useUploadProgress(assetRef: string | null): number | null {
  const { images } = useOpenLibrary();
  return useSyncExternalStore(images.subscribe, () =>
    assetRef === null ? null : images.getUploadProgress(assetRef),
  );
}
