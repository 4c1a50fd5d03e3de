import type { EntityName, LibraryRecord } from '@/api/records';
import { isReadableRecord } from '@/api/recordValidation';
import type { ChangeResult } from '@/api/responses';
import type { Transaction } from '@/db/database';
import {
  applyChange,
  diffRecords,
  isChangeSatisfied,
  isDerivedEdit,
  subtractEdit,
} from '@/records/edits/editOperations';
import {
  deleteChanges,
  enqueueChanges,
  readChangesOfRecords,
  writeChanges,
  type LocalChange,
  type NewChange,
} from '@/records/edits/localChanges';
import {
  adoptServerRecords,
  groupByEntity,
  readServerRecords,
  type RecordsById,
} from '@/records/edits/serverRecords';

import { keepAppliedChanges, type SettledChange } from './appliedChanges';
import { createRecoveryChanges } from './recovery';
import { relinkTag } from './tagRelinking';
import type { FailureCause } from './types';
import { addUnconfirmedRecords } from './unconfirmedRecords';

export const APPLIED_STATUS = 200;
const CONFLICT_STATUS = 409;
const CAUSE_BY_STATUS: Record<number, FailureCause> = {
  404: 'notFound',
  [CONFLICT_STATUS]: 'newerEdit',
  422: 'invalid',
};

/** A pushed change with the server's answer. */
interface Outcome {
  entity: EntityName;
  change: LocalChange;
  status: number;
  record: LibraryRecord | null;
  message: string | null;
}

/** Returns `change` as an entry of the replaced list or the failed list. */
export function rejectChange(
  change: LocalChange,
  cause: FailureCause,
  message: string | null,
): LocalChange {
  return {
    ...change,
    state: cause === 'newerEdit' ? 'replaced' : 'failed',
    attempts: change.attempts + 1,
    lastError: cause,
    lastErrorMessage: message,
  };
}

/** The server answers a new or restored tag whose name it holds under another id with that tag. */
function getDuplicateTagId({ entity, change, record }: Outcome): string | null {
  return entity === 'tag' && record && record.id !== change.entityId ? record.id : null;
}

/** A conflict loses nothing when the newer record already has the change's effect. */
function isSettled(outcome: Outcome): boolean {
  const { change, status, record } = outcome;
  if (status !== CONFLICT_STATUS || !record) return status === APPLIED_STATUS;
  return getDuplicateTagId(outcome) !== null || isChangeSatisfied(record, change);
}

/** Returns the user's settled updates and deletions, each with the timestamp that the server gave it. */
function listSettledChanges(outcomes: readonly Outcome[]): SettledChange[] {
  return outcomes.filter(isSettled).flatMap(({ change, status, record }) => {
    if (change.op === 'create' || change.isRecovery || isDerivedEdit(change)) return [];
    // The server lowers a timestamp in the future, with which a replay would win every conflict.
    const modifiedAt =
      record && record.modifiedAt < change.modifiedAt ? record.modifiedAt : change.modifiedAt;
    return { change: { ...change, modifiedAt }, isApplied: status === APPLIED_STATUS };
  });
}

/**
 * A create changes nothing where its id exists. It needs a second change when another device has
 * created and deleted the record with that derived id, or has recovered an older version of the record.
 */
function listFollowUpChanges(outcome: Outcome, createId: () => string): NewChange[] {
  const { entity, change, record } = outcome;
  const createdRecord = applyChange(null, change);
  if (!createdRecord || record?.id !== change.entityId) return [];
  if (record.modifiedAt >= change.modifiedAt) return [];
  const hasDerivedId = entity === 'tag' || ('captureId' in record && record.captureId !== null);
  if (!change.isRecovery && !(hasDerivedId && record.deleted)) return [];
  return createRecoveryChanges(entity, record, createdRecord, createId);
}

/** Removes the settled changes from the queue, and returns the others, which it has rejected. */
async function updateChanges(
  transaction: Transaction,
  entity: EntityName,
  outcomes: readonly Outcome[],
): Promise<LocalChange[]> {
  const ids = outcomes.map(({ change }) => change.entityId);
  const storedChanges = await readChangesOfRecords(transaction, entity, ids);
  const changesByRecord = new Map<string, LocalChange[]>();
  for (const change of storedChanges) {
    changesByRecord.set(change.entityId, [...(changesByRecord.get(change.entityId) ?? []), change]);
  }
  const rejectedIds = new Set<string>();

  for (const outcome of outcomes) {
    const { change, status, message } = outcome;
    const changes = changesByRecord.get(change.entityId) ?? [];
    const index = changes.findIndex(({ id }) => id === change.id);
    const storedChange = changes[index];
    // The user may have discarded the change during the request.
    if (!storedChange) continue;
    if (isSettled(outcome)) {
      // What it supersedes must not show, or be retried, on top of it.
      const earlierChanges = changes
        .slice(0, index)
        .flatMap((earlier) => subtractEdit(earlier, change) ?? []);
      changesByRecord.set(change.entityId, [...earlierChanges, ...changes.slice(index + 1)]);
    } else {
      changes[index] = rejectChange(
        storedChange,
        CAUSE_BY_STATUS[status] ?? 'serverError',
        message,
      );
      rejectedIds.add(change.id);
    }
  }

  const remainingChanges = [...changesByRecord.values()].flat();
  await deleteChanges(transaction, storedChanges);
  await writeChanges(transaction, remainingChanges);
  return remainingChanges.filter(({ id }) => rejectedIds.has(id));
}

function isSameVersion(first: LibraryRecord | null, second: LibraryRecord): boolean {
  return (
    first?.modifiedAt === second.modifiedAt &&
    first.deleted === second.deleted &&
    Object.keys(diffRecords(first, second)).length === 0
  );
}

async function adoptReturnedRecords(
  transaction: Transaction,
  entity: EntityName,
  outcomes: readonly Outcome[],
): Promise<void> {
  const ids = outcomes.flatMap(({ change, record }) => [change.entityId, record?.id ?? []].flat());
  const heldRecords = await readServerRecords(transaction, entity, [...new Set(ids)]);
  const records = new Map(heldRecords);
  const olderRecords: RecordsById = new Map();
  for (const { change, record } of outcomes) {
    if (!record) continue;
    records.set(record.id, record);
    const heldRecord = heldRecords.get(record.id) ?? null;
    // A restore to a point after this device's token would lose the record without a 410.
    if (!change.isRecovery && !isSameVersion(heldRecord, record)) {
      olderRecords.set(record.id, heldRecord);
    }
  }
  await addUnconfirmedRecords(transaction, entity, olderRecords);
  await adoptServerRecords(transaction, entity, records);
}

/** Stores the `results` of pushing `batch`, and returns the changes that failed or were replaced. */
export async function writeResults(
  transaction: Transaction,
  batch: readonly LocalChange[],
  results: readonly ChangeResult[],
  createId: () => string,
): Promise<LocalChange[]> {
  const outcomes = batch.flatMap((change, index): Outcome[] => {
    const result = results[index];
    if (!result) return [];
    const { entity } = change;
    const record = isReadableRecord(entity, result.record) ? result.record : null;
    return [
      { entity, change, status: result.status, record, message: result.error?.message ?? null },
    ];
  });
  const rejectedChanges: LocalChange[] = [];
  for (const [entity, group] of groupByEntity(outcomes)) {
    rejectedChanges.push(...(await updateChanges(transaction, entity, group)));
    await keepAppliedChanges(transaction, entity, listSettledChanges(group));
    const followUpChanges = group.flatMap((outcome) => listFollowUpChanges(outcome, createId));
    await enqueueChanges(transaction, followUpChanges, 'first');
    await adoptReturnedRecords(transaction, entity, group);
  }
  for (const outcome of outcomes) {
    const tagId = getDuplicateTagId(outcome);
    if (tagId !== null) await relinkTag(transaction, outcome.change.entityId, tagId);
  }
  return rejectedChanges;
}
