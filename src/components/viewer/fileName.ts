import { format } from 'date-fns/format';

import type { Capture } from '@/api/records';
import type { ImageFormat } from '@/images/format';

/** In code points. At four bytes each, the name stays below the 255 bytes of most file systems. */
const MAX_STEM_LENGTH = 60;
const FORBIDDEN_CHARACTERS = /[\u0000-\u001f\u007f/\\:*?"<>|%#]+/g;
const IMAGE_EXTENSION = /\.(heic|heif|png|jpe?g|gif|webp)$/i;

/** Names an exported image after its title, or else after its date. */
export function createFileName(
  { title, createdAt }: Pick<Capture, 'title' | 'createdAt'>,
  imageFormat: ImageFormat,
): string {
  const words = (title ?? '')
    .replace(IMAGE_EXTENSION, '')
    .replace(FORBIDDEN_CHARACTERS, ' ')
    .replace(/\s+/g, ' ');
  // A leading dot hides a file, and Windows drops a trailing one.
  const stem = Array.from(words)
    .slice(0, MAX_STEM_LENGTH)
    .join('')
    .replace(/^[. ]+|[. ]+$/g, '');
  const fallbackStem = `Tearsheet ${format(createdAt, 'yyyy-MM-dd HH.mm')}`;
  return `${stem || fallbackStem}.${imageFormat === 'jpeg' ? 'jpg' : imageFormat}`;
}
