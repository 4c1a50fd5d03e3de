/** Keeps Skia objects from one recording of the scene to the next. */
export interface RecordingCache<Resource> {
  getOrCreate(key: string, create: () => Resource): Resource;
  /** Disposes of the resources that were not used since the previous call. */
  releaseUnused(): void;
}

export function createRecordingCache<
  Resource extends { dispose(): void },
>(): RecordingCache<Resource> {
  const resources = new Map<string, Resource>();
  const usedKeys = new Set<string>();
  return {
    getOrCreate(key, create) {
      const resource = resources.get(key) ?? create();
      resources.set(key, resource);
      usedKeys.add(key);
      return resource;
    },
    releaseUnused() {
      for (const [key, resource] of resources) {
        if (usedKeys.has(key)) continue;
        resource.dispose();
        resources.delete(key);
      }
      usedKeys.clear();
    },
  };
}
