import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { createStylesHook, motion, radius, spacing } from '@/theme';

interface DialogPanelProps {
  heightFraction?: number;
  children: ReactNode;
}

/** The tablet's presentation of a `Sheet`. */
export function DialogPanel({ heightFraction, children }: DialogPanelProps): ReactElement {
  const styles = useStyles();
  return (
    <KeyboardAvoidingView behavior="padding" pointerEvents="box-none" style={styles.container}>
      <Animated.View
        entering={FadeIn.duration(motion.feedback.duration)}
        style={[
          styles.dialog,
          heightFraction !== undefined && { height: `${heightFraction * 100}%` },
        ]}
      >
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          {children}
        </ScrollView>
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createStylesHook((palette) => ({
  container: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  dialog: {
    width: 460,
    maxHeight: '88%',
    overflow: 'hidden',
    borderRadius: radius.sheet,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: palette.borderStrong,
    backgroundColor: palette.surface,
    boxShadow: palette.floatingShadow,
  },
  content: { padding: spacing.xl, paddingTop: spacing.lg },
}));
