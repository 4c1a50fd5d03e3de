import { randomUUID } from 'node:crypto';

import type { EntityName, LibraryRecord } from '@/api/records';
import type { ChangeResult } from '@/api/responses';
import { formatRecordKey } from '@/records/edits/editOperations';

export interface StoredRecord {
  entity: EntityName;
  record: LibraryRecord;
  /** The position in the log of the record's last change. */
  sequence: number;
  /** The entity of the parent whose deletion deleted this canvas item. */
  deletedWith?: EntityName;
}

/** The outcome of a change, and the key of the record that a replay returns. */
export type Receipt = Pick<ChangeResult, 'status' | 'error'> & { recordKey?: string };

/** The data of one account. It is plain, so `structuredClone` takes a backup. */
export interface FakeLibrary {
  records: Map<string, StoredRecord>;
  /** One random value per log position, which tells a token from before a restore. */
  log: string[];
  receipts: Map<string, Receipt>;
  assets: Map<string, Uint8Array>;
}

export class HttpError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly recordKey?: string,
  ) {
    super(message);
  }
}

export function createLibrary(): FakeLibrary {
  return { records: new Map(), log: ['start'], receipts: new Map(), assets: new Map() };
}

/** Stores `record` without any check, and appends it to the log. */
export function storeRecord(
  library: FakeLibrary,
  entity: EntityName,
  record: LibraryRecord,
  deletedWith?: EntityName,
): void {
  const sequence = library.log.push(randomUUID()) - 1;
  const key = formatRecordKey({ entity, entityId: record.id });
  library.records.set(key, { entity, record, sequence, deletedWith });
}
