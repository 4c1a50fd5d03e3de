import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { openSignIn } from '@/navigation/routes';
import { useServices } from '@/stores/ServicesContext';
import { browseSignedOut, setSampleOpen } from '@/stores/sessionActions';
import { useReadOnlyReason, useSessionStore } from '@/stores/sessionStore';
import { showToast } from '@/stores/toastStore';
import { spacing } from '@/theme';

export function SetupActions(): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const isSignedIn = useSessionStore(
    ({ account, refusal }) => account !== null && refusal === null,
  );
  const hasCachedLibrary = useSessionStore((state) => state.syncStatus?.libraryFound === true);
  const isSignedOut = useReadOnlyReason() === 'signedOut';
  const sample = useMutation({
    mutationFn: () => setSampleOpen(services, true),
    onError: () => showToast({ message: t('setup.errors.unexpected'), tone: 'error' }),
  });

  return (
    <View style={styles.actions}>
      {!isSignedIn && <Button label={t('common.signIn')} onPress={openSignIn} />}
      {isSignedOut && hasCachedLibrary && (
        <Button variant="secondary" label={t('setup.browseCached')} onPress={browseSignedOut} />
      )}
      <Button
        variant={isSignedIn ? 'primary' : 'secondary'}
        label={t('setup.trySample')}
        isBusy={sample.isPending}
        onPress={() => sample.mutate()}
      />
      {isSignedIn && (
        <Button variant="secondary" label={t('setup.switchAccount')} onPress={openSignIn} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { gap: spacing.sm, marginTop: spacing.xs },
});
