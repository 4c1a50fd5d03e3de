import { getButton, getHomeEntry, getTiles, getToast, openTab } from './support/actions';
import { DEVICES } from './support/devices';
import { expect, test } from './support/fixtures';
import {
  createCaptureEdit,
  getResult,
  getResultCount,
  getSearchInput,
  getSwatch,
} from './support/search';

test('one tap on the home opens the results of a saved search', async ({ app }) => {
  const entry = getHomeEntry(app, 'Onboarding');
  const captureCount = /\d+/.exec(await entry.innerText())![0];

  await entry.click();

  await expect(getResultCount(app)).toHaveText(`${captureCount} captures`);
  await expect(getResult(app, 'Plant care quiz')).toBeVisible();
});

test('one tap on the home lists exactly the captures of a site', async ({ app, seededAccount }) => {
  await seededAccount.pushEdits([
    createCaptureEdit('mention', { title: 'About are.na', siteDomain: 'blog.are.na' }),
  ]);
  const captures = await seededAccount.listRecords('capture');
  await expect(getHomeEntry(app, 'All')).toHaveAccessibleName(`All ${captures.length}`);
  const siteCaptures = captures.filter(({ siteDomain }) => siteDomain === 'are.na');

  await getHomeEntry(app, 'are.na').click();

  await expect(getTiles(app)).toHaveCount(siteCaptures.length);
  for (const { title } of siteCaptures) await expect(getResult(app, title!)).toBeVisible();
});

test('the count of a saved search follows the library', async ({ app, seededAccount }) => {
  const entry = getHomeEntry(app, 'Onboarding');
  const captureCount = Number(/\d+/.exec(await entry.innerText())![0]);

  await seededAccount.pushEdits([createCaptureEdit('new', { title: 'Onboarding flow' })]);

  await expect(entry).toHaveAccessibleName(`Onboarding ${captureCount + 1}`);
});

test('a saved search reaches the desktop with its text, color and scope', async ({
  app,
  seededAccount,
}) => {
  await getHomeEntry(app, 'Links').click();
  await getButton(app, 'Search this collection').click();
  await getSearchInput(app).fill('film');
  await getSwatch(app, 'Orange').click();
  await getButton(app, 'Save search').click();
  await expect(app.getByLabel('Name', { exact: true })).toHaveValue('Film, Orange in Links');

  await app.getByLabel('Name', { exact: true }).fill('Warm films');
  await getButton(app, 'Save').click();

  await expect
    .poll(() => seededAccount.listRecords('savedSearch'))
    .toContainEqual(
      expect.objectContaining({
        name: 'Warm films',
        query: 'film',
        colors: ['#e2762d'],
        scope: 'links',
      }),
    );
});

test('a changed saved search can be updated in place', async ({ app }) => {
  await getHomeEntry(app, 'Charts').click();
  await getSearchInput(app).fill('cardamom');
  await getButton(app, 'Save search').click();

  await getButton(app, /^Update “Charts”/).click();

  await openTab(app, 'Library');
  await expect(getHomeEntry(app, 'Charts')).toHaveAccessibleName('Charts 1');
});

test('a saved search can be renamed, and Undo brings it back after a delete', async ({ app }) => {
  await getButton(app, 'Edit saved searches').click();
  await getButton(app, 'Options for Charts').click();
  await getButton(app, 'Rename search').click();
  await app.getByLabel('Name', { exact: true }).fill('Graphs');
  await getButton(app, 'Save').click();
  await getButton(app, 'Options for Graphs').click();
  await getButton(app, /^Delete search/).click();
  await expect(getButton(app, 'Options for Graphs')).toBeHidden();
  await expect(getToast(app)).toContainText('Deleted “Graphs”');

  await getButton(app, 'Undo').click();

  await expect(getButton(app, 'Options for Graphs')).toBeVisible();
});

test('one site among a thousand is found through Show all', async ({ app, seededAccount }) => {
  await seededAccount.pushEdits(
    Array.from({ length: 1000 }, (_, index) =>
      createCaptureEdit(`link-${index}`, { siteDomain: `studio${index}.example` }),
    ),
  );
  await getButton(app, 'Show all sites').click();
  await expect(app.getByText(/^1,0\d\d sites$/)).toBeVisible();
  expect(await getButton(app, /^studio/).count()).toBeLessThan(60);

  await app.getByLabel('Filter sites').fill('studio987');
  await getHomeEntry(app, 'studio987.example').click();

  await expect(getTiles(app)).toHaveCount(1);
});

test.describe('on a tablet', () => {
  test.use(DEVICES.tablet);

  test('the sidebar switches from one saved search to another', async ({ app }) => {
    await getHomeEntry(app, 'Onboarding').click();
    await expect(getResult(app, 'Plant care quiz')).toBeVisible();

    await getHomeEntry(app, 'Red posters').click();

    await expect(getSearchInput(app)).toHaveValue('poster');
    await expect(getResult(app, 'Concert series, Swiss style')).toBeVisible();
    await expect(getResult(app, 'Plant care quiz')).toBeHidden();
  });
});
