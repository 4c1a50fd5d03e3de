import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SyncStatusLine } from '@/components/status/SyncStatusLine';
import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { goBack } from '@/navigation/routes';
import { useOpenLibrary, useSessionStore } from '@/stores/sessionStore';

import { ChangeSection } from './ChangeSection';
import { SyncNowButton } from './SyncNowButton';
import { useUnsyncedCount } from './useUnsyncedCount';

const STATES = ['failed', 'replaced', 'queued'] as const;

export function ChangesScreen(): ReactElement {
  const { t } = useTranslation();
  const syncEngine = useOpenLibrary().connection?.syncEngine;
  const unsyncedCount = useUnsyncedCount();
  const unreadableCount = useSessionStore((state) => state.syncStatus?.unreadableCount ?? 0);
  return (
    <ScrollScreen
      title={t('settings.changes.title')}
      subtitle={<SyncStatusLine />}
      onBack={goBack}
      headerActions={<SyncNowButton />}
    >
      {unreadableCount > 0 && (
        <Notice
          icon="alert-circle-outline"
          message={t('settings.changes.unreadable', { count: unreadableCount })}
        />
      )}
      {syncEngine &&
        STATES.map((state) => <ChangeSection key={state} state={state} syncEngine={syncEngine} />)}
      {unsyncedCount + unreadableCount === 0 && (
        <EmptyState
          icon="cloud-done-outline"
          title={t('settings.changes.empty.title')}
          message={t('settings.changes.empty.message')}
        />
      )}
    </ScrollScreen>
  );
}
