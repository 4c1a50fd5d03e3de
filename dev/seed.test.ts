import { createApiClient } from '@/api/client';
import { signIn } from '@/api/signIn';

import { readLibrary } from './sample/library';
import { seedSampleLibrary } from './seed';
import { startTestServer, type TestServer } from './testServer';

let server: TestServer;

beforeAll(async () => {
  server = await startTestServer();
});

afterAll(() => server.close());

async function seedAccount() {
  const login = { serverUrl: server.url, ...(await server.createAccount()) };
  await seedSampleLibrary(login);
  const session = await signIn({ ...login, serverAddress: server.url, deviceName: 'Test' });
  if (session.outcome !== 'signedIn') throw new Error(`Sign-in failed: ${session.outcome}.`);
  return { login, api: createApiClient(session) };
}

test('the server returns every sample record as it is bundled', async () => {
  const { api } = await seedAccount();

  const { changes } = await api.pullChanges({ token: null });

  const expectedRecords = Object.values(await readLibrary()).flat();
  expect(new Set(changes.map(({ record }) => record))).toEqual(new Set(expectedRecords));
});

test('a second run adds no change', async () => {
  const { api, login } = await seedAccount();
  const { token } = await api.pullChanges({ token: null });

  await seedSampleLibrary(login);

  expect((await api.pullChanges({ token })).changes).toEqual([]);
});
