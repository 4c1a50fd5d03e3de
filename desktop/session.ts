import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import { hostname } from 'node:os';
import path from 'node:path';

import promptPassword from '@inquirer/password';
import getEnvironmentPaths from 'env-paths';

import { createApiClient, type ApiClient } from '@/api/client';
import { signIn, type SignInResult } from '@/api/signIn';

import type { ClientOptions } from './options';
import { isSignedOut } from './retry';

type Account = Pick<ClientOptions, 'server' | 'email'>;

const SIGN_IN_FAILURES: Record<Exclude<SignInResult['outcome'], 'signedIn'>, string> = {
  invalidAddress: 'The address is not valid.',
  unreachable: 'The server cannot be reached. An address without http:// uses HTTPS.',
  notTearsheet: 'That is not a Tearsheet server.',
  wrongCredentials: 'The email or the password is wrong.',
  tooManyAttempts: 'There were too many attempts. Try again in a few minutes.',
  serverError: 'The server has a problem. Try again later.',
};

/** Returns a client with the stored token, or signs in if there is none or it was revoked. */
export async function openSession(account: Account): Promise<ApiClient> {
  const tokenPath = getTokenPath(account);
  if (existsSync(tokenPath)) {
    const token = await readFile(tokenPath, 'utf8');
    const api = createApiClient({ serverUrl: account.server, token });
    // Any other failure is an outage, which the first pull waits out.
    const isRevoked = await api.getLibrary().then(() => false, isSignedOut);
    if (!isRevoked) return api;
    await rm(tokenPath, { force: true });
  }
  const token = await requestToken(account);
  await mkdir(path.dirname(tokenPath), { recursive: true, mode: 0o700 });
  await writeFile(tokenPath, token, { mode: 0o600 });
  return createApiClient({ serverUrl: account.server, token });
}

/** Each server and account has its own file, so a token is never sent to another server. */
function getTokenPath({ server, email }: Account): string {
  const directory =
    process.env.TEARSHEET_CONFIG_DIRECTORY ??
    getEnvironmentPaths('tearsheet', { suffix: '' }).config;
  const key = createHash('sha256').update(`${server}\n${email.trim().toLowerCase()}`).digest('hex');
  return path.join(directory, `${key.slice(0, 32)}.token`);
}

async function requestToken({ server, email }: Account): Promise<string> {
  const password = await readPassword(email);
  const result = await signIn({
    serverAddress: server,
    email,
    password,
    deviceName: `Desktop (${hostname()})`,
  });
  if (result.outcome === 'signedIn') return result.token;
  throw new Error(`Could not sign in to ${server}. ${SIGN_IN_FAILURES[result.outcome]}`);
}

async function readPassword(email: string): Promise<string> {
  if (process.env.TEARSHEET_PASSWORD) return process.env.TEARSHEET_PASSWORD;
  if (process.stdin.isTTY) return promptPassword({ message: `Password for ${email}:` });
  throw new Error('Not signed in. Run this in a terminal, or set TEARSHEET_PASSWORD.');
}
