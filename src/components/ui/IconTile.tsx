import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStylesHook } from '@/theme';

import { Icon, type IconName } from './Icon';
import type { ForegroundColor } from './Text';

export const LEADING_TILE_SIZE = 32;
export const LEADING_TILE_RADIUS = 9;

interface IconTileProps {
  icon: IconName;
  color?: ForegroundColor;
}

/** An icon on a rounded square, at the start of a row. */
export function IconTile({ icon, color = 'accent' }: IconTileProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.tile}>
      <Icon name={icon} size={18} color={color} />
    </View>
  );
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
