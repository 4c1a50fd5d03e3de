import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue } from 'react-native-reanimated';

import { LineOutlines } from '@/components/images/LineOutlines';
import type { LineBox } from '@/search/textMatch';
import { radius, spacing } from '@/theme';
import { clamp } from '@/utils/clamp';
import type { Rect } from '@/utils/geometry';

import { getCenter, getFitWidth } from './geometry';
import { PageContent } from './PageContent';
import { getDraggedFrames, getTransitionFrames } from './transition';
import type { Page } from './usePager';
import { readImageRect, type ViewerMotion } from './viewerMotion';

export const PAGE_GAP = spacing.xl;
/** Next to the tile the image fades, to hand over to the tile's own badges and crop. */
const TILE_FADE_PROGRESS = 0.08;
const TILE_RADIUS = radius.tile;

interface ViewerPageProps {
  page: Page;
  isCurrent: boolean;
  values: ViewerMotion;
  window: Rect;
  activeBox: LineBox | undefined;
}

/** Positions one capture. Its content is laid out once, and only transformed from then on. */
export function ViewerPage({
  page,
  isCurrent,
  values,
  window,
  activeBox,
}: ViewerPageProps): ReactElement {
  const { image } = page;
  const width = getFitWidth(image, window);
  const height = (width * image.height) / image.width;

  const frames = useDerivedValue(() => {
    'worklet';
    const rect = readImageRect(values, image);
    const progress = values.openProgress.get();
    const drag = { x: values.dragX.get(), y: values.dragY.get() };
    // A constant clip spares the layout pass that each change of its size costs.
    if (!isCurrent || (progress === 1 && drag.y === 0)) return { image: rect, clip: window };
    const dragged = getDraggedFrames(rect, window, drag);
    const tile = values.tile.get();
    return tile ? getTransitionFrames(tile, dragged, progress) : dragged;
  });

  const clipStyle = useAnimatedStyle(() => {
    'worklet';
    const { clip } = frames.get();
    const progress = values.openProgress.get();
    const pageOffset = (image.slot - values.pagePosition.get()) * (window.width + PAGE_GAP);
    const hasTile = isCurrent && values.tile.get() !== null;
    return {
      width: clip.width,
      height: clip.height,
      borderRadius: hasTile ? TILE_RADIUS * (1 - progress) : 0,
      opacity: hasTile ? clamp(progress / TILE_FADE_PROGRESS, 0, 1) : progress,
      transform: [{ translateX: clip.x + pageOffset }, { translateY: clip.y }],
    };
  });

  const imageStyle = useAnimatedStyle(() => {
    'worklet';
    const { image: rect, clip } = frames.get();
    const center = getCenter(rect);
    return {
      transform: [
        { translateX: center.x - clip.x - width / 2 },
        { translateY: center.y - clip.y - height / 2 },
        { scale: rect.width / width },
      ],
    };
  });

  return (
    <Animated.View aria-hidden style={[styles.clip, clipStyle]}>
      <Animated.View
        testID={isCurrent ? 'viewer-image' : undefined}
        style={[styles.image, { width, height }, imageStyle]}
      >
        <PageContent page={page} isCurrent={isCurrent} values={values} width={width} />
        <LineOutlines boxes={page.lineBoxes} activeBox={activeBox} />
      </Animated.View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  clip: { position: 'absolute', top: 0, left: 0, overflow: 'hidden', pointerEvents: 'none' },
  image: { position: 'absolute', top: 0, left: 0 },
});
