import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useImportStore } from '@/stores/importStore';
import { createStylesHook, layout, radius, spacing } from '@/theme';

import { SavingProgress } from './SavingProgress';

/** Floats below the status bar while pasted or picked content is being saved. */
export function ImportProgressCard(): ReactElement | null {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const progress = useImportStore((state) => state.progress);
  if (!progress) return null;
  return (
    <View pointerEvents="none" style={[styles.host, { top: insets.top + spacing.sm }]}>
      <View style={styles.card}>
        <SavingProgress {...progress} />
      </View>
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  host: { position: 'absolute', left: layout.gutter, right: layout.gutter, alignItems: 'center' },
  card: {
    minWidth: 220,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.card,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: palette.borderStrong,
    backgroundColor: palette.surfaceRaised,
    boxShadow: palette.floatingShadow,
  },
}));
