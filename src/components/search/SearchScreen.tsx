import { useIsFocused, useNavigation } from 'expo-router';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';

import { CaptureGrid } from '@/components/grid/CaptureGrid';
import type { CaptureQuery } from '@/library/collections';
import { recordRecentSearch } from '@/library/recentSearches';
import { hasSearchFilters } from '@/library/searchQueries';
import { useBackButton } from '@/navigation/useBackButton';
import { useWindowLayout } from '@/navigation/useWindowLayout';
import { getColorSearch } from '@/search/colorSearch';
import { useSearchStore } from '@/stores/searchStore';
import { useOpenLibrary } from '@/stores/sessionStore';

import { CaptureChooser } from './colors/CaptureChooser';
import { MatchCaption } from './results/MatchCaption';
import { MatchImage } from './results/MatchImage';
import { NoResults } from './results/NoResults';
import { ResultsBar } from './results/ResultsBar';
import { SearchHeader } from './SearchHeader';
import { SearchStart } from './SearchStart';
import { useActiveSavedSearch } from './useSavedSearches';
import { useSearchRequest } from './useSearchRequest';

interface ShownResults {
  query: CaptureQuery;
  resultCount: number;
}

export function SearchScreen(): ReactElement {
  const { database } = useOpenLibrary();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  // On a phone in landscape, a large tile would be taller than the window.
  const hasLargeTiles = useWindowLayout().navigationKind !== 'rail';
  const inputRef = useRef<TextInput>(null);
  const query = useSearchStore((state) => state.query);
  const isSaved = useActiveSavedSearch() !== undefined;
  const [shownResults, setShownResults] = useState<ShownResults | null>(null);
  // Tied to one query, so that opening another search from the sidebar closes the chooser.
  const [chooserQuery, setChooserQuery] = useState<CaptureQuery | null>(null);
  const isChoosingCapture = chooserQuery === query;
  useSearchRequest(inputRef);
  useBackButton(isChoosingCapture && isFocused, () => setChooserQuery(null));

  const isSearching = hasSearchFilters(query) || isSaved;
  if (!isSearching && shownResults) setShownResults(null);

  function recordSearch(): void {
    if (isSaved || !shownResults?.resultCount) return;
    // The history is a convenience: failing to extend it must not interrupt the user.
    recordRecentSearch(database, query).catch(() => undefined);
  }

  // Opening a result, or leaving the tab, ends a search just as the return key does.
  useEffect(() => navigation.addListener('blur', recordSearch));

  useEffect(() => {
    if (isFocused) void getColorSearch(database).loadIndex();
  }, [database, isFocused]);

  if (isChoosingCapture) return <CaptureChooser onClose={() => setChooserQuery(null)} />;

  return (
    <View style={styles.fill}>
      <SearchHeader
        inputRef={inputRef}
        onSubmit={recordSearch}
        onStartEyedropper={() => setChooserQuery(query)}
      />
      <View style={styles.fill}>
        {/* The start state stays until the first results have loaded behind it. */}
        {!shownResults && <SearchStart />}
        {isSearching && (
          <View style={[StyleSheet.absoluteFill, !shownResults && styles.hidden]}>
            {shownResults && <ResultsBar {...shownResults} />}
            <CaptureGrid
              query={query}
              hasLargeTiles={hasLargeTiles}
              TileContent={MatchImage}
              TileCaption={MatchCaption}
              emptyState={<NoResults query={shownResults?.query ?? query} />}
              onResultsShown={setShownResults}
            />
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  hidden: { opacity: 0, pointerEvents: 'none' },
});
