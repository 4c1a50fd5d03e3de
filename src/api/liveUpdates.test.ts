import { EventEmitter, once } from 'node:events';

import { startFakeBackend, type FakeBackend } from '../../dev/fakeBackend';
import { createTestSession } from '../../dev/fixtures/accounts';
import { subscribeToChanges } from './liveUpdates';

let backend: FakeBackend;
let unsubscribe: () => void;

beforeEach(async () => {
  backend = await startFakeBackend();
});
afterEach(() => {
  unsubscribe();
  return backend.close();
});

function subscribe(session: { serverUrl: string; token: string }) {
  const calls = new EventEmitter();
  const listener = jest.fn(() => calls.emit('call'));
  unsubscribe = subscribeToChanges(session, listener);
  return { listener, waitForCall: () => once(calls, 'call') };
}

test('a dropped socket reconnects and calls the listener, since events may have been missed', async () => {
  const { listener, waitForCall } = subscribe(await createTestSession(backend));
  await waitForCall();
  backend.dropSockets();
  await waitForCall();
  expect(listener).toHaveBeenCalledTimes(2);
});

test('a rejected token calls the listener, so that a request can find the 401', async () => {
  const { listener, waitForCall } = subscribe({ serverUrl: backend.url, token: 'revoked' });
  await waitForCall();
  expect(listener).toHaveBeenCalledTimes(1);
});
