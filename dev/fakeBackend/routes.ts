import { randomUUID } from 'node:crypto';

import { Router, type Request } from 'express';

import { MAX_PUSH_CHANGE_COUNT } from '@/api/client';
import type { DeviceSession } from '@/api/responses';
import { detectImageFormat } from '@/images/format';

import { listDeletedCaptures, readFeedPage } from './feed';
import { HttpError, type FakeLibrary } from './library';
import { pushChanges, type ChangeFilter } from './push';

const DEFAULT_PAGE_SIZE = 500;
const MAX_FAILED_SIGN_IN_COUNT = 10;

export interface FakeAccount {
  id: string;
  password: string;
  failedSignInCount: number;
  library: FakeLibrary;
}

export interface FakeState {
  accountsByEmail: Map<string, FakeAccount>;
  sessionsByToken: Map<string, Omit<DeviceSession, 'isCurrent'> & { account: FakeAccount }>;
  filterChange: ChangeFilter;
  notifyAccount(accountId: string): void;
}

function getSession({ sessionsByToken }: FakeState, request: Request) {
  const token = request.get('Authorization')?.replace(/^Bearer /, '') ?? '';
  const session = sessionsByToken.get(token);
  if (!session) throw new HttpError(401, 'unauthorized', 'The token is missing or revoked.');
  return session;
}

/** The fake sends no mail, so no reset code is ever right. */
export function createAccountRoutes(state: FakeState): Router {
  const { accountsByEmail, sessionsByToken } = state;
  return Router()
    .get('/health', (_request, response) => {
      response.json({ service: 'tearsheet', version: 'fake', passwordResetAvailable: false });
    })
    .post('/password-resets', (_request, response) => void response.status(202).end())
    .post('/password-resets/confirm', () => {
      throw new HttpError(422, 'invalid_reset_code', 'code: Incorrect, expired or already used.');
    })
    .post('/sessions', ({ body }, response) => {
      const account = accountsByEmail.get(String(body.email).trim().toLowerCase());
      if (account && account.failedSignInCount >= MAX_FAILED_SIGN_IN_COUNT) {
        throw new HttpError(429, 'rate_limited', 'Too many failed sign-ins for this email.');
      }
      if (!account || account.password !== body.password) {
        if (account) account.failedSignInCount += 1;
        throw new HttpError(401, 'invalid_credentials', 'The email or password is incorrect.');
      }
      const token = randomUUID();
      const now = new Date().toISOString();
      sessionsByToken.set(token, {
        id: randomUUID(),
        deviceName: body.deviceName,
        createdAt: now,
        lastSeenAt: now,
        account,
      });
      response.status(201).json({ token, accountId: account.id });
    })
    .get('/sessions', (request, response) => {
      const current = getSession(state, request);
      const sessions = [...sessionsByToken.values()]
        .filter(({ account }) => account === current.account)
        .map(({ account: _account, ...session }) => ({
          ...session,
          isCurrent: session.id === current.id,
        }));
      response.json({ sessions: sessions.reverse() });
    })
    .delete('/sessions/:id', (request, response) => {
      const current = getSession(state, request);
      const id = request.params.id === 'current' ? current.id : request.params.id;
      const entry = [...sessionsByToken].find(
        ([, session]) => session.id === id && session.account === current.account,
      );
      if (!entry) throw new HttpError(404, 'not_found', 'No session has this id.');
      sessionsByToken.delete(entry[0]);
      response.status(204).end();
    });
}

export function createChangeRoutes(state: FakeState): Router {
  const getLibrary = (request: Request): FakeLibrary => getSession(state, request).account.library;
  return Router()
    .get('/library', (request, response) => {
      response.json({ libraryFound: getLibrary(request).records.size > 0 });
    })
    .get('/changes', (request, response) => {
      const { token, limit = DEFAULT_PAGE_SIZE } = request.query as Record<
        string,
        string | undefined
      >;
      response.json(readFeedPage(getLibrary(request), token, Number(limit)));
    })
    .post('/changes', (request, response) => {
      const { id: accountId, library } = getSession(state, request).account;
      const changes: unknown = request.body?.changes;
      if (!Array.isArray(changes) || changes.length > MAX_PUSH_CHANGE_COUNT) {
        throw new HttpError(
          422,
          'invalid_input',
          `changes: Must be a list of at most ${MAX_PUSH_CHANGE_COUNT}.`,
        );
      }
      const logLength = library.log.length;
      const results = pushChanges(library, changes, state.filterChange);
      if (library.log.length > logLength) state.notifyAccount(accountId);
      response.json({ results, serverTime: new Date().toISOString() });
    })
    .get('/deleted-captures', (request, response) => {
      response.json(listDeletedCaptures(getLibrary(request)));
    });
}

/** The fake renders nothing: an original stands in for each of its renditions. */
export function createAssetRoutes(state: FakeState): Router {
  return Router()
    .put('/assets/:ref', (request, response) => {
      const { assets } = getSession(state, request).account.library;
      const { ref } = request.params;
      const bytes = request.body as Buffer;
      if (!detectImageFormat(bytes))
        throw new HttpError(415, 'unsupported_image', 'The body is not an image.');
      const storedBytes = assets.get(ref);
      if (storedBytes && !bytes.equals(storedBytes)) {
        throw new HttpError(409, 'asset_conflict', 'ref: Other bytes have this ref.');
      }
      assets.set(ref, bytes);
      response.status(storedBytes ? 200 : 201).json({ ref, byteSize: bytes.length });
    })
    .get('/assets/:ref', (request, response) => {
      const { assets } = getSession(state, request).account.library;
      const bytes = assets.get(request.params.ref.replace(/\.(thumb|preview|segment-\d+)$/, ''));
      if (!bytes) throw new HttpError(404, 'not_found', 'ref: No asset has it.');
      const ranges = request.range(bytes.length);
      const range = Array.isArray(ranges) ? ranges[0] : undefined;
      if (range)
        response
          .status(206)
          .set('Content-Range', `bytes ${range.start}-${range.end}/${bytes.length}`);
      response
        .type(`image/${detectImageFormat(bytes)}`)
        .set('Cache-Control', 'private, max-age=31536000, immutable')
        .send(Buffer.from(bytes.subarray(range?.start, range && range.end + 1)));
    });
}
