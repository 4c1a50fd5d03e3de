import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { Icon } from '@/components/ui/Icon';
import { createStylesHook, layout, motion, spacing } from '@/theme';
import { clamp } from '@/utils/clamp';

import type { RowDrag } from './useRowDrag';

interface ReorderableRowProps {
  drag: RowDrag;
  index: number;
  rowCount: number;
  isEnabled: boolean;
  onDrop: (toIndex: number) => void;
  children: ReactNode;
}

/** One of several rows of equal height, with a handle that drags it among the others. */
export function ReorderableRow({
  drag,
  index,
  rowCount,
  isEnabled,
  onDrop,
  children,
}: ReorderableRowProps): ReactElement {
  const styles = useStyles();
  const { state } = drag;
  const rowPitch = useSharedValue(0);
  const timing = motion.feedback;

  const pan = Gesture.Pan()
    .minDistance(2)
    .onUpdate(({ translationY }) => {
      const pitch = rowPitch.get();
      const offsetY = clamp(translationY, -index * pitch, (rowCount - 1 - index) * pitch);
      state.set({ fromIndex: index, toIndex: index + Math.round(offsetY / pitch), offsetY });
    })
    .onEnd(() => {
      const toIndex = state.get()?.toIndex ?? index;
      state.set({ fromIndex: index, toIndex, offsetY: (toIndex - index) * rowPitch.get() });
      scheduleOnRN(onDrop, toIndex);
    });

  const dragStyle = useAnimatedStyle(() => {
    const current = state.get();
    if (!current) return { zIndex: 0, transform: [{ translateY: 0 }] };
    const { fromIndex, toIndex, offsetY } = current;
    if (index === fromIndex) return { zIndex: 1, transform: [{ translateY: offsetY }] };
    const shift =
      Number(index >= toIndex && index < fromIndex) - Number(index <= toIndex && index > fromIndex);
    return { zIndex: 0, transform: [{ translateY: withTiming(shift * rowPitch.get(), timing) }] };
  });

  return (
    <Animated.View
      onLayout={({ nativeEvent }) =>
        rowPitch.set(nativeEvent.layout.height + StyleSheet.hairlineWidth)
      }
      style={[styles.row, dragStyle]}
    >
      {children}
      {isEnabled && (
        <GestureDetector gesture={pan}>
          <View aria-hidden testID="reorder-handle" collapsable={false} style={styles.handle}>
            <Icon name="reorder-two" size={22} color="textSubtle" />
          </View>
        </GestureDetector>
      )}
    </Animated.View>
  );
}

const useStyles = createStylesHook((palette) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.xs,
    backgroundColor: palette.surface,
  },
  handle: {
    width: layout.touchTarget,
    height: layout.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
