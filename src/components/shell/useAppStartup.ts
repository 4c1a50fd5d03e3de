import { useQuery } from '@tanstack/react-query';
import * as Font from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';

import type { Services } from '@/services/types';
import { recordDiagnosticEvent, useDiagnosticsStore } from '@/stores/diagnosticsStore';
import { usePreferencesStore } from '@/stores/preferencesStore';
import { useServices } from '@/stores/ServicesContext';
import { restoreSession } from '@/stores/sessionActions';
import { fontAssets } from '@/theme/fontAssets';

async function loadApp(services: Services): Promise<true> {
  const startTime = Date.now();
  await Promise.all([
    usePreferencesStore.persist.rehydrate(),
    useDiagnosticsStore.persist.rehydrate(),
  ]);
  await Promise.all([Font.loadAsync(fontAssets), restoreSession(services)]);
  recordDiagnosticEvent({ name: 'launch', durationMs: Date.now() - startTime });
  return true;
}

/** Loads what the first screen needs, and returns whether it is ready. A failure throws. */
export function useAppStartup(): boolean {
  const services = useServices();
  const { isSuccess, error, isFetching } = useQuery({
    queryKey: ['startup'],
    queryFn: () => loadApp(services),
    staleTime: Infinity,
  });

  useEffect(() => {
    if (isSuccess) SplashScreen.hide();
  }, [isSuccess]);

  if (error && !isFetching) throw error;
  return isSuccess;
}
