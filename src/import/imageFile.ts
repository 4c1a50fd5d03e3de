import { computeBlurhash } from '@/images/blurhash';
import type { ImageCache } from '@/images/cache/imageCache';
import { detectImageFormat, FORMAT_HEADER_BYTES } from '@/images/format';
import { MAX_IMAGE_BYTES, MAX_IMAGE_PIXELS } from '@/images/limits';
import { computePalette } from '@/images/palette';
import { getThumbRef } from '@/images/renditions';
import type { CaptureImage } from '@/library/commands/importCommands';
import type { FileService, Services } from '@/services/types';

import type { RejectionReason } from './items';

export interface ImageFileDependencies {
  services: Pick<Services, 'files' | 'imageDecoder'>;
  imageCache: Pick<ImageCache, 'addOriginal'>;
  computeSha256: (bytes: Uint8Array) => Promise<ArrayBuffer>;
}

export type AnalyzedImage = CaptureImage & { assetRef: string };

/** Returns why the file cannot be imported, based on its size and first bytes, or null. */
export async function checkImageFile(
  files: FileService,
  path: string,
): Promise<RejectionReason | null> {
  const byteSize = await files.getByteSize(path);
  if (!byteSize) return 'unreadable';
  if (byteSize > MAX_IMAGE_BYTES) return 'tooLarge';
  const format = detectImageFormat(
    await files.readUriBytes(files.getUri(path), FORMAT_HEADER_BYTES),
  );
  return format ? null : 'unsupportedFormat';
}

/** Returns what a capture records about the image at `path`, or why it cannot be imported. */
export async function analyzeImageFile(
  { services: { files, imageDecoder }, computeSha256 }: ImageFileDependencies,
  path: string,
): Promise<AnalyzedImage | RejectionReason> {
  const reason = await checkImageFile(files, path);
  if (reason) return reason;
  const decodedImage = await imageDecoder.decode(files.getUri(path)).catch(() => null);
  if (!decodedImage) return 'unreadable';
  const { width, height, pixels } = decodedImage;
  if (width * height > MAX_IMAGE_PIXELS) return 'tooManyPixels';

  const bytes = await files.readBytes(path);
  const digest = new Uint8Array(await computeSha256(bytes));
  const assetRef = Array.from(digest, (byte) => byte.toString(16).padStart(2, '0')).join('');
  return {
    assetRef,
    thumbRef: getThumbRef(assetRef),
    width,
    height,
    byteSize: bytes.length,
    blurhash: computeBlurhash(pixels, { width, height }),
    palette: computePalette(pixels),
  };
}

/** Copies the file into the image cache, then runs the command that queues its upload. */
export function storeImageFile<Result>(
  { services: { files }, imageCache }: ImageFileDependencies,
  { path, image }: { path: string; image: AnalyzedImage },
  runCommand: () => Promise<Result>,
): Promise<Result> {
  const writeFile = (target: string): Promise<void> =>
    files.copyFromUri(files.getUri(path), target);
  return imageCache.addOriginal({ assetRef: image.assetRef, size: image, writeFile }, runCommand);
}
