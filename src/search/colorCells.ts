import type { Lab } from '@/images/lab';

/** The edge of one cell, in CIELAB units. */
const CELL_SIZE = 10;
/** Cells along each axis, centered on zero: enough for sRGB plus any search radius. */
const CELLS_PER_AXIS = 32;
/** Makes every coordinate positive. */
const AXIS_OFFSET = (CELL_SIZE * CELLS_PER_AXIS) / 2;

/** Returns the number of the cell that contains a color. `| 0` rounds down without a call. */
export function getCell({ l, a, b }: Lab): number {
  const lIndex = ((l + AXIS_OFFSET) / CELL_SIZE) | 0;
  const aIndex = ((a + AXIS_OFFSET) / CELL_SIZE) | 0;
  const bIndex = ((b + AXIS_OFFSET) / CELL_SIZE) | 0;
  return (lIndex * CELLS_PER_AXIS + aIndex) * CELLS_PER_AXIS + bIndex;
}

/** Returns every cell that has a point closer to `center` than `radius`. */
export function listCellsWithin(center: Lab, radius: number): number[] {
  const cells: number[] = [];
  const [lSteps, aSteps, bSteps] = [
    listAxisSteps(center.l, radius),
    listAxisSteps(center.a, radius),
    listAxisSteps(center.b, radius),
  ];
  for (const l of lSteps) {
    for (const a of aSteps) {
      for (const b of bSteps) {
        if (Math.hypot(l.distance, a.distance, b.distance) >= radius) continue;
        cells.push(getCell({ l: l.start, a: a.start, b: b.start }));
      }
    }
  }
  return cells;
}

/** Returns where each cell within `radius` starts on one axis, and its distance from `center`. */
function listAxisSteps(center: number, radius: number): { start: number; distance: number }[] {
  const steps = [];
  const firstStart = Math.floor((center - radius) / CELL_SIZE) * CELL_SIZE;
  for (let start = firstStart; start < center + radius; start += CELL_SIZE) {
    steps.push({ start, distance: Math.max(0, start - center, center - start - CELL_SIZE) });
  }
  return steps;
}
