import {
  createBoard,
  getButton,
  getHomeEntry,
  getToast,
  openTab,
  signInToLibrary,
} from './support/actions';
import { expect, test } from './support/fixtures';
import { disconnectServer } from './support/network';

test('the chosen theme survives a restart', async ({ app }) => {
  await openTab(app, 'Settings');
  await app.getByRole('radio', { name: 'Black' }).click();

  await app.reload();

  await expect(app.getByRole('radio', { name: 'Black' })).toBeChecked();
  await expect(app.locator('body')).toHaveCSS('background-color', 'rgb(0, 0, 0)');
});

test('revoking another device signs it out', async ({ app, seededAccount }) => {
  await openTab(app, 'Settings');
  await getButton(app, 'Signed-in devices').click();

  await getButton(app, 'Revoke Studio desktop').click();
  await getButton(app.getByRole('dialog'), 'Revoke').click();

  await expect(getToast(app)).toHaveText('Studio desktop is signed out');
  await expect(seededAccount.api.getLibrary()).rejects.toMatchObject({ kind: 'unauthorized' });
});

test('Clear cache frees the storage that images use', async ({ app, seededAccount }) => {
  await openTab(app, 'Settings');
  await expect(app.getByText(/^[\d.]+ [kM]B$/)).toBeVisible();
  await disconnectServer(app, seededAccount.serverUrl);

  await getButton(app, 'Clear cache').click();
  await getButton(app.getByRole('dialog'), 'Clear cache').click();

  await expect(app.getByText('0 B', { exact: true })).toBeVisible();
});

test('signing out revokes the session', async ({ app, seededAccount }) => {
  await openTab(app, 'Settings');
  await getButton(app, 'Sign out').click();
  await getButton(app.getByRole('dialog'), 'Sign out').click();

  await expect(app.getByText('Not signed in')).toBeVisible();
  await expect.poll(() => seededAccount.api.listSessions()).toHaveLength(1);
});

test('signing out warns about unsynced changes, and then removes them', async ({
  app,
  seededAccount,
}) => {
  const reconnect = await disconnectServer(app, seededAccount.serverUrl);
  await createBoard(app, 'Never synced');
  await openTab(app, 'Settings');

  await getButton(app, 'Sign out').click();
  await expect(app.getByText('1 change hasn’t reached your server')).toBeVisible();
  await getButton(app, 'Sign out and lose changes').click();
  await expect(app.getByText('Not signed in')).toBeVisible();
  await reconnect();
  await signInToLibrary(app, seededAccount);

  await expect(getHomeEntry(app, 'Moodboard')).toBeVisible();
  await expect(getHomeEntry(app, 'Never synced')).toBeHidden();
});

test('the shared diagnostics log holds only times, event names, durations and error codes', async ({
  app,
  seededAccount,
}) => {
  await openTab(app, 'Settings');
  const toggle = app.getByRole('switch', { name: 'Anonymous diagnostics' });
  await expect(toggle).not.toBeChecked();
  await toggle.click();
  await disconnectServer(app, seededAccount.serverUrl);
  await getButton(app, 'Sync now').click();

  await getButton(app, 'Diagnostics log').click();
  await expect(app.getByText('unreachable')).toBeVisible();
  await getButton(app, 'Share log').click();

  const [log] = await app.evaluate(() => window.device.sharedTexts);
  expect(log).toMatch(/^([\d:T-]+Z sync \d+ms( unreachable)?\n?)+$/);
});
