import sharp from 'sharp';

import type { RgbImage } from './raster';

/** One version of an image in which lines are searched. */
export interface Layer {
  image: RgbImage;
  /** The smallest step in one color channel, out of 255, that counts as the edge of a glyph. */
  edgeThreshold: number;
  /** In pixels of `image`. */
  minLineHeight: number;
  /** The smallest width of a line over its height. */
  minAspectRatio: number;
}

/** Body text is found at full size, and headlines in reduced copies, where they are as small. */
const REDUCTIONS = [1, 3, 9, 27];
/** A line lower than this in a reduced copy was already found in the previous one. */
const MIN_REDUCED_LINE_HEIGHT = 14;
const EDGE_THRESHOLD = 32;
const FAINT_EDGE_THRESHOLD = 14;
/** The extra layers show more noise than text, so only shapes as wide as a word are read there. */
const WORD_ASPECT_RATIO = 2.5;
/** Levels below this turn black when white type is isolated. */
const WHITE_LEVEL = 205;

/** Yields the layers for ordinary text first, then those for white type on photos and faint type. */
export async function* generateLayers(original: RgbImage): AsyncGenerator<Layer> {
  const layers: Layer[] = [];
  for (const reduction of REDUCTIONS) {
    layers.push({
      image: await reduceImage(original, reduction),
      edgeThreshold: EDGE_THRESHOLD,
      minLineHeight: reduction === 1 ? 0 : MIN_REDUCED_LINE_HEIGHT,
      minAspectRatio: 1,
    });
  }
  yield* layers;
  for (const layer of layers) {
    yield { ...layer, image: isolateWhite(layer.image), minAspectRatio: WORD_ASPECT_RATIO };
    yield { ...layer, edgeThreshold: FAINT_EDGE_THRESHOLD, minAspectRatio: WORD_ASPECT_RATIO };
  }
}

async function reduceImage(image: RgbImage, reduction: number): Promise<RgbImage> {
  if (reduction === 1) return image;
  const width = Math.ceil(image.width / reduction);
  const height = Math.ceil(image.height / reduction);
  const data = await sharp(image.data, {
    raw: { width: image.width, height: image.height, channels: 3 },
  })
    .resize(width, height, { fit: 'fill' })
    .raw()
    .toBuffer();
  return { width, height, data };
}

function isolateWhite({ width, height, data }: RgbImage): RgbImage {
  const levels = new Uint8Array(data.length);
  for (let offset = 0; offset < data.length; offset += 3) {
    const darkest = Math.min(data[offset]!, data[offset + 1]!, data[offset + 2]!);
    if (darkest <= WHITE_LEVEL) continue;
    levels[offset] =
      levels[offset + 1] =
      levels[offset + 2] =
        ((darkest - WHITE_LEVEL) * 255) / (255 - WHITE_LEVEL);
  }
  return { width, height, data: levels };
}
