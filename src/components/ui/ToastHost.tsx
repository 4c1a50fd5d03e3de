import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useWindowLayout } from '@/navigation/useWindowLayout';
import { useOverlayStore } from '@/stores/overlayStore';
import { dismissToast, useToastStore } from '@/stores/toastStore';
import { createStylesHook, layout, motion, radius, spacing } from '@/theme';

import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';
import { useIsKeyboardVisible } from './useIsKeyboardVisible';

const BRIEF_DURATION_MS = 3500;
const ACTION_DURATION_MS = 7000;
/** Distances from the safe area that clear the floating bar, with and without tabs below it. */
const BOTTOM_OFFSETS = { tabs: 136, rail: 84, sidebar: 96 };

export function ToastHost(): ReactElement | null {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { navigationKind } = useWindowLayout();
  const toast = useToastStore((state) => state.toast);
  const isSheetOpen = useOverlayStore((state) => state.openCount > 0);
  const isKeyboardVisible = useIsKeyboardVisible();

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const needsMoreTime = toast.action !== undefined || toast.tone === 'error';
    const timer = setTimeout(dismissToast, needsMoreTime ? ACTION_DURATION_MS : BRIEF_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;

  const { id, message, tone, action } = toast;
  const position =
    isSheetOpen || isKeyboardVisible
      ? { top: insets.top + spacing.sm }
      : { bottom: insets.bottom + BOTTOM_OFFSETS[navigationKind] };
  return (
    <View pointerEvents="box-none" style={[styles.host, position]}>
      <Animated.View
        key={id}
        testID="toast"
        role="status"
        entering={FadeInDown.duration(motion.feedback.duration)}
        pointerEvents={action ? 'auto' : 'none'}
        style={[styles.toast, action && styles.toastWithAction]}
      >
        {tone === 'error' && <Icon name="alert-circle" color="danger" />}
        <Text variant="chip" style={styles.message}>
          {message}
        </Text>
        {action && (
          <Button
            variant="plain"
            size="compact"
            label={action.label}
            onPress={() => {
              dismissToast();
              action.onPress();
            }}
          />
        )}
      </Animated.View>
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  host: { position: 'absolute', left: layout.gutter, right: layout.gutter, alignItems: 'center' },
  toast: {
    maxWidth: 560,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.card,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: palette.borderStrong,
    backgroundColor: palette.surfaceRaised,
    boxShadow: palette.floatingShadow,
  },
  toastWithAction: { paddingRight: spacing.xs },
  message: { flexShrink: 1, paddingVertical: 14 },
}));
