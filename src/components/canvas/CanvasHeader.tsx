import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SyncBadge } from '@/components/status/SyncBadge';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { goBack } from '@/navigation/routes';
import { useContentInsets } from '@/navigation/useContentInsets';
import { useSidebar } from '@/navigation/useSidebar';
import { useWindowLayout } from '@/navigation/useWindowLayout';
import { layout, spacing } from '@/theme';

export const CANVAS_HEADER_HEIGHT = layout.touchTarget + 2 * spacing.md;

interface CanvasHeaderProps {
  title: string;
  /** Controls at the end of the bar. */
  children?: ReactNode;
}

/** Floats over the canvas. The sync badge has its own row, so that it never squeezes the title. */
export function CanvasHeader({ title, children }: CanvasHeaderProps): ReactElement {
  const { t } = useTranslation();
  const { top, left, right } = useContentInsets();
  const sidebar = useSidebar();
  const paddingHorizontal = useWindowLayout().isTabletLayout ? spacing.xl : layout.gutter;

  return (
    <View pointerEvents="box-none" style={[styles.header, { top, left, right, paddingHorizontal }]}>
      <View style={styles.row}>
        {!sidebar.isVisible && (
          <IconButton
            icon="chevron-back"
            label={t('common.back')}
            onPress={goBack}
            style={styles.back}
          />
        )}
        <Text role="heading" variant="heading" numberOfLines={1} style={styles.title}>
          {title}
        </Text>
        {children}
      </View>
      {!sidebar.isVisible && <SyncBadge />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { position: 'absolute', alignItems: 'flex-end', gap: spacing.xs, paddingTop: spacing.md },
  row: {
    alignSelf: 'stretch',
    minHeight: layout.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  back: { marginLeft: -14, marginRight: -spacing.sm },
  title: { flex: 1 },
});
