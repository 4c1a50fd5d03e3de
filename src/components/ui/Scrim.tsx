import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import Animated, { FadeIn, useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { motion, usePalette } from '@/theme';

/** Dims the screen behind an overlay. Screen readers use the overlay's Close button instead. */
export function Scrim({
  isVisible,
  onPress,
}: {
  isVisible: boolean;
  onPress: () => void;
}): ReactElement {
  const palette = usePalette();
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isVisible ? 1 : 0, motion.sheet),
  }));
  return (
    <Animated.View
      entering={FadeIn.duration(motion.sheet.duration)}
      style={StyleSheet.absoluteFill}
    >
      <Animated.View
        style={[StyleSheet.absoluteFill, { backgroundColor: palette.scrim }, fadeStyle]}
      />
      <Pressable
        aria-hidden
        accessible={false}
        tabIndex={-1}
        onPress={onPress}
        style={StyleSheet.absoluteFill}
      />
    </Animated.View>
  );
}
