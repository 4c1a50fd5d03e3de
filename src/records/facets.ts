import type { Capture } from '@/api/records';
import type { Transaction } from '@/db/database';

/** The name of a set of captures whose members and count are kept up to date. */
export type FacetKey =
  | 'all'
  | 'inbox'
  | 'favorites'
  | 'links'
  | 'pending'
  | `${'board' | 'site' | 'tag' | 'descriptor'}:${string}`;

/** What a sort key listed before a write, and what it lists after it. */
export interface CaptureChange {
  sortKey: number;
  previous: Capture | undefined;
  current: Capture | undefined;
}

function getFacetKeys(capture: Capture | undefined): Set<FacetKey> {
  const keys = new Set<FacetKey>();
  if (!capture) return keys;
  keys.add('all');
  if (capture.inInbox) keys.add('inbox');
  if (capture.isFavorite) keys.add('favorites');
  if (capture.kind === 'link') keys.add('links');
  if (capture.processingState === 'pending' && capture.assetRef) keys.add('pending');
  if (capture.siteDomain) keys.add(`site:${capture.siteDomain}`);
  for (const boardId of capture.boardIds) keys.add(`board:${boardId}`);
  for (const tagId of capture.tagIds) keys.add(`tag:${tagId}`);
  for (const descriptor of capture.descriptors) keys.add(`descriptor:${descriptor}`);
  return keys;
}

type MembersByFacet = Map<FacetKey, number[]>;

/** Adds `sortKey` to `members` under each of `keys` that `excludedKeys` lacks. */
function collectMembers(
  members: MembersByFacet,
  sortKey: number,
  keys: Set<FacetKey>,
  excludedKeys: Set<FacetKey>,
): void {
  for (const key of keys) {
    if (excludedKeys.has(key)) continue;
    const sortKeys = members.get(key);
    if (sortKeys) sortKeys.push(sortKey);
    else members.set(key, [sortKey]);
  }
}

const SELECT_MEMBERS = `
  SELECT facets.facet_id, member.value
  FROM json_each(?) AS facet
  CROSS JOIN facets ON facets.key = facet.key
  CROSS JOIN json_each(facet.value) AS member`;

async function writeMembers(
  transaction: Transaction,
  members: MembersByFacet,
  sign: 1 | -1,
): Promise<void> {
  if (members.size === 0) return;
  const membersJson = JSON.stringify(Object.fromEntries(members));
  await transaction.query(
    `INSERT INTO facets (key, capture_count)
     SELECT key, ? * json_array_length(value) FROM json_each(?) WHERE true
     ON CONFLICT (key) DO UPDATE SET capture_count = capture_count + excluded.capture_count`,
    [sign, membersJson],
  );
  await transaction.query(
    sign > 0
      ? `INSERT INTO facet_members ${SELECT_MEMBERS}`
      : `DELETE FROM facet_members WHERE (facet_id, sort_key) IN (${SELECT_MEMBERS})`,
    [membersJson],
  );
}

export async function updateFacets(
  transaction: Transaction,
  changes: readonly CaptureChange[],
): Promise<void> {
  const addedMembers: MembersByFacet = new Map();
  const removedMembers: MembersByFacet = new Map();
  for (const { sortKey, previous, current } of changes) {
    const previousKeys = getFacetKeys(previous);
    const currentKeys = getFacetKeys(current);
    collectMembers(addedMembers, sortKey, currentKeys, previousKeys);
    collectMembers(removedMembers, sortKey, previousKeys, currentKeys);
  }
  await writeMembers(transaction, removedMembers, -1);
  await writeMembers(transaction, addedMembers, 1);
}
