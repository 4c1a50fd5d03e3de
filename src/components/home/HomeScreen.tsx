import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, StyleSheet, View } from 'react-native';

import { NewBoardButton } from '@/components/boards/NewBoardButton';
import { SyncBadge } from '@/components/status/SyncBadge';
import { SyncStatusLine } from '@/components/status/SyncStatusLine';
import { useSyncRefresh } from '@/components/status/useSyncRefresh';
import { ScrollScreen } from '@/components/ui/ScrollScreen';

import { HomeSections } from './HomeSections';

export function HomeScreen(): ReactElement {
  const { t } = useTranslation();
  const refreshProps = useSyncRefresh();
  return (
    <ScrollScreen
      title={t('common.tabs.library')}
      subtitle={
        <>
          <SyncStatusLine />
          <View style={styles.badge}>
            <SyncBadge />
          </View>
        </>
      }
      refreshControl={<RefreshControl {...refreshProps} />}
      headerActions={<NewBoardButton />}
    >
      <HomeSections variant="home" />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: 'flex-start' },
});
