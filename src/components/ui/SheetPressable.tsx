import type { ReactElement } from 'react';
import { Pressable, type PressableProps } from 'react-native-gesture-handler';

/**
 * Replaces React Native's `Pressable` inside a bottom sheet on Android, where the sheet's pan
 * gesture cancels its presses. The native button behind this one ignores `aria-*` props.
 */
export function SheetPressable({
  'aria-label': label,
  'aria-busy': busy,
  'aria-checked': checked,
  'aria-expanded': expanded,
  'aria-selected': selected,
  ...props
}: PressableProps): ReactElement {
  return (
    <Pressable
      accessibilityLabel={label}
      accessibilityState={{ busy, checked, expanded, selected, disabled: props.disabled === true }}
      // Without a responder, the surrounding scroll view takes the tap and closes the keyboard.
      onStartShouldSetResponder={() => true}
      {...props}
    />
  );
}
