const FIRST_DELAY_MS = 1000;
const MAX_DELAY_MS = 60_000;

/**
 * Returns the delay after `failureCount` consecutive failures. It doubles with each, and `jitter`,
 * from 0 to 1, spreads it over its upper half so that devices do not all retry at once.
 */
export function getRetryDelayMs(failureCount: number, jitter: number): number {
  return (Math.min(MAX_DELAY_MS, FIRST_DELAY_MS * 2 ** (failureCount - 1)) * (1 + jitter)) / 2;
}
