import type { Edit } from '@/api/edits';
import type { Board, Capture } from '@/api/records';
import type { SqlReader } from '@/db/database';
import { readCanvasItemsBy } from '@/records/store';

import { placeCaptures, type PlacedItem } from '../canvasPlacement';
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
  const items = await readCanvasItemsBy(reader, 'boardId', [boardId]);
  return placeCaptures(boardId, items, captures).map(planItemCreation);
}

export function planItemCreation({ id, ...payload }: PlacedItem): Edit {
  return { entity: 'canvasItem', entityId: id, op: 'create', payload };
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
