import '@/i18n';

import { QueryClientProvider } from '@tanstack/react-query';
import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import type { ReactElement } from 'react';

import type { Services } from '@/services/types';
import { queryClient } from '@/stores/queryClient';
import { ServicesContext } from '@/stores/ServicesContext';

const routes = require.context('./app', true, /^(?!.*\.test\.).*\.tsx?$/);

// The root layout hides the splash screen once fonts, preferences and the library have loaded.
void SplashScreen.preventAutoHideAsync();

export function AppRoot({ services }: { services: Services }): ReactElement {
  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={queryClient}>
        <ExpoRoot context={routes} />
      </QueryClientProvider>
    </ServicesContext>
  );
}
