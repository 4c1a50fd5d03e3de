import type { Capture } from '@/api/records';
import type { Transaction } from '@/db/database';
import { insertRows } from '@/db/sql';

import { createIndexText } from './tokenizer';

export interface TextDocument {
  sortKey: number;
  fields: string[];
}

/** Returns every searchable string of a capture. `tagNames` maps tag ids to names. */
export function listSearchFields(
  capture: Capture,
  tagNames: ReadonlyMap<string, string>,
): string[] {
  return [
    capture.title ?? '',
    capture.siteDomain ?? '',
    capture.ocrText ?? '',
    ...capture.descriptors,
    ...capture.tagIds.map((tagId) => tagNames.get(tagId) ?? ''),
  ];
}

export async function addTextDocuments(
  transaction: Transaction,
  documents: readonly TextDocument[],
): Promise<void> {
  // FTS5 writes a new segment whenever a rowid is lower than the one before it.
  const rows = [...documents]
    .sort((first, second) => first.sortKey - second.sortKey)
    .map(({ sortKey, fields }) => [sortKey, createIndexText(fields)]);
  await insertRows(
    transaction,
    rows,
    (values) =>
      `INSERT INTO capture_text (rowid, text) SELECT CAST(column1 AS INTEGER), column2 FROM (${values})`,
  );
}

export async function removeTextDocuments(
  transaction: Transaction,
  sortKeys: readonly number[],
): Promise<void> {
  if (sortKeys.length === 0) return;
  await transaction.query(
    'DELETE FROM capture_text WHERE rowid IN (SELECT value FROM json_each(?))',
    [JSON.stringify(sortKeys)],
  );
}
