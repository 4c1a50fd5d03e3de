import { layout } from '@/theme/metrics';
import type { Rect } from '@/utils/geometry';

import type { GridTile, TilePage } from '../paging/pages';
import { layOutMasonry, type GridMetrics } from './masonry';

/**
 * FlashList takes no known item heights: it assumes 200 dp, then the average of what it measured.
 * With every item this high its assumptions are exact, so its offsets equal this layout's.
 */
export const BLOCK_HEIGHT = 200;

/** A tile with its frame, relative to the top of the first loaded page. */
export interface PositionedTile extends Rect {
  tile: GridTile;
}

/** One list item. It holds the tiles that start in it, which overflow into the next blocks. */
export interface Block {
  key: string;
  y: number;
  tiles: PositionedTile[];
}

export interface GridLayout {
  /** In the order of the query. */
  tiles: PositionedTile[];
  blocks: Block[];
  height: number;
}

/** `hasNextPage` tells whether results follow the last of `pages`. */
export function layOutGrid(
  pages: readonly TilePage[],
  hasNextPage: boolean,
  metrics: GridMetrics,
): GridLayout {
  const grid: GridLayout = { tiles: [], blocks: [], height: 0 };
  const metricsKey = `${metrics.contentWidth}/${metrics.columnCount}/${metrics.captionHeight}`;

  for (const page of pages) {
    const isFinal = page === pages.at(-1) && !hasNextPage;
    const { frames, height } = layOutMasonry(
      page.tiles,
      metrics,
      isFinal ? undefined : BLOCK_HEIGHT,
    );
    const pageTop = grid.height;
    const blocks = Array.from(
      { length: Math.max(1, Math.floor(height / BLOCK_HEIGHT)) },
      (_, index): Block => ({
        key: `${metricsKey}/${page.key}/${index}`,
        y: pageTop + index * BLOCK_HEIGHT,
        tiles: [],
      }),
    );
    page.tiles.forEach((tile, index) => {
      const frame = frames[index] as Rect;
      const positionedTile = { ...frame, y: pageTop + frame.y, tile };
      const block = blocks[Math.floor(frame.y / BLOCK_HEIGHT)] ?? blocks.at(-1);
      block?.tiles.push(positionedTile);
      grid.tiles.push(positionedTile);
    });
    grid.blocks.push(...blocks);
    grid.height += height;
  }
  return grid;
}

/** Returns the index of the tile at a point, counting half of each gap to it, or -1. */
export function findTileAt({ tiles }: GridLayout, x: number, y: number): number {
  const margin = layout.tileGap / 2;
  return tiles.findIndex(
    (frame) =>
      x >= frame.x - margin &&
      x <= frame.x + frame.width + margin &&
      y >= frame.y - margin &&
      y <= frame.y + frame.height + margin,
  );
}

/** Returns the tiles whose center lies between `top` and `bottom`. */
export function listTilesBetween(
  { tiles }: GridLayout,
  top: number,
  bottom: number,
): PositionedTile[] {
  return tiles.filter(({ y, height }) => y + height / 2 >= top && y + height / 2 <= bottom);
}
