import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { openSearch } from '@/navigation/routes';
import { spacing } from '@/theme';

import { FilterableListScreen } from '../FilterableListScreen';
import { SavedSearchRow } from './SavedSearchRow';
import { useSavedSearches } from '../useSavedSearches';
import { useSavedSearchMenu } from './useSavedSearchMenu';
import { useSearchDescriptions } from '../useSearchDescriptions';

/** Lists every saved search, to open, change, rename or delete it. */
export function SavedSearchesScreen(): ReactElement {
  const { t } = useTranslation();
  const searches = useSavedSearches();
  const { describeSearch } = useSearchDescriptions();
  const { openMenu, sheets } = useSavedSearchMenu();
  return (
    <>
      <FilterableListScreen
        title={t('search.saved.title')}
        subtitle={t('search.saved.count', { count: searches?.length ?? 0 })}
        entries={searches}
        getKey={(search) => search.id}
        renderRow={(search) => (
          <View style={styles.row}>
            <View style={styles.search}>
              <SavedSearchRow search={search} description={describeSearch(search.captureQuery)} />
            </View>
            <IconButton
              icon="ellipsis-horizontal"
              color="textMuted"
              label={t('search.saved.options', { name: search.name })}
              onPress={() => openMenu(search)}
            />
          </View>
        )}
        filterLabel={t('search.saved.filter')}
        noMatchMessage={t('search.saved.noMatch')}
        emptyState={
          <EmptyState
            icon="bookmark-outline"
            title={t('search.saved.emptyTitle')}
            message={t('search.saved.emptyMessage')}
          >
            <Button label={t('search.saved.start')} onPress={() => openSearch()} />
          </EmptyState>
        }
      />
      {sheets}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.xs },
  search: { flex: 1 },
});
