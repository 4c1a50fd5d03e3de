import type { Page } from '@playwright/test';

import type { Capture } from '@/api/records';
import { deriveTagId } from '@/library/derivedIds';

import { getButton, getTiles, getToast } from './support/actions';
import { expect, test } from './support/fixtures';
import { addCaptures, getGrid, getTile, listVisibleTiles, openGrid } from './support/grid';
import type { ServerAccount } from './support/serverAccount';
import { dragFinger, getCenter, LONG_PRESS_MS, pressAndHold } from './support/touch';

/** Selects the first two tiles, and returns their titles. */
async function selectTwoTiles(page: Page): Promise<string[]> {
  const titles = (await listVisibleTiles(page)).slice(0, 2).map(({ title }) => title);
  await pressAndHold(getTile(page, titles[0]!));
  await getTile(page, titles[1]!).click();
  await expect(page.getByText('2 selected')).toBeVisible();
  return titles;
}

async function chooseFromMenu(page: Page, name: string): Promise<void> {
  await getButton(page, 'More actions').click();
  await getButton(page.getByRole('dialog'), new RegExp(`^${name}`)).click();
}

async function listCapturesByTitle(account: ServerAccount, titles: string[]) {
  const captures = await account.listRecords('capture');
  return captures
    .filter(({ title }) => titles.includes(title ?? ''))
    .sort((first, second) => first.id.localeCompare(second.id));
}

async function findBoardId(account: ServerAccount, boardName: string): Promise<string> {
  return (await account.listRecords('board')).find(({ name }) => name === boardName)!.id;
}

interface BulkCase {
  name: string;
  collection: string;
  act: (page: Page) => Promise<void>;
  message: string;
  /** Resolves with what the edit changes in each capture, or with null when it deletes them. */
  getExpected: (account: ServerAccount) => Promise<Partial<Capture> | null>;
}

const containing = (id: string) => expect.arrayContaining([id]) as unknown as string[];

const BULK_CASES: BulkCase[] = [
  {
    name: 'Move',
    collection: 'Inbox',
    act: async (page) => {
      await getButton(page, 'Move to board').click();
      await getButton(page.getByRole('dialog'), /^Landscapes/).click();
    },
    message: 'Moved 2 captures to Landscapes',
    getExpected: async (account) => ({
      inInbox: false,
      boardIds: containing(await findBoardId(account, 'Landscapes')),
    }),
  },
  {
    name: 'Add to board',
    collection: 'Inbox',
    act: async (page) => {
      await chooseFromMenu(page, 'Add to board');
      await getButton(page.getByRole('dialog'), /^Landscapes/).click();
    },
    message: 'Added 2 captures to Landscapes',
    getExpected: async (account) => ({
      inInbox: true,
      boardIds: containing(await findBoardId(account, 'Landscapes')),
    }),
  },
  {
    name: 'Remove from Inbox',
    collection: 'Inbox',
    act: (page) => chooseFromMenu(page, 'Remove from Inbox'),
    message: 'Removed 2 captures from Inbox',
    getExpected: async () => ({ inInbox: false }),
  },
  {
    name: 'Remove from board',
    collection: 'Mobile UI',
    act: (page) => chooseFromMenu(page, 'Remove from board'),
    message: 'Removed 2 captures from this board',
    getExpected: async () => ({ boardIds: [] }),
  },
  {
    name: 'Favorite',
    collection: 'Inbox',
    act: (page) => getButton(page, 'Favorite').click(),
    message: 'Added 2 captures to Favorites',
    getExpected: async () => ({ isFavorite: true }),
  },
  {
    name: 'Delete',
    collection: 'Inbox',
    act: (page) => getButton(page, 'Delete').click(),
    message: 'Deleted 2 captures',
    getExpected: async () => null,
  },
  {
    name: 'Tag',
    collection: 'Inbox',
    act: async (page) => {
      await getButton(page, 'Tag').click();
      await page.getByRole('textbox').fill('shortlist');
      await getButton(page, 'Apply tags').click();
    },
    message: 'Tagged 2 captures',
    getExpected: async () => ({ tagIds: containing(deriveTagId('shortlist')) }),
  },
];

for (const { name, collection, act, message, getExpected } of BULK_CASES) {
  test(`${name} can be undone, and reaches the server`, async ({ app, seededAccount }) => {
    await openGrid(app, collection);
    const expected = await getExpected(seededAccount);
    const titles = await selectTwoTiles(app);
    const readCaptures = () => listCapturesByTitle(seededAccount, titles);
    const originals = await readCaptures();

    // Undo comes first, because its toast does not wait for the server.
    await act(app);
    await getButton(getToast(app).filter({ hasText: message }), 'Undo').click();
    await expect.poll(readCaptures).toEqual(
      originals.map((capture) => ({
        ...capture,
        modifiedAt: expect.not.stringContaining(capture.modifiedAt),
      })),
    );
    await expect(getTile(app, titles[0]!)).toBeVisible();

    await selectTwoTiles(app);
    await act(app);
    await expect.poll(readCaptures).toMatchObject(expected ? [expected, expected] : []);
  });
}

test('Select all includes the captures that are not loaded', async ({ app, seededAccount }) => {
  await addCaptures(
    seededAccount,
    Array.from({ length: 300 }, (_, index) => ({ title: `Old ${index}`, createdAt: new Date(0) })),
  );
  const countFavorites = async () =>
    (await seededAccount.listRecords('capture')).filter(({ isFavorite }) => isFavorite).length;
  const captureCount = (await seededAccount.listRecords('capture')).length;
  await openGrid(app, 'All');
  await expect(app.getByText(`${captureCount} captures`)).toBeVisible();

  await getButton(app, 'Select').click();
  await getButton(app, 'Select all').click();
  await expect(app.getByText(`${captureCount} selected`)).toBeVisible();
  await getButton(app, 'Favorite').click();

  await expect.poll(countFavorites).toBe(captureCount);
});

test('dragging after a long press extends the selection', async ({ app }) => {
  await openGrid(app, 'All');
  const [first, , third] = await listVisibleTiles(app);
  const from = await getCenter(getTile(app, first!.title));

  await dragFinger(app, from, { ...from, x: third!.x + 20 }, { holdMs: LONG_PRESS_MS });

  await expect(app.getByText('3 selected')).toBeVisible();
  await expect(getTiles(app).getByTestId('selected-mark')).toHaveCount(3);
});

test('dragging to the bottom edge scrolls and selects to the end', async ({
  app,
  seededAccount,
}) => {
  const captureCount = (await seededAccount.listRecords('capture')).length;
  await openGrid(app, 'All');
  const [first] = await listVisibleTiles(app);
  const from = await getCenter(getTile(app, first!.title));
  const countSelected = async () => parseInt(await app.getByText(/^\d+ selected$/).innerText());

  await dragFinger(
    app,
    from,
    { ...from, y: 690 },
    {
      holdMs: LONG_PRESS_MS,
      beforeRelease: () => expect.poll(countSelected).toBeGreaterThan(captureCount - 10),
    },
  );

  expect(await getGrid(app).evaluate((grid) => grid.scrollTop)).toBeGreaterThan(1000);
});
