import {
  createBoard,
  getButton,
  getHomeEntry,
  getTiles,
  getToast,
  signInToLibrary,
  submitSignIn,
} from './support/actions';
import { DEVICES } from './support/devices';
import { expect, test } from './support/fixtures';
import { disconnectServer } from './support/network';

test('a bulk favorite made offline survives a restart and reaches a second device', async ({
  app,
  seededAccount,
  browser,
  baseURL,
}) => {
  const captures = await seededAccount.listRecords('capture');
  const newFavoriteCount = captures.filter(
    ({ inInbox, isFavorite }) => inInbox && !isFavorite,
  ).length;
  const expectedFavoriteCount = captures.filter(
    ({ inInbox, isFavorite }) => inInbox || isFavorite,
  ).length;
  const secondDevice = await browser.newPage({ baseURL, viewport: DEVICES.phone.viewport });
  await signInToLibrary(secondDevice, seededAccount);
  const badge = getButton(app, `Waiting to sync (${newFavoriteCount})`);

  const reconnect = await disconnectServer(app, seededAccount.serverUrl);
  await getHomeEntry(app, 'Inbox').click();
  await getButton(app, 'Select').click();
  await getButton(app, 'Select all').click();
  await getButton(app, 'Favorite').click();
  await expect(badge).toBeVisible();
  await app.reload();
  await expect(badge).toBeVisible();
  await reconnect();

  await expect(badge).toBeHidden();
  await expect(getHomeEntry(secondDevice, 'Favorites')).toHaveAccessibleName(
    `Favorites ${expectedFavoriteCount}`,
  );
  await secondDevice.close();
});

test('a signed-out device keeps its library readable and says why it cannot edit', async ({
  app,
  seededAccount,
}) => {
  await seededAccount.revokeAppSessions();
  await app.reload();

  await getButton(app, 'Browse saved copy').click();
  await getButton(app, 'New board').click();
  await expect(getToast(app)).toContainText('Sign in to your cloud account in system settings');

  await getHomeEntry(app, 'All').click();
  await expect(getTiles(app).first()).toBeVisible();
});

test('changes queued before a 401 are pushed when the same account signs in again', async ({
  app,
  seededAccount,
}) => {
  const reconnect = await disconnectServer(app, seededAccount.serverUrl);
  await createBoard(app, 'Made offline');
  await seededAccount.revokeAppSessions();
  await reconnect();

  await getButton(app, 'Sign in').click();
  await submitSignIn(app, seededAccount);

  await expect
    .poll(() => seededAccount.listRecords('board'))
    .toContainEqual(expect.objectContaining({ name: 'Made offline' }));
});

test('an edit that a newer one replaced is listed, and Retry applies it', async ({
  app,
  seededAccount,
}) => {
  const board = (await seededAccount.listRecords('board')).find(
    ({ name }) => name === 'Landscapes',
  )!;
  const reconnect = await disconnectServer(app, seededAccount.serverUrl);
  await getButton(app, 'Edit boards').click();
  await getButton(app, 'Options for Landscapes').click();
  await getButton(app, 'Rename board').click();
  await app.getByLabel('Board name').fill('From the phone');
  await getButton(app, 'Save').click();
  await expect(getButton(app, 'Options for From the phone')).toBeVisible();
  await seededAccount.pushEdits([
    { entity: 'board', entityId: board.id, op: 'update', payload: { name: 'From the desktop' } },
  ]);
  await reconnect();

  await getButton(getToast(app), 'Review').click();
  await expect(app.getByText('Renamed to “From the phone”')).toBeVisible();
  await getButton(app, /^Retry/).click();

  await expect
    .poll(() => seededAccount.listRecords('board'))
    .toContainEqual(expect.objectContaining({ name: 'From the phone' }));
});

test('discarding a queued change reverts it', async ({ app, seededAccount }) => {
  await disconnectServer(app, seededAccount.serverUrl);
  await createBoard(app, 'Second thoughts');

  await getButton(app, 'Waiting to sync (1)').click();
  await getButton(app, 'Discard: Second thoughts').click();
  await getButton(app.getByRole('dialog'), 'Discard').click();
  await expect(app.getByText('Everything is synced')).toBeVisible();

  await app.getByRole('tab', { name: 'Library' }).click();
  await expect(getHomeEntry(app, 'Moodboard')).toBeVisible();
  await expect(getHomeEntry(app, 'Second thoughts')).toBeHidden();
});
