import {
  AlphaType,
  BlurStyle,
  ColorType,
  Skia,
  type SkCanvas,
  type SkImage,
  type SkPaint,
  type SkParagraph,
  type SkRect,
  type SkTypefaceFontProvider,
} from '@shopify/react-native-skia';
import { decode, isBlurhashValid } from 'blurhash';

import type { Frame } from '@/canvas/geometry';
import { BYTES_PER_PIXEL } from '@/canvas/resolution';
import { canvasColors } from '@/theme/canvasColors';
import type { Point } from '@/utils/geometry';

import { buildParagraph, type ParagraphOptions } from './paragraphs';
import { createRecordingCache } from './recordingCache';

const BLUR_SIDE = 12;
const SHADOW_SIGMA = 7;

/** The Skia objects that drawing reuses. A picture keeps its own references to what it shows. */
export interface DrawingResources {
  shadowPaint: SkPaint;
  /** The paint is shared, so its color holds until the next call. */
  getFillPaint(color: string): SkPaint;
  getBlurImage(blurhash: string): SkImage | null;
  drawText(canvas: SkCanvas, position: Point, options: ParagraphOptions): void;
  releaseUnused(): void;
  dispose(): void;
}

export function toRect({ x, y, w, h }: Frame): SkRect {
  return { x, y, width: w, height: h };
}

function decodeBlurhash(blurhash: string): SkImage {
  const data = Skia.Data.fromBytes(new Uint8Array(decode(blurhash, BLUR_SIDE, BLUR_SIDE)));
  const format = { colorType: ColorType.RGBA_8888, alphaType: AlphaType.Opaque };
  const info = { width: BLUR_SIDE, height: BLUR_SIDE, ...format };
  return Skia.Image.MakeImage(info, data, BLUR_SIDE * BYTES_PER_PIXEL) as SkImage;
}

export function createDrawingResources(fontProvider: SkTypefaceFontProvider): DrawingResources {
  const paragraphs = createRecordingCache<SkParagraph>();
  const blurImages = createRecordingCache<SkImage>();
  const fillPaint = Skia.Paint();
  const shadowPaint = Skia.Paint();
  shadowPaint.setColor(Skia.Color(canvasColors.itemShadow));
  shadowPaint.setMaskFilter(Skia.MaskFilter.MakeBlur(BlurStyle.Normal, SHADOW_SIGMA, true));

  function releaseUnused(): void {
    paragraphs.releaseUnused();
    blurImages.releaseUnused();
  }

  return {
    shadowPaint,
    getFillPaint(color) {
      fillPaint.setColor(Skia.Color(color));
      return fillPaint;
    },
    getBlurImage: (blurhash) =>
      isBlurhashValid(blurhash).result
        ? blurImages.getOrCreate(blurhash, () => decodeBlurhash(blurhash))
        : null,
    drawText(canvas, { x, y }, options) {
      paragraphs
        .getOrCreate(JSON.stringify(options), () => buildParagraph(fontProvider, options))
        .paint(canvas, x, y);
    },
    releaseUnused,
    dispose() {
      releaseUnused();
      fillPaint.dispose();
      shadowPaint.dispose();
    },
  };
}
