import { copyFile, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import sharp from 'sharp';
import { createWorker, OEM, PSM, type Worker } from 'tesseract.js';

import type { InkImage } from './ink';
import { resolveLanguageData } from './languages';
import { getHeight, getWidth } from './raster';

/** A word of one line. `left` and `right` are columns of the image that the line was cut from. */
export interface LineWord {
  text: string;
  /** From 0 to 100. */
  confidence: number;
  left: number;
  right: number;
}

const BORDER = 10;
/** Tesseract refuses an image wider than 32,767 pixels. */
const MAX_LINE_WIDTH = 30_000;

export async function startTesseract(languages: string[]): Promise<Worker> {
  // tesseract.js reads all languages from one directory, but each has a package of its own.
  const langPath = await mkdtemp(path.join(tmpdir(), 'tearsheet-languages-'));
  try {
    for (const source of languages.map(resolveLanguageData)) {
      await copyFile(source, path.join(langPath, path.basename(source)));
    }
    const tesseract = await createWorker(languages, OEM.LSTM_ONLY, {
      langPath,
      cacheMethod: 'none',
    });
    await tesseract.setParameters({
      tessedit_pageseg_mode: PSM.SINGLE_LINE,
      tessedit_do_invert: '0',
      user_defined_dpi: '300',
    });
    return tesseract;
  } finally {
    await rm(langPath, { recursive: true });
  }
}

/** Recognizes one line after scaling it to `height` pixels. */
export async function recognizeLine(
  tesseract: Worker,
  { box, data }: InkImage,
  height: number,
): Promise<LineWord[]> {
  const scale = Math.min(height / getHeight(box), MAX_LINE_WIDTH / getWidth(box));
  const image = await sharp(data, {
    raw: { width: getWidth(box), height: getHeight(box), channels: 1 },
  })
    .resize({ width: Math.round(getWidth(box) * scale) })
    .extend({ top: BORDER, bottom: BORDER, left: BORDER, right: BORDER, background: 'white' })
    .toColourspace('b-w')
    .png({ compressionLevel: 0 })
    .toBuffer();
  const { data: page } = await tesseract.recognize(image, {}, { blocks: true, text: false });
  return (page.blocks ?? [])
    .flatMap((block) => block.paragraphs)
    .flatMap((paragraph) => paragraph.lines)
    .flatMap((line) => line.words)
    .map(({ text, confidence, bbox }) => ({
      text,
      confidence,
      left: Math.max(box.left, box.left + (bbox.x0 - BORDER) / scale),
      right: Math.min(box.right, box.left + (bbox.x1 - BORDER) / scale),
    }));
}
