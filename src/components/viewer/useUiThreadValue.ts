import { useState } from 'react';
import { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

/** Returns the latest result of the worklet `compute`, and renders only when it changes. */
export function useUiThreadValue<Value extends string | number | boolean | null>(
  compute: () => Value,
  initialValue: Value,
): Value {
  const [value, setValue] = useState(initialValue);
  useAnimatedReaction(compute, (result, previousResult) => {
    'worklet';
    if (result !== previousResult) scheduleOnRN(setValue, result);
  });
  return value;
}
