import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { layout, spacing } from '@/theme';

/** A horizontally scrolling row that runs through its parent's gutters to the screen's edges. */
export function Rail({ children }: { children: ReactNode }): ReactElement {
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.rail}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  rail: { flexGrow: 0, marginHorizontal: -layout.gutter },
  content: { gap: spacing.sm, paddingHorizontal: layout.gutter },
});
