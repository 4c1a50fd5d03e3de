import { useEffect } from 'react';
import { create } from 'zustand';

/** Counts the open sheets and dialogs, which hide the screen below them from screen readers. */
export const useOverlayStore = create(() => ({ openCount: 0 }));

function addToOpenCount(delta: number): void {
  useOverlayStore.setState(({ openCount }) => ({ openCount: openCount + delta }));
}

export function useOverlayRegistration(isOpen: boolean): void {
  useEffect(() => {
    if (!isOpen) return;
    addToOpenCount(1);
    return () => addToOpenCount(-1);
  }, [isOpen]);
}
