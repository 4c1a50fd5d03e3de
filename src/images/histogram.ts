import { convertRgbToLab, type Lab } from './lab';
import type { RgbaPixels } from './pixels';

/** A color and the share of the visible image, from 0 to 1, that it covers. */
export interface ColorShare {
  lab: Lab;
  share: number;
}

/**
 * Groups the pixels into bins of 16 levels a channel and returns the mean color of each bin, the
 * largest first. A pixel counts in proportion to its alpha, so transparent pixels are ignored.
 */
export function computeColorHistogram({ data }: RgbaPixels): ColorShare[] {
  const bins = new Map<number, { red: number; green: number; blue: number; alpha: number }>();
  let totalAlpha = 0;
  for (let offset = 0; offset < data.length; offset += 4) {
    const alpha = data[offset + 3]!;
    if (alpha === 0) continue;
    const red = data[offset]!;
    const green = data[offset + 1]!;
    const blue = data[offset + 2]!;
    const key = ((red >> 4) << 8) | ((green >> 4) << 4) | (blue >> 4);
    const bin = bins.get(key) ?? { red: 0, green: 0, blue: 0, alpha: 0 };
    if (bin.alpha === 0) bins.set(key, bin);
    bin.red += red * alpha;
    bin.green += green * alpha;
    bin.blue += blue * alpha;
    bin.alpha += alpha;
    totalAlpha += alpha;
  }
  return Array.from(bins.values(), ({ red, green, blue, alpha }) => ({
    lab: convertRgbToLab(red / alpha, green / alpha, blue / alpha),
    share: alpha / totalAlpha,
  })).sort((first, second) => second.share - first.share);
}

export function sumShares(colors: ColorShare[]): number {
  return colors.reduce((sum, color) => sum + color.share, 0);
}

/** Returns the mean of `getValue` over `colors`, weighted by share. */
export function averageByShare(colors: ColorShare[], getValue: (lab: Lab) => number): number {
  return colors.reduce((sum, { lab, share }) => sum + getValue(lab) * share, 0) / sumShares(colors);
}
