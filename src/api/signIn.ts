import { ApiError } from './errors';
import { createHttpClient } from './http';
import { healthSchema, newSessionSchema } from './responses';
import { parseServerAddress } from './serverAddress';

/** Why a request to the address that a user typed could not be answered. */
export type ServerFailure =
  'invalidAddress' | 'unreachable' | 'notTearsheet' | 'tooManyAttempts' | 'serverError';

interface AccountAddress {
  /** As typed. */
  serverAddress: string;
  email: string;
}

export type SignInResult =
  | { outcome: 'signedIn'; serverUrl: string; email: string; token: string; accountId: string }
  | { outcome: ServerFailure | 'wrongCredentials' };

export interface PasswordResetRequestResult {
  outcome: ServerFailure | 'sent' | 'mailNotConfigured' | 'invalidEmail';
}

export interface PasswordResetResult {
  outcome: ServerFailure | 'changed' | 'wrongCode' | 'invalidPassword';
}

function normalizeEmail(email: string): string {
  return email.trim().toLowerCase();
}

function getServerFailure(error: ApiError): ServerFailure | null {
  switch (error.kind) {
    case 'unreachable':
    case 'timeout':
    case 'cancelled':
      return 'unreachable';
    case 'invalidResponse':
      return 'notTearsheet';
    case 'rateLimited':
      return 'tooManyAttempts';
    case 'serverError':
      return 'serverError';
    default:
      return null;
  }
}

/** Calls `request` only once `/health` shows a Tearsheet server, so no other host gets a secret. */
async function requestFromServer<Result>(
  serverAddress: string,
  request: (server: { serverUrl: string; passwordResetAvailable: boolean }) => Promise<Result>,
  handleRefusal: (error: ApiError) => Result,
): Promise<Result | { outcome: ServerFailure }> {
  const serverUrl = parseServerAddress(serverAddress);
  if (serverUrl === null) return { outcome: 'invalidAddress' };
  let isTearsheet = false;
  try {
    const health = await createHttpClient({ serverUrl }).requestJson(
      { url: '/health' },
      healthSchema,
    );
    isTearsheet = true;
    return await request({ serverUrl, passwordResetAvailable: health.passwordResetAvailable });
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    const failure = getServerFailure(error);
    if (failure !== null) return { outcome: failure };
    return isTearsheet ? handleRefusal(error) : { outcome: 'notTearsheet' };
  }
}

export function signIn({
  serverAddress,
  email: typedEmail,
  password,
  deviceName,
}: AccountAddress & { password: string; deviceName: string }): Promise<SignInResult> {
  const email = normalizeEmail(typedEmail);
  return requestFromServer<SignInResult>(
    serverAddress,
    async ({ serverUrl }) => {
      const session = await createHttpClient({ serverUrl }).requestJson(
        { method: 'POST', url: '/sessions', data: { email, password, deviceName } },
        newSessionSchema,
      );
      return { outcome: 'signedIn', serverUrl, email, ...session };
    },
    () => ({ outcome: 'wrongCredentials' }),
  );
}

export function requestPasswordReset({
  serverAddress,
  email,
}: AccountAddress): Promise<PasswordResetRequestResult> {
  return requestFromServer<PasswordResetRequestResult>(
    serverAddress,
    async ({ serverUrl, passwordResetAvailable }) => {
      if (!passwordResetAvailable) return { outcome: 'mailNotConfigured' };
      await createHttpClient({ serverUrl }).requestEmpty({
        method: 'POST',
        url: '/password-resets',
        data: { email: normalizeEmail(email) },
      });
      return { outcome: 'sent' };
    },
    () => ({ outcome: 'invalidEmail' }),
  );
}

export function confirmPasswordReset({
  serverAddress,
  email,
  code,
  password,
}: AccountAddress & { code: string; password: string }): Promise<PasswordResetResult> {
  return requestFromServer<PasswordResetResult>(
    serverAddress,
    async ({ serverUrl }) => {
      await createHttpClient({ serverUrl }).requestEmpty({
        method: 'POST',
        url: '/password-resets/confirm',
        data: { email: normalizeEmail(email), code: code.trim(), password },
      });
      return { outcome: 'changed' };
    },
    (error) => ({ outcome: error.code === 'invalid_reset_code' ? 'wrongCode' : 'invalidPassword' }),
  );
}
