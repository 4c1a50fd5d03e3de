import type { Page } from '@playwright/test';

import { getButton, getHomeEntry, getToast } from './support/actions';
import { DEVICES } from './support/devices';
import { expect, test } from './support/fixtures';
import type { ServerAccount } from './support/serverAccount';
import { dragFinger, getCenter } from './support/touch';

async function listBoardNames(account: ServerAccount) {
  const boards = await account.listRecords('board');
  return boards.sort((first, second) => first.sortIndex - second.sortIndex).map(({ name }) => name);
}

async function chooseBoardAction(page: Page, boardName: string, action: string | RegExp) {
  await getButton(page, 'Edit boards').click();
  await getButton(page, `Options for ${boardName}`).click();
  await getButton(page, action).click();
}

test('a board created on the phone is a synced grid', async ({ app, seededAccount }) => {
  await getButton(app, 'New board').click();
  await app.getByLabel('Board name').fill('  Packaging  ');
  await expect(app.getByRole('radio')).toHaveCount(0);
  await getButton(app, 'Create board').click();

  await expect
    .poll(() => seededAccount.listRecords('board'))
    .toContainEqual(
      expect.objectContaining({ name: 'Packaging', type: 'grid', syncEnabled: true }),
    );
});

test('a name of 81 characters is refused and stays in the field', async ({ app }) => {
  await getButton(app, 'New board').click();
  await app.getByLabel('Board name').fill('x'.repeat(81));
  await getButton(app, 'Create board').click();

  await expect(app.getByText('Use 80 characters or fewer.')).toBeVisible();
  await expect(app.getByLabel('Board name')).toHaveValue('x'.repeat(81));
});

test('renaming a board reaches the server', async ({ app, seededAccount }) => {
  await chooseBoardAction(app, 'Mobile UI', 'Rename board');
  await app.getByLabel('Board name').fill('Apps');
  await getButton(app, 'Save').click();

  await expect
    .poll(() => listBoardNames(seededAccount))
    .toEqual(['Moodboard', 'Apps', 'Landscapes']);
});

test('Move up reorders boards', async ({ app, seededAccount }) => {
  await chooseBoardAction(app, 'Landscapes', 'Move up');

  await expect
    .poll(() => listBoardNames(seededAccount))
    .toEqual(['Moodboard', 'Landscapes', 'Mobile UI']);
});

test('dragging a handle reorders boards', async ({ app, seededAccount }) => {
  await getButton(app, 'Edit boards').click();
  const handles = app.getByTestId('reorder-handle');

  await dragFinger(app, await getCenter(handles.first()), await getCenter(handles.last()));

  await expect
    .poll(() => listBoardNames(seededAccount))
    .toEqual(['Mobile UI', 'Landscapes', 'Moodboard']);
});

test('deleting a board keeps its captures', async ({ app, seededAccount }) => {
  const captureCount = (await seededAccount.listRecords('capture')).length;

  await chooseBoardAction(app, 'Landscapes', /^Delete board/);

  await expect.poll(() => listBoardNames(seededAccount)).toEqual(['Moodboard', 'Mobile UI']);
  expect(await seededAccount.listRecords('capture')).toHaveLength(captureCount);
});

test('Undo brings a deleted board back with its captures', async ({ app }) => {
  const label = await getHomeEntry(app, 'Landscapes').getAttribute('aria-label');
  await chooseBoardAction(app, 'Landscapes', /^Delete board/);

  await getButton(getToast(app), 'Undo').click();
  await getButton(app, 'Back').click();

  await expect(getHomeEntry(app, 'Landscapes')).toHaveAccessibleName(label!);
});

test.describe('tablet', () => {
  test.use(DEVICES.tablet);

  test('a new board can be a canvas', async ({ app, seededAccount }) => {
    await getButton(app, 'New board').click();
    await app.getByLabel('Board name').fill('Spring');
    await app.getByRole('radio', { name: /^Canvas/ }).click();
    await getButton(app, 'Create board').click();

    await expect
      .poll(() => seededAccount.listRecords('board'))
      .toContainEqual(expect.objectContaining({ name: 'Spring', type: 'canvas' }));
  });
});
