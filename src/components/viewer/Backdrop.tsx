import { useId, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';

import type { PaletteColor } from '@/api/records';
import { convertHexToLab, getChroma } from '@/images/lab';
import type { ImageSize } from '@/images/pixels';
import { usePalette } from '@/theme';

import { getDismissFraction } from './transition';
import type { Page } from './usePager';
import type { ViewerMotion } from './viewerMotion';

/** Light colors get less, so that the top bar's text keeps its contrast on any of them. */
const MAX_GLOW_OPACITY = 0.4;
/** Android rasterizes an SVG on the UI thread, so a glow is drawn small and then enlarged. */
const GLOW_SCALE = 6;
const GLOW_CENTERS = [
  { x: '15%', y: '0%' },
  { x: '100%', y: '100%' },
];

interface BackdropProps {
  pages: Page[];
  values: ViewerMotion;
  window: ImageSize;
}

/** Covers the screen below with a dim gradient from the palettes of `pages`. */
export function Backdrop({ pages, values, window }: BackdropProps): ReactElement {
  const palette = usePalette();
  const { openProgress, dragY } = values;
  const fadeStyle = useAnimatedStyle(() => {
    'worklet';
    return { opacity: openProgress.get() * (1 - getDismissFraction(dragY.get())) };
  });
  return (
    <Animated.View
      aria-hidden
      style={[StyleSheet.absoluteFill, { backgroundColor: palette.background }, fadeStyle]}
    >
      {pages.map(({ id, capture, image }) => (
        <Glow
          key={id}
          colors={capture?.palette ?? []}
          slot={image.slot}
          values={values}
          window={window}
        />
      ))}
    </Animated.View>
  );
}

/** Returns the colors that are both large and vivid first. */
function rankColors(colors: PaletteColor[]): { hex: string; opacity: number }[] {
  return colors
    .map(({ hex, weight }) => {
      const lab = convertHexToLab(hex);
      const opacity = MAX_GLOW_OPACITY * Math.min(1, 1.3 - lab.l / 100);
      return { hex, opacity, rank: Math.sqrt(weight) * (getChroma(lab) + 1) };
    })
    .sort((first, second) => second.rank - first.rank);
}

interface GlowProps extends Omit<BackdropProps, 'pages'> {
  colors: PaletteColor[];
  slot: number;
}

function Glow({ colors, slot, values: { pagePosition }, window }: GlowProps): ReactElement {
  const id = useId();
  const glows = rankColors(colors).slice(0, GLOW_CENTERS.length);
  const fadeStyle = useAnimatedStyle(() => {
    'worklet';
    return { opacity: Math.max(0, 1 - Math.abs(slot - pagePosition.get())) };
  });
  return (
    <Animated.View style={[styles.glow, fadeStyle]}>
      <Svg
        width={Math.ceil(window.width / GLOW_SCALE)}
        height={Math.ceil(window.height / GLOW_SCALE)}
      >
        <Defs>
          {glows.map(({ hex, opacity }, index) => {
            const { x, y } = GLOW_CENTERS[index] ?? {};
            return (
              <RadialGradient key={index} id={`${id}-${index}`} cx={x} cy={y} fx={x} fy={y} r="75%">
                <Stop offset="0" stopColor={hex} stopOpacity={opacity} />
                <Stop offset="1" stopColor={hex} stopOpacity={0} />
              </RadialGradient>
            );
          })}
        </Defs>
        {glows.map((_, index) => (
          <Rect key={index} width="100%" height="100%" fill={`url(#${id}-${index})`} />
        ))}
      </Svg>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  glow: {
    position: 'absolute',
    top: 0,
    left: 0,
    transformOrigin: 'top left',
    transform: [{ scale: GLOW_SCALE }],
  },
});
