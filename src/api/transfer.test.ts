import { runTransfer } from './transfer';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function startTransfer(signal?: AbortSignal) {
  const transfer = { reportProgress: () => {}, finish: () => {} };
  const outcome = runTransfer(signal, (transferSignal, reportProgress) => {
    transfer.reportProgress = reportProgress;
    return new Promise((resolve, reject) => {
      transfer.finish = () => resolve('finished');
      transferSignal.addEventListener('abort', () => reject(new Error('Aborted')));
    });
  });
  return { ...transfer, outcome };
}

test('a transfer that makes progress may take longer than the timeout', async () => {
  const { reportProgress, finish, outcome } = startTransfer();
  for (let count = 0; count < 5; count++) {
    jest.advanceTimersByTime(19_000);
    reportProgress();
  }
  finish();
  await expect(outcome).resolves.toBe('finished');
});

test('a transfer times out after 20 s without progress', async () => {
  const { outcome } = startTransfer();
  jest.advanceTimersByTime(20_000);
  await expect(outcome).rejects.toMatchObject({ kind: 'timeout' });
});

test("the caller's signal cancels a transfer", async () => {
  const controller = new AbortController();
  const { outcome } = startTransfer(controller.signal);
  controller.abort();
  await expect(outcome).rejects.toMatchObject({ kind: 'cancelled' });
});
