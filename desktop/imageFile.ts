import { createHash } from 'node:crypto';
import { open } from 'node:fs/promises';

import parseExif from 'exif-reader';

import { detectImageFormat, FORMAT_HEADER_BYTES } from '@/images/format';
import { MAX_IMAGE_BYTES } from '@/images/limits';

export interface ImageFile {
  bytes: Uint8Array;
  /** The SHA-256 digest of `bytes`. */
  ref: string;
  modifiedAt: Date;
}

/** The user expects such a file in the library, so leaving it out counts as a failure. */
const IMAGE_EXTENSION = /\.(png|jpe?g|gif|webp|hei[cf]|avif|tiff?|bmp|svg|jxl)$/i;

/** Returns null for a file that is no image at all, and throws for an image that is not accepted. */
export async function readImageFile(filePath: string): Promise<ImageFile | null> {
  const file = await open(filePath, 'r');
  try {
    const { buffer: header } = await file.read(
      Buffer.alloc(FORMAT_HEADER_BYTES),
      0,
      FORMAT_HEADER_BYTES,
      0,
    );
    if (detectImageFormat(header) === null) {
      if (!IMAGE_EXTENSION.test(filePath)) return null;
      throw new Error('It is not a HEIC, PNG, JPEG, GIF or WebP image.');
    }
    const { size, mtime } = await file.stat();
    if (size > MAX_IMAGE_BYTES)
      throw new Error(`It is larger than ${MAX_IMAGE_BYTES / 2 ** 20} MB.`);
    const bytes = await file.readFile();
    return { bytes, ref: createHash('sha256').update(bytes).digest('hex'), modifiedAt: mtime };
  } finally {
    await file.close();
  }
}

/** Returns when the picture was taken, or null if the `exif` block has no plausible time. */
export function parseExifDate(exif: Buffer): Date | null {
  let photo: ReturnType<typeof parseExif>['Photo'];
  try {
    photo = parseExif(exif).Photo;
  } catch {
    // Damaged metadata is no reason to refuse the image.
    return null;
  }
  // exif-reader labels the camera's wall-clock time as UTC. A camera without a clock writes zeros.
  const wallClock = photo?.DateTimeOriginal;
  if (!(wallClock instanceof Date) || !(wallClock.getTime() > 0)) return null;
  // Without an offset, `Date` takes this computer's time zone.
  const offset = photo?.OffsetTimeOriginal?.match(/^[+-]\d\d:\d\d$/)?.[0] ?? '';
  const date = new Date(wallClock.toISOString().replace('Z', offset));
  return date.getTime() > 0 ? date : null;
}
