import type { Database } from '@/db/database';
import type { SqlFragment } from '@/db/sql';
import type { ColorRanking } from '@/search/colorRanking';
import { getColorSearch } from '@/search/colorSearch';
import { createMatchExpression } from '@/search/textIndex';
import { tokenizeQuery } from '@/search/tokenizer';

import type { CaptureQuery } from '../collections';

const FROM_FACET = 'facet_members WHERE facet_id = (SELECT facet_id FROM facets WHERE key = ?)';
const FROM_TEXT = '(SELECT rowid AS sort_key FROM capture_text WHERE capture_text MATCH ?)';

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

export function getColorRanking(database: Database, query: CaptureQuery): Promise<ColorRanking> {
  const isFiltered = query.collection !== 'all' || hasTextFilter(query);
  return getColorSearch(database).rankCaptures(
    query.colors,
    isFiltered ? createResultSource(query) : null,
  );
}
