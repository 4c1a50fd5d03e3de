import { useState } from 'react';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { playHaptic } from '@/components/ui/haptics';

import type { Scroller } from './scrolling/scroller';
import { createDragSelection } from './selection/dragSelection';
import type { Selection } from './selection/selection';
import type { Columns } from './useColumns';

/** Just under a tile's own long press, which this gesture replaces when it activates. */
const LONG_PRESS_MS = 420;
/** Spreading the fingers by this factor removes a column, and its inverse adds one. */
const PINCH_STEP = 1.3;

interface GestureOptions {
  columns: Columns;
  isSelectable: boolean;
  isPinchable: boolean;
}

export interface GridGestures {
  gesture: ComposedGesture;
  /** The list must not scroll under a pinch or a drag. */
  isActive: boolean;
}

/** Long press and drag to select, and pinch to change the density. */
export function useGridGestures(
  scroller: Scroller,
  selection: Selection,
  { columns, isSelectable, isPinchable }: GestureOptions,
): GridGestures {
  const [dragSelection] = useState(() => createDragSelection(scroller, selection));
  const [isDragging, setIsDragging] = useState(false);
  const [isPinching, setIsPinching] = useState(false);
  const lastStepScale = useSharedValue(1);

  const drag = Gesture.Pan()
    .enabled(isSelectable)
    .runOnJS(true)
    .maxPointers(1)
    .activateAfterLongPress(LONG_PRESS_MS)
    .onStart(({ x, y }) => setIsDragging(dragSelection.start({ x, y })))
    .onUpdate(({ x, y }) => dragSelection.move({ x, y }))
    .onEnd(() => {
      dragSelection.end();
      setIsDragging(false);
    });

  function addColumns(difference: number): void {
    const count = columns.count + difference;
    if (count < columns.range.min || count > columns.range.max) return;
    playHaptic('selection');
    columns.setCount(count);
  }

  const pinch = Gesture.Pinch()
    .enabled(isPinchable)
    // A list that started to scroll under two fingers would cancel the pinch before it activates.
    .onTouchesDown(({ numberOfTouches }) => scheduleOnRN(setIsPinching, numberOfTouches > 1))
    .onStart(({ scale }) => lastStepScale.set(scale))
    .onUpdate(({ scale }) => {
      const factor = scale / lastStepScale.get();
      if (factor < PINCH_STEP && factor > 1 / PINCH_STEP) return;
      lastStepScale.set(scale);
      scheduleOnRN(addColumns, factor > 1 ? -1 : 1);
    })
    .onFinalize(() => scheduleOnRN(setIsPinching, false));

  return { gesture: Gesture.Race(drag, pinch), isActive: isDragging || isPinching };
}
