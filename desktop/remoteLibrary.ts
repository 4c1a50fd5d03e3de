import { randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';

import type { ApiClient } from '@/api/client';
import type { Edit } from '@/api/edits';
import { isRefusal } from '@/api/errors';
import { isReadableRecord } from '@/api/recordValidation';
import type { Board, Capture } from '@/api/records';
import type { FeedEntry } from '@/api/responses';
import { detectImageFormat } from '@/images/format';
import { getPreviewRef } from '@/images/renditions';
import { getEditTimestamp } from '@/records/edits/timestamps';

import type { Retry } from './retry';

const PAGE_SIZE = 2000;

/**
 * What the client knows of the library, rebuilt from the change feed at every start. It stores
 * nothing on disk, so no kill can leave it in disagreement with the server.
 *
 * Emits `capture` for each version of a capture. When the server was restored from a backup, it
 * emits `reset` before it reads the feed from the start, and `reloaded` afterwards.
 */
export class RemoteLibrary extends EventEmitter<{ capture: [Capture]; reset: []; reloaded: [] }> {
  readonly boards = new Map<string, Board>();
  /** The images of all captures, deleted ones included, which keeps those from coming back. */
  readonly assetRefs = new Set<string>();
  readonly deletedCaptureIds = new Set<string>();
  private token: string | null = null;
  private clockOffsetMs = 0;

  constructor(
    private readonly api: ApiClient,
    private readonly retry: Retry,
  ) {
    super();
  }

  /** Reads the feed to its end. Calls must not overlap. */
  async pull(): Promise<void> {
    try {
      await this.pullPages();
    } catch (error) {
      if (!isRefusal(error, [410])) throw error;
      this.token = null;
      this.boards.clear();
      this.assetRefs.clear();
      this.emit('reset');
      await this.pullPages();
      this.emit('reloaded');
    }
  }

  /** Pushes an edit of the `current` record, and returns the record that the server then holds. */
  async push(edit: Edit, current: { modifiedAt: string } | null = null): Promise<unknown> {
    const modifiedAt = getEditTimestamp(Date.now() + this.clockOffsetMs, current);
    // A repeated request keeps its id, so the server applies it once.
    const change = { ...edit, id: randomUUID(), modifiedAt };
    const [result] = await this.retry(() => this.api.pushChanges([change]));
    if (result?.status !== 200 && result?.status !== 409) {
      throw new Error(`The server refused the ${edit.entity}: ${result?.error?.message}`);
    }
    this.applyEntry({ entity: edit.entity, record: result.record });
    return result.record;
  }

  uploadAsset(ref: string, bytes: Uint8Array): Promise<void> {
    return this.retry(() => this.api.uploadAsset(ref, bytes));
  }

  /** Returns the original, or for HEIC, which sharp cannot decode, the server's preview of it. */
  async getDecodableImage(ref: string, localOriginal?: Uint8Array): Promise<Uint8Array> {
    const original = localOriginal ?? (await this.retry(() => this.api.downloadAsset(ref)));
    if (detectImageFormat(original) !== 'heic') return original;
    return this.retry(() => this.api.downloadAsset(getPreviewRef(ref)));
  }

  private async pullPages(): Promise<void> {
    for (let hasMore = true; hasMore;) {
      const page = await this.retry(() =>
        this.api.pullChanges({ token: this.token, limit: PAGE_SIZE }),
      );
      this.clockOffsetMs = Date.parse(page.serverTime) - Date.now();
      for (const entry of page.changes) this.applyEntry(entry);
      this.token = page.token;
      hasMore = page.hasMore;
    }
  }

  private applyEntry({ entity, record }: FeedEntry): void {
    if (entity === 'board' && isReadableRecord(entity, record)) this.boards.set(record.id, record);
    if (entity !== 'capture' || !isReadableRecord(entity, record)) return;
    if (record.assetRef !== null) this.assetRefs.add(record.assetRef);
    if (record.deleted) this.deletedCaptureIds.add(record.id);
    else this.deletedCaptureIds.delete(record.id);
    this.emit('capture', record);
  }
}
