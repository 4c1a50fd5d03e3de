import type { ImageRegion } from '@/services/types';

import type { ImageSize } from '../pixels';
import { getPreviewRef, getThumbCropHeight, getThumbRef, listSegments } from '../renditions';
import { getAssetRef } from './cacheTable';

const MAX_THUMB_WIDTH = 540;
const MAX_RENDITION_SIDE = 4096;

/** Returns the region of the original that the rendition `ref` shows, as the server renders it. */
export function getRenditionRegion(ref: string, size: ImageSize): ImageRegion | null {
  const assetRef = getAssetRef(ref);

  function fitRegion(top: number, height: number, maxWidth: number): ImageRegion {
    const scale = Math.min(1, maxWidth / size.width, MAX_RENDITION_SIDE / height);
    const scaleSide = (side: number): number => Math.max(1, Math.round(side * scale));
    return { top, height, outputSize: { width: scaleSide(size.width), height: scaleSide(height) } };
  }

  if (ref === getThumbRef(assetRef)) return fitRegion(0, getThumbCropHeight(size), MAX_THUMB_WIDTH);
  if (ref === getPreviewRef(assetRef)) return fitRegion(0, size.height, MAX_RENDITION_SIDE);
  const segment = listSegments(assetRef, size).find((candidate) => candidate.ref === ref);
  return segment ? fitRegion(segment.top, segment.height, MAX_RENDITION_SIDE) : null;
}
