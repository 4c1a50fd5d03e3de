import type { Change } from '@/api/edits';
import { isRefusal } from '@/api/errors';
import type { Transaction } from '@/db/database';
import { formatRecordKey, getAssetRef, isDerivedEdit } from '@/records/edits/editOperations';
import { selectChanges, writeChanges, type LocalChange } from '@/records/edits/localChanges';

import { summarizeChange } from './changeLists';
import { dependsOnAny, findDependents, readUnappliedCreates } from './dependencies';
import { rejectChange, writeResults } from './results';
import type { FailureCause, SyncContext } from './types';

// Well under the server's limits, so that a batch passes a slow connection within the timeout.
export const MAX_BATCH_SIZE = 200;
const MAX_BATCH_CHARACTER_COUNT = 256 * 1024;

const CAUSE_BY_UPLOAD_STATUS: Record<number, FailureCause> = {
  400: 'imageUnsupported',
  409: 'imageConflict',
  413: 'imageTooLarge',
  415: 'imageUnsupported',
  422: 'imageUnsupported',
};
const CAUSE_BY_PUSH_STATUS: Record<number, FailureCause> = {
  400: 'invalid',
  413: 'tooLarge',
  422: 'invalid',
};

interface Refusal {
  cause: FailureCause;
  message: string;
}

function getRefusal(error: unknown, causeByStatus: Record<number, FailureCause>): Refusal | null {
  if (!isRefusal(error, Object.keys(causeByStatus).map(Number))) return null;
  const cause = causeByStatus[error.status ?? 0];
  return cause ? { cause, message: error.message } : null;
}

export function getPushRefusal(error: unknown): Refusal | null {
  return getRefusal(error, CAUSE_BY_PUSH_STATUS);
}

export function convertToRequest(change: LocalChange): Change {
  const { id, entity, entityId, op, modifiedAt } = change;
  return {
    id,
    entity,
    entityId,
    op,
    modifiedAt,
    ...(isDerivedEdit(change) && { isDerived: true }),
    ...(change.isRecovery && { isRecovery: true }),
    ...(change.op !== 'delete' && { payload: change.payload }),
  } as Change;
}

/**
 * Returns the leading changes of `queue` that may share a request. A batch ends before an upload,
 * which would delay it, and before a change that needs the result of a create in the batch.
 */
export function takeBatch(queue: readonly LocalChange[]): LocalChange[] {
  const batch: LocalChange[] = [];
  const createdKeys = new Set<string>();
  let characterCount = 0;
  for (const change of queue) {
    characterCount += JSON.stringify(change).length;
    const needsOwnBatch =
      characterCount > MAX_BATCH_CHARACTER_COUNT ||
      getAssetRef(change) !== null ||
      dependsOnAny(change, createdKeys);
    if (batch.length > 0 && needsOwnBatch) break;
    batch.push(change);
    // A restored tag may be relinked like a new one.
    if (change.op === 'create' || change.entity === 'tag') createdKeys.add(formatRecordKey(change));
  }
  return batch;
}

/** Returns the head of the queue, after moving what needs a failed create to the failed list. */
async function readPushableChanges(
  transaction: Transaction,
  limit: number,
): Promise<LocalChange[]> {
  for (;;) {
    const queue = await selectChanges(transaction, `state = 'queued'`, [], limit);
    const dependents = findDependents(await readUnappliedCreates(transaction, ['failed']), queue);
    if (dependents.length === 0) return queue;
    await writeChanges(
      transaction,
      dependents.map((change) => rejectChange(change, 'dependencyFailed', null)),
    );
  }
}

export function reportRejectedChanges(
  { emitEvent }: SyncContext,
  changes: readonly LocalChange[],
): void {
  const summaries = changes.map(summarizeChange);
  const failedChanges = summaries.filter(({ state }) => state === 'failed');
  const replacedChanges = summaries.filter(({ state }) => state === 'replaced');
  if (failedChanges.length > 0) emitEvent({ type: 'changesFailed', changes: failedChanges });
  if (replacedChanges.length > 0) emitEvent({ type: 'changesReplaced', changes: replacedChanges });
}

async function failChange(
  context: SyncContext,
  { id }: LocalChange,
  { cause, message }: Refusal,
): Promise<void> {
  const changes = await context.database.transact(async (transaction) => {
    // The user may have discarded the change during the request.
    const storedChanges = await selectChanges(transaction, 'id = ?', [id]);
    const failedChanges = storedChanges.map((change) => rejectChange(change, cause, message));
    await writeChanges(transaction, failedChanges);
    return failedChanges;
  });
  reportRejectedChanges(context, changes);
}

/** Returns false when the server refused the asset of `change`, which has then failed. */
async function uploadAsset(
  context: SyncContext,
  change: LocalChange,
  assetRef: string,
): Promise<boolean> {
  try {
    await context.assets.uploadAsset(assetRef, context.signal);
    return true;
  } catch (error) {
    const refusal = getRefusal(error, CAUSE_BY_UPLOAD_STATUS);
    if (!refusal) throw error;
    await failChange(context, change, refusal);
    return false;
  }
}

async function pushBatch(context: SyncContext, batch: readonly LocalChange[]): Promise<void> {
  const { api, database, createId, signal } = context;
  const results = await api.pushChanges(batch.map(convertToRequest), signal);
  const rejectedChanges = await database.transact((transaction) =>
    writeResults(transaction, batch, results, createId),
  );
  reportRejectedChanges(context, rejectedChanges);
}

/** Pushes the queue in order until it is empty. Returns whether it held any change. */
export async function pushQueue(context: SyncContext): Promise<boolean> {
  let batchSize = MAX_BATCH_SIZE;
  let uploadedRef: string | null = null;
  for (let hasPushed = false; ; hasPushed = true) {
    const batch = takeBatch(
      await context.database.transact((transaction) => readPushableChanges(transaction, batchSize)),
    );
    const [firstChange] = batch;
    if (!firstChange) return hasPushed;
    const assetRef = getAssetRef(firstChange);
    if (assetRef !== null && assetRef !== uploadedRef) {
      if (await uploadAsset(context, firstChange, assetRef)) uploadedRef = assetRef;
      // The queue is read again, because the user may have changed it during a long upload.
      continue;
    }
    try {
      await pushBatch(context, batch);
    } catch (error) {
      const refusal = getPushRefusal(error);
      if (!refusal) throw error;
      // Halving the batch isolates the change at fault.
      if (batch.length === 1) await failChange(context, firstChange, refusal);
      batchSize = batch.length === 1 ? MAX_BATCH_SIZE : Math.ceil(batch.length / 2);
    }
  }
}
