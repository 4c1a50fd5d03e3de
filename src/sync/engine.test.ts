import { createApiClient } from '@/api/client';

import { signInTestAccount } from '../../dev/fixtures/accounts';
import { buildLink } from '../../dev/fixtures/changes';
import {
  getCapture,
  listIds,
  saveImage,
  setUpSyncTest,
  waitForStatus,
} from '../../dev/fixtures/syncTest';
import type { TestDevice } from '../../dev/fixtures/testDevice';
import { listChanges } from './changeLists';

const LOGIN_PAGE = '<!doctype html><title>Wi-Fi login</title>';
const context = setUpSyncTest({ basePath: '/library' });

function waitForCaptureChange({ database }: TestDevice) {
  return new Promise<void>((resolve) => {
    database.subscribe((topics) => topics.has('capture') && resolve());
  });
}

test.each([
  ['a closed connection', { disconnect: 'beforeRoute' as const }, 'unreachable'],
  [
    "a proxy's HTML 502",
    { response: { status: 502, body: '<html>Bad Gateway</html>' } },
    'serverError',
  ],
  ['a Wi-Fi login page', { response: { status: 200, body: LOGIN_PAGE } }, 'invalidResponse'],
  [
    'a Wi-Fi login page sent as 403',
    { response: { status: 403, body: LOGIN_PAGE } },
    'invalidResponse',
  ],
  [
    "JSON that is not the API's",
    { response: { status: 200, body: { results: [] } } },
    'invalidResponse',
  ],
  ['429', { response: { status: 429 } }, 'rateLimited'],
  ['507', { response: { status: 507 } }, 'serverStorageFull'],
])(
  'after %s the device is still signed in and keeps its queue',
  async (_name, fault, errorCode) => {
    const { backend, device } = context;
    await device.commands.setFavorite(['a'], true);
    for (const route of ['GET /changes', 'POST /changes']) {
      backend.injectFault({ ...fault, route, count: 1 });
      await device.engine.requestSync();
      expect(device.engine.getStatus()).toMatchObject({
        phase: 'waitingToRetry',
        accountStatus: 'available',
        waitingCount: 1,
        errorCode,
      });
    }
    expect(await listChanges(device.database, 'queued')).toMatchObject([
      { attempts: 2, cause: errorCode },
    ]);
  },
);

test('a 403 restricts the account', async () => {
  context.backend.injectFault({ response: { status: 403 } });
  await context.device.engine.requestSync();
  expect(context.device.engine.getStatus()).toMatchObject({
    phase: 'idle',
    accountStatus: 'restricted',
  });
});

test('a 401 signs out, and the queue resumes when the account signs in again', async () => {
  const { backend, session, device, api } = context;
  await device.commands.setFavorite(['a'], true);
  await api.signOut();
  await device.engine.requestSync();
  expect(device.engine.getStatus()).toMatchObject({
    phase: 'idle',
    accountStatus: 'noAccount',
    waitingCount: 1,
  });

  context.api = createApiClient(await signInTestAccount(backend.url, session));
  await device.restart(context.api);
  await device.engine.requestSync();
  expect(await context.getServerCapture('a')).toMatchObject({ isFavorite: true });
});

test('a started engine retries by itself after a failure', async () => {
  const { backend, device } = context;
  await device.commands.setFavorite(['a'], true);
  backend.injectFault({ route: 'POST /changes', response: { status: 503 }, count: 2 });
  device.engine.start();
  await waitForStatus(device, ({ phase, waitingCount }) => phase === 'idle' && waitingCount === 0);
  expect(await context.getServerCapture('a')).toMatchObject({ isFavorite: true });
});

test('under a sub-path, an imported image reaches a second device without any request to sync', async () => {
  const { device } = context;
  const otherDevice = await context.addDevice();
  for (const { engine } of [device, otherDevice]) engine.start();
  for (const { engine } of [device, otherDevice]) await engine.requestSync();
  const arrival = waitForCaptureChange(otherDevice);
  const { id } = await saveImage(device);
  await arrival;
  expect(await listIds(otherDevice)).toContain(id);
});

test('requests made during a sync share the one that follows it', async () => {
  const { backend, device } = context;
  backend.requests.length = 0;
  const syncing = waitForStatus(device, ({ phase }) => phase === 'syncing');
  void device.engine.requestSync();
  await syncing;
  await Promise.all([1, 2, 3].map(() => device.engine.requestSync()));
  expect(backend.requests).toEqual(['GET /changes', 'GET /changes']);
});

test('stop cancels a request that hangs', async () => {
  const { backend, device } = context;
  backend.injectFault({ delay: new Promise(() => {}) });
  const syncing = waitForStatus(device, ({ phase }) => phase === 'syncing');
  device.engine.start();
  await syncing;
  await device.engine.stop();
  expect(device.engine.getStatus()).toMatchObject({ phase: 'idle', errorCode: null });
});

test('a full disk is reported, stores no part of a page, and lets queued edits out', async () => {
  const { backend, session, device } = context;
  await device.commands.setFavorite(['a'], true);
  backend.storeRecords(session.email, 'capture', [buildLink('d')]);
  device.isDiskFull = (sql) => sql.includes('change_token');
  await device.engine.requestSync();
  expect(device.engine.getStatus().errorCode).toBe('deviceStorageFull');
  expect(await getCapture(device, 'd')).toBeUndefined();
  expect(await context.getServerCapture('a')).toMatchObject({ isFavorite: true });

  device.isDiskFull = () => false;
  await device.engine.requestSync();
  expect(await listIds(device)).toEqual(['a', 'b', 'c', 'd']);
});

test('a diagnostic event has only a name, a duration and an error code', async () => {
  const { backend, device } = context;
  backend.injectFault({ response: { status: 500, body: { code: 'x', message: 'Private title' } } });
  await device.engine.requestSync();
  expect(device.events.at(-1)).toEqual({
    type: 'diagnostic',
    name: 'sync',
    durationMs: expect.any(Number),
    errorCode: 'serverError',
  });
});
