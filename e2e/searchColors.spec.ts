import {
  getButton,
  getTiles,
  getToast,
  openSampleLibrary,
  openTab,
  signInToLibrary,
} from './support/actions';
import { expect, test } from './support/fixtures';
import { createCaptureEdit, getResult, getResultCount, getSwatch } from './support/search';
import { dragFinger } from './support/touch';

test('acceptance 07: a fourth color is blocked with a toast', async ({ app }) => {
  await openTab(app, 'Search');
  for (const name of ['Red', 'Orange', 'Yellow']) await getSwatch(app, name).click();

  await getSwatch(app, 'Green').click();

  await expect(getToast(app)).toContainText('up to three colors');
  await expect(getSwatch(app, 'Green')).not.toBeChecked();
  await expect(app.getByRole('checkbox', { checked: true })).toHaveCount(3);
});

test('acceptance 08: red ranks the red capture first and excludes the blue one', async ({
  page,
  account,
}) => {
  const createEdit = (title: string, redWeight: number, day: number) =>
    createCaptureEdit(`capture-${day}`, {
      title,
      createdAt: `2026-01-0${day}T00:00:00.000Z`,
      palette: [
        { hex: '#d8302a', weight: redWeight },
        { hex: '#2448d0', weight: 1 - redWeight },
      ].filter(({ weight }) => weight > 0),
    });
  await account.pushEdits([
    createEdit('Mostly red', 0.9, 1),
    createEdit('A little red', 0.2, 2),
    createEdit('All blue', 0, 3),
  ]);
  await signInToLibrary(page, account);
  await openTab(page, 'Search');

  await getSwatch(page, 'Red').click();

  await expect(getResultCount(page)).toHaveText('2 captures');
  await expect(getTiles(page)).toHaveText([/Mostly red/, /A little red/]);
});

test('a hex value is checked, then searched', async ({ page }) => {
  await openSampleLibrary(page);
  await openTab(page, 'Search');
  await getButton(page, 'Custom color').click();
  await page.getByLabel('Hex value').fill('#12453');
  await getButton(page, 'Search this color').click();
  await expect(page.getByText('Enter 3 or 6 hex digits')).toBeVisible();

  await page.getByLabel('Hex value').fill('124533');
  await getButton(page, 'Search this color').click();

  await expect(getSwatch(page, 'Green #124533')).toBeChecked();
  await expect(getTiles(page).first()).toHaveAccessibleName(/Fraunces specimen/);
});

test('dragging down the color pad darkens the color and leaves the sheet open', async ({
  page,
}) => {
  await openSampleLibrary(page);
  await openTab(page, 'Search');
  await getButton(page, 'Custom color').click();
  const pad = page.getByTestId('shade-pad');
  await expect(getButton(page, 'Search this color')).toBeInViewport({ ratio: 1 });
  await pad.click({ trial: true });
  const { x, y, height } = (await pad.boundingBox())!;

  await dragFinger(page, { x: x + 100, y: y + 30 }, { x: x + 100, y: y + height + 40 });

  await expect(page.getByLabel('Hex value')).toHaveValue('#000000');
  await expect(getButton(page, 'Search this color')).toBeInViewport({ ratio: 1 });
});

test('the eyedropper adds a color from a chosen capture', async ({ app }) => {
  await openTab(app, 'Search');
  await getButton(app, 'Pick a color from a capture').click();
  await getResult(app, 'Oranges on cobalt linen').click();
  const sampledColor = app.getByTestId('sampled-color');
  await expect(sampledColor).toHaveText(/#[\dA-F]{6}/i);
  const hex = (await sampledColor.innerText()).toUpperCase();

  await getButton(app, 'Search this color').click();

  await expect(getSwatch(app, new RegExp(hex))).toBeChecked();
  await expect(getResult(app, 'Oranges on cobalt linen')).toBeVisible();
});
