import type { SqlReader } from '@/db/database';
import { getPayload } from '@/records/edits/editOperations';
import { selectChanges, type ChangeState, type LocalChange } from '@/records/edits/localChanges';

import type { ChangeSummary } from './types';

export function summarizeChange(change: LocalChange): ChangeSummary {
  const { id, state, entity, entityId, op, recordLabel, modifiedAt, attempts } = change;
  return {
    id,
    state,
    entity,
    entityId,
    op,
    changedFields: op === 'update' ? getPayload(change) : {},
    recordLabel,
    modifiedAt,
    attempts,
    cause: change.lastError as ChangeSummary['cause'],
    serverMessage: change.lastErrorMessage,
  };
}

/** Returns the changes in `state`, oldest first. They change with the topic `queue`. */
export async function listChanges(
  reader: SqlReader,
  state: ChangeState,
  limit?: number,
): Promise<ChangeSummary[]> {
  return (await selectChanges(reader, 'state = ?', [state], limit)).map(summarizeChange);
}
