import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { createStylesHook, spacing } from '@/theme';

export const FLOATING_BAR_HEIGHT = 56;

/** The surface of a toolbar that floats above content. The caller positions it. */
export function FloatingBar({ style, ...props }: ViewProps): ReactElement {
  return <View role="toolbar" style={[useStyles().bar, style]} {...props} />;
}

const useStyles = createStylesHook((palette) => ({
  bar: {
    minHeight: FLOATING_BAR_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.xs + 1,
    borderRadius: 18,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: palette.borderStrong,
    backgroundColor: palette.surfaceRaised,
    boxShadow: palette.floatingShadow,
  },
}));
