import type { EntityName, LibraryRecord } from '@/api/records';
import type { SqlReader, Transaction } from '@/db/database';
import { getPayload, isChangeSatisfied, subtractEdit } from '@/records/edits/editOperations';
import type { LocalChange } from '@/records/edits/localChanges';
import type { RecordsById } from '@/records/edits/serverRecords';
import type { SqlValue } from '@/services/types';

const RETENTION_MS = 30 * 24 * 3_600_000;

/** A user edit that has left the queue. `isApplied` is false when another edit had its effect. */
export interface SettledChange {
  change: LocalChange;
  isApplied: boolean;
}

async function selectAppliedChanges(
  reader: SqlReader,
  condition: string,
  parameters: readonly SqlValue[],
  limit = -1,
): Promise<LocalChange[]> {
  const rows = await reader.query<{ body: string }>(
    `SELECT body FROM applied_changes WHERE ${condition} ORDER BY rowid LIMIT ?`,
    [...parameters, limit],
  );
  return rows.map(({ body }) => JSON.parse(body) as LocalChange);
}

function readAppliedChanges(
  reader: SqlReader,
  entity: EntityName,
  recordIds: readonly string[],
): Promise<LocalChange[]> {
  return selectAppliedChanges(
    reader,
    'entity = ? AND entity_id IN (SELECT value FROM json_each(?))',
    [entity, JSON.stringify(recordIds)],
  );
}

export function readOverwrittenChanges(reader: SqlReader, limit: number): Promise<LocalChange[]> {
  return selectAppliedChanges(reader, 'is_overwritten = 1', [], limit);
}

export async function setOverwritten(
  transaction: Transaction,
  changes: readonly LocalChange[],
  isOverwritten: boolean,
): Promise<void> {
  if (changes.length === 0) return;
  await transaction.query(
    'UPDATE applied_changes SET is_overwritten = ? WHERE id IN (SELECT value FROM json_each(?))',
    [Number(isOverwritten), JSON.stringify(changes.map(({ id }) => id))],
  );
}

export async function deleteAppliedChanges(
  transaction: Transaction,
  changes: readonly LocalChange[],
): Promise<void> {
  if (changes.length === 0) return;
  await transaction.query(
    'DELETE FROM applied_changes WHERE id IN (SELECT value FROM json_each(?))',
    [JSON.stringify(changes.map(({ id }) => id))],
  );
}

/** Starts the retention period of the new applied changes, and deletes those past it. */
export async function expireAppliedChanges(
  transaction: Transaction,
  serverTime: string,
): Promise<void> {
  await transaction.query('UPDATE applied_changes SET applied_at = ? WHERE applied_at IS NULL', [
    serverTime,
  ]);
  await transaction.query('DELETE FROM applied_changes WHERE applied_at < ?', [
    new Date(Date.parse(serverTime) - RETENTION_MS).toISOString(),
  ]);
}

/** Keeps the applied ones of `settledChanges`, and drops from earlier ones what each supersedes. */
export async function keepAppliedChanges(
  transaction: Transaction,
  entity: EntityName,
  settledChanges: readonly SettledChange[],
): Promise<void> {
  if (settledChanges.length === 0) return;
  const recordIds = settledChanges.map(({ change }) => change.entityId);
  const storedChanges = await readAppliedChanges(transaction, entity, recordIds);
  let changes = storedChanges;
  for (const { change, isApplied } of settledChanges) {
    changes = changes.flatMap((earlier) =>
      earlier.entityId === change.entityId ? (subtractEdit(earlier, change) ?? []) : earlier,
    );
    if (isApplied) changes.push(change);
  }
  await deleteAppliedChanges(
    transaction,
    storedChanges.filter((stored) => !changes.some(({ id }) => id === stored.id)),
  );
  await transaction.query(
    `INSERT INTO applied_changes (id, entity, entity_id, body)
     SELECT value ->> 'id', ?, value ->> 'entityId', value
     FROM json_each(?) WHERE true
     ON CONFLICT (id) DO UPDATE SET body = excluded.body`,
    [entity, JSON.stringify(changes)],
  );
}

/** A deleted record keeps its fields, so a deletion undoes only a change that restored it. */
export function hasChangeEffect(record: LibraryRecord, change: LocalChange): boolean {
  const isAboutDeletion = change.op === 'delete' || 'deleted' in getPayload(change);
  return isChangeSatisfied(isAboutDeletion ? record : { ...record, deleted: false }, change);
}

/** Marks the applied changes whose effect `feedRecords` lack. */
export async function markOverwrittenChanges(
  transaction: Transaction,
  entity: EntityName,
  feedRecords: RecordsById,
): Promise<void> {
  const changes = await readAppliedChanges(transaction, entity, [...feedRecords.keys()]);
  const overwrittenChanges = changes.filter((change) => {
    const record = feedRecords.get(change.entityId);
    return record && !hasChangeEffect(record, change);
  });
  await setOverwritten(transaction, overwrittenChanges, true);
}
