import type { Edit, UpdatePayload } from '@/api/edits';
import type { Capture } from '@/api/records';
import { readRecords, writeRecords } from '@/records/store';

import { getCollectionBoardId, type Collection } from '../collections';
import { titleSchema } from '../inputRules';
import { planBoardEntry, planBoardExit } from './membership';
import { runCommand, type CommandDependencies, type CommandResult } from './runner';
import { planTags } from './tags';

type Ids = readonly string[];

/** Captures that are missing or deleted are skipped. */
export interface CaptureCommands {
  setFavorite(captureIds: Ids, isFavorite: boolean): Promise<CommandResult>;
  /** Clears Inbox and, when `source` is a board, replaces that membership. */
  moveToBoard(captureIds: Ids, boardId: string, source: Collection): Promise<CommandResult>;
  /** Keeps every other membership, Inbox included. */
  addToBoard(captureIds: Ids, boardId: string): Promise<CommandResult>;
  removeFromBoard(captureIds: Ids, boardId: string): Promise<CommandResult>;
  removeFromInbox(captureIds: Ids): Promise<CommandResult>;
  /** Creates the tags that do not exist yet. */
  addTags(captureIds: Ids, tagNames: readonly string[]): Promise<CommandResult>;
  removeTags(captureIds: Ids, tagIds: Ids): Promise<CommandResult>;
  renameCapture(captureId: string, title: string): Promise<CommandResult>;
  deleteCaptures(captureIds: Ids): Promise<CommandResult>;
  /** Restores a capture from the server's list of deleted captures, which the device may lack. */
  restoreCapture(deletedCapture: Capture): Promise<CommandResult>;
}

export function planCaptureUpdates(captureIds: Ids, payload: UpdatePayload<'capture'>): Edit[] {
  return Array.from(new Set(captureIds), (entityId) => ({
    entity: 'capture',
    entityId,
    op: 'update',
    payload,
  }));
}

export function createCaptureCommands(dependencies: CommandDependencies): CaptureCommands {
  const updateCaptures = (captureIds: Ids, payload: UpdatePayload<'capture'>) =>
    runCommand(dependencies, () => planCaptureUpdates(captureIds, payload));

  return {
    setFavorite: (captureIds, isFavorite) => updateCaptures(captureIds, { isFavorite }),
    removeFromInbox: (captureIds) => updateCaptures(captureIds, { inInbox: false }),
    removeTags: (captureIds, tagIds) => updateCaptures(captureIds, { removeTagIds: [...tagIds] }),

    moveToBoard: (captureIds, boardId, source) =>
      runCommand(dependencies, async (transaction) => {
        const sourceId = getCollectionBoardId(source);
        const isLeavingSource = sourceId !== null && sourceId !== boardId;
        return [
          ...planCaptureUpdates(captureIds, {
            inInbox: false,
            addBoardIds: [boardId],
            removeBoardIds: isLeavingSource ? [sourceId] : [],
          }),
          ...(isLeavingSource ? await planBoardExit(transaction, sourceId, captureIds) : []),
          ...(await planBoardEntry(transaction, boardId, captureIds)),
        ];
      }),

    addToBoard: (captureIds, boardId) =>
      runCommand(dependencies, async (transaction) => [
        ...planCaptureUpdates(captureIds, { addBoardIds: [boardId] }),
        ...(await planBoardEntry(transaction, boardId, captureIds)),
      ]),

    removeFromBoard: (captureIds, boardId) =>
      runCommand(dependencies, async (transaction) => [
        ...planCaptureUpdates(captureIds, { removeBoardIds: [boardId] }),
        ...(await planBoardExit(transaction, boardId, captureIds)),
      ]),

    addTags: (captureIds, tagNames) =>
      runCommand(dependencies, async (transaction) => {
        const { tagIds, tagEdits } = await planTags(transaction, tagNames);
        return [...tagEdits, ...planCaptureUpdates(captureIds, { addTagIds: tagIds })];
      }),

    renameCapture: (captureId, title) =>
      runCommand(dependencies, () =>
        planCaptureUpdates([captureId], { title: titleSchema.parse(title) || null }),
      ),

    deleteCaptures: (captureIds) =>
      runCommand(dependencies, () =>
        Array.from(new Set(captureIds), (entityId) => ({
          entity: 'capture',
          entityId,
          op: 'delete',
        })),
      ),

    restoreCapture: (deletedCapture) =>
      runCommand(dependencies, async (transaction) => {
        const [storedCapture] = await readRecords(transaction, 'capture', [deletedCapture.id]);
        if (!storedCapture) await writeRecords(transaction, 'capture', [deletedCapture]);
        return planCaptureUpdates([deletedCapture.id], { deleted: false });
      }),
  };
}
