import { existsSync } from 'node:fs';
import path from 'node:path';

import type { FSWatcher } from 'chokidar';
import PQueue from 'p-queue';

import type { ApiClient } from '@/api/client';

import { DirectoryBoards } from './boards';
import type { ClientOptions } from './options';
import { Processor } from './processor';
import { createRecognitionPool } from './recognition/pool';
import { RemoteLibrary } from './remoteLibrary';
import type { Reporter } from './reporter';
import { createRetry } from './retry';
import { Uploader } from './uploader';
import { watchDirectory } from './watcher';

/** A single run gives up after an outage this long. Watching waits for any length of time. */
const MAX_SINGLE_RUN_OUTAGE_MS = 60_000;
/** Catches up where a proxy does not pass the live connection. */
const POLL_INTERVAL_MS = 30_000;
const WORKER_IDLE_MS = 120_000;

/** With `options.once`, resolves when all work is done. Otherwise it only ends by rejecting. */
export async function runClient(
  api: ApiClient,
  options: ClientOptions,
  reporter: Reporter,
): Promise<void> {
  const retry = createRetry(options.once ? MAX_SINGLE_RUN_OUTAGE_MS : Infinity, (error) =>
    reporter.warn(`${error.message}. Retrying.`),
  );
  const library = new RemoteLibrary(api, retry);
  const pool = createRecognitionPool(options.languages, options.workers);
  const processor = new Processor(library, pool, reporter, options.workers);
  const boards = new DirectoryBoards(library);
  const uploader = new Uploader(options.directory, library, boards, reporter);
  const scanDirectory = (isSingleScan: boolean): Promise<FSWatcher> =>
    watchDirectory(
      options.directory,
      { isSingleScan },
      {
        handleFile: (relativePath, modifiedAtMs) => uploader.enqueue(relativePath, modifiedAtMs),
        handleError: (error) => reporter.reportFailure('a path', error),
      },
    );

  await library.pull();
  await applyBoardOptions(boards, options, reporter);
  const watcher = await scanDirectory(options.once);
  if (options.once) {
    await watcher.close();
    await uploader.queue.onIdle();
    await processor.queue.onIdle();
    return pool.terminate();
  }

  // Each idle worker holds its own copy of Tesseract in memory.
  const idleTimer = setTimeout(() => {
    if (processor.queue.pending === 0) void pool.terminate();
  }, WORKER_IDLE_MS);
  processor.queue.on('idle', () => idleTimer.refresh());
  // A restored server lacks the images that were uploaded after its backup.
  library.on('reloaded', () => void scanDirectory(true).then((rescan) => rescan.close()));
  console.log(`Watching ${options.directory}. Press Ctrl-C to stop.`);
  return followFeed(api, library);
}

async function applyBoardOptions(
  boards: DirectoryBoards,
  options: ClientOptions,
  reporter: Reporter,
): Promise<void> {
  for (const name of new Set([...options.syncedBoard, ...options.unsyncedBoard])) {
    const hasBoard = await boards.setSyncEnabled(name, !options.unsyncedBoard.includes(name));
    if (!hasBoard && !existsSync(path.join(options.directory, name))) {
      reporter.warn(`There is no board or subdirectory called "${name}".`);
    }
  }
}

function followFeed(api: ApiClient, library: RemoteLibrary): Promise<never> {
  return new Promise((_resolve, reject) => {
    const pulls = new PQueue({ concurrency: 1 });
    function requestPull(): void {
      // One waiting pull covers every notification that arrives before it starts.
      if (pulls.size === 0) pulls.add(() => library.pull()).catch(reject);
    }
    api.subscribeToChanges(requestPull);
    setInterval(requestPull, POLL_INTERVAL_MS);
  });
}
