import { readFileSync } from 'node:fs';
import { pathToFileURL } from 'node:url';

import type { Artwork } from './design';
import { getImagePath } from './paths';

export function drawEach<Item>(items: Item[], draw: (item: Item, index: number) => string): string {
  return items.map(draw).join('');
}

export function drawTimes(count: number, draw: (index: number) => string): string {
  return Array.from({ length: count }, (_, index) => draw(index)).join('');
}

/** Returns an irregular value from 0 to 1 that is the same for a `seed` in every run. */
export function getJitter(seed: number): number {
  return Math.abs(Math.sin(seed * 12.9898 + 4.1) * 43758.5453) % 1;
}

export function drawIcon(name: string, classes = 'size-5'): string {
  const svg = readFileSync(require.resolve(`lucide-static/icons/${name}.svg`), 'utf8');
  return svg.replace(/class="[^"]*"/, `class="shrink-0 ${classes}"`);
}

/** Embeds a scene, which must have been rendered before. */
export function drawPhoto(name: string, classes = 'absolute inset-0 size-full'): string {
  return `<img src="${pathToFileURL(getImagePath(name)).href}" class="object-cover ${classes}">`;
}

/** Overlays the speckle of uncoated paper. */
export function drawPaperGrain(): string {
  return `<svg class="absolute inset-0 size-full opacity-20 mix-blend-overlay">
    <filter id="grain"><feTurbulence type="fractalNoise" baseFrequency=".7"/><feColorMatrix type="saturate" values="0"/></filter>
    <rect width="100%" height="100%" filter="url(#grain)"/></svg>`;
}

/** Draws a rising series as a line over a tinted area. */
export function drawLineChart(color: string, seed: number, classes: string): string {
  const points = drawTimes(41, (index) => {
    const value = 76 - index * 1.3 + 9 * Math.sin(index / 3 + seed) + 9 * getJitter(index + seed);
    return `${index * 2.5},${value.toFixed(1)} `;
  });
  return `<svg viewBox="0 0 100 100" preserveAspectRatio="none" class="${classes}">
    <linearGradient id="area-${seed}" x2="0" y2="1"><stop stop-color="${color}" stop-opacity=".35"/><stop offset="1" stop-color="${color}" stop-opacity="0"/></linearGradient>
    <polygon points="0,100 ${points} 100,100" fill="url(#area-${seed})"/>
    <polyline points="${points}" fill="none" stroke="${color}" stroke-width="2.5" stroke-linejoin="round" vector-effect="non-scaling-stroke"/></svg>`;
}

/** Draws an arc that covers `fraction` of a circle around the center of a 100 x 100 view box. */
export function drawRing(
  radius: number,
  strokeWidth: number,
  color: string,
  fraction: number,
): string {
  const circle = `cx="50" cy="50" r="${radius}" fill="none" stroke="${color}" stroke-width="${strokeWidth}"`;
  return `<circle ${circle} opacity=".18"/>
    <circle ${circle} pathLength="1" stroke-dasharray="${fraction} 1" stroke-linecap="round" transform="rotate(-90 50 50)"/>`;
}

/** Frames `content` with a status bar and a home indicator, over an optional `backdrop`. */
export function drawPhoneScreen(classes: string, content: string, backdrop = ''): Artwork {
  const statusIcons = drawEach(['signal', 'wifi', 'battery-full'], (name) =>
    drawIcon(name, 'size-[18px]'),
  );
  return {
    size: [390, 844],
    scale: 2,
    html: `<div class="${classes}">${backdrop}
      <div class="relative flex h-full flex-col px-6 pb-2">
        <div class="flex h-14 shrink-0 items-center gap-1.5 px-2 font-sans font-bold"><span class="grow">10:24</span>${statusIcons}</div>
        <div class="flex min-h-0 grow flex-col">${content}</div>
        <div class="mx-auto mt-4 h-[5px] w-32 shrink-0 rounded-full bg-current"></div>
      </div></div>`,
  };
}

export function drawSiteHeader(
  logo: string,
  links: string[],
  action: string,
  actionClasses: string,
): string {
  return `<header class="relative flex items-center justify-between px-14 py-8">${logo}
    <nav class="flex items-center gap-9">${drawEach(links, (link) => `<span>${link}</span>`)}
    <span class="px-5 py-2.5 ${actionClasses}">${action}</span></nav></header>`;
}
