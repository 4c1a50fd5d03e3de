import type { Page } from '@playwright/test';

export interface TextLine {
  text: string;
  left: number;
  top: number;
  right: number;
  bottom: number;
}

interface Word extends TextLine {
  baseline: number;
  fontSize: number;
}

/** Runs in the page, so it can refer to nothing outside itself. */
function measureWords(): Word[] {
  const words: Word[] = [];
  const context = document.createElement('canvas').getContext('2d')!;
  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  for (let node = walker.nextNode(); node; node = walker.nextNode()) {
    const element = node.parentElement;
    if (!element || element.closest('script')) continue;
    const style = getComputedStyle(element);
    context.font = `${style.fontStyle} ${style.fontWeight} ${style.fontSize} ${style.fontFamily}`;
    // A line can also break after a hyphen.
    for (const match of (node.textContent ?? '').matchAll(/[^\s-]+-?|-/g)) {
      const text = style.textTransform === 'uppercase' ? match[0].toUpperCase() : match[0];
      const range = new Range();
      range.setStart(node, match.index);
      range.setEnd(node, match.index + match[0].length);
      // These bounds span the font's full height. Text recognition reports only the glyphs' height.
      const bounds = range.getBoundingClientRect();
      const metrics = context.measureText(text);
      const baseline = bounds.bottom - metrics.fontBoundingBoxDescent;
      words.push({
        text,
        left: bounds.left,
        top: bounds.top + metrics.fontBoundingBoxAscent - metrics.actualBoundingBoxAscent,
        right: bounds.right,
        bottom: baseline + metrics.actualBoundingBoxDescent,
        baseline,
        fontSize: parseFloat(style.fontSize),
      });
    }
  }
  return words;
}

/** The tolerance of the baseline allows for slightly rotated text. */
function continuesLine(previous: Word, word: Word): boolean {
  const isOnSameRow = Math.abs(word.baseline - previous.baseline) < word.fontSize * 0.6;
  return isOnSameRow && Math.abs(word.left - previous.right) < word.fontSize * 1.1;
}

/** Returns the page's lines of text in document order, with bounds in CSS pixels. */
export async function readTextLines(page: Page): Promise<TextLine[]> {
  const lines: Word[] = [];
  for (const word of await page.evaluate(measureWords)) {
    const line = lines.at(-1);
    if (line && continuesLine(line, word)) {
      const hasSpace = word.left - line.right > 0.2;
      line.text += hasSpace ? ` ${word.text}` : word.text;
      line.top = Math.min(line.top, word.top);
      line.bottom = Math.max(line.bottom, word.bottom);
      line.right = word.right;
      line.baseline = word.baseline;
    } else {
      lines.push(word);
    }
  }
  return lines;
}
