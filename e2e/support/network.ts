import type { Page } from '@playwright/test';

/**
 * Makes the server unreachable, and returns a function that reconnects. Unlike Playwright's
 * offline mode, it lets the preview itself reload, as a phone restarts an installed app.
 */
export async function disconnectServer(
  page: Page,
  serverUrl: string,
): Promise<() => Promise<void>> {
  const pattern = `${serverUrl}/**`;
  await page.route(pattern, (route) => route.abort('internetdisconnected'));
  return async () => {
    await page.unroute(pattern);
    await page.evaluate(() => window.dispatchEvent(new Event('online')));
  };
}
