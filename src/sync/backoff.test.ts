import { getRetryDelayMs } from './backoff';

test('the delay doubles with each failure, up to a minute', () => {
  const delays = [1, 2, 3, 7, 5000].map((failureCount) => getRetryDelayMs(failureCount, 1));
  expect(delays).toEqual([1000, 2000, 4000, 60_000, 60_000]);
});

test('jitter shortens the delay by at most half', () => {
  expect(getRetryDelayMs(3, 0)).toBe(2000);
});
