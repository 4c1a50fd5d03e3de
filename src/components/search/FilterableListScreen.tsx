import { FlashList } from '@shopify/flash-list';
import { useDeferredValue, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';

import { HeaderBar } from '@/components/ui/HeaderBar';
import { LargeTitle } from '@/components/ui/LargeTitle';
import { SearchField } from '@/components/ui/SearchField';
import { Text } from '@/components/ui/Text';
import { goBack } from '@/navigation/routes';
import { useContentInsets } from '@/navigation/useContentInsets';
import { filterByName } from '@/search/suggestions';
import { createStylesHook, layout, radius, spacing } from '@/theme';

interface FilterableListScreenProps<Entry> {
  title: string;
  subtitle: string;
  /** Undefined while loading. */
  entries: readonly Entry[] | undefined;
  getKey: (entry: Entry) => string;
  renderRow: (entry: Entry) => ReactElement;
  filterLabel: string;
  noMatchMessage: string;
  emptyState: ReactElement;
}

/** A virtualized list of named entries, drawn as one card under a filter field. */
export function FilterableListScreen<Entry extends { name: string }>({
  title,
  subtitle,
  entries,
  getKey,
  renderRow,
  filterLabel,
  noMatchMessage,
  emptyState,
}: FilterableListScreenProps<Entry>): ReactElement {
  const styles = useStyles();
  const insets = useContentInsets();
  const scrollOffset = useSharedValue(0);
  const [filterText, setFilterText] = useState('');
  const matchingEntries = filterByName(entries ?? [], useDeferredValue(filterText));

  const header = (
    <View style={styles.header}>
      <LargeTitle title={title} subtitle={entries && subtitle} />
      {entries?.length !== 0 && (
        <SearchField label={filterLabel} value={filterText} onChangeText={setFilterText} />
      )}
    </View>
  );
  const noMatch = entries && <Text color="textMuted">{noMatchMessage}</Text>;

  return (
    <View style={styles.screen}>
      <HeaderBar
        maxContentWidth={layout.maxContentWidth}
        title={title}
        scrollOffset={scrollOffset}
        onBack={goBack}
      />
      <View style={[styles.list, { paddingRight: insets.right }]}>
        <FlashList
          data={matchingEntries}
          keyExtractor={getKey}
          renderItem={({ item, index }) => (
            <View
              style={[
                styles.row,
                index === 0 && styles.firstRow,
                index === matchingEntries.length - 1 && styles.lastRow,
              ]}
            >
              {renderRow(item)}
            </View>
          )}
          ListHeaderComponent={header}
          ListEmptyComponent={entries?.length === 0 ? emptyState : noMatch}
          // Anchoring to the first visible row would scroll the field away while filtering.
          maintainVisibleContentPosition={{ disabled: true }}
          automaticallyAdjustKeyboardInsets
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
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

const useStyles = createStylesHook((palette) => ({
  screen: { flex: 1 },
  list: { flex: 1, width: '100%', maxWidth: layout.maxContentWidth, alignSelf: 'center' },
  header: { paddingBottom: spacing.md },
  row: {
    overflow: 'hidden',
    borderWidth: StyleSheet.hairlineWidth,
    borderTopWidth: 0,
    borderColor: palette.border,
    backgroundColor: palette.surface,
  },
  firstRow: {
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  lastRow: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
}));
