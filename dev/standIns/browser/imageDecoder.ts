import { getAnalysisSize, type ImageSize } from '@/images/pixels';
import type { ImageDecoderService, ImageRegion } from '@/services/types';

/** Decodes every accepted format but HEIC, which Chromium does not support. */
export const browserImageDecoder: ImageDecoderService = {
  async decode(uri) {
    const bitmap = await loadBitmap(uri);
    const size: ImageSize = { width: bitmap.width, height: bitmap.height };
    const outputSize = getAnalysisSize(size);
    const context = drawRegion(bitmap, { top: 0, height: size.height, outputSize });
    return { ...size, pixels: context.getImageData(0, 0, outputSize.width, outputSize.height) };
  },

  async renderRegion(uri, region) {
    const { canvas } = drawRegion(await loadBitmap(uri), region);
    const blob = await canvas.convertToBlob({ type: 'image/webp', quality: 0.85 });
    return new Uint8Array(await blob.arrayBuffer());
  },
};

async function loadBitmap(uri: string): Promise<ImageBitmap> {
  return createImageBitmap(await (await fetch(uri)).blob());
}

function drawRegion(
  bitmap: ImageBitmap,
  { top, height, outputSize }: ImageRegion,
): OffscreenCanvasRenderingContext2D {
  const canvas = new OffscreenCanvas(outputSize.width, outputSize.height);
  const context = canvas.getContext('2d', { willReadFrequently: true })!;
  context.imageSmoothingQuality = 'high';
  context.drawImage(
    bitmap,
    0,
    top,
    bitmap.width,
    height,
    0,
    0,
    outputSize.width,
    outputSize.height,
  );
  bitmap.close();
  return context;
}
