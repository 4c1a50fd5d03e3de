import type { Transaction } from '@/db/database';
import { listPendingAssetRefs } from '@/records/edits';
import { readChangesOfRecords } from '@/records/edits/localChanges';
import { getServerTime } from '@/records/edits/timestamps';
import { filterUnusedAssetRefs, listDeletedCaptures } from '@/records/inventory';
import { readRecords, removeRecords } from '@/records/store';

import type { AssetStore, SyncDependencies } from './types';

type RemovalDependencies = Pick<SyncDependencies, 'database' | 'now'> & {
  assets: Pick<AssetStore, 'removeAssets'>;
};

/** How long a deleted capture stays on the device. It outlasts any toast that offers Undo. */
export const UNDO_PERIOD_MS = 60_000;
const CHUNK_SIZE = 200;

/** Deletes the files of those of `assetRefs` that no capture or local change names. */
export async function removeUnusedAssets(
  { database, assets }: RemovalDependencies,
  assetRefs: readonly string[],
): Promise<void> {
  if (assetRefs.length === 0) return;
  const unusedRefs = await database.read(async (reader) => {
    const pendingRefs = new Set(await listPendingAssetRefs(reader));
    return filterUnusedAssetRefs(
      reader,
      [...new Set(assetRefs)].filter((ref) => !pendingRefs.has(ref)),
    );
  });
  if (unusedRefs.length > 0) await assets.removeAssets(unusedRefs);
}

/** Returns the assets of the captures that it removed. */
async function removeAcknowledgedCaptures(
  transaction: Transaction,
  ids: readonly string[],
  latestDeletionTime: number,
): Promise<string[]> {
  const changes = await readChangesOfRecords(transaction, 'capture', ids);
  const editedIds = new Set(
    changes.filter(({ state }) => state !== 'replaced').map(({ entityId }) => entityId),
  );
  // Checked again in this transaction, since the user may have restored one meanwhile.
  const captures = (await readRecords(transaction, 'capture', ids)).filter(
    ({ id, deleted, modifiedAt }) =>
      deleted && Date.parse(modifiedAt) <= latestDeletionTime && !editedIds.has(id),
  );
  await removeRecords(
    transaction,
    'capture',
    captures.map(({ id }) => id),
  );
  return captures.flatMap(({ assetRef }) => assetRef ?? []);
}

/**
 * Removes the rows and unshared files of captures whose deletion the server has acknowledged and
 * whose Undo has expired. Returns whether other deleted captures have yet to expire.
 */
export async function removeDeletedCaptures(dependencies: RemovalDependencies): Promise<boolean> {
  const { database, now } = dependencies;
  const latestDeletionTime = (await getServerTime(database, now())) - UNDO_PERIOD_MS;
  const captures = await listDeletedCaptures(database);
  const expiredIds = captures
    .filter(({ modifiedAt }) => Date.parse(modifiedAt) <= latestDeletionTime)
    .map(({ id }) => id);
  const assetRefs: string[] = [];
  for (let start = 0; start < expiredIds.length; start += CHUNK_SIZE) {
    const ids = expiredIds.slice(start, start + CHUNK_SIZE);
    assetRefs.push(
      ...(await database.transact((transaction) =>
        removeAcknowledgedCaptures(transaction, ids, latestDeletionTime),
      )),
    );
  }
  await removeUnusedAssets(dependencies, assetRefs);
  return expiredIds.length < captures.length;
}
