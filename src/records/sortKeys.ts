import type { Capture } from '@/api/records';
import type { SqlReader } from '@/db/database';

/**
 * Captures created in the same millisecond take consecutive keys, and run into the following
 * milliseconds when there are more than this. A larger value would enlarge the text index.
 */
const KEYS_PER_MILLISECOND = 16;

/** Returns the lowest sort key of a time, given in milliseconds since the epoch. */
export function convertTimeToSortKey(time: number): number {
  return time * KEYS_PER_MILLISECOND;
}

export function convertSortKeyToTime(sortKey: number): number {
  return Math.floor(sortKey / KEYS_PER_MILLISECOND);
}

/** A capture that is not deleted, with the key under which it is listed and indexed. */
export interface KeyedCapture {
  sortKey: number;
  capture: Capture;
}

/** Gives each capture the lowest unused key at or after its `createdAt`, in ascending order. */
export async function assignSortKeys(
  reader: SqlReader,
  captures: readonly Capture[],
): Promise<KeyedCapture[]> {
  if (captures.length === 0) return [];
  const keyedCaptures = captures
    .map((capture) => ({ capture, sortKey: convertTimeToSortKey(Date.parse(capture.createdAt)) }))
    .sort((first, second) => first.sortKey - second.sortKey);
  for (;;) {
    const usedKeys = await findUsedKeys(reader, keyedCaptures);
    let previousKey = -Infinity;
    let hasMoved = false;
    for (const keyedCapture of keyedCaptures) {
      let sortKey = Math.max(keyedCapture.sortKey, previousKey + 1);
      while (usedKeys.has(sortKey)) sortKey += 1;
      hasMoved ||= sortKey !== keyedCapture.sortKey;
      keyedCapture.sortKey = previousKey = sortKey;
    }
    if (!hasMoved) return keyedCaptures;
  }
}

/** Returns the candidates' keys that are in use, and the used keys that directly follow them. */
async function findUsedKeys(
  reader: SqlReader,
  candidates: readonly KeyedCapture[],
): Promise<Set<number>> {
  const rows = await reader.query<{ used_key: number }>(
    `WITH RECURSIVE used (used_key) AS (
       SELECT sort_key FROM json_each(?) CROSS JOIN captures ON sort_key = value
       UNION
       SELECT sort_key FROM used CROSS JOIN captures ON sort_key = used_key + 1
     )
     SELECT used_key FROM used`,
    [JSON.stringify(candidates.map(({ sortKey }) => sortKey))],
  );
  return new Set(rows.map((row) => row.used_key));
}
