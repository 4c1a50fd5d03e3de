import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { openDatabase } from '@/db/database';
import { listBoards } from '@/library/queries/boards';

import { buildBoard } from '../../dev/fixtures/records';
import { createNodeServices } from '../../dev/standIns/node/services';
import {
  openAccountLibrary,
  openSampleLibrary,
  type Account,
  type LibraryEnvironment,
  type OpenLibrary,
} from './openLibrary';

// No test starts the sync engine, so nothing is sent to these addresses.
const ACCOUNT = {
  serverUrl: 'https://first.example.test',
  accountId: 'first',
  email: 'mara@example.test',
};

let rootDirectory: string;
let environment: LibraryEnvironment;

beforeEach(() => {
  rootDirectory = mkdtempSync(join(tmpdir(), 'tearsheet-session-'));
  environment = {
    services: createNodeServices(rootDirectory),
    createId: randomUUID,
    computeSha256: (bytes) => crypto.subtle.digest('SHA-256', new Uint8Array(bytes)),
    getReadOnlyReason: () => null,
  };
});

afterEach(() => rmSync(rootDirectory, { recursive: true }));

function openAccount(account: Account) {
  const cacheSettings = { maxByteCount: 1e6, keepsFavoritesOffline: false };
  return openAccountLibrary(environment, { account, token: 'token', cacheSettings });
}

async function queueBoard(account: Account): Promise<OpenLibrary> {
  const library = await openAccount(account);
  await library.commands.createBoard('Queued', 'grid');
  await library.close();
  return library;
}

async function getWaitingCount(account: Account) {
  const library = await openAccount(account);
  const waitingCount = library.connection?.syncEngine.getStatus().waitingCount;
  await library.close();
  return waitingCount;
}

test('the same account finds its queue again', async () => {
  await queueBoard(ACCOUNT);

  expect(await getWaitingCount(ACCOUNT)).toBe(1);
});

test.each([
  ['another account', { ...ACCOUNT, accountId: 'second' }],
  [
    'the same account id on another server',
    { ...ACCOUNT, serverUrl: 'https://second.example.test' },
  ],
])('%s does not get the queue', async (_name, otherAccount) => {
  await queueBoard(ACCOUNT);

  expect(await getWaitingCount(otherAccount)).toBe(0);
});

test('erasing a library removes its queue', async () => {
  const library = await queueBoard(ACCOUNT);

  await library.erase();

  expect(await getWaitingCount(ACCOUNT)).toBe(0);
});

test('erasing the sample removes its records', async () => {
  const images = {
    getCachedUri: () => null,
    load: jest.fn(),
    getUploadProgress: () => null,
    subscribe: jest.fn(),
  };
  const sample = await openSampleLibrary(environment, {
    records: { board: [buildBoard('Sample')] },
    images,
  });
  expect(await listBoards(sample.database)).toHaveLength(1);

  await sample.close();
  await sample.erase();

  expect(await listBoards(await openDatabase(environment.services.databases, 'sample.db'))).toEqual(
    [],
  );
});
