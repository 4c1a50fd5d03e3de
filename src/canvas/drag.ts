import type { Point } from '@/utils/geometry';

import { toBoardFrame, type Camera } from './camera';
import { areOverlapping, type Frame, type ItemFrame } from './geometry';
import { findSnapOffset, getLines } from './guides';
import { findItemAt, isOnResizeHandle } from './hitTesting';

/** A snapshot from the start of the gesture, so that no incoming change can disturb it. */
export interface Drag {
  mode: 'move' | 'resize';
  item: ItemFrame;
  /** The other items in view, which the dragged one aligns with. */
  neighbors: Frame[];
  scale: number;
}

/** In dp. */
const SNAP_DISTANCE = 6;
/** In board units. */
const MIN_IMAGE_SIDE = 48;
const MIN_TEXT_SIZE = { w: 96, h: 28 };

/** Returns the drag that a touch at the screen position `point` starts, or null on empty space. */
export function startDrag(
  items: readonly ItemFrame[],
  selectedItem: ItemFrame | null,
  camera: Camera,
  viewport: Frame,
  point: Point,
): Drag | null {
  'worklet';
  const isResize = selectedItem !== null && isOnResizeHandle(selectedItem, camera, point);
  const item = isResize ? selectedItem : findItemAt(items, camera, point);
  if (!item) return null;
  const visibleFrame = toBoardFrame(camera, viewport);
  const neighbors = items.filter(
    (other) => other.id !== item.id && areOverlapping(other, visibleFrame),
  );
  return { mode: isResize ? 'resize' : 'move', item, neighbors, scale: camera.scale };
}

function roundLength(length: number): number {
  'worklet';
  return Math.round(length * 100) / 100;
}

/** Scales `item` about its top left corner. */
export function scaleItem(item: ItemFrame, factor: number): ItemFrame {
  'worklet';
  const minFactor =
    item.kind === 'image'
      ? MIN_IMAGE_SIDE / Math.max(item.w, item.h)
      : Math.max(MIN_TEXT_SIZE.w / item.w, MIN_TEXT_SIZE.h / item.h);
  const limitedFactor = Math.max(factor, Math.min(1, minFactor));
  return {
    ...item,
    w: roundLength(item.w * limitedFactor),
    h: roundLength(item.h * limitedFactor),
  };
}

function moveItem({ item, neighbors }: Drag, delta: Point, threshold: number): ItemFrame {
  'worklet';
  const frame = { ...item, x: item.x + delta.x, y: item.y + delta.y };
  const snapX = findSnapOffset(getLines(frame, 'x'), 'x', neighbors, threshold) ?? 0;
  const snapY = findSnapOffset(getLines(frame, 'y'), 'y', neighbors, threshold) ?? 0;
  return { ...item, x: roundLength(frame.x + snapX), y: roundLength(frame.y + snapY) };
}

function resizeImage({ item, neighbors }: Drag, delta: Point, threshold: number): ItemFrame {
  'worklet';
  const { x, y, w, h } = item;
  // The corner follows the projection of the finger onto the diagonal.
  const factor = 1 + (delta.x * w + delta.y * h) / (w * w + h * h);
  const snapX = findSnapOffset([x + w * factor], 'x', neighbors, threshold);
  if (snapX !== null) return scaleItem(item, factor + snapX / w);
  const snapY = findSnapOffset([y + h * factor], 'y', neighbors, threshold) ?? 0;
  return scaleItem(item, factor + snapY / h);
}

function resizeText({ item, neighbors }: Drag, delta: Point, threshold: number): ItemFrame {
  'worklet';
  const w = item.w + delta.x;
  const h = item.h + delta.y;
  const snapX = findSnapOffset([item.x + w], 'x', neighbors, threshold) ?? 0;
  const snapY = findSnapOffset([item.y + h], 'y', neighbors, threshold) ?? 0;
  return {
    ...item,
    w: roundLength(Math.max(MIN_TEXT_SIZE.w, w + snapX)),
    h: roundLength(Math.max(MIN_TEXT_SIZE.h, h + snapY)),
  };
}

/** Returns the dragged item after the finger has traveled `translation`, in dp. */
export function applyDrag(drag: Drag, translation: Point): ItemFrame {
  'worklet';
  const delta = { x: translation.x / drag.scale, y: translation.y / drag.scale };
  const threshold = SNAP_DISTANCE / drag.scale;
  if (drag.mode === 'move') return moveItem(drag, delta, threshold);
  return drag.item.kind === 'image'
    ? resizeImage(drag, delta, threshold)
    : resizeText(drag, delta, threshold);
}
