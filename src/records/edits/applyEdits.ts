import type { Edit } from '@/api/edits';
import type { EntityName } from '@/api/records';
import type { Transaction } from '@/db/database';

import { writeRecords } from '../store';
import { applyChange } from './editOperations';
import { enqueueChanges, getRecordLabel, type NewChange } from './localChanges';
import {
  groupByEntity,
  keepServerRecords,
  readVisibleRecords,
  type RecordsById,
} from './serverRecords';
import { getEditTimestamp, getServerTime } from './timestamps';

export interface EditDependencies {
  createId: () => string;
  /** Returns the device's time in milliseconds since the epoch. */
  now: () => number;
}

/**
 * Shows `edits` in the visible records and queues them, in order, for the server. An update of a
 * record that has left the device is queued too, and shows once the server returns the record.
 */
export async function applyEdits(
  transaction: Transaction,
  edits: readonly Edit[],
  { createId, now }: EditDependencies,
): Promise<void> {
  if (edits.length === 0) return;
  const serverTime = await getServerTime(transaction, now());
  const recordsByEntity = new Map<EntityName, RecordsById>();
  for (const [entity, group] of groupByEntity(edits)) {
    const ids = group.map((edit) => edit.entityId);
    const records = await readVisibleRecords(transaction, entity, ids);
    await keepServerRecords(transaction, entity, records);
    recordsByEntity.set(entity, records);
  }

  const changes = edits.map((edit): NewChange => {
    const records = recordsByEntity.get(edit.entity);
    const record = records?.get(edit.entityId) ?? null;
    const change = { ...edit, id: createId(), modifiedAt: getEditTimestamp(serverTime, record) };
    const editedRecord = applyChange(record, change);
    records?.set(edit.entityId, editedRecord);
    return { ...change, isRecovery: false, recordLabel: getRecordLabel(editedRecord) };
  });

  await enqueueChanges(transaction, changes, 'last');
  for (const [entity, records] of recordsByEntity) {
    await writeRecords(
      transaction,
      entity,
      [...records.values()].filter((record) => record !== null),
    );
  }
  transaction.markChanged('edits');
}
