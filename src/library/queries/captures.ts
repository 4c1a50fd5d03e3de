import type { Board, Capture, Tag } from '@/api/records';
import type { Database, SqlReader } from '@/db/database';
import { readTagNames } from '@/records/captureIndexes';
import { readRecords } from '@/records/store';
import { createTextMatcher, type TextMatch } from '@/search/textMatch';

import { listBoards } from './boards';
import { selectTiles, type CaptureTile } from './tiles';

export interface CaptureDetails {
  capture: Capture;
  tags: Pick<Tag, 'id' | 'name'>[];
  /** Only the synced boards that are not deleted. */
  boards: Board[];
}

/** Returns the captures among `ids` that are not deleted, in the order of `ids`. */
export async function listCaptures(reader: SqlReader, ids: readonly string[]): Promise<Capture[]> {
  const captures = await readRecords(reader, 'capture', ids);
  const capturesById = new Map(captures.map((capture) => [capture.id, capture]));
  return [...new Set(ids)]
    .flatMap((id) => capturesById.get(id) ?? [])
    .filter(({ deleted }) => !deleted);
}

/** Returns null when the capture does not exist or is deleted. */
export function getCaptureDetails(database: Database, id: string): Promise<CaptureDetails | null> {
  return database.read(async (reader) => {
    const [capture] = await listCaptures(reader, [id]);
    if (!capture) return null;
    const tagNames = await readTagNames(reader, capture.tagIds);
    const boards = await listBoards(reader);
    return {
      capture,
      tags: Array.from(tagNames, ([tagId, name]) => ({ id: tagId, name })).sort((first, second) =>
        first.name.localeCompare(second.name),
      ),
      boards: boards.filter((board) => capture.boardIds.includes(board.id)),
    };
  });
}

/** Returns why each of `captureIds` matches the query text, by capture id. */
export function getTextMatches(
  database: Database,
  queryText: string,
  captureIds: readonly string[],
): Promise<Record<string, TextMatch>> {
  return database.read(async (reader) => {
    const captures = await listCaptures(reader, captureIds);
    const tagNames = await readTagNames(
      reader,
      captures.flatMap((capture) => capture.tagIds),
    );
    const matchText = createTextMatcher(queryText);
    const matches: Record<string, TextMatch> = {};
    for (const capture of captures) {
      const match = matchText(
        capture,
        capture.tagIds.flatMap((tagId) => tagNames.get(tagId) ?? []),
      );
      if (match) matches[capture.id] = match;
    }
    return matches;
  });
}

async function findNewestTile(
  reader: SqlReader,
  condition: string,
  value: string,
): Promise<CaptureTile | null> {
  const [tile] = await selectTiles(reader, {
    sql: `SELECT sort_key FROM captures WHERE ${condition} ORDER BY sort_key DESC LIMIT 1`,
    parameters: [value],
  });
  return tile ?? null;
}

/** Returns the image capture with these bytes. A link that has them as its cover is not one. */
export function findImageByAssetRef(
  reader: SqlReader,
  assetRef: string,
): Promise<CaptureTile | null> {
  return findNewestTile(reader, "asset_ref = ? AND kind = 'image'", assetRef);
}

/** Returns the link capture of this URL. A screenshot taken of that page is not one. */
export function findLinkBySourceUrl(
  reader: SqlReader,
  sourceUrl: string,
): Promise<CaptureTile | null> {
  return findNewestTile(reader, "source_url = ? AND kind = 'link'", sourceUrl);
}
