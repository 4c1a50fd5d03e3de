import type { ReactElement } from 'react';

import { PasswordResetScreen } from '@/components/setup/PasswordResetScreen';
import { useRouteParams } from '@/navigation/useRouteParams';

export default function PasswordResetRoute(): ReactElement {
  const { serverAddress = '', email = '' } = useRouteParams();
  return <PasswordResetScreen initialAddress={{ serverAddress, email }} />;
}
