import type { EntityName, LibraryRecord } from '@/api/records';
import type { SqlReader, Transaction } from '@/db/database';
import {
  parseRecordRows,
  readServerRecords,
  type RecordRow,
  type RecordsById,
} from '@/records/edits/serverRecords';

/**
 * Notes that the feed has yet to deliver the held version of some records. `olderRecords` has the
 * version of each that the feed delivered last.
 */
export async function addUnconfirmedRecords(
  transaction: Transaction,
  entity: EntityName,
  olderRecords: RecordsById,
): Promise<void> {
  if (olderRecords.size === 0) return;
  await transaction.query(
    'INSERT OR IGNORE INTO unconfirmed_records SELECT ?, value ->> 0, value ->> 1 FROM json_each(?)',
    [entity, JSON.stringify([...olderRecords])],
  );
}

export async function deleteUnconfirmedRecords(
  transaction: Transaction,
  entity: EntityName,
  ids: readonly string[],
): Promise<void> {
  await transaction.query(
    `DELETE FROM unconfirmed_records
     WHERE entity = ? AND entity_id IN (SELECT value FROM json_each(?))`,
    [entity, JSON.stringify(ids)],
  );
}

/** Returns up to `limit` unconfirmed records, each in the version that the feed delivered last. */
export async function readUnconfirmedRecords(
  reader: SqlReader,
  entity: EntityName,
  limit: number,
): Promise<RecordsById> {
  return parseRecordRows(
    await reader.query<RecordRow>(
      'SELECT entity_id, older_body AS body FROM unconfirmed_records WHERE entity = ? LIMIT ?',
      [entity, limit],
    ),
  );
}

function isOlder(record: LibraryRecord | null, heldRecord: LibraryRecord | null): boolean {
  return record !== null && heldRecord !== null && record.modifiedAt < heldRecord.modifiedAt;
}

/** Returns `feedRecords` without those that are older than the unconfirmed version held here. */
export async function confirmRecords(
  transaction: Transaction,
  entity: EntityName,
  feedRecords: RecordsById,
): Promise<RecordsById> {
  const rows = await transaction.query<{ entity_id: string }>(
    `DELETE FROM unconfirmed_records
     WHERE entity = ? AND entity_id IN (SELECT value FROM json_each(?)) RETURNING entity_id`,
    [entity, JSON.stringify([...feedRecords.keys()])],
  );
  if (rows.length === 0) return feedRecords;
  const ids = rows.map((row) => row.entity_id);
  const currentRecords = new Map(feedRecords);
  const olderRecords: RecordsById = new Map();
  for (const [id, heldRecord] of await readServerRecords(transaction, entity, ids)) {
    const feedRecord = feedRecords.get(id) ?? null;
    if (!isOlder(feedRecord, heldRecord)) continue;
    olderRecords.set(id, feedRecord);
    currentRecords.delete(id);
  }
  await addUnconfirmedRecords(transaction, entity, olderRecords);
  return currentRecords;
}
