import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { explainFailure } from '@/components/status/runEdit';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import type { CaptureQuery } from '@/library/collections';
import { removeRecentSearches } from '@/library/recentSearches';
import { getSearchKey } from '@/library/searchQueries';
import { startSearch } from '@/stores/searchStore';
import { useOpenLibrary } from '@/stores/sessionStore';
import { spacing } from '@/theme';

import { SearchTile } from './SearchTile';
import { useSearchDescriptions } from './useSearchDescriptions';

export function RecentSearches({ queries }: { queries: CaptureQuery[] }): ReactElement {
  const { t } = useTranslation();
  const { database } = useOpenLibrary();
  const { describeSearch } = useSearchDescriptions();
  const removeQueries = (removedQueries: CaptureQuery[]): void =>
    void removeRecentSearches(database, removedQueries).catch(explainFailure);

  return (
    <Section
      title={t('search.start.recent')}
      action={{
        label: t('common.clear'),
        accessibilityLabel: t('search.start.clearRecent'),
        onPress: () => removeQueries(queries),
      }}
    >
      {queries.map((query) => (
        <View key={getSearchKey(query)} style={styles.row}>
          <View style={styles.search}>
            <Row
              variant="plain"
              label={describeSearch(query)}
              leading={<SearchTile colors={query.colors} icon="time-outline" />}
              onPress={() => {
                Keyboard.dismiss();
                startSearch(query);
              }}
            />
          </View>
          <IconButton
            icon="close"
            color="textSubtle"
            label={t('search.start.removeRecent', { name: describeSearch(query) })}
            onPress={() => removeQueries([query])}
          />
        </View>
      ))}
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', marginLeft: -spacing.sm, marginRight: -spacing.md },
  search: { flex: 1 },
});
