import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { FLOATING_BAR_HEIGHT, FloatingBar } from '@/components/ui/FloatingBar';
import { useContentInsets } from '@/navigation/useContentInsets';
import { spacing } from '@/theme';

/** The height above the safe area that content leaves free for a `BottomBar`. */
export const BOTTOM_BAR_CLEARANCE = FLOATING_BAR_HEIGHT + 2 * spacing.md;

/** A floating bar, centered at the bottom of its parent. */
export function BottomBar({ style, ...props }: ViewProps): ReactElement {
  const { left, right, bottom } = useContentInsets();
  return (
    <View pointerEvents="box-none" style={[styles.host, { left, right, bottom }]}>
      <FloatingBar style={[styles.bar, style]} {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  host: { position: 'absolute', alignItems: 'center', padding: spacing.md },
  bar: { width: '100%', maxWidth: 440 },
});
