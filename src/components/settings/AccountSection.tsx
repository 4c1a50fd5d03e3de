import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DesktopInstructionsSheet } from '@/components/setup/DesktopInstructionsSheet';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { useDisclosure } from '@/components/ui/useDisclosure';
import { openSignIn } from '@/navigation/routes';
import { useReadOnlyReason, useSessionStore } from '@/stores/sessionStore';

export function AccountSection(): ReactElement {
  const { t } = useTranslation();
  const account = useSessionStore((state) => state.account);
  const isSignedOut = useReadOnlyReason() === 'signedOut';
  const instructions = useDisclosure();
  return (
    <>
      <Card>
        {account && <Row icon="person" label={account.email} description={account.serverUrl} />}
        {isSignedOut ? (
          <Row hasChevron icon="log-in-outline" label={t('common.signIn')} onPress={openSignIn} />
        ) : (
          <Row
            hasChevron
            icon="phone-portrait-outline"
            label={t('settings.account.devices')}
            onPress={() => router.push('/settings/devices')}
          />
        )}
        <Row
          hasChevron
          icon="laptop-outline"
          label={t('settings.account.desktop')}
          onPress={instructions.open}
        />
      </Card>
      <DesktopInstructionsSheet {...instructions.control} />
    </>
  );
}
