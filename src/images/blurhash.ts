import { encode } from 'blurhash';

import type { ImageSize, RgbaPixels } from './pixels';
import { getThumbCropHeight } from './renditions';

/** The encoder evaluates two cosines per pixel and component, so it gets a very small copy. */
const SAMPLE_SIDE = 16;
/** A blurhash has no alpha. On mid gray, both black and white artwork leave a trace. */
const BACKGROUND_LEVEL = 128;

/**
 * Returns the placeholder for the thumbnail of an image. `pixels` is the whole image at any scale,
 * and `originalSize` is its displayed size, which decides how much of it the thumbnail shows.
 */
export function computeBlurhash(pixels: RgbaPixels, originalSize: ImageSize): string {
  const visibleShare = getThumbCropHeight(originalSize) / originalSize.height;
  const sample = sampleTopRows(pixels, Math.ceil(pixels.height * visibleShare));
  const isPortrait = originalSize.height > originalSize.width;
  return encode(sample, SAMPLE_SIDE, SAMPLE_SIDE, isPortrait ? 3 : 4, isPortrait ? 4 : 3);
}

/** Averages the first `rowCount` rows into an opaque square of `SAMPLE_SIDE` pixels a side. */
function sampleTopRows({ width, data }: RgbaPixels, rowCount: number): Uint8ClampedArray {
  const sample = new Uint8ClampedArray(SAMPLE_SIDE * SAMPLE_SIDE * 4);
  for (let index = 0; index < SAMPLE_SIDE * SAMPLE_SIDE; index++) {
    const [left, right] = getSourceRange(index % SAMPLE_SIDE, width);
    const [top, bottom] = getSourceRange(Math.floor(index / SAMPLE_SIDE), rowCount);
    for (let channel = 0; channel < 3; channel++) {
      let sum = 0;
      for (let y = top; y < bottom; y++) {
        for (let x = left; x < right; x++) {
          const offset = (y * width + x) * 4;
          sum += ((data[offset + channel]! - BACKGROUND_LEVEL) * data[offset + 3]!) / 255;
        }
      }
      sample[index * 4 + channel] = BACKGROUND_LEVEL + sum / ((right - left) * (bottom - top));
    }
  }
  return sample;
}

function getSourceRange(sampleIndex: number, sourceLength: number): [number, number] {
  const scale = sourceLength / SAMPLE_SIDE;
  return [Math.floor(sampleIndex * scale), Math.ceil((sampleIndex + 1) * scale)];
}
