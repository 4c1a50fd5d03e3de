import { getButton, getHomeEntry } from '../support/actions';
import { describeScreens, expect, test } from '../support/screens';

describeScreens(() => {
  test('home and boards', async ({ app, takeScreenshot }) => {
    await expect(getHomeEntry(app, 'Moodboard')).toBeVisible();
    await takeScreenshot('home');

    await getButton(app, 'New board').click();
    await getButton(app, 'Create board').click();
    await expect(app.getByText('Enter a name.')).toBeVisible();
    await takeScreenshot('board-new');

    await getButton(app, 'Close').click();
    await getButton(app, 'Edit boards').click();
    await takeScreenshot('boards');

    await getButton(app, 'Options for Mobile UI').click();
    await takeScreenshot('board-menu');
  });
});
