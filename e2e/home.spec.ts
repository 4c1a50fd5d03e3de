import { getButton, getHomeEntry, getTiles } from './support/actions';
import { DEVICES } from './support/devices';
import { expect, test } from './support/fixtures';

test('acceptance 02: after the first sync, the home lists every collection and board with its count', async ({
  app,
  seededAccount,
}) => {
  const captures = await seededAccount.listRecords('capture');
  const boards = await seededAccount.listRecords('board');
  const expectedCounts = {
    Inbox: captures.filter((capture) => capture.inInbox).length,
    All: captures.length,
    Favorites: captures.filter((capture) => capture.isFavorite).length,
    Links: captures.filter((capture) => capture.kind === 'link').length,
    ...Object.fromEntries(
      boards.map(({ id, name }) => [
        name,
        captures.filter(({ boardIds }) => boardIds.includes(id)).length,
      ]),
    ),
  };

  expect(boards).toHaveLength(3);
  for (const [name, count] of Object.entries(expectedCounts)) {
    await expect(getHomeEntry(app, name)).toHaveAccessibleName(
      new RegExp(` ${count}( captures)?$`),
    );
  }
});

test('a board that the desktop stops syncing leaves the home', async ({ app, seededAccount }) => {
  const board = (await seededAccount.listRecords('board')).find(
    ({ name }) => name === 'Landscapes',
  )!;
  await expect(getHomeEntry(app, 'Landscapes')).toBeVisible();

  await seededAccount.pushEdits([
    { entity: 'board', entityId: board.id, op: 'update', payload: { syncEnabled: false } },
  ]);

  await expect(getHomeEntry(app, 'Landscapes')).toBeHidden();
});

test('Back from a collection returns to the home', async ({ app }) => {
  await getHomeEntry(app, 'Inbox').click();
  await expect(getTiles(app).first()).toBeVisible();

  await getButton(app, 'Back').click();

  await expect(getHomeEntry(app, 'Favorites')).toBeVisible();
});

test.describe('tablet in portrait', () => {
  test.use(DEVICES.tabletPortrait);

  test('the sidebar collapses and comes back', async ({ app }) => {
    await getButton(app, 'Hide sidebar').click();
    await expect(getHomeEntry(app, 'Inbox')).toBeHidden();

    await getButton(app, 'Show sidebar').click();
    await expect(getHomeEntry(app, 'Inbox')).toBeVisible();
  });
});
