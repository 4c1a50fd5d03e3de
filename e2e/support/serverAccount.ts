import { randomUUID } from 'node:crypto';

import { createApiClient, type ApiClient } from '@/api/client';
import type { Change, Edit } from '@/api/edits';
import type { EntityName, RecordByEntity } from '@/api/records';
import { signIn } from '@/api/signIn';

import type { TestServer } from '../../dev/testServer';

const PUSH_SIZE = 500;

/** An account on the real server, with a second client that stands for the user's desktop. */
export interface ServerAccount {
  serverUrl: string;
  email: string;
  password: string;
  api: ApiClient;
  /** Returns the server's current records of `entity`, without the deleted ones. */
  listRecords<Entity extends EntityName>(entity: Entity): Promise<RecordByEntity[Entity][]>;
  /** Pushes `edits` as newer than all earlier ones. Rejects unless each is applied. */
  pushEdits(edits: Edit[]): Promise<void>;
  /** Revokes every other device's session, so that the app gets a 401. */
  revokeAppSessions(): Promise<void>;
}

export async function createServerAccount(server: TestServer): Promise<ServerAccount> {
  const { email, password } = await server.createAccount({
    email: `mara.${randomUUID().slice(0, 6)}@example.test`,
  });
  const session = await signIn({
    serverAddress: server.url,
    email,
    password,
    deviceName: 'Studio desktop',
  });
  if (session.outcome !== 'signedIn')
    throw new Error(`Sign-in failed with outcome ${session.outcome}`);
  const api = createApiClient(session);

  return {
    serverUrl: server.url,
    email,
    password,
    api,

    async listRecords<Entity extends EntityName>(entity: Entity) {
      const recordsById = new Map<string, RecordByEntity[Entity]>();
      let page = { token: null as string | null, hasMore: true };
      while (page.hasMore) {
        const { changes, token, hasMore } = await api.pullChanges({ token: page.token });
        for (const change of changes.filter((entry) => entry.entity === entity)) {
          const record = change.record as RecordByEntity[Entity];
          recordsById.set(record.id, record);
        }
        page = { token, hasMore };
      }
      return [...recordsById.values()].filter((record) => !record.deleted);
    },

    async pushEdits(edits) {
      const modifiedAt = new Date().toISOString();
      const changes = edits.map((edit): Change => ({ ...edit, id: randomUUID(), modifiedAt }));
      for (let start = 0; start < changes.length; start += PUSH_SIZE) {
        const results = await api.pushChanges(changes.slice(start, start + PUSH_SIZE));
        const failure = results.find(({ status }) => status !== 200);
        if (failure) throw new Error(`The server refused an edit: ${JSON.stringify(failure)}`);
      }
    },

    async revokeAppSessions() {
      const sessions = await api.listSessions();
      await Promise.all(
        sessions.filter(({ isCurrent }) => !isCurrent).map(({ id }) => api.revokeSession(id)),
      );
    },
  };
}
