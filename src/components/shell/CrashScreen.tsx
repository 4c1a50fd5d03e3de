import type { ErrorBoundaryProps } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { recordDiagnosticEvent } from '@/stores/diagnosticsStore';

import { AppTheme } from './AppTheme';
import { MessageScreen } from './MessageScreen';

/** Replaces the root layout when rendering or starting the app throws. */
export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactElement {
  const { t } = useTranslation();

  useEffect(() => {
    SplashScreen.hide();
    recordDiagnosticEvent({ name: 'crash', errorCode: error.name });
  }, [error]);

  return (
    <AppTheme>
      <MessageScreen
        icon="bandage-outline"
        title={t('setup.crash.title')}
        message={t('setup.crash.message')}
      >
        <Button label={t('common.retry')} onPress={() => void retry()} />
      </MessageScreen>
    </AppTheme>
  );
}
