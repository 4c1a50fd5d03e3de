import { useIsFocused } from 'expo-router';
import { useRef, useState } from 'react';

import type { ItemFrame } from '@/canvas/geometry';
import { guardEdit } from '@/components/status/runEdit';
import { playHaptic } from '@/components/ui/haptics';
import type { CanvasEntry } from '@/library/queries/canvas';
import { useBackButton } from '@/navigation/useBackButton';
import { useIsTabletDevice } from '@/navigation/useWindowLayout';

import { revealFrame } from '../canvasView';
import { useCanvasActions, type CanvasActions, type EditorOptions } from './useCanvasActions';
import { useTyping, type NewTextKind, type Typing } from './useTyping';

export interface CanvasEditor {
  isEditing: boolean;
  /** Null outside edit mode, and while the user types. */
  selectedEntry: CanvasEntry | null;
  /** The buttons that move and resize the selected item are shown. */
  isAdjusting: boolean;
  isPickerOpen: boolean;
  actions: CanvasActions;
  typing: Typing;
  startEditing(): void;
  stopEditing(): void;
  setIsAdjusting(isAdjusting: boolean): void;
  addText(kind: NewTextKind): void;
  openPicker(): void;
  closePicker(): void;
  /** Also brings `entry` into view. */
  selectEntry(entry: CanvasEntry): void;
  tapItem(itemId: string | null): void;
  startDrag(itemId: string): void;
  endDrag(item: ItemFrame): void;
}

/** Edit mode and its selection. */
export function useCanvasEditor(options: EditorOptions): CanvasEditor {
  const { content, view } = options;
  const actions = useCanvasActions(options);
  const typing = useTyping(options, actions);
  const isTabletDevice = useIsTabletDevice();
  const isFocused = useIsFocused();
  // A draft that could not be saved opens again with its board.
  const [isEditModeOn, setIsEditModeOn] = useState(typing.draft !== null);
  const [selection, setSelection] = useState<{ id: string; isAdjusting: boolean } | null>(null);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const draggedEntryRef = useRef<CanvasEntry>(null);

  const findEntry = (itemId?: string | null): CanvasEntry | null =>
    content.entries.find(({ id }) => id === itemId) ?? null;
  const isEditing = isEditModeOn && isTabletDevice;
  const selectedEntry = isEditing && !typing.draft ? findEntry(selection?.id) : null;

  function selectItem(id: string | null): void {
    if (id !== null) playHaptic('selection');
    setSelection(id === null ? null : { id, isAdjusting: false });
  }

  async function stopEditing(): Promise<void> {
    if (!(await typing.finishTyping())) return;
    setSelection(null);
    setIsEditModeOn(false);
  }

  const closePicker = (): void => setIsPickerOpen(false);
  useBackButton(isEditing && isFocused, isPickerOpen ? closePicker : () => void stopEditing());

  return {
    isEditing,
    selectedEntry,
    isAdjusting: selectedEntry !== null && selection?.isAdjusting === true,
    isPickerOpen,
    actions,
    typing,
    startEditing: guardEdit(() => setIsEditModeOn(true)),
    stopEditing: () => void stopEditing(),
    setIsAdjusting: (isAdjusting) => setSelection(selection && { ...selection, isAdjusting }),
    closePicker,

    addText(kind) {
      setSelection(null);
      void typing.addText(kind);
    },

    openPicker() {
      setSelection(null);
      void typing.finishTyping().then(setIsPickerOpen);
    },

    selectEntry(entry) {
      selectItem(entry.id);
      revealFrame(view, entry);
    },

    tapItem(itemId) {
      void typing.finishTyping();
      if (selectedEntry?.id === itemId) typing.editText(selectedEntry);
      else selectItem(itemId);
    },

    startDrag(itemId) {
      const entry = findEntry(itemId);
      // A copy, so that the end of an earlier save cannot unpin it.
      draggedEntryRef.current = entry && { ...entry };
      if (draggedEntryRef.current) content.pinEntry(draggedEntryRef.current);
      selectItem(itemId);
    },

    endDrag(item) {
      if (draggedEntryRef.current) void actions.setFrame(draggedEntryRef.current, item);
      draggedEntryRef.current = null;
    },
  };
}
