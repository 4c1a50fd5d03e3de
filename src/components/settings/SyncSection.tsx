import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useLastSyncMessage, useSyncSummary } from '@/components/status/useSyncSummary';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';

import { SyncNowButton } from './SyncNowButton';
import { useUnsyncedCount } from './useUnsyncedCount';

export function SyncSection(): ReactElement {
  const { t } = useTranslation();
  const { icon, message } = useSyncSummary();
  const lastSyncMessage = useLastSyncMessage();
  const unsyncedCount = useUnsyncedCount();
  return (
    <Section title={t('settings.sync.title')}>
      <Card>
        <Row
          icon={icon}
          label={message}
          description={message === lastSyncMessage ? undefined : lastSyncMessage}
          trailing={<SyncNowButton />}
        />
        <Row
          hasChevron
          icon="swap-vertical"
          label={t('settings.changes.row')}
          count={unsyncedCount}
          onPress={() => router.push('/settings/changes')}
        />
      </Card>
    </Section>
  );
}
