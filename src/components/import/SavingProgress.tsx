import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import type { ImportProgress } from '@/stores/importStore';
import { spacing } from '@/theme';

export function SavingProgress({ completedCount, totalCount }: ImportProgress): ReactElement {
  const { t } = useTranslation();
  const position = Math.min(completedCount + 1, totalCount);
  const label = t('imports.saving', { position, total: totalCount });
  return (
    <View style={styles.progress}>
      <Text aria-hidden variant="chip">
        {label}
      </Text>
      <ProgressBar label={label} fraction={(completedCount + 0.5) / totalCount} />
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { gap: spacing.sm },
});
