import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnimatedReaction, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { SyncBadge } from '@/components/status/SyncBadge';
import { COLLAPSE_RANGE } from '@/components/ui/HeaderBar';

/** Shrinks to its count when the title collapses into the bar and needs the room. */
export function HeaderSyncBadge({
  scrollOffset,
}: {
  scrollOffset: SharedValue<number>;
}): ReactElement {
  const [isCompact, setIsCompact] = useState(false);
  useAnimatedReaction(
    () => scrollOffset.get() > COLLAPSE_RANGE[0],
    (isCollapsed, wasCollapsed) => {
      if (isCollapsed !== wasCollapsed) scheduleOnRN(setIsCompact, isCollapsed);
    },
  );
  return (
    <View style={styles.badge}>
      <SyncBadge isCompact={isCompact} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { flexShrink: 1 },
});
