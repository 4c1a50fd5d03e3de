import type { CanvasItem, Capture } from '@/api/records';
import type { Frame } from '@/canvas/geometry';
import type { ImageSize } from '@/images/pixels';
import { getThumbCropHeight } from '@/images/renditions';
import { clamp } from '@/utils/clamp';

import { deriveCanvasItemId } from './derivedIds';

export type PlacedItem = Omit<CanvasItem, 'modifiedAt' | 'deleted'>;

/** In board units. */
const ITEM_WIDTH = 320;
const GAP = 32;
const MIN_COLUMN_COUNT = 4;
const MAX_COLUMN_COUNT = 64;
/** For a link without a cover, which has no size. */
const DEFAULT_ITEM_HEIGHT = 200;

function getItemHeight(size: ImageSize): number {
  if (size.width <= 0 || size.height <= 0) return DEFAULT_ITEM_HEIGHT;
  return Math.max(1, Math.round((ITEM_WIDTH * getThumbCropHeight(size)) / size.width));
}

/**
 * Returns a function that gives each new image a frame which overlaps neither `occupiedFrames` nor
 * an earlier image: at the bottom of the shortest column under the existing content.
 */
export function createFrameAllocator(
  occupiedFrames: readonly Frame[],
  newImageCount: number,
): (size: ImageSize) => Frame {
  const [{ x: firstX, y: firstY } = { x: 0, y: 0 }] = occupiedFrames;
  const left = occupiedFrames.reduce((minimum, { x }) => Math.min(minimum, x), firstX);
  const top = occupiedFrames.reduce((minimum, { y }) => Math.min(minimum, y), firstY);
  const squareColumnCount = Math.ceil(Math.sqrt(occupiedFrames.length + newImageCount));
  const columnCount = clamp(squareColumnCount, MIN_COLUMN_COUNT, MAX_COLUMN_COUNT);
  const getColumnX = (columnIndex: number): number => left + columnIndex * (ITEM_WIDTH + GAP);

  const freeYs = Array.from({ length: columnCount }, (_, columnIndex) => {
    const x = getColumnX(columnIndex);
    return occupiedFrames
      .filter((frame) => frame.x < x + ITEM_WIDTH + GAP && frame.x + frame.w + GAP > x)
      .reduce((freeY, frame) => Math.max(freeY, frame.y + frame.h + GAP), top);
  });

  return (size) => {
    const y = Math.min(...freeYs);
    const columnIndex = freeYs.indexOf(y);
    const h = getItemHeight(size);
    freeYs[columnIndex] = y + h + GAP;
    return { x: getColumnX(columnIndex), y, w: ITEM_WIDTH, h };
  };
}

/** Returns the lowest `z` that is in front of all `items`. */
export function getFrontZ(items: readonly CanvasItem[]): number {
  return items.reduce((frontZ, item) => Math.max(frontZ, item.z + 1), 0);
}

/** Returns a new item in free space for each of `captures` that has none among the board's `items`. */
export function placeCaptures(
  boardId: string,
  items: readonly CanvasItem[],
  captures: readonly Pick<Capture, 'id' | 'width' | 'height'>[],
): PlacedItem[] {
  const liveItems = items.filter((item) => !item.deleted);
  const placedIds = new Set(liveItems.map((item) => item.captureId));
  const unplacedCaptures = captures.filter((capture) => !placedIds.has(capture.id));
  const allocateFrame = createFrameAllocator(liveItems, unplacedCaptures.length);
  const frontZ = getFrontZ(liveItems);
  return unplacedCaptures.map((capture, index) => ({
    id: deriveCanvasItemId(boardId, capture.id),
    boardId,
    kind: 'image',
    captureId: capture.id,
    ...allocateFrame(capture),
    z: frontZ + index,
    text: null,
  }));
}
