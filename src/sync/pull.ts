import { ApiError, isRefusal } from '@/api/errors';
import type { ChangePage } from '@/api/responses';
import type { SqlReader, Transaction } from '@/db/database';

import { expireAppliedChanges } from './appliedChanges';
import { writeFeedEntries } from './feedEntries';
import { beginRecovery } from './recovery';
import type { SyncContext } from './types';

/** Enough for the first screen, and quick to arrive. */
const FIRST_PAGE_SIZE = 200;
const PAGE_SIZE = 500;
const MIN_PAGE_SIZE = 20;
const GONE_STATUS = 410;

interface ReceivedPage extends ChangePage {
  clockOffsetMs: number;
}

export interface Puller {
  /**
   * Stores pages of the feed until it has caught up, and then resolves true. Resolves false when
   * it pauses between two pages so that queued changes need not wait for a long sync.
   */
  pullFeed(context: SyncContext): Promise<boolean>;
}

async function readChangeToken(reader: SqlReader): Promise<string | null> {
  const [row] = await reader.query<{ change_token: string | null }>(
    'SELECT change_token FROM sync_state',
  );
  return row?.change_token ?? null;
}

/** After a restore, a queued change may edit a record that recovery has yet to re-create. */
export async function canPushChanges(reader: SqlReader): Promise<boolean> {
  const rows = await reader.query(
    `SELECT 1 FROM sync_state
     WHERE NOT is_recovering AND EXISTS (SELECT 1 FROM local_changes WHERE state = 'queued')`,
  );
  return rows.length > 0;
}

/** Returns how many records of the page were unreadable. */
async function writePage(transaction: Transaction, page: ReceivedPage): Promise<number> {
  const unreadableCount = await writeFeedEntries(transaction, page.changes);
  if (!page.hasMore) await expireAppliedChanges(transaction, page.serverTime);
  await transaction.query(
    `UPDATE sync_state SET change_token = ?1, clock_offset_ms = ?2,
       library_found = library_found OR ?3 > 0, remaining_count = ?4,
       received_count = CASE WHEN ?5 THEN received_count + ?3 END`,
    [
      page.token,
      page.clockOffsetMs,
      page.changes.length,
      page.remainingCount,
      Number(page.hasMore),
    ],
  );
  if (page.changes.length > 0) transaction.markChanged('syncState');
  return unreadableCount;
}

export function createPuller(): Puller {
  let pageSize = PAGE_SIZE;

  async function fetchPage(
    { api, now, signal }: SyncContext,
    token: string | null,
  ): Promise<ReceivedPage> {
    const limit = token === null ? Math.min(FIRST_PAGE_SIZE, pageSize) : pageSize;
    try {
      const page = await api.pullChanges({ token, limit }, signal);
      if (!page.hasMore) pageSize = PAGE_SIZE;
      return { ...page, clockOffsetMs: Date.parse(page.serverTime) - now() };
    } catch (error) {
      // On a slow connection, a page of this size might never arrive within the timeout.
      if (error instanceof ApiError && error.kind === 'timeout') {
        pageSize = Math.max(MIN_PAGE_SIZE, Math.floor(limit / 2));
      }
      throw error;
    }
  }

  async function pullPages(context: SyncContext, token: string | null): Promise<boolean> {
    const { database } = context;
    let nextPage: Promise<ReceivedPage> | null = fetchPage(context, token);
    let isCaughtUp = false;
    while (nextPage) {
      const page: ReceivedPage = await nextPage;
      isCaughtUp = !page.hasMore;
      // The next page downloads while this one is written.
      nextPage =
        isCaughtUp || (await canPushChanges(database)) ? null : fetchPage(context, page.token);
      // If the write fails, nothing awaits that page.
      nextPage?.catch(() => undefined);
      const recordCount = await database.transact((transaction) => writePage(transaction, page));
      if (recordCount > 0) context.emitEvent({ type: 'recordsUnreadable', recordCount });
    }
    return isCaughtUp;
  }

  return {
    async pullFeed(context) {
      try {
        return await pullPages(context, await readChangeToken(context.database));
      } catch (error) {
        if (!isRefusal(error, [GONE_STATUS])) throw error;
        await context.database.transact(beginRecovery);
        context.emitEvent({ type: 'serverRestored' });
        return pullPages(context, null);
      }
    },
  };
}
