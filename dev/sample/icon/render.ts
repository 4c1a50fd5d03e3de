// Usage: npx tsx dev/sample/icon/render.ts
// Rebuilds assets/icons from mark.svg.
import path from 'node:path';

import sharp, { type Sharp } from 'sharp';

import { ASSETS_DIRECTORY } from '../paths';

const ICON_SIDE = 1024;
const BACKGROUND_COLOR = '#080a10';
/** Keeps the mark's corners inside the circle of 66/108 that every Android launcher shows. */
const ADAPTIVE_MARK_SIDE = 780;

function renderMark(markSide: number): Sharp {
  const margin = (ICON_SIDE - markSide) / 2;
  return sharp(path.join(__dirname, 'mark.svg'))
    .resize(markSide)
    .extend({ top: margin, right: margin, bottom: margin, left: margin, background: '#0000' });
}

async function renderIcons(): Promise<void> {
  const icons = {
    icon: renderMark(ICON_SIDE).flatten({ background: BACKGROUND_COLOR }).removeAlpha(),
    'adaptive-foreground': renderMark(ADAPTIVE_MARK_SIDE),
    'adaptive-monochrome': renderMark(ADAPTIVE_MARK_SIDE).linear(0, 255),
    splash: renderMark(ICON_SIDE),
  };
  for (const [name, image] of Object.entries(icons)) {
    await image.toFile(path.join(ASSETS_DIRECTORY, 'icons', `${name}.png`));
  }
}

void renderIcons();
