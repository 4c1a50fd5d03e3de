import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { layout, radius, spacing, usePalette } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const colorsByVariant = {
  primary: { background: 'accent', foreground: 'onAccent' },
  secondary: { background: 'surfaceRaised', foreground: 'text' },
  danger: { background: 'surfaceRaised', foreground: 'danger' },
  plain: { background: null, foreground: 'accent' },
} as const;

interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  variant?: keyof typeof colorsByVariant;
  size?: 'regular' | 'compact';
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  size = 'regular',
  icon,
  isBusy = false,
  onPress,
  style,
  ...props
}: ButtonProps): ReactElement {
  const palette = usePalette();
  const { background, foreground } = colorsByVariant[variant];
  return (
    <Touchable
      aria-busy={isBusy}
      onPress={isBusy ? undefined : onPress}
      style={[
        styles.base,
        styles[size],
        background && { backgroundColor: palette[background] },
        style,
      ]}
      {...props}
    >
      {isBusy && <ActivityIndicator aria-hidden color={palette[foreground]} />}
      {icon && !isBusy && <Icon name={icon} size={18} color={foreground} />}
      <Text
        variant={size === 'regular' ? 'button' : 'bodyStrong'}
        color={foreground}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  base: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
    borderRadius: radius.button,
  },
  regular: { minHeight: 50, paddingHorizontal: spacing.xl },
  compact: { minHeight: layout.touchTarget, paddingHorizontal: 14 },
  label: { flexShrink: 1, textAlign: 'center' },
});
