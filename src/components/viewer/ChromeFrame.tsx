import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue, withTiming } from 'react-native-reanimated';

import { motion, spacing } from '@/theme';
import { viewerColors } from '@/theme/viewerColors';
import { clamp } from '@/utils/clamp';

import type { PageImage } from './geometry';
import { TOP_BAR_HEIGHT, type ViewerLayout } from './useViewerLayout';
import { readImageRect, type ViewerMotion } from './viewerMotion';

const { feedback: FADE_TIMING } = motion;
/** In dp: how far a swipe down goes until the bars have faded. */
const DRAG_FADE_DISTANCE = 60;
/** In dp: how far the image reaches under the top bar until its scrim is fully there. */
const SCRIM_FADE_DISTANCE = 12;

export interface ChromeFrameProps {
  isVisible: boolean;
  values: ViewerMotion;
  image: PageImage;
  insets: ViewerLayout['chromeInsets'];
}

interface ChromeContent {
  topBar: ReactNode;
  isBottomCovered?: boolean;
  /** Stacked above the bottom edge. */
  children: ReactNode;
}

/** Lays the controls out over the image. Touches between them pass through. */
export function ChromeFrame({
  isVisible,
  values,
  image,
  insets,
  topBar,
  isBottomCovered = false,
  children,
}: ChromeFrameProps & ChromeContent): ReactElement {
  const barBottom = insets.top + TOP_BAR_HEIGHT;
  const visibility = useDerivedValue(() => {
    'worklet';
    return withTiming(isVisible ? 1 : 0, FADE_TIMING);
  });
  const fadeStyle = useAnimatedStyle(() => {
    'worklet';
    const dragFade = 1 - clamp(values.dragY.get() / DRAG_FADE_DISTANCE, 0, 1);
    return { opacity: visibility.get() * values.openProgress.get() * dragFade };
  });
  const scrimStyle = useAnimatedStyle(() => {
    'worklet';
    const overlap = barBottom - readImageRect(values, image).y;
    return { opacity: clamp(overlap / SCRIM_FADE_DISTANCE, 0, 1) };
  });

  return (
    <Animated.View
      testID="viewer-controls"
      aria-hidden={!isVisible}
      pointerEvents={isVisible ? 'box-none' : 'none'}
      style={[StyleSheet.absoluteFill, fadeStyle]}
    >
      <Animated.View
        pointerEvents="none"
        style={[styles.scrim, { height: barBottom }, scrimStyle]}
      />
      <View pointerEvents="box-none" style={[styles.frame, insets]}>
        {topBar}
        <View aria-hidden={isBottomCovered} pointerEvents="box-none" style={styles.bottom}>
          {children}
        </View>
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  scrim: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    backgroundColor: viewerColors.barScrim,
  },
  frame: { position: 'absolute' },
  bottom: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
  },
});
