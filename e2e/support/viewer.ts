import { createHash, randomUUID } from 'node:crypto';

import { expect, type Locator, type Page } from '@playwright/test';
import sharp from 'sharp';

import type { Capture } from '@/api/records';
import type { Rect } from '@/utils/geometry';

import { buildCapture } from '../../dev/fixtures/records';
import { getButton, getHomeEntry, getTiles, signInToLibrary } from './actions';
import type { ServerAccount } from './serverAccount';
import { dragFinger } from './touch';

export async function findCapture(account: ServerAccount, title: string): Promise<Capture> {
  const capture = (await account.listRecords('capture')).find((entry) => entry.title === title);
  if (!capture) throw new Error(`No capture has the title ${title}`);
  return capture;
}

/** Returns a PNG that is a table of flat colors, given as rows from the top. */
export function createColorTable(width: number, height: number, rows: string[][]): Promise<Buffer> {
  const cells = rows.flatMap((row, y) =>
    row.map((hex, x) => `<rect x="${x}" y="${y}" width="1" height="1" fill="${hex}"/>`),
  );
  const viewBox = `0 0 ${rows[0]?.length} ${rows.length}`;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="${viewBox}" preserveAspectRatio="none">${cells.join('')}</svg>`;
  return sharp(Buffer.from(svg)).png().toBuffer();
}

/** Adds an image to the account from its second client. */
export async function uploadCapture(
  account: ServerAccount,
  bytes: Buffer,
  fields: Partial<Capture>,
): Promise<Capture> {
  const assetRef = createHash('sha256').update(bytes).digest('hex');
  await account.api.uploadAsset(assetRef, bytes);
  const { width, height } = await sharp(bytes).metadata();
  const capture = buildCapture(randomUUID(), { assetRef, width, height, ...fields });
  await account.pushEdits([
    { entity: 'capture', entityId: capture.id, op: 'create', payload: capture },
  ]);
  return capture;
}

/** Signs in to a library of landscape images, which the grid shows in the order of `fieldsList`. */
export async function signInWithCaptures(
  page: Page,
  account: ServerAccount,
  fieldsList: Partial<Capture>[],
): Promise<void> {
  const bytes = await createColorTable(800, 600, [['#e02020', '#2040e0']]);
  for (const [index, fields] of fieldsList.entries()) {
    const createdAt = new Date(Date.UTC(2026, 0, 31 - index)).toISOString();
    await uploadCapture(account, bytes, { createdAt, ...fields });
  }
  await signInToLibrary(page, account);
}

export async function expectPage(page: Page, title: string, position: string): Promise<void> {
  await expect(getPager(page)).toHaveAccessibleName(title);
  await expect(getPager(page)).toHaveAttribute('aria-valuetext', position);
}

/** Swipes to the next capture for a `step` of 1, and to the previous one for -1. */
export async function swipePage(page: Page, step: 1 | -1): Promise<void> {
  await dragFinger(page, { x: 195 + step * 140, y: 420 }, { x: 195 - step * 140, y: 420 });
}

/** The pager. Its label is the current capture's title, and its value the position. */
export function getPager(page: Page): Locator {
  return page.getByRole('dialog', { name: 'Viewer' }).getByRole('slider');
}

/** Returns the frame of the current image once it has stopped moving. */
export async function getImageBox(page: Page): Promise<Rect> {
  const image = await page.getByTestId('viewer-image').elementHandle();
  await image?.waitForElementState('stable');
  return (await image?.boundingBox()) as Rect;
}

async function waitForViewer(page: Page): Promise<void> {
  await expect(page.getByTestId('viewer-controls')).toHaveCSS('opacity', '1');
}

/** Opens the viewer through a link, among the results for `text`. */
export async function openCapture(page: Page, capture: Capture, text = ''): Promise<void> {
  await page.goto(`/viewer?${new URLSearchParams({ captureId: capture.id, text })}`);
  await waitForViewer(page);
}

/** Opens the first tile of a collection of the home, and returns the tile's frame. */
export async function openFirstTile(page: Page, collectionName: string): Promise<Rect> {
  await getHomeEntry(page, collectionName).click();
  const tile = getTiles(page).first();
  await tile.hover();
  const box = (await tile.boundingBox()) as Rect;
  await tile.click();
  await waitForViewer(page);
  return box;
}

export async function closeViewer(page: Page): Promise<void> {
  await getButton(page, 'Close viewer').click();
  await expect(getPager(page)).toBeHidden();
}
