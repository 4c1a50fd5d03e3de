import { startFakeBackend, type FakeBackend } from '../../dev/fakeBackend';
import { signIn } from './signIn';

const ACCOUNT = { email: 'ada@example.test', password: 'correct password' };
let backend: FakeBackend;

beforeEach(async () => {
  backend = await startFakeBackend({ basePath: '/library' });
  await backend.createAccount(ACCOUNT);
});
afterEach(() => backend.close());

const signInAt = (serverAddress: string) =>
  signIn({ ...ACCOUNT, serverAddress, deviceName: 'Phone' });

test('an address with a sub-path and a trailing slash signs in', async () => {
  expect(await signInAt(`${backend.url}/`)).toMatchObject({
    outcome: 'signedIn',
    serverUrl: backend.url,
  });
});

test('text that is no address is reported', async () => {
  expect(await signInAt('my server')).toEqual({ outcome: 'invalidAddress' });
});

test.each([
  ['closes the connection', { disconnect: 'beforeRoute' as const }, 'unreachable'],
  ['serves a web page', { response: { status: 200, body: '<html></html>' } }, 'notTearsheet'],
  ['is another API', { response: { status: 200, body: { status: 'ok' } } }, 'notTearsheet'],
  ['has no such route', { response: { status: 404 } }, 'notTearsheet'],
  ['asks for its own sign-in', { response: { status: 401 } }, 'notTearsheet'],
  [
    'is a proxy whose server is down',
    { response: { status: 502, body: '<html></html>' } },
    'serverError',
  ],
])('a host that %s is not sent the password', async (_name, fault, outcome) => {
  backend.injectFault(fault);
  expect(await signInAt(backend.url)).toEqual({ outcome });
  expect(backend.requests).toEqual(['GET /health']);
});
