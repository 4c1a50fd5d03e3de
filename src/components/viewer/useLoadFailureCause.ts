import { useIsOffline } from '@/stores/connectivityStore';
import { useReadOnlyReason } from '@/stores/sessionStore';

/** Returns the most likely reason why an image that is not on the device fails to load. */
export function useLoadFailureCause(): 'signedOut' | 'offline' | 'failed' {
  const isOffline = useIsOffline();
  if (useReadOnlyReason() === 'signedOut') return 'signedOut';
  return isOffline ? 'offline' : 'failed';
}
