import type { Database, SqlReader } from '@/db/database';

import type { CaptureQuery } from './collections';
import { getSearchKey } from './searchQueries';

export const MAX_RECENT_SEARCH_COUNT = 5;

/** Returns the recent searches, newest first. */
export async function listRecentSearches(reader: SqlReader): Promise<CaptureQuery[]> {
  const rows = await reader.query<{ query: string }>(
    'SELECT query FROM recent_searches ORDER BY rowid DESC',
  );
  return rows.map((row) => JSON.parse(row.query) as CaptureQuery);
}

export function recordRecentSearch(database: Database, query: CaptureQuery): Promise<void> {
  return database.transact(async (transaction) => {
    await transaction.query('REPLACE INTO recent_searches (key, query) VALUES (?, ?)', [
      getSearchKey(query),
      JSON.stringify({ ...query, text: query.text.trim() }),
    ]);
    await transaction.query(
      `DELETE FROM recent_searches WHERE rowid NOT IN (
         SELECT rowid FROM recent_searches ORDER BY rowid DESC LIMIT ${MAX_RECENT_SEARCH_COUNT}
       )`,
    );
    transaction.markChanged('recentSearches');
  });
}

export function removeRecentSearches(
  database: Database,
  queries: readonly CaptureQuery[],
): Promise<void> {
  return database.transact(async (transaction) => {
    await transaction.query(
      'DELETE FROM recent_searches WHERE key IN (SELECT value FROM json_each(?))',
      [JSON.stringify(queries.map(getSearchKey))],
    );
    transaction.markChanged('recentSearches');
  });
}
