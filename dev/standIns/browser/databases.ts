import type { DatabaseService, SqlValue } from '@/services/types';

type Command =
  | { type: 'open'; connectionId: number; name: string }
  | { type: 'delete'; name: string }
  | { type: 'executeScript'; connectionId: number; sql: string }
  | { type: 'query'; connectionId: number; sql: string; parameters: readonly SqlValue[] }
  | { type: 'close'; connectionId: number };

interface Reply {
  requestId: number;
  result?: unknown;
  errorMessage?: string;
}

/** SQLite in a worker, stored in the origin's private file system. */
export function createBrowserDatabases(): DatabaseService {
  const worker = new window.Worker('/sqlite/sqliteWorker.mjs', { type: 'module' });
  const replyHandlers = new Map<number, (reply: Reply) => void>();
  let nextId = 0;

  worker.onmessage = ({ data: reply }: MessageEvent<Reply>) => {
    replyHandlers.get(reply.requestId)?.(reply);
    replyHandlers.delete(reply.requestId);
  };

  function sendCommand<Result = void>(command: Command): Promise<Result> {
    return new Promise((resolve, reject) => {
      const requestId = nextId++;
      replyHandlers.set(requestId, ({ result, errorMessage }) =>
        errorMessage === undefined ? resolve(result as Result) : reject(new Error(errorMessage)),
      );
      worker.postMessage({ requestId, command });
    });
  }

  return {
    async open(name) {
      const connectionId = nextId++;
      await sendCommand({ type: 'open', connectionId, name });
      return {
        executeScript: (sql) => sendCommand({ type: 'executeScript', connectionId, sql }),
        query: (sql, parameters = []) =>
          sendCommand({ type: 'query', connectionId, sql, parameters }),
        close: () => sendCommand({ type: 'close', connectionId }),
      };
    },
    delete: (name) => sendCommand({ type: 'delete', name }),
  };
}
