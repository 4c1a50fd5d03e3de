import { layout } from '@/theme/metrics';
import { clamp } from '@/utils/clamp';

export interface ColumnRange {
  min: number;
  max: number;
  /** The count before the user changes the density. */
  standard: number;
}

const PHONE_COLUMNS = { min: 2, max: 3, minTileWidth: 100 };
const TABLET_COLUMNS = { min: 4, max: 7, minTileWidth: 128 };

/** `contentWidth` is the width that the tiles and the gaps between them share. */
export function getColumnRange(contentWidth: number, isTabletLayout: boolean): ColumnRange {
  const { min, max, minTileWidth } = isTabletLayout ? TABLET_COLUMNS : PHONE_COLUMNS;
  const fittingCount = Math.floor(
    (contentWidth + layout.tileGap) / (minTileWidth + layout.tileGap),
  );
  return { min, max, standard: clamp(fittingCount, min, max) };
}
