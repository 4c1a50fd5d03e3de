import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { imageOverlayColors, radius } from '@/theme';

/** Marks the center of its parent, the cover of a video link. */
export function PlayMark({ size }: { size: number }): ReactElement {
  return (
    <View aria-hidden pointerEvents="none" style={styles.container}>
      {/* A triangle looks centered only when it is shifted toward its tip. */}
      <View style={[styles.circle, { width: size, height: size, paddingLeft: size * 0.06 }]}>
        <Ionicons name="play" size={size * 0.46} color={imageOverlayColors.foreground} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: imageOverlayColors.background,
  },
});
