import { convertLabToLch, convertRgbToOklab, convertLab65ToRgb } from 'culori/fn';

import type { Lab } from './lab';

/** Below this OKLCH chroma a color reads as black, gray or white. */
const NEUTRAL_CHROMA = 0.028;

/** Returns the basic English name of a color. Hues are in OKLCH, where blue does not turn purple. */
export function getColorName(lab: Lab): string {
  const {
    l: lightness,
    c: chroma,
    h: hue = 0,
  } = convertLabToLch(convertRgbToOklab(convertLab65ToRgb(lab)));
  if (lightness < 0.2) return 'black';
  if (chroma < NEUTRAL_CHROMA)
    return lightness < 0.3 ? 'black' : lightness > 0.92 ? 'white' : 'gray';
  if (hue < 10 || hue >= 330) return lightness > 0.55 ? 'pink' : hue < 10 ? 'red' : 'purple';
  if (hue < 38) return lightness > 0.72 ? 'pink' : chroma < 0.08 ? 'brown' : 'red';
  if (hue < 45 && chroma > 0.13 && lightness < 0.58) return 'red';
  if (hue < 112) {
    if (lightness < 0.58) return hue > 100 ? 'green' : 'brown';
    if (chroma < 0.08) return lightness < 0.66 ? 'brown' : 'beige';
    return hue < 78 ? 'orange' : 'yellow';
  }
  if (hue < 172) return 'green';
  if (hue < 215) return 'teal';
  return hue < 282 ? 'blue' : 'purple';
}
