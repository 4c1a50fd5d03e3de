import { getCenter } from '@/canvas/geometry';
import { isVideoUrl } from '@/links/videoSites';

import { getButton, getTiles, signInToLibrary } from '../support/actions';
import {
  BOARD_ID,
  createCanvasItem,
  createEmptyBoard,
  getCanvas,
  openBoard,
  translate,
} from '../support/canvas';
import { describeScreens, expect, test } from '../support/screens';
import { dragFinger } from '../support/touch';

/** Skia draws its images outside the DOM, so there is no element to wait for. */
const DECODE_MS = 2000;

describeScreens(() => {
  test('canvas', async ({ app, takeScreenshot, isTablet }) => {
    await openBoard(app, 'Moodboard');
    await app.waitForTimeout(DECODE_MS);
    await takeScreenshot('canvas');
    if (!isTablet) {
      await getButton(app, /zoom to actual size/).click();
      await app.waitForTimeout(DECODE_MS);
      await takeScreenshot('canvas-zoomed');
      return;
    }

    await getButton(app, 'Edit').click();
    const box = await getCanvas(app).boundingBox();
    if (!box) throw new Error('The canvas is not visible');
    const center = getCenter({ ...box, w: box.width, h: box.height });
    const image = translate(center, box.width * 0.05, -box.width * 0.13);
    await dragFinger(app, image, translate(image, -12, 2), {
      beforeRelease: () => takeScreenshot('canvas-dragging'),
    });
    await takeScreenshot('canvas-selected');

    await getButton(app, 'Move and resize').click();
    await takeScreenshot('canvas-adjusting');
    await getButton(app, 'Close').click();

    await getButton(app, 'Add note').click();
    await app.getByRole('textbox', { name: 'Note' }).fill('Try the poster on uncoated paper.');
    await takeScreenshot('canvas-typing');

    await getButton(app, 'Add image').click();
    await getTiles(app).nth(1).click();
    await getTiles(app).nth(2).click();
    await takeScreenshot('canvas-picker');

    await getButton(app, 'Add 2').click();
    await app.waitForTimeout(DECODE_MS);
    await takeScreenshot('canvas-added');
  });

  test('canvas of links and long texts', async ({ page, seededAccount, takeScreenshot }) => {
    await createEmptyBoard(seededAccount);
    const text = 'Décor, Сегодня, and a sentence that is too long for its item. '.repeat(3);
    await createCanvasItem(seededAccount, 'title', { kind: 'title', text, w: 660, h: 120 });
    await createCanvasItem(seededAccount, 'note', { kind: 'note', text, x: 704, h: 120 });
    const captures = (await seededAccount.listRecords('capture')).filter(
      ({ assetRef, sourceUrl, width, height }) =>
        assetRef === null || isVideoUrl(sourceUrl) || height > 3 * width,
    );
    const payload = { addBoardIds: [BOARD_ID] };
    await seededAccount.pushEdits(
      captures.map(({ id }) => ({ entity: 'capture', entityId: id, op: 'update', payload })),
    );
    await signInToLibrary(page, seededAccount);
    await openBoard(page, 'Studio');
    await page.waitForTimeout(DECODE_MS);
    await takeScreenshot('canvas-links');
  });

  test('canvas without its images', async ({ page, seededAccount, takeScreenshot }) => {
    await page.route(`${seededAccount.serverUrl}/assets/*`, (route) => route.abort());
    await signInToLibrary(page, seededAccount);
    await openBoard(page, 'Moodboard');
    await takeScreenshot('canvas-offline');
  });

  test('empty canvas', async ({ page, account, takeScreenshot, isTablet }) => {
    await createEmptyBoard(account);
    await signInToLibrary(page, account);
    await openBoard(page, 'Studio');
    await takeScreenshot('canvas-empty');
    if (!isTablet) return;

    await getButton(page, 'Start arranging').click();
    await expect(getButton(page, 'Add title')).toBeVisible();
    await takeScreenshot('canvas-empty-editing');
    await getButton(page, 'Add title').click();
    await takeScreenshot('canvas-new-title');
  });
});
