import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { ColorDots } from '@/components/ui/ColorDots';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { CaptureQuery } from '@/library/collections';
import { listSuggestions } from '@/library/searchSuggestions';
import { useWindowLayout } from '@/navigation/useWindowLayout';
import { refineSearch, useSearchStore } from '@/stores/searchStore';
import { createStylesHook, layout, radius, spacing } from '@/theme';

import { SaveSearchButton } from '../saved/SaveSearchButton';
import { SOURCE_ICONS } from '../sourceIcons';
import { useSearchVocabulary } from '../useSearchVocabulary';
import { useSideMargins } from '../useSideMargins';

interface ResultsBarProps {
  /** The query whose results are on screen. */
  query: CaptureQuery;
  resultCount: number;
}

/** Suggestions share this row with the count, so that the results never shift while typing. */
export function ResultsBar({ query, resultCount }: ResultsBarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const sideMargins = useSideMargins();
  const isNarrow = useWindowLayout().navigationKind === 'tabs';
  const vocabulary = useSearchVocabulary();
  const isTyping = useSearchStore((state) => state.isTyping);
  const suggestions = isTyping && vocabulary ? listSuggestions(vocabulary, query) : [];
  const isCompact = isNarrow && suggestions.length > 0;

  return (
    <View style={[styles.bar, sideMargins]}>
      <Text
        testID="result-count"
        role="status"
        aria-live="polite"
        variant="label"
        color="textMuted"
        style={styles.count}
      >
        {t('common.captureCount', { count: resultCount })}
      </Text>
      {query.colors.length > 0 && (
        <Touchable
          aria-label={t('search.colors.clear')}
          onPress={() => refineSearch({ colors: [] })}
          style={styles.colors}
        >
          <ColorDots colors={query.colors} />
          <Icon name="close" size={14} />
        </Touchable>
      )}
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        style={styles.suggestions}
        contentContainerStyle={styles.suggestionsContent}
      >
        {suggestions.map(({ kind, name, query: { collection, text } }) => (
          <Chip
            key={`${kind}:${name}`}
            icon={SOURCE_ICONS[kind]}
            label={name}
            aria-label={t('search.sourceLabel', {
              source: t(`search.sources.${kind}`),
              text: name,
            })}
            onPress={() => refineSearch({ collection, text })}
          />
        ))}
      </ScrollView>
      {suggestions.length > 0 && <View style={[styles.divider, !isCompact && styles.dividerGap]} />}
      <View style={styles.saveButton}>
        <SaveSearchButton isIconOnly={isCompact} />
      </View>
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  bar: {
    minHeight: layout.touchTarget + spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    paddingBottom: spacing.xs,
  },
  count: { flexShrink: 0 },
  colors: {
    minWidth: layout.touchTarget,
    minHeight: layout.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingLeft: spacing.sm,
    borderRadius: radius.button,
  },
  suggestions: { flex: 1, flexBasis: 0, marginLeft: spacing.md },
  suggestionsContent: { alignItems: 'center', gap: spacing.sm, paddingRight: spacing.sm },
  divider: { width: StyleSheet.hairlineWidth, height: 36, backgroundColor: palette.borderStrong },
  dividerGap: { marginRight: spacing.sm },
  saveButton: { flexShrink: 1 },
}));
