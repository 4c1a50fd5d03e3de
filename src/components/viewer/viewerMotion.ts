import { useEffect, useState } from 'react';
import { makeMutable, withTiming, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { motion } from '@/theme';
import type { Point, Rect } from '@/utils/geometry';

import {
  clampRect,
  getAnchor,
  getAnchoredRect,
  getCenter,
  getDoubleTapWidth,
  getFitWidth,
  getFocusedRect,
  getImageRect,
  type PageImage,
} from './geometry';

const { viewer: VIEWER_TIMING } = motion;

/** Everything that moves in the viewer. It lives on the UI thread, so a gesture renders nothing. */
export interface ViewerMotion {
  /** The area that an image fits into: the window, less the bars and the details. */
  bounds: SharedValue<Rect>;
  /** The slot in the middle of the window. Fractional during a swipe. */
  pagePosition: SharedValue<number>;
  /** The fields of a `Placement`, apart because each is animated by itself. */
  placedSlot: SharedValue<number | null>;
  x: SharedValue<number>;
  y: SharedValue<number>;
  width: SharedValue<number>;
  isZoomed: SharedValue<boolean>;
  /** The offset of a swipe down. */
  dragX: SharedValue<number>;
  dragY: SharedValue<number>;
  /** From 0 at the tile to 1 when open. */
  openProgress: SharedValue<number>;
  /** Null when no tile is on screen, and the viewer fades instead. */
  tile: SharedValue<Rect | null>;
  /** Where the eyedropper samples, in the window. */
  samplePoint: SharedValue<Point>;
}

export function useViewerMotion(bounds: Rect): ViewerMotion {
  const [values] = useState((): ViewerMotion => ({
    bounds: makeMutable(bounds),
    pagePosition: makeMutable(0),
    placedSlot: makeMutable<number | null>(null),
    x: makeMutable(0),
    y: makeMutable(0),
    width: makeMutable(0),
    isZoomed: makeMutable(false),
    dragX: makeMutable(0),
    dragY: makeMutable(0),
    openProgress: makeMutable(0),
    tile: makeMutable<Rect | null>(null),
    samplePoint: makeMutable({ x: 0, y: 0 }),
  }));

  const { x, y, width, height } = bounds;
  useEffect(() => {
    values.bounds.set(withTiming({ x, y, width, height }, motion.sheet));
  }, [values, x, y, width, height]);

  return values;
}

export function readImageRect(values: ViewerMotion, image: PageImage): Rect {
  'worklet';
  return getImageRect(image, values.bounds.get(), {
    slot: values.placedSlot.get(),
    x: values.x.get(),
    y: values.y.get(),
    width: values.width.get(),
    isZoomed: values.isZoomed.get(),
  });
}

export function isImageZoomed(values: ViewerMotion, image: PageImage): boolean {
  'worklet';
  return values.placedSlot.get() === image.slot && values.isZoomed.get();
}

/** Moves the image at once, and stops its animations. */
export function placeImage(
  values: ViewerMotion,
  image: PageImage,
  rect: Rect,
  isZoomed: boolean,
): void {
  'worklet';
  values.x.set(rect.x);
  values.y.set(rect.y);
  values.width.set(rect.width);
  values.isZoomed.set(isZoomed);
  values.placedSlot.set(image.slot);
}

function animateImage(
  values: ViewerMotion,
  image: PageImage,
  target: Rect,
  isTargetZoomed: boolean,
): void {
  'worklet';
  const start = readImageRect(values, image);
  placeImage(values, image, start, isTargetZoomed || isImageZoomed(values, image));
  values.x.set(withTiming(target.x, VIEWER_TIMING));
  values.y.set(withTiming(target.y, VIEWER_TIMING));
  values.width.set(
    withTiming(target.width, VIEWER_TIMING, (isFinished) => {
      'worklet';
      if (isFinished) values.isZoomed.set(isTargetZoomed);
    }),
  );
}

/** Returns a zoomed image to its fitted size. A tall one keeps the same part in view. */
export function zoomOut(values: ViewerMotion, image: PageImage): void {
  'worklet';
  if (!isImageZoomed(values, image)) return;
  const bounds = values.bounds.get();
  const anchor = getAnchor(readImageRect(values, image), getCenter(bounds));
  const target = getFocusedRect(image, getFitWidth(image, bounds), anchor, bounds);
  animateImage(values, image, target, false);
}

export function toggleZoom(values: ViewerMotion, image: PageImage, point: Point): void {
  'worklet';
  const bounds = values.bounds.get();
  const isZoomingIn = !isImageZoomed(values, image);
  const width = isZoomingIn ? getDoubleTapWidth(image, bounds) : getFitWidth(image, bounds);
  const anchor = getAnchor(readImageRect(values, image), point);
  const target = clampRect(getAnchoredRect(image, width, anchor, point), bounds);
  animateImage(values, image, target, isZoomingIn);
}

/** Brings `anchor`, in fractions of the image, to the middle of the bounds at the current zoom. */
export function scrollToAnchor(values: ViewerMotion, image: PageImage, anchor: Point): void {
  'worklet';
  const { width } = readImageRect(values, image);
  const target = getFocusedRect(image, width, anchor, values.bounds.get());
  animateImage(values, image, target, isImageZoomed(values, image));
}

/** Slides to `slot`, and then resets the zoom of the page that has left. */
export function turnPage(values: ViewerMotion, slot: number, onEnd: () => void): void {
  'worklet';
  values.pagePosition.set(
    withTiming(slot, VIEWER_TIMING, (isFinished) => {
      'worklet';
      if (!isFinished) return;
      if (values.placedSlot.get() !== slot) values.placedSlot.set(null);
      scheduleOnRN(onEnd);
    }),
  );
}
