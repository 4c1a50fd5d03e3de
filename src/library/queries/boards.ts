import type { Board } from '@/api/records';
import type { Database, SqlReader } from '@/db/database';
import { selectValues } from '@/db/sql';
import { selectRecords } from '@/records/store';

import { listFacets } from './facets';
import { selectTiles, type CaptureTile } from './tiles';

const COVER_COUNT = 3;

export interface BoardSummary extends Board {
  captureCount: number;
  /** The board's newest captures, up to three. */
  covers: CaptureTile[];
}

/** Returns the boards that are synced and not deleted, in the user's order. */
export async function listBoards(reader: SqlReader): Promise<Board[]> {
  const boards = await selectRecords(
    reader,
    'board',
    "body ->> 'syncEnabled' AND NOT body ->> 'deleted'",
  );
  return boards.sort(
    (first, second) => first.sortIndex - second.sortIndex || first.name.localeCompare(second.name),
  );
}

/** Returns null when the board does not exist, is deleted or is not synced. */
export async function getBoard(reader: SqlReader, boardId: string): Promise<Board | null> {
  return (await listBoards(reader)).find((board) => board.id === boardId) ?? null;
}

export function listBoardSummaries(database: Database): Promise<BoardSummary[]> {
  return database.read(async (reader) => {
    const boards = await listBoards(reader);
    const counts = new Map(
      (await listFacets(reader, 'board')).map((facet) => [facet.name, facet.captureCount]),
    );
    const covers = await reader.query<{ board_id: string; sort_key: number }>(
      `SELECT board.value AS board_id, cover.sort_key
       FROM json_each(?) AS board
       CROSS JOIN facets ON facets.key = 'board:' || board.value
       CROSS JOIN captures AS cover ON cover.sort_key IN (
         SELECT sort_key FROM facet_members WHERE facet_id = facets.facet_id
         ORDER BY sort_key DESC LIMIT ${COVER_COUNT}
       )
       ORDER BY cover.sort_key DESC`,
      [JSON.stringify(boards.map((board) => board.id))],
    );
    const tiles = await selectTiles(reader, selectValues(covers.map((cover) => cover.sort_key)));
    const tilesByKey = new Map(tiles.map((tile) => [tile.sortKey, tile]));
    const summaries = new Map<string, BoardSummary>(
      boards.map((board) => [
        board.id,
        { ...board, captureCount: counts.get(board.id) ?? 0, covers: [] },
      ]),
    );
    for (const cover of covers) {
      const tile = tilesByKey.get(cover.sort_key);
      if (tile) summaries.get(cover.board_id)?.covers.push(tile);
    }
    return [...summaries.values()];
  });
}
