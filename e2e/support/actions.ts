import { expect, type Locator, type Page } from '@playwright/test';

interface Credentials {
  serverUrl: string;
  email: string;
  password: string;
}

/** Finds a visible button by its whole accessible name, or by a pattern. */
export function getButton(scope: Page | Locator, name: string | RegExp): Locator {
  return scope.getByRole('button', { name, exact: true });
}

/** Finds the row, chip or card of the home that starts with `name` and ends with a count. */
export function getHomeEntry(page: Page, name: string): Locator {
  const escapedName = name.replace(/[^\w ]/g, '\\$&');
  return getButton(page, new RegExp(`^${escapedName},? [\\d,]+( captures?)?$`));
}

export function getTiles(page: Page): Locator {
  return page.getByTestId('capture-tile').filter({ visible: true });
}

export function getToast(page: Page): Locator {
  return page.getByTestId('toast');
}

export async function submitSignIn(
  page: Page,
  { serverUrl, email, password }: Credentials,
): Promise<void> {
  await page.getByLabel('Server address').fill(serverUrl);
  await page.getByLabel('Email').fill(email);
  await page.getByLabel('Password').fill(password);
  await page.getByLabel('Password').press('Enter');
}

export async function signInToLibrary(page: Page, credentials: Credentials): Promise<void> {
  await page.goto('/sign-in');
  await submitSignIn(page, credentials);
  await expect(page.getByText('Synced just now')).toBeVisible({ timeout: 60_000 });
}

export async function openSampleLibrary(page: Page): Promise<void> {
  await page.goto('/');
  await getButton(page, 'Try sample library').click();
  await expect(getHomeEntry(page, 'Inbox')).toBeVisible();
}

/** Opens a tab from the phone's bar or the tablet's sidebar. */
export async function openTab(page: Page, name: 'Library' | 'Search' | 'Settings'): Promise<void> {
  const sidebarButton = getButton(page.getByRole('navigation'), name);
  await page.getByRole('tab', { name }).or(sidebarButton).click();
}

/** Creates a board from the home, and returns there. */
export async function createBoard(page: Page, name: string): Promise<void> {
  await getButton(page, 'New board').click();
  await page.getByLabel('Board name').fill(name);
  await getButton(page, 'Create board').click();
  await expect(page.getByText('This board is empty')).toBeVisible();
  await page.goBack();
}
