import { ApiError } from '@/api/errors';

import { createRetry, FatalError } from './retry';

jest.mock('node:timers/promises', () => ({ setTimeout: async () => undefined }));

const OUTAGE = new ApiError('unreachable', 'The server is unreachable');

test('an outage is reported once, and the request is repeated until it succeeds', async () => {
  const reportOutage = jest.fn();
  const request = jest
    .fn()
    .mockRejectedValueOnce(OUTAGE)
    .mockRejectedValueOnce(OUTAGE)
    .mockResolvedValue('page');

  await expect(createRetry(Infinity, reportOutage)(request)).resolves.toBe('page');
  expect(reportOutage).toHaveBeenCalledTimes(1);
});

test('an outage past the limit ends the run', async () => {
  await expect(createRetry(0, jest.fn())(() => Promise.reject(OUTAGE))).rejects.toThrow(FatalError);
});

test('a repeated internal error fails only its own request', async () => {
  const error = new ApiError('serverError', 'Internal error', { status: 500 });

  await expect(createRetry(Infinity, jest.fn())(() => Promise.reject(error))).rejects.toBe(error);
});
