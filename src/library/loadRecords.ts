import { ENTITY_NAMES, type EntityName, type RecordByEntity } from '@/api/records';
import type { Database } from '@/db/database';
import { writeRecords } from '@/records/store';

export type RecordsByEntity = { [Entity in EntityName]?: readonly RecordByEntity[Entity][] };

/** Stores records as they are, in one transaction and without queueing a change. */
export function loadRecords(database: Database, records: RecordsByEntity): Promise<void> {
  return database.transact(async (transaction) => {
    for (const entity of ENTITY_NAMES) {
      await writeRecords(transaction, entity, records[entity] ?? []);
    }
  });
}
