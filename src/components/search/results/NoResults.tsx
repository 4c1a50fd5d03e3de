import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { createCaptureQuery, type CaptureQuery } from '@/library/collections';
import { listBroaderSearches, type BroaderSearch } from '@/library/queries/broaderSearches';
import { getLibraryCounts } from '@/library/queries/facets';
import { useLibraryQuery } from '@/stores/libraryQuery';
import { refineSearch, startSearch } from '@/stores/searchStore';
import { spacing } from '@/theme';

const FILTER_ICONS = {
  scope: 'expand-outline',
  colors: 'color-palette-outline',
  word: 'backspace-outline',
} as const;

function getMessageKey({ text, colors }: CaptureQuery): 'respell' | 'recolor' | 'empty' {
  if (text.trim() !== '') return 'respell';
  return colors.length > 0 ? 'recolor' : 'empty';
}

/** Offers only the broader searches that have results, each with its count. */
export function NoResults({ query }: { query: CaptureQuery }): ReactElement | null {
  const { t } = useTranslation();
  const advice = useLibraryQuery({
    key: ['noResultsAdvice', query],
    read: async (database) => ({
      broaderSearches: await listBroaderSearches(database, query),
      pendingCount: (await getLibraryCounts(database)).pending,
    }),
    keepsPreviousData: true,
  }).data;
  if (!advice) return null;

  const { broaderSearches, pendingCount } = advice;
  const messageKey = broaderSearches.length > 0 ? 'broaden' : getMessageKey(query);

  function describeOffer(search: BroaderSearch): string {
    if (search.removedFilter === 'word') return t('search.noResults.word', { word: search.word });
    return search.removedFilter === 'scope'
      ? t('search.noResults.scope')
      : t('search.noResults.colors', { count: query.colors.length });
  }

  return (
    // The offers stay near the top, above the keyboard.
    <View style={styles.content}>
      <View style={styles.message}>
        <EmptyState
          icon="search"
          title={t('search.noResults.title')}
          message={t(`search.noResults.${messageKey}`)}
        />
      </View>
      {broaderSearches.length > 0 ? (
        <Card>
          {broaderSearches.map((search) => (
            <Row
              key={describeOffer(search)}
              icon={FILTER_ICONS[search.removedFilter]}
              label={describeOffer(search)}
              count={search.captureCount}
              hasChevron
              onPress={() => refineSearch(search.query)}
            />
          ))}
        </Card>
      ) : (
        <Button
          variant="secondary"
          label={t('search.noResults.clear')}
          onPress={() => startSearch(createCaptureQuery())}
          style={styles.clearButton}
        />
      )}
      {pendingCount > 0 && query.text.trim() !== '' && (
        <Notice
          icon="hourglass-outline"
          message={t('search.noResults.pending', { count: pendingCount })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { width: '100%', maxWidth: 420, alignSelf: 'center', gap: spacing.md },
  message: { marginVertical: -spacing.md },
  clearButton: { alignSelf: 'center', marginBottom: spacing.md },
});
