import type { ImageSegment } from '@/images/renditions';
import type { RgbaPixels } from '@/images/pixels';
import { clamp } from '@/utils/clamp';
import type { Point, Rect } from '@/utils/geometry';

import { getAnchor } from '../geometry';

const CHANNEL_COUNT = 4;
/** A pixel with less alpha shows mostly what is behind it, and its own color is unreliable. */
const MIN_VISIBLE_ALPHA = 32;

/** Returns the point of `rect` that is nearest to `point`. */
export function clampPoint(point: Point, rect: Rect): Point {
  'worklet';
  return {
    x: clamp(point.x, rect.x, rect.x + rect.width),
    y: clamp(point.y, rect.y, rect.y + rect.height),
  };
}

/** Returns the pixel of an image of `size`, drawn in `rect`, that lies under `point`. */
export function getPixelAt(
  point: Point,
  rect: Rect,
  size: { width: number; height: number },
): Point {
  'worklet';
  const anchor = getAnchor(rect, point);
  return {
    x: clamp(Math.floor(anchor.x * size.width), 0, size.width - 1),
    y: clamp(Math.floor(anchor.y * size.height), 0, size.height - 1),
  };
}

/** Maps a pixel of the original to `rendition`, which shows `part` and may be smaller. */
export function mapPixelToRendition(
  pixel: Point,
  originalWidth: number,
  part: ImageSegment,
  rendition: RgbaPixels,
): Point {
  const partRect = { x: 0, y: part.top, width: originalWidth, height: part.height };
  return getPixelAt({ x: pixel.x + 0.5, y: pixel.y + 0.5 }, partRect, rendition);
}

/** Returns `#rrggbb`, or null for a transparent pixel. */
export function readPixelHex({ data, width }: RgbaPixels, { x, y }: Point): string | null {
  const offset = (y * width + x) * CHANNEL_COUNT;
  if ((data[offset + 3] ?? 0) < MIN_VISIBLE_ALPHA) return null;
  const channels = Array.from(data.subarray(offset, offset + 3));
  return `#${channels.map((channel) => channel.toString(16).padStart(2, '0')).join('')}`;
}

/** Returns the square of odd `sideLength` around `center`. It is transparent outside the image. */
export function copyPatch(pixels: RgbaPixels, center: Point, sideLength: number): Uint8Array {
  const patch = new Uint8Array(sideLength * sideLength * CHANNEL_COUNT);
  const left = center.x - (sideLength - 1) / 2;
  const top = center.y - (sideLength - 1) / 2;
  const startX = Math.max(0, left);
  const endX = Math.min(pixels.width, left + sideLength);
  for (let y = Math.max(0, top); y < Math.min(pixels.height, top + sideLength); y++) {
    const rowOffset = y * pixels.width;
    patch.set(
      pixels.data.subarray(
        (rowOffset + startX) * CHANNEL_COUNT,
        (rowOffset + endX) * CHANNEL_COUNT,
      ),
      ((y - top) * sideLength + startX - left) * CHANNEL_COUNT,
    );
  }
  return patch;
}
