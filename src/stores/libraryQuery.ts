import {
  keepPreviousData,
  queryOptions,
  useQuery,
  type Query,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';

import { ENTITY_NAMES } from '@/api/records';
import type { Database, Topic } from '@/db/database';
import type { Unsubscribe } from '@/services/types';
import type { OpenLibrary } from '@/session/openLibrary';

import { queryClient } from './queryClient';
import { useOpenLibrary } from './sessionStore';

export interface LibraryQuery<Data> {
  /** Every value that `read` depends on. */
  key: readonly unknown[];
  read: (database: Database) => Promise<Data>;
  /** A commit that changes one of these runs `read` again. Defaults to every kind of record. */
  topics?: readonly Topic[];
  isEnabled?: boolean;
  /** Shows the previous key's data until this key's has loaded. */
  keepsPreviousData?: boolean;
}

/** Unused results leave memory after this time, which bounds the heap during long scrolls. */
const UNUSED_RESULT_LIFETIME_MS = 15_000;

function getLibraryQueryOptions<Data>(
  { instanceId, database }: OpenLibrary,
  {
    key,
    read,
    topics = ENTITY_NAMES,
    isEnabled = true,
    keepsPreviousData = false,
  }: LibraryQuery<Data>,
): UseQueryOptions<Data> {
  return queryOptions<Data>({
    queryKey: [instanceId, ...key],
    queryFn: () => read(database),
    meta: { topics },
    enabled: isEnabled,
    placeholderData: keepsPreviousData ? keepPreviousData : undefined,
    staleTime: Infinity,
    gcTime: UNUSED_RESULT_LIFETIME_MS,
  });
}

/** Reads the open library, and again after each commit. Unchanged rows keep their identity. */
export function useLibraryQuery<Data>(query: LibraryQuery<Data>): UseQueryResult<Data> {
  return useQuery(getLibraryQueryOptions(useOpenLibrary(), query));
}

function dependsOn(query: Query, changedTopics: ReadonlySet<Topic>): boolean {
  const topics = (query.meta?.topics ?? []) as readonly Topic[];
  return topics.some((topic) => changedTopics.has(topic));
}

/** Commits that arrive during a refresh share the next one, so refreshes do not queue in a long sync. */
export function refreshQueriesOnCommit({ instanceId, database }: OpenLibrary): Unsubscribe {
  let pendingTopics = new Set<Topic>();
  let isRefreshing = false;

  async function refreshQueries(): Promise<void> {
    isRefreshing = true;
    while (pendingTopics.size > 0) {
      const topics = pendingTopics;
      pendingTopics = new Set();
      const filters = {
        queryKey: [instanceId],
        predicate: (query: Query) => dependsOn(query, topics),
      };
      const runningQueries = queryClient
        .getQueryCache()
        .findAll({ ...filters, fetchStatus: 'fetching' });
      // A read that began before the commit may miss it, and invalidation alone would keep its result.
      await Promise.allSettled(runningQueries.map((query) => query.promise));
      await queryClient.invalidateQueries(filters);
    }
    isRefreshing = false;
  }

  return database.subscribe((topics) => {
    for (const topic of topics) pendingTopics.add(topic);
    if (!isRefreshing) void refreshQueries();
  });
}
