import { router, usePathname } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { NewBoardButton } from '@/components/boards/NewBoardButton';
import { useActiveSavedSearch } from '@/components/search/useSavedSearches';
import { SyncBadge } from '@/components/status/SyncBadge';
import { SyncStatusLine } from '@/components/status/SyncStatusLine';
import { useSyncRefresh } from '@/components/status/useSyncRefresh';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { openSearch } from '@/navigation/routes';
import { toggleSidebar, useSidebar } from '@/navigation/useSidebar';
import { createStylesHook, layout, radius, spacing } from '@/theme';

import { HomeSections } from './HomeSections';
import { useActiveCollection } from './useActiveCollection';

/** The library's home, beside the content on a tablet. */
export function Sidebar(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const pathname = usePathname();
  const activeCollection = useActiveCollection();
  const isSavedSearchActive = useActiveSavedSearch() !== undefined;
  const refreshProps = useSyncRefresh();
  const { isCollapsible } = useSidebar();

  return (
    <View
      role="navigation"
      style={[
        styles.sidebar,
        { paddingTop: insets.top, paddingBottom: insets.bottom, paddingLeft: insets.left },
      ]}
    >
      <View style={styles.header}>
        <Text
          role="heading"
          variant="title"
          numberOfLines={1}
          maxFontSizeMultiplier={1.2}
          style={styles.title}
        >
          {t('common.tabs.library')}
        </Text>
        <NewBoardButton />
        <IconButton
          variant="raised"
          icon="settings-outline"
          label={t('common.tabs.settings')}
          onPress={() => router.navigate('/settings')}
          style={pathname.startsWith('/settings') && styles.selected}
        />
        {isCollapsible && (
          <IconButton
            variant="raised"
            icon="chevron-back"
            label={t('common.hideSidebar')}
            onPress={toggleSidebar}
          />
        )}
      </View>
      <Touchable
        onPress={() => (isSavedSearchActive ? openSearch() : router.navigate('/search'))}
        style={[styles.search, pathname === '/search' && !isSavedSearchActive && styles.selected]}
      >
        <Icon name="search" />
        <Text variant="row" color="textMuted">
          {t('common.tabs.search')}
        </Text>
      </Touchable>
      <ScrollView
        refreshControl={<RefreshControl {...refreshProps} />}
        contentContainerStyle={styles.sections}
      >
        <HomeSections variant="sidebar" activeCollection={activeCollection} />
      </ScrollView>
      <View style={styles.footer}>
        <SyncBadge />
        <SyncStatusLine />
      </View>
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  sidebar: {
    width: layout.sidebarWidth,
    borderRightWidth: StyleSheet.hairlineWidth,
    borderColor: palette.border,
    backgroundColor: palette.surface,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    padding: spacing.md,
    paddingLeft: 20,
  },
  title: { flex: 1 },
  search: {
    minHeight: layout.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginHorizontal: spacing.md,
    marginBottom: spacing.sm,
    paddingHorizontal: 14,
    borderRadius: radius.button,
    backgroundColor: palette.surfaceRaised,
  },
  selected: { backgroundColor: palette.surfaceSelected },
  sections: { paddingHorizontal: spacing.md, paddingBottom: spacing.lg },
  footer: {
    gap: spacing.xs,
    paddingHorizontal: 20,
    paddingVertical: spacing.md,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: palette.border,
  },
}));
