import type { Database, SqlReader } from '@/db/database';
import { selectColumn, selectValues, type SqlFragment } from '@/db/sql';
import type { ColorRanking } from '@/search/colorRanking';

import type { CaptureQuery } from '../collections';
import { createResultSource, getColorRanking, hasTextFilter } from './resultSets';
import { listTilesById, listTilesBySortKey, selectTiles, type CaptureTile } from './tiles';

const NO_LIMIT = -1;

/** Up to `limit` consecutive results: from an index, or next to the tile with a `sortKey`. */
export type PageRequest = { limit: number } & (
  { index: number } | { after: number } | { before: number }
);

export async function countCaptures(database: Database, query: CaptureQuery): Promise<number> {
  if (query.colors.length > 0) return (await getColorRanking(database, query)).count;
  if (hasTextFilter(query)) return countRows(database, createResultSource(query));
  const [facet] = await database.query<{ capture_count: number }>(
    'SELECT capture_count FROM facets WHERE key = ?',
    [query.collection],
  );
  return facet?.capture_count ?? 0;
}

/** Returns one page of the query's results, in the query's order. */
export async function listTiles(
  database: Database,
  query: CaptureQuery,
  page: PageRequest,
): Promise<CaptureTile[]> {
  if (query.colors.length > 0) {
    return listTilesBySortKey(database, sliceRanking(await getColorRanking(database, query), page));
  }
  const tiles = await selectTiles(database, selectDatePage(query, page));
  const sign = query.order === 'newest' ? -1 : 1;
  return tiles.sort((first, second) => sign * (first.sortKey - second.sortKey));
}

/** Returns the index of a capture among the query's results, or null when it is not one of them. */
export async function findCaptureIndex(
  database: Database,
  query: CaptureQuery,
  captureId: string,
): Promise<number | null> {
  const [tile] = await listTilesById(database, [captureId]);
  if (!tile) return null;
  const { sortKey } = tile;
  if (query.colors.length > 0) return (await getColorRanking(database, query)).findIndex(sortKey);
  return database.read(async (reader) => {
    if ((await countRows(reader, compareSortKey(query, '=', sortKey))) === 0) return null;
    return countRows(reader, compareSortKey(query, query.order === 'newest' ? '>' : '<', sortKey));
  });
}

/** Returns the id of every result, in the query's order. */
export async function listCaptureIds(database: Database, query: CaptureQuery): Promise<string[]> {
  const { sql, parameters } =
    query.colors.length > 0
      ? selectValues((await getColorRanking(database, query)).listSortKeys(0, Infinity))
      : selectDatePage(query, { index: 0, limit: NO_LIMIT });
  // CROSS JOIN makes the left side the outer loop, which keeps its order.
  return selectColumn(database, 'id', {
    sql: `(${sql}) CROSS JOIN captures ON sort_key = value`,
    parameters,
  });
}

async function countRows(reader: SqlReader, source: SqlFragment): Promise<number> {
  const [row] = await reader.query<{ row_count: number }>(
    `SELECT count(*) AS row_count FROM ${source.sql}`,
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
    sql: `SELECT sort_key AS value FROM ${sql} ORDER BY sort_key ${isDescending ? 'DESC' : 'ASC'} LIMIT ? OFFSET ?`,
    parameters: [...parameters, page.limit, 'index' in page ? page.index : 0],
  };
}

function sliceRanking(ranking: ColorRanking, page: PageRequest): number[] {
  if ('index' in page) return ranking.listSortKeys(page.index, page.index + page.limit);
  const cursorIndex = ranking.findIndex('after' in page ? page.after : page.before);
  if (cursorIndex === null) return [];
  const start = 'after' in page ? cursorIndex + 1 : cursorIndex - page.limit;
  return ranking.listSortKeys(start, start + page.limit);
}
