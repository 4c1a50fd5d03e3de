import type { Edit } from '@/api/edits';
import type { CanvasItem } from '@/api/records';
import type { SqlReader } from '@/db/database';
import type { Frame } from '@/canvas/geometry';
import { readCanvasItemsBy, readRecords } from '@/records/store';

import { getFrontZ, type PlacedItem } from '../canvasPlacement';
import { canvasItemSchema } from '../inputRules';
import { listBoards } from '../queries/boards';
import { readCanvasEntries } from '../queries/canvas';
import { planCaptureUpdates } from './captureCommands';
import { planItemCreation, requireBoard } from './membership';
import {
  runCommand,
  type CommandDependencies,
  type CommandResult,
  type CreationResult,
} from './runner';

export interface NewTextItem extends Frame {
  kind: Exclude<CanvasItem['kind'], 'image'>;
  text: string;
}

export type CanvasItemChanges = Partial<Frame & { z: number; text: string }>;

/** Images enter a canvas through `addToBoard` and `moveToBoard`. */
export interface CanvasCommands {
  /** Adds a title, text or note in front of the other items. */
  createCanvasItem(boardId: string, item: NewTextItem): Promise<CreationResult>;
  updateCanvasItem(itemId: string, changes: CanvasItemChanges): Promise<CommandResult>;
  /** Removing a capture's last item also removes the capture from the board. */
  removeCanvasItem(itemId: string): Promise<CommandResult>;
}

/** Finds an item that a canvas shows only because its capture is in the board. */
async function findUnstoredItem(reader: SqlReader, itemId: string): Promise<PlacedItem | null> {
  for (const board of await listBoards(reader)) {
    if (board.type !== 'canvas') continue;
    for (const { capture: _capture, ...item } of await readCanvasEntries(reader, board.id)) {
      if (item.id === itemId) return item;
    }
  }
  return null;
}

async function findStoredItem(reader: SqlReader, itemId: string): Promise<CanvasItem | null> {
  const [item] = await readRecords(reader, 'canvasItem', [itemId]);
  return item && !item.deleted ? item : null;
}

export function createCanvasCommands(dependencies: CommandDependencies): CanvasCommands {
  return {
    async createCanvasItem(boardId, item) {
      const id = dependencies.createId();
      const result = await runCommand(dependencies, async (transaction) => {
        await requireBoard(transaction, boardId);
        const z = getFrontZ(await readCanvasItemsBy(transaction, 'boardId', [boardId]));
        const fields = canvasItemSchema.parse({ ...item, z });
        return [planItemCreation({ ...fields, id, boardId, kind: item.kind, captureId: null })];
      });
      return { ...result, id };
    },

    async updateCanvasItem(itemId, changes) {
      const payload = canvasItemSchema.partial().parse(changes);
      // The server ignores the create if another device stored the item first, so it carries no edit.
      await runCommand(dependencies, async (transaction) => {
        if (await findStoredItem(transaction, itemId)) return [];
        const item = await findUnstoredItem(transaction, itemId);
        return item ? [planItemCreation(item)] : [];
      });
      return runCommand(dependencies, () => [
        { entity: 'canvasItem', entityId: itemId, op: 'update', payload },
      ]);
    },

    removeCanvasItem: (itemId) =>
      runCommand(dependencies, async (transaction) => {
        const deletion: Edit = { entity: 'canvasItem', entityId: itemId, op: 'delete' };
        const item =
          (await findStoredItem(transaction, itemId)) ??
          (await findUnstoredItem(transaction, itemId));
        if (!item?.captureId) return [deletion];
        const siblings = await readCanvasItemsBy(transaction, 'captureId', [item.captureId]);
        const hasOtherItem = siblings.some(
          (sibling) =>
            sibling.boardId === item.boardId && sibling.id !== itemId && !sibling.deleted,
        );
        if (hasOtherItem) return [deletion];
        return [
          ...planCaptureUpdates([item.captureId], { removeBoardIds: [item.boardId] }),
          deletion,
        ];
      }),
  };
}
