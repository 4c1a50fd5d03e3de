import type { Page } from '@playwright/test';

import {
  getButton,
  getHomeEntry,
  getTiles,
  getToast,
  openSampleLibrary,
  submitSignIn,
} from './support/actions';
import { expect, test as baseTest } from './support/fixtures';
import {
  createNewImage,
  getShareSheet,
  serveVideoSite,
  shareContent,
  toExternalImage,
  VIDEO,
} from './support/otherApps';
import type { ServerAccount } from './support/serverAccount';

const SIGN_IN_MESSAGE = 'Sign in to your cloud account in system settings';

// One empty board is all the library that these tests need, and syncs much faster than the sample.
const test = baseTest.extend({
  seededAccount: async ({ account }, use) => {
    const payload = { name: 'Moodboard', type: 'grid', syncEnabled: true, sortIndex: 0 } as const;
    await account.pushEdits([{ entity: 'board', entityId: 'moodboard', op: 'create', payload }]);
    await use(account);
  },
});

test.beforeEach(({ page }) => serveVideoSite(page));

function pollCaptures(account: ServerAccount) {
  return expect.poll(() => account.listRecords('capture'));
}

function getNewestTileImage(page: Page) {
  return getTiles(page).first().locator('img[src^="blob:"]').last();
}

test('acceptance 03: a shared video link appears in its board with a cover, and opens in its app', async ({
  app,
}) => {
  const sheet = await shareContent(app, { text: `Watch this: ${VIDEO.url}` });
  await sheet.getByRole('radio', { name: 'Moodboard' }).click();
  await getButton(sheet, 'Save').click();
  await expect(getToast(app)).toHaveText('Saved to Moodboard');

  await getHomeEntry(app, 'Moodboard').click();
  await expect(getTiles(app).first()).toHaveAccessibleName(new RegExp(`^${VIDEO.title}`));
  await expect(getNewestTileImage(app)).toBeVisible();

  await app.evaluate(() => window.device.installedSchemes.push('vimeo'));
  await getTiles(app).first().click();
  await getButton(app, /^Open/).click();
  await expect
    .poll(() => app.evaluate(() => window.device.openedUrls))
    .toEqual([{ url: 'vimeo://app.vimeo.com/videos/4815162', target: 'app' }]);
});

test('acceptance 04: a pasted image appears in Inbox, pending and with a palette', async ({
  app,
  seededAccount,
}) => {
  const bytes = await createNewImage('oranges');
  await app.evaluate(
    (image) => window.device.setClipboard({ images: [image] }),
    toExternalImage(bytes, null),
  );
  await getHomeEntry(app, 'All').click();
  await expect(getButton(app, 'Paste image')).toBeVisible();
  expect(await app.evaluate(() => window.device.clipboardReadCount)).toBe(0);

  await getButton(app, 'Paste image').click();

  await expect(getToast(app)).toHaveText('Saved to Inbox');
  await pollCaptures(seededAccount).toMatchObject([
    {
      inInbox: true,
      processingState: 'pending',
      palette: expect.arrayContaining([expect.anything()]),
    },
  ]);
});

test('acceptance 12: sharing while signed out is refused with the sign-in message', async ({
  app,
  seededAccount,
}) => {
  await seededAccount.revokeAppSessions();
  await app.reload();
  await expect(getButton(app, 'Try sample library')).toBeVisible();

  const sheet = await shareContent(app, { text: VIDEO.url });

  await expect(sheet.getByText(SIGN_IN_MESSAGE)).toBeVisible();
  await expect(getButton(sheet, 'Save')).toHaveCount(0);
});

test('a share that starts the app before the first sign-in waits for it', async ({
  page,
  account,
}) => {
  await page.goto('/');
  await page.waitForFunction(() => window.device);
  await page.evaluate((text) => window.device.shareOnNextLaunch({ text }), VIDEO.url);
  await page.reload();

  await getButton(getShareSheet(page), 'Sign in').click();
  await submitSignIn(page, account);
  await getButton(getShareSheet(page), 'Save').click();

  await pollCaptures(account).toMatchObject([{ sourceUrl: VIDEO.url }]);
});

test('the sample library explains why it cannot save', async ({ page }) => {
  await openSampleLibrary(page);

  const sheet = await shareContent(page, { text: VIDEO.url });

  await expect(sheet.getByText('The sample library is read-only.')).toBeVisible();
});

test('shares from before and after a kill are each saved once', async ({ app, seededAccount }) => {
  const [first, second] = await Promise.all(['dunes', 'pool'].map(createNewImage));
  const sheet = await shareContent(app, { images: [toExternalImage(first!, 'Shared A.jpg')] });
  await expect(sheet.getByRole('img', { name: 'Shared A.jpg' })).toBeVisible();
  await app.evaluate(
    (image) => window.device.shareOnNextLaunch({ images: [image] }),
    toExternalImage(second!, 'Shared B.jpg'),
  );
  await app.reload();

  for (const name of ['Shared B.jpg', 'Shared A.jpg']) {
    await expect(sheet.getByRole('img', { name })).toBeVisible();
    await getButton(sheet, 'Save').click();
  }

  await expect(sheet).toHaveCount(0);
  await pollCaptures(seededAccount).toMatchObject([{ title: 'Shared A' }, { title: 'Shared B' }]);
});

test('a dismissed share comes back with Undo', async ({ app }) => {
  const sheet = await shareContent(app, { text: VIDEO.url });
  await getButton(sheet, 'Close').click();

  await getButton(getToast(app), 'Undo').click();

  await expect(sheet.getByText(VIDEO.title)).toBeVisible();
});

test('a tag that was typed but not confirmed is saved too', async ({ app, seededAccount }) => {
  const sheet = await shareContent(app, { text: VIDEO.url });
  await getButton(sheet, 'Add tag').click();
  await sheet.getByLabel('Tag name').fill('still water');
  await sheet.getByLabel('Tag name').press('Enter');
  await sheet.getByLabel('Tag name').fill('reflections');

  await getButton(sheet, 'Save').click();

  await pollCaptures(seededAccount).toMatchObject([
    { tagIds: [expect.any(String), expect.any(String)] },
  ]);
});

test('an image shared offline shows at once, and is uploaded unchanged on reconnection', async ({
  app,
  context,
  seededAccount,
}) => {
  const bytes = await createNewImage('aurora');
  await getHomeEntry(app, 'Inbox').click();
  await context.setOffline(true);
  await getButton(
    await shareContent(app, { images: [toExternalImage(bytes, 'Offline.jpg')] }),
    'Save',
  ).click();
  await expect(getTiles(app).first()).toHaveAccessibleName(/^Offline/);
  await expect(getNewestTileImage(app)).toBeVisible();

  await context.setOffline(false);

  await pollCaptures(seededAccount).toHaveLength(1);
  const [capture] = await seededAccount.listRecords('capture');
  expect(bytes.equals(await seededAccount.api.downloadAsset(capture!.assetRef!))).toBe(true);
});

test('a link shared offline gets its cover on reconnection', async ({
  app,
  context,
  seededAccount,
}) => {
  await context.setOffline(true);
  await getButton(await shareContent(app, { text: VIDEO.url }), 'Save').click();
  await expect(getToast(app)).toHaveText('Saved to Inbox. Waiting to sync.');
  await getHomeEntry(app, 'Inbox').click();
  await expect(getTiles(app)).toContainText('vimeo.com');

  await context.setOffline(false);

  await expect(getNewestTileImage(app)).toBeVisible();
  await pollCaptures(seededAccount).toMatchObject([
    { title: VIDEO.title, assetRef: expect.any(String) },
  ]);
});

test('Add from Photos saves the images into the open board, and names the file that it rejects', async ({
  app,
}) => {
  await getHomeEntry(app, 'Moodboard').click();
  await getButton(app, 'Add captures').click();
  const chooser = app.waitForEvent('filechooser');
  await getButton(app, /^Add from Photos/).click();

  await (
    await chooser
  ).setFiles([
    { name: 'a.jpg', mimeType: 'image/jpeg', buffer: await createNewImage('dunes') },
    { name: 'brief.pdf', mimeType: 'application/pdf', buffer: Buffer.from('%PDF-1.7') },
    { name: 'b.jpg', mimeType: 'image/jpeg', buffer: await createNewImage('pool') },
  ]);

  await expect(getToast(app)).toHaveText('Saved 2 captures to Moodboard');
  await expect(app.getByRole('alert').filter({ hasText: 'brief.pdf' })).toContainText(
    'Not a supported format',
  );
});

test('shared text without a link says so', async ({ app }) => {
  const sheet = await shareContent(app, { text: 'NOTE: call back' });

  await expect(sheet.getByText('No link or image')).toBeVisible();
});
