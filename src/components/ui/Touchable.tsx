import { useBottomSheetInternal } from '@gorhom/bottom-sheet';
import type { ReactElement, ReactNode } from 'react';
import {
  Platform,
  Pressable,
  StyleSheet,
  View,
  type AccessibilityProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { usePalette } from '@/theme';

import { SheetPressable } from './SheetPressable';

export interface TouchableProps extends AccessibilityProps {
  onPress?: () => void;
  onLongPress?: () => void;
  disabled?: boolean;
  hitSlop?: number;
  style?: StyleProp<ViewStyle>;
  testID?: string;
  children?: ReactNode;
}

/** The base of every control: a button that shows an overlay while it is pressed. */
export function Touchable({ style, children, ...props }: TouchableProps): ReactElement {
  const palette = usePalette();
  const isInBottomSheet = useBottomSheetInternal(true) !== null;
  const Base = isInBottomSheet && Platform.OS === 'android' ? SheetPressable : Pressable;
  const overlayStyle = {
    backgroundColor: palette.pressOverlay,
    borderRadius: StyleSheet.flatten(style)?.borderRadius,
  };

  return (
    <Base role="button" style={[style, props.disabled && styles.disabled]} {...props}>
      {({ pressed }: { pressed: boolean }) => (
        <>
          {children}
          {pressed && <View style={[StyleSheet.absoluteFill, styles.overlay, overlayStyle]} />}
        </>
      )}
    </Base>
  );
}

const styles = StyleSheet.create({
  disabled: { opacity: 0.45 },
  overlay: { pointerEvents: 'none' },
});
