import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { createStylesHook, radius, spacing } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { useVoiceOverAnnouncement } from './useVoiceOverAnnouncement';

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
  useVoiceOverAnnouncement(isError ? message : undefined);
  return (
    <View role={isError ? 'alert' : 'status'} aria-live="polite" style={styles.notice}>
      <View style={styles.mainLine}>
        <Icon name={icon} color={isError ? 'danger' : 'textMuted'} />
        <Text variant="chip" style={styles.message}>
          {message}
        </Text>
        {children}
      </View>
      {detail !== undefined && (
        <Text variant="label" color="textMuted" style={styles.detail}>
          {detail}
        </Text>
      )}
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  notice: {
    paddingLeft: 14,
    borderRadius: radius.button,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: palette.border,
    backgroundColor: palette.surface,
  },
  mainLine: { flexDirection: 'row', alignItems: 'center' },
  message: { flex: 1, paddingVertical: 14, paddingLeft: spacing.md, paddingRight: spacing.sm },
  detail: { marginTop: -spacing.sm, paddingLeft: spacing.xxl, paddingRight: 14, paddingBottom: 14 },
}));
