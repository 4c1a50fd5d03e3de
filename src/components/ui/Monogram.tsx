import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { imageOverlayColors, monogramColors } from '@/theme';

import { LEADING_TILE_RADIUS, LEADING_TILE_SIZE } from './IconTile';
import { Text } from './Text';

/** Returns the same color for `name` on every device. */
export function getMonogramColor(name: string): string {
  const hash = [...name].reduce((sum, character) => (sum * 31 + character.charCodeAt(0)) % 9973, 0);
  return monogramColors[hash % monogramColors.length] as string;
}

/** Stands for a site without a request for its favicon. */
export function Monogram({ name }: { name: string }): ReactElement {
  return (
    <View aria-hidden style={[styles.tile, { backgroundColor: getMonogramColor(name) }]}>
      <Text variant="bodyStrong" allowFontScaling={false} style={styles.letter}>
        {[...name][0]?.toUpperCase()}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: LEADING_TILE_SIZE,
    height: LEADING_TILE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: LEADING_TILE_RADIUS,
  },
  letter: { color: imageOverlayColors.foreground },
});
