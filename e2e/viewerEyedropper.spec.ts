import type { Page } from '@playwright/test';

import type { Point } from '@/utils/geometry';

import { getButton, signInToLibrary } from './support/actions';
import { expect, test } from './support/fixtures';
import { dragFinger, pinchFingers } from './support/touch';
import {
  createColorTable,
  getImageBox,
  getPager,
  openCapture,
  openFirstTile,
  signInWithCaptures,
  uploadCapture,
} from './support/viewer';

/** Taps `offset` dp away from `anchor`, which is in fractions of the image, and checks the color. */
async function expectColorAt(page: Page, anchor: Point, offset: Point, hex: string): Promise<void> {
  const { x, y, width, height } = await getImageBox(page);
  await page.touchscreen.tap(x + anchor.x * width + offset.x, y + anchor.y * height + offset.y);
  await expect(page.getByTestId('sampled-color')).toHaveText(hex);
}

test('the eyedropper reads the exact color on each side of an edge, fitted and zoomed', async ({
  page,
  account,
}) => {
  const rows = [
    ['#FF8A65', '#1F7A8C', '#101820'],
    ['#F2E8CF', '#7A4CC2', '#35AA3F'],
  ];
  await uploadCapture(account, await createColorTable(900, 600, rows), {});
  await signInToLibrary(page, account);
  await openFirstTile(page, 'All');
  await getButton(page, 'Eyedropper').click();
  await expect(page.getByTestId('sampled-color')).toBeVisible();
  const corner = { x: 1 / 3, y: 1 / 2 };

  await expectColorAt(page, corner, { x: -2, y: -2 }, '#FF8A65');
  await expectColorAt(page, corner, { x: 2, y: 2 }, '#7A4CC2');

  await pinchFingers(page, { x: 150, y: 380 }, 50, 220);
  expect((await getImageBox(page)).width).toBeGreaterThan(780);
  await expectColorAt(page, corner, { x: 2, y: -2 }, '#1F7A8C');
  await expectColorAt(page, corner, { x: -2, y: 2 }, '#F2E8CF');
});

test('the eyedropper reads a later segment of a tall screenshot', async ({ page, account }) => {
  const rows = [['#FF8A65'], ['#1F7A8C'], ['#101820'], ['#F2E8CF'], ['#7A4CC2']];
  const capture = await uploadCapture(account, await createColorTable(200, 3000, rows), {
    ocrText: 'Footer',
    ocrLineBoxes: [[0.1, 0.8, 0.5, 0.005]],
  });
  await signInToLibrary(page, account);
  await openCapture(page, capture, 'footer');
  await getButton(page, 'Eyedropper').click();
  await expect(page.getByTestId('sampled-color')).toBeVisible();

  await expectColorAt(page, { x: 0.5, y: 0.8 }, { x: 0, y: -3 }, '#F2E8CF');
  await expectColorAt(page, { x: 0.5, y: 0.8 }, { x: 0, y: 3 }, '#7A4CC2');
});

test('a color dragged to in the viewer becomes a search', async ({ page, account }) => {
  await signInWithCaptures(page, account, [
    { title: 'Blue', palette: [{ hex: '#2040e0', weight: 1 }] },
    { title: 'Red', palette: [{ hex: '#e02020', weight: 1 }] },
  ]);
  await openFirstTile(page, 'All');
  await getButton(page, 'Eyedropper').click();

  await dragFinger(page, { x: 300, y: 400 }, { x: 80, y: 400 });
  await expect(page.getByTestId('sampled-color')).toHaveText('#E02020');
  await getButton(page, 'Search this color').click();

  await expect(getPager(page)).toBeHidden();
  await expect(page).toHaveURL(/\/search/);
  await expect(getButton(page, 'Red')).toBeVisible();
  await expect(getButton(page, 'Blue')).toBeHidden();
});
