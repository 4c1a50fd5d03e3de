import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { MAX_FONT_SCALE, textVariants, usePalette, type TextVariant } from '@/theme';

export type ForegroundColor =
  'text' | 'textMuted' | 'textSubtle' | 'accent' | 'onAccent' | 'danger';

/** A large title is legible already, and at a larger scale its words break across lines. */
const MAX_LARGE_TITLE_SCALE = 1.2;

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ForegroundColor;
}

export function Text({
  variant = 'body',
  color = 'text',
  style,
  ...props
}: TextProps): ReactElement {
  const palette = usePalette();
  return (
    <NativeText
      maxFontSizeMultiplier={variant === 'largeTitle' ? MAX_LARGE_TITLE_SCALE : MAX_FONT_SCALE}
      style={[textVariants[variant], { color: palette[color] }, style]}
      {...props}
    />
  );
}
