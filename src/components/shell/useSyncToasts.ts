import { useEffect } from 'react';

import { describeCause } from '@/components/settings/describeChange';
import { openChanges } from '@/components/status/SyncBadge';
import { i18n } from '@/i18n';
import { dismissViewer } from '@/navigation/routes';
import { useOpenLibrary } from '@/stores/sessionStore';
import { showToast } from '@/stores/toastStore';
import type { SyncEvent } from '@/sync/types';

function getEventMessage(event: SyncEvent): string | null {
  switch (event.type) {
    case 'changesFailed':
      return i18n.t('home.sync.changesFailed', {
        count: event.changes.length,
        cause: describeCause(event.changes[0]?.cause ?? null),
      });
    case 'changesReplaced':
      return i18n.t('home.sync.changesReplaced', { count: event.changes.length });
    case 'recordsUnreadable':
      return i18n.t('settings.changes.unreadable', { count: event.recordCount });
    case 'serverRestored':
      return i18n.t('home.sync.serverRestored');
    case 'diagnostic':
      return null;
  }
}

function reviewChanges(): void {
  dismissViewer();
  openChanges();
}

/** Tells the user about each sync outcome that may need their decision. */
export function useSyncToasts(): void {
  const { connection } = useOpenLibrary();
  useEffect(
    () =>
      connection?.syncEngine.subscribeToEvents((event) => {
        const message = getEventMessage(event);
        if (message === null) return;
        const tone = event.type === 'changesFailed' ? 'error' : 'neutral';
        showToast({
          message,
          tone,
          action: { label: i18n.t('home.sync.review'), onPress: reviewChanges },
        });
      }),
    [connection],
  );
}
