import { create } from 'zustand';

import type { NewTextItem } from '@/library/commands/canvasCommands';

export interface CanvasDraft extends NewTextItem {
  /** Null for an item that does not exist yet. */
  itemId: string | null;
  /** The item grows with its text, and shrinks no further than this. */
  minHeight: number;
}

/** The text being typed, by board id. It outlives its screen, so that a refused save loses nothing. */
export const useCanvasDraftStore = create<Record<string, CanvasDraft | null>>(() => ({}));

export function getCanvasDraft(boardId: string): CanvasDraft | null {
  return useCanvasDraftStore.getState()[boardId] ?? null;
}

export function setCanvasDraft(boardId: string, draft: CanvasDraft | null): void {
  useCanvasDraftStore.setState({ [boardId]: draft });
}
