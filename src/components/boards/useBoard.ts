import type { Board } from '@/api/records';
import { getBoard } from '@/library/queries/boards';
import { useLibraryQuery } from '@/stores/libraryQuery';

/** Returns null for a board that is gone, and undefined while it loads or `boardId` is null. */
export function useBoard(boardId: string | null): Board | null | undefined {
  return useLibraryQuery({
    key: ['board', boardId],
    read: (database) => getBoard(database, boardId ?? ''),
    topics: ['board'],
    isEnabled: boardId !== null,
  }).data;
}
