import type { SqlReader } from '@/db/database';

import { BUILT_IN_COLLECTIONS, type BuiltInCollection } from '../collections';

/** A site, tag or descriptor, with the number of captures that have it. */
export interface NamedCount {
  name: string;
  captureCount: number;
}

export interface TagUsage extends NamedCount {
  id: string;
}

export interface LibraryCounts extends Record<BuiltInCollection, number> {
  /** Captures whose text the desktop has not recognized yet. */
  pending: number;
}

export async function getLibraryCounts(reader: SqlReader): Promise<LibraryCounts> {
  const keys = [...BUILT_IN_COLLECTIONS, 'pending'];
  const rows = await reader.query<{ name: string; capture_count: number }>(
    `SELECT value AS name, coalesce(capture_count, 0) AS capture_count
     FROM json_each(?) LEFT JOIN facets ON facets.key = value`,
    [JSON.stringify(keys)],
  );
  return Object.fromEntries(
    rows.map((row) => [row.name, row.capture_count]),
  ) as unknown as LibraryCounts;
}

/** Returns the facets of one kind that have captures, most used first, without their prefix. */
export function listFacets(
  reader: SqlReader,
  kind: 'board' | 'site' | 'descriptor',
): Promise<NamedCount[]> {
  return reader.query(
    `SELECT substr(key, ${kind.length + 2}) AS name, capture_count AS captureCount FROM facets
     WHERE key GLOB '${kind}:*' AND capture_count > 0 ORDER BY capture_count DESC, key`,
  );
}

export function listSites(reader: SqlReader): Promise<NamedCount[]> {
  return listFacets(reader, 'site');
}

export function listDescriptors(reader: SqlReader): Promise<NamedCount[]> {
  return listFacets(reader, 'descriptor');
}

/** Returns the tags that are not deleted, most used first. */
export function listTags(reader: SqlReader): Promise<TagUsage[]> {
  return reader.query(
    `SELECT id, body ->> 'name' AS name, coalesce(capture_count, 0) AS captureCount
     FROM records LEFT JOIN facets ON key = 'tag:' || id
     WHERE entity = 'tag' AND NOT body ->> 'deleted' ORDER BY captureCount DESC, name`,
  );
}
