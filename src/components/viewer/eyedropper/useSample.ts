import { skipToken, useQuery } from '@tanstack/react-query';

import { useAssetUri } from '@/components/images/useAssetUri';
import type { RgbaPixels } from '@/images/pixels';
import { useServices } from '@/stores/ServicesContext';
import type { Point } from '@/utils/geometry';

import { intersectRects, type PageImage } from '../geometry';
import { listImageParts } from '../imageParts';
import { useUiThreadValue } from '../useUiThreadValue';
import { readImageRect, type ViewerMotion } from '../viewerMotion';
import { clampPoint, getPixelAt, mapPixelToRendition, readPixelHex } from './sampling';
import { decodePixels } from './skiaPixels';

export type Sample =
  | { state: 'loading' | 'unavailable' }
  | { state: 'ready'; pixels: RgbaPixels; position: Point; hex: string | null };

/** Returns the sample point, kept on the visible part of the image. */
export function readSamplePoint(values: ViewerMotion, image: PageImage): Point {
  'worklet';
  const visibleRect = intersectRects(readImageRect(values, image), values.bounds.get());
  return clampPoint(values.samplePoint.get(), visibleRect);
}

/** Follows the pixel under the sample point, whether the point or the image moves. */
export function useSample(values: ViewerMotion, image: PageImage, assetRef: string): Sample {
  const { files } = useServices();
  const pixelIndex = useUiThreadValue(() => {
    'worklet';
    const { x, y } = getPixelAt(
      readSamplePoint(values, image),
      readImageRect(values, image),
      image,
    );
    return y * image.width + x;
  }, -1);
  const pixel = { x: pixelIndex % image.width, y: Math.floor(pixelIndex / image.width) };
  const part = listImageParts(assetRef, image).find(
    ({ top, height }) => pixel.y >= top && pixel.y < top + height,
  );

  const { state, uri } = useAssetUri(part?.ref ?? null);
  const { data: pixels, isError } = useQuery({
    queryKey: ['pixels', uri],
    queryFn: uri === null ? skipToken : () => decodePixels(files, uri),
    staleTime: Infinity,
    // A decoded rendition takes up to 64 MB.
    gcTime: 0,
    structuralSharing: false,
  });

  if (!part) return { state: 'loading' };
  if (!pixels) return { state: isError || state === 'unavailable' ? 'unavailable' : 'loading' };
  const position = mapPixelToRendition(pixel, image.width, part, pixels);
  return { state: 'ready', pixels, position, hex: readPixelHex(pixels, position) };
}
