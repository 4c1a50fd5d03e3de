import PQueue from 'p-queue';

import type { ImageSource } from '@/images/cache/types';
import { getThumbRef } from '@/images/renditions';

import { BYTES_PER_PIXEL, THUMB_WIDTH_STEP, type ImageRequest } from './resolution';

/** Images that have left the view stay, for the way back, until all images exceed this size. */
export const DECODED_BYTE_LIMIT = 96 * 1024 * 1024;

export interface Bitmap {
  width(): number;
  height(): number;
  dispose(): void;
}

interface DecodedImagesOptions<Image> {
  source: Pick<ImageSource, 'load'>;
  /** Decodes a local file, reduced to at most `width` pixels. */
  decodeImage: (uri: string, width: number) => Promise<Image>;
  onChange: () => void;
}

export interface DecodedImages<Image> {
  /** Replaces the previous requests. Earlier ones are served first. */
  setRequests(requests: readonly ImageRequest[]): void;
  /** Returns the best image so far. It is valid until the caller next yields. */
  getImage(assetRef: string): Image | null;
  hasFailed(assetRef: string): boolean;
  /** Loads the failed requests again. */
  retry(): void;
  dispose(): void;
}

interface Rendition {
  ref: string;
  width: number;
}

/** Up to twice the requested width still looks right without mipmaps. */
function isSufficient(held: Rendition, request: Rendition): boolean {
  return held.ref === request.ref && held.width >= request.width && held.width <= 2 * request.width;
}

export function createDecodedImages<Image extends Bitmap>({
  source,
  decodeImage,
  onChange,
}: DecodedImagesOptions<Image>): DecodedImages<Image> {
  // All by assetRef. `heldImages` is ordered from the least to the most recently requested.
  const heldImages = new Map<string, Rendition & { image: Image; byteCount: number }>();
  const loads = new Map<string, Rendition & { controller: AbortController }>();
  const failedAssetRefs = new Set<string>();
  let requests = new Map<string, ImageRequest>();
  // A preview takes up to 64 MiB while it is decoded.
  const decodeQueue = new PQueue({ concurrency: 1 });
  let totalByteCount = 0;

  function releaseImage(assetRef: string): void {
    const held = heldImages.get(assetRef);
    if (!held) return;
    heldImages.delete(assetRef);
    totalByteCount -= held.byteCount;
    held.image.dispose();
  }

  /** Releases images that are out of view, and then those that are larger than requested. */
  function enforceLimit(): void {
    const releasedAssetRefs: string[] = [];
    for (const [assetRef, held] of heldImages) {
      if (totalByteCount <= DECODED_BYTE_LIMIT) break;
      const request = requests.get(assetRef);
      if (request && held.width <= request.width) continue;
      releaseImage(assetRef);
      releasedAssetRefs.push(assetRef);
    }
    for (const request of releasedAssetRefs.flatMap((assetRef) => requests.get(assetRef) ?? [])) {
      if (!loads.has(request.assetRef)) void loadRequest(request);
    }
  }

  async function loadRendition(
    assetRef: string,
    { ref, width }: Rendition,
    signal: AbortSignal,
  ): Promise<void> {
    // Items that show nothing yet download first.
    const priority = heldImages.has(assetRef) ? 'nearby' : 'visible';
    const uri = await source.load(ref, { priority, signal });
    const image = await decodeQueue.add(async () =>
      signal.aborted ? null : decodeImage(uri, width),
    );
    if (!image) return;
    if (signal.aborted) return image.dispose();
    const byteCount = image.width() * image.height() * BYTES_PER_PIXEL;
    releaseImage(assetRef);
    heldImages.set(assetRef, { ref, width, image, byteCount });
    totalByteCount += byteCount;
    enforceLimit();
    onChange();
  }

  async function loadRequest({ assetRef, ref, width }: ImageRequest): Promise<void> {
    const controller = new AbortController();
    const { signal } = controller;
    loads.set(assetRef, { ref, width, controller });
    const thumb = { ref: getThumbRef(assetRef), width: Math.min(width, THUMB_WIDTH_STEP) };
    // The thumbnail is usually on the device, and shows while the larger rendition downloads.
    const needsThumb = ref !== thumb.ref && (heldImages.get(assetRef)?.width ?? 0) < thumb.width;
    if (needsThumb) await Promise.allSettled([loadRendition(assetRef, thumb, signal)]);
    if (signal.aborted) return;

    const [result] = await Promise.allSettled([loadRendition(assetRef, { ref, width }, signal)]);
    if (signal.aborted) return;
    loads.delete(assetRef);
    if (result.status === 'fulfilled') failedAssetRefs.delete(assetRef);
    else failedAssetRefs.add(assetRef);
    onChange();
  }

  function setRequests(nextRequests: readonly ImageRequest[]): void {
    requests = new Map(nextRequests.map((request) => [request.assetRef, request]));
    for (const [assetRef, load] of loads) {
      const request = requests.get(assetRef);
      if (request && isSufficient(load, request)) continue;
      load.controller.abort();
      loads.delete(assetRef);
    }
    for (const request of nextRequests) {
      const held = heldImages.get(request.assetRef);
      if (held && heldImages.delete(request.assetRef)) heldImages.set(request.assetRef, held);
      const isServed = loads.has(request.assetRef) || (held && isSufficient(held, request));
      if (!isServed) void loadRequest(request);
    }
  }

  return {
    setRequests,
    getImage: (assetRef) => heldImages.get(assetRef)?.image ?? null,
    hasFailed: (assetRef) => failedAssetRefs.has(assetRef),
    retry: () => setRequests([...requests.values()]),
    dispose() {
      setRequests([]);
      [...heldImages.keys()].forEach(releaseImage);
    },
  };
}
