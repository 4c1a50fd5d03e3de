import type { Page } from '@playwright/test';

import { getButton, getTiles, getToast, openTab } from '../support/actions';
import { describeScreens, expect, test } from '../support/screens';
import { getResultCount, getSearchInput, getSwatch, searchFor } from '../support/search';

/** The browser draws a blurhash 320 pixels wide, and a thumbnail is wider. */
const MIN_THUMBNAIL_WIDTH = 321;

/** Waits until the results on screen show their thumbnails instead of their blur. */
async function waitForThumbnails(page: Page): Promise<void> {
  await expect(getTiles(page).first()).toBeVisible();
  const countBlurredTiles = () =>
    getTiles(page).evaluateAll(
      (tiles, minWidth) =>
        tiles.filter((tile) => {
          const images = [...tile.querySelectorAll('img')];
          const isOnScreen = tile.getBoundingClientRect().top < innerHeight;
          const isBlurred = images.every(({ naturalWidth }) => naturalWidth < minWidth);
          return isOnScreen && images.length > 0 && isBlurred;
        }).length,
      MIN_THUMBNAIL_WIDTH,
    );
  await expect.poll(countBlurredTiles).toBe(0);
}

describeScreens(() => {
  test('text search', async ({ app, takeScreenshot }) => {
    await searchFor(app, 'cardamom');
    await getSearchInput(app).press('Enter');

    await getSearchInput(app).fill('mo');
    await expect(getButton(app, 'Tag: mountains')).toBeVisible();
    await waitForThumbnails(app);
    await takeScreenshot('search-suggestions');

    await getSearchInput(app).fill('itinerary');
    await expect(getResultCount(app)).toHaveText(/^\d captures?$/);
    await getSearchInput(app).press('Enter');
    await waitForThumbnails(app);
    await takeScreenshot('search-results');

    await getSearchInput(app).fill('jazz cardamom');
    await expect(getButton(app, /^Remove “jazz”/)).toBeVisible();
    await takeScreenshot('search-no-results');

    await getButton(app, 'Clear').click();
    await expect(getButton(app, 'moody')).toBeVisible();
    await takeScreenshot('search-start');

    await getButton(app, 'are.na').click();
    await waitForThumbnails(app);
    await takeScreenshot('search-scope');
  });

  test('color search', async ({ app, takeScreenshot }) => {
    await openTab(app, 'Search');
    await getButton(app, 'Pick a color from a capture').click();
    await waitForThumbnails(app);
    await takeScreenshot('search-eyedropper');

    await getButton(app, 'Back').click();
    await getButton(app, 'Custom color').click();
    await takeScreenshot('search-color-picker');

    await getButton(app, 'Search this color').click();
    for (const name of ['Red', 'Yellow']) await getSwatch(app, name).click();
    await waitForThumbnails(app);
    await getSwatch(app, 'Orange').click();
    await expect(getToast(app)).toBeVisible();
    await takeScreenshot('search-colors');

    await getButton(app, 'Save search').click();
    await takeScreenshot('search-save');
  });

  test('saved searches and sites', async ({ app, takeScreenshot, isTablet }) => {
    await getButton(app, 'Show all sites').click();
    await takeScreenshot('sites');

    if (!isTablet) await getButton(app, 'Back').click();
    await getButton(app, 'Edit saved searches').click();
    await takeScreenshot('saved-searches');

    await getButton(app, 'Options for Golden tones').click();
    await takeScreenshot('saved-search-menu');

    await getButton(app, /^Change search/).click();
    await waitForThumbnails(app);
    await takeScreenshot('saved-search');
  });
});
