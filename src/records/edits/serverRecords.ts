import { ENTITY_NAMES, type EntityName, type LibraryRecord } from '@/api/records';
import type { SqlReader, Transaction } from '@/db/database';

import { readRecords, removeRecords, writeRecords } from '../store';
import { applyChange, type RecordKey } from './editOperations';
import { readChangesOfRecords } from './localChanges';

/** Records of one entity by id. Null stands for a record that does not exist. */
export type RecordsById = Map<string, LibraryRecord | null>;

export interface RecordRow {
  entity_id: string;
  body: string | null;
}

export function parseRecordRows(rows: readonly RecordRow[]): RecordsById {
  return new Map(
    rows.map(({ entity_id: id, body }) => [
      id,
      body === null ? null : (JSON.parse(body) as LibraryRecord),
    ]),
  );
}

/** Splits `items` by entity, each entity after those that it can refer to. */
export function groupByEntity<Item extends { entity: EntityName }>(
  items: readonly Item[],
): [EntityName, Item[]][] {
  return ENTITY_NAMES.map((entity): [EntityName, Item[]] => [
    entity,
    items.filter((item) => item.entity === entity),
  ]).filter(([, group]) => group.length > 0);
}

export async function readVisibleRecords(
  reader: SqlReader,
  entity: EntityName,
  ids: readonly string[],
): Promise<RecordsById> {
  const records: RecordsById = new Map(ids.map((id) => [id, null]));
  for (const record of await readRecords(reader, entity, ids)) records.set(record.id, record);
  return records;
}

/** Returns the last version of each record that the server sent, without any local change. */
export async function readServerRecords(
  reader: SqlReader,
  entity: EntityName,
  ids: readonly string[],
): Promise<RecordsById> {
  const keptRecords = parseRecordRows(
    await reader.query<RecordRow>(
      `SELECT entity_id, body FROM server_records
       WHERE entity = ? AND entity_id IN (SELECT value FROM json_each(?))`,
      [entity, JSON.stringify(ids)],
    ),
  );
  // A record without local changes is visible as the server sent it.
  const uneditedIds = ids.filter((id) => !keptRecords.has(id));
  return new Map([...(await readVisibleRecords(reader, entity, uneditedIds)), ...keptRecords]);
}

/** Keeps `records` as the last server records, except where one is kept already. */
export async function keepServerRecords(
  transaction: Transaction,
  entity: EntityName,
  records: RecordsById,
): Promise<void> {
  if (records.size === 0) return;
  await transaction.query(
    'INSERT OR IGNORE INTO server_records SELECT ?, value ->> 0, value ->> 1 FROM json_each(?)',
    [entity, JSON.stringify([...records])],
  );
}

/** Makes `records` the last server records, and shows them with their local changes on top. */
export async function adoptServerRecords(
  transaction: Transaction,
  entity: EntityName,
  records: RecordsById,
): Promise<void> {
  if (records.size === 0) return;
  const ids = [...records.keys()];
  const visibleRecords: RecordsById = new Map(records);
  const editedRecords: RecordsById = new Map();
  for (const change of await readChangesOfRecords(transaction, entity, ids)) {
    if (change.state === 'replaced') continue;
    const id = change.entityId;
    editedRecords.set(id, records.get(id) ?? null);
    visibleRecords.set(id, applyChange(visibleRecords.get(id) ?? null, change));
  }
  await transaction.query(
    'DELETE FROM server_records WHERE entity = ? AND entity_id IN (SELECT value FROM json_each(?))',
    [entity, JSON.stringify(ids)],
  );
  await keepServerRecords(transaction, entity, editedRecords);
  await removeRecords(
    transaction,
    entity,
    ids.filter((id) => visibleRecords.get(id) === null),
  );
  await writeRecords(
    transaction,
    entity,
    [...visibleRecords.values()].filter((record) => record !== null),
  );
}

/** Recomputes visible records after their local changes were rewritten or removed. */
export async function refreshVisibleRecords(
  transaction: Transaction,
  keys: readonly RecordKey[],
): Promise<void> {
  for (const [entity, group] of groupByEntity(keys)) {
    const ids = group.map((key) => key.entityId);
    await adoptServerRecords(
      transaction,
      entity,
      await readServerRecords(transaction, entity, ids),
    );
  }
}
