/** An upright sRGB image, four bytes a pixel in row order, with straight (not premultiplied) alpha. */
export interface RgbaPixels {
  width: number;
  height: number;
  data: Uint8Array | Uint8ClampedArray;
}

export interface ImageSize {
  width: number;
  height: number;
}

/** Palette, blurhash and descriptors read a copy this small, which keeps them cheap without a JIT. */
const ANALYSIS_SIDE = 64;

/**
 * Returns the size to which a decoder scales an image before analysis. The aspect ratio is not
 * kept: the analysis depends on area shares only, and a very tall page would become one pixel wide.
 */
export function getAnalysisSize({ width, height }: ImageSize): ImageSize {
  return { width: Math.min(width, ANALYSIS_SIDE), height: Math.min(height, ANALYSIS_SIDE) };
}
