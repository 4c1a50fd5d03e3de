import { getButton, getHomeEntry, openSampleLibrary } from '../support/actions';
import {
  createNewImage,
  serveVideoSite,
  shareContent,
  toExternalImage,
  VIDEO,
} from '../support/otherApps';
import { describeScreens, expect, test } from '../support/screens';

const UNSUPPORTED_FILE = toExternalImage(Buffer.from('%PDF-1.7'), 'Brand guidelines.pdf');
const CORRUPT_FILE = toExternalImage(Buffer.from('GIF89a'), 'loading-animation.gif');

describeScreens(() => {
  test.beforeEach(({ page }) => serveVideoSite(page));

  test('share sheet', async ({ app, context, takeScreenshot }) => {
    const sampleNames = ['oranges', 'pool', 'dunes', 'aurora', 'arcade'];
    const images = await Promise.all(
      sampleNames.map(async (name) => toExternalImage(await createNewImage(name), `${name}.jpg`)),
    );

    const sheet = await shareContent(app, { text: VIDEO.url });
    await expect(sheet.getByText(VIDEO.title)).toBeVisible();
    await takeScreenshot('share-link');

    await getButton(sheet, 'Add tag').click();
    await sheet.getByLabel('Tag name').fill('lighting');
    await sheet.getByLabel('Tag name').press('Enter');
    await sheet.getByLabel('Tag name').fill('d');
    await takeScreenshot('share-tags');

    await shareContent(app, { images: images.slice(0, 1) });
    await expect(sheet.getByText('1 earlier share is waiting')).toBeVisible();
    await takeScreenshot('share-image');

    await shareContent(app, { images: [...images, UNSUPPORTED_FILE] });
    await expect(getButton(sheet, 'Save 5 items')).toBeVisible();
    await takeScreenshot('share-images');

    await shareContent(app, { images: [images[0]!, CORRUPT_FILE] });
    await getButton(sheet, 'Save 2 items').click();
    await expect(app.getByText('1 file wasn’t saved')).toBeVisible();
    await takeScreenshot('share-rejected');

    await getButton(app, 'Done').click();
    await context.setOffline(true);
    await shareContent(app, { text: `${VIDEO.url}3` });
    await expect(sheet.getByText('You’re offline.')).toBeVisible();
    await takeScreenshot('share-offline');

    await shareContent(app, { text: 'NOTE: call back' });
    await expect(sheet.getByText('No link or image')).toBeVisible();
    await takeScreenshot('share-nothing');
  });

  test('share refusals', async ({ page, takeScreenshot }) => {
    await page.goto('/');
    const sheet = await shareContent(page, { text: VIDEO.url });
    await expect(getButton(sheet, 'Sign in')).toBeVisible();
    await takeScreenshot('share-signed-out');

    await getButton(sheet, 'Close').click();
    await openSampleLibrary(page);
    await shareContent(page, { text: VIDEO.url });
    await expect(getButton(sheet, 'Sign in')).toBeVisible();
    await takeScreenshot('share-sample');
  });

  test('adding from the grid', async ({ app, takeScreenshot, isTablet }) => {
    await app.evaluate((text) => window.device.setClipboard({ text }), VIDEO.url);
    await getHomeEntry(app, 'Inbox').click();
    await expect(getButton(app, 'Paste link')).toBeVisible();
    await takeScreenshot('add-paste');

    await getButton(app, 'Add captures').click();
    await takeScreenshot('add-menu');

    await getButton(app, /^Add a link/).click();
    if (!isTablet) await expect(app.getByLabel('Web address')).toBeFocused();
    await app.getByLabel('Web address').fill('call back');
    await getButton(app, 'Save').click();
    await takeScreenshot('add-link');
  });
});
