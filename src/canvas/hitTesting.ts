import type { Point } from '@/utils/geometry';

import { toBoardPoint, toScreenArea, type Camera } from './camera';
import { containsPoint, inflateFrame, type Frame } from './geometry';

/** In dp. A touch this near to an item hits it, unless it is directly on another. */
const TOUCH_SLOP = 8;
const HANDLE_TOUCH_RADIUS = 24;

/** Returns the frontmost item at the screen position `point`. `items` are from back to front. */
export function findItemAt<Item extends Frame>(
  items: readonly Item[],
  camera: Camera,
  point: Point,
): Item | null {
  'worklet';
  const boardPoint = toBoardPoint(camera, point);
  const slop = TOUCH_SLOP / camera.scale;
  const nearItems = items
    .filter((item) => containsPoint(inflateFrame(item, slop), boardPoint))
    .reverse();
  return nearItems.find((item) => containsPoint(item, boardPoint)) ?? nearItems[0] ?? null;
}

/** The handle is at the bottom right corner. It leaves the center of a small item for moving. */
export function isOnResizeHandle(frame: Frame, camera: Camera, point: Point): boolean {
  'worklet';
  const { x, y, w, h } = toScreenArea(camera, frame);
  const isNearCorner = Math.hypot(x + w - point.x, y + h - point.y) <= HANDLE_TOUCH_RADIUS;
  return isNearCorner && point.x > x + w * 0.6 && point.y > y + h * 0.6;
}
