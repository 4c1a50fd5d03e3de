import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { imageOverlayColors, radius, spacing } from '@/theme';
import { clamp } from '@/utils/clamp';

import type { PageImage } from './geometry';
import { readImageRect, type ViewerMotion } from './viewerMotion';

const THUMB_WIDTH = 6;
const THUMB_HEIGHT = 44;
const MARGIN = spacing.xs;

interface ScrollIndicatorProps {
  values: ViewerMotion;
  image: PageImage;
}

/** Shows how far a tall image has been scrolled. It hides while the page itself moves. */
export function ScrollIndicator({ values, image }: ScrollIndicatorProps): ReactElement {
  const positionStyle = useAnimatedStyle(() => {
    'worklet';
    const rect = readImageRect(values, image);
    const bounds = values.bounds.get();
    const overflow = rect.height - bounds.height;
    const fraction = overflow > 0 ? clamp((bounds.y - rect.y) / overflow, 0, 1) : 0;
    const right = Math.min(rect.x + rect.width, bounds.x + bounds.width);
    const isAtRest =
      values.pagePosition.get() === image.slot &&
      values.dragY.get() === 0 &&
      values.openProgress.get() === 1;
    return {
      opacity: isAtRest && overflow > 0 ? 1 : 0,
      transform: [
        { translateX: right - THUMB_WIDTH - MARGIN },
        { translateY: bounds.y + MARGIN + fraction * (bounds.height - THUMB_HEIGHT - 2 * MARGIN) },
      ],
    };
  });
  return <Animated.View style={[styles.thumb, positionStyle]} />;
}

const styles = StyleSheet.create({
  thumb: {
    position: 'absolute',
    top: 0,
    left: 0,
    width: THUMB_WIDTH,
    height: THUMB_HEIGHT,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: imageOverlayColors.foreground,
    backgroundColor: imageOverlayColors.background,
    pointerEvents: 'none',
  },
});
