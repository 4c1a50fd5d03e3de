import { fileURLToPath } from 'node:url';

import sharp from 'sharp';

import { getAnalysisSize } from '@/images/pixels';
import type { ImageDecoderService } from '@/services/types';

/** Decodes every accepted format but HEIC, for which sharp's prebuilt binary has no codec. */
export const nodeImageDecoder: ImageDecoderService = {
  async decode(uri) {
    const image = sharp(fileURLToPath(uri), { autoOrient: true });
    const size = (await image.metadata()).autoOrient;
    const analysisSize = getAnalysisSize(size);
    const data = await image
      .resize({ ...analysisSize, fit: 'fill' })
      .toColourspace('srgb')
      .ensureAlpha()
      .raw()
      .toBuffer();
    return { ...size, pixels: { ...analysisSize, data } };
  },

  async renderRegion(uri, { top, height, outputSize }) {
    const image = sharp(fileURLToPath(uri), { autoOrient: true });
    const { width } = (await image.metadata()).autoOrient;
    return image
      .extract({ left: 0, top, width, height })
      .resize({ ...outputSize, fit: 'fill' })
      .webp()
      .toBuffer();
  },
};
