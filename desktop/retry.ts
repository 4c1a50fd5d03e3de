import { setTimeout as sleep } from 'node:timers/promises';

import { ApiError } from '@/api/errors';
import { getRetryDelayMs } from '@/sync/backoff';

/** Ends the whole run. Any other error fails only the file or capture that caused it. */
export class FatalError extends Error {}

export type Retry = <Result>(request: () => Promise<Result>) => Promise<Result>;

/** A 500 can come from one particular image, which must not block the others forever. */
const MAX_INTERNAL_ERROR_ATTEMPTS = 3;

export function isSignedOut(error: unknown): boolean {
  return error instanceof ApiError && (error.kind === 'unauthorized' || error.kind === 'forbidden');
}

/** Returns a function that repeats a request through an outage of up to `maxOutageMs`. */
export function createRetry(maxOutageMs: number, reportOutage: (error: ApiError) => void): Retry {
  let isInOutage = false;
  return async (request) => {
    const deadline = Date.now() + maxOutageMs;
    for (let attemptCount = 1; ; attemptCount++) {
      try {
        const result = await request();
        isInOutage = false;
        return result;
      } catch (error) {
        if (isSignedOut(error))
          throw new FatalError('This computer was signed out. Run the command again to sign in.');
        if (!(error instanceof ApiError) || error.kind === 'refused') throw error;
        if (error.status === 500 && attemptCount >= MAX_INTERNAL_ERROR_ATTEMPTS) throw error;
        if (Date.now() >= deadline)
          throw new FatalError(`${error.message}. Run the command again to continue.`);
        if (!isInOutage) reportOutage(error);
        isInOutage = true;
        await sleep(getRetryDelayMs(attemptCount, Math.random()));
      }
    }
  };
}
