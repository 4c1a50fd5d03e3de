import type { Unsubscribe } from '@/services/types';

import { getRetryDelayMs } from './backoff';
import { removeUnusedAssets, UNDO_PERIOD_MS } from './cacheRemoval';
import { createPuller } from './pull';
import { discardChanges, retryChanges } from './resolution';
import { readStoredStatus, type SyncStatus } from './status';
import { synchronize, type SyncOutcome } from './synchronize';
import type { SyncDependencies, SyncEvent } from './types';

export interface SyncEngine {
  /** Syncs now, and from then on after each edit, live update and failure. */
  start(): void;
  /** Cancels a running sync and prevents others until `start`. The database may then be closed. */
  stop(): Promise<void>;
  /** Resolves when a sync that began after this call has ended, whatever its outcome. */
  requestSync(): Promise<void>;
  /** Returns the same object until the status changes. */
  getStatus(): SyncStatus;
  subscribe(listener: () => void): Unsubscribe;
  subscribeToEvents(listener: (event: SyncEvent) => void): Unsubscribe;
  /** Queues failed or replaced changes again. For queued ones it only skips the backoff. */
  retryChanges(ids: readonly string[]): Promise<void>;
  /** Removes changes in any state and reverts their effect on this device. */
  discardChanges(ids: readonly string[]): Promise<void>;
}

type Activity = Pick<SyncStatus, 'phase' | 'errorCode'> &
  Partial<Pick<SyncStatus, 'accountStatus'>>;

function getActivityAfter({ errorCode }: SyncOutcome): Activity {
  switch (errorCode) {
    case null:
      return { phase: 'idle', errorCode, accountStatus: 'available' };
    case 'cancelled':
      return { phase: 'idle', errorCode: null };
    case 'unauthorized':
      return { phase: 'idle', errorCode, accountStatus: 'noAccount' };
    case 'forbidden':
      return { phase: 'idle', errorCode, accountStatus: 'restricted' };
    default:
      return { phase: 'waitingToRetry', errorCode };
  }
}

/** Resolves once the stored status is loaded. It makes no request until started or asked to. */
export async function createSyncEngine(dependencies: SyncDependencies): Promise<SyncEngine> {
  const { database, api, createId, now } = dependencies;
  const puller = createPuller();
  const statusListeners = new Set<() => void>();
  const eventListeners = new Set<(event: SyncEvent) => void>();
  let status: SyncStatus = {
    ...(await readStoredStatus(database)),
    phase: 'idle',
    accountStatus: 'unknown',
    errorCode: null,
  };
  /** Set between `start` and `stop`. */
  let stopLiveUpdates: Unsubscribe | null = null;
  let controller = new AbortController();
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;
  let lastSync = Promise.resolve();
  let isSyncWaiting = false;

  function updateStatus(fields: Partial<SyncStatus>): void {
    const nextStatus = { ...status, ...fields };
    if (JSON.stringify(nextStatus) === JSON.stringify(status)) return;
    status = nextStatus;
    for (const listener of statusListeners) listener();
  }

  async function reloadStatus(activity?: Activity): Promise<void> {
    // A database that cannot be read fails the sync too, which reports it.
    const storedStatus = await readStoredStatus(database).catch(() => null);
    updateStatus({ ...storedStatus, ...activity });
  }

  function emitEvent(event: SyncEvent): void {
    for (const listener of eventListeners) listener(event);
  }

  function scheduleSync(delayMs: number): void {
    if (stopLiveUpdates) timer = setTimeout(syncUnlessSignedOut, delayMs);
  }

  async function runSync(): Promise<void> {
    isSyncWaiting = false;
    const { signal } = controller;
    if (signal.aborted) return;
    clearTimeout(timer);
    updateStatus({ phase: 'syncing' });
    const startTime = now();
    const outcome = await synchronize({ ...dependencies, signal, emitEvent }, puller);
    const activity = getActivityAfter(outcome);
    failureCount = activity.phase === 'waitingToRetry' ? failureCount + 1 : 0;
    if (failureCount > 0) scheduleSync(getRetryDelayMs(failureCount, Math.random()));
    if (outcome.errorCode === null && outcome.hasExpiringCaptures) scheduleSync(UNDO_PERIOD_MS);
    await reloadStatus(activity);
    const { errorCode } = outcome;
    emitEvent({ type: 'diagnostic', name: 'sync', durationMs: now() - startTime, errorCode });
  }

  function requestSync(): Promise<void> {
    // Requests that arrive during a sync share the one that follows it.
    if (!isSyncWaiting) {
      isSyncWaiting = true;
      lastSync = lastSync.then(runSync, runSync);
    }
    return lastSync;
  }

  function syncUnlessSignedOut(): void {
    const { accountStatus } = status;
    if (accountStatus !== 'noAccount' && accountStatus !== 'restricted') void requestSync();
  }

  database.subscribe((topics) => {
    if (topics.has('queue') || topics.has('syncState')) void reloadStatus();
    if (topics.has('edits') && stopLiveUpdates) syncUnlessSignedOut();
  });

  return {
    start() {
      if (controller.signal.aborted) controller = new AbortController();
      stopLiveUpdates ??= api.subscribeToChanges(syncUnlessSignedOut);
      void requestSync();
    },

    async stop() {
      stopLiveUpdates?.();
      stopLiveUpdates = null;
      clearTimeout(timer);
      controller.abort();
      await lastSync;
    },

    requestSync,
    getStatus: () => status,

    subscribe(listener) {
      statusListeners.add(listener);
      return () => void statusListeners.delete(listener);
    },

    subscribeToEvents(listener) {
      eventListeners.add(listener);
      return () => void eventListeners.delete(listener);
    },

    async retryChanges(ids) {
      await database.transact((transaction) => retryChanges(transaction, ids, dependencies));
      await reloadStatus();
    },

    async discardChanges(ids) {
      const assetRefs = await database.transact((transaction) =>
        discardChanges(transaction, ids, createId),
      );
      await reloadStatus();
      await removeUnusedAssets(dependencies, assetRefs);
    },
  };
}
