import { useContentInsets } from '@/navigation/useContentInsets';
import { useWindowLayout } from '@/navigation/useWindowLayout';
import { setPreferences, usePreferencesStore } from '@/stores/preferencesStore';
import { layout, spacing } from '@/theme';
import { clamp } from '@/utils/clamp';

import { getColumnRange, type ColumnRange } from './layout/columns';

export interface Columns {
  /** The distances from the sides of the grid to its tiles. */
  paddingLeft: number;
  paddingRight: number;
  contentWidth: number;
  range: ColumnRange;
  count: number;
  /** Stores `count`, limited to `range`, as the density of every grid. */
  setCount: (count: number) => void;
}

export function useColumns(gridWidth: number): Columns {
  const { isTabletLayout } = useWindowLayout();
  const insets = useContentInsets();
  const columnOffset = usePreferencesStore((state) => state.gridColumnOffset);
  const gutter = isTabletLayout ? spacing.xl : layout.gutter;
  const paddingLeft = gutter + insets.left;
  const paddingRight = gutter + insets.right;
  const contentWidth = gridWidth - paddingLeft - paddingRight;
  const range = getColumnRange(contentWidth, isTabletLayout);
  return {
    paddingLeft,
    paddingRight,
    contentWidth,
    range,
    count: clamp(range.standard + columnOffset, range.min, range.max),
    setCount: (count) =>
      setPreferences({ gridColumnOffset: clamp(count, range.min, range.max) - range.standard }),
  };
}
