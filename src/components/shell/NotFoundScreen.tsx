import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { openFirstScreen } from '@/navigation/routes';

import { MessageScreen } from './MessageScreen';

export function NotFoundScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <MessageScreen
      icon="compass-outline"
      title={t('setup.notFound.title')}
      message={t('setup.notFound.message')}
    >
      <Button label={t('setup.notFound.action')} onPress={openFirstScreen} />
    </MessageScreen>
  );
}
