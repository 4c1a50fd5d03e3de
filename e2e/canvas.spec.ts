import type { Page } from '@playwright/test';

import { getCenter, type Frame } from '@/canvas/geometry';

import { getButton, getTiles, signInToLibrary } from './support/actions';
import {
  createCanvasItem,
  createColorBoard,
  editBoard,
  expectDrawnAt,
  findDrawnFrame,
  getCanvas,
  getDrawnFrame,
  openBoard,
  readItem,
  translate,
} from './support/canvas';
import { DEVICES } from './support/devices';
import { expect, test } from './support/fixtures';
import { doubleTap, dragFinger, pinchFingers } from './support/touch';
import { getPager } from './support/viewer';

test.beforeEach(({ account }) => createColorBoard(account));

function dragBy(
  page: Page,
  frame: Frame,
  x: number,
  y: number,
  beforeRelease?: () => Promise<void>,
) {
  return dragFinger(page, getCenter(frame), translate(getCenter(frame), x, y), { beforeRelease });
}

function tapCenter(page: Page, frame: Frame) {
  return page.touchscreen.tap(getCenter(frame).x, getCenter(frame).y);
}

for (const device of ['phone', 'phoneLandscape'] as const) {
  test.describe(device, () => {
    test.use(DEVICES[device]);

    test(`acceptance 11: a ${device} pans and zooms, without an edit control`, async ({
      page,
      account,
    }) => {
      await signInToLibrary(page, account);
      await openBoard(page, 'Studio');
      const fitted = await getDrawnFrame(page, 'red');
      const fittedBlue = await getDrawnFrame(page, 'blue');
      await expect(getButton(page, /^(Edit|Done|Add .*|Undo)$/)).toHaveCount(0);

      await dragBy(page, fitted, 20, 60);
      const panned = await getDrawnFrame(page, 'red');
      const shift = { x: panned.x - fitted.x, y: panned.y - fitted.y };
      expect(shift.y).toBeGreaterThan(35);
      expect((await getDrawnFrame(page, 'blue')).y).toBeCloseTo(fittedBlue.y + shift.y, -1);

      await pinchFingers(page, getCenter(panned), 120, 60);
      const zoomed = await getDrawnFrame(page, 'red');
      expect(zoomed.w).toBeLessThan(panned.w * 0.85);
      expect(getCenter(zoomed).x).toBeCloseTo(getCenter(panned).x, -1);

      await getButton(page, 'Fit').click();
      await expectDrawnAt(page, 'red', fitted);
      expect(await readItem(account, 'red')).toMatchObject({ x: 0, y: 0 });
    });
  });
}

test('a double tap zooms in, and a single tap opens the viewer', async ({ page, account }) => {
  await signInToLibrary(page, account);
  await openBoard(page, 'Studio');
  const fitted = await getDrawnFrame(page, 'green');

  await doubleTap(page, getCenter(fitted));
  await expect(getButton(page, /^1\d\d%/)).toBeVisible();
  await tapCenter(page, fitted);
  await expect(getPager(page)).toHaveAccessibleName('green');
});

test('the switch shows the same board as a grid, and back', async ({ page, account }) => {
  await createCanvasItem(account, 'note', {
    kind: 'note',
    text: '東京の夕暮れ 🌇',
    x: 300,
    y: 400,
  });
  await signInToLibrary(page, account);
  await openBoard(page, 'Studio');
  await expect(getCanvas(page)).toHaveAccessibleName('Canvas with 4 items. 東京の夕暮れ 🌇');

  await getButton(page, 'Show as grid').click();
  await expect(getTiles(page)).toHaveCount(3);
  await getButton(page, 'Show as canvas').click();
  expect((await getDrawnFrame(page, 'note')).w).toBeGreaterThan(100);
});

test.describe('tablet', () => {
  test.use(DEVICES.tablet);

  test('acceptance 09: a dragged image and a new note persist and reach the desktop', async ({
    page,
    account,
  }) => {
    await editBoard(page, account);
    const green = await getDrawnFrame(page, 'green');
    await dragBy(page, green, 560, -30);
    await getButton(page, 'Add note').click();
    await page.getByRole('textbox', { name: 'Note' }).fill('Warmer light');
    await getButton(page, 'Done').click();

    await expect.poll(() => account.listRecords('canvasItem')).toHaveLength(4);
    const note = (await account.listRecords('canvasItem')).find(({ kind }) => kind === 'note');
    expect(note).toMatchObject({ text: 'Warmer light' });
    expect(await readItem(account, 'green')).toMatchObject({ x: 560, y: 370, w: 200, h: 200 });

    await page.reload();
    const red = await getDrawnFrame(page, 'red');
    await expectDrawnAt(page, 'green', { x: red.x + 560, y: red.y + 370, w: 200, h: 200 });
    await expectDrawnAt(page, 'note', translate(note as Frame, red.x, red.y));
  });

  test('undo and redo revert and repeat one gesture at a time', async ({ page, account }) => {
    await editBoard(page, account);
    const green = await getDrawnFrame(page, 'green');
    await dragBy(page, green, 240, 0);
    await dragBy(page, translate(green, 240, 0), 220, 0);
    await expectDrawnAt(page, 'green', translate(green, 460, 0));

    await getButton(page, 'Undo').click();
    await expectDrawnAt(page, 'green', translate(green, 240, 0));
    await getButton(page, 'Undo').click();
    await expectDrawnAt(page, 'green', green);
    await expect(getButton(page, 'Undo')).toBeDisabled();
    await getButton(page, 'Redo').click();
    await expectDrawnAt(page, 'green', translate(green, 240, 0));
    await expect.poll(() => readItem(account, 'green')).toMatchObject({ x: 240, y: 400 });
  });

  test('resizing an image keeps its aspect ratio', async ({ page, account }) => {
    await editBoard(page, account);
    const red = await getDrawnFrame(page, 'red');
    await tapCenter(page, red);
    await expect(page.getByRole('toolbar', { name: 'Selected item' })).toBeVisible();

    const corner = { x: red.x + red.w, y: red.y + red.h };
    await dragFinger(page, corner, translate(corner, -125, 0));
    await expect.poll(() => readItem(account, 'red')).toMatchObject({ x: 0, y: 0, w: 320, h: 240 });
    await expectDrawnAt(page, 'red', { ...red, w: 320, h: 240 });
  });

  test('two devices that move different items keep both moves', async ({
    page,
    context,
    account,
  }) => {
    await editBoard(page, account);
    const green = await getDrawnFrame(page, 'green');
    const blue = await getDrawnFrame(page, 'blue');
    await context.setOffline(true);
    await dragBy(page, green, 240, 0);
    await account.pushEdits([
      { entity: 'canvasItem', entityId: 'blue', op: 'update', payload: { y: 200 } },
    ]);
    await context.setOffline(false);

    await expect.poll(() => readItem(account, 'green')).toMatchObject({ x: 240 });
    await expectDrawnAt(page, 'blue', translate(blue, 0, 200));
    expect(await readItem(account, 'blue')).toMatchObject({ y: 200 });
  });

  test('an incoming change does not interrupt a drag', async ({ page, account }) => {
    await editBoard(page, account);
    const green = await getDrawnFrame(page, 'green');
    const blue = await getDrawnFrame(page, 'blue');

    await dragBy(page, green, 240, 0, async () => {
      await account.pushEdits([
        { entity: 'canvasItem', entityId: 'green', op: 'update', payload: { x: 900, y: 900 } },
        { entity: 'canvasItem', entityId: 'blue', op: 'update', payload: { y: 200 } },
      ]);
      await expectDrawnAt(page, 'blue', translate(blue, 0, 200));
      await expectDrawnAt(page, 'green', translate(green, 240, 0));
    });

    await expect.poll(() => readItem(account, 'green')).toMatchObject({ x: 240, y: 400 });
  });

  test('sending an item to the back puts it behind the others', async ({ page, account }) => {
    await editBoard(page, account);
    const green = await getDrawnFrame(page, 'green');
    await dragBy(page, green, 30, -170);
    await getButton(page, 'Send to back').click();

    await expect.poll(() => readItem(account, 'green')).toMatchObject({ z: -1 });
    await expectDrawnAt(page, 'green', { ...translate(green, 30, -100), h: 130 });
  });

  test('a removed image stays in the library, and can be added again', async ({
    page,
    account,
  }) => {
    const readGreenCapture = async () =>
      (await account.listRecords('capture')).find(({ title }) => title === 'green');
    await editBoard(page, account);
    await tapCenter(page, await getDrawnFrame(page, 'green'));
    await getButton(page, 'Remove').click();
    await expect.poll(readGreenCapture).toMatchObject({ boardIds: [] });
    expect(await findDrawnFrame(page, 'green')).toBeNull();

    await getButton(page, 'Add image').click();
    await getButton(page, 'green').click();
    await getButton(page, 'Add 1').click();
    await expect.poll(readGreenCapture).toMatchObject({ boardIds: ['studio'] });
    await expect.poll(async () => (await findDrawnFrame(page, 'green'))?.w).toBeCloseTo(320, -1);
  });

  test('leaving the board saves the text being typed', async ({ page, account }) => {
    const note = { kind: 'note', text: 'First idea', x: 300, y: 400, w: 240, h: 120 } as const;
    await createCanvasItem(account, 'note', note);
    await editBoard(page, account);
    await tapCenter(page, await getDrawnFrame(page, 'note'));
    await getButton(page, 'Edit text').click();
    await page.getByRole('textbox', { name: 'Note' }).fill('A much longer idea. '.repeat(6));
    await page.goBack();

    await expect.poll(async () => (await readItem(account, 'note'))?.text).toContain('longer');
    expect((await readItem(account, 'note'))?.h).toBeGreaterThan(note.h);
  });

  test('sending the app to the background saves a new title', async ({ page, account }) => {
    await editBoard(page, account);
    await getButton(page, 'Add title').click();
    await page.getByRole('textbox', { name: 'Title' }).fill('Spring');
    await page.evaluate(() => {
      Object.defineProperty(document, 'visibilityState', { value: 'hidden' });
      document.dispatchEvent(new Event('visibilitychange'));
    });

    await expect
      .poll(() => account.listRecords('canvasItem'))
      .toContainEqual(expect.objectContaining({ kind: 'title', text: 'Spring' }));
  });

  test('text typed into a note that another device removes is kept', async ({ page, account }) => {
    await createCanvasItem(account, 'note', { kind: 'note', text: 'Idea', x: 300, y: 360 });
    await editBoard(page, account);
    await tapCenter(page, await getDrawnFrame(page, 'note'));
    await getButton(page, 'Edit text').click();
    await page.getByRole('textbox', { name: 'Note' }).fill('Better idea');
    await account.pushEdits([{ entity: 'canvasItem', entityId: 'note', op: 'delete' }]);
    await expect(getCanvas(page)).toHaveAccessibleName(/3 items/);
    await getButton(page, 'Done').click();

    await expect
      .poll(() => account.listRecords('canvasItem'))
      .toContainEqual(expect.objectContaining({ text: 'Better idea', x: 300, y: 360 }));
  });
});
