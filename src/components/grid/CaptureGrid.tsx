import {
  useCallback,
  useEffect,
  useEffectEvent,
  useLayoutEffect,
  useMemo,
  useState,
  type ReactElement,
} from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import type { CaptureQuery } from '@/library/collections';
import { openViewer } from '@/navigation/routes';
import { useContentInsets } from '@/navigation/useContentInsets';
import { MAX_FONT_SCALE, spacing, textVariants } from '@/theme';

import { BOTTOM_BAR_CLEARANCE } from './BottomBar';
import { activateGrid } from './gridRegistry';
import { GridSkeleton } from './GridSkeleton';
import { layOutGrid } from './layout/gridLayout';
import { countArrivals, getEndIndex } from './paging/readWindow';
import { MoreAboveButton } from './scrolling/MoreAboveButton';
import { Scrubber } from './scrolling/Scrubber';
import { useScroller } from './scrolling/useScroller';
import { createSelection, type Selection } from './selection/selection';
import { SelectionBar } from './selection/SelectionBar';
import { TileContext } from './tile/Tile';
import { TileList } from './TileList';
import type { TileParts } from './tileParts';
import { useColumns } from './useColumns';
import { useGridGestures } from './useGridGestures';
import { useMeasuredSize } from './useMeasuredSize';

/** A grid that is shorter than this many viewports needs no scrubber. */
const MIN_VIEWPORTS_FOR_SCRUBBER = 2;

interface CaptureGridProps extends TileParts {
  /** After a change, the previous results stay until the new ones have loaded. */
  query: CaptureQuery;
  /** Scrolls with the tiles. */
  header?: ReactElement | null;
  emptyState: ReactElement | null;
  /** Fixes the column count at the low end of its range. */
  hasLargeTiles?: boolean;
  /** Receives the list's offset. */
  scrollOffset?: SharedValue<number>;
  /** For a screen with selection controls of its own. */
  selection?: Selection;
  isSelectable?: boolean;
  /** Replaces opening the viewer. */
  onOpenCapture?: (captureId: string) => void;
  /** Called before the paint that first shows a query's results, or a new count of them. */
  onResultsShown?: (results: { query: CaptureQuery; resultCount: number }) => void;
}

/** The results of any query as masonry, with the scrubber, selection and bulk actions. */
export function CaptureGrid({
  query,
  header,
  emptyState,
  hasLargeTiles = false,
  scrollOffset,
  selection: screenSelection,
  isSelectable = true,
  onOpenCapture,
  onResultsShown,
  TileContent,
  TileCaption,
}: CaptureGridProps): ReactElement {
  const { t } = useTranslation();
  const [{ width, height }, handleLayout] = useMeasuredSize();
  const { scroller, window, hasFailed, reload } = useScroller(query);
  const [selection] = useState(() => screenSelection ?? createSelection());
  const columns = useColumns(width);
  const gestures = useGridGestures(scroller, selection, {
    columns,
    isSelectable,
    isPinchable: !hasLargeTiles,
  });

  const { paddingLeft, paddingRight, contentWidth } = columns;
  const paddingBottom = useContentInsets().bottom + BOTTOM_BAR_CLEARANCE;
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const captionHeight = TileCaption
    ? Math.ceil(textVariants.label.lineHeight * fontScale) + spacing.md
    : 0;
  const columnCount = hasLargeTiles ? columns.range.min : columns.count;
  const metrics = { contentWidth, columnCount, captionHeight };
  const layout = useMemo(() => {
    const hasNextPage = window !== null && getEndIndex(window) < window.resultCount;
    const pages = window && !hasFailed && contentWidth > 0 ? window.pages : [];
    return layOutGrid(pages, hasNextPage, { contentWidth, columnCount, captionHeight });
  }, [window, hasFailed, contentWidth, columnCount, captionHeight]);

  const displayedQuery = window?.query ?? query;
  const resultsKey = JSON.stringify({ ...displayedQuery, order: undefined });
  useEffect(() => selection.end(), [selection, resultsKey]);

  const reportResults = useEffectEvent(() => {
    if (window) onResultsShown?.({ query: window.query, resultCount: window.resultCount });
  });
  useLayoutEffect(() => reportResults(), [window?.query, window?.resultCount]);

  const openCapture = useCallback(
    (captureId: string) => {
      if (onOpenCapture) return onOpenCapture(captureId);
      activateGrid(scroller);
      openViewer(displayedQuery, captureId);
    },
    [scroller, onOpenCapture, displayedQuery],
  );
  const tileEnvironment = useMemo(
    () => ({
      query: displayedQuery,
      selection,
      isSelectable,
      captionHeight,
      openCapture,
      TileContent,
      TileCaption,
    }),
    [displayedQuery, selection, isSelectable, captionHeight, openCapture, TileContent, TileCaption],
  );

  const failureState = (
    <EmptyState
      icon="warning-outline"
      title={t('grid.failed.title')}
      message={t('grid.failed.message')}
    >
      <Button label={t('common.retry')} onPress={reload} />
    </EmptyState>
  );
  const placeholder = window ? emptyState : <GridSkeleton metrics={metrics} />;
  const arrivalCount = window ? countArrivals(window) : 0;

  return (
    <View testID="grid-frame" style={styles.fill} onLayout={handleLayout}>
      {width > 0 && (
        <TileContext value={tileEnvironment}>
          <TileList
            scroller={scroller}
            window={window}
            layout={layout}
            gestures={gestures}
            height={height}
            paddingLeft={paddingLeft}
            paddingRight={paddingRight}
            paddingBottom={paddingBottom}
            header={header}
            placeholder={hasFailed ? failureState : placeholder}
            scrollOffset={scrollOffset}
          />
        </TileContext>
      )}
      {layout.height > height * MIN_VIEWPORTS_FOR_SCRUBBER && (
        <Scrubber scroller={scroller} query={displayedQuery} height={height - paddingBottom} />
      )}
      {arrivalCount > 0 && (
        <MoreAboveButton count={arrivalCount} onPress={() => scroller.scrollToIndex(0)} />
      )}
      {window && isSelectable && <SelectionBar selection={selection} window={window} />}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
