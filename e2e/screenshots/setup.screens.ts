import { getButton, openSampleLibrary, submitSignIn } from '../support/actions';
import { describeScreens, expect, test } from '../support/screens';

describeScreens(() => {
  test('setup guide and sign-in', async ({ page, account, takeScreenshot }) => {
    await page.goto('/');
    await expect(page.getByText('Not signed in')).toBeVisible();
    await takeScreenshot('setup');

    await getButton(page, 'Sign in').click();
    await takeScreenshot('sign-in');

    await submitSignIn(page, { ...account, password: 'not the password' });
    await expect(page.getByText('Wrong email or password.')).toBeVisible();
    await takeScreenshot('sign-in-refused');

    await getButton(page, 'Forgot password?').click();
    await getButton(page, 'Send code').click();
    await expect(page.getByText('Ask its owner')).toBeVisible();
    await takeScreenshot('password-reset');

    await getButton(page, 'Back').click();
    await submitSignIn(page, account);
    await expect(page.getByText('No library yet')).toBeVisible();
    await takeScreenshot('setup-no-library');

    await getButton(page, 'Show how to run the desktop app').click();
    await takeScreenshot('setup-desktop');
  });

  test('sample library', async ({ page, takeScreenshot }) => {
    await openSampleLibrary(page);
    await takeScreenshot('sample');
  });

  test('signed out', async ({ app, seededAccount, takeScreenshot }) => {
    await seededAccount.revokeAppSessions();
    await app.reload();
    await expect(getButton(app, 'Browse saved copy')).toBeVisible();
    await takeScreenshot('setup-signed-out');

    await getButton(app, 'Browse saved copy').click();
    await takeScreenshot('home-signed-out');
  });

  test('unknown link', async ({ page, takeScreenshot }) => {
    await page.goto('/no-such-screen');
    await expect(page.getByText('Nothing here')).toBeVisible();
    await takeScreenshot('not-found');
  });
});
