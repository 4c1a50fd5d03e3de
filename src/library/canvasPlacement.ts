import type { CanvasItem } from '@/api/records';
import type { ImageSize } from '@/images/pixels';
import { getThumbCropHeight } from '@/images/renditions';

export type Frame = Pick<CanvasItem, 'x' | 'y' | 'w' | 'h'>;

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
  const columnCount = Math.min(MAX_COLUMN_COUNT, Math.max(MIN_COLUMN_COUNT, squareColumnCount));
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
