import PQueue from 'p-queue';

import type { Database } from '@/db/database';
import { selectColumn, type SqlFragment } from '@/db/sql';
import { convertHexToLab } from '@/images/lab';

import { ColorIndex } from './colorIndex';
import { createColorRanking, type ColorRanking } from './colorRanking';
import { createLruCache } from './lruCache';
import { readPalettesAfter } from './paletteLog';

/** Small enough that indexing one batch does not delay input, nor its query other queries. */
const PALETTES_PER_BATCH = 1000;
/** Enough for the list on screen and a few saved searches. */
const MAX_CACHE_SIZE = 8;

interface ColorSearch {
  /** Reads the palettes that the index lacks, which the first search would otherwise wait for. */
  loadIndex(): Promise<void>;
  /** `candidates`, unless null, is a row source with the only `sort_key` values to rank. */
  rankCaptures(colors: readonly string[], candidates: SqlFragment | null): Promise<ColorRanking>;
}

const colorSearches = new WeakMap<Database, ColorSearch>();

/** Returns the color search of a database, whose index stays in memory as long as it does. */
export function getColorSearch(database: Database): ColorSearch {
  const colorSearch = colorSearches.get(database) ?? createColorSearch(database);
  colorSearches.set(database, colorSearch);
  return colorSearch;
}

function createColorSearch(database: Database): ColorSearch {
  const queue = new PQueue({ concurrency: 1 });
  const index = new ColorIndex();
  const getCachedScores = createLruCache<Float64Array>(MAX_CACHE_SIZE);
  const getCachedRanking = createLruCache<ColorRanking>(MAX_CACHE_SIZE);
  let lastEntryId = 0;

  async function updateIndex(): Promise<void> {
    for (;;) {
      const entries = await readPalettesAfter(database, lastEntryId, PALETTES_PER_BATCH);
      for (const entry of entries) index.addPalette(entry);
      lastEntryId = entries.at(-1)?.[0] ?? lastEntryId;
      if (entries.length < PALETTES_PER_BATCH) return;
    }
  }

  /** Users add colors one at a time, so the sum for all but the last is usually cached. */
  async function getScores(colors: readonly string[]): Promise<Float64Array> {
    const lastColor = colors.at(-1);
    if (lastColor === undefined) return new Float64Array(index.sortKeys.length);
    return getCachedScores(JSON.stringify([lastEntryId, colors]), async () => {
      const scores = (await getScores(colors.slice(0, -1))).slice();
      await index.addScores(convertHexToLab(lastColor), scores);
      return scores;
    });
  }

  async function listSlots(candidates: SqlFragment): Promise<number[]> {
    const sortKeys = await selectColumn<number>(database, 'sort_key', candidates);
    return sortKeys.map((sortKey) => index.getSlot(sortKey)).filter((slot) => slot !== undefined);
  }

  function getRanking(
    colors: readonly string[],
    candidates: SqlFragment | null,
  ): Promise<ColorRanking> {
    const revision = database.getRevision('capture') + database.getRevision('tag');
    return getCachedRanking(JSON.stringify([revision, colors, candidates]), async () => {
      await updateIndex();
      const [slots, scores] = await Promise.all([
        candidates && listSlots(candidates),
        getScores(colors),
      ]);
      return createColorRanking(index, scores, slots);
    });
  }

  return {
    // The next search repeats a failed read and reports its error.
    loadIndex: () => queue.add(updateIndex).catch(() => undefined),
    rankCaptures: (colors, candidates) =>
      queue.add(() => getRanking(colors, candidates), { throwOnTimeout: true }),
  };
}
