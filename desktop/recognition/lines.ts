import {
  getHeight,
  getHorizontalOverlap,
  getUnion,
  getVerticalOverlap,
  getWidth,
  type Box,
} from './raster';

/** Boxes that stand side by side, from left to right, and their union. */
export interface Line<Part extends Box = Box> extends Box {
  parts: Part[];
}

const MIN_GLYPH_HEIGHT = 4;
const MAX_GLYPH_HEIGHT = 72;
/** The widest space inside a line, in line heights. */
const MAX_GAP = 1.5;
/** Neighbors that differ more in height are not one line of type. */
const MAX_HEIGHT_RATIO = 2.3;
/** Letters first join under this stricter ratio, so that an icon cannot take half of a word. */
const LETTER_HEIGHT_RATIO = 1.6;
/** A part this much taller than the median of its line is an icon. */
const ICON_HEIGHT_RATIO = 1.55;
/** So is a part that fills this share of its line's height, such as the end of a button. */
const ICON_HEIGHT_SHARE = 0.88;

/** Groups glyphs into candidate lines of text. Recognition decides which ones really are text. */
export function findLines(glyphs: Box[]): Line[] {
  const letters = glyphs.filter(
    (box) => getHeight(box) >= MIN_GLYPH_HEIGHT && getHeight(box) <= MAX_GLYPH_HEIGHT,
  );
  return chainBoxes(chainBoxes(letters, LETTER_HEIGHT_RATIO))
    .map((line) => ({ ...line, parts: line.parts.flatMap((piece) => piece.parts) }))
    .filter((line) => getHeight(line) > MIN_GLYPH_HEIGHT && getWidth(line) > getHeight(line));
}

/** Returns the lines that remain of `line` without its icons, or none if it has no icon. */
export function splitAtIcons(line: Line): Line[] {
  const heights = line.parts.map(getHeight).sort((first, second) => first - second);
  const maxHeight = Math.min(
    heights[heights.length >> 1]! * ICON_HEIGHT_RATIO,
    getHeight(line) * ICON_HEIGHT_SHARE,
  );
  const runs: Box[][] = [[]];
  for (const part of line.parts.toSorted((first, second) => first.left - second.left)) {
    if (getHeight(part) > maxHeight) runs.push([]);
    else runs.at(-1)?.push(part);
  }
  return runs.length > 1
    ? runs.flatMap(findLines).filter((piece) => getWidth(piece) > 2 * getHeight(piece))
    : [];
}

/** Appends each box to the line on its left that it fits best, or starts a new line with it. */
export function chainBoxes<Part extends Box>(
  boxes: Part[],
  maxHeightRatio = MAX_HEIGHT_RATIO,
): Line<Part>[] {
  const lines: Line<Part>[] = [];
  let openLines: Line<Part>[] = [];
  for (const box of boxes.toSorted((first, second) => first.left - second.left)) {
    openLines = openLines.filter(
      (line) => box.left - line.right <= getHeight(line) * maxHeightRatio * MAX_GAP,
    );
    const [line] = openLines
      .filter((candidate) => continuesLine(candidate, box, maxHeightRatio))
      .sort((first, second) => getAlignment(second, box) - getAlignment(first, box));
    if (line) {
      Object.assign(line, getUnion(line, box));
      line.parts.push(box);
    } else {
      const newLine = { ...getUnion(box, box), parts: [box] };
      lines.push(newLine);
      openLines.push(newLine);
    }
  }
  return lines;
}

/** Sorts rows from top to bottom, and the boxes of one row from left to right. */
export function sortInReadingOrder<Item extends Box>(boxes: Item[]): Item[] {
  const rows: Item[][] = [];
  for (const box of boxes.toSorted((first, second) => first.top - second.top)) {
    const row = rows.at(-1);
    if (row && getAlignment(row[0]!, box) > 0.5) row.push(box);
    else rows.push([box]);
  }
  return rows.flatMap((row) => row.sort((first, second) => first.left - second.left));
}

function continuesLine(line: Box, box: Box, maxHeightRatio: number): boolean {
  const smallerHeight = Math.min(getHeight(line), getHeight(box));
  const largerHeight = Math.max(getHeight(line), getHeight(box));
  return (
    getVerticalOverlap(line, box) >= smallerHeight * 0.65 &&
    -getHorizontalOverlap(line, box) <= largerHeight * MAX_GAP &&
    largerHeight <= smallerHeight * maxHeightRatio
  );
}

function getAlignment(line: Box, box: Box): number {
  return getVerticalOverlap(line, box) / getHeight(getUnion(line, box));
}
