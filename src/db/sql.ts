import type { SqlValue } from '@/services/types';

import type { SqlReader } from './database';

/** Part of a statement, with the values of its placeholders. */
export interface SqlFragment {
  sql: string;
  parameters: SqlValue[];
}

/**
 * Returns the value of `expression` for each row of `source`, the text that follows FROM. The
 * values cross the native bridge as one JSON string, which is much faster than as rows.
 */
export async function selectColumn<Value>(
  reader: SqlReader,
  expression: string,
  source: SqlFragment,
): Promise<Value[]> {
  const [row] = await reader.query<{ json: string }>(
    `SELECT json_group_array(${expression}) AS json FROM ${source.sql}`,
    source.parameters,
  );
  return JSON.parse(row?.json ?? '[]') as Value[];
}

/** Returns a query whose only column, `value`, lists `values`. */
export function selectValues(values: readonly SqlValue[]): SqlFragment {
  return { sql: 'SELECT value FROM json_each(?)', parameters: [JSON.stringify(values)] };
}
