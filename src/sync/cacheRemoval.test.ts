import { getCapture, listIds, saveImage, setUpSyncTest } from '../../dev/fixtures/syncTest';
import { removeDeletedCaptures, UNDO_PERIOD_MS } from './cacheRemoval';

const context = setUpSyncTest();

function removeAfter(delayMs: number) {
  const { database, originals } = context.device;
  const removeAssets = async (refs: string[]) => refs.forEach((ref) => originals.delete(ref));
  return removeDeletedCaptures({
    database,
    assets: { removeAssets },
    now: () => Date.now() + delayMs,
  });
}

async function deleteSyncedImage() {
  const { device } = context;
  const image = await saveImage(device);
  await device.engine.requestSync();
  return { ...image, deletion: await device.commands.deleteCaptures([image.id]) };
}

test('a deleted capture leaves the device with its file once acknowledged and past Undo', async () => {
  const { device } = context;
  const { id, ref } = await deleteSyncedImage();
  await device.engine.requestSync();
  await removeAfter(2 * UNDO_PERIOD_MS);
  expect(await getCapture(device, id)).toBeUndefined();
  expect(device.originals.has(ref)).toBe(false);
});

test('it stays while its deletion is queued', async () => {
  const { id } = await deleteSyncedImage();
  await removeAfter(2 * UNDO_PERIOD_MS);
  expect(await getCapture(context.device, id)).toMatchObject({ deleted: true });
});

test('Undo restores it after the acknowledgement', async () => {
  const { device } = context;
  const { id, deletion } = await deleteSyncedImage();
  await device.engine.requestSync();
  await deletion.undo();
  expect(await listIds(device)).toContain(id);
  await device.engine.requestSync();
  expect(await context.getServerCapture(id)).toMatchObject({ deleted: false });
});

test('a file that another capture shares stays', async () => {
  const { device } = context;
  await saveImage(device);
  const { ref } = await deleteSyncedImage();
  await device.engine.requestSync();
  await removeAfter(2 * UNDO_PERIOD_MS);
  expect(device.originals.has(ref)).toBe(true);
});
