import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { LeadingTile } from '@/components/ui/LeadingTile';
import { Text } from '@/components/ui/Text';
import { useDisclosure } from '@/components/ui/useDisclosure';
import { spacing } from '@/theme';

import { DesktopInstructionsSheet } from './DesktopInstructionsSheet';

const STEPS = ['install', 'sync', 'account'] as const;

export function SetupSteps(): ReactElement {
  const { t } = useTranslation();
  const instructions = useDisclosure();
  return (
    <View style={styles.steps}>
      {STEPS.map((step, index) => (
        <View key={step} style={styles.step}>
          <LeadingTile>
            <Text variant="mono" color="accent" allowFontScaling={false}>
              {index + 1}
            </Text>
          </LeadingTile>
          <View style={styles.texts}>
            <Text variant="bodyStrong">{t(`setup.steps.${step}.title`)}</Text>
            <Text variant="label" color="textMuted">
              {t(`setup.steps.${step}.description`)}
            </Text>
          </View>
          {step === 'install' && (
            <Button
              variant="plain"
              size="compact"
              label={t('setup.desktop.how')}
              aria-label={t('setup.desktop.open')}
              onPress={instructions.open}
              style={styles.how}
            />
          )}
        </View>
      ))}
      <DesktopInstructionsSheet {...instructions.control} />
    </View>
  );
}

const styles = StyleSheet.create({
  steps: { gap: spacing.md },
  step: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
  how: { marginLeft: -spacing.md, marginVertical: -spacing.xs },
});
