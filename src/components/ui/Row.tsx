import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { createStylesHook, layout, radius, spacing } from '@/theme';

import { Count } from './Count';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

export interface RowProps extends Omit<TouchableProps, 'children' | 'style'> {
  label: string;
  description?: string;
  icon?: IconName;
  /** Shown at the start instead of an icon, for example a cover or a monogram. */
  leading?: ReactNode;
  count?: number;
  value?: string;
  trailing?: ReactNode;
  hasChevron?: boolean;
  isDestructive?: boolean;
  isSelected?: boolean;
  /** By default, 2 in a card and 1 in a plain row. */
  maxLabelLineCount?: number;
  /** `card` sits in a `Card`; `plain` is denser and rounded, for sheets and the sidebar. */
  variant?: 'card' | 'plain';
}

/** A list row. It is a button only when it has `onPress`. */
export function Row({
  label,
  description,
  icon,
  leading,
  count,
  value,
  trailing,
  hasChevron = false,
  isDestructive = false,
  isSelected = false,
  variant = 'card',
  maxLabelLineCount = variant === 'plain' ? 1 : 2,
  ...props
}: RowProps): ReactElement {
  const styles = useStyles();
  const Container = props.onPress ? Touchable : View;
  return (
    <Container style={[styles.row, styles[variant], isSelected && styles.selected]} {...props}>
      {icon && <IconTile icon={icon} color={isDestructive ? 'danger' : 'accent'} />}
      {leading}
      <View style={styles.labels}>
        <Text
          variant="row"
          color={isDestructive ? 'danger' : 'text'}
          numberOfLines={maxLabelLineCount}
        >
          {label}
        </Text>
        {description !== undefined && <Text color="textMuted">{description}</Text>}
      </View>
      {count !== undefined && <Count value={count} />}
      {value !== undefined && (
        <Text variant="mono" color="textMuted">
          {value}
        </Text>
      )}
      {trailing}
      {hasChevron && <Icon name="chevron-forward" size={16} color="textSubtle" />}
    </Container>
  );
}

const useStyles = createStylesHook((palette) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  card: { minHeight: 52, paddingHorizontal: spacing.md, paddingVertical: 10 },
  plain: {
    minHeight: layout.touchTarget,
    paddingHorizontal: spacing.sm,
    paddingVertical: 6,
    borderRadius: radius.button,
  },
  selected: { backgroundColor: palette.surfaceSelected },
  labels: { flex: 1 },
}));
