import { PortalProvider } from '@gorhom/portal';
import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { IncomingShares } from '@/components/import/IncomingShares';
import { ToastHost } from '@/components/ui/ToastHost';
import { useOverlayStore } from '@/stores/overlayStore';
import { selectIsLibraryShown, useSessionStore } from '@/stores/sessionStore';

import { AppTheme } from './AppTheme';
import { useAppStartup } from './useAppStartup';
import { useSyncTriggers } from './useSyncTriggers';

/**
 * A screen that draws its own backdrop and transition over the previous one. "Contained" keeps it
 * below the sheets and toasts of this layout on iOS.
 */
const OVERLAY_OPTIONS = {
  presentation: 'containedTransparentModal',
  animation: 'none',
  contentStyle: { backgroundColor: 'transparent' },
} as const;

export function RootLayout(): ReactElement | null {
  const isReady = useAppStartup();
  useSyncTriggers();
  if (!isReady) return null;

  return (
    <AppTheme>
      <GestureHandlerRootView style={styles.fill}>
        <PortalProvider>
          <RootStack />
          <IncomingShares />
        </PortalProvider>
        <ToastHost />
      </GestureHandlerRootView>
    </AppTheme>
  );
}

function RootStack(): ReactElement {
  const isLibraryShown = useSessionStore(selectIsLibraryShown);
  const isCovered = useOverlayStore((state) => state.openCount > 0);
  return (
    <View aria-hidden={isCovered} collapsable={false} style={styles.fill}>
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Protected guard={isLibraryShown}>
          <Stack.Screen name="(tabs)" options={{ animation: 'fade' }} />
          <Stack.Screen name="viewer" options={OVERLAY_OPTIONS} />
        </Stack.Protected>
        <Stack.Protected guard={!isLibraryShown}>
          <Stack.Screen name="setup" options={{ animation: 'fade' }} />
        </Stack.Protected>
      </Stack>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
