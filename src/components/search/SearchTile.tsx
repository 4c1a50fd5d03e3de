import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ColorDots } from '@/components/ui/ColorDots';
import type { IconName } from '@/components/ui/Icon';
import { IconTile, LEADING_TILE_RADIUS, LEADING_TILE_SIZE } from '@/components/ui/IconTile';
import { createStylesHook } from '@/theme';

interface SearchTileProps {
  colors: readonly string[];
  /** Stands for a search without colors. */
  icon: IconName;
}

/** The start of a row that stands for a search. */
export function SearchTile({ colors, icon }: SearchTileProps): ReactElement {
  const styles = useStyles();
  if (colors.length === 0) return <IconTile icon={icon} />;
  return (
    <View style={styles.tile}>
      <View style={colors.length > 2 && styles.scaledDots}>
        <ColorDots colors={colors} />
      </View>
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
  scaledDots: { transform: [{ scale: 0.84 }] },
}));
