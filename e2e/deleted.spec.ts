import { getButton, getHomeEntry, signInToLibrary } from './support/actions';
import { expect, test } from './support/fixtures';
import { createColorTable, signInWithCaptures, uploadCapture } from './support/viewer';

test('Restore brings back a capture that this device has never held', async ({ page, account }) => {
  const bytes = await createColorTable(80, 60, [['#e02020']]);
  await uploadCapture(account, bytes, { title: 'Kept' });
  const { id } = await uploadCapture(account, bytes, { title: 'Poster' });
  await account.pushEdits([{ entity: 'capture', entityId: id, op: 'delete' }]);
  await signInToLibrary(page, account);
  await getButton(page, 'Recently deleted').click();
  await expect(page.getByText('30 days left')).toBeVisible();

  await getButton(page, 'Restore Poster').click();

  await expect(page.getByText('Nothing deleted')).toBeVisible();
  await expect.poll(() => account.listRecords('capture')).toHaveLength(2);
  await getButton(page, 'Back').click();
  await expect(getHomeEntry(page, 'All')).toHaveAccessibleName(/ 2$/);
});

test('a list that failed to load can be requested again', async ({ page, account }) => {
  await signInWithCaptures(page, account, [{ title: 'Kept' }]);
  await page.route('**/deleted-captures*', (route) => route.abort());
  await getButton(page, 'Recently deleted').click();
  await expect(page.getByText('Couldn’t load this list')).toBeVisible();
  await page.unrouteAll();

  await getButton(page, 'Try again').click();

  await expect(page.getByText('Nothing deleted')).toBeVisible();
});
