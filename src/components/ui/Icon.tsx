import Ionicons from '@expo/vector-icons/Ionicons';
import type { ComponentProps, ReactElement } from 'react';

import { imageOverlayColors, usePalette } from '@/theme';

import type { ForegroundColor } from './Text';

export type IconName = ComponentProps<typeof Ionicons>['name'];

interface IconProps {
  name: IconName;
  size?: number;
  color?: ForegroundColor | 'onImage';
}

/** A decorative glyph. The control around it carries the accessibility label. */
export function Icon({ name, size = 20, color = 'textMuted' }: IconProps): ReactElement {
  const palette = usePalette();
  return (
    <Ionicons
      aria-hidden
      name={name}
      size={size}
      color={color === 'onImage' ? imageOverlayColors.foreground : palette[color]}
    />
  );
}
