import { replaceEqualDeep } from '@tanstack/react-query';

import type { CaptureTile } from '@/library/queries/tiles';
import type { TextMatch } from '@/search/textMatch';

export const PAGE_SIZE = 96;
/** Fewer tiles could not be leveled across seven columns without visible cropping. */
export const MIN_PAGE_SIZE = PAGE_SIZE / 2;

export interface GridTile extends CaptureTile {
  /** Why the capture matches the query's text, if it has any. */
  match: TextMatch | null;
}

/** Tiles that are laid out together, independently of every other page. */
export interface TilePage {
  /** Stays the same as long as the page's tiles keep their order and columns. */
  key: number;
  tiles: GridTile[];
}

let lastPageKey = 0;

/** Splits `tiles` into pages. A short remainder joins the page before it. */
export function createPages(tiles: readonly GridTile[]): TilePage[] {
  const pageCount = Math.max(Math.min(tiles.length, 1), Math.round(tiles.length / PAGE_SIZE));
  return Array.from({ length: pageCount }, (_, index) => ({
    key: ++lastPageKey,
    tiles: tiles.slice(
      index * PAGE_SIZE,
      index === pageCount - 1 ? undefined : (index + 1) * PAGE_SIZE,
    ),
  }));
}

export function listPageTiles(pages: readonly TilePage[]): GridTile[] {
  return pages.flatMap((page) => page.tiles);
}

/**
 * Distributes a new read of the loaded range over the pages that held it, so that a change
 * rearranges only its own page. Unchanged tiles and pages keep their identity.
 */
export function updatePages(pages: readonly TilePage[], tiles: readonly GridTile[]): TilePage[] {
  const previousById = new Map(
    pages.flatMap((page) => page.tiles.map((tile) => [tile.id, { page, tile }] as const)),
  );
  const groups: { page: TilePage | undefined; tiles: GridTile[] }[] = [];
  for (const tile of tiles) {
    const previous = previousById.get(tile.id);
    const sharedTile = replaceEqualDeep(previous?.tile, tile);
    const group = groups.at(-1);
    const startsPage = previous !== undefined && previous.page !== group?.page;
    if (!group || (startsPage && group.tiles.length >= MIN_PAGE_SIZE)) {
      groups.push({ page: previous?.page, tiles: [sharedTile] });
    } else {
      group.tiles.push(sharedTile);
      group.page = previous?.page ?? group.page;
    }
  }
  return groups.flatMap(({ page, tiles: groupTiles }) => updatePage(page, groupTiles));
}

function updatePage(page: TilePage | undefined, tiles: GridTile[]): TilePage[] {
  const keepsPositions = page?.tiles.every((tile, index) => tile.id === tiles[index]?.id);
  if (!page || !keepsPositions || tiles.length >= 2 * PAGE_SIZE) return createPages(tiles);
  const isUnchanged = tiles.every((tile, index) => tile === page.tiles[index]);
  return [isUnchanged ? page : { key: page.key, tiles }];
}
