import type { SqlReader } from '@/db/database';

import type { SyncErrorCode } from './types';

/** The part of the status that survives a restart. */
export interface StoredStatus {
  libraryFound: boolean;
  /** When the last complete sync ended, by the device's clock. */
  lastSyncAt: string | null;
  /** Set from the first page of a first sync, or of a sync after a restore, until its last. */
  firstSyncProgress: { receivedCount: number; totalCount: number } | null;
  /** Captures, boards, canvas items and saved searches that have queued changes. */
  waitingCount: number;
  failedCount: number;
  replacedCount: number;
  /** Records that the server sent and this release cannot read. */
  unreadableCount: number;
}

export interface SyncStatus extends StoredStatus {
  phase: 'idle' | 'syncing' | 'waitingToRetry';
  /** `noAccount` follows a 401 and `restricted` a 403; both mean signed out. */
  accountStatus: 'unknown' | 'available' | 'noAccount' | 'restricted';
  /** Why the last sync ended early. */
  errorCode: SyncErrorCode | null;
}

interface StatusRow extends Omit<StoredStatus, 'libraryFound' | 'firstSyncProgress'> {
  libraryFound: number;
  receivedCount: number | null;
  remainingCount: number;
}

export async function readStoredStatus(reader: SqlReader): Promise<StoredStatus> {
  const [row] = await reader.query<StatusRow>(
    `SELECT library_found AS libraryFound, last_sync_at AS lastSyncAt,
       received_count AS receivedCount, remaining_count AS remainingCount,
       (SELECT count(DISTINCT entity || ':' || entity_id) FROM local_changes
        WHERE state = 'queued' AND entity != 'tag') AS waitingCount,
       (SELECT count(*) FROM local_changes WHERE state = 'failed') AS failedCount,
       (SELECT count(*) FROM local_changes WHERE state = 'replaced') AS replacedCount,
       (SELECT count(*) FROM unreadable_records) AS unreadableCount
     FROM sync_state`,
  );
  if (!row) throw new Error('The table sync_state has no row');
  const { libraryFound, receivedCount, remainingCount, ...otherFields } = row;
  return {
    ...otherFields,
    libraryFound: libraryFound === 1,
    firstSyncProgress: receivedCount
      ? { receivedCount, totalCount: receivedCount + remainingCount }
      : null,
  };
}
