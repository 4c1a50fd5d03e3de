import { ApiError } from '@/api/errors';

import type { SyncErrorCode } from './types';

const STORAGE_FULL_PATTERN = /disk is full|SQLITE_FULL|ENOSPC|no space left/i;
const INSUFFICIENT_STORAGE_STATUS = 507;

export function getSyncErrorCode(error: unknown): SyncErrorCode {
  if (error instanceof ApiError) {
    return error.status === INSUFFICIENT_STORAGE_STATUS ? 'serverStorageFull' : error.kind;
  }
  return STORAGE_FULL_PATTERN.test(String(error)) ? 'deviceStorageFull' : 'unexpected';
}
