import type { Capture } from '@/api/records';
import type { ImageSize } from '@/images/pixels';
import {
  getPreviewRef,
  getThumbCropHeight,
  getThumbRef,
  listSegments,
  MAX_ASPECT_RATIO,
} from '@/images/renditions';

import type { Frame } from './geometry';

export interface ImageItem extends Frame {
  capture: Pick<Capture, 'assetRef' | 'width' | 'height'> | null;
}

/** One rendition to hold in memory at `width` pixels. Skia cannot decode every original. */
export interface ImageRequest {
  assetRef: string;
  ref: string;
  width: number;
  byteCount: number;
}

/** The decoded images of one view stay under this size. */
export const VISIBLE_BYTE_LIMIT = 64 * 1024 * 1024;
export const BYTES_PER_PIXEL = 4;
/** The largest width step that a thumbnail has the pixels for. */
export const THUMB_WIDTH_STEP = 512;
/** A rendition that is this much shorter than its frame is stretched over it. */
export const STRETCH_TOLERANCE = 1.02;
const MAX_WIDTH = 2048;
const MIN_WIDTH = 16;

/** Returns where the whole image lies when it covers `frame`: centered, and cropped from the top. */
export function getCoverFrame(frame: Frame, { width, height }: ImageSize): Frame {
  const scale = Math.max(frame.w / width, frame.h / height);
  const w = width * scale;
  return { x: frame.x + (frame.w - w) / 2, y: frame.y, w, h: height * scale };
}

/** Rounds up to a power of √2, so that a small change of zoom needs no decoding. */
function roundWidth(width: number): number {
  return Math.round(2 ** (Math.ceil(2 * Math.log2(Math.max(MIN_WIDTH, width))) / 2));
}

function getRequest(item: ImageItem, pixelsPerUnit: number, maxWidth: number): ImageRequest | null {
  const { capture } = item;
  if (!capture?.assetRef || capture.width <= 0 || capture.height <= 0) return null;
  const { assetRef } = capture;
  const cover = getCoverFrame(item, capture);
  const width = Math.min(roundWidth(cover.w * pixelsPerUnit), maxWidth, capture.width);
  const showsOnlyTop = item.h <= cover.w * MAX_ASPECT_RATIO * STRETCH_TOLERANCE;
  const sourceHeight = showsOnlyTop ? getThumbCropHeight(capture) : capture.height;
  const byteCount = width * Math.ceil((width * sourceHeight) / capture.width) * BYTES_PER_PIXEL;

  if (!showsOnlyTop) return { assetRef, ref: getPreviewRef(assetRef), width, byteCount };
  if (width <= THUMB_WIDTH_STEP) return { assetRef, ref: getThumbRef(assetRef), width, byteCount };
  // The preview of a tall image is narrow, and its first segment has the full width.
  const ref = listSegments(assetRef, capture)[0]?.ref ?? getPreviewRef(assetRef);
  return { assetRef, ref, width, byteCount };
}

/**
 * Returns one request for each asset that `items` show, in their order. When the requests exceed
 * `VISIBLE_BYTE_LIMIT`, the widest ones lose resolution first.
 */
export function planImageRequests(
  items: readonly ImageItem[],
  pixelsPerUnit: number,
  maxWidth = MAX_WIDTH,
): ImageRequest[] {
  const requestsByAsset = new Map<string, ImageRequest>();
  for (const item of items) {
    const request = getRequest(item, pixelsPerUnit, Math.round(maxWidth));
    if (request && request.byteCount > (requestsByAsset.get(request.assetRef)?.byteCount ?? 0)) {
      requestsByAsset.set(request.assetRef, request);
    }
  }
  const requests = [...requestsByAsset.values()];
  const byteCount = requests.reduce((sum, request) => sum + request.byteCount, 0);
  return byteCount <= VISIBLE_BYTE_LIMIT || maxWidth < 2
    ? requests
    : planImageRequests(items, pixelsPerUnit, maxWidth / Math.SQRT2);
}
