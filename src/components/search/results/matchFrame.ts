import type { ImageSize } from '@/images/pixels';
import type { LineBox } from '@/search/textMatch';
import { clamp } from '@/utils/clamp';

/** Where the whole image lies, relative to the tile that shows a part of it. */
export interface ImageFrame extends ImageSize {
  left: number;
  top: number;
}

/** A line this close to the tile's bottom edge, as a fraction of its height, counts as hidden. */
const BOTTOM_MARGIN = 0.06;
/** Where a hidden line is moved to, as a fraction of the tile's height. */
const LINE_POSITION = 0.35;

/** Fills `tile` with the image, centered and from its top, as every other tile is. */
export function getTopFrame(image: ImageSize, tile: ImageSize): ImageFrame {
  const scale = Math.max(tile.width / image.width, tile.height / image.height);
  const width = image.width * scale;
  return { width, height: image.height * scale, left: (tile.width - width) / 2, top: 0 };
}

/** Moves the top frame only if that hides `line`, and never so far that the tile has a gap. */
export function getMatchFrame(image: ImageSize, tile: ImageSize, line: LineBox): ImageFrame {
  const { width, height, left } = getTopFrame(image, tile);
  const isHiddenBelow = (line.y + line.height) * height > tile.height * (1 - BOTTOM_MARGIN);
  const top = isHiddenBelow ? tile.height * LINE_POSITION - line.y * height : 0;
  const leftToShowEnd = Math.min(left, tile.width - (line.x + line.width) * width);
  const leftToShowStart = Math.max(leftToShowEnd, -line.x * width);
  return {
    width,
    height,
    left: clamp(leftToShowStart, tile.width - width, 0),
    top: clamp(top, tile.height - height, 0),
  };
}

/** Whether a strip of the image, given in fractions of its height, shows in the tile. */
export function isStripVisible(
  { y, height }: Pick<LineBox, 'y' | 'height'>,
  frame: ImageFrame,
  tileHeight: number,
): boolean {
  const top = frame.top + y * frame.height;
  return top < tileHeight - 1 && top + height * frame.height > 1;
}
