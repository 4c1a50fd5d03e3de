import { useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';

import { usePalette } from '@/theme';

/** A faint gradient of the accent color from the top of the screen. */
export function AccentGlow(): ReactElement {
  const palette = usePalette();
  const gradientId = useId();
  return (
    <View aria-hidden style={styles.glow}>
      <Svg width="100%" height="100%">
        <Defs>
          <RadialGradient id={gradientId} cx="50%" cy="0%" r="75%" fx="50%" fy="0%">
            <Stop offset="0" stopColor={palette.accent} stopOpacity={palette.isDark ? 0.2 : 0.12} />
            <Stop offset="1" stopColor={palette.accent} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  glow: { position: 'absolute', top: 0, left: 0, right: 0, height: '70%', pointerEvents: 'none' },
});
