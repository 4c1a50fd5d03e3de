import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { explainFailure } from '@/components/status/runEdit';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Text } from '@/components/ui/Text';
import type { ReadOnlyReason } from '@/library/commands/runner';
import { openSignIn } from '@/navigation/routes';
import { useImportStore } from '@/stores/importStore';
import { useServices } from '@/stores/ServicesContext';
import { setSampleOpen } from '@/stores/sessionActions';
import { useSessionStore } from '@/stores/sessionStore';
import { spacing } from '@/theme';

/** Says why nothing can be saved, and offers the way to a library that can be written. */
export function ShareRefusal({ reason }: { reason: ReadOnlyReason }): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const isSignedIn = useSessionStore(
    ({ account, refusal }) => account !== null && refusal === null,
  );

  function leaveSheet(): void {
    useImportStore.setState({ isPostponed: true });
    if (isSignedIn) setSampleOpen(services, false).catch(explainFailure);
    else openSignIn();
  }

  return (
    <View style={styles.refusal}>
      <EmptyState
        icon={reason === 'sample' ? 'lock-closed-outline' : 'cloud-offline-outline'}
        title={t(`imports.refusal.${reason}Title`)}
        message={t(`common.readOnly.${reason}`)}
      />
      <Button
        label={t(isSignedIn ? 'imports.refusal.exitSample' : 'common.signIn')}
        onPress={leaveSheet}
      />
      <Text variant="label" color="textSubtle" style={styles.note}>
        {t('imports.refusal.keptForLater')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  refusal: { gap: spacing.md },
  note: { textAlign: 'center' },
});
