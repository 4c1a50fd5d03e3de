import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { LEADING_TILE_RADIUS, LEADING_TILE_SIZE } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import { useDisclosure } from '@/components/ui/useDisclosure';
import { createStylesHook, spacing } from '@/theme';

import { DesktopInstructionsSheet } from './DesktopInstructionsSheet';

const STEPS = ['install', 'sync', 'account'] as const;

export function SetupSteps(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const instructions = useDisclosure();
  return (
    <View style={styles.steps}>
      {STEPS.map((step, index) => (
        <View key={step} style={styles.step}>
          <View style={styles.number}>
            <Text variant="mono" color="accent" allowFontScaling={false}>
              {index + 1}
            </Text>
          </View>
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

const useStyles = createStylesHook((palette) => ({
  steps: { gap: spacing.md },
  step: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  number: {
    width: LEADING_TILE_SIZE,
    height: LEADING_TILE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: LEADING_TILE_RADIUS,
    backgroundColor: palette.surfaceRaised,
  },
  texts: { flex: 1 },
  how: { marginLeft: -spacing.md, marginVertical: -spacing.xs },
}));
