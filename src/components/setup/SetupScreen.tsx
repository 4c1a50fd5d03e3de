import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { Text } from '@/components/ui/Text';
import { useWindowLayout } from '@/navigation/useWindowLayout';
import { spacing } from '@/theme';

import { AccentGlow } from './AccentGlow';
import { AccountStatus } from './AccountStatus';
import { FannedCaptures } from './FannedCaptures';
import { SetupActions } from './SetupActions';
import { SetupSteps } from './SetupSteps';

export function SetupScreen(): ReactElement {
  const { t } = useTranslation();
  const { width, height } = useWindowDimensions();
  const { isLandscape, isTabletLayout } = useWindowLayout();
  const illustrationHeight = isLandscape ? width * 0.22 : Math.min(height * 0.22, width * 0.48);

  return (
    <View style={styles.fill}>
      <AccentGlow />
      <SafeAreaView style={styles.fill}>
        <ScrollView
          contentContainerStyle={[styles.content, isLandscape && styles.landscapeContent]}
        >
          <FannedCaptures height={illustrationHeight} />
          <View style={styles.guide}>
            <View style={styles.titles}>
              <Text
                role="heading"
                variant="largeTitle"
                style={!isTabletLayout && styles.phoneHeadline}
              >
                {t('setup.headline')}
              </Text>
              <Text color="textMuted">{t('setup.tagline')}</Text>
            </View>
            <SetupSteps />
            <AccountStatus />
            <SetupActions />
          </View>
        </ScrollView>
      </SafeAreaView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxl,
    padding: spacing.xl,
  },
  landscapeContent: { flexDirection: 'row', justifyContent: 'space-evenly' },
  guide: { flexShrink: 1, width: '100%', maxWidth: 420, gap: 20 },
  titles: { gap: spacing.xs },
  phoneHeadline: { fontSize: 30, lineHeight: 36 },
});
