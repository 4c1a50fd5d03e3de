import { getButton } from './support/actions';
import { DEVICES } from './support/devices';
import { expect, test } from './support/fixtures';
import { countColumns, getGrid, listVisibleTiles, openGrid, scrollGrid } from './support/grid';
import { getCenter, pinchFingers } from './support/touch';

test('a phone has 2 columns at 320 dp, and 3 at 390 dp and in landscape', async ({ app }) => {
  await openGrid(app, 'All');

  for (const [device, expectedCount] of [
    [DEVICES.phone, 3],
    [DEVICES.smallPhone, 2],
    [DEVICES.phoneLandscape, 3],
  ] as const) {
    await app.setViewportSize(device.viewport);
    await expect.poll(() => countColumns(app)).toBe(expectedCount);
  }
});

test('the density control keeps the top capture in view, and is remembered', async ({ app }) => {
  await openGrid(app, 'All');
  await scrollGrid(app, 1200);
  const [topTile] = await listVisibleTiles(app);

  await getButton(app, /^Tile size/).click();

  await expect.poll(() => countColumns(app)).toBe(2);
  await expect
    .poll(async () => (await listVisibleTiles(app)).slice(0, 3).map(({ title }) => title))
    .toContain(topTile!.title);
  await app.reload();
  await expect.poll(() => countColumns(app), { timeout: 30_000 }).toBe(2);
});

test('pinching changes the density within the range', async ({ app }) => {
  await openGrid(app, 'All');
  const center = await getCenter(getGrid(app));

  await pinchFingers(app, center, 60, 300);
  await expect.poll(() => countColumns(app)).toBe(2);

  await pinchFingers(app, center, 300, 60);
  await expect.poll(() => countColumns(app)).toBe(3);
});

test.describe('tablet', () => {
  test.use(DEVICES.tablet);

  test('columns follow the width through rotation and sidebar collapse', async ({ app }) => {
    await expect.poll(() => countColumns(app)).toBe(6);

    await app.setViewportSize(DEVICES.tabletPortrait.viewport);
    await expect.poll(() => countColumns(app)).toBe(4);

    await getButton(app, 'Hide sidebar').click();
    await expect.poll(() => countColumns(app)).toBe(5);

    await getButton(app, /^Tile size/).click();
    await app.getByRole('radio', { name: '7 columns' }).click();
    await expect.poll(() => countColumns(app)).toBe(7);
  });
});
