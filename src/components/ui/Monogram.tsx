import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { imageOverlayColors, monogramColors } from '@/theme';

import { LeadingTile } from './LeadingTile';
import { Text } from './Text';

/** Returns the same color for `name` on every device. */
export function getMonogramColor(name: string): string {
  const hash = [...name].reduce((sum, character) => (sum * 31 + character.charCodeAt(0)) % 9973, 0);
  return monogramColors[hash % monogramColors.length] as string;
}

/** Stands for a site without a request for its favicon. */
export function Monogram({ name }: { name: string }): ReactElement {
  return (
    <LeadingTile aria-hidden style={{ backgroundColor: getMonogramColor(name) }}>
      <Text variant="bodyStrong" allowFontScaling={false} style={styles.letter}>
        {[...name][0]?.toUpperCase()}
      </Text>
    </LeadingTile>
  );
}

const styles = StyleSheet.create({
  letter: { color: imageOverlayColors.foreground },
});
