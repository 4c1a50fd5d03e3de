import { useLayoutEffect, useRef } from 'react';
import { useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';

import { getFitCamera, getRevealCamera, zoomCamera, type Camera } from '@/canvas/camera';
import { getBounds, getCenter, type Frame } from '@/canvas/geometry';
import { BOTTOM_BAR_CLEARANCE } from '@/components/grid/BottomBar';
import { useContentInsets } from '@/navigation/useContentInsets';
import { useWindowLayout } from '@/navigation/useWindowLayout';
import { layout, motion, spacing } from '@/theme';
import type { Size } from '@/utils/geometry';

import { CANVAS_HEADER_HEIGHT } from './CanvasHeader';

/** The camera, which lives on the UI thread, and the layout that bounds it. Worklets capture it. */
export interface CanvasView {
  x: SharedValue<number>;
  y: SharedValue<number>;
  scale: SharedValue<number>;
  /** Until the user moves the camera or an item, the camera keeps all content in view. */
  isFitted: SharedValue<boolean>;
  /** The whole canvas, in dp. */
  viewport: Frame;
  /** The part of `viewport` that no bar covers. */
  area: Frame;
  contentBounds: Frame | null;
  fit: Camera;
}

const CAMERA_TIMING = motion.viewer;

export function readCamera(view: CanvasView): Camera {
  'worklet';
  return { x: view.x.get(), y: view.y.get(), scale: view.scale.get() };
}

/** Also stops an animation or inertia. */
export function setCamera(view: CanvasView, camera: Camera): void {
  'worklet';
  view.x.set(camera.x);
  view.y.set(camera.y);
  view.scale.set(camera.scale);
}

/** One timing for all three values keeps the focal point of a zoom in position. */
export function animateCamera(view: CanvasView, camera: Camera): void {
  'worklet';
  const { fit } = view;
  view.isFitted.set(camera.x === fit.x && camera.y === fit.y && camera.scale === fit.scale);
  view.x.set(withTiming(camera.x, CAMERA_TIMING));
  view.y.set(withTiming(camera.y, CAMERA_TIMING));
  view.scale.set(withTiming(camera.scale, CAMERA_TIMING));
}

export function zoomView(view: CanvasView, factor: number): void {
  animateCamera(view, zoomCamera(readCamera(view), factor, getCenter(view.area), view.fit.scale));
}

export function revealFrame(view: CanvasView, frame: Frame): void {
  const camera = readCamera(view);
  animateCamera(view, getRevealCamera(camera, frame, view.area, camera.scale));
}

export function useCanvasView(frames: readonly Frame[], { width, height }: Size): CanvasView {
  const { top, right, bottom, left } = useContentInsets();
  const margin = useWindowLayout().isTabletLayout ? spacing.xxl : layout.gutter;
  const areaTop = top + CANVAS_HEADER_HEIGHT + spacing.sm;
  const area = {
    x: left + margin,
    y: areaTop,
    w: Math.max(1, width - left - right - 2 * margin),
    h: Math.max(1, height - areaTop - bottom - BOTTOM_BAR_CLEARANCE - spacing.sm),
  };
  const contentBounds = getBounds(frames);
  const fit = getFitCamera(contentBounds, area);
  const x = useSharedValue(fit.x);
  const y = useSharedValue(fit.y);
  const scale = useSharedValue(fit.scale);
  const isFitted = useSharedValue(true);
  const viewport = { x: 0, y: 0, w: width, h: height };
  const view = { x, y, scale, isFitted, viewport, area, contentBounds, fit };
  useLayoutTracking(view);
  return view;
}

/** Keeps a fitted camera fitted, and any other on the same center when the window changes. */
function useLayoutTracking(view: CanvasView): void {
  const previousViewportRef = useRef(view.viewport);
  useLayoutEffect(() => {
    const previousViewport = previousViewportRef.current;
    previousViewportRef.current = view.viewport;
    const shiftX = (view.viewport.w - previousViewport.w) / 2;
    const shiftY = (view.viewport.h - previousViewport.h) / 2;
    const isResized = shiftX !== 0 || shiftY !== 0;
    if (view.isFitted.get()) {
      (isResized ? setCamera : animateCamera)(view, view.fit);
    } else if (isResized) {
      const camera = readCamera(view);
      setCamera(view, { ...camera, x: camera.x + shiftX, y: camera.y + shiftY });
    }
  }, [view]);
}
