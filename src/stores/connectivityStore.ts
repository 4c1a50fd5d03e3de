import { create } from 'zustand';

import { useSessionStore } from './sessionStore';

export const useConnectivityStore = create(() => ({ isConnected: true }));

/** True without a network, and while the server does not answer on one. */
export function useIsOffline(): boolean {
  const isConnected = useConnectivityStore((state) => state.isConnected);
  const errorCode = useSessionStore((state) => state.syncStatus?.errorCode);
  return (
    !isConnected ||
    errorCode === 'unreachable' ||
    errorCode === 'timeout' ||
    errorCode === 'invalidResponse'
  );
}
