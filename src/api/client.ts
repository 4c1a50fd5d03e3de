import type { Unsubscribe } from '@/services/types';

import type { Change } from './edits';
import { createHttpClient } from './http';
import { subscribeToChanges } from './liveUpdates';
import {
  assetSchema,
  changePageSchema,
  deletedCapturePageSchema,
  librarySchema,
  pushResponseSchema,
  sessionListSchema,
  type ChangePage,
  type ChangeResult,
  type DeletedCapturePage,
  type DeviceSession,
} from './responses';
import { runTransfer } from './transfer';

export const MAX_PUSH_CHANGE_COUNT = 500;

export interface ApiClientOptions {
  /** A result of `parseServerAddress`. */
  serverUrl: string;
  token: string;
  timeoutMs?: number;
}

/** The routes of one signed-in device. Every request rejects with an `ApiError`. */
export interface ApiClient {
  getLibrary(): Promise<{ libraryFound: boolean }>;
  /** Reads the feed after `token`, or from the start when it is null. */
  pullChanges(
    page: { token: string | null; limit?: number },
    signal?: AbortSignal,
  ): Promise<ChangePage>;
  /** Resolves with one result per change, in order. */
  pushChanges(changes: readonly Change[], signal?: AbortSignal): Promise<ChangeResult[]>;
  listDeletedCaptures(cursor?: string | null): Promise<DeletedCapturePage>;
  listSessions(): Promise<DeviceSession[]>;
  revokeSession(sessionId: string): Promise<void>;
  /** Revokes this client's own token. */
  signOut(): Promise<void>;
  uploadAsset(ref: string, bytes: Uint8Array, signal?: AbortSignal): Promise<void>;
  downloadAsset(ref: string, signal?: AbortSignal): Promise<Uint8Array>;
  /** Returns what the file service needs to stream an asset to or from disk. */
  getAssetRequest(ref: string): { url: string; headers: Record<string, string> };
  subscribeToChanges(listener: () => void): Unsubscribe;
}

function getAssetPath(ref: string): string {
  return `/assets/${encodeURIComponent(ref)}`;
}

export function createApiClient({ serverUrl, token, timeoutMs }: ApiClientOptions): ApiClient {
  const headers = { Authorization: `Bearer ${token}` };
  const http = createHttpClient({ serverUrl, headers, timeoutMs });

  async function revokeSession(sessionId: string): Promise<void> {
    await http.requestEmpty({
      method: 'DELETE',
      url: `/sessions/${encodeURIComponent(sessionId)}`,
    });
  }

  return {
    getLibrary: () => http.requestJson({ url: '/library' }, librarySchema),

    pullChanges: (page, signal) =>
      http.requestJson({ url: '/changes', params: page, signal }, changePageSchema),

    async pushChanges(changes, signal) {
      const { results } = await http.requestJson(
        { method: 'POST', url: '/changes', data: { changes }, signal },
        pushResponseSchema.refine(({ results }) =>
          changes.every((change, index) => results[index]?.id === change.id),
        ),
      );
      return results;
    },

    listDeletedCaptures: (cursor) =>
      http.requestJson({ url: '/deleted-captures', params: { cursor } }, deletedCapturePageSchema),

    listSessions: async () =>
      (await http.requestJson({ url: '/sessions' }, sessionListSchema)).sessions,

    revokeSession,
    signOut: () => revokeSession('current'),

    async uploadAsset(ref, bytes, signal) {
      await runTransfer(
        signal,
        (transferSignal, reportProgress) =>
          http.requestJson(
            {
              method: 'PUT',
              url: getAssetPath(ref),
              // axios sends the whole buffer behind a view, so `bytes` is copied into its own.
              data: new Uint8Array(bytes).buffer,
              headers: { 'Content-Type': 'application/octet-stream' },
              timeout: 0,
              // Following redirects buffers the body, which hides the upload's progress.
              maxRedirects: 0,
              signal: transferSignal,
              onUploadProgress: reportProgress,
            },
            assetSchema,
          ),
        timeoutMs,
      );
    },

    downloadAsset: (ref, signal) =>
      runTransfer(
        signal,
        (transferSignal, reportProgress) =>
          http.requestBytes({
            url: getAssetPath(ref),
            timeout: 0,
            signal: transferSignal,
            onDownloadProgress: reportProgress,
          }),
        timeoutMs,
      ),

    getAssetRequest: (ref) => ({ url: serverUrl + getAssetPath(ref), headers }),

    subscribeToChanges: (listener) => subscribeToChanges({ serverUrl, token }, listener),
  };
}
