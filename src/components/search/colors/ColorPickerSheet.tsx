import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Sheet, type SheetControl } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { createStylesHook, fonts, layout, radius, spacing } from '@/theme';
import { swatchMarkColors } from '@/theme/swatches';

import { ColorPad } from './ColorPad';
import { convertHsvToHex, parseHexInput, type Hsv } from './hsv';
import { addSearchColor, describeColor } from './searchColors';

const INITIAL_COLOR: Hsv = { h: 200, s: 0.65, v: 0.75 };
const MAX_PAD_HEIGHT = 200;
const MAX_PAD_WINDOW_FRACTION = 0.24;

const getPureColor = (h: number): string => convertHsvToHex({ h, s: 1, v: 1 });
const formatHexInput = (hsv: Hsv): string => convertHsvToHex(hsv).toUpperCase();
const HUE_COLORS = [0, 60, 120, 180, 240, 300, 360].map(getPureColor);

export function ColorPickerSheet(control: SheetControl): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet title={t('search.colors.custom')} {...control}>
      <ColorPicker
        onPick={(color) => {
          control.onClose();
          addSearchColor(color);
        }}
      />
    </Sheet>
  );
}

function ColorPicker({ onPick }: { onPick: (color: string) => void }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const windowHeight = useWindowDimensions().height;
  const [hsv, setHsv] = useState(INITIAL_COLOR);
  const [hexText, setHexText] = useState(formatHexInput(INITIAL_COLOR));
  const [hasError, setHasError] = useState(false);
  const color = convertHsvToHex(hsv);

  function changeColor(nextHsv: Hsv, nextHexText = formatHexInput(nextHsv)): void {
    setHsv(nextHsv);
    setHexText(nextHexText);
    setHasError(false);
  }

  function submitColor(): void {
    if (parseHexInput(hexText, hsv.h)) onPick(color);
    else setHasError(true);
  }

  return (
    <View style={styles.picker}>
      <ColorPad
        testID="shade-pad"
        height={Math.min(MAX_PAD_HEIGHT, windowHeight * MAX_PAD_WINDOW_FRACTION)}
        gradientColors={[swatchMarkColors.light, getPureColor(hsv.h)]}
        fadesToBlack
        thumbPosition={{ x: hsv.s, y: 1 - hsv.v }}
        thumbColor={color}
        onMove={({ x, y }) => changeColor({ h: hsv.h, s: x, v: 1 - y })}
      />
      <ColorPad
        testID="hue-pad"
        height={layout.touchTarget}
        gradientColors={HUE_COLORS}
        thumbPosition={{ x: hsv.h / 360, y: 0.5 }}
        thumbColor={getPureColor(hsv.h)}
        onMove={({ x }) => changeColor({ ...hsv, h: x * 360 })}
      />
      <TextField
        label={t('search.colors.hex')}
        value={hexText}
        error={hasError ? t('search.colors.invalidHex') : undefined}
        leading={<View style={[styles.preview, { backgroundColor: color }]} />}
        trailing={
          <Text color="textMuted" style={styles.colorName}>
            {describeColor(color)}
          </Text>
        }
        autoCapitalize="characters"
        autoCorrect={false}
        enterKeyHint="search"
        submitBehavior="submit"
        selectTextOnFocus
        style={styles.hexInput}
        onChangeText={(text) => changeColor(parseHexInput(text, hsv.h) ?? hsv, text)}
        onSubmitEditing={submitColor}
      />
      <Button label={t('search.colors.add')} onPress={submitColor} />
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  picker: { gap: spacing.lg },
  preview: {
    width: 26,
    height: 26,
    borderRadius: radius.pill,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: palette.borderStrong,
  },
  hexInput: { fontFamily: fonts.mono },
  colorName: { paddingRight: 10 },
}));
