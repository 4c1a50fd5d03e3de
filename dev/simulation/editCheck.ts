import type { Change } from '@/api/edits';
import type { LibraryRecord } from '@/api/records';
import { formatRecordKey, getPayload, isDerivedEdit } from '@/records/edits/editOperations';

import type { ServerLibrary } from '../fixtures/changes';
import type { Ledger, LedgerEntry } from './ledger';

/** Values by field, as JSON. Each member of a set is a field of its own. */
type Fields = Map<string, string>;

/** These describe an image, and a link keeps the first that any device gives it. */
const COVER_FIELDS = [
  'assetRef',
  'thumbRef',
  'width',
  'height',
  'byteSize',
  'blurhash',
  'palette',
  'processingState',
];
const SET_FIELD_PATTERN = /^(add|remove)?(tag|board)Ids$/i;

/** Tags count by name, since relinking changes their ids. */
function getTagNames(ledger: Ledger): Map<string, string> {
  const creates = [...ledger.entries.values()].filter(
    ({ change }) => change.entity === 'tag' && change.op === 'create',
  );
  return new Map(
    creates.map(({ change }) => [change.entityId, String(getPayload(change).name).toLowerCase()]),
  );
}

function flattenFields(values: object, tagNames: Map<string, string>): Fields {
  const fields: Fields = new Map();
  for (const [name, value] of Object.entries(values)) {
    const [, verb, noun] = SET_FIELD_PATTERN.exec(name) ?? [];
    if (!noun) fields.set(name, JSON.stringify(value));
    for (const id of noun ? (value as string[]) : []) {
      fields.set(`member ${tagNames.get(id) ?? id}`, String(verb !== 'remove'));
    }
  }
  return fields;
}

/** Returns every value that `change` sets, intended or not. */
function getWrittenFields(change: Change, tagNames: Map<string, string>): Fields {
  const deletion = isDerivedEdit(change) ? {} : { deleted: change.op === 'delete' };
  return flattenFields({ ...deletion, ...getPayload(change) }, tagNames);
}

/** Returns the values that the author of `change` asked for. */
function getIntendedFields(change: Change, tagNames: Map<string, string>): Fields {
  const payload = getPayload(change);
  // Two devices that create a derived id both accept the name or the placement of the first.
  if (change.op === 'create' && (change.entity === 'tag' || payload.captureId)) return new Map();
  const fields = getWrittenFields(change, tagNames);
  for (const name of COVER_FIELDS) fields.delete(name);
  // A derived update fills a missing title and never replaces one.
  if (isDerivedEdit(change) || payload.title === null) fields.delete('title');
  return fields;
}

function isNewer(entry: LedgerEntry, other: LedgerEntry): boolean {
  // A retried create is still older than every edit of the record that it created.
  if (other.change.op === 'create') return true;
  return entry.order > other.order || entry.change.modifiedAt >= other.effectiveTime;
}

/** A tie counts in one direction only, so that two lost edits cannot each count as superseded. */
function isLater(entry: LedgerEntry, other: LedgerEntry): boolean {
  if (entry.effectiveTime !== other.effectiveTime) return entry.effectiveTime > other.effectiveTime;
  return entry.order > other.order || entry.isReported;
}

/** Neither a restore nor a recovery may undo a user's applied update or deletion unreported. */
function mustSurviveRestore({ change, isApplied }: LedgerEntry): boolean {
  return isApplied && isDeviceChange(change) && change.op !== 'create' && !isDerivedEdit(change);
}

function isDeviceChange(change: Change): boolean {
  return 'sequence' in change;
}

/** The server deletes and restores a canvas item together with its board or capture. */
function listParentKeys(record: LibraryRecord): string[] {
  return 'boardId' in record ? [`board:${record.boardId}`, `capture:${record.captureId}`] : [];
}

/** Returns the edits that were neither applied, nor superseded in the same field, nor reported. */
export function findLostEdits(ledger: Ledger, library: ServerLibrary): string[] {
  const tagNames = getTagNames(ledger);
  const entries = [...ledger.entries.values()];

  function describeLoss(entry: LedgerEntry): string | null {
    const { change } = entry;
    const key = formatRecordKey(change);
    if (entry.isReported || ledger.unrecoveredKeys.has(key)) return null;
    const record: LibraryRecord | undefined =
      library[change.entity].get(change.entityId) ??
      [...library.tag.values()].find(
        ({ name }) => name.toLowerCase() === tagNames.get(change.entityId),
      );
    const listWriters = (keys: string[], field: string, value: string): LedgerEntry[] =>
      entries.filter(
        (other) =>
          other !== entry &&
          !(other.change.isRecovery && mustSurviveRestore(entry)) &&
          keys.includes(formatRecordKey(other.change)) &&
          getWrittenFields(other.change, tagNames).get(field) === value,
      );

    if (!record) {
      const keys = [
        key,
        `board:${getPayload(change).boardId}`,
        `capture:${getPayload(change).captureId}`,
      ];
      const wasDeleted = change.op === 'delete' || listWriters(keys, 'deleted', 'true').length > 0;
      // A restore may erase a deleted record, or one that only the desktop had seen.
      const isAbsenceExpected =
        entry.isRolledBack && (wasDeleted || change.op !== 'create' || !isDeviceChange(change));
      return isAbsenceExpected ? null : 'the record is missing';
    }
    // A restored tag whose name another tag holds is relinked, like a new one.
    if (change.entity === 'tag' && !entry.isApplied && entry.isAcknowledged) return null;
    if (entry.isRolledBack && !mustSurviveRestore(entry)) return null;

    const finalFields = flattenFields(record, tagNames);
    for (const [field, value] of getIntendedFields(change, tagNames)) {
      const finalValue = finalFields.get(field) ?? 'false';
      if (finalValue === value) continue;
      const keys = field === 'deleted' ? [key, ...listParentKeys(record)] : [key];
      const isSuperseded = listWriters(keys, field, finalValue).some(
        (other) => isNewer(other, entry) || formatRecordKey(other.change) !== key,
      );
      // The edit that superseded this one may itself have been undone, and is checked on its own.
      const wasSuperseded = entries.some(
        (other) =>
          other !== entry &&
          other.isApplied &&
          !other.change.isRecovery &&
          other.change.op !== 'create' &&
          isLater(other, entry) &&
          formatRecordKey(other.change) === key &&
          getWrittenFields(other.change, tagNames).has(field),
      );
      if (!isSuperseded && !wasSuperseded) return `${field} is ${finalValue}`;
    }
    return null;
  }

  return entries.flatMap((entry) => {
    const loss = describeLoss(entry);
    return loss ? `Lost edit (${loss}): ${JSON.stringify(entry.change)}` : [];
  });
}
