import type { Database } from '@/db/database';
import type { CaptureQuery } from '@/library/collections';
import {
  countCaptures,
  findCaptureIndex,
  listTiles,
  type PageRequest,
} from '@/library/queries/captureLists';
import { getTextMatches } from '@/library/queries/captures';

import {
  createPages,
  listPageTiles,
  MIN_PAGE_SIZE,
  PAGE_SIZE,
  updatePages,
  type GridTile,
  type TilePage,
} from './pages';

/** The consecutive part of a query's results that is in memory. */
export interface TileWindow {
  query: CaptureQuery;
  resultCount: number;
  /** The index among all results of the first loaded tile. */
  firstIndex: number;
  pages: TilePage[];
}

/** Returns the index after the last loaded tile. */
export function getEndIndex({ firstIndex, pages }: TileWindow): number {
  return pages.reduce((index, page) => index + page.tiles.length, firstIndex);
}

/** Returns how many results above the window are too few for a page, and wait to join its first. */
export function countArrivals({ firstIndex }: TileWindow): number {
  return firstIndex < MIN_PAGE_SIZE ? firstIndex : 0;
}

async function readTiles(
  database: Database,
  query: CaptureQuery,
  request: PageRequest,
): Promise<GridTile[]> {
  const tiles = await listTiles(database, query, request);
  const ids = tiles.map((tile) => tile.id);
  const matches = query.text === '' ? null : await getTextMatches(database, query.text, ids);
  return tiles.map((tile) => ({ ...tile, match: matches?.[tile.id] ?? null }));
}

/** Returns how many of `remainingCount` tiles to read, leaving no remainder too short for a page. */
function getPageLimit(remainingCount: number): number {
  return remainingCount < PAGE_SIZE + MIN_PAGE_SIZE ? remainingCount : PAGE_SIZE;
}

/** Reads the page that holds the result at `index`, and nothing before it. */
export async function readWindowAt(
  database: Database,
  query: CaptureQuery,
  index: number,
): Promise<TileWindow> {
  const resultCount = await countCaptures(database, query);
  const latestStart = Math.min(index, resultCount - PAGE_SIZE);
  const firstIndex = latestStart < MIN_PAGE_SIZE ? 0 : latestStart;
  const limit = getPageLimit(resultCount - firstIndex);
  const tiles = await readTiles(database, query, { index: firstIndex, limit });
  return { query, resultCount, firstIndex, pages: createPages(tiles) };
}

export async function readNextPage(database: Database, window: TileWindow): Promise<TileWindow> {
  const lastTile = window.pages.at(-1)?.tiles.at(-1);
  const limit = getPageLimit(window.resultCount - getEndIndex(window));
  if (!lastTile || limit <= 0) return window;
  const tiles = await readTiles(database, window.query, { after: lastTile.sortKey, limit });
  if (tiles.length === 0) return window;
  return { ...window, pages: [...window.pages, ...createPages(tiles)] };
}

export async function readPreviousPage(
  database: Database,
  window: TileWindow,
): Promise<TileWindow> {
  const firstTile = window.pages[0]?.tiles[0];
  if (!firstTile || window.firstIndex < MIN_PAGE_SIZE) return window;
  const limit = getPageLimit(window.firstIndex);
  const tiles = await readTiles(database, window.query, { before: firstTile.sortKey, limit });
  if (tiles.length === 0) return window;
  return {
    ...window,
    firstIndex: window.firstIndex - tiles.length,
    pages: [...createPages(tiles), ...window.pages],
  };
}

/**
 * Reads the loaded range again after a change. New results above it are left out, so that no tile
 * moves, unless the user `isAtTop` and would miss them.
 */
export async function rereadWindow(
  database: Database,
  window: TileWindow,
  isAtTop: boolean,
): Promise<TileWindow> {
  const { query, pages } = window;
  const loadedTiles = listPageTiles(pages);
  const [firstTile] = loadedTiles;
  if (!firstTile) return readWindowAt(database, query, 0);

  const resultCount = await countCaptures(database, query);
  const startsAtTop = isAtTop && window.firstIndex < MIN_PAGE_SIZE;
  const limit = loadedTiles.length + PAGE_SIZE;
  // A color ranking has no cursor for a capture that left it, so it is read by index.
  const start =
    startsAtTop || query.colors.length > 0
      ? { index: startsAtTop ? 0 : window.firstIndex }
      : { after: firstTile.sortKey + (query.order === 'newest' ? 1 : -1) };
  const tiles = await readTiles(database, query, { ...start, limit });
  const firstIndex =
    start.index ?? (tiles[0] ? await findCaptureIndex(database, query, tiles[0].id) : null);
  const isDepleted = tiles.length < Math.min(resultCount, MIN_PAGE_SIZE, loadedTiles.length / 2);
  if (firstIndex === null || isDepleted) return readWindowAt(database, query, window.firstIndex);

  const keptTiles = tiles.length < limit ? tiles : dropUnloadedTail(tiles, pages);
  return { query, resultCount, firstIndex, pages: updatePages(pages, keptTiles) };
}

/** Ends `tiles` where `pages` ended, unless that leaves the last page too short to be leveled. */
function dropUnloadedTail(tiles: GridTile[], pages: TilePage[]): GridTile[] {
  const lastPageIds = new Set(pages.at(-1)?.tiles.map((tile) => tile.id));
  const isOnLastPage = (tile: GridTile): boolean => lastPageIds.has(tile.id);
  if (tiles.filter(isOnLastPage).length < MIN_PAGE_SIZE) return tiles;
  return tiles.slice(0, tiles.findLastIndex(isOnLastPage) + 1);
}

/** Keeps the pages that hold any of the results from `startIndex` to `lastIndex`. */
export function trimWindow(window: TileWindow, startIndex: number, lastIndex: number): TileWindow {
  const getPageStart = (pageIndex: number): number =>
    getEndIndex({ ...window, pages: window.pages.slice(0, pageIndex) });
  const pages = window.pages.filter(
    (_, pageIndex) =>
      getPageStart(pageIndex + 1) > startIndex && getPageStart(pageIndex) <= lastIndex,
  );
  if (!pages[0] || pages.length === window.pages.length) return window;
  return { ...window, firstIndex: getPageStart(window.pages.indexOf(pages[0])), pages };
}
