import { randomUUID } from 'node:crypto';

import { expect, type Locator, type Page } from '@playwright/test';

import type { Rect } from '@/utils/geometry';

import { getHomeEntry, getTiles } from './actions';
import { createCaptureEdit } from './search';
import type { ServerAccount } from './serverAccount';

interface TileFrame extends Rect {
  title: string;
}

export async function openGrid(page: Page, name: string): Promise<void> {
  await getHomeEntry(page, name).click();
  await expect(page.getByRole('heading', { name, exact: true })).toBeVisible();
  await expect(getTiles(page).first()).toBeVisible();
}

export async function waitForThumbnails(page: Page): Promise<void> {
  await expect(getGrid(page).getByTestId('image-loading')).toHaveCount(0, { timeout: 60_000 });
}

export function getGrid(page: Page): Locator {
  return page.getByTestId('capture-grid').filter({ visible: true });
}

export function getTile(page: Page, title: string): Locator {
  return getTiles(page).and(page.getByLabel(new RegExp(`^${title}(,|$)`)));
}

/** Returns the tiles whose center is on screen, from the top left. */
export function listVisibleTiles(page: Page): Promise<TileFrame[]> {
  return getGrid(page).evaluate((grid) => {
    const { top, bottom } = grid.getBoundingClientRect();
    return [...grid.querySelectorAll('[data-testid="capture-tile"]')]
      .map((tile) => {
        const { x, y, width, height } = tile.getBoundingClientRect();
        const title = tile.ariaLabel?.replace(/, (favorite|link|video|waiting).*/, '') ?? '';
        return { title, x, y, width, height };
      })
      .filter(({ y, height }) => y + height / 2 >= top && y + height / 2 <= bottom)
      .sort((first, second) => first.y - second.y || first.x - second.x);
  });
}

export async function countColumns(page: Page): Promise<number> {
  return new Set((await listVisibleTiles(page)).map(({ x }) => Math.round(x))).size;
}

/** Scrolls by `distance`, and resolves when the list has drawn that position. */
export async function scrollGrid(page: Page, distance: number): Promise<void> {
  await getGrid(page).evaluate(async (grid, top) => {
    grid.scrollTop += top;
    for (let frame = 0; frame < 4; frame += 1) await new Promise(requestAnimationFrame);
  }, distance);
}

/** Adds a capture for each of `entries`. They reuse the images that the account already has. */
export async function addCaptures(
  account: ServerAccount,
  entries: { title: string; createdAt: Date }[],
): Promise<void> {
  const images = (await account.listRecords('capture')).filter(({ kind }) => kind === 'image');
  await account.pushEdits(
    entries.map(({ title, createdAt }, index) => {
      const { assetRef, width, height, blurhash } = images[index % images.length]!;
      const image = { assetRef, width, height, blurhash };
      return createCaptureEdit(randomUUID(), {
        title,
        createdAt: createdAt.toISOString(),
        ...image,
      });
    }),
  );
}
