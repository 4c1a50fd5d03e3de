import sharp, { type Sharp } from 'sharp';

import { averageByShare, computeColorHistogram } from '@/images/histogram';
import { MAX_IMAGE_PIXELS } from '@/images/limits';
import { getAnalysisSize, type ImageSize, type RgbaPixels } from '@/images/pixels';

import type { RgbImage } from './recognition/raster';

/** Recognition holds about four bytes a pixel in every worker, so a larger image is reduced. */
const MAX_RECOGNITION_PIXELS = 48_000_000;

/** The pipeline yields the first frame, upright and in sRGB. */
function openImage(bytes: Uint8Array): Sharp {
  return sharp(bytes, {
    autoOrient: true,
    failOn: 'truncated',
    limitInputPixels: MAX_IMAGE_PIXELS,
  }).toColourspace('srgb');
}

/** Returns the displayed size and the EXIF block. sharp can read these from HEIC too. */
export async function readImageHeader(bytes: Uint8Array): Promise<ImageSize & { exif?: Buffer }> {
  // The server checks every image first, so a decoder's own limits must not refuse it here.
  const { autoOrient, exif } = await sharp(bytes, {
    limitInputPixels: false,
    unlimited: true,
  }).metadata();
  return { ...autoOrient, exif };
}

export async function decodeForAnalysis(bytes: Uint8Array): Promise<RgbaPixels> {
  const size = getAnalysisSize(await readImageHeader(bytes));
  const data = await openImage(bytes)
    .resize({ ...size, fit: 'fill' })
    .ensureAlpha()
    .raw()
    .toBuffer();
  return { ...size, data };
}

/** Puts light artwork on black and dark artwork on white, judged by its analysis `pixels`. */
export async function decodeForRecognition(
  bytes: Uint8Array,
  pixels: RgbaPixels,
): Promise<RgbImage> {
  const { width, height } = await readImageHeader(bytes);
  const scale = Math.min(1, Math.sqrt(MAX_RECOGNITION_PIXELS / (width * height)));
  const isLight = averageByShare(computeColorHistogram(pixels), (lab) => lab.l) > 50;
  const { data, info } = await openImage(bytes)
    .flatten({ background: isLight ? 'black' : 'white' })
    .resize({ width: Math.ceil(width * scale) })
    .raw()
    .toBuffer({ resolveWithObject: true });
  return { width: info.width, height: info.height, data };
}
