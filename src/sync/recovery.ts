import type { Edit } from '@/api/edits';
import { ENTITY_NAMES, type EntityName, type LibraryRecord } from '@/api/records';
import type { Transaction } from '@/db/database';
import { diffRecords } from '@/records/edits/editOperations';
import {
  enqueueChanges,
  getRecordLabel,
  readChangesOfRecords,
  type NewChange,
} from '@/records/edits/localChanges';
import { adoptServerRecords, readServerRecords } from '@/records/edits/serverRecords';

import { markOverwrittenChanges } from './appliedChanges';
import type { SyncContext } from './types';
import { deleteUnconfirmedRecords, readUnconfirmedRecords } from './unconfirmedRecords';

const CHUNK_SIZE = 200;

/** Restarts the feed after a restore of the server. Records and local changes stay as they are. */
export async function beginRecovery(transaction: Transaction): Promise<void> {
  await transaction.query(
    'INSERT OR REPLACE INTO unconfirmed_records SELECT entity, id, NULL FROM records',
  );
  await transaction.query('DELETE FROM unreadable_records');
  await transaction.query(
    'UPDATE sync_state SET change_token = NULL, is_recovering = 1, received_count = 0',
  );
  transaction.markChanged('syncState');
}

function getRecoveryEdit(
  entity: EntityName,
  serverRecord: LibraryRecord | null,
  lostRecord: LibraryRecord,
): Edit | null {
  const { id: entityId, modifiedAt: _modifiedAt, deleted, ...fields } = lostRecord;
  if (serverRecord === null) return { entity, entityId, op: 'create', payload: fields } as Edit;
  if (deleted) return serverRecord.deleted ? null : { entity, entityId, op: 'delete' };
  const payload = diffRecords(serverRecord, lostRecord);
  if (serverRecord.deleted) payload.deleted = false;
  if (Object.keys(payload).length === 0) return null;
  return { entity, entityId, op: 'update', payload } as Edit;
}

/**
 * Returns the change, if one is needed, that brings `serverRecord` up to `lostRecord`. It keeps the
 * lost timestamp, so that an edit made since the restore still wins.
 */
export function createRecoveryChanges(
  entity: EntityName,
  serverRecord: LibraryRecord | null,
  lostRecord: LibraryRecord,
  createId: () => string,
): NewChange[] {
  const edit = getRecoveryEdit(entity, serverRecord, lostRecord);
  if (edit === null) return [];
  const { modifiedAt } = lostRecord;
  return [
    {
      ...edit,
      id: createId(),
      modifiedAt,
      isRecovery: true,
      recordLabel: getRecordLabel(lostRecord),
    },
  ];
}

/** Returns whether more records of `entity` may be left. */
async function requeueChunk(
  transaction: Transaction,
  entity: EntityName,
  createId: () => string,
): Promise<boolean> {
  const serverRecords = await readUnconfirmedRecords(transaction, entity, CHUNK_SIZE);
  const ids = [...serverRecords.keys()];
  const localChanges = await readChangesOfRecords(transaction, entity, ids);
  const editedIds = new Set(localChanges.map((change) => change.entityId));
  const changes: NewChange[] = [];
  for (const [id, heldRecord] of await readServerRecords(transaction, entity, ids)) {
    const serverRecord = serverRecords.get(id) ?? null;
    // A deleted record that the server lacks is re-created only for a change that restores it.
    if (heldRecord === null || (heldRecord.deleted && !serverRecord && !editedIds.has(id)))
      continue;
    changes.push(...createRecoveryChanges(entity, serverRecord, heldRecord, createId));
  }
  await enqueueChanges(transaction, changes, 'first');
  // A record that is deleted in both versions gets no recovery change, but may lack earlier edits.
  const recoveredIds = new Set(changes.map((change) => change.entityId));
  const otherRecords = new Map([...serverRecords].filter(([id]) => !recoveredIds.has(id)));
  await markOverwrittenChanges(transaction, entity, otherRecords);
  await adoptServerRecords(transaction, entity, serverRecords);
  await deleteUnconfirmedRecords(transaction, entity, ids);
  return ids.length === CHUNK_SIZE;
}

/**
 * Queues, ahead of the user's changes, each record that the server lacks or holds in an older
 * version. Call it only when the feed has caught up.
 */
export async function requeueLostRecords({ database, createId }: SyncContext): Promise<void> {
  const rows = await database.query<{ entity: EntityName }>(
    'SELECT DISTINCT entity FROM unconfirmed_records',
  );
  // Each chunk goes to the front of the queue, so the entities that others refer to come last.
  for (const entity of [...ENTITY_NAMES].reverse()) {
    let hasMore = rows.some((row) => row.entity === entity);
    while (hasMore) {
      hasMore = await database.transact((transaction) =>
        requeueChunk(transaction, entity, createId),
      );
    }
  }
  await database.query('UPDATE sync_state SET is_recovering = 0 WHERE is_recovering');
}
