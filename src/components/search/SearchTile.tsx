import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ColorDots } from '@/components/ui/ColorDots';
import type { IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { LeadingTile } from '@/components/ui/LeadingTile';

interface SearchTileProps {
  colors: readonly string[];
  /** Stands for a search without colors. */
  icon: IconName;
}

/** The start of a row that stands for a search. */
export function SearchTile({ colors, icon }: SearchTileProps): ReactElement {
  if (colors.length === 0) return <IconTile icon={icon} />;
  return (
    <LeadingTile>
      <View style={colors.length > 2 && styles.scaledDots}>
        <ColorDots colors={colors} />
      </View>
    </LeadingTile>
  );
}

const styles = StyleSheet.create({
  scaledDots: { transform: [{ scale: 0.84 }] },
});
