import { test as baseTest, expect, type Page } from '@playwright/test';

import { seedSampleLibrary } from '../../dev/seed';
import { startTestServer, type TestServer } from '../../dev/testServer';
import { signInToLibrary } from './actions';
import { createServerAccount, type ServerAccount } from './serverAccount';

interface TestFixtures {
  /** A new account without records. */
  account: ServerAccount;
  /** `account`, holding the sample library. */
  seededAccount: ServerAccount;
  /** The page, signed in to `seededAccount`, after its first sync. */
  app: Page;
}

function getPreviewUrl(): string {
  return process.env.TEARSHEET_PREVIEW_URL as string;
}

export const test = baseTest.extend<TestFixtures, { server: TestServer }>({
  server: [
    async ({}, use) => {
      const server = await startTestServer({ corsOrigins: [getPreviewUrl()] });
      await use(server);
      await server.close();
    },
    { scope: 'worker' },
  ],

  baseURL: ({}, use) => use(getPreviewUrl()),

  // An uncaught exception fails the test, even when every assertion holds.
  page: async ({ page }, use) => {
    const errors: string[] = [];
    page.on('pageerror', (error) => errors.push(error.stack ?? error.message));
    await use(page);
    expect(errors).toEqual([]);
  },

  account: async ({ server }, use) => use(await createServerAccount(server)),

  seededAccount: async ({ account }, use) => {
    await seedSampleLibrary(account);
    await use(account);
  },

  app: async ({ page, seededAccount }, use) => {
    await signInToLibrary(page, seededAccount);
    await use(page);
  },
});

export { expect };
