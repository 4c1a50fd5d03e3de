import type { Change } from '@/api/edits';
import type { EntityName, LibraryRecord } from '@/api/records';
import { isEntityName, isReadableRecord } from '@/api/recordValidation';
import type { ChangeResult } from '@/api/responses';
import { getThumbRef } from '@/images/renditions';
import { normalizeTagName } from '@/library/derivedIds';
import { MAX_BOARD_NAME_LENGTH, MAX_TAG_NAME_LENGTH } from '@/library/inputRules';
import { applyChange, formatRecordKey, isDerivedEdit } from '@/records/edits/editOperations';

import { HttpError, storeRecord, type FakeLibrary, type Receipt } from './library';

const MAX_OCR_TEXT_LENGTH = 100_000;
const MAX_NAME_LENGTHS: Partial<Record<EntityName, number>> = {
  board: MAX_BOARD_NAME_LENGTH,
  tag: MAX_TAG_NAME_LENGTH,
};

/** Returns the status with which to refuse `change`, or null to process it. */
export type ChangeFilter = (change: Change) => number | null;

function createInvalidError(field: string): HttpError {
  return new HttpError(422, 'invalid_input', `${field}: Invalid value.`);
}

function validateRecord(library: FakeLibrary, entity: EntityName, record: LibraryRecord): void {
  if (!isReadableRecord(entity, record)) throw createInvalidError('payload');
  if ('name' in record) {
    const { length } = Array.from(record.name.trim());
    if (length < 1 || length > (MAX_NAME_LENGTHS[entity] ?? Infinity))
      throw createInvalidError('name');
  }
  if ('ocrText' in record) {
    if ((record.ocrText?.length ?? 0) > MAX_OCR_TEXT_LENGTH) throw createInvalidError('ocrText');
    const hasAsset =
      record.assetRef === null ? record.kind === 'link' : library.assets.has(record.assetRef);
    if (!hasAsset) throw createInvalidError('assetRef');
  }
}

function rejectDuplicateTag({ records }: FakeLibrary, tag: LibraryRecord): void {
  const getKey = (record: LibraryRecord): string | null =>
    'name' in record && !record.deleted ? normalizeTagName(record.name) : null;
  for (const [key, { entity, record }] of records) {
    if (
      entity === 'tag' &&
      record.id !== tag.id &&
      !tag.deleted &&
      getKey(record) === getKey(tag)
    ) {
      throw new HttpError(409, 'duplicate_tag', 'name: Another tag has it.', key);
    }
  }
}

function cascadeToCanvasItems(
  library: FakeLibrary,
  entity: EntityName,
  parent: LibraryRecord,
): void {
  for (const { record: item, deletedWith } of [...library.records.values()]) {
    if (!('boardId' in item)) continue;
    const parentId = { board: item.boardId, capture: item.captureId }[entity as string];
    const isAffected = parent.deleted ? !item.deleted : deletedWith === entity;
    if (parentId !== parent.id || !isAffected) continue;
    const modifiedAt = item.modifiedAt > parent.modifiedAt ? item.modifiedAt : parent.modifiedAt;
    const changedItem = { ...item, modifiedAt, deleted: parent.deleted };
    storeRecord(library, 'canvasItem', changedItem, parent.deleted ? entity : undefined);
  }
}

function applyToLibrary(library: FakeLibrary, change: Change): void {
  const { entity, op } = change;
  if (!isEntityName(entity)) throw createInvalidError('entity');
  const key = formatRecordKey(change);
  const stored = library.records.get(key)?.record ?? null;
  if (op === 'create' && stored) return;
  const isUserEdit = !isDerivedEdit(change);
  if (stored && isUserEdit && change.modifiedAt < stored.modifiedAt) {
    throw new HttpError(409, 'stale_change', 'modifiedAt: The stored record is newer.', key);
  }
  const now = new Date().toISOString();
  const record = applyChange(stored, {
    ...change,
    modifiedAt: change.modifiedAt < now ? change.modifiedAt : now,
  });
  if (!record) throw new HttpError(404, 'not_found', `entityId: No ${entity} has this id.`);
  if (op === 'update' && isUserEdit) record.deleted = false;
  if ('assetRef' in record) record.thumbRef = record.assetRef && getThumbRef(record.assetRef);
  validateRecord(library, entity, record);
  if (entity === 'tag') rejectDuplicateTag(library, record);
  storeRecord(library, entity, record);
  if (stored && stored.deleted !== record.deleted) cascadeToCanvasItems(library, entity, record);
}

/** A recovered version may have undone the earlier changes of its record. */
function revokeReceipts({ receipts }: FakeLibrary, recordKey: string): void {
  const error = { code: 'stale_change', message: 'id: A recovered version replaced this change.' };
  for (const [id, receipt] of receipts) {
    if (receipt.recordKey === recordKey) receipts.set(id, { status: 409, error, recordKey });
  }
}

function createReceipt(library: FakeLibrary, change: Change, filter: ChangeFilter): Receipt {
  try {
    const refusalStatus = filter(change);
    if (refusalStatus)
      throw new HttpError(refusalStatus, 'injected_fault', 'The change was refused.');
    applyToLibrary(library, change);
    if (change.isRecovery && change.op !== 'create')
      revokeReceipts(library, formatRecordKey(change));
    return { status: 200, error: null, recordKey: formatRecordKey(change) };
  } catch (error) {
    if (!(error instanceof HttpError)) throw error;
    const { status, code, message, recordKey } = error;
    return { status, error: { code, message }, recordKey };
  }
}

export function pushChanges(
  library: FakeLibrary,
  changes: Change[],
  filter: ChangeFilter,
): ChangeResult[] {
  return changes.map((change) => {
    const receipt = library.receipts.get(change.id) ?? createReceipt(library, change, filter);
    library.receipts.set(change.id, receipt);
    const record = library.records.get(receipt.recordKey ?? '')?.record ?? null;
    return { id: change.id, status: receipt.status, record, error: receipt.error };
  });
}
