import type { SavedSearch } from '@/api/records';
import type { Database } from '@/db/database';
import { selectRecords } from '@/records/store';

import {
  createCaptureQuery,
  getCollectionBoardId,
  parseCollection,
  type CaptureQuery,
} from '../collections';
import { listBoards } from './boards';

export interface SavedSearchEntry extends SavedSearch {
  /** What opening it runs. A scope that no longer exists is widened to All. */
  captureQuery: CaptureQuery;
}

/** Returns the saved searches, oldest first. Count each one's `captureQuery` separately. */
export function listSavedSearches(database: Database): Promise<SavedSearchEntry[]> {
  return database.read(async (reader) => {
    const searches = await selectRecords(reader, 'savedSearch', "NOT body ->> 'deleted'");
    const boardIds = new Set((await listBoards(reader)).map((board) => board.id));
    return searches
      .sort((first, second) => Date.parse(first.createdAt) - Date.parse(second.createdAt))
      .map((search) => {
        const scope = parseCollection(search.scope) ?? 'all';
        const boardId = getCollectionBoardId(scope);
        const collection = boardId === null || boardIds.has(boardId) ? scope : 'all';
        const captureQuery = createCaptureQuery({
          collection,
          text: search.query,
          colors: search.colors,
        });
        return { ...search, captureQuery };
      });
  });
}
