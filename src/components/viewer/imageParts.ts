import type { ImageSize } from '@/images/pixels';
import { getPreviewRef, listSegments, type ImageSegment } from '@/images/renditions';

import { isTallImage } from './geometry';

/** Returns the renditions that make up an image in the viewer, from top to bottom. */
export function listImageParts(assetRef: string, size: ImageSize): ImageSegment[] {
  return isTallImage(size)
    ? listSegments(assetRef, size)
    : [{ ref: getPreviewRef(assetRef), top: 0, height: size.height }];
}
