import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { createStylesHook, motion, radius } from '@/theme';

import { playHaptic } from './haptics';
import { Row, type RowProps } from './Row';

const THUMB_TRAVEL = 20;

interface SwitchRowProps extends Pick<RowProps, 'label' | 'description' | 'icon'> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** A row that is a switch as a whole, so that its label is part of the touch target. */
export function SwitchRow({ isOn, onChange, ...row }: SwitchRowProps): ReactElement {
  const styles = useStyles();
  const timing = motion.feedback;
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, timing) }],
  }));
  return (
    <Row
      role="switch"
      aria-checked={isOn}
      onPress={() => {
        playHaptic('selection');
        onChange(!isOn);
      }}
      trailing={
        <View style={[styles.track, isOn && styles.trackOn]}>
          <Animated.View style={[styles.thumb, isOn && styles.thumbOn, thumbStyle]} />
        </View>
      }
      {...row}
    />
  );
}

const useStyles = createStylesHook((palette) => ({
  track: {
    width: 48,
    padding: 4,
    borderRadius: radius.pill,
    backgroundColor: palette.borderStrong,
  },
  trackOn: { backgroundColor: palette.accent },
  thumb: { width: 20, height: 20, borderRadius: radius.pill, backgroundColor: palette.textMuted },
  thumbOn: { backgroundColor: palette.onAccent },
}));
