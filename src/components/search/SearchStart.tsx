import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import type { NamedCount } from '@/library/queries/facets';
import { listRecentSearches } from '@/library/recentSearches';
import type { SuggestionKind } from '@/library/searchSuggestions';
import { useContentInsets } from '@/navigation/useContentInsets';
import { useSidebar } from '@/navigation/useSidebar';
import { useLibraryQuery } from '@/stores/libraryQuery';
import { refineSearch, useSearchStore } from '@/stores/searchStore';
import { spacing } from '@/theme';
import { swatches } from '@/theme/swatches';

import { RecentSearches } from './RecentSearches';
import { SavedSearchesSection } from './SavedSearchesSection';
import { SOURCE_ICONS } from './sourceIcons';
import { useSearchVocabulary } from './useSearchVocabulary';
import { useSideMargins } from './useSideMargins';

const MAX_CHIP_COUNTS: Record<SuggestionKind, number> = { descriptor: 10, tag: 10, site: 6 };

/** What Search offers before anything is typed. */
export function SearchStart(): ReactElement | null {
  const { t } = useTranslation();
  const insets = useContentInsets();
  const sideMargins = useSideMargins();
  const sidebar = useSidebar();
  const scope = useSearchStore((state) => state.query.collection);
  const vocabulary = useSearchVocabulary();
  const recentQueries = useLibraryQuery({
    key: ['recentSearches'],
    read: listRecentSearches,
    topics: ['recentSearches'],
  }).data;
  if (!vocabulary || !recentQueries) return null;

  // Color words are the swatches' job.
  const moods = vocabulary.descriptor.filter(({ name }) => !Object.hasOwn(swatches, name));
  // A saved search or a site brings its own scope, which would replace the one just chosen.
  const isUnscoped = scope === 'all';
  const scopedRecentQueries = recentQueries.filter(
    ({ collection }) => isUnscoped || collection === scope,
  );

  return (
    <ScrollView
      automaticallyAdjustKeyboardInsets
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[sideMargins, { paddingBottom: insets.bottom + spacing.xl }]}
    >
      {scopedRecentQueries.length > 0 && <RecentSearches queries={scopedRecentQueries} />}
      {isUnscoped && !sidebar.isVisible && <SavedSearchesSection variant="home" />}
      <ChipSection title={t('search.start.descriptors')} kind="descriptor" entries={moods} />
      <ChipSection title={t('search.start.tags')} kind="tag" entries={vocabulary.tag} />
      {isUnscoped && (
        <ChipSection title={t('search.sites.title')} kind="site" entries={vocabulary.site} />
      )}
      <Text variant="label" color="textSubtle" style={styles.hint}>
        {t('search.start.hint')}
      </Text>
    </ScrollView>
  );
}

interface ChipSectionProps {
  title: string;
  kind: SuggestionKind;
  entries: NamedCount[];
}

function ChipSection({ title, kind, entries }: ChipSectionProps): ReactElement | null {
  if (entries.length === 0) return null;

  function searchFor(name: string): void {
    Keyboard.dismiss();
    refineSearch(kind === 'site' ? { collection: `site:${name}` } : { text: name });
  }

  return (
    <Section title={title}>
      <View style={styles.chips}>
        {entries.slice(0, MAX_CHIP_COUNTS[kind]).map(({ name }) => (
          <Chip
            key={name}
            label={name}
            icon={kind === 'descriptor' ? undefined : SOURCE_ICONS[kind]}
            onPress={() => searchFor(name)}
          />
        ))}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  hint: { paddingTop: spacing.xl },
});
