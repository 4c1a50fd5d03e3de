import AsyncStorage from '@react-native-async-storage/async-storage';
import { useState } from 'react';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { ReadOnlyReason } from '@/library/commands/runner';
import type { Account, OpenLibrary } from '@/session/openLibrary';
import type { SyncStatus } from '@/sync/status';

export interface SessionState {
  account: Account | null;
  /** How the server last refused the account's token. Stored, so that it also holds offline. */
  refusal: 'noAccount' | 'restricted' | null;
  isSampleOpen: boolean;
  /** The user chose to read the cached library while signed out. */
  isBrowsingSignedOut: boolean;
  library: OpenLibrary | null;
  /** Null unless an account's library is open. */
  syncStatus: SyncStatus | null;
}

const INITIAL_STATE: SessionState = {
  account: null,
  refusal: null,
  isSampleOpen: false,
  isBrowsingSignedOut: false,
  library: null,
  syncStatus: null,
};

export const useSessionStore = create<SessionState>()(
  persist(() => INITIAL_STATE, {
    name: 'session',
    storage: createJSONStorage(() => AsyncStorage),
    partialize: ({ account, refusal, isSampleOpen }) => ({ account, refusal, isSampleOpen }),
    skipHydration: true,
  }),
);

function selectReadOnlyReason({
  isSampleOpen,
  account,
  refusal,
}: SessionState): ReadOnlyReason | null {
  if (isSampleOpen) return 'sample';
  return account === null || refusal !== null ? 'signedOut' : null;
}

export function getReadOnlyReason(): ReadOnlyReason | null {
  return selectReadOnlyReason(useSessionStore.getState());
}

export function useReadOnlyReason(): ReadOnlyReason | null {
  return useSessionStore(selectReadOnlyReason);
}

/** False while the Setup guide is shown instead of the library. */
export function selectIsLibraryShown(state: SessionState): boolean {
  if (state.library === null) return false;
  if (state.isSampleOpen) return true;
  if (state.refusal !== null) return state.isBrowsingSignedOut;
  return state.syncStatus?.libraryFound === true;
}

/** Returns the library that was open when the component mounted, inside a `LibraryGate`. */
export function useOpenLibrary(): OpenLibrary {
  const [library] = useState(useSessionStore.getState().library);
  if (!library) throw new Error('useOpenLibrary must be called inside LibraryGate');
  return library;
}
