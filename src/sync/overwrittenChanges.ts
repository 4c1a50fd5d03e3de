import { isReadableRecord } from '@/api/recordValidation';
import type { ChangeResult } from '@/api/responses';
import type { Transaction } from '@/db/database';
import {
  enqueueChanges,
  selectChanges,
  writeChanges,
  type LocalChange,
} from '@/records/edits/localChanges';

import {
  deleteAppliedChanges,
  hasChangeEffect,
  readOverwrittenChanges,
  setOverwritten,
} from './appliedChanges';
import {
  convertToRequest,
  getPushRefusal,
  MAX_BATCH_SIZE,
  reportRejectedChanges,
  takeBatch,
} from './push';
import { APPLIED_STATUS, rejectChange } from './results';
import type { SyncContext } from './types';

async function addReplacedChanges(
  transaction: Transaction,
  changes: readonly LocalChange[],
): Promise<LocalChange[]> {
  await enqueueChanges(transaction, changes, 'first');
  const queuedChanges = await selectChanges(transaction, 'id IN (SELECT value FROM json_each(?))', [
    JSON.stringify(changes.map(({ id }) => id)),
  ]);
  const replacedChanges = queuedChanges.map((change) => rejectChange(change, 'newerEdit', null));
  await writeChanges(transaction, replacedChanges);
  return replacedChanges;
}

/** Returns the changes that it listed as replaced. */
async function writeReplayResults(
  transaction: Transaction,
  batch: readonly LocalChange[],
  results: readonly ChangeResult[],
): Promise<LocalChange[]> {
  const effectiveChanges: LocalChange[] = [];
  const supersededChanges: LocalChange[] = [];
  const lostChanges: LocalChange[] = [];
  for (const [index, change] of batch.entries()) {
    const { status, record } = results[index] ?? {};
    if (isReadableRecord(change.entity, record) && hasChangeEffect(record, change)) {
      effectiveChanges.push(change);
    } else if (status === APPLIED_STATUS) supersededChanges.push(change);
    else lostChanges.push(change);
  }
  await setOverwritten(transaction, effectiveChanges, false);
  await deleteAppliedChanges(transaction, [...supersededChanges, ...lostChanges]);
  return addReplacedChanges(transaction, lostChanges);
}

/**
 * Pushes a batch of the applied changes that the feed has overwritten again, under their old ids.
 * The server answers 200 for one that a later edit superseded. One that a restore or a recovery
 * undid is applied again or, if the record is newer, listed as replaced. Call it only when the
 * queue is empty. Returns whether it pushed any change.
 */
export async function replayOverwrittenChanges(context: SyncContext): Promise<boolean> {
  const { api, database, signal } = context;
  const batch = takeBatch(await readOverwrittenChanges(database, MAX_BATCH_SIZE));
  if (batch.length === 0) return false;
  const results = await api
    .pushChanges(batch.map(convertToRequest), signal)
    .catch((error: unknown) => {
      // A refused push has no results, so its changes are listed instead of blocking every sync.
      if (getPushRefusal(error)) return [];
      throw error;
    });
  const replacedChanges = await database.transact((transaction) =>
    writeReplayResults(transaction, batch, results),
  );
  reportRejectedChanges(context, replacedChanges);
  return true;
}
