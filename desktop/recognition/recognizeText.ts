import type { Worker } from 'tesseract.js';

import { findGlyphBoxes } from './glyphs';
import { extractInk } from './ink';
import { generateLayers, type Layer } from './layers';
import { chainBoxes, findLines, sortInReadingOrder, splitAtIcons, type Line } from './lines';
import {
  getArea,
  getHeight,
  getOverlapArea,
  getUnion,
  getWidth,
  type Box,
  type RgbImage,
} from './raster';
import { recognizeLine } from './tesseract';
import {
  isConfident,
  isCoveredByWords,
  joinUnspacedWords,
  selectWords,
  type Reading,
} from './words';

export interface TextLine {
  text: string;
  /** `[x, y, width, height]` as fractions of the image. */
  box: [number, number, number, number];
}

/** One pass over a layer. All passes add to the same two arrays. */
interface Pass {
  tesseract: Worker;
  layer: Layer;
  /** Pixels of the image per pixel of the layer. */
  scale: number;
  readings: Reading[];
  /** The candidates that were read, in pixels of the image. */
  readBoxes: Box[];
}

/** A low-confidence line is read again at the next height, since each one yields other errors. */
const LINE_HEIGHTS = [36, 52];
/** A candidate is skipped if it shares this much of its area with one that was read. */
const SAME_BOX_SHARE = 0.9;

/**
 * Returns the lines of text in `image` in reading order. Tesseract's own layout analysis expects
 * dark paragraphs on paper, so lines are located here and it only reads them, one at a time.
 */
export async function recognizeText(tesseract: Worker, image: RgbImage): Promise<TextLine[]> {
  const readings: Reading[] = [];
  const readBoxes: Box[] = [];
  for await (const layer of generateLayers(image)) {
    const pass = {
      tesseract,
      layer,
      scale: image.height / layer.image.height,
      readings,
      readBoxes,
    };
    const lines = findLines(findGlyphBoxes(layer.image, layer.edgeThreshold))
      .filter(
        (line) =>
          getHeight(line) >= layer.minLineHeight &&
          getWidth(line) >= getHeight(line) * layer.minAspectRatio,
      )
      .sort((first, second) => getWidth(second) - getWidth(first));
    for (const line of lines) await readLine(pass, line);
  }
  return sortInReadingOrder(chainBoxes(selectWords(readings))).map((line) => ({
    text: line.parts.map((word) => word.text).join(' '),
    box: convertToFractions(line, image),
  }));
}

/** Reads `line`, and unless every word is confident, also its pieces without icons. */
async function readLine(pass: Pass, line: Line): Promise<void> {
  const box = scaleBox(line, pass.scale);
  if (isCoveredByWords(box, pass.readings) || pass.readBoxes.some((other) => isSameBox(box, other)))
    return;
  const ink = extractInk(pass.layer.image, line);
  if (ink) {
    pass.readBoxes.push(box);
    for (const height of LINE_HEIGHTS) {
      const words = await recognizeLine(pass.tesseract, ink, height);
      const reading = joinUnspacedWords(
        words.map((word) => ({ ...word, ...scaleBox({ ...line, ...word }, pass.scale) })),
      );
      pass.readings.push(reading);
      if (reading.length > 0 && reading.every(isConfident)) return;
      // Short low-confidence words are icons or texture, which another height does not improve.
      if (reading.every((word) => isConfident(word) || word.text.length < 4)) break;
    }
  }
  for (const piece of splitAtIcons(line)) await readLine(pass, piece);
}

function isSameBox(first: Box, second: Box): boolean {
  return getOverlapArea(first, second) > getArea(getUnion(first, second)) * SAME_BOX_SHARE;
}

function scaleBox({ left, top, right, bottom }: Box, scale: number): Box {
  return { left: left * scale, top: top * scale, right: right * scale, bottom: bottom * scale };
}

function convertToFractions(box: Box, { width, height }: RgbImage): TextLine['box'] {
  const toFraction = (length: number, total: number): number =>
    Number(Math.min(1, Math.max(0, length / total)).toFixed(5));
  return [
    toFraction(box.left, width),
    toFraction(box.top, height),
    toFraction(getWidth(box), width),
    toFraction(getHeight(box), height),
  ];
}
