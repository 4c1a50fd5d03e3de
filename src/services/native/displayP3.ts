import { convertP3ToXyz65, convertXyz65ToRgb } from 'culori/fn';

/** A PNG `cICP` chunk: its length and type, the Display P3 primaries, the sRGB transfer function. */
const DISPLAY_P3_CHUNK = [0, 0, 0, 4, 0x63, 0x49, 0x43, 0x50, 12, 13];

export function isDisplayP3Png(bytes: Uint8Array): boolean {
  return bytes.some((_, start) =>
    DISPLAY_P3_CHUNK.every((byte, offset) => bytes[start + offset] === byte),
  );
}

/** Converts RGBA bytes. Colors outside the sRGB gamut are clipped, and alpha is kept. */
export function convertDisplayP3ToSrgb(data: Uint8Array): Uint8ClampedArray {
  const converted = Uint8ClampedArray.from(data);
  for (let offset = 0; offset < data.length; offset += 4) {
    const [red = 0, green = 0, blue = 0] = data.subarray(offset, offset + 3);
    const xyz = convertP3ToXyz65({ r: red / 255, g: green / 255, b: blue / 255 });
    const { r, g, b } = convertXyz65ToRgb(xyz);
    converted.set([r * 255, g * 255, b * 255], offset);
  }
  return converted;
}
