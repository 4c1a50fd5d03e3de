import type { Capture, EntityName, RecordByEntity } from '@/api/records';
import type { SqlReader, Transaction } from '@/db/database';
import { insertRows } from '@/db/sql';
import type { SqlValue } from '@/services/types';

import { readTagNames, reindexTaggedCaptures, updateCaptureIndexes } from './captureIndexes';

/** Returns the records of `entity`, deleted ones included, whose row satisfies `condition`. */
export async function selectRecords<Entity extends EntityName>(
  reader: SqlReader,
  entity: Entity,
  condition: string,
  parameters: readonly SqlValue[] = [],
): Promise<RecordByEntity[Entity][]> {
  // SQLite uses a partial index only when the entity is a literal.
  const rows = await reader.query<{ body: string }>(
    `SELECT body FROM records WHERE entity = '${entity}' AND (${condition})`,
    parameters,
  );
  return rows.map((row) => JSON.parse(row.body) as RecordByEntity[Entity]);
}

/** Returns the stored records among `ids`, deleted ones included, in no particular order. */
export function readRecords<Entity extends EntityName>(
  reader: SqlReader,
  entity: Entity,
  ids: readonly string[],
): Promise<RecordByEntity[Entity][]> {
  return selectRecords(reader, entity, 'id IN (SELECT value FROM json_each(?))', [
    JSON.stringify(ids),
  ]);
}

/** Returns the canvas items, deleted ones included, whose `field` is one of `ids`. */
export function readCanvasItemsBy(
  reader: SqlReader,
  field: 'boardId' | 'captureId',
  ids: readonly string[],
): Promise<RecordByEntity['canvasItem'][]> {
  return selectRecords(
    reader,
    'canvasItem',
    `body ->> '${field}' IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(ids)],
  );
}

/** Inserts or replaces records and updates their indexes. Of two with one id, the later wins. */
export async function writeRecords<Entity extends EntityName>(
  transaction: Transaction,
  entity: Entity,
  records: readonly RecordByEntity[Entity][],
): Promise<void> {
  const recordsById = new Map(records.map((record) => [record.id, record]));
  await replaceRecords(transaction, entity, [...recordsById.keys()], [...recordsById.values()]);
}

/** Erases records and their index entries from the device. Unknown ids are ignored. */
export async function removeRecords(
  transaction: Transaction,
  entity: EntityName,
  ids: readonly string[],
): Promise<void> {
  await replaceRecords(transaction, entity, ids, []);
}

/** Replaces the records `ids` with `records`, which has either all of those ids or none. */
async function replaceRecords(
  transaction: Transaction,
  entity: EntityName,
  ids: readonly string[],
  records: readonly RecordByEntity[EntityName][],
): Promise<void> {
  if (ids.length === 0) return;
  const previousTagNames = entity === 'tag' ? await readTagNames(transaction, ids) : null;
  const sortKeys =
    entity === 'capture'
      ? await updateCaptureIndexes(transaction, ids, records as readonly Capture[])
      : null;

  if (records.length === 0) {
    await transaction.query(
      'DELETE FROM records WHERE entity = ? AND id IN (SELECT value FROM json_each(?))',
      [entity, JSON.stringify(ids)],
    );
  } else {
    await insertRows(
      transaction,
      records.map((record) => [
        record.id,
        sortKeys?.get(record.id) ?? null,
        JSON.stringify(record),
      ]),
      (values) => `INSERT INTO records (entity, id, sort_key, body)
        SELECT '${entity}', * FROM (${values}) WHERE true
        ON CONFLICT (entity, id) DO UPDATE SET sort_key = excluded.sort_key, body = excluded.body`,
    );
  }

  if (previousTagNames) {
    const tagNames = await readTagNames(transaction, ids);
    const renamedIds = ids.filter((id) => tagNames.get(id) !== previousTagNames.get(id));
    await reindexTaggedCaptures(transaction, renamedIds);
  }
  transaction.markChanged(entity);
}
