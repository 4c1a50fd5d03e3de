import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Ionicons from '@expo/vector-icons/Ionicons';

import { Touchable } from '@/components/ui/Touchable';
import { convertHexToLab } from '@/images/lab';
import { createStylesHook, layout, radius } from '@/theme';
import { swatchMarkColors } from '@/theme/swatches';

import { addSearchColor, removeSearchColor } from './searchColors';

export const SWATCH_SIZE = 34;
/** From this CIELAB lightness, a black check mark has more contrast than a white one. */
const LIGHT_COLOR_LIGHTNESS = 55;

interface SwatchProps {
  color: string;
  label: string;
  isSelected: boolean;
}

export function Swatch({ color, label, isSelected }: SwatchProps): ReactElement {
  const styles = useStyles();
  const isLight = convertHexToLab(color).l >= LIGHT_COLOR_LIGHTNESS;
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isSelected}
      onPress={() => (isSelected ? removeSearchColor(color) : addSearchColor(color))}
      style={styles.target}
    >
      {isSelected && <View style={styles.ring} />}
      <View style={[styles.color, { backgroundColor: color }]}>
        {isSelected && (
          <Ionicons
            aria-hidden
            name="checkmark"
            size={18}
            color={isLight ? swatchMarkColors.dark : swatchMarkColors.light}
          />
        )}
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook((palette) => ({
  target: {
    width: layout.touchTarget,
    height: layout.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  ring: {
    position: 'absolute',
    inset: 1,
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: palette.text,
  },
  color: {
    width: SWATCH_SIZE,
    height: SWATCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: palette.borderStrong,
  },
}));
