import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { useReadOnlyReason } from '@/stores/sessionStore';
import { createStylesHook, radius, spacing } from '@/theme';

/** Marks the sample library, and renders nothing in any other. */
export function SampleLabel(): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  if (useReadOnlyReason() !== 'sample') return null;
  return (
    <View style={styles.label}>
      <Text variant="label" color="onAccent">
        {t('common.sample')}
      </Text>
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  label: {
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radius.pill,
    backgroundColor: palette.accent,
  },
}));
