import { pathToFileURL } from 'node:url';

import { chromium, type Browser } from '@playwright/test';

import { findChromium } from '../chromium';
import type { Artwork } from './design';
import { readTextLines, type TextLine } from './textLines';

/** Each key becomes a Tailwind class such as `font-fraunces`. */
const FONTS: Record<string, { family: string; styles: string[] }> = {
  anton: { family: 'Anton', styles: ['400'] },
  bodoni: { family: 'Bodoni Moda', styles: ['400', '400-italic', '700'] },
  bricolage: { family: 'Bricolage Grotesque', styles: ['400', '600', '800'] },
  fraunces: { family: 'Fraunces', styles: ['300', '300-italic', '400', '600', '900'] },
  instrument: { family: 'Instrument Serif', styles: ['400', '400-italic'] },
  mono: { family: 'Space Mono', styles: ['400', '700'] },
  sans: { family: 'DM Sans', styles: ['200', '400', '500', '700'] },
  shrikhand: { family: 'Shrikhand', styles: ['400'] },
  tight: { family: 'Inter Tight', styles: ['300', '400', '500', '700', '900'] },
  unbounded: { family: 'Unbounded', styles: ['400', '700', '900'] },
};

function getModuleUrl(specifier: string): string {
  return pathToFileURL(require.resolve(specifier)).href;
}

function buildDocument(body: string): string {
  const fontLinks = Object.values(FONTS).flatMap(({ family, styles }) => {
    const packageName = `@fontsource/${family.toLowerCase().replaceAll(' ', '-')}`;
    return styles.map(
      (style) => `<link rel="stylesheet" href="${getModuleUrl(`${packageName}/${style}.css`)}">`,
    );
  });
  const fontTokens = Object.entries(FONTS).map(
    ([key, { family }]) => `--font-${key}: '${family}';`,
  );
  return `<!doctype html>
    <head>
      ${fontLinks.join('')}
      <style type="text/tailwindcss">@theme { ${fontTokens.join('')} }</style>
      <script src="${getModuleUrl('@tailwindcss/browser')}"></script>
    </head>
    <body class="relative h-screen overflow-hidden *:relative *:size-full *:overflow-hidden">${body}</body>`;
}

export function launchBrowser(): Promise<Browser> {
  return chromium.launch({
    executablePath: findChromium(),
    // Shaders run on the CPU, for longer than the GPU watchdog allows.
    args: ['--enable-unsafe-swiftshader', '--disable-gpu-watchdog', '--disable-lcd-text'],
  });
}

export async function renderArtwork(
  browser: Browser,
  { size: [width, height], scale = 1, html }: Artwork,
): Promise<{ png: Buffer; lines: TextLine[] }> {
  const page = await browser.newPage({ viewport: { width, height }, deviceScaleFactor: scale });
  page.setDefaultTimeout(300_000);
  const errors: Error[] = [];
  page.on('pageerror', (error) => errors.push(error));
  // Only a document with a file URL may load fonts and images from disk.
  await page.goto(pathToFileURL(__dirname).href);
  await page.setContent(buildDocument(html));
  await page.waitForFunction(() => getComputedStyle(document.body).overflow === 'hidden');
  await page.evaluate(() => document.fonts.ready.then(() => undefined));
  if (errors.length > 0) throw errors[0];
  const rendering = { png: await page.screenshot(), lines: await readTextLines(page) };
  await page.close();
  return rendering;
}
