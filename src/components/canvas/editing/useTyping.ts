import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { AppState } from 'react-native';

import { toBoardFrame } from '@/canvas/camera';
import { findFreeFrame } from '@/canvas/geometry';
import type { CanvasEntry } from '@/library/queries/canvas';
import {
  getCanvasDraft,
  setCanvasDraft,
  useCanvasDraftStore,
  type CanvasDraft,
} from '@/stores/canvasDraftStore';
import { useOpenLibrary } from '@/stores/sessionStore';

import { readCamera } from '../canvasView';
import { measureTextHeight } from '../drawing/paragraphs';
import type { CanvasActions, EditorOptions } from './useCanvasActions';

export type NewTextKind = keyof typeof NEW_ITEM_SIZES;

export interface Typing {
  draft: CanvasDraft | null;
  isSaving: boolean;
  addText(kind: NewTextKind): Promise<void>;
  editText(entry: CanvasEntry): void;
  changeText(text: string): void;
  /** Saves the draft. Resolves with false when that failed, and the draft is still open. */
  finishTyping(): Promise<boolean>;
}

/** In board units. */
const NEW_ITEM_SIZES = { title: { w: 560, h: 58 }, note: { w: 236, h: 136 } };

export function useTyping(
  { boardId, content, view, fontProvider }: EditorOptions,
  { saveEdit }: CanvasActions,
): Typing {
  const { commands } = useOpenLibrary();
  const draft = useCanvasDraftStore((drafts) => drafts[boardId] ?? null);
  const [isSaving, setIsSaving] = useState(false);
  const savingRef = useRef<Promise<boolean>>(null);

  async function saveDraft({ itemId, minHeight, ...item }: CanvasDraft): Promise<boolean> {
    const entry = content.entries.find(({ id }) => id === itemId);
    const isBlank = item.text.trim() === '';
    if (entry ? entry.text === item.text : isBlank) return true;
    const result = await saveEdit(() => {
      // Another device may have removed the item while the user was typing in it.
      if (!entry) return commands.createCanvasItem(boardId, item);
      if (isBlank) return commands.removeCanvasItem(entry.id);
      return commands.updateCanvasItem(entry.id, { text: item.text, h: item.h });
    });
    return result !== null;
  }

  function finishTyping(): Promise<boolean> {
    const currentDraft = getCanvasDraft(boardId);
    if (!currentDraft) return Promise.resolve(true);
    if (savingRef.current) return savingRef.current;
    setIsSaving(true);
    savingRef.current = saveDraft(currentDraft).then((isSaved) => {
      if (isSaved) setCanvasDraft(boardId, null);
      savingRef.current = null;
      setIsSaving(false);
      return isSaved;
    });
    return savingRef.current;
  }

  const finishOnLeaving = useEffectEvent(() => void finishTyping());
  useEffect(() => {
    // The system can end an app in the background without further notice.
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'background') finishOnLeaving();
    });
    return () => {
      subscription.remove();
      finishOnLeaving();
    };
  }, []);

  return {
    draft,
    isSaving,
    finishTyping,

    async addText(kind) {
      const occupiedFrames = draft ? [...content.entries, draft] : content.entries;
      if (!(await finishTyping())) return;
      const region = toBoardFrame(readCamera(view), view.area);
      const frame = findFreeFrame(NEW_ITEM_SIZES[kind], region, occupiedFrames);
      setCanvasDraft(boardId, { ...frame, kind, text: '', itemId: null, minHeight: frame.h });
    },

    editText({ id, kind, x, y, w, h, text: storedText }) {
      if (kind === 'image') return;
      const text = storedText ?? '';
      const height = Math.max(h, measureTextHeight(fontProvider, { kind, w, text }));
      const minHeight = kind === 'note' ? h : 0;
      setCanvasDraft(boardId, { itemId: id, kind, x, y, w, h: height, text, minHeight });
    },

    changeText(text) {
      const currentDraft = getCanvasDraft(boardId);
      if (!currentDraft) return;
      const textHeight = measureTextHeight(fontProvider, { ...currentDraft, text });
      const h = Math.max(currentDraft.minHeight, textHeight);
      setCanvasDraft(boardId, { ...currentDraft, text, h });
    },
  };
}
