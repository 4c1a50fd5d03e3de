import type { Page } from '@playwright/test';

import { getButton } from '../support/actions';
import { describeScreens, expect, test } from '../support/screens';
import { findCapture, getImageBox, openCapture } from '../support/viewer';

/** The browser loads images lazily, so a part far below the viewport never finishes. */
async function waitForFullImage(page: Page): Promise<void> {
  const loadingParts = page.getByTestId('viewer-image').getByTestId('loading-image');
  await expect(page.getByTestId('viewer-image')).toBeInViewport();
  await expect(loadingParts.first()).not.toBeInViewport();
}

describeScreens(() => {
  test('viewer and details', async ({ app, seededAccount, takeScreenshot }) => {
    await openCapture(app, await findCapture(seededAccount, 'Recipe detail'), 'cardamom');
    await waitForFullImage(app);
    await takeScreenshot('viewer');

    await getButton(app, 'Eyedropper').click();
    await expect(app.getByTestId('sampled-color')).toBeVisible();
    const { x, y, width, height } = await getImageBox(app);
    await app.touchscreen.tap(x + width * 0.696, y + height * 0.262);
    await takeScreenshot('viewer-eyedropper');

    await getButton(app, 'Cancel').click();
    await getButton(app, 'Info').click();
    await takeScreenshot('details');

    await getButton(app, 'Add tag').click();
    await takeScreenshot('details-tags');

    await getButton(app, 'More').click();
    await takeScreenshot('viewer-menu');
  });

  test('viewer states', async ({ app, seededAccount, context, takeScreenshot }) => {
    await openCapture(app, await findCapture(seededAccount, 'Walking tours, full page'), 'walk');
    await waitForFullImage(app);
    await takeScreenshot('viewer-tall');

    const link = await findCapture(seededAccount, 'Notes on optical sizing');
    await openCapture(app, link);
    await takeScreenshot('viewer-link-without-cover');

    await seededAccount.pushEdits([{ entity: 'capture', entityId: link.id, op: 'delete' }]);
    await expect(app.getByText('This capture was deleted')).toBeVisible();
    await takeScreenshot('viewer-deleted');

    await app.route('**/assets/*.preview', (route) => route.abort());
    await openCapture(app, await findCapture(seededAccount, 'Poppies behind fluted glass'));
    await context.setOffline(true);
    await expect(app.getByText('The full image loads when you’re back online')).toBeVisible();
    await takeScreenshot('viewer-offline');

    await getButton(app, 'Info').click();
    await takeScreenshot('details-pending');
  });

  test('recently deleted', async ({ app, seededAccount, takeScreenshot }) => {
    await getButton(app, 'Recently deleted').click();
    await expect(app.getByText('Nothing deleted')).toBeVisible();
    await takeScreenshot('deleted-empty');

    const captures = (await seededAccount.listRecords('capture')).slice(0, 9);
    await seededAccount.pushEdits(
      captures.map(({ id }) => ({ entity: 'capture', entityId: id, op: 'delete' })),
    );
    await expect(app.getByTestId('deleted-capture').first()).toBeVisible();
    await takeScreenshot('deleted');
  });
});
