import * as Device from 'expo-device';
import { router } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { signIn } from '@/api/signIn';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { openFirstScreen } from '@/navigation/routes';
import { useServices } from '@/stores/ServicesContext';
import { startAccountSession } from '@/stores/sessionActions';
import { useSessionStore } from '@/stores/sessionStore';

import { AccountAddressFields } from './AccountAddressFields';
import { signInSchema } from './formSchemas';
import { FormScreen } from './FormScreen';
import { PasswordField } from './PasswordField';
import { SubmitButton } from './SubmitButton';
import { useAccountForm } from './useAccountForm';

export function SignInScreen(): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const account = useSessionStore((state) => state.account);
  const { form, submit } = useAccountForm({
    schema: signInSchema,
    defaultValues: {
      serverAddress: account?.serverUrl ?? '',
      email: account?.email ?? '',
      password: '',
    },
    async send(values) {
      const result = await signIn({ ...values, deviceName: Device.modelName ?? 'Tearsheet' });
      if (result.outcome !== 'signedIn') return result.outcome;
      const { serverUrl, email, accountId, token } = result;
      await startAccountSession(services, { serverUrl, email, accountId }, token);
      return null;
    },
  });

  const { isSubmitSuccessful } = form.formState;

  // The new session changes which routes exist, so this waits for the navigator to render.
  useEffect(() => {
    if (isSubmitSuccessful) openFirstScreen();
  }, [isSubmitSuccessful]);

  function openPasswordReset(): void {
    const { serverAddress, email } = form.getValues();
    router.push({ pathname: '/reset-password', params: { serverAddress, email } });
  }

  return (
    <FormScreen title={t('setup.signIn.title')} introduction={t('setup.signIn.introduction')}>
      <FormProvider {...form}>
        <AccountAddressFields onSubmit={() => form.setFocus('password')} />
        <PasswordField
          label={t('setup.signIn.password')}
          autoComplete="current-password"
          onSubmitEditing={submit}
        />
        <SubmitButton label={t('common.signIn')} onPress={submit} />
      </FormProvider>
      <Button
        variant="plain"
        size="compact"
        label={t('setup.signIn.forgotPassword')}
        onPress={openPasswordReset}
      />
      <Text variant="label" color="textSubtle" style={styles.privacy}>
        {t('setup.signIn.privacy')}
      </Text>
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  privacy: { textAlign: 'center' },
});
