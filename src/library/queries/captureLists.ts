import type { Database, SqlReader } from '@/db/database';
import type { SqlFragment } from '@/search/colorSearch';

import type { CaptureQuery } from '../collections';
import { createResultSource, getColorRanking, hasTextFilter } from './resultSets';
import { selectTiles, type CaptureTile } from './tiles';

/** Up to `limit` consecutive results: from an index, or next to the tile with a `sortKey`. */
export type PageRequest = { limit: number } & (
  { index: number } | { after: number } | { before: number }
);

export function countCaptures(database: Database, query: CaptureQuery): Promise<number> {
  return database.read(async (reader) => {
    if (query.colors.length > 0) return (await getColorRanking(database, reader, query)).length;
    if (hasTextFilter(query)) return countRows(reader, createResultSource(query));
    return countRows(
      reader,
      { sql: 'facets WHERE key = ?', parameters: [query.collection] },
      'sum(capture_count)',
    );
  });
}

/** Returns one page of the query's results, in the query's order. */
export function listTiles(
  database: Database,
  query: CaptureQuery,
  page: PageRequest,
): Promise<CaptureTile[]> {
  return database.read(async (reader) => {
    if (query.colors.length === 0) {
      const tiles = await selectTiles(reader, selectDatePage(query, page));
      const sign = query.order === 'newest' ? -1 : 1;
      return tiles.sort((first, second) => sign * (first.sortKey - second.sortKey));
    }
    const sortKeys = sliceRanking(await getColorRanking(database, reader, query), page);
    const tiles = await selectTiles(reader, {
      sql: 'SELECT value FROM json_each(?)',
      parameters: [JSON.stringify(sortKeys)],
    });
    const tilesByKey = new Map(tiles.map((tile) => [tile.sortKey, tile]));
    return sortKeys.flatMap((sortKey) => tilesByKey.get(sortKey) ?? []);
  });
}

/** Returns the index of a capture among the query's results, or null when it is not one of them. */
export function findCaptureIndex(
  database: Database,
  query: CaptureQuery,
  captureId: string,
): Promise<number | null> {
  return database.read(async (reader) => {
    const [row] = await reader.query<{ sort_key: number | null }>(
      "SELECT sort_key FROM records WHERE entity = 'capture' AND id = ?",
      [captureId],
    );
    const sortKey = row?.sort_key ?? null;
    if (sortKey === null) return null;
    if (query.colors.length > 0) {
      const index = (await getColorRanking(database, reader, query)).indexOf(sortKey);
      return index < 0 ? null : index;
    }
    if ((await countRows(reader, compareSortKey(query, '=', sortKey))) === 0) return null;
    return countRows(reader, compareSortKey(query, query.order === 'newest' ? '>' : '<', sortKey));
  });
}

/** Returns the id of every result, in the query's order. */
export function listCaptureIds(database: Database, query: CaptureQuery): Promise<string[]> {
  return database.read(async (reader) => {
    const sortKeys =
      query.colors.length === 0
        ? selectDatePage(query, { index: 0, limit: -1 })
        : {
            sql: 'SELECT value AS sort_key FROM json_each(?)',
            parameters: [JSON.stringify(await getColorRanking(database, reader, query))],
          };
    const [row] = await reader.query<{ ids: string }>(
      `SELECT json_group_array(id) AS ids FROM (${sortKeys.sql}) CROSS JOIN captures USING (sort_key)`,
      sortKeys.parameters,
    );
    return JSON.parse(row?.ids ?? '[]') as string[];
  });
}

async function countRows(
  reader: SqlReader,
  source: SqlFragment,
  aggregate = 'count(*)',
): Promise<number> {
  const [row] = await reader.query<{ row_count: number | null }>(
    `SELECT ${aggregate} AS row_count FROM ${source.sql}`,
    source.parameters,
  );
  return row?.row_count ?? 0;
}

function compareSortKey(
  query: CaptureQuery,
  operator: '<' | '=' | '>',
  sortKey: number,
): SqlFragment {
  const { sql, parameters } = createResultSource(query);
  // Numbers are bound as doubles, and FTS5 seeks only to an integer rowid.
  return {
    sql: `${sql} AND sort_key ${operator} CAST(? AS INTEGER)`,
    parameters: [...parameters, sortKey],
  };
}

function selectDatePage(query: CaptureQuery, page: PageRequest): SqlFragment {
  const isDescending = (query.order === 'newest') !== 'before' in page;
  const { sql, parameters } =
    'index' in page
      ? createResultSource(query)
      : compareSortKey(query, isDescending ? '<' : '>', 'after' in page ? page.after : page.before);
  return {
    sql: `SELECT sort_key FROM ${sql} ORDER BY sort_key ${isDescending ? 'DESC' : 'ASC'} LIMIT ? OFFSET ?`,
    parameters: [...parameters, page.limit, 'index' in page ? page.index : 0],
  };
}

function sliceRanking(ranking: readonly number[], page: PageRequest): number[] {
  if ('index' in page) return ranking.slice(page.index, page.index + page.limit);
  const cursorIndex = ranking.indexOf('after' in page ? page.after : page.before);
  if (cursorIndex < 0) return [];
  return 'after' in page
    ? ranking.slice(cursorIndex + 1, cursorIndex + 1 + page.limit)
    : ranking.slice(Math.max(0, cursorIndex - page.limit), cursorIndex);
}
