import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { createStylesHook, layout, radius, spacing } from '@/theme';

import { Count } from './Count';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface ChipProps extends Omit<TouchableProps, 'children' | 'style'> {
  label: string;
  variant?: 'filled' | 'selected' | 'dashed';
  icon?: IconName;
  /** Shown before the label instead of an icon, for example color dots. */
  leading?: ReactNode;
  count?: number;
  trailingIcon?: IconName;
}

/** A 36 dp pill inside a 44 dp touch target, so wrapped rows of chips need no row gap. */
export function Chip({
  label,
  variant = 'filled',
  icon,
  leading,
  count,
  trailingIcon,
  ...props
}: ChipProps): ReactElement {
  const styles = useStyles();
  const isDashed = variant === 'dashed';
  return (
    <Touchable style={styles.target} {...props}>
      <View style={[styles.pill, styles[variant]]}>
        {icon && <Icon name={icon} size={16} color={isDashed ? 'textMuted' : 'accent'} />}
        {leading}
        <Text
          variant="chip"
          color={isDashed ? 'textMuted' : 'text'}
          numberOfLines={1}
          style={styles.label}
        >
          {label}
        </Text>
        {count !== undefined && <Count value={count} />}
        {trailingIcon && <Icon name={trailingIcon} size={16} />}
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook((palette) => ({
  target: {
    minHeight: layout.touchTarget,
    maxWidth: 260,
    paddingVertical: spacing.xs,
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  pill: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 14,
    borderRadius: radius.pill,
  },
  filled: { backgroundColor: palette.surfaceRaised },
  selected: { backgroundColor: palette.surfaceSelected },
  dashed: { borderWidth: 1, borderStyle: 'dashed', borderColor: palette.borderStrong },
  label: { flexShrink: 1 },
}));
