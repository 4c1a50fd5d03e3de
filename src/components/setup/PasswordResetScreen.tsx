import { useState, type ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { confirmPasswordReset, requestPasswordReset } from '@/api/signIn';
import { Button } from '@/components/ui/Button';
import { FormField } from '@/components/ui/FormField';
import { goBack } from '@/navigation/routes';
import { showToast } from '@/stores/toastStore';

import { AccountAddressFields } from './AccountAddressFields';
import {
  accountAddressSchema,
  MIN_PASSWORD_LENGTH,
  newPasswordSchema,
  type AccountAddress,
} from './formSchemas';
import { FormScreen } from './FormScreen';
import { PasswordField } from './PasswordField';
import { SubmitButton } from './SubmitButton';
import { useAccountForm } from './useAccountForm';

export function PasswordResetScreen({
  initialAddress,
}: {
  initialAddress: AccountAddress;
}): ReactElement {
  const [address, setAddress] = useState(initialAddress);
  const [isCodeSent, setIsCodeSent] = useState(false);
  return isCodeSent ? (
    <NewPasswordStep address={address} onStartOver={() => setIsCodeSent(false)} />
  ) : (
    <CodeRequestStep
      address={address}
      onSent={(sentAddress) => {
        setAddress(sentAddress);
        setIsCodeSent(true);
      }}
    />
  );
}

interface CodeRequestStepProps {
  address: AccountAddress;
  onSent: (address: AccountAddress) => void;
}

function CodeRequestStep({ address, onSent }: CodeRequestStepProps): ReactElement {
  const { t } = useTranslation();
  const { form, submit } = useAccountForm({
    schema: accountAddressSchema,
    defaultValues: address,
    async send(values) {
      const { outcome } = await requestPasswordReset(values);
      if (outcome !== 'sent') return outcome;
      onSent(values);
      return null;
    },
  });
  return (
    <FormScreen title={t('setup.reset.title')} introduction={t('setup.reset.introduction')}>
      <FormProvider {...form}>
        <AccountAddressFields onSubmit={submit} />
        <SubmitButton label={t('setup.reset.sendCode')} onPress={submit} />
      </FormProvider>
    </FormScreen>
  );
}

interface NewPasswordStepProps {
  address: AccountAddress;
  onStartOver: () => void;
}

function NewPasswordStep({ address, onStartOver }: NewPasswordStepProps): ReactElement {
  const { t } = useTranslation();
  const { form, submit } = useAccountForm({
    schema: newPasswordSchema,
    defaultValues: { code: '', password: '' },
    async send(values) {
      const { outcome } = await confirmPasswordReset({ ...address, ...values });
      if (outcome !== 'changed') return outcome;
      showToast({ message: t('setup.reset.changed') });
      goBack();
      return null;
    },
  });
  return (
    <FormScreen
      title={t('setup.reset.title')}
      introduction={t('setup.reset.codeSent', { email: address.email })}
    >
      <FormProvider {...form}>
        <FormField
          name="code"
          label={t('setup.reset.code')}
          inputMode="numeric"
          autoComplete="one-time-code"
          autoFocus
        />
        <PasswordField
          label={t('setup.reset.newPassword')}
          hint={t('setup.reset.passwordHint', { minLength: MIN_PASSWORD_LENGTH })}
          autoComplete="new-password"
          onSubmitEditing={submit}
        />
        <SubmitButton label={t('setup.reset.change')} onPress={submit} />
      </FormProvider>
      <Button
        variant="plain"
        size="compact"
        label={t('setup.reset.startOver')}
        onPress={onStartOver}
      />
    </FormScreen>
  );
}
