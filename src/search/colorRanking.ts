import type { ColorIndex } from './colorIndex';

/** The captures with a positive score: best first, and newest first among equal scores. */
export interface ColorRanking {
  count: number;
  /** Returns the sort keys from index `start` up to, but not including, `end`. */
  listSortKeys(start: number, end: number): number[];
  findIndex(sortKey: number): number | null;
}

const BUCKETS_PER_UNIT_SCORE = 1024;

/**
 * Ranks `candidateSlots`, or every slot when that is null. Sorting 100,000 results takes an
 * interpreter too long, so they are grouped by score, and a group is sorted when it is read.
 */
export function createColorRanking(
  index: ColorIndex,
  scores: Float64Array,
  candidateSlots: readonly number[] | null,
): ColorRanking {
  const { sortKeys } = index;
  const buckets = groupByScore(scores, candidateSlots);
  const compareSlots = (first: number, second: number): number =>
    scores[second]! - scores[first]! || sortKeys[second]! - sortKeys[first]!;

  return {
    count: buckets.reduce((count, bucket) => count + bucket.length, 0),
    listSortKeys(start, end) {
      const slices: number[][] = [];
      let bucketStart = 0;
      for (const bucket of buckets) {
        if (bucketStart >= end) break;
        if (bucketStart + bucket.length > start) {
          slices.push(
            bucket.sort(compareSlots).slice(Math.max(0, start - bucketStart), end - bucketStart),
          );
        }
        bucketStart += bucket.length;
      }
      return slices.flat().map((slot) => sortKeys[slot]!);
    },
    findIndex(sortKey) {
      const slot = index.getSlot(sortKey) ?? -1;
      let bucketStart = 0;
      for (const bucket of buckets) {
        if (bucket.includes(slot)) return bucketStart + bucket.sort(compareSlots).indexOf(slot);
        bucketStart += bucket.length;
      }
      return null;
    },
  };
}

/** Returns the slots with a positive score in unsorted groups, the highest scores first. */
function groupByScore(scores: Float64Array, candidateSlots: readonly number[] | null): number[][] {
  const buckets: (number[] | undefined)[] = [];
  const candidateCount = (candidateSlots ?? scores).length;
  for (let position = 0; position < candidateCount; position++) {
    const slot = candidateSlots === null ? position : candidateSlots[position]!;
    const score = scores[slot]!;
    if (score > 0) (buckets[(score * BUCKETS_PER_UNIT_SCORE) | 0] ??= []).push(slot);
  }
  return buckets.filter((bucket) => bucket !== undefined).reverse();
}
