import { listCanvasEntries } from '@/library/queries/canvas';

import { openTestLibrary } from '../../dev/fixtures/library';
import { buildBoard, buildCanvasItem } from '../../dev/fixtures/records';
import { createHistory } from './history';

async function openCanvas() {
  const { database, commands } = await openTestLibrary({
    board: [buildBoard('board', { type: 'canvas' })],
    canvasItem: [buildCanvasItem('note', { boardId: 'board', kind: 'note', text: 'Idea' })],
  });
  const history = createHistory();
  return {
    commands,
    history,
    moveNote: (x: number) => history.perform(() => commands.updateCanvasItem('note', { x })),
    listPositions: async () => (await listCanvasEntries(database, 'board')).map(({ x }) => x),
  };
}

test('undo and redo go through the edits in order, without being awaited', async () => {
  const { history, moveNote, listPositions } = await openCanvas();
  await Promise.all([moveNote(10), moveNote(20), history.undo(), history.undo(), history.redo()]);
  expect(await listPositions()).toEqual([10]);
});

test('undo restores a removed item, and then its earlier position', async () => {
  const { commands, history, moveNote, listPositions } = await openCanvas();
  await moveNote(10);
  await history.perform(() => commands.removeCanvasItem('note'));
  await history.undo();
  expect(await listPositions()).toEqual([10]);
  await history.undo();
  expect(await listPositions()).toEqual([0]);
});

test('a new edit clears the redo steps', async () => {
  const { history, moveNote, listPositions } = await openCanvas();
  await moveNote(10);
  await history.undo();
  await moveNote(30);
  await history.redo();
  expect(await listPositions()).toEqual([30]);
});

test('an edit that changes nothing is no step', async () => {
  const { history, moveNote } = await openCanvas();
  await moveNote(0);
  expect(history.store.getState().undoSteps).toEqual([]);
});

test('undoing a move does not restore an item that was removed elsewhere', async () => {
  const { commands, history, moveNote, listPositions } = await openCanvas();
  await moveNote(10);
  await commands.removeCanvasItem('note');
  await history.undo();
  expect(await listPositions()).toEqual([]);
  expect(history.store.getState()).toEqual({ undoSteps: [], redoSteps: [] });
});

test('a failed undo keeps its step', async () => {
  const history = createHistory();
  const step = { changedCount: 1, undo: () => Promise.reject(new Error('The disk is full')) };
  await history.perform(async () => step);
  await expect(history.undo()).rejects.toThrow('The disk is full');
  expect(history.store.getState().undoSteps).toEqual([step]);
});
