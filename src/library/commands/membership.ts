import type { Edit } from '@/api/edits';
import type { Board, Capture } from '@/api/records';
import type { SqlReader } from '@/db/database';
import { readCanvasItemsBy } from '@/records/store';

import { createFrameAllocator } from '../canvasPlacement';
import { deriveCanvasItemId } from '../derivedIds';
import { getBoard } from '../queries/boards';
import { listTilesById } from '../queries/tiles';
import { CommandError } from './runner';

/** Rejects a board that captures cannot enter, because it is missing, deleted or not synced. */
export async function requireBoard(reader: SqlReader, boardId: string): Promise<Board> {
  const board = await getBoard(reader, boardId);
  if (!board) throw new CommandError('boardNotFound', `No synced board has boardId "${boardId}"`);
  return board;
}

/** Returns the canvas items that stored captures need when they enter a board. */
export async function planBoardEntry(
  reader: SqlReader,
  boardId: string,
  captureIds: readonly string[],
): Promise<Edit[]> {
  if ((await requireBoard(reader, boardId)).type !== 'canvas') return [];
  return planImageItems(reader, boardId, await listTilesById(reader, [...new Set(captureIds)]));
}

/** Creates an item in free space for each of `captures` that has none on the canvas. */
export async function planImageItems(
  reader: SqlReader,
  boardId: string,
  captures: readonly Pick<Capture, 'id' | 'width' | 'height'>[],
): Promise<Edit[]> {
  const items = (await readCanvasItemsBy(reader, 'boardId', [boardId])).filter(
    (item) => !item.deleted,
  );
  const placedIds = new Set(items.map((item) => item.captureId));
  const unplacedCaptures = captures.filter((capture) => !placedIds.has(capture.id));
  const allocateFrame = createFrameAllocator(items, unplacedCaptures.length);
  const frontZ = getFrontZ(items);
  return unplacedCaptures.map((capture, index) => ({
    entity: 'canvasItem',
    entityId: deriveCanvasItemId(boardId, capture.id),
    op: 'create',
    payload: {
      boardId,
      kind: 'image',
      captureId: capture.id,
      ...allocateFrame(capture),
      z: frontZ + index,
      text: null,
    },
  }));
}

/** Deletes the canvas items that show `captureIds` on a board. */
export async function planBoardExit(
  reader: SqlReader,
  boardId: string,
  captureIds: readonly string[],
): Promise<Edit[]> {
  const items = await readCanvasItemsBy(reader, 'captureId', captureIds);
  return items
    .filter((item) => item.boardId === boardId)
    .map((item) => ({ entity: 'canvasItem', entityId: item.id, op: 'delete' }));
}

/** Returns the lowest `z` that is in front of all `items`. */
export function getFrontZ(items: readonly { z: number }[]): number {
  return items.reduce((frontZ, item) => Math.max(frontZ, item.z + 1), 0);
}
