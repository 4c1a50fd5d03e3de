import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useConnectivityStore } from '@/stores/connectivityStore';
import { useServices } from '@/stores/ServicesContext';
import { syncNow } from '@/stores/sessionActions';

/** Syncs when the app returns to the foreground and when the device reconnects. */
export function useSyncTriggers(): void {
  const { connectivity } = useServices();

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') void syncNow();
    });
    return () => subscription.remove();
  }, []);

  useEffect(
    () =>
      connectivity.subscribe(({ isConnected }) => {
        useConnectivityStore.setState({ isConnected });
        if (isConnected) void syncNow();
      }),
    [connectivity],
  );
}
