import type { ApiClient } from '@/api/client';
import type { Change } from '@/api/edits';
import { ApiError, createResponseError } from '@/api/errors';
import type { ChangeResult } from '@/api/responses';

import type { Replica, World } from './world';

const PAGE_SIZES = [2, 5, 500, 500] as const;
/** Long enough for Undo to expire, so that deleted captures leave the cache. */
const SERVER_TIME_LEAD_MS = 120_000;

/**
 * Returns the API as one replica reaches it: offline at times, with lost responses, repeated
 * requests and refusals. `interleave` runs while a response is on its way.
 */
export function createFaultyApi(
  world: World,
  getReplica: () => Replica,
  interleave: () => Promise<void>,
): ApiClient {
  const { api, random, ledger, trace } = world;
  const isFault = (probability: number): boolean => world.hasFaults && random.isChosen(probability);
  const log = (text: string): void => void trace.push(`  ${getReplica().name}: ${text}`);

  async function sendRequest<Response>(request: () => Promise<Response>): Promise<Response> {
    if (!getReplica().isOnline) throw new ApiError('unreachable', 'Simulated: offline');
    if (isFault(0.02)) throw createResponseError(502, '<html>Bad Gateway</html>');
    if (isFault(0.08)) await request();
    const response = await request();
    if (isFault(0.12)) await interleave();
    if (isFault(0.08)) {
      log('response lost');
      throw new ApiError('timeout', 'Simulated: response lost');
    }
    return response;
  }

  async function pushChanges(changes: readonly Change[]): Promise<ChangeResult[]> {
    const refusedChange = changes.find(
      ({ id }) => !ledger.entries.get(id)?.isAcknowledged && isFault(0.03),
    );
    const sentChanges = changes.filter((change) => change !== refusedChange);
    const sentResults = await api.pushChanges(sentChanges);
    sentChanges.forEach((change, index) => ledger.recordPush(change, sentResults[index]?.status));
    return changes.map((change) => {
      const result = sentResults.find(({ id }) => id === change.id) ?? {
        id: change.id,
        status: 500,
      };
      log(`${result.status} ${JSON.stringify(change)}`);
      return result;
    });
  }

  return {
    ...api,
    uploadAsset: (ref, bytes) =>
      sendRequest(async () => {
        if (isFault(0.03)) throw createResponseError(413, '');
        await api.uploadAsset(ref, bytes);
      }),

    pushChanges: (changes) =>
      sendRequest(async () => {
        if (isFault(0.04)) throw createResponseError(413, '');
        return pushChanges(changes);
      }),

    pullChanges: ({ token }) =>
      sendRequest(async () => {
        const page = await api.pullChanges({ token, limit: random.pickItem(PAGE_SIZES) });
        if (!isFault(0.05)) return page;
        return { ...page, serverTime: new Date(Date.now() + SERVER_TIME_LEAD_MS).toISOString() };
      }),
  };
}
