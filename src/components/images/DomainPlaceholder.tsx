import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getMonogramColor } from '@/components/ui/Monogram';
import { Text } from '@/components/ui/Text';
import { imageOverlayColors, spacing } from '@/theme';

/** Fills its parent in place of the cover of a link that has none. */
export function DomainPlaceholder({ domain }: { domain: string }): ReactElement {
  return (
    <View aria-hidden style={[styles.container, { backgroundColor: getMonogramColor(domain) }]}>
      <Text variant="largeTitle" allowFontScaling={false} style={styles.text}>
        {[...domain][0]?.toUpperCase()}
      </Text>
      <Text variant="label" numberOfLines={1} style={styles.text}>
        {domain}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.sm,
  },
  text: { maxWidth: '100%', color: imageOverlayColors.foreground },
});
