import { clamp } from '@/utils/clamp';
import type { Point, Rect } from '@/utils/geometry';

import { getAnchor, getAnchoredRect, intersectRects, isTallImage } from './geometry';

/** How a page is drawn: the image's rectangle, and the rectangle that crops it. */
export interface PageFrames {
  image: Rect;
  clip: Rect;
}

/** In dp. At this distance a drag has removed the backdrop. */
const FULL_DISMISS_DISTANCE = 320;
const FULL_DISMISS_SHRINK = 0.3;

export function getDismissFraction(dragY: number): number {
  'worklet';
  return clamp(dragY / FULL_DISMISS_DISTANCE, 0, 1);
}

/** Returns the frames of an image that follows a swipe down, shrinking toward the window's center. */
export function getDraggedFrames(image: Rect, window: Rect, drag: Point): PageFrames {
  'worklet';
  const scale = 1 - getDismissFraction(drag.y) * FULL_DISMISS_SHRINK;
  const moveRect = (rect: Rect): Rect => ({
    x: rect.x * scale + (window.width * (1 - scale)) / 2 + drag.x,
    y: rect.y * scale + (window.height * (1 - scale)) / 2 + drag.y,
    width: rect.width * scale,
    height: rect.height * scale,
  });
  return { image: moveRect(image), clip: moveRect(intersectRects(image, window)) };
}

function interpolateRect(from: Rect, to: Rect, progress: number): Rect {
  'worklet';
  return {
    x: from.x + (to.x - from.x) * progress,
    y: from.y + (to.y - from.y) * progress,
    width: from.width + (to.width - from.width) * progress,
    height: from.height + (to.height - from.height) * progress,
  };
}

/** At `progress` 0 the image covers `tile` as the grid draws it, and at 1 it has `open`. */
export function getTransitionFrames(tile: Rect, open: PageFrames, progress: number): PageFrames {
  'worklet';
  const { image, clip } = open;
  const coverWidth = Math.max(tile.width, (tile.height * image.width) / image.height);
  // A tall image keeps its visible part, instead of scrolling all the way to its top.
  const anchor = { x: 0.5, y: isTallImage(image) ? getAnchor(image, clip).y : 0 };
  const topCenter = { x: tile.x + tile.width / 2, y: tile.y };
  return {
    image: interpolateRect(getAnchoredRect(image, coverWidth, anchor, topCenter), image, progress),
    clip: interpolateRect(tile, clip, progress),
  };
}
