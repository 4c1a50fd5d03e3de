import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useLayoutEffect, useRef, type ReactElement } from 'react';
import { RefreshControl, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import type { SharedValue } from 'react-native-reanimated';

import { useSyncRefresh } from '@/components/status/useSyncRefresh';

import { BLOCK_HEIGHT, type Block, type GridLayout } from './layout/gridLayout';
import type { TileWindow } from './paging/readWindow';
import type { Scroller } from './scrolling/scroller';
import { BlockCell, renderBlock } from './tile/TileBlock';
import type { GridGestures } from './useGridGestures';

/** The part of `drawDistance` that FlashList keeps mounted behind the direction of scrolling. */
const TRAILING_DRAW_FRACTION = 0.6;

interface TileListProps {
  scroller: Scroller;
  window: TileWindow | null;
  layout: GridLayout;
  gestures: GridGestures;
  height: number;
  paddingLeft: number;
  paddingRight: number;
  paddingBottom: number;
  header?: ReactElement | null;
  /** Shown while `layout` has no tiles. */
  placeholder: ReactElement | null;
  scrollOffset?: SharedValue<number>;
}

const getBlockKey = (block: Block): string => block.key;

/** Draws the blocks of `layout` that are near the viewport, and reports to `scroller`. */
export function TileList({
  scroller,
  window,
  layout,
  gestures,
  height,
  paddingLeft,
  paddingRight,
  paddingBottom,
  header,
  placeholder,
  scrollOffset,
}: TileListProps): ReactElement {
  const containerRef = useRef<View>(null);
  const listRef = useRef<FlashListRef<Block>>(null);
  const syncRefresh = useSyncRefresh();

  useLayoutEffect(() => {
    const list = listRef.current;
    const container = containerRef.current;
    if (!list || !container || !window) return;
    scroller.setViewport({ list, container, window, layout, height, paddingLeft, paddingBottom });
  }, [scroller, window, layout, height, paddingLeft, paddingBottom]);

  // A block must stay mounted for as long as a tile that overflows from it is on screen.
  const maxTileHeight = Math.max(BLOCK_HEIGHT, ...layout.tiles.map((tile) => tile.height));
  const overflowHeight = layout.height - layout.blocks.length * BLOCK_HEIGHT;

  return (
    <GestureDetector gesture={gestures.gesture}>
      <View ref={containerRef} collapsable={false} style={styles.container}>
        <FlashList
          ref={listRef}
          testID="capture-grid"
          data={layout.blocks}
          keyExtractor={getBlockKey}
          renderItem={renderBlock}
          CellRendererComponent={BlockCell}
          drawDistance={Math.ceil(maxTileHeight / TRAILING_DRAW_FRACTION)}
          ListHeaderComponent={header}
          ListEmptyComponent={placeholder}
          contentContainerStyle={{
            flexGrow: 1,
            paddingLeft,
            paddingRight,
            paddingBottom: Math.max(0, overflowHeight + paddingBottom),
          }}
          refreshControl={<RefreshControl {...syncRefresh} />}
          scrollEnabled={!gestures.isActive}
          showsVerticalScrollIndicator={false}
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
          scrollEventThrottle={16}
          onScroll={({ nativeEvent }) => {
            scrollOffset?.set(nativeEvent.contentOffset.y);
            scroller.handleScroll();
          }}
        />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
});
