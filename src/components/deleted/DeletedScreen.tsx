import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { HeaderBar } from '@/components/ui/HeaderBar';
import { LargeTitle } from '@/components/ui/LargeTitle';
import { goBack, openSignIn } from '@/navigation/routes';
import { useContentInsets } from '@/navigation/useContentInsets';
import { useSidebar } from '@/navigation/useSidebar';
import { layout, spacing, usePalette } from '@/theme';

import { DeletedRow } from './DeletedRow';
import { useDeletedCaptures, type DeletedCaptures } from './useDeletedCaptures';

const ICONS_BY_REASON = {
  empty: 'trash-outline',
  offline: 'cloud-offline-outline',
  failed: 'alert-circle-outline',
  signedOut: 'lock-closed-outline',
} as const;

export function DeletedScreen(): ReactElement {
  const { t } = useTranslation();
  const insets = useContentInsets();
  const sidebar = useSidebar();
  const scrollOffset = useSharedValue(0);
  const { captures, emptyReason, loadMore, reload } = useDeletedCaptures();
  const title = t('home.recentlyDeleted');
  const heading = <LargeTitle title={title} subtitle={t('details.deleted.subtitle')} />;

  return (
    <View style={styles.screen}>
      <HeaderBar
        title={title}
        scrollOffset={scrollOffset}
        onBack={sidebar.isVisible ? undefined : goBack}
        maxContentWidth={layout.maxContentWidth}
      />
      <View style={[styles.content, { paddingRight: insets.right }]}>
        <FlashList
          data={captures}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => <DeletedRow capture={item} />}
          ListHeaderComponent={heading}
          ListEmptyComponent={<EmptyList emptyReason={emptyReason} reload={reload} />}
          maintainVisibleContentPosition={{ disabled: true }}
          onEndReached={loadMore}
          onScroll={({ nativeEvent }) => scrollOffset.set(nativeEvent.contentOffset.y)}
          contentContainerStyle={{
            paddingHorizontal: layout.gutter,
            paddingBottom: insets.bottom + spacing.xxl,
          }}
        />
      </View>
    </View>
  );
}

function EmptyList({
  emptyReason,
  reload,
}: Pick<DeletedCaptures, 'emptyReason' | 'reload'>): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const { height } = useWindowDimensions();
  return (
    <View style={[styles.empty, { minHeight: height / 2 }]}>
      {emptyReason === 'loading' ? (
        <ActivityIndicator aria-label={t('common.loading')} color={palette.textMuted} />
      ) : (
        <EmptyState
          icon={ICONS_BY_REASON[emptyReason]}
          title={t(`details.deleted.${emptyReason}.title`)}
          message={t(`details.deleted.${emptyReason}.message`)}
        >
          {emptyReason === 'failed' && <Button label={t('common.retry')} onPress={reload} />}
          {emptyReason === 'signedOut' && (
            <Button label={t('common.signIn')} onPress={openSignIn} />
          )}
        </EmptyState>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flex: 1, width: '100%', maxWidth: layout.maxContentWidth, alignSelf: 'center' },
  empty: { justifyContent: 'center' },
});
