import type { Capture } from '@/api/records';
import type { Database } from '@/db/database';
import type { CaptureQuery } from '@/library/collections';
import { countCaptures, findCaptureIndex, listTiles } from '@/library/queries/captureLists';
import { getTextMatches, listCaptures } from '@/library/queries/captures';
import type { LineBox } from '@/search/textMatch';

/** Neighbors on each side. The outer ones let quick swipes run ahead of the next read. */
const NEIGHBOR_COUNT = 3;

export interface WindowEntry {
  id: string;
  /** Null when the capture has been deleted. */
  capture: Capture | null;
  /** The lines of recognized text that match the query. */
  lineBoxes: LineBox[];
}

/** A few consecutive results of a query. */
export interface CaptureWindow {
  entries: WindowEntry[];
  firstIndex: number;
  totalCount: number;
}

async function readEntries(
  database: Database,
  ids: string[],
  queryText: string,
): Promise<WindowEntry[]> {
  const [captures, matches] = await Promise.all([
    listCaptures(database, ids),
    queryText === '' ? null : getTextMatches(database, queryText, ids),
  ]);
  return ids.map((id) => ({
    id,
    capture: captures.find((capture) => capture.id === id) ?? null,
    lineBoxes: matches?.[id]?.lineBoxes ?? [],
  }));
}

/**
 * Reads a capture and its neighbors among the results of `query`. One that has left the results
 * still counts as one, at `lastIndex`. Without a query or a known index, it has no neighbors.
 */
export async function readCaptureWindow(
  database: Database,
  query: CaptureQuery | null,
  captureId: string,
  lastIndex: number | null,
): Promise<CaptureWindow> {
  const foundIndex = query && (await findCaptureIndex(database, query, captureId));
  const knownIndex = foundIndex ?? lastIndex;
  if (query === null || knownIndex === null) {
    return { entries: await readEntries(database, [captureId], ''), firstIndex: 0, totalCount: 1 };
  }

  const totalCount = (await countCaptures(database, query)) + (foundIndex === null ? 1 : 0);
  const index = Math.min(knownIndex, totalCount - 1);
  const firstIndex = Math.max(0, index - NEIGHBOR_COUNT);
  const limit = index - firstIndex + 1 + NEIGHBOR_COUNT;
  const tiles = await listTiles(database, query, { index: firstIndex, limit });
  const ids = tiles.map(({ id }) => id).filter((id) => id !== captureId);
  ids.splice(index - firstIndex, 0, captureId);
  return { entries: await readEntries(database, ids, query.text), firstIndex, totalCount };
}
