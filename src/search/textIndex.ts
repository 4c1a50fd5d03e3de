import type { Capture } from '@/api/records';
import type { Transaction } from '@/db/database';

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
  if (documents.length === 0) return;
  // FTS5 writes a new segment whenever a rowid is lower than the one before it.
  const rows = [...documents]
    .sort((first, second) => first.sortKey - second.sortKey)
    .map(({ sortKey, fields }) => [sortKey, createIndexText(fields)]);
  await transaction.query(
    'INSERT INTO capture_text (rowid, text) SELECT value ->> 0, value ->> 1 FROM json_each(?)',
    [JSON.stringify(rows)],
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

/** Returns the FTS5 query for `terms`. Quoting makes operators such as OR plain words. */
export function createMatchExpression(terms: readonly string[]): string {
  return terms.map((term) => `"${term}"*`).join(' ');
}
