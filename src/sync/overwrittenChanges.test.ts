import { getCapture, setUpSyncTest } from '../../dev/fixtures/syncTest';
import type { TestDevice } from '../../dev/fixtures/testDevice';
import { expireAppliedChanges } from './appliedChanges';
import { listChanges } from './changeLists';

const DAY_MS = 86_400_000;

const context = setUpSyncTest();
let backup: string;
let otherDevice: TestDevice;

beforeEach(async () => {
  otherDevice = await context.addDevice();
  await otherDevice.engine.requestSync();
  backup = await context.backend.createBackup();
});

async function renameAndSync({ commands, engine }: TestDevice, title: string) {
  await commands.renameCapture('a', title);
  await engine.requestSync();
}

async function favoriteAndSync({ commands, engine }: TestDevice) {
  await engine.requestSync();
  await commands.setFavorite(['a'], true);
  await engine.requestSync();
}

async function listReplacedFields({ database, engine }: TestDevice) {
  await engine.requestSync();
  return (await listChanges(database, 'replaced')).map((change) => change.changedFields);
}

test('an edit that a restore lost under a newer version is listed, and Retry applies it', async () => {
  const { backend, device } = context;
  await renameAndSync(device, 'Lost');
  await backend.restoreBackup(backup);
  await favoriteAndSync(otherDevice);
  expect(await listReplacedFields(device)).toEqual([{ title: 'Lost' }]);
  expect(device.events).toContainEqual(expect.objectContaining({ type: 'changesReplaced' }));

  const changes = await listChanges(device.database, 'replaced');
  await device.engine.retryChanges(changes.map(({ id }) => id));
  expect(await listReplacedFields(device)).toEqual([]);
  expect(await context.getServerCapture('a')).toMatchObject({ title: 'Lost', isFavorite: true });
});

test("an edit that another device's recovery undid is listed", async () => {
  const { backend, device } = context;
  otherDevice.clockSkewMs = -60_000;
  await otherDevice.commands.setFavorite(['a'], true);
  await renameAndSync(device, 'Recovered');
  await backend.restoreBackup(backup);
  await otherDevice.engine.requestSync();
  await device.engine.requestSync();
  expect(await context.getServerCapture('a')).toMatchObject({ title: 'Recovered' });
  expect(await listReplacedFields(otherDevice)).toEqual([{ isFavorite: true }]);
});

test('an edit that a later edit superseded is not listed', async () => {
  await renameAndSync(context.device, 'First');
  await otherDevice.engine.requestSync();
  await renameAndSync(otherDevice, 'Second');
  expect(await listReplacedFields(context.device)).toEqual([]);
  expect(await getCapture(context.device, 'a')).toMatchObject({ title: 'Second' });
});

test('an edit that the backup holds is not listed when it is superseded after the restore', async () => {
  const { backend, device } = context;
  await renameAndSync(device, 'In the backup');
  backup = await backend.createBackup();
  await device.commands.setFavorite(['b'], true);
  await device.engine.requestSync();
  await backend.restoreBackup(backup);
  await otherDevice.engine.requestSync();
  await renameAndSync(otherDevice, 'Later');
  expect(await listReplacedFields(device)).toEqual([]);
});

test('of two lost edits of one field, only the later is listed', async () => {
  const { backend, device } = context;
  await renameAndSync(device, 'First');
  await renameAndSync(device, 'Second');
  await backend.restoreBackup(backup);
  await favoriteAndSync(otherDevice);
  expect(await listReplacedFields(device)).toEqual([{ title: 'Second' }]);
});

test('a lost edit from a fast clock does not overwrite an edit made since the restore', async () => {
  const { backend, device } = context;
  device.clockSkewMs = 365 * DAY_MS;
  await renameAndSync(device, 'Lost');
  await backend.restoreBackup(backup);
  await renameAndSync(otherDevice, 'Newer');
  expect(await listReplacedFields(device)).toEqual([{ title: 'Lost' }]);
  expect(await context.getServerCapture('a')).toMatchObject({ title: 'Newer' });
});

test('a lost deletion is repeated after the capture has left the device', async () => {
  const { backend, device } = context;
  device.clockSkewMs = -DAY_MS;
  await device.commands.deleteCaptures(['a']);
  await device.engine.requestSync();
  expect(await getCapture(device, 'a')).toBeUndefined();
  await backend.restoreBackup(backup);
  await device.engine.requestSync();
  expect(await context.getServerCapture('a')).toMatchObject({ deleted: true });
});

test('an edit is kept for 30 days after it was applied, however old it was then', async () => {
  const { device } = context;
  const countRowsAfter = (dayCount: number) =>
    device.database.transact(async (transaction) => {
      await expireAppliedChanges(
        transaction,
        new Date(Date.now() + dayCount * DAY_MS).toISOString(),
      );
      return (await transaction.query('SELECT 1 FROM applied_changes')).length;
    });
  device.clockSkewMs = -40 * DAY_MS;
  await renameAndSync(device, 'Made offline');
  expect([await countRowsAfter(29), await countRowsAfter(31)]).toEqual([1, 0]);
});

test('a lost edit returns to a capture that both versions hold as deleted', async () => {
  const { backend, device } = context;
  otherDevice.clockSkewMs = -60_000;
  await otherDevice.commands.deleteCaptures(['a']);
  await renameAndSync(device, 'Lost');
  await device.commands.deleteCaptures(['a']);
  await device.engine.requestSync();
  await backend.restoreBackup(backup);
  await otherDevice.engine.requestSync();
  await device.engine.requestSync();
  expect(await context.getServerCapture('a')).toMatchObject({ title: 'Lost', deleted: true });
});
