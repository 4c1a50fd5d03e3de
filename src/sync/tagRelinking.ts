import type { Transaction } from '@/db/database';
import { replaceSetMember } from '@/records/edits/editOperations';
import { selectChanges, writeChanges } from '@/records/edits/localChanges';
import { refreshVisibleRecords } from '@/records/edits/serverRecords';

/** Makes the local changes that name the tag `localTagId` name `serverTagId` instead. */
export async function relinkTag(
  transaction: Transaction,
  localTagId: string,
  serverTagId: string,
): Promise<void> {
  const changes = await selectChanges(transaction, `entity = 'capture' AND instr(payload, ?)`, [
    localTagId,
  ]);
  const localTag = { entity: 'tag', entityId: localTagId } as const;
  await writeChanges(
    transaction,
    changes.map((change) => replaceSetMember(change, localTag, serverTagId)),
  );
  await refreshVisibleRecords(transaction, changes);
}
