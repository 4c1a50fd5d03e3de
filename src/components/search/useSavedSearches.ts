import type { CaptureQuery } from '@/library/collections';
import { countCaptures } from '@/library/queries/captureLists';
import { listSavedSearches, type SavedSearchEntry } from '@/library/queries/savedSearches';
import { getSearchKey } from '@/library/searchQueries';
import { useLibraryQuery } from '@/stores/libraryQuery';
import { useSearchStore } from '@/stores/searchStore';

/** Returns the newest first, so that a search shows on the home as soon as it is saved. */
export function useSavedSearches(): SavedSearchEntry[] | undefined {
  return useLibraryQuery({
    key: ['savedSearches'],
    read: async (database) => (await listSavedSearches(database)).reverse(),
    topics: ['savedSearch', 'board'],
  }).data;
}

/** Each saved search is counted on its own, so that a slow color search delays no row. */
export function useSavedSearchCount(query: CaptureQuery): number | undefined {
  return useLibraryQuery({
    key: ['savedSearchCount', query],
    read: (database) => countCaptures(database, query),
    topics: ['capture', 'tag', 'board'],
  }).data;
}

/** Returns the saved search that equals the current search, if any. */
export function useActiveSavedSearch(): SavedSearchEntry | undefined {
  const searches = useSavedSearches();
  // The selector keeps the sidebar from rendering on each keystroke.
  return useSearchStore(({ query, savedSearchId }) => {
    const key = getSearchKey(query);
    const equalSearches = searches?.filter((search) => getSearchKey(search.captureQuery) === key);
    return equalSearches?.find(({ id }) => id === savedSearchId) ?? equalSearches?.[0];
  });
}
