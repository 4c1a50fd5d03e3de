import type { Capture } from '@/api/records';
import type { SqlReader } from '@/db/database';
import { selectColumn, selectValues, type SqlFragment } from '@/db/sql';

/** What a grid needs to draw one capture. */
export interface CaptureTile extends Pick<
  Capture,
  | 'id'
  | 'kind'
  | 'title'
  | 'createdAt'
  | 'width'
  | 'height'
  | 'assetRef'
  | 'thumbRef'
  | 'blurhash'
  | 'isFavorite'
  | 'siteDomain'
  | 'sourceUrl'
> {
  /** Unique, and ascending with `createdAt`. It is the cursor for keyset paging. */
  sortKey: number;
  /** The first palette color. */
  dominantColor: string | null;
  /** The server has not acknowledged the capture's creation. */
  isWaitingToUpload: boolean;
}

const IS_WAITING_TO_UPLOAD = `EXISTS (
  SELECT 1 FROM local_changes
  WHERE entity = 'capture' AND entity_id = captures.id AND op = 'create' AND state != 'replaced'
)`;

const TILE_JSON = `json_object(
  'sortKey', sort_key, 'id', id, 'kind', kind, 'title', title, 'createdAt', created_at,
  'width', width, 'height', height, 'assetRef', asset_ref, 'thumbRef', thumb_ref,
  'blurhash', blurhash, 'dominantColor', dominant_color, 'siteDomain', site_domain,
  'sourceUrl', source_url, 'isFavorite', json(iif(is_favorite, 'true', 'false')),
  'isWaitingToUpload', json(iif(${IS_WAITING_TO_UPLOAD}, 'true', 'false'))
)`;

/** Returns the tiles of the captures whose sort keys `sortKeys` selects, in no particular order. */
export function selectTiles(reader: SqlReader, sortKeys: SqlFragment): Promise<CaptureTile[]> {
  return selectColumn(reader, TILE_JSON, {
    ...sortKeys,
    sql: `captures WHERE sort_key IN (${sortKeys.sql})`,
  });
}

/** Returns the tiles of those of `sortKeys` that are in use, in that order. */
export async function listTilesBySortKey(
  reader: SqlReader,
  sortKeys: readonly number[],
): Promise<CaptureTile[]> {
  const tiles = await selectTiles(reader, selectValues(sortKeys));
  const tilesByKey = new Map(tiles.map((tile) => [tile.sortKey, tile]));
  return sortKeys.flatMap((sortKey) => tilesByKey.get(sortKey) ?? []);
}

/** Returns the tiles of those of `captureIds` that exist and are not deleted, in that order. */
export async function listTilesById(
  reader: SqlReader,
  captureIds: readonly string[],
): Promise<CaptureTile[]> {
  const tiles = await selectTiles(reader, {
    sql: `SELECT sort_key FROM records
          WHERE entity = 'capture' AND id IN (SELECT value FROM json_each(?))`,
    parameters: [JSON.stringify(captureIds)],
  });
  const tilesById = new Map(tiles.map((tile) => [tile.id, tile]));
  return captureIds.flatMap((id) => tilesById.get(id) ?? []);
}
