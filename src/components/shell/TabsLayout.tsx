import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { Sidebar } from '@/components/home/Sidebar';
import { ReadOnlyBanner } from '@/components/status/ReadOnlyBanner';
import { useSidebar } from '@/navigation/useSidebar';
import { useWindowLayout } from '@/navigation/useWindowLayout';
import { useReadOnlyReason } from '@/stores/sessionStore';

import { TabBar } from './TabBar';
import { useSyncToasts } from './useSyncToasts';

/** The frame of an open library: tabs on the phone, a rail in landscape, a sidebar on the tablet. */
export function TabsLayout(): ReactElement {
  const insets = useSafeAreaInsets();
  const { navigationKind } = useWindowLayout();
  const sidebar = useSidebar();
  const readOnlyReason = useReadOnlyReason();
  const isAtSide = navigationKind !== 'tabs';
  useSyncToasts();

  return (
    <View style={styles.frame}>
      {readOnlyReason && <ReadOnlyBanner reason={readOnlyReason} />}
      {/* The banner covers the top inset. */}
      <SafeAreaInsetsContext value={readOnlyReason ? { ...insets, top: 0 } : insets}>
        <Tabs
          backBehavior="history"
          screenOptions={{ headerShown: false, tabBarPosition: isAtSide ? 'left' : 'bottom' }}
          tabBar={(props) =>
            sidebar.isVisible ? <Sidebar /> : <TabBar {...props} isRail={isAtSide} />
          }
        >
          <Tabs.Screen name="(library)" />
          <Tabs.Screen name="search" />
          <Tabs.Screen name="settings" />
        </Tabs>
      </SafeAreaInsetsContext>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
});
