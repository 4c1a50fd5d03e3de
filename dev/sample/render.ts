// Usage: npx tsx dev/sample/render.ts [NAME...]
// Rebuilds assets/sample and assets/setup. With names, it renders only those designs.
import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import type { Browser } from '@playwright/test';
import { format, resolveConfig } from 'prettier';
import sharp from 'sharp';

import { launchBrowser, renderArtwork } from './browser';
import { buildCapture, buildCaptureWithoutImage, type RecognizedText } from './captures';
import { DESIGNS, LINK_WITHOUT_COVER } from './catalog';
import type { Design } from './design';
import { getSampleId } from './ids';
import { buildLibrary, readLibrary, type SampleLibrary } from './library';
import { ASSETS_DIRECTORY, getImagePath, LIBRARY_PATH } from './paths';
import { writeImageIndex, writeRenditions } from './renditions';

const SETUP_CARDS = { left: 'pink-stairs', center: 'weather-app', right: 'shoreline' };
const SETUP_CARD_WIDTH = 420;

async function renderDesign(browser: Browser, design: Design): Promise<RecognizedText> {
  console.log(`Rendering ${design.name}`);
  const { png, lines } = await renderArtwork(browser, design);
  await sharp(png).webp({ quality: 88, smartSubsample: true }).toFile(getImagePath(design.name));
  if (lines.length === 0) return { ocrText: null, ocrLineBoxes: null };
  const [width, height] = design.size;
  return {
    ocrText: lines.map(({ text }) => text).join('\n'),
    ocrLineBoxes: lines.map(({ left, top, right, bottom }) =>
      [left / width, top / height, (right - left) / width, (bottom - top) / height].map(
        (fraction) => Math.floor(fraction * 1e4) / 1e4,
      ),
    ),
  };
}

async function readStoredText({ name }: Design): Promise<RecognizedText> {
  const { captures } = await readLibrary();
  const capture = captures.find(({ id }) => id === getSampleId('capture', name));
  if (!capture)
    throw new Error(`Design "${name}" has never been rendered; add it to the arguments.`);
  return { ocrText: capture.ocrText, ocrLineBoxes: capture.ocrLineBoxes };
}

async function writeLibrary(library: SampleLibrary): Promise<void> {
  const options = { ...(await resolveConfig(LIBRARY_PATH)), parser: 'json' };
  await writeFile(LIBRARY_PATH, await format(JSON.stringify(library), options));
}

async function renderLibrary(selectedNames: string[]): Promise<void> {
  const unknownName = selectedNames.find((name) => !DESIGNS.some((design) => design.name === name));
  if (unknownName) throw new Error(`No design is named "${unknownName}".`);

  const captures = [buildCaptureWithoutImage('link-without-cover', LINK_WITHOUT_COVER)];
  const namesByRef: Record<string, string> = {};
  const browser = await launchBrowser();
  for (const design of DESIGNS) {
    const isSelected = selectedNames.length === 0 || selectedNames.includes(design.name);
    const text = isSelected ? await renderDesign(browser, design) : await readStoredText(design);
    const capture = await buildCapture(design, text);
    captures.push(capture);
    Object.assign(namesByRef, await writeRenditions(design.name, capture.assetRef, capture));
  }
  await browser.close();

  const tagNames = [...DESIGNS, LINK_WITHOUT_COVER].flatMap(({ tags }) => tags);
  await writeLibrary(buildLibrary(captures, tagNames));
  await writeImageIndex(namesByRef);
  for (const [position, name] of Object.entries(SETUP_CARDS)) {
    await sharp(getImagePath(name))
      .resize(SETUP_CARD_WIDTH)
      .toFile(path.join(ASSETS_DIRECTORY, 'setup', `${position}.webp`));
  }
}

void renderLibrary(process.argv.slice(2));
