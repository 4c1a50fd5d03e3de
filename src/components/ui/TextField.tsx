import { BottomSheetTextInput, useBottomSheetInternal } from '@gorhom/bottom-sheet';
import {
  useContext,
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
  type ComponentType,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import { Platform, TextInput, View, type TextInputProps } from 'react-native';

import { createStylesHook, fonts, MAX_FONT_SCALE, radius, spacing, usePalette } from '@/theme';

import { Icon, type IconName } from './Icon';
import { SheetEntranceContext } from './SheetEntranceContext';
import { Text } from './Text';
import { useVoiceOverAnnouncement } from './useVoiceOverAnnouncement';

type InputProps = TextInputProps & { ref?: Ref<TextInput> };

export interface TextFieldProps extends InputProps {
  label: string;
  /** Keeps `label` for screen readers only, as in a search field. */
  isLabelHidden?: boolean;
  icon?: IconName;
  leading?: ReactNode;
  trailing?: ReactNode;
  hint?: string;
  error?: string;
}

export function TextField({
  label,
  isLabelHidden = false,
  icon,
  leading,
  trailing,
  hint,
  error,
  style,
  onFocus,
  onBlur,
  autoFocus,
  ref,
  ...props
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  const [isFocused, setIsFocused] = useState(false);
  const isInBottomSheet = useBottomSheetInternal(true) !== null;
  // A bottom sheet moves above the keyboard only for its own input component.
  const Input = (isInBottomSheet ? BottomSheetTextInput : TextInput) as ComponentType<InputProps>;
  const hasError = error !== undefined;
  const inputRef = useRef<TextInput>(null);
  useImperativeHandle(ref, () => inputRef.current as TextInput);
  useVoiceOverAnnouncement(error);

  // A keyboard that opens while a sheet slides in leaves the sheet at the wrong height.
  const isSheetEntering = useContext(SheetEntranceContext);
  useEffect(() => {
    if (autoFocus && !isSheetEntering) inputRef.current?.focus();
  }, [autoFocus, isSheetEntering]);

  return (
    <View style={styles.field}>
      {!isLabelHidden && (
        <Text aria-hidden variant="label" color="textMuted">
          {label}
        </Text>
      )}
      <View style={[styles.box, isFocused && styles.focused, hasError && styles.invalid]}>
        {icon && <Icon name={icon} />}
        {leading}
        <Input
          ref={inputRef}
          aria-label={label}
          keyboardAppearance={palette.isDark ? 'dark' : 'light'}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={palette.textSubtle}
          // iOS derives a translucent highlight from this color, and Android paints it as it is.
          selectionColor={Platform.OS === 'android' ? palette.textHighlight : palette.accent}
          cursorColor={palette.accent}
          selectionHandleColor={palette.accent}
          style={[styles.input, style]}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...props}
        />
        {trailing}
      </View>
      {hasError && (
        <Text role="alert" aria-live="polite" variant="label" color="danger">
          {error}
        </Text>
      )}
      {!hasError && hint !== undefined && (
        <Text variant="label" color="textSubtle">
          {hint}
        </Text>
      )}
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  field: { gap: 6 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: 14,
    paddingRight: spacing.xs,
    borderRadius: radius.button,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.surfaceRaised,
  },
  focused: { borderColor: palette.accent },
  invalid: { borderColor: palette.danger },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    paddingHorizontal: 0,
    paddingVertical: spacing.sm,
    fontFamily: fonts.regular,
    fontSize: 16,
    color: palette.text,
    // The box draws the focus ring.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
