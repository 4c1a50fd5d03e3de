import { format } from 'date-fns/format';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type AccessibilityActionEvent } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useThrottledCallback } from 'use-debounce';
import { useStore } from 'zustand';

import { playHaptic } from '@/components/ui/haptics';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import type { CaptureQuery } from '@/library/collections';
import { listMonths } from '@/library/queries/months';
import { useContentInsets } from '@/navigation/useContentInsets';
import { useLibraryQuery } from '@/stores/libraryQuery';
import { createStylesHook, layout, motion, radius, spacing } from '@/theme';
import { clamp } from '@/utils/clamp';

import type { Scroller } from './scroller';

const HANDLE_WIDTH = 26;
const HANDLE_HEIGHT = 48;
/** At rest the handle slides off the edge, except for this width. */
const RESTING_WIDTH = 4;
/** Keeps the handle beside the tiles, below a large title. */
const TRACK_TOP = 72;
const JUMP_INTERVAL_MS = 100;

interface ScrubberProps {
  scroller: Scroller;
  query: CaptureQuery;
  /** The height in which the handle moves. */
  height: number;
}

/** A handle at the grid's edge that shows the month, and jumps to any result when dragged. */
export function Scrubber({ scroller, query, height }: ScrubberProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useContentInsets();
  const { position } = scroller;
  const { data: months = [] } = useLibraryQuery({
    key: ['months', query],
    read: (database) => listMonths(database, query),
    topics: ['capture', 'tag'],
  });
  const monthIndex = useStore(position, ({ topIndex }) =>
    months.findLastIndex(({ firstIndex }) => firstIndex <= topIndex),
  );
  const isActive = useStore(position, (state) => state.isScrolling || state.isScrubbing);
  const month = months[monthIndex];
  const label = month && format(month.startTime, t('grid.scrubber.monthFormat'));

  const travel = Math.max(1, height - TRACK_TOP - HANDLE_HEIGHT);
  const progress = useSharedValue(position.getState().progress);
  const startProgress = useSharedValue(0);
  useEffect(
    () =>
      position.subscribe((state, previous) => {
        if (state.progress !== previous.progress) progress.set(state.progress);
      }),
    [position, progress],
  );
  useEffect(() => {
    if (position.getState().isScrubbing) playHaptic('selection');
  }, [position, monthIndex]);

  const jumpToIndex = useThrottledCallback(scroller.scrollToIndex, JUMP_INTERVAL_MS);
  const startScrubbing = (): void => scroller.setIsScrubbing(true);
  function scrubTo(fraction: number): void {
    const topIndex = scroller.convertProgressToIndex(fraction);
    position.setState({ topIndex });
    jumpToIndex(topIndex);
  }
  function endScrubbing(): void {
    jumpToIndex.flush();
    scroller.setIsScrubbing(false);
  }
  function stepMonth({ nativeEvent }: AccessibilityActionEvent): void {
    const target = months[monthIndex + (nativeEvent.actionName === 'increment' ? 1 : -1)];
    if (target) scroller.scrollToIndex(target.firstIndex);
  }

  const pan = Gesture.Pan()
    .minDistance(0)
    .onBegin(() => {
      startProgress.set(progress.get());
      scheduleOnRN(startScrubbing);
    })
    .onUpdate(({ translationY }) => {
      progress.set(clamp(startProgress.get() + translationY / travel, 0, 1));
      scheduleOnRN(scrubTo, progress.get());
    })
    .onFinalize(() => scheduleOnRN(endScrubbing));

  const timing = motion.feedback;
  const rowStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: progress.get() * travel }],
  }));
  const handleStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isActive ? 1 : 0.55, timing),
    transform: [{ translateX: withTiming(isActive ? 0 : HANDLE_WIDTH - RESTING_WIDTH, timing) }],
  }));

  return (
    <Animated.View pointerEvents="box-none" style={[styles.row, { right: insets.right }, rowStyle]}>
      {isActive && label && (
        <View aria-hidden pointerEvents="none" style={styles.label}>
          <Text testID="scrubber-month" variant="bodyStrong">
            {label}
          </Text>
        </View>
      )}
      <GestureDetector gesture={pan}>
        <Animated.View
          accessible
          // iOS derives the adjustable trait from this prop only, not from `role`.
          accessibilityRole="adjustable"
          aria-label={t('grid.scrubber.label')}
          aria-valuemin={0}
          aria-valuemax={Math.max(0, months.length - 1)}
          aria-valuenow={Math.max(0, monthIndex)}
          aria-valuetext={label}
          accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
          onAccessibilityAction={stepMonth}
          style={[styles.target, handleStyle]}
        >
          <View style={styles.handle}>
            <Icon name="chevron-expand" size={16} color="onAccent" />
          </View>
        </Animated.View>
      </GestureDetector>
    </Animated.View>
  );
}

const useStyles = createStylesHook((palette) => ({
  row: {
    position: 'absolute',
    top: TRACK_TOP,
    flexDirection: 'row',
    alignItems: 'center',
    overflow: 'hidden',
  },
  label: {
    marginRight: -spacing.sm,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: palette.borderStrong,
    backgroundColor: palette.surfaceRaised,
  },
  target: { width: layout.touchTarget, alignItems: 'flex-end' },
  handle: {
    width: HANDLE_WIDTH,
    height: HANDLE_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderTopLeftRadius: radius.button,
    borderBottomLeftRadius: radius.button,
    backgroundColor: palette.accent,
  },
}));
