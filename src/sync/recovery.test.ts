import { buildChange, buildCreate, buildLink, readServerLibrary } from '../../dev/fixtures/changes';
import { getCapture, listIds, saveImage, setUpSyncTest } from '../../dev/fixtures/syncTest';

const context = setUpSyncTest();
let backup: string;

beforeEach(async () => {
  backup = await context.backend.createBackup();
});

test('after a restore and newer writes, the device syncs from the start and keeps its queue', async () => {
  const { backend, device, api } = context;
  await device.commands.setFavorite(['a'], true);
  await device.engine.requestSync();
  await device.commands.renameCapture('b', 'Queued');
  await backend.restoreBackup(backup);
  await api.pushChanges(['d', 'e'].map((id) => buildCreate('capture', buildLink(id))));
  await device.engine.requestSync();
  expect(device.events).toContainEqual({ type: 'serverRestored' });
  expect(await listIds(device)).toEqual(['a', 'b', 'c', 'd', 'e']);
  expect(await context.getServerCapture('a')).toMatchObject({ isFavorite: true });
  expect(await context.getServerCapture('b')).toMatchObject({ title: 'Queued' });
});

test('a lost capture returns with its image and board, before a queued edit of it', async () => {
  const { backend, device, api } = context;
  const board = await device.commands.createBoard('Posters', 'canvas');
  const { id, ref } = await saveImage(device, board.id);
  await device.engine.requestSync();
  const lostLibrary = await readServerLibrary(api);
  await device.commands.setFavorite([id], true);
  await backend.restoreBackup(backup);
  await device.engine.requestSync();
  expect(await readServerLibrary(api)).toMatchObject({
    board: lostLibrary.board,
    canvasItem: lostLibrary.canvasItem,
  });
  expect(await context.getServerCapture(id)).toMatchObject({
    isFavorite: true,
    boardIds: [board.id],
  });
  expect(await api.downloadAsset(ref)).toEqual(device.originals.get(ref));
});

test('a lost capture whose original is on no device is listed as failed and stays visible', async () => {
  const { backend, device } = context;
  const { id } = await saveImage(device);
  await device.engine.requestSync();
  device.originals.clear();
  await backend.restoreBackup(backup);
  await device.engine.requestSync();
  expect(device.engine.getStatus().failedCount).toBe(1);
  expect(await listIds(device)).toContain(id);
});

test('a lost deletion is repeated', async () => {
  const { backend, device } = context;
  await device.commands.deleteCaptures(['a']);
  await device.engine.requestSync();
  await backend.restoreBackup(backup);
  await device.engine.requestSync();
  expect(await context.getServerCapture('a')).toMatchObject({ deleted: true });
});

test('an edit made since the restore wins over the lost version', async () => {
  const { backend, device, api } = context;
  device.clockSkewMs = -1000;
  await device.commands.renameCapture('a', 'Lost');
  await device.engine.requestSync();
  await backend.restoreBackup(backup);
  await api.pushChanges([
    buildChange({ entity: 'capture', entityId: 'a', op: 'update', payload: { title: 'Newer' } }),
  ]);
  await device.engine.requestSync();
  expect(await getCapture(device, 'a')).toMatchObject({ title: 'Newer' });
});

test('an acknowledged edit is recovered although the restore left the token valid', async () => {
  const { backend, device } = context;
  await device.commands.setFavorite(['a'], true);
  backend.injectFault({
    route: 'GET /changes',
    isMatch: () => backend.requests.includes('POST /changes'),
    disconnect: 'beforeRoute',
  });
  await device.engine.requestSync();
  expect(device.engine.getStatus().waitingCount).toBe(0);
  backend.clearFaults();
  await backend.restoreBackup(backup);
  await device.engine.requestSync();
  expect(await context.getServerCapture('a')).toMatchObject({ isFavorite: true });
});

test('of two devices that recover one record, the newer version wins in either order', async () => {
  const { backend, device } = context;
  const staleDevice = await context.addDevice();
  const board = await device.commands.createBoard('Old name', 'grid');
  await device.engine.requestSync();
  await staleDevice.engine.requestSync();
  await device.commands.renameBoard(board.id, 'New name');
  await device.engine.requestSync();
  await backend.restoreBackup(backup);
  backend.injectFault({ route: 'POST /changes', disconnect: 'beforeRoute', count: 1 });
  for (const { engine } of [device, staleDevice, device]) await engine.requestSync();
  expect((await readServerLibrary(context.api)).board.get(board.id)).toMatchObject({
    name: 'New name',
  });
});
