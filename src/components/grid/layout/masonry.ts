import type { ImageSize } from '@/images/pixels';
import { layout } from '@/theme/metrics';
import { clamp } from '@/utils/clamp';
import type { Rect } from '@/utils/geometry';

/** Limits of a tile's height over its width. The image is cropped to them. */
const MIN_TILE_RATIO = 0.5;
const MAX_TILE_RATIO = 1.8;
/** The ratio of a link without a cover, which has no dimensions. */
const PLACEHOLDER_RATIO = 0.75;

export interface GridMetrics {
  contentWidth: number;
  columnCount: number;
  /** The height of the row below each image, or zero. */
  captionHeight: number;
}

export interface Masonry {
  /** The frame of each tile's image. Its caption lies below it. */
  frames: Rect[];
  /** Includes the gap below the last tile. */
  height: number;
}

function getTileRatio({ width, height }: ImageSize): number {
  if (width <= 0 || height <= 0) return PLACEHOLDER_RATIO;
  return clamp(height / width, MIN_TILE_RATIO, MAX_TILE_RATIO);
}

/**
 * Puts each image into the shortest column. With `heightStep`, the images of each column are then
 * scaled in height so that all columns end level, at a multiple of that step. The next page can
 * start there without a gap, and without knowing this one.
 */
export function layOutMasonry(
  sizes: readonly ImageSize[],
  metrics: GridMetrics,
  heightStep?: number,
): Masonry {
  const columnPitch = (metrics.contentWidth + layout.tileGap) / metrics.columnCount;
  const width = columnPitch - layout.tileGap;
  const spacing = layout.tileGap + metrics.captionHeight;
  const frames: Rect[] = [];
  const columns = Array.from({ length: metrics.columnCount }, (_, index) => ({
    x: index * columnPitch,
    height: 0,
    frames: [] as Rect[],
  }));

  for (const size of sizes) {
    const column = columns.reduce((shortest, other) =>
      other.height < shortest.height ? other : shortest,
    );
    const height = Math.round(width * getTileRatio(size));
    const frame = { x: column.x, y: column.height, width, height };
    frames.push(frame);
    column.frames.push(frame);
    column.height += height + spacing;
  }

  const heights = columns.map((column) => column.height);
  if (heightStep === undefined) return { frames, height: Math.max(...heights) };

  const meanHeight = heights.reduce((sum, height) => sum + height) / heights.length;
  const pageHeight = Math.max(1, Math.round(meanHeight / heightStep)) * heightStep;
  for (const column of columns) scaleColumn(column.frames, pageHeight, spacing);
  return { frames, height: pageHeight };
}

function scaleColumn(frames: Rect[], columnHeight: number, spacing: number): void {
  const imageHeight = frames.reduce((sum, frame) => sum + frame.height, 0);
  const scale = (columnHeight - frames.length * spacing) / imageHeight;
  let exactTop = 0;
  for (const frame of frames) {
    frame.y = Math.round(exactTop);
    exactTop += frame.height * scale + spacing;
    frame.height = Math.round(exactTop) - spacing - frame.y;
  }
}
