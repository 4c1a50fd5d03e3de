import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui/Chip';
import { useIsOffline } from '@/stores/connectivityStore';
import { useSessionStore } from '@/stores/sessionStore';

import { useHasLasted } from './useHasLasted';

/** An edit that syncs at once should not flash the badge. */
const APPEARANCE_DELAY_MS = 700;

export function openChanges(): void {
  router.navigate('/settings/changes', { withAnchor: true });
}

interface SyncBadgeProps {
  /** Shows only the icon and the count. */
  isCompact?: boolean;
  /** Lets an overlay close itself before it calls `navigate`. */
  onOpen?: (navigate: () => void) => void;
}

/** Shows how many changes have not reached the server, and opens their list. */
export function SyncBadge({ isCompact = false, onOpen }: SyncBadgeProps): ReactElement | null {
  const { t } = useTranslation();
  const waitingCount = useSessionStore((state) => state.syncStatus?.waitingCount ?? 0);
  const failedCount = useSessionStore((state) => state.syncStatus?.failedCount ?? 0);
  const isOffline = useIsOffline();
  const isWaiting = useHasLasted(waitingCount > 0, APPEARANCE_DELAY_MS);
  const handlePress = onOpen ? () => onOpen(openChanges) : openChanges;
  const waitingLabel = t('home.sync.waiting', { count: waitingCount });
  const failedLabel = t('home.sync.failed', { count: failedCount });

  if (isWaiting) {
    return (
      <Chip
        icon={isOffline ? 'cloud-offline-outline' : 'cloud-upload-outline'}
        label={isCompact ? t('common.number', { value: waitingCount }) : waitingLabel}
        aria-label={waitingLabel}
        onPress={handlePress}
      />
    );
  }
  if (failedCount === 0) return null;
  return (
    <Chip
      icon="alert-circle"
      label={isCompact ? t('common.number', { value: failedCount }) : failedLabel}
      aria-label={failedLabel}
      onPress={handlePress}
    />
  );
}
