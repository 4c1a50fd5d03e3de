import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { BottomBar } from '@/components/grid/BottomBar';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable, type TouchableProps } from '@/components/ui/Touchable';
import { createStylesHook, layout, radius, spacing } from '@/theme';

export function Toolbar({ label, children }: { label: string; children: ReactNode }): ReactElement {
  return (
    <BottomBar aria-label={label} style={useStyles().bar}>
      {children}
    </BottomBar>
  );
}

export function ToolbarDivider(): ReactElement {
  return <View style={useStyles().divider} />;
}

interface ToolbarButtonProps extends Omit<TouchableProps, 'children' | 'style'> {
  icon: IconName;
  /** Null where the bar has room for the icon only. */
  text: string | null;
}

export function ToolbarButton({ icon, text, ...props }: ToolbarButtonProps): ReactElement {
  return (
    <Touchable style={useStyles().button} {...props}>
      <Icon name={icon} color="text" />
      {text !== null && <Text variant="bodyStrong">{text}</Text>}
    </Touchable>
  );
}

const useStyles = createStylesHook((palette) => ({
  bar: {
    width: 'auto',
    maxWidth: '100%',
    flexWrap: 'wrap',
    alignContent: 'center',
    justifyContent: 'center',
  },
  divider: {
    width: StyleSheet.hairlineWidth,
    height: 24,
    marginHorizontal: spacing.xs,
    backgroundColor: palette.borderStrong,
  },
  button: {
    minHeight: layout.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radius.button,
  },
}));
