import { getButton, getHomeEntry, getTiles } from '../support/actions';
import {
  listVisibleTiles,
  getTile,
  openGrid,
  scrollGrid,
  waitForThumbnails,
} from '../support/grid';
import { describeScreens, expect, test } from '../support/screens';
import { dragFinger, getCenter } from '../support/touch';

describeScreens(() => {
  test('grid', async ({ app, takeScreenshot }) => {
    await openGrid(app, 'All');
    await waitForThumbnails(app);
    await takeScreenshot('grid');

    const handle = await getCenter(app.getByRole('slider'));
    const target = { x: handle.x - 12, y: handle.y + 120 };
    await dragFinger(app, { ...target, y: handle.y }, target, {
      async beforeRelease() {
        await waitForThumbnails(app);
        await takeScreenshot('grid-scrubber');
      },
    });
  });

  test('selection while offline', async ({ app, takeScreenshot }) => {
    await openGrid(app, 'Mobile UI');
    await waitForThumbnails(app);
    await app.context().setOffline(true);
    await getButton(app, 'Select').click();
    await getButton(app, 'Select all').click();
    await getButton(app, 'Favorite').click();
    await expect(getButton(app, /^Waiting to sync/)).toBeVisible();
    await takeScreenshot('grid-offline');

    await getButton(app, 'Select').click();
    await scrollGrid(app, 70);
    for (const { title } of (await listVisibleTiles(app)).slice(0, 2)) {
      await getTile(app, title).click({ position: { x: 30, y: 40 } });
    }
    await takeScreenshot('grid-selection');

    await getButton(app, 'More actions').click();
    await takeScreenshot('grid-selection-menu');
  });

  test('links and an empty collection', async ({ app, seededAccount, takeScreenshot }) => {
    await openGrid(app, 'Links');
    await waitForThumbnails(app);
    await takeScreenshot('grid-links');

    const links = (await seededAccount.listRecords('capture')).filter(
      ({ kind }) => kind === 'link',
    );
    await seededAccount.pushEdits(
      links.map(({ id }) => ({ entity: 'capture', entityId: id, op: 'delete' })),
    );
    await expect(getTiles(app)).toHaveCount(0);
    await takeScreenshot('grid-empty');
  });

  test('a board that no longer exists', async ({ app, seededAccount, takeScreenshot }) => {
    await getHomeEntry(app, 'Landscapes').click();
    const board = (await seededAccount.listRecords('board')).find(
      ({ name }) => name === 'Landscapes',
    );
    await seededAccount.pushEdits([{ entity: 'board', entityId: board!.id, op: 'delete' }]);
    await expect(app.getByText('This board is gone')).toBeVisible();
    await takeScreenshot('grid-missing-board');
  });
});
