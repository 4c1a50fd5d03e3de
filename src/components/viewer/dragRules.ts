import { clamp } from '@/utils/clamp';
import type { Point, Rect } from '@/utils/geometry';

import { getPanRange } from './geometry';

/** What a one-finger drag moves. `details` is a swipe up, which moves nothing. */
export type DragMode = 'image' | 'page' | 'dismiss' | 'details' | 'samplePoint';

/** The first, the shown and the last of the slots that a swipe can reach. */
export interface SlotRange {
  min: number;
  current: number;
  max: number;
}

/** In dp. Rounding must not keep an image from counting as panned to its edge. */
const EDGE_TOLERANCE = 1;
/** A release counts as if the finger had moved on for this long. */
const PROJECTION_SECONDS = 0.2;
const PAGE_TURN_FRACTION = 0.3;
const OVERSCROLL_RATE = 0.3;
const SWIPE_DISTANCE = 110;
const SAMPLE_POINT_GRAB_RADIUS = 48;

function canPan(position: number, [min, max]: [number, number], delta: number): boolean {
  'worklet';
  return delta > 0 ? position < max - EDGE_TOLERANCE : position > min + EDGE_TOLERANCE;
}

/** The image moves while it can in `direction`. At its edge, the drag belongs to the viewer. */
export function chooseDragMode(
  rect: Rect,
  bounds: Rect,
  direction: Point,
  isZoomed: boolean,
): DragMode {
  'worklet';
  const range = getPanRange(rect, bounds);
  if (Math.abs(direction.x) > Math.abs(direction.y)) {
    return canPan(rect.x, range.x, direction.x) ? 'image' : 'page';
  }
  if (isZoomed || canPan(rect.y, range.y, direction.y)) return 'image';
  if (direction.y > 0) return 'dismiss';
  return rect.height > bounds.height + EDGE_TOLERANCE ? 'image' : 'details';
}

/** With the eyedropper, a drag pans an image that overflows unless it starts on `samplePoint`. */
export function chooseEyedropperDragMode(
  rect: Rect,
  bounds: Rect,
  touch: Point,
  samplePoint: Point,
): DragMode {
  'worklet';
  const overflow = Math.max(rect.width - bounds.width, rect.height - bounds.height);
  const distance = Math.hypot(touch.x - samplePoint.x, touch.y - samplePoint.y);
  return overflow > EDGE_TOLERANCE && distance > SAMPLE_POINT_GRAB_RADIUS ? 'image' : 'samplePoint';
}

/** Slows a drag past the first or last page. */
export function dampOverscroll(position: number, { min, max }: SlotRange): number {
  'worklet';
  const nearest = clamp(position, min, max);
  return nearest + (position - nearest) * OVERSCROLL_RATE;
}

/** Returns the slot that a released drag ends on. Both arguments are in pages, positive forward. */
export function chooseTargetSlot(distance: number, velocity: number, range: SlotRange): number {
  'worklet';
  const projected = distance + velocity * PROJECTION_SECONDS;
  const isTurned = Math.abs(projected) > PAGE_TURN_FRACTION && projected * distance > 0;
  return clamp(range.current + (isTurned ? Math.sign(distance) : 0), range.min, range.max);
}

/** Both arguments are in dp, positive in the direction of the swipe. */
export function isSwipeComplete(distance: number, velocity: number): boolean {
  'worklet';
  return distance + velocity * PROJECTION_SECONDS > SWIPE_DISTANCE;
}
