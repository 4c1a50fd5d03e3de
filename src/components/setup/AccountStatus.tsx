import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import type { IconName } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { syncNow } from '@/stores/sessionActions';
import { useSessionStore, type SessionState } from '@/stores/sessionStore';
import { showToast } from '@/stores/toastStore';

const ICON_BY_STATUS = {
  notSignedIn: 'cloud-offline-outline',
  signedOut: 'lock-closed-outline',
  restricted: 'ban-outline',
  unreachable: 'cloud-offline-outline',
  checking: 'sync-outline',
  noLibrary: 'cloud-outline',
} satisfies Record<string, IconName>;

function selectStatus({ account, refusal, syncStatus }: SessionState): keyof typeof ICON_BY_STATUS {
  if (!account) return 'notSignedIn';
  if (refusal) return refusal === 'restricted' ? 'restricted' : 'signedOut';
  if (syncStatus?.errorCode) return 'unreachable';
  return syncStatus?.accountStatus === 'available' ? 'noLibrary' : 'checking';
}

export function AccountStatus(): ReactElement {
  const { t } = useTranslation();
  const account = useSessionStore((state) => state.account);
  const status = useSessionStore(selectStatus);
  const check = useMutation({ mutationFn: syncNow });
  const detail =
    status === 'notSignedIn'
      ? undefined
      : t(`setup.statusDetail.${status}`, {
          email: account?.email ?? '',
          server: account?.serverUrl ?? '',
        });

  return (
    <Notice icon={ICON_BY_STATUS[status]} message={t(`setup.status.${status}`)} detail={detail}>
      <Button
        variant="plain"
        size="compact"
        label={t('setup.checkAgain')}
        isBusy={check.isPending}
        onPress={() => (account ? check.mutate() : showToast({ message: t('setup.signInFirst') }))}
      />
    </Notice>
  );
}
