import type { Database, SqlReader } from '@/db/database';
import { rankByColors, type SqlFragment } from '@/search/colorSearch';
import { createMatchExpression } from '@/search/textIndex';
import { tokenizeQuery } from '@/search/tokenizer';

import type { CaptureQuery } from '../collections';

const FROM_FACET = 'facet_members WHERE facet_id = (SELECT facet_id FROM facets WHERE key = ?)';
const FROM_TEXT = '(SELECT rowid AS sort_key FROM capture_text WHERE capture_text MATCH ?)';

/** Enough for the list on screen, the viewer above it and a few saved searches. */
const MAX_CACHED_RANKING_COUNT = 8;

const rankingCaches = new WeakMap<
  Database,
  { revision: number; rankings: Map<string, number[]> }
>();

export function hasTextFilter(query: CaptureQuery): boolean {
  return tokenizeQuery(query.text).length > 0;
}

/**
 * Returns the table and WHERE clause that yield the `sort_key` of each capture in the query's
 * collection that matches its text. Callers append conditions with AND.
 */
export function createResultSource({ collection, text }: CaptureQuery): SqlFragment {
  const terms = tokenizeQuery(text);
  if (terms.length === 0) return { sql: FROM_FACET, parameters: [collection] };
  const expression = createMatchExpression(terms);
  if (collection === 'all') return { sql: `${FROM_TEXT} WHERE true`, parameters: [expression] };
  // The plus sign keeps SQLite from running the text query once for each member.
  return {
    sql: `${FROM_TEXT} WHERE +sort_key IN (SELECT sort_key FROM ${FROM_FACET})`,
    parameters: [expression, collection],
  };
}

/** Returns the sort keys of a color query's results in score order, cached until captures change. */
export async function getColorRanking(
  database: Database,
  reader: SqlReader,
  query: CaptureQuery,
): Promise<readonly number[]> {
  const revision = database.getRevision('capture') + database.getRevision('tag');
  let cache = rankingCaches.get(database);
  if (cache?.revision !== revision) {
    cache = { revision, rankings: new Map() };
    rankingCaches.set(database, cache);
  }
  const source = createResultSource(query);
  const cacheKey = JSON.stringify([source, query.colors]);
  const isFiltered = query.collection !== 'all' || hasTextFilter(query);
  const candidates = { ...source, sql: `SELECT sort_key FROM ${source.sql}` };
  const ranking =
    cache.rankings.get(cacheKey) ??
    (await rankByColors(reader, query.colors, isFiltered ? candidates : null));

  // A Map iterates in insertion order, so its first key is the least recently used.
  cache.rankings.delete(cacheKey);
  cache.rankings.set(cacheKey, ranking);
  const [oldestKey = ''] = cache.rankings.keys();
  if (cache.rankings.size > MAX_CACHED_RANKING_COUNT) cache.rankings.delete(oldestKey);
  return ranking;
}
