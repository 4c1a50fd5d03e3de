import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { LargeTitle } from '@/components/ui/LargeTitle';
import { useContentInsets } from '@/navigation/useContentInsets';
import { spacing } from '@/theme';

interface TabletHeaderProps {
  title: string;
  subtitle: string;
  onBack?: () => void;
  /** Controls beside the title. */
  children: ReactNode;
}

/** A tablet has the height to keep its large title, with the actions beside it. */
export function TabletHeader({
  title,
  subtitle,
  onBack,
  children,
}: TabletHeaderProps): ReactElement {
  const { t } = useTranslation();
  const insets = useContentInsets();
  return (
    <View style={[styles.header, { marginTop: insets.top, marginRight: insets.right }]}>
      {onBack && (
        <IconButton
          icon="chevron-back"
          label={t('common.back')}
          onPress={onBack}
          style={styles.back}
        />
      )}
      <View style={styles.title}>
        <LargeTitle title={title} subtitle={subtitle} />
      </View>
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Where the actions do not fit beside the title, they move to a second row together.
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingTop: spacing.md,
    paddingHorizontal: spacing.xl,
  },
  back: { marginLeft: -14 },
  title: { flexGrow: 1, flexBasis: 160 },
  actions: {
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'flex-start',
    gap: spacing.sm,
    paddingBottom: spacing.md,
  },
});
