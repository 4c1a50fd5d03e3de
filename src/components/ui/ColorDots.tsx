import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStylesHook, radius } from '@/theme';

/** The colors of a search, as overlapping dots. */
export function ColorDots({ colors }: { colors: readonly string[] }): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.dots}>
      {colors.map((color, index) => (
        <View
          key={index}
          style={[styles.dot, index > 0 && styles.overlap, { backgroundColor: color }]}
        />
      ))}
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  dots: { flexDirection: 'row' },
  dot: {
    width: 15,
    height: 15,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: palette.borderStrong,
  },
  overlap: { marginLeft: -7 },
}));
