import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStylesHook, radius } from '@/theme';

/** Offsets and sizes are fractions of the illustration's height. The last card is on top. */
const CARDS = [
  {
    source: require('@assets/setup/left.webp'),
    offsetX: -0.46,
    offsetY: 0.06,
    rotation: -13,
    size: 0.82,
  },
  {
    source: require('@assets/setup/right.webp'),
    offsetX: 0.46,
    offsetY: 0.06,
    rotation: 13,
    size: 0.82,
  },
  {
    source: require('@assets/setup/center.webp'),
    offsetX: 0,
    offsetY: -0.03,
    rotation: 0,
    size: 0.92,
  },
];
const CARD_ASPECT_RATIO = 0.72;

export function FannedCaptures({ height }: { height: number }): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.fan, { height, minWidth: height * 1.7 }]}>
      {CARDS.map(({ source, offsetX, offsetY, rotation, size }) => (
        <View
          key={rotation}
          style={[
            styles.card,
            {
              height: height * size,
              width: height * size * CARD_ASPECT_RATIO,
              transform: [
                { translateX: height * offsetX },
                { translateY: height * offsetY },
                { rotate: `${rotation}deg` },
              ],
            },
          ]}
        >
          <Image source={source} alt="" contentPosition="top" style={styles.image} />
        </View>
      ))}
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  fan: { alignItems: 'center', justifyContent: 'center' },
  card: { position: 'absolute', borderRadius: radius.card, boxShadow: palette.floatingShadow },
  image: { flex: 1, borderRadius: radius.card },
}));
