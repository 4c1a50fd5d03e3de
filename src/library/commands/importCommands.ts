import type { CreatePayload, Edit } from '@/api/edits';
import type { Capture } from '@/api/records';

import { truncateTitle } from '../inputRules';
import { listCaptures } from '../queries/captures';
import { planCaptureUpdates } from './captureCommands';
import { planBoardEntry, planImageItems, requireBoard } from './membership';
import {
  runCommand,
  type CommandDependencies,
  type CommandResult,
  type CreationResult,
} from './runner';
import { planTags } from './tags';

/** An image in the app's storage, with what the device computed from it. */
export type CaptureImage = Pick<
  Capture,
  'assetRef' | 'thumbRef' | 'width' | 'height' | 'byteSize' | 'blurhash' | 'palette'
>;

export interface NewCapture extends Pick<Capture, 'kind' | 'title' | 'sourceUrl' | 'siteDomain'> {
  /** Null for a link whose cover has not been fetched. */
  image: CaptureImage | null;
}

export interface CaptureDestination {
  /** Null means Inbox. */
  boardId: string | null;
  tagNames: readonly string[];
}

export interface ImportCommands {
  /** Creates a capture that waits for text recognition. */
  createCapture(capture: NewCapture, destination: CaptureDestination): Promise<CreationResult>;
  /** Moves and tags a capture that was saved again. */
  applyDestination(captureId: string, destination: CaptureDestination): Promise<CommandResult>;
  /** Fills a link's title and cover where it has none. This is not a user edit: offer no Undo. */
  applyLinkPreview(
    captureId: string,
    preview: { title: string | null; cover: CaptureImage | null },
  ): Promise<CommandResult>;
}

const NO_IMAGE: CaptureImage = {
  assetRef: null,
  thumbRef: null,
  width: 0,
  height: 0,
  byteSize: null,
  blurhash: null,
  palette: [],
};

export function createImportCommands(dependencies: CommandDependencies): ImportCommands {
  return {
    async createCapture({ image, ...fields }, { boardId, tagNames }) {
      const id = dependencies.createId();
      const result = await runCommand(dependencies, async (transaction) => {
        const board = boardId === null ? null : await requireBoard(transaction, boardId);
        const { tagIds, tagEdits } = await planTags(transaction, tagNames);
        const payload: CreatePayload<'capture'> = {
          ...fields,
          ...(image ?? NO_IMAGE),
          title: truncateTitle(fields.title),
          createdAt: new Date(dependencies.now()).toISOString(),
          isFavorite: false,
          inInbox: !board,
          boardIds: board ? [board.id] : [],
          tagIds,
          ocrText: null,
          ocrLineBoxes: null,
          descriptors: [],
          processingState: 'pending',
        };
        const itemEdits =
          board?.type === 'canvas'
            ? await planImageItems(transaction, board.id, [{ ...payload, id }])
            : [];
        return [
          ...tagEdits,
          { entity: 'capture', entityId: id, op: 'create', payload },
          ...itemEdits,
        ];
      });
      return { ...result, id };
    },

    applyDestination: (captureId, { boardId, tagNames }) =>
      runCommand(dependencies, async (transaction) => {
        const { tagIds, tagEdits } = await planTags(transaction, tagNames);
        const membership = boardId === null ? {} : { inInbox: false, addBoardIds: [boardId] };
        return [
          ...tagEdits,
          ...planCaptureUpdates([captureId], { ...membership, addTagIds: tagIds }),
          ...(boardId === null ? [] : await planBoardEntry(transaction, boardId, [captureId])),
        ];
      }),

    applyLinkPreview: (captureId, { title, cover }) =>
      runCommand(dependencies, async (transaction): Promise<Edit[]> => {
        const [link] = await listCaptures(transaction, [captureId]);
        if (!link) return [];
        const payload = {
          ...(link.title === null && { title: truncateTitle(title) }),
          ...(link.assetRef === null && cover),
        };
        return [{ entity: 'capture', entityId: captureId, op: 'update', payload, isDerived: true }];
      }),
  };
}
