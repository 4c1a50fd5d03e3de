import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import type { Size } from '@/utils/geometry';

/** Returns a view's size and its `onLayout`. A view that is hidden keeps the size that it had. */
export function useMeasuredSize(): [Size, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState({ width: 0, height: 0 });
  return [
    size,
    ({ nativeEvent: { layout } }) => {
      if (layout.width > 0) setSize({ width: layout.width, height: layout.height });
    },
  ];
}
