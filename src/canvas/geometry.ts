// Gestures call these functions on the UI thread. A worklet captures what it calls when it is
// defined, so in this directory each worklet comes after those that it uses.
import type { CanvasItem } from '@/api/records';
import type { Point } from '@/utils/geometry';

/** In board units, except where a name says that it is an area of the screen, in dp. */
export type Frame = Pick<CanvasItem, 'x' | 'y' | 'w' | 'h'>;

/** What gestures need to know about an item. */
export type ItemFrame = Frame & Pick<CanvasItem, 'id' | 'kind'>;

export function getCenter({ x, y, w, h }: Frame): Point {
  'worklet';
  return { x: x + w / 2, y: y + h / 2 };
}

export function inflateFrame({ x, y, w, h }: Frame, margin: number): Frame {
  'worklet';
  return { x: x - margin, y: y - margin, w: w + 2 * margin, h: h + 2 * margin };
}

export function containsPoint({ x, y, w, h }: Frame, point: Point): boolean {
  'worklet';
  return point.x >= x && point.x <= x + w && point.y >= y && point.y <= y + h;
}

export function areOverlapping(first: Frame, second: Frame): boolean {
  'worklet';
  return (
    first.x < second.x + second.w &&
    second.x < first.x + first.w &&
    first.y < second.y + second.h &&
    second.y < first.y + first.h
  );
}

/** Returns the smallest frame that contains all `frames`, or null when there are none. */
export function getBounds(frames: readonly Frame[]): Frame | null {
  'worklet';
  if (frames.length === 0) return null;
  const x = frames.reduce((left, frame) => Math.min(left, frame.x), Infinity);
  const y = frames.reduce((top, frame) => Math.min(top, frame.y), Infinity);
  const right = frames.reduce((edge, frame) => Math.max(edge, frame.x + frame.w), -Infinity);
  const bottom = frames.reduce((edge, frame) => Math.max(edge, frame.y + frame.h), -Infinity);
  return { x, y, w: right - x, h: bottom - y };
}

export function toItemFrame({ id, kind, x, y, w, h }: ItemFrame): ItemFrame {
  return { id, kind, x, y, w, h };
}

const SEARCH_STEP_COUNT = 12;
const FREE_FRAME_GAP = 16;

/**
 * Returns a frame of `size` inside `region` that overlaps none of `occupiedFrames`, as near to the
 * center as possible. In a full region, it returns the centered frame.
 */
export function findFreeFrame(
  size: Pick<Frame, 'w' | 'h'>,
  region: Frame,
  occupiedFrames: readonly Frame[],
): Frame {
  const obstacles = occupiedFrames.map((frame) => inflateFrame(frame, FREE_FRAME_GAP));
  const center = getCenter(region);
  const stepX = Math.max(0, region.w - size.w) / (2 * SEARCH_STEP_COUNT);
  const stepY = Math.max(0, region.h - size.h) / (2 * SEARCH_STEP_COUNT);
  const toFrame = (offset: Point): Frame => ({
    x: Math.round(center.x + offset.x - size.w / 2),
    y: Math.round(center.y + offset.y - size.h / 2),
    w: size.w,
    h: size.h,
  });
  const steps = Array.from(
    { length: 2 * SEARCH_STEP_COUNT + 1 },
    (_, index) => index - SEARCH_STEP_COUNT,
  );
  const freeFrame = steps
    .flatMap((column) => steps.map((row) => ({ x: column * stepX, y: row * stepY })))
    .sort((first, second) => Math.hypot(first.x, first.y) - Math.hypot(second.x, second.y))
    .map(toFrame)
    .find((frame) => !obstacles.some((obstacle) => areOverlapping(frame, obstacle)));
  return freeFrame ?? toFrame({ x: 0, y: 0 });
}
