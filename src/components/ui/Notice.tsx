import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { createStylesHook, radius, spacing } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface NoticeProps {
  icon: IconName;
  message: string;
  detail?: string;
  isError?: boolean;
  /** A compact button at the end. */
  children?: ReactNode;
}

/** A boxed status message that screen readers announce when it changes. */
export function Notice({
  icon,
  message,
  detail,
  isError = false,
  children,
}: NoticeProps): ReactElement {
  const styles = useStyles();
  return (
    <View role={isError ? 'alert' : 'status'} aria-live="polite" style={styles.notice}>
      <Icon name={icon} color={isError ? 'danger' : 'textMuted'} />
      <View style={styles.messages}>
        <Text variant="chip">{message}</Text>
        {detail !== undefined && (
          <Text variant="label" color="textMuted">
            {detail}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 14,
    borderRadius: radius.button,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: palette.border,
    backgroundColor: palette.surface,
  },
  messages: {
    flex: 1,
    gap: 2,
    paddingVertical: 14,
    paddingLeft: spacing.md,
    paddingRight: spacing.sm,
  },
}));
