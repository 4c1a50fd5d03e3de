import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { useDisclosure } from '@/components/ui/useDisclosure';
import { useServices } from '@/stores/ServicesContext';
import { signOut } from '@/stores/sessionActions';
import { showToast } from '@/stores/toastStore';
import { spacing } from '@/theme';

import { useUnsyncedCount } from './useUnsyncedCount';

export function SignOutButton(): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const confirmation = useDisclosure();
  const count = useUnsyncedCount();
  const explainFailure = (): void =>
    showToast({ message: t('settings.account.signOutFailed'), tone: 'error' });
  return (
    <>
      <Button
        variant="danger"
        label={t('settings.account.signOut')}
        onPress={confirmation.open}
        style={styles.button}
      />
      <ConfirmSheet
        title={t('settings.account.signOutTitle')}
        message={
          count > 0
            ? t('settings.account.unsyncedWarning', { count })
            : t('settings.account.signOutMessage')
        }
        confirmLabel={t(count > 0 ? 'settings.account.signOutAnyway' : 'settings.account.signOut')}
        onConfirm={() => void signOut(services).catch(explainFailure)}
        {...confirmation.control}
      />
    </>
  );
}

const styles = StyleSheet.create({
  button: { marginTop: spacing.xl },
});
