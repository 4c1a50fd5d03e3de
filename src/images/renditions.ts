import type { ImageSize } from './pixels';

/** Height over width. The server crops a taller thumbnail, and cuts a taller image into segments. */
export const MAX_ASPECT_RATIO = 2.2;

/** One full-width strip of a tall image. `top` and `height` are in pixels of the original. */
export interface ImageSegment {
  ref: string;
  top: number;
  height: number;
}

export function getThumbRef(assetRef: string): string {
  return `${assetRef}.thumb`;
}

export function getPreviewRef(assetRef: string): string {
  return `${assetRef}.preview`;
}

function getSegmentHeight(width: number): number {
  return Math.round(width * MAX_ASPECT_RATIO);
}

/** Returns the height of the top part of the image that its thumbnail and its blurhash show. */
export function getThumbCropHeight({ width, height }: ImageSize): number {
  return Math.min(height, getSegmentHeight(width));
}

/** Returns the segments of an image from top to bottom, or none if it is not a tall image. */
export function listSegments(assetRef: string, { width, height }: ImageSize): ImageSegment[] {
  const segmentHeight = getSegmentHeight(width);
  if (segmentHeight === 0 || height <= segmentHeight) return [];
  return Array.from({ length: Math.ceil(height / segmentHeight) }, (_, index) => ({
    ref: `${assetRef}.segment-${index}`,
    top: index * segmentHeight,
    height: Math.min(segmentHeight, height - index * segmentHeight),
  }));
}
