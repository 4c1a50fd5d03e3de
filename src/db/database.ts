import PQueue from 'p-queue';

import type { EntityName } from '@/api/records';
import type { DatabaseService, SqlConnection, Unsubscribe } from '@/services/types';

import { applyMigrations } from './migrations';

/** A kind of stored data that a transaction can report as changed. */
export type Topic = EntityName | 'edits' | 'queue' | 'syncState' | 'recentSearches';

export type SqlReader = Pick<SqlConnection, 'query'>;

export interface Transaction extends SqlReader {
  /** Reports `topic` to subscribers once the transaction has committed. */
  markChanged(topic: Topic): void;
}

/**
 * Runs one operation at a time, so that no reader sees an uncommitted write. A callback must use
 * the reader or transaction that it receives: a call on the database would wait for itself.
 */
export interface Database extends SqlReader {
  /** Runs several queries with no write between them. */
  read<Result>(callback: (reader: SqlReader) => Promise<Result>): Promise<Result>;
  /** Commits when `callback` resolves and rolls back when it rejects. */
  transact<Result>(callback: (transaction: Transaction) => Promise<Result>): Promise<Result>;
  /** Returns how many commits have changed `topic` since the database was opened. */
  getRevision(topic: Topic): number;
  subscribe(listener: (topics: ReadonlySet<Topic>) => void): Unsubscribe;
  /** Closes the connection after the operations that are already waiting. */
  close(): Promise<void>;
}

const CONNECTION_SETTINGS = `
  PRAGMA journal_mode = WAL;
  -- With NORMAL, a power loss could undo an edit that the user has already seen.
  PRAGMA synchronous = FULL;
  PRAGMA temp_store = MEMORY;
  PRAGMA cache_size = -32768;
  -- Checkpoint every 40 MB: the default of 4 MB would flush the disk after each page of a sync.
  PRAGMA wal_autocheckpoint = 10000;
  PRAGMA journal_size_limit = 50000000;
`;

/** Opens the database `name`, creating it or migrating it to the current schema. */
export async function openDatabase(databases: DatabaseService, name: string): Promise<Database> {
  const connection = await databases.open(name);
  try {
    await connection.executeScript(CONNECTION_SETTINGS);
    await applyMigrations(connection);
  } catch (error) {
    await connection.close();
    throw error;
  }
  return createDatabase(connection);
}

function createDatabase(connection: SqlConnection): Database {
  const queue = new PQueue({ concurrency: 1 });
  const listeners = new Set<(topics: ReadonlySet<Topic>) => void>();
  const revisions = new Map<Topic, number>();
  const reader: SqlReader = { query: (sql, parameters) => connection.query(sql, parameters) };

  const enqueue = <Result>(task: () => Promise<Result>): Promise<Result> =>
    queue.add(task, { throwOnTimeout: true });
  const getRevision = (topic: Topic): number => revisions.get(topic) ?? 0;

  function publishChanges(topics: ReadonlySet<Topic>): void {
    for (const topic of topics) revisions.set(topic, getRevision(topic) + 1);
    // A listener that throws must not make a committed transaction reject.
    for (const listener of listeners) void Promise.resolve(topics).then(listener);
  }

  async function runTransaction<Result>(
    callback: (transaction: Transaction) => Promise<Result>,
  ): Promise<Result> {
    const topics = new Set<Topic>();
    await connection.executeScript('BEGIN IMMEDIATE');
    try {
      const result = await callback({ ...reader, markChanged: (topic) => void topics.add(topic) });
      await connection.executeScript('COMMIT');
      if (topics.size > 0) publishChanges(topics);
      return result;
    } catch (error) {
      // After a full disk SQLite has already rolled back, and ROLLBACK would hide `error`.
      await connection.executeScript('ROLLBACK').catch(() => undefined);
      throw error;
    }
  }

  return {
    query: (sql, parameters) => enqueue(() => connection.query(sql, parameters)),
    read: (callback) => enqueue(() => callback(reader)),
    transact: (callback) => enqueue(() => runTransaction(callback)),
    getRevision,
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    close: () => enqueue(() => connection.close()),
  };
}
