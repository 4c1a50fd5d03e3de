import { useLayoutEffect } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';

export interface RowDrag {
  /** Null while no row is dragged. */
  state: SharedValue<{ fromIndex: number; toIndex: number; offsetY: number } | null>;
  reset: () => void;
}

/** The drag that the rows of one list share. A dropped row stays put until `orderKey` changes. */
export function useRowDrag(orderKey: string): RowDrag {
  const state: RowDrag['state'] = useSharedValue<RowDrag['state']['value']>(null);
  useLayoutEffect(() => state.set(null), [state, orderKey]);
  return { state, reset: () => state.set(null) };
}
