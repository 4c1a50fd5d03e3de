import {
  Canvas,
  FilterMode,
  Group,
  Image,
  MipmapMode,
  rect,
  rrect,
} from '@shopify/react-native-skia';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { radius, usePalette } from '@/theme';
import { tileColors } from '@/theme/tileColors';
import { viewerColors } from '@/theme/viewerColors';
import { clamp } from '@/utils/clamp';

import type { PageImage } from '../geometry';
import type { ViewerMotion } from '../viewerMotion';
import { copyPatch } from './sampling';
import { createPatchImage } from './skiaPixels';
import { readSamplePoint, type Sample } from './useSample';

/** In pixels of the image. Odd, so that the sampled pixel is in the middle. */
const PATCH_SIDE_LENGTH = 9;
const CELL_SIZE = 11;
const LENS_SIZE = PATCH_SIDE_LENGTH * CELL_SIZE;
const RING_WIDTH = 9;
const OUTER_SIZE = LENS_SIZE + 2 * RING_WIDTH;
const MARKER_SIZE = 22;
/** From the sample point to the lens's center, which keeps the lens clear of the finger. */
const LENS_OFFSET = 92;
const PIXELATED = { filter: FilterMode.Nearest, mipmap: MipmapMode.None };

interface MagnifierProps {
  values: ViewerMotion;
  image: PageImage;
  sample: Sample;
}

/** A marker on the sample point, and beside it a lens with the pixels around that point. */
export function Magnifier({ values, image, sample }: MagnifierProps): ReactElement {
  const palette = usePalette();
  const markerStyle = useAnimatedStyle(() => {
    'worklet';
    const { x, y } = readSamplePoint(values, image);
    return {
      opacity: values.openProgress.get(),
      transform: [{ translateX: x }, { translateY: y }],
    };
  });
  const lensStyle = useAnimatedStyle(() => {
    'worklet';
    const { x, y } = readSamplePoint(values, image);
    const bounds = values.bounds.get();
    const margin = OUTER_SIZE / 2;
    const fitsAbove = y - LENS_OFFSET - margin >= bounds.y;
    return {
      opacity: values.openProgress.get(),
      transform: [
        { translateX: clamp(x, bounds.x + margin, bounds.x + bounds.width - margin) },
        { translateY: fitsAbove ? y - LENS_OFFSET : y + LENS_OFFSET },
      ],
    };
  });

  const isReady = sample.state === 'ready';
  const patchImage = isReady
    ? createPatchImage(
        copyPatch(sample.pixels, sample.position, PATCH_SIDE_LENGTH),
        PATCH_SIDE_LENGTH,
      )
    : null;
  const lensRect = rect(0, 0, LENS_SIZE, LENS_SIZE);
  const ringColor = (isReady && sample.hex) || palette.surfaceRaised;

  return (
    <View aria-hidden pointerEvents="none" style={StyleSheet.absoluteFill}>
      <Animated.View testID="sample-point" style={[styles.outlined, styles.marker, markerStyle]} />
      <Animated.View style={[styles.lens, { backgroundColor: ringColor }, lensStyle]}>
        <View style={styles.backing} />
        <Canvas style={styles.canvas}>
          <Group clip={rrect(lensRect, LENS_SIZE / 2, LENS_SIZE / 2)}>
            <Image image={patchImage} rect={lensRect} fit="fill" sampling={PIXELATED} />
          </Group>
        </Canvas>
        <View style={[styles.outlined, styles.innerRim]} />
        <View style={[styles.outlined, styles.outerRim]} />
        <View style={[styles.outlined, styles.centerCell]} />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  // A light line inside a dark one shows on any color.
  outlined: {
    position: 'absolute',
    borderWidth: 1.5,
    borderColor: viewerColors.magnifierInnerLine,
    boxShadow: `0 0 0 1px ${viewerColors.magnifierOuterLine}`,
  },
  marker: {
    top: -MARKER_SIZE / 2,
    left: -MARKER_SIZE / 2,
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    borderWidth: 3,
    boxShadow: `0 0 0 1.5px ${viewerColors.magnifierOuterLine}, inset 0 0 0 1.5px ${viewerColors.magnifierOuterLine}`,
    borderRadius: radius.pill,
  },
  lens: {
    position: 'absolute',
    top: -OUTER_SIZE / 2,
    left: -OUTER_SIZE / 2,
    width: OUTER_SIZE,
    height: OUTER_SIZE,
    padding: RING_WIDTH,
    borderRadius: radius.pill,
  },
  backing: {
    position: 'absolute',
    inset: RING_WIDTH,
    borderRadius: radius.pill,
    backgroundColor: tileColors.transparencyBackdrop,
  },
  canvas: { width: LENS_SIZE, height: LENS_SIZE },
  innerRim: { inset: RING_WIDTH - 1, borderRadius: radius.pill, boxShadow: [] },
  outerRim: { inset: 0, borderRadius: radius.pill },
  centerCell: { inset: (OUTER_SIZE - CELL_SIZE) / 2 - 1.5 },
});
