import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { FloatingBar } from '@/components/ui/FloatingBar';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { layout, radius, spacing, usePalette } from '@/theme';

import { ACTION_BAR_HEIGHT } from './useViewerLayout';

export interface ViewerAction {
  label: string;
  /** Replaces `label` for screen readers, where it depends on `isActive`. */
  accessibilityLabel?: string;
  icon: IconName;
  isActive?: boolean;
  isBusy?: boolean;
  /** Still pressable, so that it can explain why it is not available. */
  isSubdued?: boolean;
  onPress: () => void;
}

export function ActionBar({ actions }: { actions: ViewerAction[] }): ReactElement {
  return (
    <FloatingBar style={styles.bar}>
      {actions.map((action) => (
        <ActionButton key={action.label} action={action} hasLabel />
      ))}
    </FloatingBar>
  );
}

interface ActionButtonProps {
  action: ViewerAction;
  hasLabel?: boolean;
}

export function ActionButton({ action, hasLabel = false }: ActionButtonProps): ReactElement {
  const palette = usePalette();
  const { label, accessibilityLabel = label, icon, isActive, isBusy, isSubdued, onPress } = action;
  const inactiveColor = isSubdued ? 'textSubtle' : 'text';
  const color = isActive ? 'accent' : inactiveColor;
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      onPress={isBusy ? undefined : onPress}
      style={[styles.button, hasLabel && styles.labelledButton]}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={palette.text} style={styles.spinner} />
      ) : (
        <Icon name={icon} size={22} color={color} />
      )}
      {hasLabel && (
        <Text variant="label" color={color} numberOfLines={1} adjustsFontSizeToFit>
          {label}
        </Text>
      )}
    </Touchable>
  );
}

export const BOTTOM_BAR_SIZE = { width: '100%', maxWidth: 440, height: ACTION_BAR_HEIGHT } as const;

const styles = StyleSheet.create({
  bar: BOTTOM_BAR_SIZE,
  button: {
    minWidth: layout.touchTarget,
    minHeight: layout.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.button,
  },
  labelledButton: { flexGrow: 1, flexShrink: 1, gap: 2, paddingVertical: spacing.xs },
  spinner: { height: 24 },
});
