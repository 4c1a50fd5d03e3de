import type { Change } from '@/api/edits';
import { listBoards } from '@/library/queries/boards';

import { readServerLibrary } from '../../dev/fixtures/changes';
import { getCapture, listIds, saveImage, setUpSyncTest } from '../../dev/fixtures/syncTest';
import { listChanges } from './changeLists';

const context = setUpSyncTest();

const listFailed = () => listChanges(context.device.database, 'failed');
const listFailedIds = async () => (await listFailed()).map(({ id }) => id);

async function listServerFavorites() {
  const { capture } = await readServerLibrary(context.api);
  return [...capture.values()]
    .filter(({ isFavorite }) => isFavorite)
    .map(({ id }) => id)
    .sort();
}

async function syncRefusing(isRefused: (change: Change) => boolean, status = 422) {
  context.backend.refuseChanges((change) => (isRefused(change) ? status : null));
  await context.device.engine.requestSync();
  context.backend.clearFaults();
}

test.each([
  [404, 'notFound'],
  [422, 'invalid'],
  [500, 'serverError'],
])(
  'a result of %i fails that change, reports it, and the queue continues',
  async (status, cause) => {
    const { device } = context;
    await device.commands.setFavorite(['a', 'b', 'c'], true);
    await syncRefusing(({ entityId }) => entityId === 'b', status);
    expect(await listServerFavorites()).toEqual(['a', 'c']);
    expect(await listFailed()).toMatchObject([{ entityId: 'b', cause }]);
    expect(device.events).toContainEqual({ type: 'changesFailed', changes: await listFailed() });
    expect(device.engine.getStatus()).toMatchObject({
      waitingCount: 0,
      failedCount: 1,
      errorCode: null,
    });
  },
);

test.each([400, 413, 422])('a push answered %i is split until one change fails', async (status) => {
  const { backend, device } = context;
  await device.commands.setFavorite(['a', 'b', 'c'], true);
  backend.injectFault({
    route: 'POST /changes',
    isMatch: ({ body }) => body.changes.some(({ entityId }: Change) => entityId === 'b'),
    response: { status },
  });
  await device.engine.requestSync();
  expect(await listServerFavorites()).toEqual(['a', 'c']);
  expect(await listFailed()).toMatchObject([{ entityId: 'b' }]);
});

test('Retry pushes a failed change under a new id', async () => {
  const { device } = context;
  await device.commands.setFavorite(['a'], true);
  await syncRefusing(() => true);
  await device.engine.retryChanges(await listFailedIds());
  await device.engine.requestSync();
  expect(await listServerFavorites()).toEqual(['a']);
});

test('a failed edit shows until Discard reverts it', async () => {
  const { device } = context;
  await device.commands.renameCapture('a', 'Refused');
  await syncRefusing(() => true);
  expect(await listIds(device, { text: 'refused' })).toEqual(['a']);
  await device.engine.discardChanges(await listFailedIds());
  expect(await getCapture(device, 'a')).toEqual(await context.getServerCapture('a'));
  expect(await listIds(device, { text: 'refused' })).toEqual([]);
});

test('a later edit of the same field supersedes a failed one', async () => {
  const { device } = context;
  await device.commands.renameCapture('a', 'Refused');
  await syncRefusing(() => true);
  await device.commands.renameCapture('a', 'Corrected');
  await device.engine.requestSync();
  expect(await getCapture(device, 'a')).toMatchObject({ title: 'Corrected' });
  expect(await listFailed()).toEqual([]);
});

test.each([
  [409, 'imageConflict'],
  [413, 'imageTooLarge'],
  [415, 'imageUnsupported'],
])(
  'an upload answered %i fails its capture, which keeps its image until Discard',
  async (status, cause) => {
    const { backend, device } = context;
    const { id, ref } = await saveImage(device);
    await device.commands.setFavorite([id, 'a'], true);
    backend.injectFault({ route: 'PUT /assets', response: { status } });
    await device.engine.requestSync();
    expect(await listServerFavorites()).toEqual(['a']);
    expect(await listFailed()).toMatchObject([
      { op: 'create', recordLabel: 'Poster', cause },
      { op: 'update', cause: 'dependencyFailed' },
    ]);
    expect(device.originals.has(ref)).toBe(true);

    await device.engine.discardChanges((await listFailedIds()).slice(0, 1));
    expect(await listFailed()).toEqual([]);
    expect(await getCapture(device, id)).toBeUndefined();
    expect(device.originals.has(ref)).toBe(false);
  },
);

describe('after the create of a board has failed', () => {
  let boardId: string;
  let imageId: string;
  beforeEach(async () => {
    const { device } = context;
    boardId = (await device.commands.createBoard('Posters', 'grid')).id;
    await device.commands.moveToBoard(['a'], boardId, 'inbox');
    imageId = (await saveImage(device, boardId)).id;
    await syncRefusing(({ entity }) => entity === 'board');
  });

  test('the changes that depend on it are not pushed', async () => {
    expect((await listFailed()).map(({ cause }) => cause)).toEqual([
      'invalid',
      'dependencyFailed',
      'dependencyFailed',
    ]);
    expect(await context.getServerCapture('a')).toMatchObject({ inInbox: true, boardIds: [] });
  });

  test('Retry of a dependent change retries them all', async () => {
    await context.device.engine.retryChanges((await listFailedIds()).slice(1, 2));
    await context.device.engine.requestSync();
    expect(await listFailed()).toEqual([]);
    expect(await context.getServerCapture(imageId)).toMatchObject({ boardIds: [boardId] });
  });

  test('Discard reverts the move, and keeps the new image in Inbox', async () => {
    const { device } = context;
    await device.engine.discardChanges((await listFailedIds()).slice(0, 1));
    await device.engine.requestSync();
    expect(await listBoards(device.database)).toEqual([]);
    expect(await getCapture(device, 'a')).toMatchObject({ inInbox: true, boardIds: [] });
    expect(await context.getServerCapture(imageId)).toMatchObject({ inInbox: true, boardIds: [] });
  });
});
