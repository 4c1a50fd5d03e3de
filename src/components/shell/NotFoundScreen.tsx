import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { useIsLibraryShown } from '@/stores/sessionStore';

import { MessageScreen } from './MessageScreen';

export function NotFoundScreen(): ReactElement {
  const { t } = useTranslation();
  const isLibraryShown = useIsLibraryShown();
  return (
    <MessageScreen
      icon="compass-outline"
      title={t('setup.notFound.title')}
      message={t('setup.notFound.message')}
    >
      <Button
        label={t('setup.notFound.action')}
        onPress={() => router.dismissTo(isLibraryShown ? '/' : '/setup')}
      />
    </MessageScreen>
  );
}
