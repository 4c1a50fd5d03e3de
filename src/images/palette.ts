import type { PaletteColor } from '@/api/records';

import { averageByShare, computeColorHistogram, sumShares, type ColorShare } from './histogram';
import { convertLabToHex, getChroma, getDeltaE, type Lab } from './lab';
import type { RgbaPixels } from './pixels';

const MAX_COLOR_COUNT = 6;
/** Colors closer than this delta E count as shades of one color. */
const SHADE_RADIUS = 12;
/** A smaller area is anti-aliasing or noise: about 12 pixels of the analyzed image. */
const MIN_SEED_SHARE = 0.003;
/** A color of this chroma is twice as likely to enter the palette as a gray of the same area. */
const ACCENT_CHROMA = 30;

/** Returns up to six colors, the most prominent first. A fully transparent image has none. */
export function computePalette(pixels: RgbaPixels): PaletteColor[] {
  const colors = mergeShades(computeColorHistogram(pixels));
  const clusters = selectSeeds(colors).map((seed) => ({ lab: seed.lab, share: 0 }));
  for (const color of colors) {
    findMaximum(clusters, (cluster) => -getDeltaE(cluster.lab, color.lab)).share += color.share;
  }
  return clusters
    .sort((first, second) => second.share - first.share)
    .map(({ lab, share }) => ({ hex: convertLabToHex(lab), weight: Number(share.toFixed(4)) }));
}

function mergeShades(bins: ColorShare[]): ColorShare[] {
  const groups: ColorShare[][] = [];
  for (const bin of bins) {
    const group = groups.find((shades) => getDeltaE(shades[0]!.lab, bin.lab) < SHADE_RADIUS);
    if (group) group.push(bin);
    else groups.push([bin]);
  }
  return groups.map((group) => ({
    lab: {
      l: averageByShare(group, (lab) => lab.l),
      a: averageByShare(group, (lab) => lab.a),
      b: averageByShare(group, (lab) => lab.b),
    },
    share: sumShares(group),
  }));
}

/**
 * Starts with the largest color, then adds the one that is largest, most vivid and farthest from
 * those selected. Unlike k-means, this keeps a small accent instead of averaging it into a gray.
 */
function selectSeeds(colors: ColorShare[]): ColorShare[] {
  if (colors.length === 0) return [];
  const seeds = [findMaximum(colors, (color) => color.share)];
  const getSeedDistance = (lab: Lab): number =>
    Math.min(...seeds.map((seed) => getDeltaE(seed.lab, lab)));
  while (seeds.length < MAX_COLOR_COUNT) {
    const candidates = colors.filter(
      ({ lab, share }) => share >= MIN_SEED_SHARE && getSeedDistance(lab) >= SHADE_RADIUS,
    );
    if (candidates.length === 0) break;
    seeds.push(
      findMaximum(
        candidates,
        ({ lab, share }) =>
          Math.sqrt(share) * getSeedDistance(lab) * (1 + getChroma(lab) / ACCENT_CHROMA),
      ),
    );
  }
  return seeds;
}

function findMaximum<Item>(items: Item[], getScore: (item: Item) => number): Item {
  const scores = items.map(getScore);
  return items[scores.indexOf(Math.max(...scores))]!;
}
