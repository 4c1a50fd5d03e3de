import type { SqlReader } from '@/db/database';
import { formatRecordKey, listDependencies } from '@/records/edits/editOperations';
import { selectChanges, type LocalChange } from '@/records/edits/localChanges';

/** Returns the creates, in one of `states`, of records that the server does not hold. */
export function readUnappliedCreates(
  reader: SqlReader,
  states: readonly LocalChange['state'][],
): Promise<LocalChange[]> {
  return selectChanges(
    reader,
    `state IN (SELECT value FROM json_each(?)) AND op = 'create' AND EXISTS (
       SELECT 1 FROM server_records AS server
       WHERE server.entity = local_changes.entity AND server.entity_id = local_changes.entity_id
         AND server.body IS NULL
     )`,
    [JSON.stringify(states)],
  );
}

/** Reports whether `change` needs one of the records whose formatted keys are `recordKeys`. */
export function dependsOnAny(change: LocalChange, recordKeys: ReadonlySet<string>): boolean {
  return (
    recordKeys.size > 0 &&
    listDependencies(change).some((key) => recordKeys.has(formatRecordKey(key)))
  );
}

/** Returns those of `changes`, in push order, that need one of `creates`, directly or not. */
export function findDependents(
  creates: readonly LocalChange[],
  changes: readonly LocalChange[],
): LocalChange[] {
  const recordKeys = new Set(creates.map(formatRecordKey));
  const dependents: LocalChange[] = [];
  for (const change of changes) {
    if (!dependsOnAny(change, recordKeys)) continue;
    dependents.push(change);
    if (change.op === 'create') recordKeys.add(formatRecordKey(change));
  }
  return dependents;
}

/** Returns those of `creates`, in push order, that one of `changes` needs, directly or not. */
export function findPrerequisites(
  changes: readonly LocalChange[],
  creates: readonly LocalChange[],
): LocalChange[] {
  const recordKeys = new Set(changes.flatMap(listDependencies).map(formatRecordKey));
  const prerequisites: LocalChange[] = [];
  for (const create of [...creates].reverse()) {
    if (!recordKeys.has(formatRecordKey(create))) continue;
    prerequisites.unshift(create);
    for (const key of listDependencies(create)) recordKeys.add(formatRecordKey(key));
  }
  return prerequisites;
}
