import type { Connectivity, ConnectivityService } from '@/services/types';

import type { DeviceControls } from './controls';

export function createBrowserConnectivity(): {
  connectivity: ConnectivityService;
  controls: Pick<DeviceControls, 'setUnmetered'>;
} {
  const listeners = new Set<(connectivity: Connectivity) => void>();
  let isOnWifi = true;

  function getConnectivity(): Connectivity {
    return { isConnected: navigator.onLine, isUnmetered: navigator.onLine && isOnWifi };
  }

  function notifyListeners(): void {
    listeners.forEach((listener) => listener(getConnectivity()));
  }

  window.addEventListener('online', notifyListeners);
  window.addEventListener('offline', notifyListeners);

  return {
    controls: {
      setUnmetered(isUnmetered) {
        isOnWifi = isUnmetered;
        notifyListeners();
      },
    },
    connectivity: {
      subscribe(listener) {
        listeners.add(listener);
        listener(getConnectivity());
        return () => listeners.delete(listener);
      },
    },
  };
}
