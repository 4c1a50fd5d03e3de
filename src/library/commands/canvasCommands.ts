import type { Edit } from '@/api/edits';
import type { CanvasItem } from '@/api/records';
import { readCanvasItemsBy, readRecords } from '@/records/store';

import type { Frame } from '../canvasPlacement';
import { canvasTextSchema } from '../inputRules';
import { planCaptureUpdates } from './captureCommands';
import { getFrontZ, requireBoard } from './membership';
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

export function createCanvasCommands(dependencies: CommandDependencies): CanvasCommands {
  return {
    async createCanvasItem(boardId, { kind, x, y, w, h, text }) {
      const id = dependencies.createId();
      const result = await runCommand(dependencies, async (transaction) => {
        await requireBoard(transaction, boardId);
        const z = getFrontZ(await readCanvasItemsBy(transaction, 'boardId', [boardId]));
        const payload = {
          boardId,
          kind,
          captureId: null,
          x,
          y,
          w,
          h,
          z,
          text: canvasTextSchema.parse(text),
        };
        return [{ entity: 'canvasItem', entityId: id, op: 'create', payload }];
      });
      return { ...result, id };
    },

    updateCanvasItem: (entityId, { x, y, w, h, z, text }) =>
      runCommand(dependencies, () => {
        const payload = { x, y, w, h, z, text: canvasTextSchema.optional().parse(text) };
        return [{ entity: 'canvasItem', entityId, op: 'update', payload }];
      }),

    removeCanvasItem: (itemId) =>
      runCommand(dependencies, async (transaction) => {
        const deletion: Edit = { entity: 'canvasItem', entityId: itemId, op: 'delete' };
        const [item] = await readRecords(transaction, 'canvasItem', [itemId]);
        if (!item?.captureId || item.deleted) return [deletion];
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
