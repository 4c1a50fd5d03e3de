import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { explainFailure } from '@/components/status/runEdit';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Section } from '@/components/ui/Section';
import { useDisclosure } from '@/components/ui/useDisclosure';
import type { ChangeState } from '@/records/edits/localChanges';
import { useLibraryQuery } from '@/stores/libraryQuery';
import { useOpenLibrary } from '@/stores/sessionStore';
import { listChanges } from '@/sync/changeLists';
import type { SyncEngine } from '@/sync/engine';
import { spacing } from '@/theme';

import { ChangeRow } from './ChangeRow';

const MAX_SHOWN_COUNT = 50;

interface ChangeSectionProps {
  state: ChangeState;
  syncEngine: SyncEngine;
}

export function ChangeSection({ state, syncEngine }: ChangeSectionProps): ReactElement | null {
  const { t } = useTranslation();
  const { database } = useOpenLibrary();
  const confirmation = useDisclosure();
  const [discardedIds, setDiscardedIds] = useState<string[]>([]);
  const { data: changes = [] } = useLibraryQuery({
    key: ['changes', state],
    read: (reader) => listChanges(reader, state, MAX_SHOWN_COUNT + 1),
    topics: ['queue'],
  });
  if (changes.length === 0) return null;

  const listAllIds = async (): Promise<string[]> =>
    (await listChanges(database, state)).map(({ id }) => id);
  const retryChanges = (ids: string[]): void =>
    void syncEngine.retryChanges(ids).catch(explainFailure);

  function confirmDiscard(ids: string[]): void {
    setDiscardedIds(ids);
    confirmation.open();
  }

  return (
    <Section
      title={t(`settings.changes.${state}`)}
      footer={
        changes.length > MAX_SHOWN_COUNT
          ? t('settings.changes.more', { shownCount: MAX_SHOWN_COUNT })
          : undefined
      }
    >
      <Card>
        {changes.slice(0, MAX_SHOWN_COUNT).map((change) => (
          <ChangeRow
            key={change.id}
            change={change}
            onRetry={() => retryChanges([change.id])}
            onDiscard={() => confirmDiscard([change.id])}
          />
        ))}
      </Card>
      {state !== 'queued' && changes.length > 1 && (
        <View style={styles.bulkActions}>
          <Button
            variant="plain"
            size="compact"
            label={t('settings.changes.retryAll')}
            onPress={() => void listAllIds().then(retryChanges)}
          />
          <Button
            variant="plain"
            size="compact"
            label={t('settings.changes.discardAll')}
            onPress={() => void listAllIds().then(confirmDiscard)}
          />
        </View>
      )}
      <ConfirmSheet
        title={t('settings.changes.discardTitle', { count: discardedIds.length })}
        message={t('settings.changes.discardMessage')}
        confirmLabel={t('settings.changes.discard')}
        onConfirm={() => void syncEngine.discardChanges(discardedIds).catch(explainFailure)}
        {...confirmation.control}
      />
    </Section>
  );
}

const styles = StyleSheet.create({
  bulkActions: { flexDirection: 'row', justifyContent: 'flex-end', marginTop: spacing.xs },
});
