import { useSessionStore } from '@/stores/sessionStore';

/** Counts the edits that exist only on this device: waiting, failed and replaced. */
export function useUnsyncedCount(): number {
  return useSessionStore(({ syncStatus }) =>
    syncStatus ? syncStatus.waitingCount + syncStatus.failedCount + syncStatus.replacedCount : 0,
  );
}
