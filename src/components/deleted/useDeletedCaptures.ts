import { skipToken, useInfiniteQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import type { Capture } from '@/api/records';
import { listTilesById } from '@/library/queries/tiles';
import { useIsOffline } from '@/stores/connectivityStore';
import { useLibraryQuery } from '@/stores/libraryQuery';
import { useOpenLibrary, useReadOnlyReason, useSessionStore } from '@/stores/sessionStore';

export interface DeletedCaptures {
  captures: Capture[];
  /** Why `captures` is empty, if it is. */
  emptyReason: 'loading' | 'empty' | 'offline' | 'failed' | 'signedOut';
  loadMore: () => void;
  reload: () => void;
}

/** Pages through the server's deleted captures, without those that this device has restored. */
export function useDeletedCaptures(): DeletedCaptures {
  const { instanceId, connection } = useOpenLibrary();
  const isOffline = useIsOffline();
  const api = useReadOnlyReason() === null ? connection?.api : undefined;
  const { data, isError, isFetching, hasNextPage, fetchNextPage, refetch } = useInfiniteQuery({
    queryKey: ['deletedCaptures', instanceId],
    queryFn: api ? ({ pageParam }) => api.listDeletedCaptures(pageParam) : skipToken,
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    enabled: !isOffline,
    gcTime: 0,
  });

  // A sync may have pushed or pulled a deletion.
  const lastSyncAt = useSessionStore((state) => state.syncStatus?.lastSyncAt);
  useEffect(() => {
    if (api && !isOffline) void refetch();
  }, [api, isOffline, lastSyncAt, refetch]);

  const listedCaptures = data?.pages.flatMap((page) => page.captures);
  const ids = listedCaptures?.map(({ id }) => id) ?? [];
  const { data: restoredTiles } = useLibraryQuery({
    key: ['tilesById', ids],
    read: (database) => listTilesById(database, ids),
    topics: ['capture'],
    keepsPreviousData: true,
  });
  const restoredIds = new Set(restoredTiles?.map(({ id }) => id));

  function getEmptyReason(): DeletedCaptures['emptyReason'] {
    if (!api) return 'signedOut';
    if (isOffline) return 'offline';
    if (isError && !isFetching) return 'failed';
    return listedCaptures ? 'empty' : 'loading';
  }

  return {
    captures: listedCaptures?.filter(({ id }) => !restoredIds.has(id)) ?? [],
    emptyReason: getEmptyReason(),
    loadMore() {
      if (hasNextPage && !isOffline) void fetchNextPage({ cancelRefetch: false });
    },
    reload: () => void refetch(),
  };
}
