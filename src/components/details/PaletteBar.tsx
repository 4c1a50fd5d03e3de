import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { PaletteColor } from '@/api/records';
import { Touchable } from '@/components/ui/Touchable';
import { getColorName } from '@/images/colorNames';
import { convertHexToLab } from '@/images/lab';
import { createStylesHook, layout, radius } from '@/theme';

import { useCopyText } from './useCopyText';

interface PaletteBarProps {
  colors: PaletteColor[];
  onSearch: (hex: string) => void;
}

/** Each color is at least a touch target wide, and its weight shares out the rest. */
export function PaletteBar({ colors, onSearch }: PaletteBarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const copyText = useCopyText();
  return (
    <View style={styles.bar}>
      {colors.map(({ hex, weight }, index) => {
        const text = hex.toUpperCase();
        const copyHex = (): void => void copyText(text, t('details.hexCopied', { hex: text }));
        return (
          <Touchable
            key={index}
            aria-label={t('details.searchColor', {
              name: getColorName(convertHexToLab(hex)),
              hex: text,
            })}
            accessibilityActions={[{ name: 'longpress', label: t('details.copyHex') }]}
            onAccessibilityAction={copyHex}
            onPress={() => onSearch(hex)}
            onLongPress={copyHex}
            style={[styles.color, { flexGrow: weight * 100, backgroundColor: hex }]}
          />
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  bar: {
    flexDirection: 'row',
    overflow: 'hidden',
    borderRadius: radius.tile,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: palette.border,
  },
  color: { flexBasis: layout.touchTarget, flexShrink: 1, height: layout.touchTarget },
}));
