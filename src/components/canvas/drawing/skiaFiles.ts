import {
  FilterMode,
  MipmapMode,
  Skia,
  type SkData,
  type SkImage,
} from '@shopify/react-native-skia';

import { MAX_IMAGE_BYTES } from '@/images/limits';
import type { FileService } from '@/services/types';
import { tileColors } from '@/theme/tileColors';
import { yieldToEventLoop } from '@/utils/yieldToEventLoop';

/** Rejects for a missing file, which `Skia.Data.fromURI` does not do on a device. */
export async function readSkiaData(files: FileService, uri: string): Promise<SkData> {
  return Skia.Data.fromBytes(await files.readUriBytes(uri, MAX_IMAGE_BYTES));
}

function reduceImage(image: SkImage, maxWidth: number): SkImage {
  const width = Math.min(maxWidth, image.width());
  const height = Math.max(1, Math.round((image.height() * width) / image.width()));
  const surface = Skia.Surface.Make(width, height);
  if (!surface) throw new Error(`Skia could not allocate ${width} x ${height} pixels`);
  const canvas = surface.getCanvas();
  canvas.clear(Skia.Color(tileColors.transparencyBackdrop));
  canvas.drawImageRectOptions(
    image,
    Skia.XYWHRect(0, 0, image.width(), image.height()),
    Skia.XYWHRect(0, 0, width, height),
    FilterMode.Linear,
    MipmapMode.Linear,
  );
  const reducedImage = surface.makeImageSnapshot();
  surface.dispose();
  return reducedImage;
}

/** Returns decoded pixels. Skia would otherwise decode on the UI thread, and at the full size. */
export async function decodeImage(
  files: FileService,
  uri: string,
  maxWidth: number,
): Promise<SkImage> {
  // Reading is synchronous on a device, so consecutive images would form one long task.
  await yieldToEventLoop();
  const data = await readSkiaData(files, uri);
  const image = Skia.Image.MakeImageFromEncoded(data);
  data.dispose();
  if (!image) throw new Error(`Skia could not decode the image at uri ${uri}`);
  try {
    return reduceImage(image, maxWidth);
  } finally {
    image.dispose();
  }
}
