import type { Database } from '@/db/database';
import type { SqlFragment } from '@/db/sql';
import type { ColorRanking } from '@/search/colorRanking';
import { getColorSearch } from '@/search/colorSearch';
import { selectTextMatches } from '@/search/textQuery';
import { tokenizeQuery } from '@/search/tokenizer';

import type { CaptureQuery } from '../collections';

const FROM_FACET = 'facet_members WHERE facet_id = (SELECT facet_id FROM facets WHERE key = ?)';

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
  const { sql, parameters } = selectTextMatches(terms);
  if (collection === 'all') return { sql: `(${sql}) WHERE true`, parameters };
  // The plus sign keeps SQLite from running the text query once for each member.
  return {
    sql: `(${sql}) WHERE +sort_key IN (SELECT sort_key FROM ${FROM_FACET})`,
    parameters: [...parameters, collection],
  };
}

/** Like `createResultSource`, but runs the text query once however often the source is scanned. */
export function createRepeatableResultSource({ collection, text }: CaptureQuery): SqlFragment {
  const terms = tokenizeQuery(text);
  if (terms.length === 0) return { sql: FROM_FACET, parameters: [collection] };
  const { sql, parameters } = selectTextMatches(terms);
  return {
    sql: `${FROM_FACET} AND +sort_key IN (${sql})`,
    parameters: [collection, ...parameters],
  };
}

export function getColorRanking(database: Database, query: CaptureQuery): Promise<ColorRanking> {
  const isFiltered = query.collection !== 'all' || hasTextFilter(query);
  return getColorSearch(database).rankCaptures(
    query.colors,
    isFiltered ? createResultSource(query) : null,
  );
}
