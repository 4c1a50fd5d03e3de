import { listBoardSummaries, type BoardSummary } from '@/library/queries/boards';
import { useLibraryQuery } from '@/stores/libraryQuery';

/** Returns undefined until the boards have loaded. */
export function useBoardSummaries(): BoardSummary[] | undefined {
  return useLibraryQuery({
    key: ['boardSummaries'],
    read: listBoardSummaries,
    topics: ['board', 'capture'],
  }).data;
}
