import { ApiError } from '@/api/errors';
import { listBoards } from '@/library/queries/boards';

import { buildLink } from '../../dev/fixtures/changes';
import { buildBoard } from '../../dev/fixtures/records';
import { getCapture, listIds, setUpSyncTest } from '../../dev/fixtures/syncTest';

const context = setUpSyncTest();

function storeLinks(count: number) {
  const links = Array.from({ length: count }, (_, index) =>
    buildLink(`link${index}`, { createdAt: new Date(index * 1000).toISOString() }),
  );
  context.backend.storeRecords(context.session.email, 'capture', links);
}

const failLaterPages = () =>
  context.backend.injectFault({
    route: 'GET /changes',
    isMatch: ({ query }) => 'token' in query,
    disconnect: 'beforeRoute',
  });

test('a sync finds the library, and that and its time survive a restart', async () => {
  const { device } = context;
  expect(await listIds(device)).toEqual(['a', 'b', 'c']);
  const { lastSyncAt } = device.engine.getStatus();
  await device.restart();
  expect(lastSyncAt).toEqual(expect.any(String));
  expect(device.engine.getStatus()).toMatchObject({
    libraryFound: true,
    lastSyncAt,
    firstSyncProgress: null,
  });
});

test('an interrupted first sync shows the newest captures, and resumes with its progress', async () => {
  storeLinks(997);
  const device = await context.addDevice();
  failLaterPages();
  await device.engine.requestSync();
  await device.restart();
  expect(device.engine.getStatus().firstSyncProgress).toEqual({
    receivedCount: 200,
    totalCount: 1000,
  });
  expect(await listIds(device)).toContain('link996');

  context.backend.clearFaults();
  const receivedCounts = new Set();
  device.engine.subscribe(() =>
    receivedCounts.add(device.engine.getStatus().firstSyncProgress?.receivedCount),
  );
  await device.engine.requestSync();
  expect([...receivedCounts]).toEqual([200, 700, undefined]);
  expect(await listIds(device)).toHaveLength(1000);
});

test('an edit made during a first sync is pushed before that sync ends', async () => {
  storeLinks(1000);
  const device = await context.addDevice();
  failLaterPages();
  await device.engine.requestSync();
  await device.commands.setFavorite(['a'], true);
  context.backend.clearFaults();
  context.backend.requests.length = 0;
  await device.engine.requestSync();
  expect(context.backend.requests.slice(0, 3)).toEqual([
    'GET /changes',
    'POST /changes',
    'GET /changes',
  ]);
  expect(await listIds(device)).toHaveLength(1003);
});

test('pages shrink until they arrive within the timeout', async () => {
  storeLinks(150);
  const { api } = context;
  const device = await context.addDevice();
  await device.restart({
    ...api,
    pullChanges: (page) =>
      page.limit! > 100
        ? Promise.reject(new ApiError('timeout', 'Timed out'))
        : api.pullChanges(page),
  });
  await device.engine.requestSync();
  expect(device.engine.getStatus().errorCode).toBe('timeout');
  await device.engine.requestSync();
  expect(await listIds(device)).toContain('link149');
});

test('an unreadable record is reported until it is readable, and the rest of its page is stored', async () => {
  const { backend, session, device } = context;
  backend.storeRecords(session.email, 'capture', [
    buildLink('d', { palette: 'red' as never }),
    buildLink('e'),
  ]);
  await device.engine.requestSync();
  expect(await listIds(device)).toEqual(['a', 'b', 'c', 'e']);
  expect(device.events).toContainEqual({ type: 'recordsUnreadable', recordCount: 1 });
  expect(device.engine.getStatus().unreadableCount).toBe(1);

  backend.storeRecords(session.email, 'capture', [buildLink('d')]);
  await device.engine.requestSync();
  expect(device.engine.getStatus().unreadableCount).toBe(0);
});

test('unknown entities and fields are ignored', async () => {
  const { backend, session, device } = context;
  backend.storeRecords(session.email, 'comment' as never, [buildLink('comment')]);
  backend.storeRecords(session.email, 'capture', [buildLink('d', { rating: 5 } as never)]);
  await device.engine.requestSync();
  expect(await listIds(device)).toEqual(['a', 'b', 'c', 'd']);
  expect(device.engine.getStatus().unreadableCount).toBe(0);
});

test('a queued edit shows on top of a newly pulled record', async () => {
  const { backend, session, device } = context;
  await device.commands.setFavorite(['a'], true);
  backend.storeRecords(session.email, 'capture', [buildLink('a', { ocrText: 'Recognized' })]);
  backend.injectFault({ route: 'POST /changes', disconnect: 'beforeRoute' });
  await device.engine.requestSync();
  expect(await getCapture(device, 'a')).toMatchObject({ isFavorite: true, ocrText: 'Recognized' });
});

test('an unsynced board is hidden, and its capture is in All and keeps that membership', async () => {
  const { backend, session, device } = context;
  backend.storeRecords(session.email, 'board', [
    buildBoard('private', { syncEnabled: false }),
    buildBoard('shared'),
  ]);
  backend.storeRecords(session.email, 'capture', [buildLink('d', { boardIds: ['private'] })]);
  await device.engine.requestSync();
  expect(await listBoards(device.database)).toMatchObject([{ id: 'shared' }]);
  expect(await listIds(device)).toContain('d');

  await device.commands.moveToBoard(['d'], 'shared', 'all');
  await device.engine.requestSync();
  expect(await context.getServerCapture('d')).toMatchObject({ boardIds: ['private', 'shared'] });
});
