import { join } from 'node:path';

import type { Locator, Page } from '@playwright/test';
import sharp from 'sharp';

import type { ExternalImage, IncomingContent } from '@/services/types';

import { buildPage } from '../../dev/fixtures/testSite';

export const VIDEO = { url: 'https://vimeo.com/4815162', title: 'Lighting a lake at dusk' };

/** Returns a mirrored sample image, which the library does not hold yet. */
export function createNewImage(sampleName: string): Promise<Buffer> {
  const path = join(__dirname, `../../assets/sample/${sampleName}.webp`);
  return sharp(path).flop().resize(720).jpeg().toBuffer();
}

export function toExternalImage(bytes: Buffer, fileName: string | null): ExternalImage {
  return { uri: `data:application/octet-stream;base64,${bytes.toString('base64')}`, fileName };
}

/** Answers every request for the site of `VIDEO` inside the browser, unless that is offline. */
export async function serveVideoSite(page: Page): Promise<void> {
  const coverBytes = await createNewImage('lilac-lake');
  await page.route('https://vimeo.com/**', async (route) => {
    if (!(await page.evaluate(() => navigator.onLine))) return route.abort();
    const isCover = route.request().url().endsWith('/cover');
    return route.fulfill({
      headers: { 'Access-Control-Allow-Origin': '*' },
      body: isCover ? coverBytes : buildPage({ title: VIDEO.title, coverUrl: '/cover' }),
    });
  });
}

/** Shares from another app, and returns the share sheet. */
export async function shareContent(
  page: Page,
  content: Partial<IncomingContent>,
): Promise<Locator> {
  await page.waitForFunction(() => window.device);
  await page.evaluate((sharedContent) => window.device.share(sharedContent), content);
  return getShareSheet(page);
}

export function getShareSheet(page: Page): Locator {
  return page.getByRole('dialog', { name: 'Save to Tearsheet' });
}
