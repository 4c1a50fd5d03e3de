import type { SqlFragment } from '@/db/sql';

/** FTS5 has ready lists of the captures for every prefix of up to this many characters. */
const MAX_INDEXED_PREFIX_LENGTH = 3;
const MAX_EXPANSION_COUNT = 32;

function selectNextToken(lowerBound: string): string {
  return `(SELECT term FROM capture_tokens
           WHERE term >= ${lowerBound} AND term < prefix.value || char(0x10ffff) LIMIT 1)`;
}

/**
 * For a longer prefix, FTS5 merges the lists of all its tokens before it returns the first row.
 * Naming those tokens lets it read them lazily, several times faster. Quotes make OR a plain word.
 */
const PREFIX_EXPRESSION = `coalesce(
  CASE WHEN length(prefix.value) > ${MAX_INDEXED_PREFIX_LENGTH} THEN (
    WITH RECURSIVE tokens (token) AS (
      SELECT ${selectNextToken('prefix.value')}
      UNION ALL
      SELECT ${selectNextToken('token || char(1)')} FROM tokens WHERE token IS NOT NULL
      LIMIT ${MAX_EXPANSION_COUNT + 1}
    )
    SELECT '("' || group_concat(token, '" OR "') || '")' FROM tokens
    HAVING count(token) <= ${MAX_EXPANSION_COUNT}
  ) END,
  '"' || prefix.value || '"*'
)`;

/** Selects the `sort_key` of each capture in which every one of `terms` starts a token. */
export function selectTextMatches(terms: readonly string[]): SqlFragment {
  return {
    sql: `SELECT rowid AS sort_key FROM capture_text WHERE capture_text MATCH (
            SELECT group_concat(${PREFIX_EXPRESSION}, ' AND ') FROM json_each(?) AS prefix
          )`,
    parameters: [JSON.stringify(terms)],
  };
}
