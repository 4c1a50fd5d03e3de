import type { ComponentProps, ReactElement } from 'react';

import { createStylesHook, layout, radius } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  /** The accessibility label. */
  label: string;
  variant?: 'plain' | 'raised';
  color?: ComponentProps<typeof Icon>['color'];
}

export function IconButton({
  icon,
  label,
  variant = 'plain',
  color = 'text',
  style,
  ...props
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      style={[styles.base, variant === 'raised' && styles.raised, style]}
      {...props}
    >
      <Icon name={icon} size={22} color={color} />
    </Touchable>
  );
}

const useStyles = createStylesHook((palette) => ({
  base: {
    width: layout.touchTarget,
    height: layout.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.button,
  },
  raised: { backgroundColor: palette.surfaceRaised },
}));
