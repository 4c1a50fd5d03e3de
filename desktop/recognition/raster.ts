import type { ImageSize } from '@/images/pixels';

/** An opaque sRGB image, three bytes a pixel in row order. */
export interface RgbImage extends ImageSize {
  data: Uint8Array;
}

/** A rectangle in pixels. `right` and `bottom` are exclusive. */
export interface Box {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export function getWidth(box: Box): number {
  return box.right - box.left;
}

export function getHeight(box: Box): number {
  return box.bottom - box.top;
}

export function getArea(box: Box): number {
  return getWidth(box) * getHeight(box);
}

export function getUnion(first: Box, second: Box): Box {
  return {
    left: Math.min(first.left, second.left),
    top: Math.min(first.top, second.top),
    right: Math.max(first.right, second.right),
    bottom: Math.max(first.bottom, second.bottom),
  };
}

/** Negative when the boxes are apart: then it is minus the gap between them. */
export function getHorizontalOverlap(first: Box, second: Box): number {
  return Math.min(first.right, second.right) - Math.max(first.left, second.left);
}

export function getVerticalOverlap(first: Box, second: Box): number {
  return Math.min(first.bottom, second.bottom) - Math.max(first.top, second.top);
}

export function getOverlapArea(first: Box, second: Box): number {
  return (
    Math.max(0, getHorizontalOverlap(first, second)) *
    Math.max(0, getVerticalOverlap(first, second))
  );
}
