import { Easing, ReduceMotion, type WithTimingConfig } from 'react-native-reanimated';

function createTiming(duration: number): WithTimingConfig & { duration: number } {
  return { duration, easing: Easing.out(Easing.cubic), reduceMotion: ReduceMotion.System };
}

export const motion = {
  feedback: createTiming(160),
  sheet: createTiming(220),
  viewer: createTiming(300),
};
