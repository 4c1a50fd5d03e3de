import type { ImageRegion, Services } from '@/services/types';

import { detectImageFormat, FORMAT_HEADER_BYTES } from '../format';
import type { ImageSize } from '../pixels';
import { getPreviewRef, getThumbCropHeight, getThumbRef, listSegments } from '../renditions';
import { getAssetRef } from './cacheTable';

const MAX_THUMB_WIDTH = 540;
const MAX_RENDITION_SIDE = 4096;

/** Returns the region of the original that the rendition `ref` shows, as the server renders it. */
function getRenditionRegion(ref: string, size: ImageSize): ImageRegion {
  const assetRef = getAssetRef(ref);

  function fitRegion(top: number, height: number, maxWidth: number): ImageRegion {
    const scale = Math.min(1, maxWidth / size.width, MAX_RENDITION_SIDE / height);
    const scaleSide = (side: number): number => Math.max(1, Math.round(side * scale));
    return { top, height, outputSize: { width: scaleSide(size.width), height: scaleSide(height) } };
  }

  if (ref === getThumbRef(assetRef)) return fitRegion(0, getThumbCropHeight(size), MAX_THUMB_WIDTH);
  if (ref === getPreviewRef(assetRef)) return fitRegion(0, size.height, MAX_RENDITION_SIDE);
  const segment = listSegments(assetRef, size).find((candidate) => candidate.ref === ref);
  if (!segment) throw new Error(`ref names no rendition of its asset: ${ref}`);
  return fitRegion(segment.top, segment.height, MAX_RENDITION_SIDE);
}

/** Any GIF may be animated. An animated WebP has an `ANIM` chunk near its start. */
function mayBeAnimated(header: Uint8Array): boolean {
  const format = detectImageFormat(header);
  return format === 'gif' || (format === 'webp' && String.fromCharCode(...header).includes('ANIM'));
}

/** Renders the rendition `ref` of an original on this device to `path`. */
export async function writeRendition(
  { files, imageDecoder }: Pick<Services, 'files' | 'imageDecoder'>,
  {
    original,
    ref,
    path,
  }: { original: { uri: string; size: ImageSize }; ref: string; path: string },
): Promise<void> {
  const isPreview = ref === getPreviewRef(getAssetRef(ref));
  // The decoder renders one frame, so an animation is its own preview.
  if (isPreview && mayBeAnimated(await files.readUriBytes(original.uri, FORMAT_HEADER_BYTES))) {
    await files.copyFromUri(original.uri, path);
    return;
  }
  const region = getRenditionRegion(ref, original.size);
  await files.writeBytes(path, await imageDecoder.renderRegion(original.uri, region));
}
