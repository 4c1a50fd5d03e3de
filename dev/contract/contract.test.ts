import { createApiClient } from '@/api/client';

import { startFakeBackend } from '../fakeBackend';
import { createTestSession } from '../fixtures/accounts';
import { startTestServer } from '../testServer';
import { describeAssets } from './assets';
import type { ContractContext } from './context';
import { describeFeed } from './feed';
import { describePush } from './push';
import { describeSessions } from './sessions';

describe.each([
  ['the server', startTestServer],
  ['the fake backend', startFakeBackend],
])('%s', (_name, startBackend) => {
  const context = {} as ContractContext;

  beforeAll(async () => {
    context.backend = await startBackend();
  });
  beforeEach(async () => {
    context.session = await createTestSession(context.backend);
    context.api = createApiClient(context.session);
  });
  afterAll(() => context.backend.close());

  describeSessions(context);
  describeFeed(context);
  describePush(context);
  describeAssets(context);
});
