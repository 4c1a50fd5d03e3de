import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { Touchable } from '@/components/ui/Touchable';
import { layout, radius, usePalette } from '@/theme';

interface RestackButtonProps {
  end: 'front' | 'back';
  onPress: () => void;
}

/** Ionicons has no glyph for this, so the icon shows a filled square at `end` of a stack of two. */
export function RestackButton({ end, onPress }: RestackButtonProps): ReactElement {
  const { t } = useTranslation();
  const { text, surfaceRaised } = usePalette();
  const square = { width: 12, height: 12, rx: 2.5, stroke: text, strokeWidth: 1.5 };
  return (
    <Touchable aria-label={t(`canvas.selection.${end}`)} onPress={onPress} style={styles.button}>
      <Svg aria-hidden width={22} height={22}>
        <Rect {...square} x={2} y={2} fill={end === 'back' ? text : surfaceRaised} />
        <Rect {...square} x={8} y={8} fill={end === 'front' ? text : surfaceRaised} />
      </Svg>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: layout.touchTarget,
    height: layout.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.button,
  },
});
