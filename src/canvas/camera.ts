import { clamp } from '@/utils/clamp';
import type { Point } from '@/utils/geometry';

import { getCenter, type Frame } from './geometry';

/** A board point `p` is on the screen at `p * scale + (x, y)`. */
export interface Camera extends Point {
  scale: number;
}

const MAX_SCALE = 6;
const MIN_SCALE = 0.2;
const DOUBLE_TAP_ZOOM = 2.5;
/** Panning stops when only this many dp of the content are left in view. */
const MIN_VISIBLE_CONTENT = 64;

export function toBoardPoint(camera: Camera, point: Point): Point {
  'worklet';
  return { x: (point.x - camera.x) / camera.scale, y: (point.y - camera.y) / camera.scale };
}

export function toBoardFrame(camera: Camera, area: Frame): Frame {
  'worklet';
  return { ...toBoardPoint(camera, area), w: area.w / camera.scale, h: area.h / camera.scale };
}

export function toScreenArea({ x, y, scale }: Camera, frame: Frame): Frame {
  'worklet';
  return { x: frame.x * scale + x, y: frame.y * scale + y, w: frame.w * scale, h: frame.h * scale };
}

/** Centers `bounds` in `area`. Small content is not enlarged beyond its actual size. */
export function getFitCamera(bounds: Frame | null, area: Frame): Camera {
  'worklet';
  if (!bounds) return { x: area.x, y: area.y, scale: 1 };
  const scale = Math.min(1, area.w / bounds.w, area.h / bounds.h);
  const target = getCenter(area);
  const center = getCenter(bounds);
  return { x: target.x - center.x * scale, y: target.y - center.y * scale, scale };
}

/** Keeps the board point under `focalPoint` in position. The range always includes `fitScale`. */
export function zoomCamera(
  camera: Camera,
  factor: number,
  focalPoint: Point,
  fitScale: number,
): Camera {
  'worklet';
  const minScale = Math.min(MIN_SCALE, fitScale / 2, camera.scale);
  const scale = clamp(camera.scale * factor, minScale, MAX_SCALE);
  const anchor = toBoardPoint(camera, focalPoint);
  return { x: focalPoint.x - anchor.x * scale, y: focalPoint.y - anchor.y * scale, scale };
}

/** Zooms in on `point` until the board is at least at its actual size, then returns to `fit`. */
export function getDoubleTapCamera(camera: Camera, point: Point, fit: Camera): Camera {
  'worklet';
  const isZoomedIn = camera.scale >= 0.75 && camera.scale > fit.scale * 1.5;
  return isZoomedIn ? fit : zoomCamera(camera, DOUBLE_TAP_ZOOM, point, fit.scale);
}

/** Returns the camera positions that keep some content in `area`, and include the current one. */
export function getPanRange(
  camera: Camera,
  bounds: Frame | null,
  area: Frame,
): Record<'x' | 'y', [number, number]> {
  'worklet';
  const content = bounds ? toScreenArea(camera, bounds) : area;
  const getRange = (axis: 'x' | 'y', side: 'w' | 'h'): [number, number] => {
    const margin = Math.min(MIN_VISIBLE_CONTENT, content[side]);
    const backward = content[axis] + content[side] - (area[axis] + margin);
    const forward = area[axis] + area[side] - margin - content[axis];
    return [camera[axis] - Math.max(0, backward), camera[axis] + Math.max(0, forward)];
  };
  return { x: getRange('x', 'w'), y: getRange('y', 'h') };
}

export function panCamera(camera: Camera, delta: Point, bounds: Frame | null, area: Frame): Camera {
  'worklet';
  const { x, y } = getPanRange(camera, bounds, area);
  return {
    x: clamp(camera.x + delta.x, x[0], x[1]),
    y: clamp(camera.y + delta.y, y[0], y[1]),
    scale: camera.scale,
  };
}

/**
 * Returns the nearest camera that shows all of `frame` inside `area`, at `preferredScale` unless
 * the frame is then too large.
 */
export function getRevealCamera(
  camera: Camera,
  frame: Frame,
  area: Frame,
  preferredScale: number,
): Camera {
  const scale = Math.min(preferredScale, area.w / frame.w, area.h / frame.h);
  const center = getCenter(toScreenArea(camera, frame));
  const getPosition = (axis: 'x' | 'y', side: 'w' | 'h'): number => {
    const length = frame[side] * scale;
    const start = Math.min(center[axis] - length / 2, area[axis] + area[side] - length);
    return Math.max(area[axis], start) - frame[axis] * scale;
  };
  return { x: getPosition('x', 'w'), y: getPosition('y', 'h'), scale };
}

/** Below this scale, the text of a note is too small to type in. */
const MIN_TYPING_SCALE = 0.8;

/**
 * Returns the camera for typing in `frame`, inside the `area` that the keyboard leaves free. The
 * text input is at most `area.h` board units high, and a longer text scrolls inside it.
 */
export function getTypingCamera(camera: Camera, frame: Frame, area: Frame): Camera {
  // A native text input is rasterized at its own size, so enlarging it would blur the text.
  const scale = clamp(camera.scale, MIN_TYPING_SCALE, 1);
  return getRevealCamera(camera, { ...frame, h: Math.min(frame.h, area.h) }, area, scale);
}
