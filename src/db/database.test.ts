import type { DatabaseService } from '@/services/types';

import { createNodeDatabases } from '../../dev/standIns/node/databases';
import { openDatabase, type Database, type Transaction } from './database';

let databases: DatabaseService;
let database: Database;

const insertRow = (transaction: Transaction) => transaction.query('INSERT INTO numbers VALUES (1)');
const readRows = () => database.query('SELECT * FROM numbers');

beforeEach(async () => {
  databases = createNodeDatabases();
  database = await openDatabase(databases, 'library');
  await database.query('CREATE TABLE numbers (value)');
});

test('a reader never sees a write that is rolled back', async () => {
  let concurrentRead;
  const failedWrite = database.transact(async (transaction) => {
    await insertRow(transaction);
    concurrentRead = readRows();
    await insertRow(transaction);
    throw new Error('interrupted');
  });
  await expect(failedWrite).rejects.toThrow('interrupted');
  expect(await concurrentRead).toEqual([]);
});

test('subscribers receive the topics of commits only', async () => {
  const listener = jest.fn();
  database.subscribe(listener);
  await expect(
    database.transact(async (transaction) => {
      transaction.markChanged('board');
      throw new Error('interrupted');
    }),
  ).rejects.toThrow();
  await database.transact(async (transaction) => transaction.markChanged('capture'));
  expect(listener.mock.calls).toEqual([[new Set(['capture'])]]);
});

test('a full disk reports its cause, and earlier data stays intact and writable', async () => {
  await database.transact(insertRow);
  await database.query('PRAGMA max_page_count = 200');
  await expect(
    database.transact((transaction) =>
      transaction.query('INSERT INTO numbers VALUES (zeroblob(1e7))'),
    ),
  ).rejects.toThrow('disk is full');
  await database.transact(insertRow);
  expect(await readRows()).toHaveLength(2);
});

test('closing waits for a pending transaction, whose data is there after reopening', async () => {
  await Promise.all([database.transact(insertRow), database.close()]);
  database = await openDatabase(databases, 'library');
  expect(await readRows()).toHaveLength(1);
});

test('a database from a later release is refused', async () => {
  await database.query('PRAGMA user_version = 99');
  await database.close();
  await expect(openDatabase(databases, 'library')).rejects.toThrow('schema version 99');
});
