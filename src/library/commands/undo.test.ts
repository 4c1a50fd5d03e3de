import { ENTITY_NAMES, type Capture } from '@/api/records';
import type { Database } from '@/db/database';
import { selectRecords } from '@/records/store';

import { openTestLibrary } from '../../../dev/fixtures/library';
import {
  buildBoard,
  buildCanvasItem,
  buildCapture,
  buildSavedSearch,
  buildTag,
  NEW_LINK,
} from '../../../dev/fixtures/records';
import type { LibraryCommands } from './libraryCommands';
import type { CommandResult } from './runner';

const RECORDS = {
  board: [buildBoard('grid'), buildBoard('canvas', { type: 'canvas', sortIndex: 1 })],
  tag: [buildTag('type')],
  savedSearch: [buildSavedSearch('search')],
  capture: [
    buildCapture('a', {
      title: 'Poster',
      isFavorite: true,
      boardIds: ['canvas'],
      tagIds: ['type'],
    }),
    buildCapture('b', { inInbox: false, boardIds: ['grid'] }),
  ],
  canvasItem: [buildCanvasItem('item', { boardId: 'canvas', captureId: 'a' })],
};
const BOTH = ['a', 'b'];
const FILTERS = { collection: 'inbox', text: 'dark', colors: ['#000000'] } as const;

const COMMAND_CALLS: Record<string, (commands: LibraryCommands) => Promise<CommandResult>> = {
  setFavorite: (commands) => commands.setFavorite(BOTH, true),
  moveToBoard: (commands) => commands.moveToBoard(BOTH, 'grid', 'board:canvas'),
  addToBoard: (commands) => commands.addToBoard(BOTH, 'canvas'),
  removeFromBoard: (commands) => commands.removeFromBoard(BOTH, 'canvas'),
  removeFromInbox: (commands) => commands.removeFromInbox(BOTH),
  addTags: (commands) => commands.addTags(BOTH, ['Type', 'serif']),
  removeTags: (commands) => commands.removeTags(BOTH, ['type']),
  renameCapture: (commands) => commands.renameCapture('a', ''),
  deleteCaptures: (commands) => commands.deleteCaptures(BOTH),
  restoreCapture: (commands) => commands.restoreCapture(buildCapture('remote', { deleted: true })),
  createCapture: (commands) =>
    commands.createCapture(NEW_LINK, { boardId: 'canvas', tagNames: ['type'] }),
  applyDestination: (commands) =>
    commands.applyDestination('b', { boardId: 'canvas', tagNames: ['type'] }),
  createBoard: (commands) => commands.createBoard('Moodboard', 'grid'),
  renameBoard: (commands) => commands.renameBoard('grid', 'Posters'),
  reorderBoards: (commands) => commands.reorderBoards(['canvas', 'grid']),
  deleteBoard: (commands) => commands.deleteBoard('canvas'),
  createSavedSearch: (commands) => commands.createSavedSearch('Dark', FILTERS),
  renameSavedSearch: (commands) => commands.renameSavedSearch('search', 'Dark'),
  updateSavedSearch: (commands) => commands.updateSavedSearch('search', FILTERS),
  deleteSavedSearch: (commands) => commands.deleteSavedSearch('search'),
  createCanvasItem: (commands) =>
    commands.createCanvasItem('canvas', { kind: 'note', text: 'Hello', x: 1, y: 2, w: 3, h: 4 }),
  updateCanvasItem: (commands) => commands.updateCanvasItem('item', { x: 50, z: 3 }),
  removeCanvasItem: (commands) => commands.removeCanvasItem('item'),
};

/** Returns the records that a user can see, without the fields that Undo need not restore. */
async function readContent(database: Database) {
  const content: Record<string, object> = {};
  for (const entity of ENTITY_NAMES.filter((name) => name !== 'tag')) {
    for (const record of await selectRecords(database, entity, "NOT body ->> 'deleted'")) {
      const { boardIds, tagIds } = record as Partial<Capture>;
      content[record.id] = {
        ...record,
        modifiedAt: null,
        boardIds: boardIds?.sort(),
        tagIds: tagIds?.sort(),
      };
    }
  }
  return content;
}

describe.each(Object.entries(COMMAND_CALLS))('%s', (_name, callCommand) => {
  test('is reverted by undo and repeated by redo', async () => {
    const { database, commands } = await openTestLibrary(RECORDS);
    const initialContent = await readContent(database);
    const result = await callCommand(commands);
    const editedContent = await readContent(database);
    expect(editedContent).not.toEqual(initialContent);

    const undoResult = await result.undo();
    expect(await readContent(database)).toEqual(initialContent);
    await undoResult.undo();
    expect(await readContent(database)).toEqual(editedContent);
  });

  test('is refused in a read-only library', async () => {
    const { commands } = await openTestLibrary(RECORDS, 'signedOut');
    await expect(callCommand(commands)).rejects.toMatchObject({ code: 'signedOut' });
  });
});

test('undo keeps a later edit of another field', async () => {
  const { commands, listIds } = await openTestLibrary(RECORDS);
  const { undo } = await commands.setFavorite(['b'], true);
  await commands.renameCapture('b', 'Later');
  await undo();
  expect(await listIds({ text: 'later' })).toEqual(['b']);
});

test('undo does not restore a capture that was deleted since', async () => {
  const { commands, listIds } = await openTestLibrary(RECORDS);
  const { undo } = await commands.setFavorite(['b'], true);
  await commands.deleteCaptures(['b']);
  await undo();
  expect(await listIds()).toEqual(['a']);
});
