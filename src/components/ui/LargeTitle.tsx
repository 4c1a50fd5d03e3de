import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';

import { Text } from './Text';

interface LargeTitleProps {
  title: string;
  /** The line below the title: a string, or a component such as the sync status. */
  subtitle?: ReactNode;
}

/** The first item of scrolling content. `HeaderBar` takes the title over as it scrolls away. */
export function LargeTitle({ title, subtitle }: LargeTitleProps): ReactElement {
  return (
    <View style={styles.container}>
      <Text role="heading" variant="largeTitle" numberOfLines={2}>
        {title}
      </Text>
      {typeof subtitle === 'string' ? (
        <Text variant="label" color="textMuted">
          {subtitle}
        </Text>
      ) : (
        subtitle
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingBottom: spacing.md },
});
