import type { SqlValue } from '@/services/types';

import type { SqlReader, Transaction } from './database';

/** Keeps a statement below SQLite's limit of 32,766 parameters. */
const ROWS_PER_STATEMENT = 2000;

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

/**
 * Runs `createStatement(values)` for `rows`, where `values` is a VALUES clause with the columns
 * `column1`, `column2` and so on. Long strings are faster this way than inside JSON.
 */
export async function insertRows(
  transaction: Transaction,
  rows: readonly SqlValue[][],
  createStatement: (values: string) => string,
): Promise<void> {
  const placeholders = `(${rows[0]?.map(() => '?').join()})`;
  for (let index = 0; index < rows.length; index += ROWS_PER_STATEMENT) {
    const batch = rows.slice(index, index + ROWS_PER_STATEMENT);
    const values = `VALUES ${batch.map(() => placeholders).join()}`;
    await transaction.query(createStatement(values), batch.flat());
  }
}
