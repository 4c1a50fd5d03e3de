import type { Database } from '@/db/database';
import type { ImportCommands } from '@/library/commands/importCommands';
import { listCaptures } from '@/library/queries/captures';
import { type LinkClient, LinkUnreachableError } from '@/links/linkClient';
import type { Services } from '@/services/types';

import { analyzeImageFile, type ImageFileDependencies, storeImageFile } from './imageFile';

const MAX_ATTEMPT_COUNT = 8;
const RETRY_DELAY_MS = 60_000;

export interface CoverFetcherDependencies extends ImageFileDependencies {
  database: Database;
  commands: ImportCommands;
  services: Pick<Services, 'files' | 'imageDecoder' | 'connectivity'>;
  linkClient: LinkClient;
}

export interface CoverFetcher {
  /** Resolves once the request is stored. The cover arrives whenever the site can be reached. */
  requestCover(captureId: string): Promise<void>;
  /** Resolves when the requests so far have been attempted. */
  waitUntilIdle(): Promise<void>;
  stop(): Promise<void>;
}

/** Fills in the title and cover of the links that were saved on this device. */
export function startCoverFetcher(dependencies: CoverFetcherDependencies): CoverFetcher {
  const { database, commands, linkClient } = dependencies;
  const { files, connectivity } = dependencies.services;
  const stopController = new AbortController();
  const { signal } = stopController;
  let isConnected = false;
  let lastTask = Promise.resolve();
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  async function applyCover(captureId: string, bytes: Uint8Array): Promise<void> {
    const path = `covers/${captureId}`;
    try {
      await files.writeBytes(path, bytes);
      const image = await analyzeImageFile(dependencies, path);
      if (typeof image === 'string') return;
      await storeImageFile(dependencies, { path, image }, () =>
        commands.applyLinkPreview(captureId, { title: null, cover: image }),
      );
    } finally {
      await files.delete(path);
    }
  }

  async function fetchPreview(captureId: string): Promise<void> {
    const [link] = await listCaptures(database, [captureId]);
    if (!link?.sourceUrl || link.assetRef) return;
    const { title, coverUrl } = await linkClient.fetchMetadata(link.sourceUrl, signal);
    if (title) await commands.applyLinkPreview(captureId, { title, cover: null });
    const bytes = coverUrl && (await linkClient.fetchCover(coverUrl, signal));
    if (bytes) await applyCover(captureId, bytes);
  }

  async function attemptCover(captureId: string): Promise<void> {
    if (!isConnected || signal.aborted) return;
    try {
      await fetchPreview(captureId);
      await database.query('DELETE FROM pending_covers WHERE capture_id = ?', [captureId]);
    } catch (error) {
      if (!(error instanceof LinkUnreachableError)) throw error;
      if (!isConnected || signal.aborted) return;
      await database.query(
        'UPDATE pending_covers SET attempt_count = attempt_count + 1 WHERE capture_id = ?',
        [captureId],
      );
      clearTimeout(retryTimer);
      retryTimer = setTimeout(() => enqueueTask(attemptPendingCovers), RETRY_DELAY_MS);
    }
  }

  async function attemptPendingCovers(): Promise<void> {
    await database.query('DELETE FROM pending_covers WHERE attempt_count >= ?', [
      MAX_ATTEMPT_COUNT,
    ]);
    const rows = await database.query<{ capture_id: string }>(
      'SELECT capture_id FROM pending_covers ORDER BY rowid DESC',
    );
    for (const row of rows) await attemptCover(row.capture_id);
  }

  function enqueueTask(task: () => Promise<void>): void {
    // When the library is read-only or the disk is full, the request stays for the next launch.
    lastTask = lastTask.then(task).catch(() => undefined);
  }

  const unsubscribe = connectivity.subscribe((state) => {
    const hasReconnected = state.isConnected && !isConnected;
    isConnected = state.isConnected;
    if (hasReconnected) enqueueTask(attemptPendingCovers);
  });

  return {
    async requestCover(captureId) {
      await database.query('REPLACE INTO pending_covers (capture_id) VALUES (?)', [captureId]);
      enqueueTask(() => attemptCover(captureId));
    },

    waitUntilIdle: () => lastTask,

    async stop() {
      unsubscribe();
      stopController.abort();
      await lastTask;
      clearTimeout(retryTimer);
    },
  };
}
