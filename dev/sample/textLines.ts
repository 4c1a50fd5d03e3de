import type { Page } from '@playwright/test';

export interface TextLine {
  text: string;
  left: number;
  top: number;
  right: number;
  bottom: number;
}

/** Runs in the page. Text under `aria-hidden` is decoration that text recognition would not read. */
function measureWords(): TextLine[] {
  const words: TextLine[] = [];
  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  for (let node = walker.nextNode(); node; node = walker.nextNode()) {
    const element = node.parentElement;
    if (!element || element.closest('script, style, [aria-hidden]')) continue;
    const isUppercase = getComputedStyle(element).textTransform === 'uppercase';
    for (const match of (node.textContent ?? '').matchAll(/[^\s-]+-?|-/g)) {
      const range = new Range();
      range.setStart(node, match.index);
      range.setEnd(node, match.index + match[0].length);
      const bounds = range.getBoundingClientRect();
      const word = {
        text: isUppercase ? match[0].toUpperCase() : match[0],
        left: Math.max(bounds.left, 0),
        top: Math.max(bounds.top, 0),
        right: Math.min(bounds.right, innerWidth),
        bottom: Math.min(bounds.bottom, innerHeight),
      };
      const visibleArea = Math.max(word.right - word.left, 0) * (word.bottom - word.top);
      if (visibleArea > 0.6 * bounds.width * bounds.height) words.push(word);
    }
  }
  return words;
}

function continuesLine(line: TextLine, word: TextLine): boolean {
  const height = word.bottom - word.top;
  const isOnSameRow = Math.abs(word.bottom - line.bottom) < height * 0.3;
  return isOnSameRow && Math.abs(word.left - line.right) < height * 0.8;
}

/** Returns the page's visible lines of text in document order, with bounds in CSS pixels. */
export async function readTextLines(page: Page): Promise<TextLine[]> {
  const lines: TextLine[] = [];
  for (const word of await page.evaluate(measureWords)) {
    const line = lines.at(-1);
    if (line && continuesLine(line, word)) {
      line.text += word.left - line.right > 1 ? ` ${word.text}` : word.text;
      line.top = Math.min(line.top, word.top);
      line.bottom = Math.max(line.bottom, word.bottom);
      line.right = word.right;
    } else {
      lines.push(word);
    }
  }
  return lines;
}
