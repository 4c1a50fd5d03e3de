import type { Point } from '@/utils/geometry';

import { getBounds, type Frame } from './geometry';

export type Axis = 'x' | 'y';

export interface Guide {
  from: Point;
  to: Point;
}

/** Stored positions are rounded, so aligned lines can differ by this many board units. */
const ALIGNMENT_TOLERANCE = 0.05;

/** Returns the positions of the start, center and end of `frame` along `axis`. */
export function getLines(frame: Frame, axis: Axis): number[] {
  'worklet';
  const length = axis === 'x' ? frame.w : frame.h;
  return [frame[axis], frame[axis] + length / 2, frame[axis] + length];
}

/** Returns the smallest offset within `threshold` that puts one of `lines` on a neighbor's line. */
export function findSnapOffset(
  lines: readonly number[],
  axis: Axis,
  neighbors: readonly Frame[],
  threshold: number,
): number | null {
  'worklet';
  let bestOffset: number | null = null;
  for (const neighbor of neighbors) {
    for (const target of getLines(neighbor, axis)) {
      for (const line of lines) {
        const offset = target - line;
        if (Math.abs(offset) <= Math.abs(bestOffset ?? threshold)) bestOffset = offset;
      }
    }
  }
  return bestOffset;
}

function findGuide(
  frame: Frame,
  axis: Axis,
  line: number,
  neighbors: readonly Frame[],
): Guide | null {
  'worklet';
  const alignedFrames = neighbors.filter((neighbor) =>
    getLines(neighbor, axis).some((target) => Math.abs(target - line) <= ALIGNMENT_TOLERANCE),
  );
  const span = alignedFrames.length > 0 && getBounds([frame, ...alignedFrames]);
  if (!span) return null;
  return axis === 'x'
    ? { from: { x: line, y: span.y }, to: { x: line, y: span.y + span.h } }
    : { from: { x: span.x, y: line }, to: { x: span.x + span.w, y: line } };
}

/** Returns guides on the lines that `frame` shares with neighbors, long enough to span them. */
export function listGuides(frame: Frame, neighbors: readonly Frame[]): Guide[] {
  'worklet';
  const axes: Axis[] = ['x', 'y'];
  return axes.flatMap((axis) => {
    const [start, center, end] = getLines(frame, axis).map((line) =>
      findGuide(frame, axis, line, neighbors),
    );
    // Between two aligned edges, the center says nothing more.
    return (start && end ? [start, end] : [start, center, end]).flatMap((guide) => guide ?? []);
  });
}
