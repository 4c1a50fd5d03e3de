// Every function here is a worklet. A worklet captures what it calls when it is defined, so each
// function comes after those that it uses. Positions are in dp from the window's top left corner.
import type { ImageSize } from '@/images/pixels';
import { clamp } from '@/utils/clamp';
import type { Point, Rect } from '@/utils/geometry';

/** The image of one page. Slots number the pages consecutively, from 0 for the one opened first. */
export interface PageImage extends ImageSize {
  slot: number;
  /** The fraction of a tall image's height to show first, or null for its top. */
  focusY: number | null;
}

/** Where the user has zoomed or scrolled the image in `slot`. Every other image is at rest. */
export interface Placement extends Point {
  slot: number | null;
  width: number;
  isZoomed: boolean;
}

/** Height over width. Above the ratio of every phone's screen, so that its screenshots fit whole. */
const TALL_ASPECT_RATIO = 2.6;
/** A tall image is enlarged up to this width, and beyond it only up to its own. */
const TALL_MIN_WIDTH = 480;
const MAX_ZOOM = 5;
/** The width of the largest rendition. */
const MAX_DETAIL_WIDTH = 4096;
const DOUBLE_TAP_ZOOM = 2.5;

export function getCenter({ x, y, width, height }: Rect): Point {
  'worklet';
  return { x: x + width / 2, y: y + height / 2 };
}

/** A tall image fits the width and scrolls. */
export function isTallImage({ width, height }: ImageSize): boolean {
  'worklet';
  return height > width * TALL_ASPECT_RATIO;
}

export function getFitWidth(image: ImageSize, bounds: ImageSize): number {
  'worklet';
  const maxWidth = isTallImage(image)
    ? Math.max(image.width, TALL_MIN_WIDTH)
    : (bounds.height * image.width) / image.height;
  return Math.min(bounds.width, maxWidth);
}

export function getMaxWidth(image: ImageSize, bounds: ImageSize): number {
  'worklet';
  return Math.max(getFitWidth(image, bounds) * MAX_ZOOM, Math.min(image.width, MAX_DETAIL_WIDTH));
}

/** Returns a width that at least fills `bounds`, so that a panorama needs only one double tap. */
export function getDoubleTapWidth(image: ImageSize, bounds: ImageSize): number {
  'worklet';
  const fillWidth = Math.max(bounds.width, (bounds.height * image.width) / image.height);
  const width = Math.max(getFitWidth(image, bounds) * DOUBLE_TAP_ZOOM, fillWidth);
  return Math.min(width, getMaxWidth(image, bounds));
}

function getAxisRange(length: number, start: number, boundsLength: number): [number, number] {
  'worklet';
  const slack = boundsLength - length;
  return slack >= 0 ? [start + slack / 2, start + slack / 2] : [start + slack, start];
}

/** On each axis, an image is centered in `bounds` or covers it. */
export function getPanRange(size: ImageSize, bounds: Rect): Record<'x' | 'y', [number, number]> {
  'worklet';
  return {
    x: getAxisRange(size.width, bounds.x, bounds.width),
    y: getAxisRange(size.height, bounds.y, bounds.height),
  };
}

export function clampRect(rect: Rect, bounds: Rect): Rect {
  'worklet';
  const { x, y } = getPanRange(rect, bounds);
  return { ...rect, x: clamp(rect.x, x[0], x[1]), y: clamp(rect.y, y[0], y[1]) };
}

/** Returns the fractions of the width and height of `rect` at which `point` lies. */
export function getAnchor(rect: Rect, point: Point): Point {
  'worklet';
  return { x: (point.x - rect.x) / rect.width, y: (point.y - rect.y) / rect.height };
}

/** Returns the rectangle of `image` at `width` that has `anchor` under `point`. */
export function getAnchoredRect(
  image: ImageSize,
  width: number,
  anchor: Point,
  point: Point,
): Rect {
  'worklet';
  const height = (width * image.height) / image.width;
  return { x: point.x - anchor.x * width, y: point.y - anchor.y * height, width, height };
}

/** Returns the rectangle of `image` at `width` with `anchor` in the middle of `bounds`, if possible. */
export function getFocusedRect(image: ImageSize, width: number, anchor: Point, bounds: Rect): Rect {
  'worklet';
  return clampRect(getAnchoredRect(image, width, anchor, getCenter(bounds)), bounds);
}

/** Returns where `image` is drawn. It follows `bounds`, which bars, panels and rotation change. */
export function getImageRect(image: PageImage, bounds: Rect, placement: Placement): Rect {
  'worklet';
  const fitWidth = getFitWidth(image, bounds);
  if (placement.slot !== image.slot) {
    return getFocusedRect(image, fitWidth, { x: 0.5, y: image.focusY ?? 0 }, bounds);
  }
  const width = placement.isZoomed ? placement.width : fitWidth;
  // Keeps the same part of a scrolled image in view when `fitWidth` changes.
  const scale = width / placement.width;
  const height = (width * image.height) / image.width;
  return clampRect({ x: placement.x * scale, y: placement.y * scale, width, height }, bounds);
}

export function intersectRects(first: Rect, second: Rect): Rect {
  'worklet';
  const x = Math.max(first.x, second.x);
  const y = Math.max(first.y, second.y);
  return {
    x,
    y,
    width: Math.max(0, Math.min(first.x + first.width, second.x + second.width) - x),
    height: Math.max(0, Math.min(first.y + first.height, second.y + second.height) - y),
  };
}
