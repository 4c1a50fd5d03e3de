import type { ApiClient } from '@/api/client';
import { ApiError, createResponseError } from '@/api/errors';
import { runTransfer } from '@/api/transfer';
import type { FileService } from '@/services/types';

import { detectImageFormat, FORMAT_HEADER_BYTES } from '../format';

export interface AssetTransfer {
  files: FileService;
  request: ReturnType<ApiClient['getAssetRequest']>;
  path: string;
  signal: AbortSignal | undefined;
  timeoutMs: number | undefined;
}

/** Rejects with an `ApiError` unless `path` then holds an image. */
export async function downloadAssetFile(transfer: AssetTransfer): Promise<void> {
  const { files, request, path } = transfer;
  const { status } = await runTransfer(
    transfer.signal,
    (signal, onProgress) => files.download({ ...request, path, signal, onProgress }),
    transfer.timeoutMs,
  );
  if (status === 404) throw new ApiError('refused', 'The server has no such image', { status });
  if (status !== 200) throw createResponseError(status, '');
  // A Wi-Fi login page also has status 200, and must not be cached as the image.
  if (
    detectImageFormat(await files.readUriBytes(files.getUri(path), FORMAT_HEADER_BYTES)) === null
  ) {
    throw new ApiError('invalidResponse', 'The response is not an image', { status });
  }
}

/** Streams the file at `path` to the server. Rejects with an `ApiError`. */
export async function uploadAssetFile(
  transfer: AssetTransfer,
  onProgress: (fraction: number) => void,
): Promise<void> {
  const { files, request, path } = transfer;
  const { status, body } = await runTransfer(
    transfer.signal,
    (signal, reportProgress) =>
      files.upload({
        url: request.url,
        headers: { ...request.headers, 'Content-Type': 'application/octet-stream' },
        path,
        signal,
        onProgress(sentByteCount, totalByteCount) {
          reportProgress();
          if (totalByteCount > 0) onProgress(sentByteCount / totalByteCount);
        },
      }),
    transfer.timeoutMs,
  );
  const isStored = (status === 200 || status === 201) && body.trimStart().startsWith('{');
  if (!isStored) throw createResponseError(status, body);
}
