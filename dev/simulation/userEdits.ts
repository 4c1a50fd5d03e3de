import type { Capture, EntityName } from '@/api/records';
import type { LibraryCommands } from '@/library/commands/libraryCommands';
import type { CommandResult } from '@/library/commands/runner';
import { listBoards } from '@/library/queries/boards';
import { selectRecords } from '@/records/store';

import type { TestImage } from '../fixtures/images';
import type { Random } from './random';
import { COLORS, WORDS, type Replica, type World } from './world';

/** What the user has in view. A list has a random few of the records that exist. */
interface Selection {
  random: Random;
  commands: LibraryCommands;
  lastResult: CommandResult | null;
  captures: Capture[];
  captureIds: string[];
  boardIds: string[];
  canvasBoardId: string | undefined;
  itemId: string | undefined;
  searchId: string | undefined;
  /** A searchable word and a suffix that no other edit uses. */
  text: string;
  tagNames: string[];
  addImage(): TestImage['fields'];
  listDeletedCaptures(): Promise<Capture[]>;
}

/** Returns nothing when the library has no record that it could edit. */
type UserEdit = (selection: Selection) => Promise<CommandResult | undefined> | undefined;

function withId(
  id: string | undefined,
  edit: (id: string) => ReturnType<UserEdit>,
): ReturnType<UserEdit> {
  return id === undefined ? undefined : edit(id);
}

function getDestination({ boardIds, tagNames }: Selection): {
  boardId: string | null;
  tagNames: string[];
} {
  return { boardId: boardIds[0] ?? null, tagNames };
}

const USER_EDITS: Record<string, UserEdit> = {
  saveImage: (selection) =>
    selection.commands.createCapture(
      {
        kind: 'image',
        title: selection.text,
        sourceUrl: null,
        siteDomain: null,
        image: selection.addImage(),
      },
      getDestination(selection),
    ),
  saveLink: (selection) =>
    selection.commands.createCapture(
      {
        kind: 'link',
        title: null,
        sourceUrl: 'https://example.test/',
        siteDomain: 'example.test',
        image: null,
      },
      getDestination(selection),
    ),
  fillLinkPreview: ({ commands, captures, text, addImage }) =>
    withId(captures.find(({ kind }) => kind === 'link')?.id, (id) =>
      commands.applyLinkPreview(id, { title: text, cover: addImage() }),
    ),
  favorite: ({ commands, captures, captureIds }) =>
    commands.setFavorite(captureIds, !captures[0]?.isFavorite),
  rename: ({ commands, captureIds, text }) =>
    withId(captureIds[0], (id) => commands.renameCapture(id, text)),
  addTags: ({ commands, captureIds, tagNames }) => commands.addTags(captureIds, tagNames),
  removeTags: ({ commands, captures, captureIds }) =>
    commands.removeTags(captureIds, captures[0]?.tagIds ?? []),
  move: ({ commands, captures, captureIds, boardIds }) => {
    const sourceId = captures[0]?.boardIds[0];
    return withId(boardIds[0], (id) =>
      commands.moveToBoard(captureIds, id, sourceId ? `board:${sourceId}` : 'inbox'),
    );
  },
  removeFromBoard: ({ commands, captures, captureIds }) =>
    withId(captures[0]?.boardIds[0], (id) => commands.removeFromBoard(captureIds, id)),
  deleteCapture: ({ commands, captureIds }) => commands.deleteCaptures(captureIds.slice(0, 1)),
  restoreCapture: async ({ commands, listDeletedCaptures }) => {
    const [capture] = await listDeletedCaptures();
    return capture && commands.restoreCapture(capture);
  },
  createBoard: ({ commands, random, text }) =>
    commands.createBoard(text, random.pickItem(['grid', 'canvas'])),
  renameBoard: ({ commands, boardIds, text }) =>
    withId(boardIds[0], (id) => commands.renameBoard(id, text)),
  reorderBoards: ({ commands, boardIds }) => commands.reorderBoards(boardIds),
  deleteBoard: ({ commands, boardIds }) => withId(boardIds[1], commands.deleteBoard),
  addNote: ({ commands, canvasBoardId, text }) =>
    withId(canvasBoardId, (id) =>
      commands.createCanvasItem(id, { kind: 'note', x: 0, y: 0, w: 90, h: 90, text }),
    ),
  dragItem: ({ commands, random, itemId }) =>
    withId(itemId, (id) =>
      commands.updateCanvasItem(id, { x: random.getInteger(1e6), y: random.getInteger(1e6) }),
    ),
  removeItem: ({ commands, itemId }) => withId(itemId, commands.removeCanvasItem),
  saveSearch: ({ commands, random, text }) =>
    commands.createSavedSearch(text, {
      collection: 'all',
      text,
      colors: random.pickItems(COLORS, 2),
    }),
  renameSearch: ({ commands, searchId, text }) =>
    withId(searchId, (id) => commands.renameSavedSearch(id, text)),
  deleteSearch: ({ commands, searchId }) => withId(searchId, commands.deleteSavedSearch),
  undo: ({ lastResult }) => lastResult?.undo(),
};

async function selectRandomly(
  { random, images, api }: World,
  replica: Replica,
): Promise<Selection> {
  const { database, commands, originals } = replica.device;
  const pickRecords = async <Entity extends EntityName>(entity: Entity) =>
    random.pickItems(await selectRecords(database, entity, `NOT body ->> 'deleted'`), 3);
  const captures = await pickRecords('capture');
  const boards = random.pickItems(await listBoards(database), 3);
  return {
    random,
    commands,
    lastResult: replica.lastResult,
    captures,
    captureIds: captures.map(({ id }) => id),
    boardIds: boards.map(({ id }) => id),
    canvasBoardId: boards.find(({ type }) => type === 'canvas')?.id,
    itemId: (await pickRecords('canvasItem'))[0]?.id,
    searchId: (await pickRecords('savedSearch'))[0]?.id,
    text: `${random.pickItem(WORDS)} x${random.createId()}`,
    tagNames: random
      .pickItems(WORDS, 2)
      .map((word) => (random.isChosen(0.5) ? word.toUpperCase() : word)),
    addImage() {
      const { ref, bytes, fields } = random.pickItem(images);
      originals.set(ref, bytes);
      return fields;
    },
    listDeletedCaptures: async () =>
      replica.isOnline ? (await api.listDeletedCaptures()).captures : [],
  };
}

/** Runs one random library command on `replica`. */
export async function makeUserEdit(world: World, replica: Replica): Promise<void> {
  const selection = await selectRandomly(world, replica);
  for (const [name, edit] of world.random.pickItems(Object.entries(USER_EDITS), 1)) {
    world.trace.push(`${replica.name} ${name} ${selection.text}`);
    replica.lastResult = (await edit(selection)) ?? replica.lastResult;
  }
}
