import type { CacheSettings } from '@/images/cache/types';
import { compactTextIndex } from '@/search/textIndex';
import type { Unsubscribe } from '@/services/types';
import type { Connection, OpenLibrary } from '@/session/openLibrary';

import { recordDiagnosticEvent } from './diagnosticsStore';
import { refreshQueriesOnCommit } from './libraryQuery';
import { usePreferencesStore } from './preferencesStore';
import { useSessionStore } from './sessionStore';

export function getCacheSettings(): CacheSettings {
  const { cacheByteLimit, keepsFavoritesOffline } = usePreferencesStore.getState();
  return { maxByteCount: cacheByteLimit, keepsFavoritesOffline };
}

function observeConnection({ syncEngine, imageCache }: Connection): Unsubscribe[] {
  return [
    syncEngine.subscribe(() => {
      const syncStatus = syncEngine.getStatus();
      const { accountStatus } = syncStatus;
      useSessionStore.setState(({ refusal }) => {
        if (accountStatus === 'unknown') return { syncStatus, refusal };
        return { syncStatus, refusal: accountStatus === 'available' ? null : accountStatus };
      });
    }),
    syncEngine.subscribeToEvents((event) => {
      if (event.type === 'diagnostic') recordDiagnosticEvent(event);
    }),
    usePreferencesStore.subscribe(() => void imageCache.updateSettings(getCacheSettings())),
  ];
}

function compactAfterFirstSync({ database }: OpenLibrary): Unsubscribe {
  return useSessionStore.subscribe(({ syncStatus }, { syncStatus: previousStatus }) => {
    if (!previousStatus?.firstSyncProgress || syncStatus?.firstSyncProgress !== null) return;
    // Closing the library or a full disk ends it early. Search is then only slightly slower.
    compactTextIndex(database).catch(() => undefined);
  });
}

/** Keeps the stores and the open library in step until the returned function is called. */
export function observeLibrary(library: OpenLibrary): Unsubscribe {
  const subscriptions = [
    refreshQueriesOnCommit(library),
    compactAfterFirstSync(library),
    ...(library.connection ? observeConnection(library.connection) : []),
  ];
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}
