// Runs as a module worker beside a copy of sqlite-wasm; see `copySqliteFiles`.
// eslint-disable-next-line import/no-unresolved
import initializeSqlite from './sqlite3.mjs';

const LOCK_TIMEOUT_MS = 5000;
const databases = new Map();

/** The pool allows one owner, and after a reload the previous worker can still be alive. */
function acquirePoolLock() {
  return new Promise((resolve, reject) => {
    const holdLock = () => new Promise(() => resolve());
    navigator.locks
      .request('sqlite-pool', { signal: AbortSignal.timeout(LOCK_TIMEOUT_MS) }, holdLock)
      .catch(() => reject(new Error('The preview is open in another tab of this browser.')));
  });
}

async function openPool() {
  // The other OPFS backend needs cross-origin isolation, and warns about its absence.
  globalThis.sqlite3ApiConfig = { warn: () => {} };
  const [sqlite] = await Promise.all([initializeSqlite(), acquirePoolLock()]);
  return sqlite.installOpfsSAHPoolVfs({ initialCapacity: 16 });
}

const poolPromise = openPool();

function runCommand(pool, { type, name, connectionId, sql, parameters }) {
  const database = databases.get(connectionId);
  switch (type) {
    case 'open':
      databases.set(connectionId, new pool.OpfsSAHPoolDb(`/${name}`));
      return;
    case 'delete':
      pool.unlink(`/${name}`);
      return;
    case 'executeScript':
      database.exec(sql);
      return;
    case 'query':
      return database.selectObjects(sql, parameters.length > 0 ? parameters : undefined);
    case 'close':
      database.close();
  }
}

self.onmessage = async ({ data: { requestId, command } }) => {
  try {
    self.postMessage({ requestId, result: runCommand(await poolPromise, command) });
  } catch (error) {
    self.postMessage({ requestId, errorMessage: error.message });
  }
};
