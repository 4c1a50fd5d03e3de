import { convertRgbToLab, type Lab } from '@/images/lab';
import { yieldToEventLoop } from '@/utils/yieldToEventLoop';

import { getCell, listCellsWithin } from './colorCells';
import type { PaletteLogEntry } from './paletteLog';

/** A palette color at this CIE76 distance from a query color, or farther, adds nothing. */
const MAX_DELTA_E = 30;
const INITIAL_CELL_CAPACITY = 16;
/** About 15 ms of work without a JIT. Input and rendering get a turn after each such batch. */
const COLORS_PER_TASK = 40_000;

/** The palette colors inside one cube of CIELAB space, one array for each field. */
interface Cell {
  colorCount: number;
  l: Float64Array;
  a: Float64Array;
  b: Float64Array;
  weights: Float64Array;
  slots: Int32Array;
}

function createCell(capacity: number, previous?: Cell): Cell {
  const cell = {
    colorCount: previous?.colorCount ?? 0,
    l: new Float64Array(capacity),
    a: new Float64Array(capacity),
    b: new Float64Array(capacity),
    weights: new Float64Array(capacity),
    slots: new Int32Array(capacity),
  };
  for (const field of ['l', 'a', 'b', 'weights', 'slots'] as const) {
    if (previous) cell[field].set(previous[field]);
  }
  return cell;
}

function addCellScores(cell: Cell, color: Lab, scores: Float64Array): void {
  const { colorCount, l, a, b, weights, slots } = cell;
  const { l: queryL, a: queryA, b: queryB } = color;
  // Locals, because an interpreter looks up outer names again on every iteration.
  const { sqrt } = Math;
  const radius = MAX_DELTA_E;
  const squaredRadius = radius * radius;
  for (let index = 0; index < colorCount; index++) {
    const deltaL = l[index]! - queryL;
    const deltaA = a[index]! - queryA;
    const deltaB = b[index]! - queryB;
    const squaredDeltaE = deltaL * deltaL + deltaA * deltaA + deltaB * deltaB;
    if (squaredDeltaE < squaredRadius) {
      scores[slots[index]!]! += weights[index]! * (1 - sqrt(squaredDeltaE) / radius);
    }
  }
}

/** Every palette color in memory, grouped so that a query reads only the colors near its own. */
export class ColorIndex {
  /** The sort key of each slot. A slot holds one version of one capture's palette. */
  readonly sortKeys: number[] = [];
  private readonly slotsBySortKey = new Map<number, number>();
  private readonly supersededSlots: number[] = [];
  private readonly cells = new Map<number, Cell>();

  getSlot(sortKey: number): number | undefined {
    return this.slotsBySortKey.get(sortKey);
  }

  addPalette([, sortKey, palette]: PaletteLogEntry): void {
    const previousSlot = this.getSlot(sortKey);
    if (previousSlot !== undefined) this.supersededSlots.push(previousSlot);
    const slot = this.sortKeys.push(sortKey) - 1;
    this.slotsBySortKey.set(sortKey, slot);
    for (let index = 0; index < palette.length; index += 2) {
      const rgb = palette[index]!;
      this.addColor(
        convertRgbToLab(rgb >> 16, (rgb >> 8) & 0xff, rgb & 0xff),
        palette[index + 1]!,
        slot,
      );
    }
  }

  /** Adds weight x max(0, 1 - deltaE / 30) for every palette color to its slot in `scores`. */
  async addScores(color: Lab, scores: Float64Array): Promise<void> {
    let taskColorCount = 0;
    for (const cellNumber of listCellsWithin(color, MAX_DELTA_E)) {
      const cell = this.cells.get(cellNumber);
      if (!cell) continue;
      addCellScores(cell, color, scores);
      taskColorCount += cell.colorCount;
      if (taskColorCount < COLORS_PER_TASK) continue;
      taskColorCount = 0;
      await yieldToEventLoop();
    }
    for (const slot of this.supersededSlots) scores[slot] = 0;
  }

  private addColor(color: Lab, weight: number, slot: number): void {
    const cellNumber = getCell(color);
    let cell = this.cells.get(cellNumber);
    if (!cell || cell.colorCount === cell.slots.length) {
      cell = createCell(cell ? cell.colorCount * 2 : INITIAL_CELL_CAPACITY, cell);
      this.cells.set(cellNumber, cell);
    }
    const index = cell.colorCount++;
    cell.l[index] = color.l;
    cell.a[index] = color.a;
    cell.b[index] = color.b;
    cell.weights[index] = weight;
    cell.slots[index] = slot;
  }
}
