import { AlphaType, ColorType, Skia, type SkImage } from '@shopify/react-native-skia';

import { readSkiaData } from '@/components/canvas/drawing/skiaFiles';
import type { RgbaPixels } from '@/images/pixels';
import type { FileService } from '@/services/types';

const RGBA_FORMAT = { colorType: ColorType.RGBA_8888, alphaType: AlphaType.Unpremul };

/** Decodes a whole rendition once, since Skia would decode it again for each pixel that is read. */
export async function decodePixels(files: FileService, uri: string): Promise<RgbaPixels> {
  const encoded = await readSkiaData(files, uri);
  const image = Skia.Image.MakeImageFromEncoded(encoded);
  if (!image) throw new Error(`Skia cannot decode ${uri}`);
  const size = { width: image.width(), height: image.height() };
  const data = image.readPixels(0, 0, { ...size, ...RGBA_FORMAT });
  image.dispose();
  if (!(data instanceof Uint8Array)) throw new Error(`Skia cannot read the pixels of ${uri}`);
  return { ...size, data };
}

export function createPatchImage(patch: Uint8Array, sideLength: number): SkImage | null {
  const info = { width: sideLength, height: sideLength, ...RGBA_FORMAT };
  return Skia.Image.MakeImage(info, Skia.Data.fromBytes(patch), patch.length / sideLength);
}
