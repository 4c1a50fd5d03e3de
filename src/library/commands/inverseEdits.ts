import type { Edit, SetChanges } from '@/api/edits';
import { ENTITY_NAMES } from '@/api/records';
import type { SqlReader } from '@/db/database';
import { readRecords } from '@/records/store';

type Fields = Record<string, unknown>;

/** An edit that changes something, and the edit that reverts it. */
export interface ReversibleEdit {
  edit: Edit;
  inverse: Edit;
}

const SET_CHANGES = {
  addTagIds: { field: 'tagIds', inverseKey: 'removeTagIds', isAddition: true },
  removeTagIds: { field: 'tagIds', inverseKey: 'addTagIds', isAddition: false },
  addBoardIds: { field: 'boardIds', inverseKey: 'removeBoardIds', isAddition: true },
  removeBoardIds: { field: 'boardIds', inverseKey: 'addBoardIds', isAddition: false },
} satisfies Record<keyof SetChanges, unknown>;

/**
 * Reduces `edits` to what would change the stored records, and pairs each with its inverse.
 * `edits` must name each record at most once.
 */
export async function resolveEdits(
  reader: SqlReader,
  edits: readonly Edit[],
): Promise<ReversibleEdit[]> {
  const storedRecords = new Map<string, Fields>();
  for (const entity of ENTITY_NAMES) {
    const ids = edits.filter((edit) => edit.entity === entity).map((edit) => edit.entityId);
    if (ids.length === 0) continue;
    for (const record of await readRecords(reader, entity, ids)) {
      storedRecords.set(`${entity}:${record.id}`, record as unknown as Fields);
    }
  }
  return edits.flatMap(
    (edit) => resolveEdit(edit, storedRecords.get(`${edit.entity}:${edit.entityId}`)) ?? [],
  );
}

function resolveEdit(edit: Edit, stored: Fields | undefined): ReversibleEdit | null {
  const target = { entity: edit.entity, entityId: edit.entityId };
  const deletion: Edit = { ...target, op: 'delete' };
  const createUpdate = (payload: Fields): Edit => ({ ...target, op: 'update', payload });

  if (!stored) return edit.op === 'create' ? { edit, inverse: deletion } : null;
  if (edit.op === 'delete') {
    return stored.deleted ? null : { edit, inverse: createUpdate({ deleted: false }) };
  }
  if (edit.op === 'create') {
    // The server ignores a create for an id that it knows, so a derived id is restored instead.
    // It gets every field, because the server may have erased the deleted record's content.
    const restoration = createUpdate({ ...edit.payload, deleted: false });
    return stored.deleted ? { edit: restoration, inverse: deletion } : null;
  }
  if (stored.deleted) return edit.payload.deleted === false ? { edit, inverse: deletion } : null;

  const { changes, inverseChanges } = diffFields(edit.payload, stored);
  if (Object.keys(changes).length === 0) return null;
  return { edit: { ...edit, payload: changes } as Edit, inverse: createUpdate(inverseChanges) };
}

function diffFields(payload: object, stored: Fields): { changes: Fields; inverseChanges: Fields } {
  const changes: Fields = {};
  const inverseChanges: Fields = {};
  for (const [key, value] of Object.entries(payload)) {
    if (value === undefined) continue;
    if (key in SET_CHANGES) {
      const { field, inverseKey, isAddition } = SET_CHANGES[key as keyof SetChanges];
      const members = stored[field] as string[];
      const changedIds = (value as string[]).filter((id) => members.includes(id) !== isAddition);
      if (changedIds.length > 0) changes[key] = inverseChanges[inverseKey] = changedIds;
    } else if (JSON.stringify(value) !== JSON.stringify(stored[key])) {
      changes[key] = value;
      inverseChanges[key] = stored[key];
    }
  }
  return { changes, inverseChanges };
}
