import { ApiError } from '@/api/errors';

import { removeDeletedCaptures } from './cacheRemoval';
import { getSyncErrorCode } from './errorCodes';
import { replayOverwrittenChanges } from './overwrittenChanges';
import { canPushChanges, type Puller } from './pull';
import { pushQueue } from './push';
import { requeueLostRecords } from './recovery';
import type { SyncContext, SyncErrorCode } from './types';

export type SyncOutcome =
  { errorCode: null; hasExpiringCaptures: boolean } | { errorCode: SyncErrorCode };

/**
 * The pull comes first, because it corrects the clock and detects a restore. It also comes last,
 * so that the token covers what was pushed.
 */
async function exchangeChanges(context: SyncContext, puller: Puller): Promise<void> {
  for (;;) {
    const isCaughtUp = await puller.pullFeed(context).catch(async (error: unknown) => {
      // The device could not store a page, as on a full disk, but its edits can still be pushed.
      if (!(error instanceof ApiError) && (await canPushChanges(context.database))) {
        await pushQueue(context);
      }
      throw error;
    });
    if (isCaughtUp) await requeueLostRecords(context);
    const hasPushed = await pushQueue(context);
    if (isCaughtUp && !hasPushed && !(await replayOverwrittenChanges(context))) return;
  }
}

async function recordFailedAttempt(
  { database }: SyncContext,
  errorCode: SyncErrorCode,
): Promise<void> {
  await database.transact(async (transaction) => {
    const rows = await transaction.query(
      `UPDATE local_changes SET attempts = attempts + 1, last_error = ? WHERE state = 'queued'
       RETURNING 1`,
      [errorCode],
    );
    if (rows.length > 0) transaction.markChanged('queue');
  });
}

/** Runs one whole sync. It never rejects. */
export async function synchronize(context: SyncContext, puller: Puller): Promise<SyncOutcome> {
  try {
    await exchangeChanges(context, puller);
    const hasExpiringCaptures = await removeDeletedCaptures(context);
    await context.database.query('UPDATE sync_state SET last_sync_at = ?', [
      new Date(context.now()).toISOString(),
    ]);
    return { errorCode: null, hasExpiringCaptures };
  } catch (error) {
    const errorCode = context.signal.aborted ? 'cancelled' : getSyncErrorCode(error);
    // On a full disk this write fails too, and the first error is the one to report.
    if (errorCode !== 'cancelled')
      await recordFailedAttempt(context, errorCode).catch(() => undefined);
    return { errorCode };
  }
}
