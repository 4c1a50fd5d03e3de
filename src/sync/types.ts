import type { ApiClient } from '@/api/client';
import type { Change } from '@/api/edits';
import type { ApiErrorKind } from '@/api/errors';
import type { EntityName } from '@/api/records';
import type { Database } from '@/db/database';
import type { EditDependencies } from '@/records/edits';
import type { ChangeState } from '@/records/edits/localChanges';

/** The image files behind the captures. */
export interface AssetStore {
  /** Resolves without a request when the device lacks the original. Rejects with an `ApiError`. */
  uploadAsset(ref: string, signal: AbortSignal): Promise<void>;
  /** Deletes the files of assets that no capture or change names any more. */
  removeAssets(refs: string[]): Promise<void>;
}

export interface SyncDependencies extends EditDependencies {
  database: Database;
  api: Pick<ApiClient, 'pullChanges' | 'pushChanges' | 'subscribeToChanges'>;
  assets: AssetStore;
}

/** Why a sync ended early. It is the `lastError` of a queued change. */
export type SyncErrorCode = ApiErrorKind | 'deviceStorageFull' | 'serverStorageFull' | 'unexpected';

/** Why a change left the queue without being applied. It is the `lastError` of that change. */
export type FailureCause =
  | 'newerEdit'
  | 'notFound'
  | 'invalid'
  | 'tooLarge'
  | 'serverError'
  | 'imageTooLarge'
  | 'imageUnsupported'
  | 'imageConflict'
  | 'dependencyFailed';

/** What a user needs to recognize a change and decide about it. */
export interface ChangeSummary {
  id: string;
  state: ChangeState;
  entity: EntityName;
  entityId: string;
  op: Change['op'];
  /** The changed fields of an update, such as `isFavorite` or `addTagIds`, with their values. */
  changedFields: Record<string, unknown>;
  /** The record's title, name or text. */
  recordLabel: string | null;
  modifiedAt: string;
  attempts: number;
  /** A `SyncErrorCode` while the change is queued, and a `FailureCause` afterwards. */
  cause: FailureCause | SyncErrorCode | null;
  /** The server's explanation, in English. */
  serverMessage: string | null;
}

export type SyncEvent =
  | { type: 'changesFailed' | 'changesReplaced'; changes: ChangeSummary[] }
  | { type: 'recordsUnreadable'; recordCount: number }
  | { type: 'serverRestored' }
  /** Holds no user content, so it may be logged. */
  | { type: 'diagnostic'; name: 'sync'; durationMs: number; errorCode: SyncErrorCode | null };

/** What the steps of one sync share. */
export interface SyncContext extends SyncDependencies {
  signal: AbortSignal;
  emitEvent(event: SyncEvent): void;
}
