export type ImageFormat = 'heic' | 'png' | 'jpeg' | 'gif' | 'webp';

/** The number of leading bytes of a file that `detectImageFormat` reads. */
export const FORMAT_HEADER_BYTES = 128;

const HEIC_BRANDS = ['heic', 'heix', 'heim', 'heis', 'hevc', 'hevx', 'hevm', 'hevs'];

/** Returns the format that the content of a file declares, or null if it is not an accepted one. */
export function detectImageFormat(bytes: Uint8Array): ImageFormat | null {
  const header = String.fromCharCode(...bytes.subarray(0, FORMAT_HEADER_BYTES));
  if (header.startsWith('\x89PNG\r\n\x1a\n')) return 'png';
  if (header.startsWith('\xff\xd8\xff')) return 'jpeg';
  if (header.startsWith('GIF87a') || header.startsWith('GIF89a')) return 'gif';
  if (header.startsWith('RIFF') && header.startsWith('WEBP', 8)) return 'webp';
  if (header.startsWith('ftyp', 4) && hasHeicBrand(header)) return 'heic';
  return null;
}

/** AVIF uses the same container and the same generic `mif1` brand, so only an HEVC brand counts. */
function hasHeicBrand(header: string): boolean {
  const boxSize = header.charCodeAt(2) * 256 + header.charCodeAt(3);
  const brands = header.slice(8, boxSize).match(/[^]{4}/g) ?? [];
  return brands.some((brand) => HEIC_BRANDS.includes(brand));
}
