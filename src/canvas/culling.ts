import { toBoardFrame, type Camera } from './camera';
import { areOverlapping, getCenter, inflateFrame, type Frame } from './geometry';

/** The part of the board in view and just around it, with the scale that it is shown at. */
export interface ViewRegion extends Frame {
  scale: number;
}

/** In dp. */
const CELL_SIZE = 128;
/** In dp. A fling travels this far while the JavaScript thread is busy, and still finds items. */
const DRAW_MARGIN = 512;
const SCALE_STEPS_PER_OCTAVE = 4;

/** Rounds outward, to cells and scale steps, so that most frames of a gesture have the same region. */
export function getViewRegion(camera: Camera, viewport: Frame): ViewRegion {
  'worklet';
  const scaleStep = Math.ceil(Math.log2(camera.scale) * SCALE_STEPS_PER_OCTAVE);
  const scale = 2 ** (scaleStep / SCALE_STEPS_PER_OCTAVE);
  const cellSize = CELL_SIZE / scale;
  const visible = toBoardFrame(camera, viewport);
  const x = (Math.floor(visible.x / cellSize) - 1) * cellSize;
  const y = (Math.floor(visible.y / cellSize) - 1) * cellSize;
  const right = (Math.ceil((visible.x + visible.w) / cellSize) + 1) * cellSize;
  const bottom = (Math.ceil((visible.y + visible.h) / cellSize) + 1) * cellSize;
  return { x, y, w: right - x, h: bottom - y, scale };
}

export function isSameRegion(first: ViewRegion, second: ViewRegion): boolean {
  'worklet';
  return (
    first.x === second.x &&
    first.y === second.y &&
    first.w === second.w &&
    first.h === second.h &&
    first.scale === second.scale
  );
}

/** Returns the items to record for `region`, in their order. Skia skips those off screen. */
export function listDrawnItems<Item extends Frame>(
  items: readonly Item[],
  region: ViewRegion,
): Item[] {
  const drawnFrame = inflateFrame(region, DRAW_MARGIN / region.scale);
  return items.filter((item) => areOverlapping(item, drawnFrame));
}

/** Returns the items in `region`, from its center outward. */
export function listVisibleItems<Item extends Frame>(
  items: readonly Item[],
  region: Frame,
): Item[] {
  const center = getCenter(region);
  return items
    .filter((item) => areOverlapping(item, region))
    .map((item) => {
      const { x, y } = getCenter(item);
      return { item, distance: Math.hypot(x - center.x, y - center.y) };
    })
    .sort((first, second) => first.distance - second.distance)
    .map(({ item }) => item);
}
