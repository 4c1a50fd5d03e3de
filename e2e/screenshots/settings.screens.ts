import { createBoard, getButton, openTab } from '../support/actions';
import { disconnectServer } from '../support/network';
import { describeScreens, expect, test } from '../support/screens';

describeScreens(() => {
  test('settings', async ({ app, takeScreenshot }) => {
    await openTab(app, 'Settings');
    await takeScreenshot('settings');

    await getButton(app, 'Signed-in devices').click();
    await expect(app.getByText('Studio desktop')).toBeVisible();
    await takeScreenshot('settings-devices');

    await getButton(app, 'Back').click();
    await app.getByRole('switch', { name: 'Anonymous diagnostics' }).click();
    await getButton(app, 'Sync now').click();
    await getButton(app, 'Sign out').scrollIntoViewIfNeeded();
    await takeScreenshot('settings-end');

    await getButton(app, 'Diagnostics log').click();
    await takeScreenshot('settings-diagnostics');

    await getButton(app, 'Back').click();
    await getButton(app, 'Licenses').click();
    await getButton(app, /^axios/).click();
    await takeScreenshot('settings-license');
  });

  test('unsynced changes', async ({ app, seededAccount, takeScreenshot }) => {
    const refuseChange = ({ id }: { id: string }) => ({
      id,
      status: 422,
      record: null,
      error: { code: 'invalid_payload', message: 'name: Length must be between 1 and 80.' },
    });
    await app.route(`${seededAccount.serverUrl}/changes`, async (route) => {
      const results = route.request().postDataJSON().changes.map(refuseChange);
      await route.fulfill({ json: { results, serverTime: new Date().toISOString() } });
    });
    await createBoard(app, 'Winter lookbook');
    await expect(getButton(app, 'Not synced (1)')).toBeVisible();
    await disconnectServer(app, seededAccount.serverUrl);
    await createBoard(app, 'Signage');
    await expect(getButton(app, 'Waiting to sync (1)')).toBeVisible();
    await takeScreenshot('home-offline');

    await getButton(app, 'Waiting to sync (1)').click();
    await takeScreenshot('settings-changes');

    await getButton(app, 'Back').click();
    await getButton(app, 'Sign out').click();
    await takeScreenshot('settings-sign-out');
  });
});
