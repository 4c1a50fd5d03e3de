import {
  convertLab65ToRgb,
  convertRgbToLab65,
  convertRgbToLrgb,
  parseHex,
  serializeHex,
} from 'culori/fn';

/** A CIELAB color under the D65 white point of sRGB. */
export interface Lab {
  l: number;
  a: number;
  b: number;
}

function linearizeChannel(channel: number): number {
  return convertRgbToLrgb({ r: channel / 255, g: 0, b: 0 }).r;
}

const LINEAR_CHANNELS = Array.from({ length: 256 }, (_, channel) => linearizeChannel(channel));

function compressRatio(ratio: number): number {
  return ratio > 216 / 24389 ? Math.cbrt(ratio) : ((24389 / 27) * ratio + 16) / 116;
}

/**
 * Converts sRGB channels from 0 to 255. Color search converts every palette color of the library,
 * and without a JIT this is several times faster than culori's chain of color objects.
 */
export function convertRgbToLab(red: number, green: number, blue: number): Lab {
  const r = LINEAR_CHANNELS[red] ?? linearizeChannel(red);
  const g = LINEAR_CHANNELS[green] ?? linearizeChannel(green);
  const b = LINEAR_CHANNELS[blue] ?? linearizeChannel(blue);
  // The sRGB to XYZ matrix, with each row divided by that coordinate of the white point.
  const x = compressRatio(0.433887345566 * r + 0.376224009137 * g + 0.189888645296 * b);
  const y = compressRatio(0.212639005872 * r + 0.715168678768 * g + 0.072192315361 * b);
  const z = compressRatio(0.017750040071 * r + 0.109447620855 * g + 0.872802339074 * b);
  return { l: 116 * y - 16, a: 500 * (x - y), b: 200 * (y - z) };
}

export function convertHexToLab(hex: string): Lab {
  const rgb = parseHex(hex);
  if (!rgb) throw new Error(`hex must be a color such as #1a2b3c, got "${hex}"`);
  return convertRgbToLab65(rgb);
}

export function convertLabToHex(lab: Lab): string {
  return serializeHex(convertLab65ToRgb(lab));
}

/** Returns the CIE76 color difference. */
export function getDeltaE(first: Lab, second: Lab): number {
  return Math.hypot(first.l - second.l, first.a - second.a, first.b - second.b);
}

export function getChroma({ a, b }: Lab): number {
  return Math.hypot(a, b);
}
