import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { Text } from '@/components/ui/Text';
import { useWindowLayout } from '@/navigation/useWindowLayout';
import { useReadOnlyReason } from '@/stores/sessionStore';
import { spacing } from '@/theme';

import { AccentGlow } from './AccentGlow';
import { AccountStatus } from './AccountStatus';
import { FannedCaptures } from './FannedCaptures';
import { SetupActions } from './SetupActions';
import { SetupSteps } from './SetupSteps';

/** In a shorter window or with larger text, the illustration would push the steps out of view. */
const MIN_ILLUSTRATED_HEIGHT = 700;

export function SetupScreen(): ReactElement {
  const Layout = LAYOUT_BY_NAVIGATION_KIND[useWindowLayout().navigationKind];
  return (
    <View style={styles.fill}>
      <AccentGlow />
      <SafeAreaView style={styles.fill}>
        <Layout />
      </SafeAreaView>
    </View>
  );
}

const LAYOUT_BY_NAVIGATION_KIND = {
  tabs: PhoneLayout,
  rail: LandscapePhoneLayout,
  sidebar: TabletLayout,
};

/** The actions stay in view while the guide scrolls. */
function PhoneLayout(): ReactElement {
  const { height, fontScale } = useWindowDimensions();
  const hasIllustration = height / fontScale >= MIN_ILLUSTRATED_HEIGHT;
  // A signed-out account has a longer status and a third action.
  const illustrationHeight = height * (useReadOnlyReason() === 'signedOut' ? 0.12 : 0.2);
  return (
    <>
      <ScrollView contentContainerStyle={styles.content}>
        {hasIllustration && <FannedCaptures height={illustrationHeight} />}
        <Guide />
      </ScrollView>
      <View style={styles.footer}>
        <SetupActions />
      </View>
    </>
  );
}

function LandscapePhoneLayout(): ReactElement {
  const { height } = useWindowDimensions();
  return (
    <View style={styles.columns}>
      <ScrollView style={styles.guideColumn} contentContainerStyle={styles.content}>
        <Guide />
      </ScrollView>
      <View style={styles.actionColumn}>
        <View style={styles.illustration}>
          <FannedCaptures height={height * 0.35} />
        </View>
        <SetupActions />
      </View>
    </View>
  );
}

function TabletLayout(): ReactElement {
  const { width, height } = useWindowDimensions();
  const { isLandscape } = useWindowLayout();
  return (
    <ScrollView contentContainerStyle={[styles.content, isLandscape && styles.landscapeContent]}>
      <FannedCaptures height={Math.max(width, height) * 0.22} />
      <Guide>
        <SetupActions />
      </Guide>
    </ScrollView>
  );
}

function Guide({ children }: { children?: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const { isTabletLayout } = useWindowLayout();
  return (
    <View style={styles.guide}>
      <View style={styles.titles}>
        <Text role="heading" variant="largeTitle" style={!isTabletLayout && styles.phoneHeadline}>
          {t('setup.headline')}
        </Text>
        <Text color="textMuted">{t('setup.tagline')}</Text>
      </View>
      <SetupSteps />
      <AccountStatus />
      {children}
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
  footer: { paddingHorizontal: spacing.xl, paddingTop: spacing.sm, paddingBottom: spacing.lg },
  columns: { flex: 1, flexDirection: 'row' },
  guideColumn: { flex: 1 },
  actionColumn: {
    width: '42%',
    justifyContent: 'center',
    gap: spacing.lg,
    paddingRight: spacing.xl,
  },
  illustration: { alignItems: 'center' },
  guide: { flexShrink: 1, width: '100%', maxWidth: 420, gap: 20 },
  titles: { gap: spacing.xs },
  phoneHeadline: { fontSize: 30, lineHeight: 36 },
});
