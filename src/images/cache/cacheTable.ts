import type { SqlReader } from '@/db/database';

import type { ImageSize } from '../pixels';
import type { CacheUsage } from './types';

export interface CacheRow {
  ref: string;
  byteSize: number;
}

/** The assets that must stay on the device. */
export interface Pins {
  assetRefs: readonly string[];
  includesFavorites: boolean;
}

const IS_THUMB = "ref LIKE '%.thumb'";
const IS_PINNED = `(
  asset_ref IN (SELECT value FROM json_each(?1))
  OR asset_ref IN (SELECT asset_ref FROM captures WHERE ?2 AND is_favorite AND asset_ref NOT NULL)
)`;

export function getAssetRef(ref: string): string {
  return ref.replace(/\..*/, '');
}

function getPinParameters(pins: Pins): [string, number] {
  return [JSON.stringify(pins.assetRefs), Number(pins.includesFavorites)];
}

export async function readIndex(reader: SqlReader): Promise<{ refs: string[]; byteCount: number }> {
  // One JSON value crosses the native boundary much faster than 100,000 rows.
  const [row] = await reader.query<{ refs: string; byteCount: number }>(
    'SELECT json_group_array(ref) AS refs, total(byte_size) AS byteCount FROM cached_images',
  );
  return { refs: JSON.parse(row!.refs), byteCount: row!.byteCount };
}

export async function insertRow(
  writer: SqlReader,
  { ref, byteSize }: CacheRow,
  lastUsedAt: number,
  importedSize: ImageSize | null,
): Promise<void> {
  await writer.query('INSERT OR REPLACE INTO cached_images VALUES (?, ?, ?, ?, ?, ?)', [
    ref,
    getAssetRef(ref),
    byteSize,
    lastUsedAt,
    importedSize?.width ?? null,
    importedSize?.height ?? null,
  ]);
}

export async function updateLastUse(
  writer: SqlReader,
  refs: readonly string[],
  lastUsedAt: number,
): Promise<void> {
  await writer.query(
    'UPDATE cached_images SET last_used_at = ? WHERE ref IN (SELECT value FROM json_each(?))',
    [lastUsedAt, JSON.stringify(refs)],
  );
}

export async function readImportedSize(
  reader: SqlReader,
  assetRef: string,
): Promise<ImageSize | undefined> {
  const [size] = await reader.query<ImageSize>(
    'SELECT width, height FROM cached_images WHERE ref = ? AND width NOT NULL',
    [assetRef],
  );
  return size;
}

export function deleteAssetRows(writer: SqlReader, assetRefs: string[]): Promise<CacheRow[]> {
  return writer.query(
    `DELETE FROM cached_images WHERE asset_ref IN (SELECT value FROM json_each(?))
     RETURNING ref, byte_size AS byteSize`,
    [JSON.stringify(assetRefs)],
  );
}

/**
 * Deletes the least recently used rows that are not pinned, until they add up to `byteCount`. Full
 * images go before thumbnails, which keep the library browsable offline, and rows used after
 * `recentSince` go last, because they may be on screen.
 */
export function evictRows(
  writer: SqlReader,
  { byteCount, recentSince, pins }: { byteCount: number; recentSince: number; pins: Pins },
): Promise<CacheRow[]> {
  return writer.query(
    `DELETE FROM cached_images WHERE ref IN (
       SELECT ref FROM (
         SELECT ref, sum(byte_size) OVER eviction_order - byte_size AS preceding_byte_count
         FROM cached_images WHERE NOT ${IS_PINNED}
         WINDOW eviction_order AS (ORDER BY last_used_at > ?3, ${IS_THUMB}, last_used_at, ref)
       ) WHERE preceding_byte_count < ?4
     ) RETURNING ref, byte_size AS byteSize`,
    [...getPinParameters(pins), recentSince, byteCount],
  );
}

export async function readUsage(
  reader: SqlReader,
  pins: Pins,
): Promise<CacheUsage & { offlineByteCount: number }> {
  const [usage] = await reader.query<CacheUsage & { offlineByteCount: number }>(
    `SELECT total(byte_size) AS byteCount,
       total(byte_size) FILTER (WHERE is_pinned) AS pinnedByteCount,
       total(byte_size) FILTER (WHERE is_pinned OR ${IS_THUMB}) AS offlineByteCount
     FROM (SELECT ref, byte_size, ${IS_PINNED} AS is_pinned FROM cached_images)`,
    getPinParameters(pins),
  );
  return usage!;
}
