import { AlphaType, ColorType, Skia } from '@shopify/react-native-skia';
import { File } from 'expo-file-system';
import {
  ImageManipulator,
  type ImageRef,
  SaveFormat,
  type SaveOptions,
} from 'expo-image-manipulator';

import { getAnalysisSize, type ImageSize, type RgbaPixels } from '@/images/pixels';

import type { ImageDecoderService, ImageRegion } from '../types';
import { convertDisplayP3ToSrgb, isDisplayP3Png } from './displayP3';

type ManipulatorContext = ReturnType<typeof ImageManipulator.manipulate>;

/** Releases the bitmaps at once, because the garbage collector does not know how large they are. */
async function withRenderedImage<Result>(
  context: ManipulatorContext,
  readImage: (image: ImageRef) => Promise<Result>,
): Promise<Result> {
  let image: ImageRef | undefined;
  try {
    image = await context.renderAsync();
    return await readImage(image);
  } finally {
    image?.release();
    context.release();
  }
}

function encodeRegion(
  image: ImageRef,
  { top, height, outputSize }: ImageRegion,
  saveOptions: SaveOptions,
): Promise<Uint8Array> {
  const context = ImageManipulator.manipulate(image);
  context.crop({ originX: 0, originY: top, width: image.width, height });
  // Android's filter reads only neighboring pixels, so one large reduction would alias.
  let size: ImageSize = { width: image.width, height };
  while (size.width > outputSize.width || size.height > outputSize.height) {
    size = {
      width: Math.max(outputSize.width, Math.floor(size.width / 2)),
      height: Math.max(outputSize.height, Math.floor(size.height / 2)),
    };
    context.resize(size);
  }
  return withRenderedImage(context, async (region) => {
    const file = new File((await region.saveAsync(saveOptions)).uri);
    const bytes = await file.bytes();
    file.delete();
    return bytes;
  });
}

function readPixels(pngBytes: Uint8Array, size: ImageSize): RgbaPixels {
  const image = Skia.Image.MakeImageFromEncoded(Skia.Data.fromBytes(pngBytes));
  const format = { colorType: ColorType.RGBA_8888, alphaType: AlphaType.Unpremul };
  const data = image?.readPixels(0, 0, { ...size, ...format });
  image?.dispose();
  if (!data) throw new Error('Skia could not read the pixels of the reduced image');
  // On a device Skia returns the stored values, and iOS keeps the gamut of photos and screenshots.
  const bytes = data as Uint8Array;
  return { ...size, data: isDisplayP3Png(pngBytes) ? convertDisplayP3ToSrgb(bytes) : bytes };
}

/** The system's decoders read HEIC and apply orientation; Skia only reads the small result. */
export const nativeImageDecoder: ImageDecoderService = {
  decode: (uri) =>
    withRenderedImage(ImageManipulator.manipulate(uri), async (image) => {
      const size = { width: image.width, height: image.height };
      const outputSize = getAnalysisSize(size);
      const region = { top: 0, height: size.height, outputSize };
      const pngBytes = await encodeRegion(image, region, { format: SaveFormat.PNG });
      return { ...size, pixels: readPixels(pngBytes, outputSize) };
    }),

  renderRegion: (uri, region) =>
    withRenderedImage(ImageManipulator.manipulate(uri), (image) =>
      encodeRegion(image, region, { format: SaveFormat.WEBP, compress: 0.85 }),
    ),
};
