import type { ReactElement, RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextInput } from 'react-native';
import { useDebouncedCallback } from 'use-debounce';

import { Chip } from '@/components/ui/Chip';
import { SearchField } from '@/components/ui/SearchField';
import type { Collection } from '@/library/collections';
import { MAX_SEARCH_TEXT_LENGTH } from '@/library/inputRules';
import { useContentInsets } from '@/navigation/useContentInsets';
import { useWindowLayout } from '@/navigation/useWindowLayout';
import {
  applySearchInputText,
  refineSearch,
  setSearchInputText,
  useSearchStore,
} from '@/stores/searchStore';
import { spacing } from '@/theme';

import { SwatchRow } from './colors/SwatchRow';
import { useSearchDescriptions } from './useSearchDescriptions';
import { useSideMargins } from './useSideMargins';

/** The first keystroke searches at once. Those that follow within this time share one search. */
const DEBOUNCE_MS = 100;
const MAX_DEBOUNCE_MS = 250;

interface SearchHeaderProps {
  inputRef: RefObject<TextInput | null>;
  onSubmit: () => void;
  onStartEyedropper: () => void;
}

export function SearchHeader({
  inputRef,
  onSubmit,
  onStartEyedropper,
}: SearchHeaderProps): ReactElement {
  const insets = useContentInsets();
  const { paddingLeft, paddingRight } = useSideMargins();
  // A phone in landscape has no height for two rows.
  const isOneRow = useWindowLayout().navigationKind === 'rail';
  return (
    <View style={[isOneRow ? styles.row : styles.column, { paddingTop: insets.top + spacing.md }]}>
      <View style={[isOneRow ? styles.half : { paddingRight }, { paddingLeft }]}>
        <QueryField inputRef={inputRef} onSubmit={onSubmit} />
      </View>
      <View style={isOneRow && styles.half}>
        <SwatchRow
          onStartEyedropper={onStartEyedropper}
          paddingLeft={isOneRow ? spacing.xs + 1 : paddingLeft}
          paddingRight={paddingRight}
        />
      </View>
    </View>
  );
}

function QueryField({
  inputRef,
  onSubmit,
}: Pick<SearchHeaderProps, 'inputRef' | 'onSubmit'>): ReactElement {
  const { t } = useTranslation();
  const inputText = useSearchStore((state) => state.inputText);
  const collection = useSearchStore((state) => state.query.collection);
  const applyInputText = useDebouncedCallback(applySearchInputText, DEBOUNCE_MS, {
    leading: true,
    maxWait: MAX_DEBOUNCE_MS,
  });
  const isScoped = collection !== 'all';

  return (
    <SearchField
      ref={inputRef}
      testID="search-input"
      label={t('search.field')}
      placeholder={t(isScoped ? 'search.scopedPlaceholder' : 'search.placeholder')}
      icon={isScoped ? undefined : 'search'}
      leading={isScoped && <ScopeChip collection={collection} />}
      maxLength={MAX_SEARCH_TEXT_LENGTH}
      value={inputText}
      onChangeText={(text) => {
        setSearchInputText(text);
        applyInputText();
        // The clear button starts the next search.
        if (text === '') inputRef.current?.focus();
      }}
      onSubmitEditing={() => {
        refineSearch();
        onSubmit();
      }}
    />
  );
}

function ScopeChip({ collection }: { collection: Collection }): ReactElement {
  const { t } = useTranslation();
  const name = useSearchDescriptions().describeScope(collection);
  return (
    <View style={styles.scope}>
      <Chip
        variant="selected"
        label={name}
        aria-label={t('search.removeScope', { name })}
        trailingIcon="close"
        onPress={() => refineSearch({ collection: 'all' })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  column: { gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  half: { flex: 1 },
  scope: { maxWidth: '55%', marginLeft: -spacing.sm },
});
