import PQueue from 'p-queue';

import type { Database, SqlReader, Transaction } from '@/db/database';
import type { FileService } from '@/services/types';

import type { ImageSize } from '../pixels';
import * as table from './cacheTable';
import type { CacheSettings } from './types';

/** Eviction frees more than the excess, so that it does not run again after the next download. */
const EVICTION_TARGET_SHARE = 0.9;
const RECENT_USE_MS = 60_000;
const MIN_FREE_BYTE_COUNT = 64 * 1024 * 1024;
/** Refs come from the server and become file names. */
const REF_PATTERN = /^[\w-]{1,128}(\.[\w-]+)?$/;

export interface DiskStoreOptions {
  database: Database;
  files: FileService;
  directory: string;
  getSettings: () => CacheSettings;
  listPendingAssetRefs: (reader: SqlReader) => Promise<string[]>;
  now: () => number;
  onChange: () => void;
}

/** Writes a complete image to `path`, or rejects. */
export type FileWriter = (path: string) => Promise<void>;

export interface DiskStore {
  /** Returns the path of a stored image and counts as a use of it. */
  findPath(ref: string): string | null;
  /** Stores an image atomically, within the size limit, and returns its path. */
  add(ref: string, writeFile: FileWriter, importedSize?: ImageSize): Promise<string>;
  /** Keeps an asset and its renditions on disk while `task` runs. */
  pinWhile<Result>(assetRef: string, task: () => Promise<Result>): Promise<Result>;
  removeAssets(assetRefs: readonly string[]): Promise<void>;
  enforceLimit(): Promise<void>;
  clear(): Promise<void>;
  getUsage(): ReturnType<typeof table.readUsage>;
  /** Saves the recent uses, and waits for the writes in progress. */
  flush(): Promise<void>;
}

export async function isDiskFull(files: FileService): Promise<boolean> {
  return (await files.getFreeByteCount()) < MIN_FREE_BYTE_COUNT;
}

/** A row is added after its file and deleted before it, so a row always has a complete file. */
export async function openDiskStore(options: DiskStoreOptions): Promise<DiskStore> {
  const { database, files, directory, getSettings, now, onChange } = options;
  const partialDirectory = `${directory}/partial`;
  const [index] = await Promise.all([table.readIndex(database), files.delete(partialDirectory)]);

  const storedRefs = new Set(index.refs);
  const usedRefs = new Set<string>();
  const pinnedAssetRefs: string[] = [];
  // Adding and removing take turns, or an eviction could delete a file that was just added again.
  const writeQueue = new PQueue({ concurrency: 1 });
  let byteCount = index.byteCount;
  let partialFileCount = 0;

  const getPath = (ref: string): string => `${directory}/files/${ref}`;

  async function readPins(reader: SqlReader): Promise<table.Pins> {
    return {
      assetRefs: [...(await options.listPendingAssetRefs(reader)), ...pinnedAssetRefs],
      includesFavorites: getSettings().keepsFavoritesOffline,
    };
  }

  function transact<Result>(write: (transaction: Transaction) => Promise<Result>): Promise<Result> {
    return database.transact(async (transaction) => {
      const refs = [...usedRefs];
      usedRefs.clear();
      if (refs.length > 0) await table.updateLastUse(transaction, refs, now());
      return write(transaction);
    });
  }

  async function removeFiles(
    deleteRows: (transaction: Transaction) => Promise<table.CacheRow[]>,
  ): Promise<void> {
    const rows = await transact(deleteRows);
    for (const { ref, byteSize } of rows) {
      storedRefs.delete(ref);
      byteCount -= byteSize;
    }
    onChange();
    for (const { ref } of rows) await files.delete(getPath(ref));
  }

  function shrinkTo(targetByteCount: number): Promise<void> {
    return removeFiles(async (transaction) =>
      table.evictRows(transaction, {
        byteCount: byteCount - targetByteCount,
        recentSince: now() - RECENT_USE_MS,
        pins: await readPins(transaction),
      }),
    );
  }

  async function enforceLimit(): Promise<void> {
    const { maxByteCount } = getSettings();
    if (byteCount > maxByteCount) await shrinkTo(maxByteCount * EVICTION_TARGET_SHARE);
  }

  async function pinWhile<Result>(assetRef: string, task: () => Promise<Result>): Promise<Result> {
    pinnedAssetRefs.push(assetRef);
    try {
      return await task();
    } finally {
      pinnedAssetRefs.splice(pinnedAssetRefs.indexOf(assetRef), 1);
    }
  }

  async function writePartialFile(path: string, writeFile: FileWriter): Promise<void> {
    try {
      await writeFile(path);
    } catch (error) {
      if (!(await isDiskFull(files))) throw error;
      await files.delete(path);
      await writeQueue.add(() => shrinkTo(byteCount - MIN_FREE_BYTE_COUNT));
      await writeFile(path);
    }
  }

  async function commitFile(ref: string, path: string, size: ImageSize | null): Promise<void> {
    const byteSize = (await files.getByteSize(path)) ?? 0;
    const isNew = !storedRefs.has(ref);
    if (isNew) await files.move(path, getPath(ref));
    await transact((transaction) => table.insertRow(transaction, { ref, byteSize }, now(), size));
    storedRefs.add(ref);
    if (isNew) byteCount += byteSize;
    onChange();
    await pinWhile(table.getAssetRef(ref), enforceLimit);
  }

  return {
    findPath(ref) {
      if (!storedRefs.has(ref)) return null;
      usedRefs.add(ref);
      return getPath(ref);
    },

    async add(ref, writeFile, importedSize) {
      if (!REF_PATTERN.test(ref)) throw new Error(`ref is not an image ref: ${ref}`);
      const partialPath = `${partialDirectory}/${partialFileCount++}`;
      try {
        await writePartialFile(partialPath, writeFile);
        await writeQueue.add(() => commitFile(ref, partialPath, importedSize ?? null));
        return getPath(ref);
      } finally {
        await files.delete(partialPath);
      }
    },

    pinWhile,

    removeAssets: (assetRefs) =>
      writeQueue.add(() =>
        removeFiles(async (transaction) => {
          // An import may have queued one of them since the caller found it unused.
          const pinnedRefs = new Set((await readPins(transaction)).assetRefs);
          return table.deleteAssetRows(
            transaction,
            assetRefs.filter((assetRef) => !pinnedRefs.has(assetRef)),
          );
        }),
      ),

    enforceLimit: () => writeQueue.add(enforceLimit),
    clear: () => writeQueue.add(() => shrinkTo(0)),
    getUsage: () =>
      database.read(async (reader) => table.readUsage(reader, await readPins(reader))),
    flush: () => writeQueue.add(() => transact(async () => {}), { throwOnTimeout: true }),
  };
}
