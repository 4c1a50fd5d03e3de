import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { NameForm } from '@/components/ui/NameForm';
import { Sheet, type SheetControl } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import type { CaptureQuery } from '@/library/collections';
import type { CommandResult } from '@/library/commands/runner';
import { MAX_SAVED_SEARCH_NAME_LENGTH, savedSearchNameSchema } from '@/library/inputRules';
import { spacing } from '@/theme';

import { SearchTile } from '../SearchTile';
import { useSearchDescriptions } from '../useSearchDescriptions';

interface SearchNameSheetProps extends SheetControl {
  title: string;
  initialName: string;
  query: CaptureQuery;
  /** Resolves with null after a failure, which keeps the sheet open. */
  saveName: (name: string) => Promise<CommandResult | null>;
}

export function SearchNameSheet({
  initialName,
  query,
  saveName,
  ...sheet
}: SearchNameSheetProps): ReactElement {
  const { t } = useTranslation();
  const { describeSearch } = useSearchDescriptions();
  return (
    <Sheet {...sheet}>
      <NameForm
        label={t('search.saved.name')}
        initialName={initialName}
        schema={savedSearchNameSchema}
        maxLength={MAX_SAVED_SEARCH_NAME_LENGTH}
        submitLabel={t('common.save')}
        onSubmit={async (name) => {
          if (await saveName(name)) sheet.onClose();
        }}
      >
        <View style={styles.summary}>
          <SearchTile colors={query.colors} icon="search" />
          <Text color="textMuted" numberOfLines={2} style={styles.description}>
            {t('search.saved.summary', { description: describeSearch(query) })}
          </Text>
        </View>
      </NameForm>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  description: { flex: 1 },
});
