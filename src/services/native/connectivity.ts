import {
  addNetworkStateListener,
  getNetworkStateAsync,
  type NetworkState,
  NetworkStateType,
} from 'expo-network';

import type { Connectivity, ConnectivityService } from '../types';

/** `isInternetReachable` is ignored, because the server may be on the local network. */
function toConnectivity({ isConnected, type }: NetworkState): Connectivity {
  return {
    isConnected: isConnected ?? false,
    isUnmetered: type === NetworkStateType.WIFI || type === NetworkStateType.ETHERNET,
  };
}

export const nativeConnectivity: ConnectivityService = {
  subscribe(listener) {
    let needsInitialState = true;
    const subscription = addNetworkStateListener((state) => {
      needsInitialState = false;
      listener(toConnectivity(state));
    });
    void getNetworkStateAsync().then((state) => {
      if (needsInitialState) listener(toConnectivity(state));
    });
    return () => {
      needsInitialState = false;
      subscription.remove();
    };
  },
};
