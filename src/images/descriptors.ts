import { getColorName } from './colorNames';
import { averageByShare, computeColorHistogram, sumShares, type ColorShare } from './histogram';
import { getChroma, type Lab } from './lab';
import type { RgbaPixels } from './pixels';

/** Lightness and chroma are in CIELAB units; a share is a fraction of the visible image. */
interface Measurements {
  meanLightness: number;
  lightnessDeviation: number;
  meanChroma: number;
  largestColorShare: number;
  darkShare: number;
  brightShare: number;
  coloredShare: number;
  vividShare: number;
  pastelShare: number;
  warmShare: number;
  coolShare: number;
}

const MOOD_RULES: Record<string, (image: Measurements) => boolean> = {
  dark: (image) => image.darkShare > 0.55 && image.meanLightness < 36 && image.brightShare < 0.15,
  bright: (image) => image.brightShare > 0.55 && image.meanLightness > 66,
  warm: (image) => image.warmShare > 0.35 && image.warmShare > 2 * image.coolShare,
  cool: (image) => image.coolShare > 0.35 && image.coolShare > 2 * image.warmShare,
  vivid: (image) => image.vividShare > 0.25,
  muted: (image) =>
    image.coloredShare > 0.2 &&
    image.meanChroma < 17 &&
    image.vividShare < 0.03 &&
    image.lightnessDeviation < 26,
  pastel: (image) => image.pastelShare > 0.4 && image.darkShare < 0.1 && image.vividShare < 0.15,
  monochrome: (image) => image.coloredShare < 0.01,
  'high contrast': (image) => image.lightnessDeviation > 26,
  // A flat dark fill, such as an app in dark mode, is dark but has no atmosphere.
  moody: (image) =>
    image.meanLightness < 42 &&
    image.brightShare < 0.15 &&
    image.vividShare < 0.12 &&
    image.largestColorShare < 0.4,
};

const NEUTRAL_NAMES = ['black', 'gray', 'white'];
const MIN_COLOR_SHARE = 0.1;
/** Nearly every image has shadows and highlights, so a neutral needs a larger area to be named. */
const MIN_NEUTRAL_SHARE = 0.35;
const MAX_COLOR_NAME_COUNT = 3;

/** Returns search words for the light and the main colors of an image. They never name objects. */
export function computeDescriptors(pixels: RgbaPixels): string[] {
  const colors = computeColorHistogram(pixels);
  if (colors.length === 0) return [];
  const measurements = measureColors(colors);
  const moodWords = Object.entries(MOOD_RULES)
    .filter(([, matches]) => matches(measurements))
    .map(([word]) => word);
  return [...moodWords, ...listMainColorNames(colors)];
}

function measureColors(colors: ColorShare[]): Measurements {
  const getShare = (matches: (lab: Lab) => boolean): number =>
    sumShares(colors.filter(({ lab }) => matches(lab)));
  const meanLightness = averageByShare(colors, (lab) => lab.l);
  return {
    meanLightness,
    lightnessDeviation: Math.sqrt(averageByShare(colors, (lab) => (lab.l - meanLightness) ** 2)),
    meanChroma: averageByShare(colors, getChroma),
    largestColorShare: Math.max(...colors.map((color) => color.share)),
    darkShare: getShare((lab) => lab.l < 36),
    brightShare: getShare((lab) => lab.l > 68),
    coloredShare: getShare((lab) => getChroma(lab) > 7),
    vividShare: getShare((lab) => getChroma(lab) > 41),
    pastelShare: getShare((lab) => lab.l > 68 && getChroma(lab) > 7 && getChroma(lab) < 38),
    warmShare: getShare((lab) => hasHueBetween(lab, -5, 100)),
    coolShare: getShare((lab) => hasHueBetween(lab, -180, -50)),
  };
}

/** The bounds are CIELAB hue angles from -180 to 180 degrees. A near gray has no hue. */
function hasHueBetween(lab: Lab, minimum: number, maximum: number): boolean {
  const hue = (Math.atan2(lab.b, lab.a) * 180) / Math.PI;
  return getChroma(lab) > 7 && hue >= minimum && hue <= maximum;
}

function listMainColorNames(colors: ColorShare[]): string[] {
  const shares = new Map<string, number>();
  for (const { lab, share } of colors) {
    const name = getColorName(lab);
    shares.set(name, (shares.get(name) ?? 0) + share);
  }
  return [...shares]
    .filter(
      ([name, share]) =>
        share >= (NEUTRAL_NAMES.includes(name) ? MIN_NEUTRAL_SHARE : MIN_COLOR_SHARE),
    )
    .sort((first, second) => second[1] - first[1])
    .slice(0, MAX_COLOR_NAME_COUNT)
    .map(([name]) => name);
}
