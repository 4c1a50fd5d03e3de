import type { View } from 'react-native';

import { toScreenArea } from '@/canvas/camera';
import { areOverlapping } from '@/canvas/geometry';
import { activateGrid } from '@/components/grid/gridRegistry';
import { createCaptureQuery } from '@/library/collections';
import type { CanvasEntry } from '@/library/queries/canvas';
import { openViewer } from '@/navigation/routes';

import { readCamera, type CanvasView } from './canvasView';

/** Opens the viewer on the board's captures. It grows from `entry`, and shrinks back to an item. */
export function openCanvasImage(
  entry: CanvasEntry,
  entries: readonly CanvasEntry[],
  view: CanvasView,
  container: View | null,
): void {
  if (!entry.captureId) return;
  activateGrid({
    async measureTile(captureId) {
      const item = [entry, ...entries].find((candidate) => candidate.captureId === captureId);
      const area = item && toScreenArea(readCamera(view), item);
      if (!container || !area || !areOverlapping(area, view.viewport)) return null;
      return new Promise((resolve) =>
        container.measureInWindow((x, y) =>
          resolve({ x: x + area.x, y: y + area.y, width: area.w, height: area.h }),
        ),
      );
    },
    // Unlike a grid, a canvas stays where the user left it.
    revealCapture: () => Promise.resolve(),
  });
  openViewer(createCaptureQuery({ collection: `board:${entry.boardId}` }), entry.captureId);
}
