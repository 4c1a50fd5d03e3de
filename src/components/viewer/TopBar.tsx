import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SampleLabel } from '@/components/status/SampleLabel';
import { Text } from '@/components/ui/Text';
import { layout, spacing } from '@/theme';

import { TOP_BAR_HEIGHT } from './useViewerLayout';

export interface TopBarProps {
  title: string;
  subtitle: ReactNode;
  leading: ReactNode;
  /** Starts the title beside `leading`, where more than two buttons would push it off center. */
  isTitleLeading?: boolean;
  children?: ReactNode;
}

/** Room for two buttons on each side keeps the title centered. */
const SIDE_WIDTH = 2 * layout.touchTarget;

export function TopBar({
  title,
  subtitle,
  leading,
  isTitleLeading = false,
  children,
}: TopBarProps): ReactElement {
  return (
    <View style={styles.bar}>
      <View style={!isTitleLeading && styles.side}>{leading}</View>
      <View style={[styles.titles, isTitleLeading && styles.leadingTitles]}>
        <Text role="heading" variant="button" numberOfLines={1} maxFontSizeMultiplier={1.3}>
          {title}
        </Text>
        <View style={styles.subtitle}>
          <SampleLabel />
          {subtitle}
        </View>
      </View>
      <View style={[styles.side, styles.trailing]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    height: TOP_BAR_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
  },
  side: { minWidth: SIDE_WIDTH, flexDirection: 'row' },
  trailing: { justifyContent: 'flex-end' },
  titles: { flex: 1, alignItems: 'center' },
  leadingTitles: { alignItems: 'flex-start', paddingHorizontal: spacing.sm },
  subtitle: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
