import type { Database, SqlReader } from '@/db/database';
import { readCanvasItemsBy } from '@/records/store';

import { placeCaptures, type PlacedItem } from '../canvasPlacement';
import { selectTiles, type CaptureTile } from './tiles';

export interface CanvasEntry extends PlacedItem {
  /** Set for an image item, null for the other kinds. */
  capture: CaptureTile | null;
}

/** Returns the visible items of a board from back to front. */
export function listCanvasEntries(database: Database, boardId: string): Promise<CanvasEntry[]> {
  return database.read((reader) => readCanvasEntries(reader, boardId));
}

/**
 * Membership decides which images show: an item is hidden while its capture is not in the board,
 * and a capture that another client added without an item gets one that is not stored.
 */
export async function readCanvasEntries(
  reader: SqlReader,
  boardId: string,
): Promise<CanvasEntry[]> {
  const items = await readCanvasItemsBy(reader, 'boardId', [boardId]);
  const tiles = await selectTiles(reader, {
    sql: 'SELECT sort_key FROM facets JOIN facet_members USING (facet_id) WHERE key = ?',
    parameters: [`board:${boardId}`],
  });
  const tilesById = new Map<string | null, CaptureTile>(tiles.map((tile) => [tile.id, tile]));
  return [...items.filter((item) => !item.deleted), ...placeCaptures(boardId, items, tiles)]
    .map((item) => ({ ...item, capture: tilesById.get(item.captureId) ?? null }))
    .filter((entry) => entry.kind !== 'image' || entry.capture)
    .sort((first, second) => first.z - second.z || (first.id < second.id ? -1 : 1));
}
