import { deriveCanvasItemId, deriveTagId } from '@/library/derivedIds';
import { listTags } from '@/library/queries/facets';
import { listPendingAssetRefs } from '@/records/edits';

import { buildChange, buildCreate, readServerLibrary } from '../../dev/fixtures/changes';
import { buildBoard, buildCanvasItem, buildTag } from '../../dev/fixtures/records';
import { getCapture, listIds, saveImage, setUpSyncTest } from '../../dev/fixtures/syncTest';
import { listChanges } from './changeLists';

const HOUR_MS = 3_600_000;
const context = setUpSyncTest();

test('edits survive a restart and are pushed in order', async () => {
  const { device } = context;
  for (const title of ['First', 'Second', 'Third']) await device.commands.renameCapture('a', title);
  await device.restart();
  expect(device.engine.getStatus().waitingCount).toBe(1);
  await device.engine.requestSync();
  expect(await context.getServerCapture('a')).toMatchObject({ title: 'Third' });
  expect(device.engine.getStatus()).toMatchObject({ waitingCount: 0, replacedCount: 0 });
});

test('a new tag on one capture counts as one waiting record', async () => {
  await context.device.commands.addTags(['a'], ['Type']);
  await context.device.restart();
  expect(context.device.engine.getStatus().waitingCount).toBe(1);
});

test('a push whose response is lost is repeated with one effect', async () => {
  const { backend, device, api } = context;
  device.clockSkewMs = HOUR_MS;
  await device.commands.renameCapture('a', 'Mine');
  backend.injectFault({ route: 'POST /changes', disconnect: 'afterRoute', count: 1 });
  await device.engine.requestSync();
  await api.pushChanges([
    buildChange({ entity: 'capture', entityId: 'a', op: 'update', payload: { title: 'Theirs' } }),
  ]);
  await device.engine.requestSync();
  expect(await getCapture(device, 'a')).toMatchObject({ title: 'Theirs' });
  expect(device.engine.getStatus()).toMatchObject({ waitingCount: 0, replacedCount: 0 });
});

test('an image is uploaded before its capture, and is pinned until that is acknowledged', async () => {
  const { backend, device } = context;
  const { id, ref } = await saveImage(device);
  backend.injectFault({ route: 'POST /changes', disconnect: 'beforeRoute', count: 1 });
  await device.engine.requestSync();
  expect(await listPendingAssetRefs(device.database)).toEqual([ref]);
  await device.engine.requestSync();
  expect(await context.getServerCapture(id)).toMatchObject({ assetRef: ref });
  expect(await listPendingAssetRefs(device.database)).toEqual([]);
});

test.each([
  ['one hour slow', -HOUR_MS],
  ['one year fast', 365 * 24 * HOUR_MS],
])(
  'with a clock %s, its edits apply and so do later ones from another device',
  async (_name, skewMs) => {
    const { device } = context;
    const otherDevice = await context.addDevice();
    device.clockSkewMs = skewMs;
    for (const [editor, title] of [
      [otherDevice, 'First'],
      [device, 'Second'],
      [otherDevice, 'Third'],
    ] as const) {
      await editor.engine.requestSync();
      await editor.commands.renameCapture('a', title);
      await editor.engine.requestSync();
      expect(await context.getServerCapture('a')).toMatchObject({ title });
    }
  },
);

test('a slow clock is corrected, so its edit beats an older one that it has not seen', async () => {
  const { device, api } = context;
  device.clockSkewMs = -HOUR_MS;
  await device.engine.requestSync();
  await api.pushChanges([
    buildChange(
      { entity: 'capture', entityId: 'a', op: 'update', payload: { title: 'Older' } },
      60_000,
    ),
  ]);
  await device.commands.renameCapture('a', 'Newer');
  await device.engine.requestSync();
  expect(await context.getServerCapture('a')).toMatchObject({ title: 'Newer' });
});

describe('a conflict', () => {
  async function loseRename(newerPayload: object) {
    await context.device.commands.renameCapture('a', 'Mine');
    await context.api.pushChanges([
      buildChange(
        { entity: 'capture', entityId: 'a', op: 'update', payload: newerPayload },
        -HOUR_MS,
      ),
    ]);
  }
  beforeEach(() => {
    // The device's edit is then older than the other's by more than the clock's resolution.
    context.device.clockSkewMs = -1000;
  });

  test('adopts the newer record and lists the replaced edit', async () => {
    const { device } = context;
    await loseRename({ title: 'Theirs' });
    await device.engine.requestSync();
    expect(await getCapture(device, 'a')).toMatchObject({ title: 'Theirs' });
    const changes = await listChanges(device.database, 'replaced');
    expect(changes).toMatchObject([
      { entity: 'capture', op: 'update', changedFields: { title: 'Mine' }, cause: 'newerEdit' },
    ]);
    expect(device.events).toContainEqual({ type: 'changesReplaced', changes });
  });

  test('is applied by Retry, which keeps the other edit', async () => {
    const { device } = context;
    await loseRename({ isFavorite: true });
    await device.engine.requestSync();
    await device.engine.retryChanges(
      (await listChanges(device.database, 'replaced')).map(({ id }) => id),
    );
    expect(await getCapture(device, 'a')).toMatchObject({ title: 'Mine' });
    await device.engine.requestSync();
    expect(await context.getServerCapture('a')).toMatchObject({ title: 'Mine', isFavorite: true });
  });

  test('is not listed when both devices made the same edit', async () => {
    await loseRename({ title: 'Mine' });
    await context.device.engine.requestSync();
    expect(context.device.engine.getStatus()).toMatchObject({ waitingCount: 0, replacedCount: 0 });
  });
});

test('a tag whose name the server holds under another id is relinked', async () => {
  const { device, api } = context;
  await device.commands.addTags(['a'], ['type']);
  await api.pushChanges([buildCreate('tag', buildTag('existing', { name: 'Type' }))]);
  await device.engine.requestSync();
  expect(await context.getServerCapture('a')).toMatchObject({ tagIds: ['existing'] });
  expect(await listTags(device.database)).toMatchObject([{ id: 'existing' }]);
  expect(await listIds(device, { text: 'type' })).toEqual(['a']);
});

test('an image placed on a canvas appears although another device placed and removed it earlier', async () => {
  const { device, api } = context;
  await api.pushChanges([buildCreate('board', buildBoard('canvas', { type: 'canvas' }))]);
  await device.engine.requestSync();
  const entityId = deriveCanvasItemId('canvas', 'a');
  await api.pushChanges([
    buildCreate('canvasItem', buildCanvasItem(entityId, { boardId: 'canvas', captureId: 'a' })),
    buildChange({ entity: 'canvasItem', entityId, op: 'delete' }, 60_000),
  ]);
  await device.commands.addToBoard(['a'], 'canvas');
  await device.engine.requestSync();
  expect((await readServerLibrary(api)).canvasItem.get(entityId)).toMatchObject({ deleted: false });
});

test('dragging an image without a stored item moves the item that another device stored', async () => {
  const { api, device } = context;
  const id = deriveCanvasItemId('canvas', 'a');
  await api.pushChanges([
    buildCreate('board', buildBoard('canvas', { type: 'canvas' })),
    buildChange({
      entity: 'capture',
      entityId: 'a',
      op: 'update',
      payload: { addBoardIds: ['canvas'] },
    }),
  ]);
  await device.engine.requestSync();
  await device.commands.updateCanvasItem(id, { x: 900 });
  await api.pushChanges([
    buildCreate('canvasItem', buildCanvasItem(id, { boardId: 'canvas', captureId: 'a', x: 5 })),
  ]);
  await device.engine.requestSync();
  expect((await readServerLibrary(api)).canvasItem.get(id)).toMatchObject({ x: 900 });
});

test('a deleted tag that is added again is relinked when another id has taken its name', async () => {
  const { api, device } = context;
  await device.commands.addTags(['a'], ['Type']);
  await device.engine.requestSync();
  await api.pushChanges([
    buildChange({ entity: 'tag', entityId: deriveTagId('Type'), op: 'delete' }),
  ]);
  await device.engine.requestSync();
  await device.commands.addTags(['b'], ['Type']);
  await api.pushChanges([buildCreate('tag', buildTag('desktop-tag', { name: 'type' }))]);
  await device.engine.requestSync();
  expect(await context.getServerCapture('b')).toMatchObject({ tagIds: ['desktop-tag'] });
});
