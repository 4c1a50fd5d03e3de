import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import type { AccountAddress } from '@/components/setup/formSchemas';
import { PasswordResetScreen } from '@/components/setup/PasswordResetScreen';

export default function PasswordResetRoute(): ReactElement {
  const { serverAddress = '', email = '' } = useLocalSearchParams<Partial<AccountAddress>>();
  return <PasswordResetScreen initialAddress={{ serverAddress, email }} />;
}
