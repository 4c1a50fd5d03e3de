import { ApiError, createTransportError } from './errors';
import { REQUEST_TIMEOUT_MS } from './http';

/**
 * Runs an upload or download, and aborts it after `timeoutMs` without a call of `reportProgress`,
 * so that a large file on a slow connection completes. Rejects with an `ApiError`.
 */
export async function runTransfer<Result>(
  signal: AbortSignal | undefined,
  transfer: (signal: AbortSignal, reportProgress: () => void) => Promise<Result>,
  timeoutMs = REQUEST_TIMEOUT_MS,
): Promise<Result> {
  const controller = new AbortController();
  const abortTransfer = () => controller.abort();
  let timer = setTimeout(abortTransfer, timeoutMs);
  let isSettled = false;

  function reportProgress(): void {
    clearTimeout(timer);
    if (!isSettled) timer = setTimeout(abortTransfer, timeoutMs);
  }

  signal?.addEventListener('abort', abortTransfer);
  if (signal?.aborted) abortTransfer();
  try {
    return await transfer(controller.signal, reportProgress);
  } catch (error) {
    if (signal?.aborted) throw new ApiError('cancelled', 'The transfer was cancelled');
    if (controller.signal.aborted) {
      throw new ApiError('timeout', `The transfer made no progress for ${timeoutMs} ms`);
    }
    throw error instanceof ApiError ? error : createTransportError(error);
  } finally {
    isSettled = true;
    clearTimeout(timer);
    signal?.removeEventListener('abort', abortTransfer);
  }
}
