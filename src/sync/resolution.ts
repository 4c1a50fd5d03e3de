import type { Transaction } from '@/db/database';
import type { EditDependencies } from '@/records/edits';
import { getAssetRef, getPayload, replaceSetMember } from '@/records/edits/editOperations';
import {
  deleteChanges,
  readChangesOfRecords,
  selectChanges,
  writeChanges,
  type LocalChange,
} from '@/records/edits/localChanges';
import {
  groupByEntity,
  readVisibleRecords,
  refreshVisibleRecords,
} from '@/records/edits/serverRecords';
import { getEditTimestamp, getServerTime } from '@/records/edits/timestamps';

import { findDependents, findPrerequisites, readUnappliedCreates } from './dependencies';

function requeueChange(change: LocalChange, createId: () => string): LocalChange {
  if (change.state === 'queued') return change;
  // The server would answer the old id with the old result.
  return { ...change, id: createId(), state: 'queued', lastError: null, lastErrorMessage: null };
}

/**
 * Queues the failed or replaced changes `ids` again, as edits made now, together with the failed
 * creates that they need and the changes that failed because of those.
 */
export async function retryChanges(
  transaction: Transaction,
  ids: readonly string[],
  { createId, now }: EditDependencies,
): Promise<void> {
  const rejectedChanges = await selectChanges(transaction, `state != 'queued'`);
  const requestedIds = new Set(ids);
  const requested = rejectedChanges.filter(({ id }) => requestedIds.has(id));
  const failedCreates = await readUnappliedCreates(transaction, ['failed']);
  const creates = [
    ...requested.filter(({ op }) => op === 'create'),
    ...findPrerequisites(requested, failedCreates),
  ];
  const retried = [...requested, ...creates, ...findDependents(creates, rejectedChanges)];
  const retriedIds = new Set(retried.map(({ id }) => id));
  const serverTime = await getServerTime(transaction, now());

  for (const [entity, group] of groupByEntity(retried)) {
    const recordIds = group.map(({ entityId }) => entityId);
    const records = await readVisibleRecords(transaction, entity, recordIds);
    const retriedRecordIds = new Set<string>();
    const rewrittenChanges: LocalChange[] = [];
    for (const change of await readChangesOfRecords(transaction, entity, recordIds)) {
      const { id, entityId, state } = change;
      if (retriedIds.has(id)) retriedRecordIds.add(entityId);
      // A later queued change of the record takes the new timestamp too, or it would conflict.
      else if (state !== 'queued' || !retriedRecordIds.has(entityId)) continue;
      const modifiedAt = getEditTimestamp(serverTime, records.get(entityId) ?? null);
      rewrittenChanges.push({ ...requeueChange(change, createId), modifiedAt });
    }
    await writeChanges(transaction, rewrittenChanges);
  }
  await refreshVisibleRecords(transaction, retried);
  transaction.markChanged('edits');
}

/** Returns the create of a capture without the boards and tags that `discardedCreates` made. */
function detachCapture(create: LocalChange, discardedCreates: readonly LocalChange[]): LocalChange {
  const detached = discardedCreates.reduce(
    (change, discarded) => replaceSetMember(change, discarded, null),
    create,
  );
  const payload = getPayload(detached);
  const inInbox = payload.inInbox === true || payload.boardIds?.length === 0;
  return { ...detached, payload: { ...payload, inInbox } } as LocalChange;
}

/** Queues the changes that failed only because of a create that they no longer need. */
async function requeueUnblockedChanges(
  transaction: Transaction,
  createId: () => string,
): Promise<void> {
  const blocked = await selectChanges(transaction, `last_error = 'dependencyFailed'`);
  const failedCreates = await readUnappliedCreates(transaction, ['failed']);
  const rootCreates = failedCreates.filter(({ lastError }) => lastError !== 'dependencyFailed');
  const blockedIds = new Set(findDependents(rootCreates, blocked).map(({ id }) => id));
  await writeChanges(
    transaction,
    blocked
      .filter(({ id }) => !blockedIds.has(id))
      .map((change) => requeueChange(change, createId)),
  );
}

/**
 * Removes the changes `ids`, and those that need a record that they create, and reverts their
 * records. A new capture outlives its discarded board or tag. Returns the assets that they named.
 */
export async function discardChanges(
  transaction: Transaction,
  ids: readonly string[],
  createId: () => string,
): Promise<string[]> {
  const requestedIds = new Set(ids);
  const isRequested = ({ id }: LocalChange): boolean => requestedIds.has(id);
  const isNewCapture = ({ entity, op }: LocalChange): boolean =>
    entity === 'capture' && op === 'create';
  const allChanges = await selectChanges(transaction, 'true');
  const creates = (await readUnappliedCreates(transaction, ['queued', 'failed'])).filter(
    isRequested,
  );
  const otherChanges = allChanges.filter((change) => !isRequested(change));

  const discarded = [
    ...allChanges.filter(isRequested),
    ...findDependents(
      creates,
      otherChanges.filter((change) => !isNewCapture(change)),
    ),
  ];
  const detached = findDependents(creates, otherChanges.filter(isNewCapture)).map((change) =>
    detachCapture(change, creates),
  );
  await deleteChanges(transaction, discarded);
  await writeChanges(transaction, detached);
  await requeueUnblockedChanges(transaction, createId);
  await refreshVisibleRecords(transaction, [...discarded, ...detached]);
  transaction.markChanged('edits');
  return discarded.flatMap((change) => getAssetRef(change) ?? []);
}
