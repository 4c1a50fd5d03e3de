import type { Change, Edit, SetChanges } from '@/api/edits';
import type { Capture, EntityName, LibraryRecord } from '@/api/records';

export type Payload = Record<string, unknown> &
  SetChanges & { tagIds?: string[]; boardIds?: string[] };

export interface RecordKey {
  entity: EntityName;
  entityId: string;
}

const CAPTURE_SETS = [
  { entity: 'tag', field: 'tagIds', add: 'addTagIds', remove: 'removeTagIds' },
  { entity: 'board', field: 'boardIds', add: 'addBoardIds', remove: 'removeBoardIds' },
] as const;

export function getPayload(edit: Edit): Payload {
  return edit.op === 'delete' ? {} : (edit.payload as Payload);
}

export function isDerivedEdit(edit: Edit): boolean {
  return edit.op === 'update' && edit.isDerived === true;
}

/** Returns the asset that the server must hold before it accepts `edit`. */
export function getAssetRef(edit: Edit): string | null {
  const { assetRef } = getPayload(edit);
  return typeof assetRef === 'string' ? assetRef : null;
}

export function formatRecordKey({ entity, entityId }: RecordKey): string {
  return `${entity}:${entityId}`;
}

function applyUpdate(record: LibraryRecord, payload: Payload): LibraryRecord {
  const updated: Payload = { ...record };
  for (const [field, value] of Object.entries(payload)) {
    if (value !== undefined) updated[field] = value;
  }
  for (const { field, add, remove } of CAPTURE_SETS) {
    if (!(add in updated || remove in updated)) continue;
    const keptIds = (updated[field] ?? []).filter((id) => !payload[remove]?.includes(id));
    updated[field] = [...new Set([...keptIds, ...(payload[add] ?? [])])];
    delete updated[add];
    delete updated[remove];
  }
  return updated as unknown as LibraryRecord;
}

/** A derived update fills a link's title and cover only where the link has none. */
function restrictDerivedPayload(capture: Capture, { title, ...analysis }: Payload): Payload {
  const isLink = capture.kind === 'link';
  const titleField = isLink && capture.title === null ? { title } : {};
  if (!analysis.assetRef || analysis.assetRef === capture.assetRef) {
    return { ...analysis, assetRef: capture.assetRef, ...titleField };
  }
  // The palette and blurhash describe the new cover, so they are dropped with it.
  if (!isLink || capture.assetRef !== null) return titleField;
  return { ...analysis, ...titleField, processingState: 'pending' };
}

/** Returns `record` as it is shown while `change` waits for the server. */
export function applyChange(record: LibraryRecord | null, change: Change): LibraryRecord | null {
  if (change.op === 'create') {
    const { entityId: id, modifiedAt, payload } = change;
    return record ?? ({ ...payload, id, modifiedAt, deleted: false } as LibraryRecord);
  }
  if (record === null) return null;
  const payload = getPayload(change);
  if (isDerivedEdit(change)) {
    return applyUpdate(record, restrictDerivedPayload(record as Capture, payload));
  }
  const modifiedAt = change.modifiedAt > record.modifiedAt ? change.modifiedAt : record.modifiedAt;
  return change.op === 'delete'
    ? { ...record, modifiedAt, deleted: true }
    : { ...applyUpdate(record, payload), modifiedAt };
}

/** Returns the update payload that turns the fields of `source` into those of `target`. */
export function diffRecords(source: LibraryRecord, target: LibraryRecord): Payload {
  const sourceFields: Payload = { ...source };
  const targetFields: Payload = { ...target };
  const payload: Payload = {};
  for (const { field, add, remove } of CAPTURE_SETS) {
    const sourceIds = sourceFields[field] ?? [];
    const targetIds = targetFields[field] ?? [];
    const addedIds = targetIds.filter((id) => !sourceIds.includes(id));
    const removedIds = sourceIds.filter((id) => !targetIds.includes(id));
    if (addedIds.length > 0) payload[add] = addedIds;
    if (removedIds.length > 0) payload[remove] = removedIds;
    delete targetFields[field];
  }
  for (const [field, value] of Object.entries(targetFields)) {
    if (field === 'modifiedAt' || field === 'deleted') continue;
    if (JSON.stringify(value) !== JSON.stringify(sourceFields[field])) payload[field] = value;
  }
  return payload;
}

/** Reports whether `record` already is what `change` would make it. */
export function isChangeSatisfied(record: LibraryRecord, change: Change): boolean {
  if (change.op === 'delete') return record.deleted;
  const changedRecord = applyChange(record, change) ?? record;
  return !record.deleted && Object.keys(diffRecords(record, changedRecord)).length === 0;
}

/**
 * Returns what remains of `earlier` once `later`, an edit of the same record, has been applied:
 * null when `later` supersedes all of it.
 */
export function subtractEdit<Earlier extends Edit>(earlier: Earlier, later: Edit): Earlier | null {
  if (earlier.op === 'create' || later.op === 'create' || isDerivedEdit(later)) return earlier;
  if (earlier.op === 'delete') return null;
  const laterPayload = getPayload(later);
  const { deleted: _deleted, ...payload } = getPayload(earlier);
  for (const { add, remove } of CAPTURE_SETS) {
    const laterIds = [...(laterPayload[add] ?? []), ...(laterPayload[remove] ?? [])];
    payload[add] = payload[add]?.filter((id) => !laterIds.includes(id));
    payload[remove] = payload[remove]?.filter((id) => !laterIds.includes(id));
  }
  const remainingFields = Object.entries(payload).filter(([field, value]) =>
    CAPTURE_SETS.some(({ add, remove }) => field === add || field === remove)
      ? Array.isArray(value) && value.length > 0
      : laterPayload[field] === undefined,
  );
  if (remainingFields.length === 0) return null;
  return { ...earlier, payload: Object.fromEntries(remainingFields) };
}

/** Returns the records that must exist on the server for `edit` to have its effect. */
export function listDependencies(edit: Edit): RecordKey[] {
  const payload = getPayload(edit);
  const keys: RecordKey[] = [];
  const addKey = (entity: EntityName, entityId: unknown): void => {
    if (typeof entityId === 'string') keys.push({ entity, entityId });
  };
  if (edit.op !== 'create') addKey(edit.entity, edit.entityId);
  addKey('board', payload.boardId);
  addKey('capture', payload.captureId);
  for (const { entity, field, add } of CAPTURE_SETS) {
    for (const id of payload[field] ?? payload[add] ?? []) addKey(entity, id);
  }
  return keys;
}

/** Replaces the tag or board `member` in the sets of `edit` with `replacementId`, or removes it. */
export function replaceSetMember<Target extends Edit>(
  edit: Target,
  member: RecordKey,
  replacementId: string | null,
): Target {
  const set = CAPTURE_SETS.find(({ entity }) => entity === member.entity);
  if (!set || edit.op === 'delete') return edit;
  const payload = { ...getPayload(edit) };
  for (const field of [set.field, set.add, set.remove]) {
    const ids = payload[field]?.flatMap((id) =>
      id === member.entityId ? (replacementId ?? []) : id,
    );
    if (ids) payload[field] = [...new Set(ids)];
  }
  return { ...edit, payload };
}
