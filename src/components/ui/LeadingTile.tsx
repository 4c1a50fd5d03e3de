import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { createStylesHook } from '@/theme';

export const LEADING_TILE_SIZE = 32;
export const LEADING_TILE_RADIUS = 9;

/** The rounded square at the start of a row, with its children centered. */
export function LeadingTile({ style, ...props }: ViewProps): ReactElement {
  const styles = useStyles();
  return <View {...props} style={[styles.tile, style]} />;
}

const useStyles = createStylesHook((palette) => ({
  tile: {
    width: LEADING_TILE_SIZE,
    height: LEADING_TILE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: LEADING_TILE_RADIUS,
    backgroundColor: palette.surfaceRaised,
  },
}));
