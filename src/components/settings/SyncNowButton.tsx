import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { syncNow } from '@/stores/sessionActions';
import { useReadOnlyReason } from '@/stores/sessionStore';

export function SyncNowButton(): ReactElement | null {
  const { t } = useTranslation();
  const sync = useMutation({ mutationFn: syncNow });
  if (useReadOnlyReason() !== null) return null;
  return (
    <Button
      variant="plain"
      size="compact"
      label={t('settings.sync.now')}
      isBusy={sync.isPending}
      onPress={() => sync.mutate()}
    />
  );
}
