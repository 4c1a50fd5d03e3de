import { useIsFocused } from 'expo-router';
import { useState } from 'react';
import type { RefreshControlProps } from 'react-native';

import { syncNow } from '@/stores/sessionActions';
import { usePalette } from '@/theme';

/** Returns the props of a `RefreshControl` that syncs. */
export function useSyncRefresh(): RefreshControlProps {
  const palette = usePalette();
  const [refreshing, setRefreshing] = useState(false);
  // On iOS, a spinner that is stopped while its screen is hidden stays visible on return.
  const isFocused = useIsFocused();
  if (refreshing && !isFocused) setRefreshing(false);

  return {
    refreshing,
    onRefresh() {
      setRefreshing(true);
      void syncNow().finally(() => setRefreshing(false));
    },
    tintColor: palette.textMuted,
    colors: [palette.accent],
    progressBackgroundColor: palette.surfaceRaised,
  };
}
