import { v5 as createUuidV5 } from 'uuid';

import { createApiClient, type ApiClient } from '@/api/client';
import { openDatabase, type Database } from '@/db/database';
import { openImageCache, type ImageCache } from '@/images/cache/imageCache';
import type { CacheSettings, ImageSource } from '@/images/cache/types';
import { createImporter, type Importer } from '@/import/importer';
import { createLibraryCommands, type LibraryCommands } from '@/library/commands/libraryCommands';
import type { ReadOnlyReason } from '@/library/commands/runner';
import { loadRecords, type RecordsByEntity } from '@/library/loadRecords';
import { listPendingAssetRefs } from '@/records/edits';
import type { Services } from '@/services/types';
import { createSyncEngine, type SyncEngine } from '@/sync/engine';

const SAMPLE_DATABASE_NAME = 'sample.db';

export interface Account {
  serverUrl: string;
  accountId: string;
  email: string;
}

/** The parts of a library that send requests to its server. */
export interface Connection {
  api: ApiClient;
  syncEngine: SyncEngine;
  imageCache: ImageCache;
  importer: Importer;
}

export interface OpenLibrary {
  /** Differs each time that a library is opened. */
  instanceId: string;
  database: Database;
  commands: LibraryCommands;
  images: ImageSource;
  /** Null for the sample library, which makes no request. */
  connection: Connection | null;
  close(): Promise<void>;
  /** Deletes the data of the closed library from the device. */
  erase(): Promise<void>;
}

export interface LibraryEnvironment {
  services: Services;
  createId: () => string;
  computeSha256: (bytes: Uint8Array) => Promise<ArrayBuffer>;
  getReadOnlyReason: () => ReadOnlyReason | null;
}

/** Each server and account has its own storage, so a queue never reaches another account. */
function getStorageName({ serverUrl, accountId }: Account): string {
  return `library-${createUuidV5(`${serverUrl}#${accountId}`, createUuidV5.URL)}`;
}

/** Opens the account's cached library. Its sync engine is not started yet. */
export async function openAccountLibrary(
  { services, createId, computeSha256, getReadOnlyReason }: LibraryEnvironment,
  {
    account,
    token,
    cacheSettings,
  }: { account: Account; token: string; cacheSettings: CacheSettings },
): Promise<OpenLibrary> {
  const directory = getStorageName(account);
  const databaseName = `${directory}.db`;
  const now = (): number => Date.now();
  const database = await openDatabase(services.databases, databaseName);
  const api = createApiClient({ serverUrl: account.serverUrl, token });
  const imageCache = await openImageCache({
    database,
    services,
    api,
    directory,
    settings: cacheSettings,
    listPendingAssetRefs,
  });
  const syncEngine = await createSyncEngine({ database, api, assets: imageCache, createId, now });
  const commands = createLibraryCommands({ database, createId, now, getReadOnlyReason });
  const importer = createImporter({ database, commands, imageCache, services, computeSha256 });

  return {
    instanceId: createId(),
    database,
    commands,
    images: imageCache,
    connection: { api, syncEngine, imageCache, importer },
    async close() {
      await importer.stop();
      await syncEngine.stop();
      await imageCache.close();
      await database.close();
    },
    async erase() {
      await services.databases.delete(databaseName);
      await services.files.delete(directory);
    },
  };
}

export async function openSampleLibrary(
  { services, createId, getReadOnlyReason }: LibraryEnvironment,
  { records, images }: { records: RecordsByEntity; images: ImageSource },
): Promise<OpenLibrary> {
  const erase = (): Promise<void> => services.databases.delete(SAMPLE_DATABASE_NAME);
  // An earlier release's records may name images that this release does not bundle.
  await erase();
  const database = await openDatabase(services.databases, SAMPLE_DATABASE_NAME);
  await loadRecords(database, records);

  return {
    instanceId: createId(),
    database,
    commands: createLibraryCommands({ database, createId, now: Date.now, getReadOnlyReason }),
    images,
    connection: null,
    close: () => database.close(),
    erase,
  };
}
