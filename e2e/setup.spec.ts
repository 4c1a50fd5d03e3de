import type { Page } from '@playwright/test';
import getPort from 'get-port';

import { seedSampleLibrary } from '../dev/seed';
import {
  getButton,
  getHomeEntry,
  getTiles,
  getToast,
  openSampleLibrary,
  openTab,
  submitSignIn,
} from './support/actions';
import { expect, test } from './support/fixtures';
import type { ServerAccount } from './support/serverAccount';

async function signInWithoutLibrary(page: Page, account: ServerAccount) {
  await page.goto('/');
  await getButton(page, 'Sign in').click();
  await submitSignIn(page, account);
  await expect(page.getByText('No library yet')).toBeVisible();
}

test('acceptance 01: without a library the Setup guide shows, and opens the read-only sample', async ({
  page,
  account,
}) => {
  await signInWithoutLibrary(page, account);
  await expect(page.getByText('Install the desktop app')).toBeVisible();

  await getButton(page, 'Try sample library').click();
  await expect(page.getByText('Sample', { exact: true })).toBeVisible();
  await getButton(page, 'New board').click();

  await expect(getToast(page)).toContainText('The sample library is read-only');
  expect(await account.api.getLibrary()).toEqual({ libraryFound: false });
});

test('the Setup guide continues by itself when the first record arrives', async ({
  page,
  account,
}) => {
  await signInWithoutLibrary(page, account);

  await seedSampleLibrary(account);

  await expect(getHomeEntry(page, 'Inbox')).toBeVisible();
});

test('the Setup guide gives the desktop command for this server and account', async ({
  page,
  account,
}) => {
  await signInWithoutLibrary(page, account);

  await getButton(page, 'Show how to run the desktop app').click();
  await getButton(page, 'Copy command').click();

  await expect
    .poll(() => page.evaluate(() => window.device.getClipboard().text))
    .toContain(`--server "${account.serverUrl}" --email "${account.email}"`);
});

test('browsing and searching the sample makes no request, even when signed in', async ({
  page,
  account,
  baseURL,
}) => {
  await signInWithoutLibrary(page, account);
  await getButton(page, 'Try sample library').click();
  await expect(getHomeEntry(page, 'All')).toBeVisible();
  const requestedUrls: string[] = [];
  page.on('request', (request) => requestedUrls.push(request.url()));
  page.on('websocket', (socket) => requestedUrls.push(socket.url()));

  await page.reload();
  await getHomeEntry(page, 'Links').click();
  await expect(getTiles(page).first()).toBeVisible();
  await openTab(page, 'Search');
  await page.getByTestId('search-input').fill('cardamom');
  await expect(getButton(page, /^Recipe detail/)).toBeVisible();

  const previewHost = new URL(baseURL!).host;
  expect(
    requestedUrls.filter((url) => !url.includes(previewHost) && !url.startsWith('data:')),
  ).toEqual([]);
});

test('exiting the sample returns to the Setup guide, also after a restart', async ({ page }) => {
  await openSampleLibrary(page);
  await openTab(page, 'Settings');

  await getButton(page, 'Exit sample library').click();
  await expect(page.getByText('Not signed in')).toBeVisible();
  await page.reload();

  await expect(page.getByText('Not signed in')).toBeVisible();
});

test('signing in from the sample opens the library of the account', async ({
  page,
  seededAccount,
}) => {
  await openSampleLibrary(page);
  await getButton(page, 'New board').click();
  await getButton(getToast(page), 'Sign in').click();

  await submitSignIn(page, seededAccount);

  await expect(page.getByText('Synced just now')).toBeVisible();
  await expect(page.getByText('Sample', { exact: true })).toBeHidden();
});

test.describe('sign-in', () => {
  test.beforeEach(({ page }) => page.goto('/sign-in'));

  test('names an unreachable address', async ({ page, account }) => {
    await submitSignIn(page, { ...account, serverUrl: `http://127.0.0.1:${await getPort()}` });
    await expect(page.getByText('Can’t reach this address')).toBeVisible();
  });

  test('names a host that is not a Tearsheet server', async ({ page, account, baseURL }) => {
    await submitSignIn(page, { ...account, serverUrl: baseURL! });
    await expect(page.getByText('it isn’t a Tearsheet server')).toBeVisible();
  });

  test('names wrong credentials', async ({ page, account }) => {
    await submitSignIn(page, { ...account, password: 'not the password' });
    await expect(page.getByText('Wrong email or password.')).toBeVisible();
  });

  test('accepts an email with capitals and a trailing space', async ({ page, account }) => {
    await submitSignIn(page, { ...account, email: `${account.email.toUpperCase()} ` });
    await expect(page.getByText('No library yet')).toBeVisible();
  });
});

test("Sign in on a toast closes the sample's viewer, and leads to the account's library", async ({
  page,
  seededAccount,
}) => {
  await openSampleLibrary(page);
  await getHomeEntry(page, 'Inbox').click();
  await getTiles(page).first().click();
  await getButton(page, 'Move to board').click();

  await getButton(getToast(page), 'Sign in').click();
  await expect(page.getByTestId('viewer-controls')).toHaveCount(0);
  await submitSignIn(page, seededAccount);

  await expect(page.getByText('Synced just now')).toBeVisible();
});
