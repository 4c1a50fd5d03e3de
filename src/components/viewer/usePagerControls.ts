import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { runEdit } from '@/components/status/runEdit';
import type { CommandResult } from '@/library/commands/runner';
import { useOpenLibrary } from '@/stores/sessionStore';

import { getCenter } from './geometry';
import type { Pager } from './usePager';
import { scrollToAnchor, turnPage, type ViewerMotion } from './viewerMotion';

interface PagerControls {
  stepPage: (step: 1 | -1) => void;
  /** Moves on to a neighbor, or closes after the last capture. Undo shows the capture again. */
  deleteCurrent: () => void;
  matchIndex: number;
  selectMatch: (index: number) => void;
}

/** What buttons do to the pager, as opposed to gestures. */
export function usePagerControls(
  { current, slots, selectSlot, finishTurn, showCapture }: Pager,
  values: ViewerMotion,
  close: (onClosed: () => void) => void,
): PagerControls {
  const { t } = useTranslation();
  const { commands } = useOpenLibrary();
  const [match, setMatch] = useState({ captureId: current.id, index: 0 });
  if (match.captureId !== current.id) setMatch({ captureId: current.id, index: 0 });

  function stepPage(step: 1 | -1): void {
    const slot = slots.current + step;
    if (slot < slots.min || slot > slots.max) return;
    turnPage(values, slot, finishTurn);
    selectSlot(slot);
  }

  async function deleteCapture(): Promise<CommandResult> {
    const result = await commands.deleteCaptures([current.id]);
    async function undo(): Promise<CommandResult> {
      const undoResult = await result.undo();
      values.placedSlot.set(null);
      showCapture(current.id);
      return undoResult;
    }
    return { ...result, undo };
  }

  function deleteCurrent(): void {
    const runDeletion = (): void => void runEdit(deleteCapture(), t('viewer.deleted'));
    if (slots.min === slots.max) return close(runDeletion);
    stepPage(slots.max > slots.current ? 1 : -1);
    runDeletion();
  }

  function selectMatch(index: number): void {
    setMatch({ captureId: current.id, index });
    const box = current.lineBoxes[index];
    if (box) scrollToAnchor(values, current.image, getCenter(box));
  }

  return { stepPage, deleteCurrent, matchIndex: match.index, selectMatch };
}
