import { playHaptic } from '@/components/ui/haptics';
import { clamp } from '@/utils/clamp';
import type { Point } from '@/utils/geometry';

import { findTileAt } from '../layout/gridLayout';
import type { Scroller } from '../scrolling/scroller';
import { getTop, setTop, type Viewport } from '../scrolling/viewport';
import type { Selection } from './selection';

/** The list scrolls while the finger is this close to an edge, faster the closer it is. */
const EDGE_HEIGHT = 64;
const MAX_SCROLL_STEP = 20;
/** A finger that has moved less than this is only pressing, even when it is near an edge. */
const MIN_DRAG_DISTANCE = 16;

/** Points are relative to the grid's container. */
export interface DragSelection {
  /** Returns false when `point` is not on a tile. */
  start(point: Point): boolean;
  move(point: Point): void;
  end(): void;
}

interface Drag {
  startPoint: Point;
  point: Point;
  /** Indexes among all results. */
  startIndex: number;
  endIndex: number;
  initialIds: ReadonlySet<string>;
  /** Outlives the pages that are freed during a long drag. */
  idsByIndex: Map<number, string>;
}

function findIndexAt(viewport: Viewport, { x, y }: Point): number | null {
  const top = getTop(viewport) + clamp(y, 0, viewport.height);
  const index = findTileAt(viewport.layout, x - viewport.paddingLeft, top);
  return index < 0 ? null : viewport.window.firstIndex + index;
}

function getScrollStep({ height, paddingBottom }: Viewport, { point, startPoint }: Drag): number {
  if (Math.abs(point.y - startPoint.y) < MIN_DRAG_DISTANCE) return 0;
  const depthAtTop = clamp(1 - point.y / EDGE_HEIGHT, 0, 1);
  const depthAtBottom = clamp(1 - (height - paddingBottom - point.y) / EDGE_HEIGHT, 0, 1);
  return (depthAtBottom - depthAtTop) * MAX_SCROLL_STEP;
}

/** Adds every capture between the pressed tile and the one under the finger to `selection`. */
export function createDragSelection(scroller: Scroller, selection: Selection): DragSelection {
  let drag: Drag | null = null;
  let frameId = 0;

  function selectRange(current: Drag, { window, layout }: Viewport): void {
    const { startIndex, endIndex, initialIds, idsByIndex } = current;
    layout.tiles.forEach(({ tile }, index) => idsByIndex.set(window.firstIndex + index, tile.id));
    const rangeIds = [...idsByIndex]
      .filter(([index]) => (index - startIndex) * (index - endIndex) <= 0)
      .map(([, id]) => id);
    selection.select([...initialIds, ...rangeIds]);
    playHaptic('selection');
  }

  function followFinger(): void {
    const viewport = scroller.getViewport();
    if (!drag || !viewport) return;
    const index = findIndexAt(viewport, drag.point);
    if (index !== null && index !== drag.endIndex) {
      drag.endIndex = index;
      selectRange(drag, viewport);
    }
    const step = getScrollStep(viewport, drag);
    if (step !== 0) setTop(viewport, getTop(viewport) + step);
    frameId = requestAnimationFrame(followFinger);
  }

  return {
    start(point) {
      const viewport = scroller.getViewport();
      const index = viewport && findIndexAt(viewport, point);
      if (!viewport || index === null) return false;
      drag = {
        startPoint: point,
        point,
        startIndex: index,
        endIndex: index,
        initialIds: selection.getState().ids,
        idsByIndex: new Map(),
      };
      selectRange(drag, viewport);
      followFinger();
      return true;
    },
    move(point) {
      if (drag) drag.point = point;
    },
    end() {
      cancelAnimationFrame(frameId);
      drag = null;
    },
  };
}
