import { readFile } from 'node:fs/promises';

import sharp from 'sharp';

import { buildBoard } from '../dev/fixtures/records';
import {
  getButton,
  getHomeEntry,
  getTiles,
  getToast,
  openSampleLibrary,
  signInToLibrary,
} from './support/actions';
import { DEVICES } from './support/devices';
import { expect, test } from './support/fixtures';
import {
  closeViewer,
  createColorTable,
  expectPage,
  findCapture,
  openFirstTile,
  signInWithCaptures,
  swipePage,
  uploadCapture,
} from './support/viewer';

const THREE_CAPTURES = [{ title: 'First' }, { title: 'Second' }, { title: 'Third' }];

test('acceptance 05: a capture favorited in the viewer appears in Favorites and reaches the desktop', async ({
  page,
  account,
}) => {
  await signInWithCaptures(page, account, THREE_CAPTURES);
  await openFirstTile(page, 'All');

  await getButton(page, 'Favorite').click();

  await expect(getButton(page, 'Remove from Favorites')).toBeVisible();
  await expect.poll(() => findCapture(account, 'First')).toMatchObject({ isFavorite: true });
  await closeViewer(page);
  await getButton(page, 'Back').click();
  await getHomeEntry(page, 'Favorites').click();
  await expect(getTiles(page)).toHaveCount(1);
  await expect(getTiles(page)).toHaveAccessibleName(/^First/);
});

test('acceptance 06: a capture moved from board A to board B leaves A and Inbox', async ({
  page,
  account,
}) => {
  await account.pushEdits(
    ['A', 'B', 'C'].map((id) => ({
      entity: 'board',
      entityId: id,
      op: 'create',
      payload: buildBoard(id, { name: `Board ${id}` }),
    })),
  );
  await signInWithCaptures(page, account, [{ title: 'Poster', boardIds: ['A', 'C'] }]);
  await openFirstTile(page, 'Board A');

  await getButton(page, 'Move to board').click();
  await getButton(page.getByRole('dialog', { name: 'Move to board' }), /^Board B/).click();

  await expect(getToast(page)).toContainText('Moved to Board B');
  await expect
    .poll(async () => {
      const { boardIds, inInbox } = await findCapture(account, 'Poster');
      return { boardIds: boardIds.sort(), inInbox };
    })
    .toEqual({ boardIds: ['B', 'C'], inInbox: false });
  await closeViewer(page);
  await expect(getTiles(page)).toHaveCount(0);
  await getButton(page, 'Back').click();
  await expect(getHomeEntry(page, 'Inbox')).toHaveAccessibleName(/ 0\b/);
  await expect(getHomeEntry(page, 'Board B')).toHaveAccessibleName(/ 1\b/);
});

test('a capture that leaves its list stays on screen, between the same neighbors', async ({
  page,
  account,
}) => {
  await signInWithCaptures(
    page,
    account,
    THREE_CAPTURES.map((fields) => ({ ...fields, isFavorite: true })),
  );
  await openFirstTile(page, 'Favorites');
  await swipePage(page, 1);
  await expectPage(page, 'Second', '2 of 3');

  await getButton(page, 'Remove from Favorites').click();

  await expect(getButton(page, 'Favorite')).toBeVisible();
  await expectPage(page, 'Second', '2 of 3');
  await swipePage(page, 1);
  await expectPage(page, 'Third', '2 of 2');
});

test('Share exports the original bytes under the title', async ({ page, account }) => {
  const bytes = await sharp(await createColorTable(300, 200, [['#e02020']]))
    .jpeg()
    .toBuffer();
  await uploadCapture(account, bytes, { title: 'Poster: A/B test' });
  await signInToLibrary(page, account);
  await openFirstTile(page, 'All');

  const downloadEvent = page.waitForEvent('download');
  await getButton(page, 'Share').click();

  expect(await readFile(await (await downloadEvent).path())).toEqual(bytes);
  expect(await page.evaluate(() => window.device.sharedFiles)).toMatchObject([
    { fileName: 'Poster A B test.jpg', mimeType: 'image/jpeg' },
  ]);
});

test('a link without a cover shows its domain and opens in the browser', async ({
  page,
  account,
}) => {
  const sourceUrl = 'https://type.example.test/notes';
  const noCover = { assetRef: null, thumbRef: null, width: 0, height: 0 };
  await signInWithCaptures(page, account, [
    { kind: 'link', sourceUrl, siteDomain: 'type.example.test', ...noCover },
  ]);
  await openFirstTile(page, 'Links');
  await expect(page.getByTestId('viewer-image')).toContainText('type.example.test');

  await getButton(page, 'Open type.example.test').click();

  await expect
    .poll(() => page.evaluate(() => window.device.openedUrls))
    .toEqual([{ url: sourceUrl, target: 'browser' }]);
});

test('Delete moves on to the next capture, and Undo returns to the deleted one', async ({
  page,
  account,
}) => {
  await signInWithCaptures(page, account, THREE_CAPTURES);
  await openFirstTile(page, 'All');

  await getButton(page, 'More').click();
  await getButton(page, 'Delete').click();
  await expectPage(page, 'Second', '1 of 2');

  await getButton(page, 'Undo').click();
  await expectPage(page, 'First', '1 of 3');
});

test('a capture deleted on another device gives way to a notice', async ({ page, account }) => {
  await signInWithCaptures(page, account, THREE_CAPTURES);
  await openFirstTile(page, 'All');

  const { id } = await findCapture(account, 'First');
  await account.pushEdits([{ entity: 'capture', entityId: id, op: 'delete' }]);

  await expectPage(page, 'This capture was deleted', '1 of 3');
  await expect(getButton(page, 'Share')).toBeHidden();
  await swipePage(page, 1);
  await expectPage(page, 'Second', '1 of 2');
});

test('the sample is labeled, copies an image and explains why it cannot be edited', async ({
  page,
}) => {
  await openSampleLibrary(page);
  await openFirstTile(page, 'Landscapes');
  await expect(
    page.getByTestId('viewer-controls').getByText('Sample', { exact: true }),
  ).toBeVisible();

  await getButton(page, 'Copy').click();
  await expect(getToast(page)).toContainText('Image copied');
  expect(await page.evaluate(() => window.device.getClipboard().images)).toHaveLength(1);

  await getButton(page, 'Move to board').click();
  await expect(getToast(page)).toContainText('The sample library is read-only');
});

test.describe('tablet', () => {
  test.use(DEVICES.tablet);

  test('the details panel follows the arrows from capture to capture', async ({
    page,
    account,
  }) => {
    await signInWithCaptures(page, account, THREE_CAPTURES);
    await openFirstTile(page, 'All');
    await getButton(page, 'Info').click();

    await getButton(page, 'Next capture').click();

    await expectPage(page, 'Second', '2 of 3');
    const panel = page.getByRole('region', { name: 'Details' });
    await expect(panel.getByRole('heading', { name: 'Second' })).toBeVisible();
  });
});
