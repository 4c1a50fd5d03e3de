import type { EntityName } from '@/api/records';
import { isEntityName, isReadableRecord } from '@/api/recordValidation';
import type { FeedEntry } from '@/api/responses';
import type { Transaction } from '@/db/database';
import { adoptServerRecords, type RecordsById } from '@/records/edits/serverRecords';

import { markOverwrittenChanges } from './appliedChanges';
import { confirmRecords, deleteUnconfirmedRecords } from './unconfirmedRecords';

interface EntityEntries {
  records: RecordsById;
  unreadableIds: Set<string>;
}

function getEntryId(record: unknown): string {
  const { id } = Object(record) as { id?: unknown };
  return typeof id === 'string' ? id : '';
}

/** Keeps the last entry of each record. Entities that this release does not know are ignored. */
function groupEntries(entries: readonly (FeedEntry | null)[]): Map<EntityName, EntityEntries> {
  const groups = new Map<EntityName, EntityEntries>();
  for (const entry of entries) {
    if (!entry || !isEntityName(entry.entity)) continue;
    const { entity, record } = entry;
    const group = groups.get(entity) ?? { records: new Map(), unreadableIds: new Set() };
    groups.set(entity, group);
    if (isReadableRecord(entity, record)) {
      group.records.set(record.id, record);
      group.unreadableIds.delete(record.id);
    } else {
      group.unreadableIds.add(getEntryId(record));
    }
  }
  return groups;
}

async function trackUnreadableRecords(
  transaction: Transaction,
  entity: EntityName,
  { records, unreadableIds }: EntityEntries,
): Promise<void> {
  await transaction.query(
    `DELETE FROM unreadable_records
     WHERE entity = ? AND +entity_id IN (SELECT value FROM json_each(?))`,
    [entity, JSON.stringify([...records.keys()])],
  );
  if (unreadableIds.size === 0) return;
  await transaction.query(
    'INSERT OR IGNORE INTO unreadable_records SELECT ?, value FROM json_each(?)',
    [entity, JSON.stringify([...unreadableIds])],
  );
  // The server has these records, so recovery must not overwrite them.
  await deleteUnconfirmedRecords(transaction, entity, [...unreadableIds]);
}

/** Stores the records of one page of the feed, and returns how many were unreadable. */
export async function writeFeedEntries(
  transaction: Transaction,
  entries: readonly FeedEntry[],
): Promise<number> {
  let unreadableCount = 0;
  for (const [entity, group] of groupEntries(entries)) {
    await trackUnreadableRecords(transaction, entity, group);
    const currentRecords = await confirmRecords(transaction, entity, group.records);
    await markOverwrittenChanges(transaction, entity, currentRecords);
    await adoptServerRecords(transaction, entity, currentRecords);
    unreadableCount += group.unreadableIds.size;
  }
  return unreadableCount;
}
