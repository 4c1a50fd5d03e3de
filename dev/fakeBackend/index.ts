import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer, type Server as HttpServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import express, { type ErrorRequestHandler } from 'express';
import { Server as SocketServer } from 'socket.io';

import type { EntityName, LibraryRecord } from '@/api/records';
import { MAX_IMAGE_BYTES } from '@/images/limits';

import type { TestServer } from '../testServer';
import { createFaultHandler, type Fault } from './faults';
import { createLibrary, HttpError, storeRecord, type FakeLibrary } from './library';
import type { ChangeFilter } from './push';
import {
  createAccountRoutes,
  createAssetRoutes,
  createChangeRoutes,
  type FakeState,
} from './routes';

/** What the fake and the real test server both offer. */
export type Backend = Pick<
  TestServer,
  'url' | 'createAccount' | 'createBackup' | 'restoreBackup' | 'close'
>;

/** The API in memory, on a loopback port. */
export interface FakeBackend extends Backend {
  /** Each request so far, such as `GET /changes`. */
  requests: string[];
  /** Delays, fails or refuses requests until `clearFaults`. */
  injectFault(fault: Fault): void;
  /** Refuses single changes of a push until `clearFaults`. */
  refuseChanges(filter: ChangeFilter): void;
  clearFaults(): void;
  /** Adds records to an account's feed without any check or live update. */
  storeRecords(email: string, entity: EntityName, records: readonly LibraryRecord[]): void;
  /** Closes every WebSocket, as a restart of a proxy would. */
  dropSockets(): void;
}

const renderError: ErrorRequestHandler = (error: Partial<HttpError>, _request, response, _next) => {
  response
    .status(error.status ?? 500)
    .json({ code: error.code ?? 'http_error', message: error.message });
};

function serveLiveUpdates(
  server: HttpServer,
  basePath: string,
  { sessionsByToken }: FakeState,
): SocketServer {
  return new SocketServer(server, { path: `${basePath}/socket.io` }).use((socket, next) => {
    const session = sessionsByToken.get(socket.handshake.auth.token);
    if (session) void socket.join(session.account.id);
    next(session ? undefined : new Error('unauthorized'));
  });
}

/** `basePath`, such as `/library`, serves the API under a sub-path. */
export async function startFakeBackend({ basePath = '' } = {}): Promise<FakeBackend> {
  const faults: Fault[] = [];
  const requests: string[] = [];
  const backups = new Map<string, Map<string, FakeLibrary>>();
  const state: FakeState = {
    accountsByEmail: new Map(),
    sessionsByToken: new Map(),
    filterChange: () => null,
    notifyAccount: (accountId) => sockets.to(accountId).emit('changes_available'),
  };

  const app = express().use(
    basePath || '/',
    express.json({ limit: '8mb' }),
    express.raw({ type: ({ method }) => method === 'PUT', limit: MAX_IMAGE_BYTES }),
    express.Router().use(({ method, path }, _response, next) => {
      requests.push(`${method} ${path}`);
      next();
    }),
    createFaultHandler(faults),
    createAccountRoutes(state),
    createChangeRoutes(state),
    createAssetRoutes(state),
  );
  const server = createServer(app.use(renderError));
  const sockets = serveLiveUpdates(server, basePath, state);
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}${basePath}`,
    requests,
    injectFault: (fault) => void faults.push({ ...fault }),
    refuseChanges(filter) {
      state.filterChange = filter;
    },
    clearFaults() {
      faults.length = 0;
      state.filterChange = () => null;
    },
    storeRecords(email, entity, records) {
      const account = state.accountsByEmail.get(email);
      if (!account) throw new Error(`No account has the email ${email}`);
      for (const record of records) storeRecord(account.library, entity, record);
    },
    dropSockets() {
      for (const socket of sockets.sockets.sockets.values()) socket.conn.close();
    },
    async createAccount({ email = `${randomUUID()}@example.test`, password = randomUUID() } = {}) {
      state.accountsByEmail.set(email, {
        id: randomUUID(),
        password,
        failedSignInCount: 0,
        library: createLibrary(),
      });
      return { email, password };
    },
    async createBackup() {
      const name = randomUUID();
      const accounts = [...state.accountsByEmail.values()];
      backups.set(name, new Map(accounts.map(({ id, library }) => [id, structuredClone(library)])));
      return name;
    },
    async restoreBackup(name) {
      for (const account of state.accountsByEmail.values()) {
        account.library = structuredClone(backups.get(name)?.get(account.id)) ?? createLibrary();
      }
    },
    async close() {
      server.closeAllConnections();
      await sockets.close();
    },
  };
}
