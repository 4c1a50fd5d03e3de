import type { Capture } from '@/api/records';
import type { SqlReader, Transaction } from '@/db/database';
import { appendPalettes } from '@/search/paletteLog';
import { addTextDocuments, listSearchFields, removeTextDocuments } from '@/search/textIndex';

import { updateFacets, type CaptureChange } from './facets';
import { assignSortKeys, type KeyedCapture } from './sortKeys';

/**
 * Makes the tiles, facets and search indexes of the captures `ids` reflect `captures`, which omits
 * the removed ones. Call it before the records change. Returns the sort key of each listed capture.
 */
export async function updateCaptureIndexes(
  transaction: Transaction,
  ids: readonly string[],
  captures: readonly Capture[],
): Promise<Map<string, number>> {
  const changes = await listChanges(transaction, ids, captures);
  await updateTiles(transaction, changes);
  await updateFacets(transaction, changes);
  await updateTextIndex(transaction, changes.filter(hasTextChanged));
  await appendPalettes(
    transaction,
    changes
      .filter(hasPaletteChanged)
      .map(({ sortKey, current }) => ({ sortKey, palette: current?.palette ?? [] })),
  );
  return new Map(listCurrent(changes).map(({ capture, sortKey }) => [capture.id, sortKey]));
}

/** Indexes the current names of `tagIds` for the captures that have them. */
export async function reindexTaggedCaptures(
  transaction: Transaction,
  tagIds: readonly string[],
): Promise<void> {
  if (tagIds.length === 0) return;
  const captures = await readKeyedCaptures(
    transaction,
    `SELECT captures.id FROM json_each(?) AS tag
     CROSS JOIN facets ON facets.key = 'tag:' || tag.value
     CROSS JOIN facet_members USING (facet_id)
     CROSS JOIN captures USING (sort_key)`,
    tagIds,
  );
  await updateTextIndex(
    transaction,
    captures.map(({ sortKey, capture }) => ({ sortKey, previous: capture, current: capture })),
  );
}

async function readKeyedCaptures(
  reader: SqlReader,
  selectIds: string,
  values: readonly string[],
): Promise<KeyedCapture[]> {
  const rows = await reader.query<{ sort_key: number; body: string }>(
    `SELECT sort_key, body FROM records
     WHERE entity = 'capture' AND id IN (${selectIds}) AND sort_key IS NOT NULL`,
    [JSON.stringify(values)],
  );
  return rows.map((row) => ({ sortKey: row.sort_key, capture: JSON.parse(row.body) as Capture }));
}

async function listChanges(
  reader: SqlReader,
  ids: readonly string[],
  captures: readonly Capture[],
): Promise<CaptureChange[]> {
  const unkeyedCaptures = new Map<string, Capture>();
  for (const capture of captures) if (!capture.deleted) unkeyedCaptures.set(capture.id, capture);

  const storedCaptures = await readKeyedCaptures(reader, 'SELECT value FROM json_each(?)', ids);
  const changes = storedCaptures.map(({ sortKey, capture: previous }): CaptureChange => {
    const current = unkeyedCaptures.get(previous.id);
    if (current?.createdAt !== previous.createdAt) return { sortKey, previous, current: undefined };
    unkeyedCaptures.delete(previous.id);
    return { sortKey, previous, current };
  });
  for (const { sortKey, capture } of await assignSortKeys(reader, [...unkeyedCaptures.values()])) {
    changes.push({ sortKey, previous: undefined, current: capture });
  }
  return changes;
}

function listPrevious(changes: readonly CaptureChange[]): KeyedCapture[] {
  return changes.flatMap(({ sortKey, previous }) =>
    previous ? { sortKey, capture: previous } : [],
  );
}

function listCurrent(changes: readonly CaptureChange[]): KeyedCapture[] {
  return changes.flatMap(({ sortKey, current }) => (current ? { sortKey, capture: current } : []));
}

function hasTextChanged({ previous, current }: CaptureChange): boolean {
  return (
    !previous ||
    !current ||
    previous.title !== current.title ||
    previous.siteDomain !== current.siteDomain ||
    previous.ocrText !== current.ocrText ||
    JSON.stringify([previous.descriptors, previous.tagIds]) !==
      JSON.stringify([current.descriptors, current.tagIds])
  );
}

function hasPaletteChanged({ previous, current }: CaptureChange): boolean {
  return (
    !previous || !current || JSON.stringify(previous.palette) !== JSON.stringify(current.palette)
  );
}

async function updateTiles(
  transaction: Transaction,
  changes: readonly CaptureChange[],
): Promise<void> {
  await transaction.query(
    'DELETE FROM captures WHERE sort_key IN (SELECT value FROM json_each(?))',
    [JSON.stringify(changes.filter(({ current }) => !current).map(({ sortKey }) => sortKey))],
  );
  const rows = listCurrent(changes).map(({ sortKey, capture }) => [
    sortKey,
    capture.id,
    capture.kind,
    capture.title,
    capture.createdAt,
    capture.width,
    capture.height,
    capture.assetRef,
    capture.thumbRef,
    capture.blurhash,
    capture.palette[0]?.hex,
    capture.isFavorite,
    capture.siteDomain,
    capture.sourceUrl,
  ]);
  await transaction.query(
    `INSERT OR REPLACE INTO captures
     SELECT value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4, value ->> 5, value ->> 6,
       value ->> 7, value ->> 8, value ->> 9, value ->> 10, value ->> 11, value ->> 12, value ->> 13
     FROM json_each(?)`,
    [JSON.stringify(rows)],
  );
}

async function updateTextIndex(
  transaction: Transaction,
  changes: readonly CaptureChange[],
): Promise<void> {
  if (changes.length === 0) return;
  await removeTextDocuments(
    transaction,
    listPrevious(changes).map(({ sortKey }) => sortKey),
  );
  const captures = listCurrent(changes);
  const tagNames = await readTagNames(
    transaction,
    captures.flatMap(({ capture }) => capture.tagIds),
  );
  await addTextDocuments(
    transaction,
    captures.map(({ sortKey, capture }) => ({
      sortKey,
      fields: listSearchFields(capture, tagNames),
    })),
  );
}

/** Returns the names of the tags among `tagIds` that exist and are not deleted, by id. */
export async function readTagNames(
  reader: SqlReader,
  tagIds: readonly string[],
): Promise<Map<string, string>> {
  const rows = await reader.query<{ id: string; name: string }>(
    `SELECT id, body ->> 'name' AS name FROM records
     WHERE entity = 'tag' AND id IN (SELECT value FROM json_each(?)) AND NOT body ->> 'deleted'`,
    [JSON.stringify([...new Set(tagIds)])],
  );
  return new Map(rows.map(({ id, name }) => [id, name]));
}
