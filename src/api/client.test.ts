import { startFakeBackend, type FakeBackend } from '../../dev/fakeBackend';
import { createTestSession } from '../../dev/fixtures/accounts';
import { createApiClient, type ApiClient } from './client';

let backend: FakeBackend;

beforeEach(async () => {
  backend = await startFakeBackend();
});
afterEach(() => backend.close());

test.each([
  ['a request', (api: ApiClient) => api.getLibrary()],
  ['an upload', (api: ApiClient) => api.uploadAsset('ref', new Uint8Array(1))],
  ['a download', (api: ApiClient) => api.downloadAsset('ref')],
])('%s that gets no answer times out', async (_name, sendRequest) => {
  const api = createApiClient({ ...(await createTestSession(backend)), timeoutMs: 50 });
  backend.injectFault({ delay: new Promise(() => {}) });
  await expect(sendRequest(api)).rejects.toMatchObject({ kind: 'timeout' });
});

test("a Wi-Fi login page does not pass for a revocation's empty response", async () => {
  const api = createApiClient(await createTestSession(backend));
  backend.injectFault({ response: { status: 200, body: '<html></html>' } });
  await expect(api.signOut()).rejects.toMatchObject({ kind: 'invalidResponse' });
});
