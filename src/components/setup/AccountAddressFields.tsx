import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { parseServerAddress } from '@/api/serverAddress';
import { FormField } from '@/components/ui/FormField';

import type { AccountAddress } from './formSchemas';

export function AccountAddressFields({ onSubmit }: { onSubmit: () => void }): ReactElement {
  const { t } = useTranslation();
  const { setFocus } = useFormContext<AccountAddress>();
  const serverAddress = useWatch<AccountAddress, 'serverAddress'>({ name: 'serverAddress' });
  const isUnencrypted = parseServerAddress(serverAddress)?.startsWith('http:') ?? false;
  return (
    <>
      <FormField
        name="serverAddress"
        label={t('setup.signIn.serverAddress')}
        placeholder={t('setup.signIn.serverAddressPlaceholder')}
        hint={isUnencrypted ? t('setup.signIn.unencrypted') : undefined}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('email')}
      />
      <FormField
        name="email"
        label={t('setup.signIn.email')}
        placeholder={t('setup.signIn.emailPlaceholder')}
        inputMode="email"
        autoCapitalize="none"
        autoComplete="username"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={onSubmit}
      />
    </>
  );
}
