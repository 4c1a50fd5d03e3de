import type { CaptureQuery } from '@/library/collections';
import { countCaptures } from '@/library/queries/captureLists';
import { useLibraryQuery } from '@/stores/libraryQuery';

/** Returns the previous query's count until this one's has loaded, and undefined before any has. */
export function useCaptureCount(query: CaptureQuery): number | undefined {
  return useLibraryQuery({
    key: ['captureCount', query],
    read: (database) => countCaptures(database, query),
    keepsPreviousData: true,
  }).data;
}
