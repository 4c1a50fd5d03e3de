import { useMutation, useQuery } from '@tanstack/react-query';
import { formatDistanceToNowStrict } from 'date-fns/formatDistanceToNowStrict';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import type { DeviceSession } from '@/api/responses';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { EmptyState } from '@/components/ui/EmptyState';
import { Row } from '@/components/ui/Row';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { useDisclosure } from '@/components/ui/useDisclosure';
import { goBack } from '@/navigation/routes';
import { useOpenLibrary } from '@/stores/sessionStore';
import { showToast } from '@/stores/toastStore';
import { usePalette } from '@/theme';

export function DevicesScreen(): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const { instanceId, connection } = useOpenLibrary();
  const {
    data: sessions,
    isError,
    isPending,
    refetch,
  } = useQuery({
    queryKey: [instanceId, 'sessions'],
    queryFn: async () => (await connection?.api.listSessions()) ?? [],
  });

  return (
    <ScrollScreen
      title={t('settings.devices.title')}
      subtitle={t('settings.devices.subtitle')}
      onBack={goBack}
    >
      {isPending && (
        <ActivityIndicator aria-label={t('common.loading')} color={palette.textMuted} />
      )}
      {isError && (
        <EmptyState
          icon="cloud-offline-outline"
          title={t('settings.devices.unavailable.title')}
          message={t('settings.devices.unavailable.message')}
        >
          <Button variant="secondary" label={t('common.retry')} onPress={() => void refetch()} />
        </EmptyState>
      )}
      {sessions && !isError && (
        <Card>
          {sessions.map((session) => (
            <DeviceRow key={session.id} session={session} onRevoked={() => void refetch()} />
          ))}
        </Card>
      )}
    </ScrollScreen>
  );
}

function DeviceRow({
  session,
  onRevoked,
}: {
  session: DeviceSession;
  onRevoked: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const { connection } = useOpenLibrary();
  const confirmation = useDisclosure();
  const name = session.deviceName;
  const revocation = useMutation({
    mutationFn: async () => connection?.api.revokeSession(session.id),
    onSuccess() {
      showToast({ message: t('settings.devices.revoked', { name }) });
      onRevoked();
    },
    onError: () => showToast({ message: t('settings.devices.revokeFailed'), tone: 'error' }),
  });

  if (session.isCurrent)
    return <Row icon="checkmark-circle" label={name} description={t('settings.devices.current')} />;
  return (
    <>
      <Row
        icon="hardware-chip-outline"
        label={name}
        description={t('settings.devices.lastSeen', {
          time: formatDistanceToNowStrict(session.lastSeenAt, { addSuffix: true }),
        })}
        trailing={
          <Button
            variant="danger"
            size="compact"
            label={t('settings.devices.revoke')}
            aria-label={t('settings.devices.revokeLabel', { name })}
            isBusy={revocation.isPending}
            onPress={confirmation.open}
          />
        }
      />
      <ConfirmSheet
        title={t('settings.devices.revokeTitle', { name })}
        message={t('settings.devices.revokeMessage')}
        confirmLabel={t('settings.devices.revoke')}
        onConfirm={() => revocation.mutate()}
        {...confirmation.control}
      />
    </>
  );
}
