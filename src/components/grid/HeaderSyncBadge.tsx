import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnimatedReaction, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { SyncBadge } from '@/components/status/SyncBadge';
import { COLLAPSE_RANGE } from '@/components/ui/HeaderBar';

import { useIsBarCompact } from './useIsBarCompact';

/** Shrinks to its count in a compact bar, and when the title collapses into the bar. */
export function HeaderSyncBadge({
  scrollOffset,
}: {
  scrollOffset: SharedValue<number>;
}): ReactElement {
  const isBarCompact = useIsBarCompact();
  const [isTitleCollapsed, setIsTitleCollapsed] = useState(false);
  useAnimatedReaction(
    () => scrollOffset.get() > COLLAPSE_RANGE[0],
    (isCollapsed, wasCollapsed) => {
      if (isCollapsed !== wasCollapsed) scheduleOnRN(setIsTitleCollapsed, isCollapsed);
    },
  );
  return (
    <View style={styles.badge}>
      <SyncBadge isCompact={isBarCompact || isTitleCollapsed} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { flexShrink: 1 },
});
