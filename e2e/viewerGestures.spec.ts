import { getButton, getTiles, signInToLibrary } from './support/actions';
import { expect, test } from './support/fixtures';
import { doubleTap, dragFinger, pinchFingers } from './support/touch';
import {
  createColorTable,
  expectPage,
  getImageBox,
  getPager,
  openCapture,
  openFirstTile,
  signInWithCaptures,
  swipePage,
  uploadCapture,
} from './support/viewer';

const WINDOW_WIDTH = 390;

test.describe('on a landscape image', () => {
  test.beforeEach(async ({ page, account }) => {
    await signInWithCaptures(page, account, [{ title: 'First' }, { title: 'Second' }]);
    await openFirstTile(page, 'All');
  });

  test('a pinch zooms about its focal point', async ({ page }) => {
    const focalPoint = { x: 130, y: 420 };

    await pinchFingers(page, focalPoint, 50, 220);

    const { x, width } = await getImageBox(page);
    expect(width).toBeGreaterThan(WINDOW_WIDTH * 2);
    expect((focalPoint.x - x) / width).toBeCloseTo(focalPoint.x / WINDOW_WIDTH, 1);
  });

  test('a double tap zooms in, a pan stops at the edge, and a second double tap zooms out', async ({
    page,
  }) => {
    await doubleTap(page, { x: 60, y: 420 });
    await expect
      .poll(async () => (await getImageBox(page)).width)
      .toBeCloseTo(WINDOW_WIDTH * 2.5, 0);

    await dragFinger(page, { x: 40, y: 420 }, { x: 360, y: 420 });
    expect((await getImageBox(page)).x).toBeCloseTo(0, 0);

    await doubleTap(page, { x: 60, y: 420 });
    await expect.poll(async () => (await getImageBox(page)).width).toBeCloseTo(WINDOW_WIDTH, 0);
  });

  test('a swipe turns the page and stops at the last capture', async ({ page }) => {
    await swipePage(page, 1);
    await expectPage(page, 'Second', '2 of 2');

    await swipePage(page, 1);
    await expect.poll(async () => (await getImageBox(page)).x).toBeCloseTo(0, 0);

    await swipePage(page, -1);
    await expectPage(page, 'First', '1 of 2');
  });

  test('a long swipe down closes the viewer, and a short one does not', async ({ page }) => {
    const { y } = await getImageBox(page);
    await dragFinger(page, { x: 195, y: 400 }, { x: 195, y: 450 });
    await expect.poll(async () => (await getImageBox(page)).y).toBeCloseTo(y, 0);

    await dragFinger(page, { x: 195, y: 400 }, { x: 195, y: 650 });

    await expect(getPager(page)).toBeHidden();
    await expect(getTiles(page)).toHaveCount(2);
  });

  test('a tap hides the controls, and another shows them', async ({ page }) => {
    await page.touchscreen.tap(195, 420);
    await expect(getButton(page, 'Share')).toBeHidden();

    await page.touchscreen.tap(195, 420);
    await expect(getButton(page, 'Share')).toBeVisible();
  });
});

test('a tall screenshot opens at its first match and steps to the next', async ({
  page,
  account,
}) => {
  const capture = await uploadCapture(account, await createColorTable(200, 4000, [['#ffffff']]), {
    ocrText: 'Welcome\nPricing plans\nCompare pricing',
    ocrLineBoxes: [0.01, 0.5, 0.9].map((y) => [0.1, y, 0.6, 0.004]),
  });
  await signInToLibrary(page, account);
  await openCapture(page, capture, 'pricing');
  const outlines = page.getByTestId('viewer-image').getByTestId('line-outline');

  expect((await getImageBox(page)).width).toBeCloseTo(WINDOW_WIDTH, 0);
  await expect(outlines).toHaveCount(2);
  await expect(outlines.first()).toBeInViewport();

  await getButton(page, 'Next match').click();

  await expect(page.getByText('Match 2 of 2')).toBeVisible();
  await expect(outlines.last()).toBeInViewport();
  await expect(outlines.first()).not.toBeInViewport();
});
