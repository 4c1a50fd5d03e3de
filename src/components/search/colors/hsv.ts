import { convertHsvToRgb, convertRgbToHsv, parseHex, serializeHex } from 'culori/fn';

/** `h` is in degrees; `s` and `v` are fractions. */
export interface Hsv {
  h: number;
  s: number;
  v: number;
}

export function convertHsvToHex(hsv: Hsv): string {
  return serializeHex(convertHsvToRgb(hsv));
}

/** Reads 3 or 6 hex digits, with or without `#`. A gray has no hue, so it keeps `previousHue`. */
export function parseHexInput(text: string, previousHue: number): Hsv | null {
  const digits = text.trim().replace(/^#+/, '');
  const rgb = [3, 6].includes(digits.length) ? parseHex(digits) : undefined;
  if (!rgb) return null;
  const { h = previousHue, s, v } = convertRgbToHsv(rgb);
  return { h, s, v };
}
