import type { SkTypefaceFontProvider } from '@shopify/react-native-skia';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getBounds, type Frame } from '@/canvas/geometry';
import { createHistory, type History } from '@/canvas/history';
import { explainFailure, runEdit } from '@/components/status/runEdit';
import { playHaptic } from '@/components/ui/haptics';
import type { CommandResult } from '@/library/commands/runner';
import type { CanvasEntry } from '@/library/queries/canvas';
import { useOpenLibrary } from '@/stores/sessionStore';
import { dismissToast, showToast } from '@/stores/toastStore';

import { revealFrame, type CanvasView } from '../canvasView';
import { measureTextHeight } from '../drawing/paragraphs';
import type { CanvasContent } from '../useCanvasEntries';

export interface EditorOptions {
  boardId: string;
  content: CanvasContent;
  view: CanvasView;
  fontProvider: SkTypefaceFontProvider;
}

export interface CanvasActions {
  history: History;
  /** Runs `command` as one step of the history. Resolves with null after explaining a failure. */
  saveEdit<Result extends CommandResult>(command: () => Promise<Result>): Promise<Result | null>;
  setFrame(entry: CanvasEntry, frame: Frame): Promise<void>;
  restack(entry: CanvasEntry, end: 'front' | 'back'): Promise<void>;
  removeEntry(entry: CanvasEntry): Promise<void>;
  /** Resolves with false when nothing could be saved. */
  addImages(captureIds: string[]): Promise<boolean>;
  undo(): void;
  redo(): void;
}

/** The edits of one canvas. Each is one change, and one step of its undo history. */
export function useCanvasActions(options: EditorOptions): CanvasActions {
  const { boardId, content, view, fontProvider } = options;
  const { entries, reload, pinEntry, unpinEntry } = content;
  const { t } = useTranslation();
  const { commands } = useOpenLibrary();
  const [history] = useState(createHistory);

  function beginEdit(): void {
    // The Undo of an earlier toast would now revert this edit.
    dismissToast();
    view.isFitted.set(false);
  }

  async function saveEdit<Result extends CommandResult>(
    command: () => Promise<Result>,
  ): Promise<Result | null> {
    beginEdit();
    const result = await runEdit(history.perform(command));
    await reload();
    return result;
  }

  function stepHistory(direction: 'undo' | 'redo'): void {
    beginEdit();
    history[direction]().catch(explainFailure);
  }

  return {
    history,
    saveEdit,

    async setFrame(entry, { x, y, w, h }) {
      const { kind, text } = entry;
      const isResizedText = kind !== 'image' && (w !== entry.w || h !== entry.h);
      const minHeight = isResizedText
        ? measureTextHeight(fontProvider, { kind, w, text: text ?? '' })
        : 0;
      const frame = { x, y, w, h: Math.max(h, minHeight) };
      const movedEntry = { ...entry, ...frame };
      pinEntry(movedEntry);
      await saveEdit(() => commands.updateCanvasItem(entry.id, frame));
      unpinEntry(movedEntry);
    },

    async restack(entry, end) {
      const outermost = entries.at(end === 'front' ? -1 : 0);
      if (!outermost || outermost.id === entry.id) return;
      const z = outermost.z + (end === 'front' ? 1 : -1);
      playHaptic('selection');
      await saveEdit(() => commands.updateCanvasItem(entry.id, { z }));
    },

    async removeEntry(entry) {
      const result = await saveEdit(() => commands.removeCanvasItem(entry.id));
      if (!result?.changedCount) return;
      playHaptic('confirmation');
      showToast({
        message: t(`canvas.removed.${entry.kind}`),
        action: { label: t('common.undo'), onPress: () => stepHistory('undo') },
      });
    },

    async addImages(captureIds) {
      const result = await saveEdit(() => commands.addToBoard(captureIds, boardId));
      if (!result) return false;
      if (result.changedCount === 0) showToast({ message: t('canvas.picker.alreadyAdded') });
      const addedIds = new Set<string | null>(captureIds);
      const bounds = getBounds((await reload()).filter(({ captureId }) => addedIds.has(captureId)));
      if (bounds) revealFrame(view, bounds);
      return true;
    },

    undo: () => stepHistory('undo'),
    redo: () => stepHistory('redo'),
  };
}
