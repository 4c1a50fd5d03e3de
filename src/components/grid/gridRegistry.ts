import type { Rect } from '@/utils/geometry';

export interface GridHandle {
  measureTile(captureId: string): Promise<Rect | null>;
  revealCapture(captureId: string): Promise<void>;
}

/** The grid that opened the viewer. */
let activeGrid: GridHandle | null = null;

export function activateGrid(grid: GridHandle): void {
  activeGrid = grid;
}

export function deactivateGrid(grid: GridHandle): void {
  if (activeGrid === grid) activeGrid = null;
}

/** Returns the frame of a capture's tile in the window, or null when it is not on screen. */
export async function measureTile(captureId: string): Promise<Rect | null> {
  return (await activeGrid?.measureTile(captureId)) ?? null;
}

/** Scrolls the grid under the viewer until the capture's tile is on screen. */
export async function revealCapture(captureId: string): Promise<void> {
  await activeGrid?.revealCapture(captureId);
}
