import type { Capture } from '@/api/records';
import type { Database, Transaction } from '@/db/database';
import { insertRows } from '@/db/sql';

import { createIndexText } from './tokenizer';

/** Small enough that a query which waits for one merge step is not delayed noticeably. */
const MERGE_PAGE_COUNT = 100;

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

/** Returns whether the step found anything to merge. */
async function mergeSegments(transaction: Transaction, pageCount: number): Promise<boolean> {
  const countChanges = async (): Promise<number> => {
    const [row] = await transaction.query<{ change_count: number }>(
      'SELECT total_changes() AS change_count',
    );
    return row?.change_count ?? 0;
  };
  const previousCount = await countChanges();
  await transaction.query(
    `INSERT INTO capture_text (capture_text, rank) VALUES ('merge', ${pageCount})`,
  );
  // The command itself counts as one change.
  return (await countChanges()) - previousCount > 1;
}

/** Merges the segments that a first sync leaves into one, in steps between which queries run. */
export async function compactTextIndex(database: Database): Promise<void> {
  // A negative count starts a merge of all segments, and a positive one continues it.
  let hasMore = await database.transact((transaction) =>
    mergeSegments(transaction, -MERGE_PAGE_COUNT),
  );
  while (hasMore) {
    hasMore = await database.transact((transaction) =>
      mergeSegments(transaction, MERGE_PAGE_COUNT),
    );
  }
}
