import type { FlashListRef } from '@shopify/flash-list';
import type { View } from 'react-native';

import { clamp } from '@/utils/clamp';
import type { Rect } from '@/utils/geometry';

import {
  BLOCK_HEIGHT,
  listTilesBetween,
  type Block,
  type GridLayout,
  type PositionedTile,
} from '../layout/gridLayout';
import type { TileWindow } from '../paging/readWindow';

/** A mounted list with what it has rendered. Vertical positions are in `layout`'s coordinates. */
export interface Viewport {
  list: FlashListRef<Block>;
  container: View;
  window: TileWindow;
  layout: GridLayout;
  height: number;
  paddingLeft: number;
  /** The space below the last tile, which the floating bar covers. */
  paddingBottom: number;
}

/** What the user was looking at, to find it again in a new layout. */
export interface ScrollAnchor {
  blockKey: string | undefined;
  /** The visible tiles in order, each with its distance from the top of the viewport. */
  tiles: { id: string; distance: number }[];
}

/** Returns the position at the viewport's top edge, which is negative while the header shows. */
export function getTop({ list }: Viewport): number {
  return list.getAbsoluteLastScrollOffset() - list.getFirstItemOffset();
}

export function setTop({ list, layout, height, paddingBottom }: Viewport, top: number): void {
  const maxTop = layout.height + paddingBottom - height;
  const offset = Math.max(0, list.getFirstItemOffset() + Math.min(top, maxTop));
  list.scrollToOffset({ offset, animated: false, skipFirstItemOffset: true });
}

export function isNearTop(viewport: Viewport): boolean {
  return getTop(viewport) < BLOCK_HEIGHT / 2;
}

function listVisibleTiles(viewport: Viewport): PositionedTile[] {
  const top = getTop(viewport);
  return listTilesBetween(viewport.layout, top, top + viewport.height);
}

/** Returns the index among all results of the first tile whose center is below `y`. */
export function getIndexBelow({ window, layout }: Viewport, y: number): number {
  const index = layout.tiles.findIndex((frame) => frame.y + frame.height / 2 >= y);
  return window.firstIndex + (index < 0 ? layout.tiles.length - 1 : index);
}

export function findTile({ layout }: Viewport, captureId: string): PositionedTile | undefined {
  return layout.tiles.find(({ tile }) => tile.id === captureId);
}

export function recordAnchor(viewport: Viewport): ScrollAnchor | null {
  if (isNearTop(viewport)) return null;
  const top = getTop(viewport);
  return {
    blockKey: viewport.layout.blocks[Math.floor(top / BLOCK_HEIGHT)]?.key,
    tiles: listVisibleTiles(viewport).map(({ tile, y }) => ({ id: tile.id, distance: y - top })),
  };
}

/** Returns the top that shows the first remaining tile of `anchor` where it was, if it has moved. */
export function findAnchorTop(viewport: Viewport, anchor: ScrollAnchor): number | null {
  // FlashList itself keeps a block in place for as long as its key exists.
  if (viewport.layout.blocks.some(({ key }) => key === anchor.blockKey)) return null;
  for (const { id, distance } of anchor.tiles) {
    const frame = findTile(viewport, id);
    if (frame) return frame.y - clamp(distance, -frame.height / 3, viewport.height / 2);
  }
  return null;
}

/** Returns how many results lie above the viewport when it is scrolled to the very end. */
export function getScrollableCount({ window, layout, height }: Viewport): number {
  return window.resultCount - (layout.tiles.length * height) / Math.max(1, layout.height);
}

/** Returns the position among all results, loaded or not, as a fraction from 0 to 1. */
export function getProgress(viewport: Viewport): number {
  const { window, layout } = viewport;
  const passedCount = (layout.tiles.length * getTop(viewport)) / Math.max(1, layout.height);
  return clamp((window.firstIndex + passedCount) / Math.max(1, getScrollableCount(viewport)), 0, 1);
}

/** Returns null when no part of the tile is on screen. */
export async function measureInWindow(
  viewport: Viewport,
  { x, y, width, height }: Rect,
): Promise<Rect | null> {
  const distance = y - getTop(viewport);
  if (distance + height <= 0 || distance >= viewport.height) return null;
  return new Promise((resolve) =>
    viewport.container.measureInWindow((left, top) =>
      resolve({ x: left + viewport.paddingLeft + x, y: top + distance, width, height }),
    ),
  );
}
