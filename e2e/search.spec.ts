import { getButton, getHomeEntry, getTiles, openSampleLibrary, openTab } from './support/actions';
import { expect, test } from './support/fixtures';
import {
  createCaptureEdit,
  getResult,
  getResultCount,
  getSearchInput,
  getSwatch,
  searchFor,
} from './support/search';
import { getPager } from './support/viewer';

test('a word that occurs only inside an image finds it, and is marked on the tile', async ({
  app,
}) => {
  await searchFor(app, 'CARDAM');

  await expect(getResultCount(app)).toHaveText('1 capture');
  const result = getResult(app, 'Recipe detail');
  await expect(result).toHaveAccessibleName(/Text in the image: .*cardamom/i);
  await expect(result.getByTestId('match-caption')).toContainText(/cardamom/i);
  await expect(result.getByTestId('line-outline').first()).toBeInViewport();
});

test('the tile of a tall screenshot shows the part that matches', async ({ app }) => {
  await searchFor(app, 'itinerary');

  const result = getResult(app, 'Walking tours, full page');
  await expect(result.getByTestId('match-segment').first()).toBeInViewport();
  await expect(result.getByTestId('line-outline').first()).toBeInViewport({ ratio: 0.9 });
});

test('text and color search work offline', async ({ app, context }) => {
  await context.setOffline(true);
  await searchFor(app, 'cardamom');
  await expect(getResult(app, 'Recipe detail')).toBeVisible();

  await getSearchInput(app).fill('silk');
  await getSwatch(app, 'Red').click();

  await expect(getResultCount(app)).toHaveText('1 capture');
  await expect(getResult(app, 'Crimson silk')).toBeVisible();
});

test('results stay on screen between keystrokes', async ({ page }) => {
  await openSampleLibrary(page);
  await searchFor(page, 'c');
  await expect(getTiles(page).first()).toBeVisible();
  const tileCounts = await page.evaluateHandle(() => {
    const counts: number[] = [];
    new MutationObserver(() =>
      counts.push(document.querySelectorAll('[data-testid="match-caption"]').length),
    ).observe(document.body, { childList: true, subtree: true });
    return counts;
  });

  await getSearchInput(page).pressSequentially('ardamom', { delay: 40 });

  await expect(getResultCount(page)).toHaveText('1 capture');
  expect(Math.min(...(await tileCounts.jsonValue()))).toBe(1);
});

test('a search from a board stays inside it until its chip is removed', async ({ page }) => {
  await openSampleLibrary(page);
  await getHomeEntry(page, 'Mobile UI').click();
  await getButton(page, 'Search this collection').click();
  await expect(getSearchInput(page)).toBeFocused();
  await getSearchInput(page).fill('charts');
  await expect(getResult(page, 'Savings overview')).toBeVisible();
  await expect(getResult(page, 'Revenue dashboard')).toBeHidden();

  await getButton(page, 'Stop searching only in Mobile UI').click();

  await expect(getResult(page, 'Revenue dashboard')).toBeVisible();
});

test('a suggestion completes a tag', async ({ page }) => {
  await openSampleLibrary(page);
  await searchFor(page, 'onb');

  await getButton(page, 'Tag: onboarding').click();

  await expect(getSearchInput(page)).toHaveValue('onboarding');
});

test('without results, the word that prevents a match can be removed', async ({ page }) => {
  await openSampleLibrary(page);
  await searchFor(page, 'cardamom zebra');
  await expect(page.getByText('1 capture is still waiting for text recognition')).toBeVisible();

  await getButton(page, /^Remove “zebra”/).click();

  await expect(getSearchInput(page)).toHaveValue('cardamom');
  await expect(getResult(page, 'Recipe detail')).toBeVisible();
});

test('a finished search can be repeated from the recent searches', async ({ page }) => {
  await openSampleLibrary(page);
  await searchFor(page, 'cardamom');
  await getSearchInput(page).press('Enter');
  await getButton(page, 'Clear').click();

  await getButton(page, 'cardamom').click();

  await expect(getResult(page, 'Recipe detail')).toBeVisible();
});

test('the search is still there after a visit to another tab', async ({ page }) => {
  await openSampleLibrary(page);
  await getHomeEntry(page, 'Onboarding').click();
  await getSearchInput(page).fill('cardamom');

  await openTab(page, 'Library');
  await openTab(page, 'Search');

  await expect(getSearchInput(page)).toHaveValue('cardamom');
});

test('percent signs and quotes reach the viewer as typed', async ({ app, seededAccount }) => {
  const text = `50%25 "off" l'été ~p 100%`;
  await seededAccount.pushEdits([
    createCaptureEdit('first', { title: `${text} first` }),
    createCaptureEdit('second', { title: `${text} second`, createdAt: '2025-01-01T00:00:00.000Z' }),
    // This one matches only if "%25" is decoded to "%".
    createCaptureEdit('decoded', { title: `50% "off" l'été ~p 100%` }),
  ]);
  await searchFor(app, text);
  await expect(getResultCount(app)).toHaveText('2 captures');

  await getTiles(app).last().click();

  await expect(getPager(app)).toHaveAttribute('aria-valuetext', /^2\D+2$/);
});
