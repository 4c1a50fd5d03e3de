import type initializeSqlite from '@sqlite.org/sqlite-wasm';
import type { Database, PreparedStatement, Sqlite3Static } from '@sqlite.org/sqlite-wasm';

import type { DatabaseService, SqlConnection, SqlValue } from '@/services/types';

let sqlitePromise: Promise<Sqlite3Static> | undefined;
let serviceCount = 0;

/** The package is an ES module that Jest's module loader cannot evaluate, so Node's own loads it. */
function loadSqlite(): Promise<Sqlite3Static> {
  const requireNatively = process.getBuiltinModule('node:module').createRequire(__filename);
  const initialize: typeof initializeSqlite = requireNatively('@sqlite.org/sqlite-wasm').default;
  return initialize();
}

/**
 * Returns real SQLite on an in-memory file system. Reopening a name on the same service finds the
 * committed data, as after a restart of the app. Two services share nothing.
 */
export function createNodeDatabases(): DatabaseService {
  const prefix = `/device-${serviceCount++}-`;
  return {
    async open(name) {
      const sqlite = await (sqlitePromise ??= loadSqlite());
      return createConnection(sqlite, new sqlite.oo1.DB(prefix + name, 'c'));
    },
    async delete(name) {
      const { wasm } = await (sqlitePromise ??= loadSqlite());
      wasm.xWrap('sqlite3__wasm_vfs_unlink', 'int', ['*', 'string'])(0, prefix + name);
    },
  };
}

/** expo-sqlite binds every JavaScript number as REAL, so a query that needs an INTEGER fails here too. */
function selectRows<Row>(
  { capi }: Sqlite3Static,
  statement: PreparedStatement,
  parameters: readonly SqlValue[],
): Row[] {
  try {
    parameters.forEach((value, index) => {
      statement.bind(index + 1, value);
      if (typeof value === 'number') capi.sqlite3_bind_double(statement, index + 1, value);
    });
    const rows: Row[] = [];
    while (statement.step()) rows.push(statement.get({}) as Row);
    return rows;
  } finally {
    statement.finalize();
  }
}

function createConnection(sqlite: Sqlite3Static, database: Database): SqlConnection {
  return {
    async executeScript(sql) {
      translateErrors(() => database.exec(sql));
    },
    query: async (sql, parameters = []) =>
      translateErrors(() => selectRows(sqlite, database.prepare(sql), parameters)),
    async close() {
      database.close();
    },
  };
}

/** SQLite runs outside Jest's sandbox, where its errors would fail `instanceof Error`. */
function translateErrors<Result>(operation: () => Result): Result {
  try {
    return operation();
  } catch (error) {
    throw new Error((error as Error).message);
  }
}
