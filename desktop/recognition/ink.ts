import { getHeight, getWidth, type Box, type RgbImage } from './raster';

/** One line as dark type on white, one byte a pixel, whatever its colors in the image. */
export interface InkImage {
  box: Box;
  data: Uint8Array;
}

/** The margin around a line, in line heights. It takes in accents and shows the background. */
const MARGIN = 0.15;
const MIN_CONTRAST = 20;
/** The largest variation of the background, as a share of the contrast. More is photo texture. */
const MAX_CLUTTER = 0.15;
/** A shape that no row crosses this often is a bullet, a rule or a blob. */
const MIN_STROKE_COUNT = 3;

/** Separates the type of `line` from its background, or returns null if it does not look like type. */
export function extractInk(image: RgbImage, line: Box): InkImage | null {
  const margin = Math.max(1, Math.round(getHeight(line) * MARGIN));
  const box = {
    left: Math.max(0, line.left - margin),
    top: Math.max(0, line.top - margin),
    right: Math.min(image.width, line.right + margin),
    bottom: Math.min(image.height, line.bottom + margin),
  };
  const width = getWidth(box);
  const red = cropChannel(image, box, 0);
  const green = cropChannel(image, box, 1);
  const blue = cropChannel(image, box, 2);
  const distances = measureDistances(
    subtractBackground(red, width),
    subtractBackground(green, width),
    subtractBackground(blue, width),
  );
  const contrast = getQuantile(distances, 0.97);
  const clutter = Math.max(...[red, green, blue].map((values) => measureClutter(values, width)));
  if (contrast < MIN_CONTRAST || clutter > contrast * MAX_CLUTTER) return null;

  const data = distances.map((distance) => 255 - Math.min(255, (distance * 255) / contrast));
  return countStrokes(data, width) >= MIN_STROKE_COUNT ? { box, data } : null;
}

function cropChannel({ width, data }: RgbImage, box: Box, channel: number): Uint8Array {
  const values = new Uint8Array(getWidth(box) * getHeight(box));
  let index = 0;
  for (let y = box.top; y < box.bottom; y++) {
    for (let x = box.left; x < box.right; x++)
      values[index++] = data[(y * width + x) * 3 + channel]!;
  }
  return values;
}

/**
 * The background of a column is the median of its first pixel, its last pixel and the whole box.
 * That follows a gradient, and ignores a neighboring line that reaches into one margin.
 */
function subtractBackground(values: Uint8Array, width: number): Uint8Array {
  const median = getQuantile(values, 0.5);
  const lastRow = values.subarray(-width);
  const background = lastRow.map((last, x) =>
    Math.max(Math.min(values[x]!, last), Math.min(Math.max(values[x]!, last), median)),
  );
  return values.map((value, index) => Math.abs(value - background[index % width]!));
}

/** The weights are those of luminance, so that color fringes around glyphs count little. */
function measureDistances(red: Uint8Array, green: Uint8Array, blue: Uint8Array): Uint8Array {
  return red.map((_, index) =>
    Math.sqrt(0.3 * red[index]! ** 2 + 0.59 * green[index]! ** 2 + 0.11 * blue[index]! ** 2),
  );
}

/** Returns the typical step between nearby pixels of the smoother of the two margin rows. */
function measureClutter(values: Uint8Array, width: number): number {
  const distance = Math.ceil(values.length / width / 4);
  const measureRow = (row: Uint8Array): number =>
    getQuantile(
      row.subarray(distance).map((value, x) => Math.abs(value - row[x]!)),
      0.7,
    );
  return Math.min(measureRow(values.subarray(0, width)), measureRow(values.subarray(-width)));
}

function getQuantile(values: Uint8Array, fraction: number): number {
  const counts = new Uint32Array(256);
  for (let index = 0; index < values.length; index++) counts[values[index]!]!++;
  let remainingCount = values.length * fraction;
  return counts.findIndex((count) => (remainingCount -= count) < 0);
}

/** Returns the largest number of dark runs in one row. */
function countStrokes(data: Uint8Array, width: number): number {
  let maxCount = 0;
  for (let start = 0; start < data.length; start += width) {
    let count = 0;
    for (let index = start + 1; index < start + width; index++) {
      if (data[index]! < 128 && data[index - 1]! >= 128) count++;
    }
    maxCount = Math.max(maxCount, count);
  }
  return maxCount;
}
