import { getAssetRef } from './cacheTable';
import type { ImageSource } from './types';

/**
 * Serves images that ship inside the app, from their module ids by ref. An asset stands in for
 * those of its renditions that `modulesByRef` lacks.
 */
export function createBundledImageSource(
  modulesByRef: Record<string, number>,
  loadModuleUri: (moduleId: number) => Promise<string>,
): ImageSource {
  const urisByRef = new Map<string, string>();
  const listeners = new Set<() => void>();

  return {
    getCachedUri: (ref) => urisByRef.get(ref) ?? null,

    async load(ref) {
      const moduleId = modulesByRef[ref] ?? modulesByRef[getAssetRef(ref)];
      if (moduleId === undefined) throw new Error(`No bundled image has ref ${ref}`);
      const uri = await loadModuleUri(moduleId);
      urisByRef.set(ref, uri);
      listeners.forEach((listener) => listener());
      return uri;
    },

    getUploadProgress: () => null,

    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
