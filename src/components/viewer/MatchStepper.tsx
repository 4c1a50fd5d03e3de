import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { FloatingBar } from '@/components/ui/FloatingBar';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { layout, spacing } from '@/theme';

interface MatchStepperProps {
  index: number;
  matchCount: number;
  onSelect: (index: number) => void;
}

/** Steps through the matching lines of one image, and wraps around at either end. */
export function MatchStepper({ index, matchCount, onSelect }: MatchStepperProps): ReactElement {
  const { t } = useTranslation();
  const stepMatch = (delta: number): void => onSelect((index + delta + matchCount) % matchCount);
  return (
    <FloatingBar style={styles.bar}>
      <Text aria-live="polite" variant="chip" style={styles.label}>
        {t('viewer.matchPosition', { position: index + 1, matchCount })}
      </Text>
      <IconButton
        icon="chevron-up"
        label={t('viewer.previousMatch')}
        onPress={() => stepMatch(-1)}
      />
      <IconButton icon="chevron-down" label={t('viewer.nextMatch')} onPress={() => stepMatch(1)} />
    </FloatingBar>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: layout.touchTarget },
  label: { paddingLeft: spacing.md, paddingRight: spacing.xs },
});
