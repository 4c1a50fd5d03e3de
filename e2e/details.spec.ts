import type { Page } from '@playwright/test';

import type { Capture } from '@/api/records';

import { getButton, getToast } from './support/actions';
import { expect, test } from './support/fixtures';
import type { ServerAccount } from './support/serverAccount';
import { pressAndHold } from './support/touch';
import { expectPage, findCapture, openFirstTile, signInWithCaptures } from './support/viewer';

async function openDetails(page: Page, account: ServerAccount, fields: Partial<Capture> = {}) {
  await signInWithCaptures(page, account, [{ title: 'Poster', ...fields }]);
  await openFirstTile(page, 'All');
  await getButton(page, 'Info').click();
  const details = page.getByRole('region', { name: 'Details' });
  await getButton(details, 'Edit title').hover();
  return details;
}

function readClipboardText(page: Page) {
  return page.evaluate(() => window.device.getClipboard().text);
}

test('acceptance 10: a tag edited offline shows "Waiting to sync (1)" until it has synced', async ({
  page,
  context,
  account,
}) => {
  const details = await openDetails(page, account);
  await context.setOffline(true);

  await getButton(details, 'Add tag').click();
  await details.getByLabel('Tag name').fill('Swiss');
  await details.getByLabel('Tag name').press('Enter');

  await expect(details.getByText('Waiting to sync (1)')).toBeVisible();
  expect(await account.listRecords('tag')).toEqual([]);

  await context.setOffline(false);

  await expect(page.getByText(/Waiting to sync/)).toHaveCount(0);
  const [tag] = await account.listRecords('tag');
  expect(tag?.name).toBe('Swiss');
  expect((await findCapture(account, 'Poster')).tagIds).toEqual([tag?.id]);
});

test('an edited title shows in the viewer and reaches the desktop', async ({ page, account }) => {
  const details = await openDetails(page, account);

  await getButton(details, 'Edit title').click();
  await page.getByRole('textbox', { name: 'Title' }).fill('Jazz poster');
  await getButton(page, 'Save').click();

  await expectPage(page, 'Jazz poster', '1 of 1');
  await expect.poll(() => account.listRecords('capture')).toMatchObject([{ title: 'Jazz poster' }]);
});

test('a long press on a color copies its hex value, and a tap searches for it', async ({
  page,
  account,
}) => {
  const details = await openDetails(page, account, { palette: [{ hex: '#e02020', weight: 1 }] });
  const color = getButton(details, 'Search for red, #E02020');

  await pressAndHold(color);
  await expect(getToast(page)).toContainText('#E02020 copied');
  expect(await readClipboardText(page)).toBe('#E02020');

  await color.click();
  await expect(page).toHaveURL(/\/search\?.*colors=e02020/);
});

test('recognized text replaces the pending notice when it arrives, and can be copied', async ({
  page,
  account,
}) => {
  const details = await openDetails(page, account, { processingState: 'pending' });
  await expect(details.getByText('Text recognition pending on desktop')).toBeVisible();

  const { id } = await findCapture(account, 'Poster');
  const payload = { ocrText: 'Harbor\nJazz Nights', processingState: 'processed' } as const;
  await account.pushEdits([{ entity: 'capture', entityId: id, op: 'update', payload }]);
  await getButton(details, 'Copy recognized text').click();

  await expect.poll(() => readClipboardText(page)).toBe(payload.ocrText);
});
