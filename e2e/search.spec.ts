import { getButton, getHomeEntry, getTiles, openTab } from './support/actions';
import { expect, test } from './support/fixtures';
import {
  createCaptureEdit,
  getResult,
  getResultCount,
  getSearchInput,
  getSwatch,
  searchFor,
} from './support/search';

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

test('results stay on screen between keystrokes', async ({ app }) => {
  await searchFor(app, 'c');
  await expect(getTiles(app).first()).toBeVisible();
  const tileCounts = await app.evaluateHandle(() => {
    const counts: number[] = [];
    new MutationObserver(() =>
      counts.push(document.querySelectorAll('[data-testid="match-caption"]').length),
    ).observe(document.body, { childList: true, subtree: true });
    return counts;
  });

  await getSearchInput(app).pressSequentially('ardamom', { delay: 40 });

  await expect(getResultCount(app)).toHaveText('1 capture');
  expect(Math.min(...(await tileCounts.jsonValue()))).toBe(1);
});

test('a search from a board stays inside it until its chip is removed', async ({ app }) => {
  await getHomeEntry(app, 'Mobile UI').click();
  await getButton(app, 'Search this collection').click();
  await expect(getSearchInput(app)).toBeFocused();
  await getSearchInput(app).fill('charts');
  await expect(getResult(app, 'Savings overview')).toBeVisible();
  await expect(getResult(app, 'Revenue dashboard')).toBeHidden();

  await getButton(app, 'Stop searching only in Mobile UI').click();

  await expect(getResult(app, 'Revenue dashboard')).toBeVisible();
});

test('a suggestion completes a tag', async ({ app }) => {
  await searchFor(app, 'onb');

  await getButton(app, 'Tag: onboarding').click();

  await expect(getSearchInput(app)).toHaveValue('onboarding');
});

test('without results, the word that prevents a match can be removed', async ({ app }) => {
  await searchFor(app, 'cardamom zebra');
  await expect(app.getByText('1 capture is still waiting for text recognition')).toBeVisible();

  await getButton(app, /^Remove “zebra”/).click();

  await expect(getSearchInput(app)).toHaveValue('cardamom');
  await expect(getResult(app, 'Recipe detail')).toBeVisible();
});

test('a finished search can be repeated from the recent searches', async ({ app }) => {
  await searchFor(app, 'cardamom');
  await getSearchInput(app).press('Enter');
  await getButton(app, 'Clear').click();

  await getButton(app, 'cardamom').click();

  await expect(getResult(app, 'Recipe detail')).toBeVisible();
});

test('the search is still there after a visit to another tab', async ({ app }) => {
  await getHomeEntry(app, 'Onboarding').click();
  await getSearchInput(app).fill('cardamom');

  await openTab(app, 'Library');
  await openTab(app, 'Search');

  await expect(getSearchInput(app)).toHaveValue('cardamom');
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

  await getResult(app, 'second').click();

  await expect(app.getByText('2 / 2')).toBeVisible();
});
