import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { useDisclosure } from '@/components/ui/useDisclosure';
import { useSearchStore } from '@/stores/searchStore';
import { createStylesHook, layout, radius } from '@/theme';
import { swatches } from '@/theme/swatches';

import { ColorPickerSheet } from './ColorPickerSheet';
import { describeColor, findSwatchName, guardColorLimit, SWATCH_NAMES } from './searchColors';
import { Swatch, SWATCH_SIZE } from './Swatch';

/** The distance from a swatch's touch target to its circle. */
const SWATCH_INSET = (layout.touchTarget - SWATCH_SIZE) / 2;

const HUE_RING_COLORS = Object.values(swatches).slice(0, 8);
const HUE_RING_WIDTH = 3;

interface SwatchRowProps {
  onStartEyedropper: () => void;
  /** The distances from the row's ends to its first and last circle. */
  paddingLeft: number;
  paddingRight: number;
}

export function SwatchRow({
  onStartEyedropper,
  paddingLeft,
  paddingRight,
}: SwatchRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useSearchStore((state) => state.query.colors);
  const picker = useDisclosure();
  const scrollRef = useRef<ScrollView>(null);
  const customColors = colors.filter((color) => !findSwatchName(color));
  const lastCustomColor = customColors.at(-1);

  // Custom colors are at the start of the row, which may have been scrolled away.
  useEffect(() => {
    if (lastCustomColor) scrollRef.current?.scrollTo({ x: 0 });
  }, [lastCustomColor]);

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.row}
      contentContainerStyle={{
        paddingLeft: paddingLeft - SWATCH_INSET,
        paddingRight: paddingRight - SWATCH_INSET,
      }}
    >
      <ToolButton label={t('search.colors.eyedropper')} onPress={onStartEyedropper}>
        <Icon name="eyedrop" size={17} color="text" />
      </ToolButton>
      <ToolButton label={t('search.colors.custom')} onPress={picker.open}>
        <HueRing />
        <Icon name="add" size={18} color="text" />
      </ToolButton>
      {customColors.map((color) => (
        <Swatch
          key={color}
          color={color}
          label={t('search.colors.customLabel', {
            name: describeColor(color),
            hex: color.toUpperCase(),
          })}
          isSelected
        />
      ))}
      {SWATCH_NAMES.map((name) => (
        <Swatch
          key={name}
          color={swatches[name]}
          label={t(`search.colors.names.${name}`)}
          isSelected={colors.includes(swatches[name])}
        />
      ))}
      <ColorPickerSheet {...picker.control} />
    </ScrollView>
  );
}

interface ToolButtonProps {
  label: string;
  onPress: () => void;
  children: ReactNode;
}

function ToolButton({ label, onPress, children }: ToolButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} onPress={guardColorLimit(onPress)} style={styles.target}>
      <View style={styles.tool}>{children}</View>
    </Touchable>
  );
}

function HueRing(): ReactElement {
  const styles = useStyles();
  const center = SWATCH_SIZE / 2;
  const ringRadius = center - HUE_RING_WIDTH / 2;
  const circumference = 2 * Math.PI * ringRadius;
  const arcLength = circumference / HUE_RING_COLORS.length;
  return (
    <Svg aria-hidden width={SWATCH_SIZE} height={SWATCH_SIZE} style={styles.hueRing}>
      {HUE_RING_COLORS.map((color, index) => (
        <Circle
          key={color}
          cx={center}
          cy={center}
          r={ringRadius}
          fill="none"
          stroke={color}
          strokeWidth={HUE_RING_WIDTH}
          strokeDasharray={[arcLength, circumference - arcLength]}
          strokeDashoffset={circumference - index * arcLength}
        />
      ))}
    </Svg>
  );
}

const useStyles = createStylesHook((palette) => ({
  row: { flexGrow: 0 },
  target: { padding: SWATCH_INSET, borderRadius: radius.pill },
  tool: {
    width: SWATCH_SIZE,
    height: SWATCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: palette.surfaceRaised,
  },
  hueRing: { position: 'absolute' },
}));
