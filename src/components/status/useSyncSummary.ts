import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { IconName } from '@/components/ui/Icon';
import { useIsOffline } from '@/stores/connectivityStore';
import { useReadOnlyReason, useSessionStore } from '@/stores/sessionStore';

import { useHasLasted } from './useHasLasted';

const MINUTE_MS = 60_000;
/** A sync that ends sooner does not change the status line. */
const SYNCING_DELAY_MS = 600;

export interface SyncSummary {
  icon: IconName;
  message: string;
  /** From 0 to 1 during a first sync. */
  progress?: number;
}

function useCurrentTime(): number {
  const [time, setTime] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setTime(Date.now()), MINUTE_MS / 2);
    return () => clearInterval(timer);
  }, []);
  return time;
}

/** Returns a phrase such as "Synced 5 minutes ago", which stays current. */
export function useLastSyncMessage(): string {
  const { t } = useTranslation();
  const lastSyncAt = useSessionStore((state) => state.syncStatus?.lastSyncAt);
  const currentTime = useCurrentTime();
  if (!lastSyncAt) return t('home.sync.never');
  if (currentTime - Date.parse(lastSyncAt) < MINUTE_MS) return t('home.sync.justNow');
  return t('home.sync.ago', { duration: formatDistanceStrict(lastSyncAt, currentTime) });
}

export function useSyncSummary(): SyncSummary {
  const { t } = useTranslation();
  const status = useSessionStore((state) => state.syncStatus);
  const readOnlyReason = useReadOnlyReason();
  const isOffline = useIsOffline();
  const isSyncing = useHasLasted(status?.phase === 'syncing', SYNCING_DELAY_MS);
  const lastSyncMessage = useLastSyncMessage();

  if (!status) return { icon: 'sparkles-outline', message: t('home.sync.sample') };
  if (readOnlyReason) return { icon: 'lock-closed-outline', message: t('home.sync.signedOut') };
  if (isOffline) return { icon: 'cloud-offline-outline', message: t('home.sync.offline') };
  if (status.errorCode === 'deviceStorageFull' || status.errorCode === 'serverStorageFull') {
    return { icon: 'alert-circle-outline', message: t(`home.sync.${status.errorCode}`) };
  }
  if (status.errorCode) return { icon: 'alert-circle-outline', message: t('home.sync.retrying') };
  if (status.firstSyncProgress) {
    const { receivedCount, totalCount } = status.firstSyncProgress;
    const message = t('home.sync.progress', { receivedCount, totalCount });
    return { icon: 'cloud-download-outline', message, progress: receivedCount / totalCount };
  }
  if (isSyncing) return { icon: 'sync-outline', message: t('home.sync.syncing') };
  return { icon: 'cloud-done-outline', message: lastSyncMessage };
}
