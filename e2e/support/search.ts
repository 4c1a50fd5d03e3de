import { expect, type Locator, type Page } from '@playwright/test';

import type { Edit } from '@/api/edits';
import type { Capture } from '@/api/records';

import { buildCapture } from '../../dev/fixtures/records';
import { getTiles, openTab } from './actions';

export function getSearchInput(page: Page): Locator {
  return page.getByTestId('search-input');
}

export function getResultCount(page: Page): Locator {
  return page.getByTestId('result-count');
}

export function getSwatch(page: Page, name: string | RegExp): Locator {
  return page.getByRole('checkbox', { name, exact: true });
}

/** Finds a tile by its title. The role leaves out the tiles of a tab behind the current one. */
export function getResult(page: Page, title: string): Locator {
  return getTiles(page).and(page.getByRole('button', { name: title }));
}

/** Opens Search, enters `text` and waits for its first results. */
export async function searchFor(page: Page, text: string): Promise<void> {
  await openTab(page, 'Search');
  await getSearchInput(page).fill(text);
  await expect(getResultCount(page)).toBeVisible();
}

/** Returns the edit that creates a link without a cover, which needs no upload. */
export function createCaptureEdit(entityId: string, fields: Partial<Capture>): Edit {
  const link = { kind: 'link', assetRef: null, thumbRef: null, width: 0, height: 0 } as const;
  const payload = buildCapture(entityId, {
    ...link,
    sourceUrl: 'https://example.test/',
    ...fields,
  });
  return { entity: 'capture', entityId, op: 'create', payload };
}
