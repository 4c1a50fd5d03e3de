import type { Services } from '@/services/types';

import { createNodeDatabases } from './databases';
import { createNodeFiles } from './files';
import { nodeImageDecoder } from './imageDecoder';

/** An offline device with real SQLite and real files under `rootDirectory`, and no other apps. */
export function createNodeServices(rootDirectory: string): Services {
  const secrets = new Map<string, string>();
  const doNothing = async (): Promise<void> => undefined;
  return {
    databases: createNodeDatabases(),
    files: createNodeFiles(rootDirectory),
    imageDecoder: nodeImageDecoder,
    secureStorage: {
      getItem: async (key) => secrets.get(key) ?? null,
      setItem: async (key, value) => void secrets.set(key, value),
      deleteItem: async (key) => void secrets.delete(key),
    },
    clipboard: {
      getContentKind: async () => null,
      readContent: async () => ({ images: [], text: null }),
      writeImage: doNothing,
      writeText: doNothing,
      subscribe: () => () => undefined,
    },
    sharing: { shareFile: doNothing, shareText: doNothing },
    incomingShares: { subscribe: () => () => undefined },
    imagePicker: { pickImages: async () => [] },
    linking: { openInApp: async () => false, openInBrowser: doNothing },
    connectivity: {
      subscribe(listener) {
        listener({ isConnected: false, isUnmetered: false });
        return () => undefined;
      },
    },
  };
}
