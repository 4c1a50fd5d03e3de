import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SyncBadge } from '@/components/status/SyncBadge';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { goBack } from '@/navigation/routes';
import { useContentInsets } from '@/navigation/useContentInsets';
import { useSidebar } from '@/navigation/useSidebar';
import { useWindowLayout } from '@/navigation/useWindowLayout';
import { createStylesHook, layout, radius, spacing } from '@/theme';

export const CANVAS_HEADER_HEIGHT = layout.touchTarget + 2 * spacing.md;

/** Floats over the canvas. Each part has its own background, to stay legible above any image. */
export function CanvasHeader({
  title,
  children,
}: {
  title: string;
  children?: ReactNode;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top, left, right } = useContentInsets();
  const sidebar = useSidebar();
  const paddingHorizontal = useWindowLayout().isTabletLayout ? spacing.xl : spacing.md;

  return (
    <View pointerEvents="box-none" style={[styles.header, { top, left, right, paddingHorizontal }]}>
      <View pointerEvents="box-none" style={styles.row}>
        <View style={[styles.title, sidebar.isVisible && styles.titleBesideSidebar]}>
          {!sidebar.isVisible && (
            <IconButton icon="chevron-back" label={t('common.back')} onPress={goBack} />
          )}
          <Text role="heading" variant="heading" numberOfLines={1} style={styles.titleText}>
            {title}
          </Text>
        </View>
        <View pointerEvents="box-none" style={styles.actions}>
          {children}
        </View>
      </View>
      {!sidebar.isVisible && (
        <View pointerEvents="box-none" style={styles.badge}>
          <SyncBadge />
        </View>
      )}
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  header: { position: 'absolute', gap: spacing.xs, paddingTop: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: {
    flexShrink: 1,
    minHeight: layout.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: spacing.md,
    borderRadius: radius.button,
    backgroundColor: palette.background,
  },
  titleBesideSidebar: { marginLeft: -spacing.xs, paddingLeft: spacing.md },
  titleText: { flexShrink: 1 },
  actions: { marginLeft: 'auto', flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  badge: { alignItems: 'flex-end' },
}));
