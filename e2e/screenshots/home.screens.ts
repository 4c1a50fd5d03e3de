import { getButton, getHomeEntry } from '../support/actions';
import { describeScreens, expect, test } from '../support/screens';

describeScreens(() => {
  test('home and boards', async ({ app, takeScreenshot, isTablet }) => {
    await expect(getHomeEntry(app, 'Moodboard')).toBeVisible();
    await takeScreenshot('home');

    await getButton(app, 'New board').click();
    // The field takes the focus when the bottom sheet has finished opening.
    if (!isTablet) await expect(app.getByLabel('Board name')).toBeFocused();
    await getButton(app, 'Create board').click();
    await expect(app.getByText('Enter a name.')).toBeVisible();
    await takeScreenshot('board-new');

    await getButton(app, 'Close').click();
    await getButton(app, 'Edit boards').click();
    await takeScreenshot('boards');

    await getButton(app, 'Options for Mobile UI').click();
    await takeScreenshot('board-menu');
  });

  test('200 boards with long and Japanese names', async ({
    app,
    seededAccount,
    takeScreenshot,
  }) => {
    const names = [
      'Identity research for the regional museum of maritime history, second round'.padEnd(80, '!'),
      '東京の看板と書体の記録',
    ];
    await seededAccount.pushEdits(
      Array.from({ length: 197 }, (_, index) => ({
        entity: 'board',
        entityId: `board-${index}`,
        op: 'create',
        payload: {
          name: names[index] ?? `Project ${index}`,
          type: 'grid',
          syncEnabled: true,
          sortIndex: index < names.length ? -1 : index + 3,
        },
      })),
    );
    await expect(getButton(app, 'Show all boards')).toBeVisible();
    await takeScreenshot('home-many-boards');

    await getButton(app, 'Show all boards').click();
    await expect(app.getByText('200 boards')).toBeVisible();
    await takeScreenshot('boards-many');
  });
});
