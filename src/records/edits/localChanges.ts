import type { Change } from '@/api/edits';
import type { EntityName, LibraryRecord } from '@/api/records';
import type { SqlReader, Transaction } from '@/db/database';
import type { SqlValue } from '@/services/types';

import { isDerivedEdit } from './editOperations';

/**
 * `queued` changes wait for a push, and `failed` ones were refused; both show in the visible record.
 * A `replaced` change lost to a newer edit from another device and no longer shows.
 */
export type ChangeState = 'queued' | 'failed' | 'replaced';

export type NewChange = Change & {
  isRecovery: boolean;
  /** The title, name or text of the record. */
  recordLabel: string | null;
};

export type LocalChange = NewChange & {
  sequence: number;
  state: ChangeState;
  attempts: number;
  /** An error code. */
  lastError: string | null;
  /** The server's explanation, in English. */
  lastErrorMessage: string | null;
};

interface ChangeRow {
  sequence: number;
  id: string;
  entity: EntityName;
  entity_id: string;
  op: Change['op'];
  payload: string | null;
  origin: 'user' | 'derived' | 'recovery';
  modified_at: string;
  record_label: string | null;
  state: ChangeState;
  attempts: number;
  last_error: string | null;
  last_error_message: string | null;
}

const MAX_LABEL_LENGTH = 120;

export function getRecordLabel(record: LibraryRecord | null): string | null {
  if (record === null) return null;
  if ('name' in record) return record.name;
  const label = 'title' in record ? (record.title ?? record.siteDomain) : record.text;
  if (label === null || label.length <= MAX_LABEL_LENGTH) return label;
  return Array.from(label).slice(0, MAX_LABEL_LENGTH).join('');
}

function parseRow(row: ChangeRow): LocalChange {
  return {
    sequence: row.sequence,
    id: row.id,
    entity: row.entity,
    entityId: row.entity_id,
    op: row.op,
    payload: row.payload === null ? undefined : JSON.parse(row.payload),
    isDerived: row.origin === 'derived',
    isRecovery: row.origin === 'recovery',
    modifiedAt: row.modified_at,
    recordLabel: row.record_label,
    state: row.state,
    attempts: row.attempts,
    lastError: row.last_error,
    lastErrorMessage: row.last_error_message,
  } as LocalChange;
}

function getOrigin(change: NewChange): ChangeRow['origin'] {
  if (change.isRecovery) return 'recovery';
  return isDerivedEdit(change) ? 'derived' : 'user';
}

/** Returns the changes whose row satisfies `condition`, in push order. */
export async function selectChanges(
  reader: SqlReader,
  condition: string,
  parameters: readonly SqlValue[] = [],
  limit = -1,
): Promise<LocalChange[]> {
  const rows = await reader.query<ChangeRow>(
    `SELECT * FROM local_changes WHERE ${condition} ORDER BY sequence LIMIT ?`,
    [...parameters, limit],
  );
  return rows.map(parseRow);
}

/** Returns the changes, in any state, of the records `ids`, in push order. */
export function readChangesOfRecords(
  reader: SqlReader,
  entity: EntityName,
  ids: readonly string[],
): Promise<LocalChange[]> {
  return selectChanges(reader, 'entity = ? AND entity_id IN (SELECT value FROM json_each(?))', [
    entity,
    JSON.stringify(ids),
  ]);
}

/** Stores each change under its `sequence`, replacing the change that had it. */
export async function writeChanges(
  transaction: Transaction,
  changes: readonly LocalChange[],
): Promise<void> {
  if (changes.length === 0) return;
  const rows = changes.map((change) => [
    change.sequence,
    change.id,
    change.entity,
    change.entityId,
    change.op,
    change.op === 'delete' ? null : change.payload,
    getOrigin(change),
    change.modifiedAt,
    change.recordLabel,
    change.state,
    change.attempts,
    change.lastError,
    change.lastErrorMessage,
  ]);
  await transaction.query(
    `INSERT OR REPLACE INTO local_changes
     SELECT value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4, value ->> 5, value ->> 6,
       value ->> 7, value ->> 8, value ->> 9, value ->> 10, value ->> 11, value ->> 12
     FROM json_each(?)`,
    [JSON.stringify(rows)],
  );
  transaction.markChanged('queue');
}

/** Queues `changes`, in order, before or after every stored change. */
export async function enqueueChanges(
  transaction: Transaction,
  changes: readonly NewChange[],
  position: 'first' | 'last',
): Promise<void> {
  const [bounds] = await transaction.query<{ first: number | null; last: number | null }>(
    `SELECT (SELECT min(sequence) FROM local_changes) AS first,
       (SELECT max(sequence) FROM local_changes) AS last`,
  );
  const firstSequence =
    position === 'first' ? (bounds?.first ?? 0) - changes.length : (bounds?.last ?? 0) + 1;
  await writeChanges(
    transaction,
    changes.map((change, index) => ({
      ...change,
      sequence: firstSequence + index,
      state: 'queued',
      attempts: 0,
      lastError: null,
      lastErrorMessage: null,
    })),
  );
}

export async function deleteChanges(
  transaction: Transaction,
  changes: readonly { id: string }[],
): Promise<void> {
  if (changes.length === 0) return;
  await transaction.query(
    'DELETE FROM local_changes WHERE id IN (SELECT value FROM json_each(?))',
    [JSON.stringify(changes.map(({ id }) => id))],
  );
  transaction.markChanged('queue');
}

/** Returns the assets that the server may not hold yet, whose only copy may be on this device. */
export async function listPendingAssetRefs(reader: SqlReader): Promise<string[]> {
  const rows = await reader.query<{ asset_ref: string }>(
    `SELECT DISTINCT payload ->> 'assetRef' AS asset_ref FROM local_changes
     WHERE asset_ref IS NOT NULL`,
  );
  return rows.map((row) => row.asset_ref);
}
