import { useEffect } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnUI } from 'react-native-worklets';

import type { Drag } from '@/canvas/drag';
import { toItemFrame, type ItemFrame } from '@/canvas/geometry';

export interface DragValues {
  /** Follows the finger during a drag, and the selection at other times. */
  selectedItem: SharedValue<ItemFrame | null>;
  drag: SharedValue<Drag | null>;
}

export function useDragValues(selectedEntry: ItemFrame | null): DragValues {
  const selectedItem = useSharedValue<ItemFrame | null>(null);
  const drag = useSharedValue<Drag | null>(null);

  useEffect(() => {
    const item = selectedEntry && toItemFrame(selectedEntry);
    scheduleOnUI(() => {
      'worklet';
      if (drag.get() === null) selectedItem.set(item);
    });
  }, [selectedEntry, selectedItem, drag]);

  return { selectedItem, drag };
}
