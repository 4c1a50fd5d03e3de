import type { Page } from '@playwright/test';
import { addDays } from 'date-fns';

import { getButton, getHomeEntry, getTiles, openTab, signInToLibrary } from './support/actions';
import { DEVICES } from './support/devices';
import { test as baseTest, expect } from './support/fixtures';
import { addCaptures, getTile, listVisibleTiles, openGrid, scrollGrid } from './support/grid';
import { dragFinger, getCenter } from './support/touch';
import { closeViewer } from './support/viewer';

const ARCHIVE_SIZE = 900;

const test = baseTest.extend<{ archive: Page }>({
  /** The grid of All, which ends with one capture for each day from 1 January 2020. */
  archive: async ({ page, seededAccount }, use) => {
    await addCaptures(
      seededAccount,
      Array.from({ length: ARCHIVE_SIZE }, (_, index) => ({
        title: `Day ${index}`,
        createdAt: addDays(new Date(2020, 0, 1, 12), index),
      })),
    );
    await signInToLibrary(page, seededAccount);
    await openGrid(page, 'All');
    await use(page);
  },
});

async function listVisibleTitles(page: Page): Promise<string[]> {
  return (await listVisibleTiles(page)).map(({ title }) => title);
}

async function dragScrubber(page: Page, distance: number, beforeRelease?: () => Promise<void>) {
  await scrollGrid(page, 1);
  await expect(page.getByTestId('scrubber-month')).toBeVisible();
  const { y } = await getCenter(page.getByRole('slider'));
  const x = DEVICES.phone.viewport.width - 10;
  await dragFinger(page, { x, y }, { x, y: y + distance }, { beforeRelease, stepCount: 4 });
}

/** Scrolls in steps, and checks that each step moves the tiles by exactly that step. */
async function expectSteadyScrolling(page: Page, step: number, stepCount: number) {
  for (let index = 0; index < stepCount; index += 1) {
    const tiles = await listVisibleTiles(page);
    const tile = (step > 0 ? tiles.at(-1) : tiles[0])!;
    await scrollGrid(page, step);
    await expect.poll(() => listVisibleTiles(page)).toContainEqual({ ...tile, y: tile.y - step });
  }
}

test('the scrubber shows the month and jumps to the oldest capture', async ({ archive }) => {
  await dragScrubber(archive, 650, async () => {
    await expect(archive.getByTestId('scrubber-month')).toHaveText('Jan 2020');
  });

  await expect(getTile(archive, 'Day 0')).toBeInViewport();
  expect(await getTiles(archive).count()).toBeLessThan(80);
});

test('no tile moves while pages are added below', async ({ archive }) => {
  await scrollGrid(archive, 2000);

  await expectSteadyScrolling(archive, 450, 9);
});

test('no tile moves while pages are added above, after a jump', async ({ archive }) => {
  await dragScrubber(archive, 300);
  await expect.poll(async () => (await listVisibleTitles(archive))[0]).toMatch(/^Day [345]\d\d$/);
  await expect(archive.getByTestId('scrubber-month')).toBeHidden();

  await expectSteadyScrolling(archive, -450, 14);
});

test('tapping the active tab returns to the top, and then to the home', async ({ archive }) => {
  const topTiles = await listVisibleTiles(archive);
  await dragScrubber(archive, 300);
  await expect.poll(async () => (await listVisibleTitles(archive))[0]).toMatch(/^Day /);

  await openTab(archive, 'Library');
  await expect.poll(() => listVisibleTiles(archive)).toEqual(topTiles);

  await openTab(archive, 'Library');
  await expect(getHomeEntry(archive, 'Inbox')).toBeVisible();
});

test('sorting by oldest starts with the oldest capture', async ({ archive }) => {
  await getButton(archive, 'Sort').click();
  await archive.getByRole('radio', { name: 'Oldest first' }).click();

  await expect
    .poll(async () => (await listVisibleTitles(archive)).slice(0, 3))
    .toEqual(['Day 0', 'Day 1', 'Day 2']);
});

test('the position survives the viewer and a tab switch', async ({ app }) => {
  await openGrid(app, 'All');
  await scrollGrid(app, 1200);
  const tiles = await listVisibleTiles(app);

  await getTile(app, tiles[4]!.title).click();
  await closeViewer(app);
  await openTab(app, 'Settings');
  await expect(app.getByRole('heading', { name: 'Settings' })).toBeVisible();
  await openTab(app, 'Library');

  await expect.poll(() => listVisibleTiles(app)).toEqual(tiles);
});

test('synced captures move no tile, and appear at the top', async ({ app, seededAccount }) => {
  await openGrid(app, 'All');
  await scrollGrid(app, 1200);
  const tiles = await listVisibleTiles(app);

  await addCaptures(seededAccount, [{ title: 'Arrival', createdAt: new Date() }]);
  await expect(getButton(app, '1 more above')).toBeVisible();
  expect(await listVisibleTiles(app)).toEqual(tiles);

  await scrollGrid(app, -1200);
  await expect.poll(async () => (await listVisibleTitles(app))[0]).toBe('Arrival');
});

test('rotation keeps the top capture in view', async ({ app }) => {
  await openGrid(app, 'All');
  await scrollGrid(app, 1200);
  const [topTitle] = await listVisibleTitles(app);

  await app.setViewportSize(DEVICES.phoneLandscape.viewport);

  await expect.poll(async () => (await listVisibleTiles(app))[0]?.width).toBeGreaterThan(200);
  await expect(getTile(app, topTitle!)).toBeInViewport();
});
