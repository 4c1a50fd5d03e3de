import { convertLab65ToRgb, convertRgbToLab65, parseHex, serializeHex } from 'culori/fn';

/** A CIELAB color under the D65 white point of sRGB. */
export interface Lab {
  l: number;
  a: number;
  b: number;
}

/** Converts sRGB channels from 0 to 255. */
export function convertRgbToLab(red: number, green: number, blue: number): Lab {
  return convertRgbToLab65({ r: red / 255, g: green / 255, b: blue / 255 });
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
