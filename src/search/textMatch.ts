import type { Capture } from '@/api/records';

import { createTermFinder, mergeRanges, type TermRange, type TextRange } from './highlight';
import { tokenizeQuery } from './tokenizer';

export type MatchSource = 'title' | 'recognizedText' | 'tag' | 'site' | 'descriptor';

/** A rectangle in fractions of the displayed image. */
export interface LineBox {
  x: number;
  y: number;
  width: number;
  height: number;
}

/** Why a capture matches a text query. */
export interface TextMatch {
  source: MatchSource;
  /** One line of the original text, shortened so that its first match is near the start. */
  snippet: string;
  /** The parts of `snippet` to emphasize, in order. */
  ranges: TextRange[];
  /** Every matching line of recognized text, from the top, whatever `source` is. */
  lineBoxes: LineBox[];
}

interface MatchingLine {
  source: MatchSource;
  lineIndex: number;
  text: string;
  ranges: TermRange[];
}

/** A tile is narrow, so only a short word fits before the match. */
const MAX_LEADING_LENGTH = 10;
const MAX_SNIPPET_LENGTH = 120;

/** Returns a function that explains a capture's match for `queryText`, or gives null for none. */
export function createTextMatcher(
  queryText: string,
): (capture: Capture, tagNames: readonly string[]) => TextMatch | null {
  const findTerms = createTermFinder(tokenizeQuery(queryText));
  const findLines = (source: MatchSource, text: string | null): MatchingLine[] =>
    text ? splitIntoLines(source, text, findTerms(text)) : [];

  return (capture, tagNames) => {
    const recognizedLines = findLines('recognizedText', capture.ocrText);
    const bestLine = chooseBestLine([
      ...findLines('title', capture.title),
      ...recognizedLines,
      ...tagNames.flatMap((name) => findLines('tag', name)),
      ...findLines('site', capture.siteDomain),
      ...capture.descriptors.flatMap((descriptor) => findLines('descriptor', descriptor)),
    ]);
    if (!bestLine) return null;
    return {
      source: bestLine.source,
      ...createSnippet(bestLine),
      lineBoxes: listLineBoxes(capture, recognizedLines),
    };
  };
}

/** Returns the lines of `text` that `ranges` touch, with ranges relative to each line. */
function splitIntoLines(source: MatchSource, text: string, ranges: TermRange[]): MatchingLine[] {
  if (ranges.length === 0) return [];
  let nextLineStart = 0;
  return text.split('\n').flatMap((line, lineIndex) => {
    const lineStart = nextLineStart;
    nextLineStart += line.length + 1;
    const lineRanges = ranges
      .filter(({ start, end }) => end > lineStart && start < lineStart + line.length)
      .map(({ term, start, end }) => ({
        term,
        start: Math.max(0, start - lineStart),
        end: Math.min(line.length, end - lineStart),
      }));
    return lineRanges.length > 0 ? { source, lineIndex, text: line, ranges: lineRanges } : [];
  });
}

/** Returns the first of the lines that contain the most distinct terms. */
function chooseBestLine(lines: readonly MatchingLine[]): MatchingLine | undefined {
  const termCounts = lines.map(({ ranges }) => new Set(ranges.map(({ term }) => term)).size);
  return lines[termCounts.indexOf(Math.max(...termCounts))];
}

function createSnippet(line: MatchingLine): Pick<TextMatch, 'snippet' | 'ranges'> {
  const ranges = mergeRanges(line.ranges);
  const start = findSnippetStart(line.text, ranges[0]?.start ?? 0);
  const characters = Array.from(line.text.slice(start).trimEnd());
  const excerpt = characters.slice(0, MAX_SNIPPET_LENGTH).join('');
  const prefix = line.text.slice(0, start).trim() ? '…' : '';
  const suffix = characters.length > MAX_SNIPPET_LENGTH ? '…' : '';
  return {
    snippet: prefix + excerpt + suffix,
    ranges: ranges
      .filter((range) => range.start - start < excerpt.length)
      .map((range) => ({
        start: prefix.length + range.start - start,
        end: prefix.length + Math.min(range.end - start, excerpt.length),
      })),
  };
}

/** Returns the earliest word start within `MAX_LEADING_LENGTH` of the match, or the match. */
function findSnippetStart(text: string, matchStart: number): number {
  for (let index = Math.max(0, matchStart - MAX_LEADING_LENGTH); index < matchStart; index += 1) {
    if (text[index] !== ' ' && (index === 0 || text[index - 1] === ' ')) return index;
  }
  return matchStart;
}

function listLineBoxes(capture: Capture, lines: readonly MatchingLine[]): LineBox[] {
  return lines
    .flatMap(({ lineIndex }) => {
      const [x = 0, y = 0, width = 0, height = 0] = capture.ocrLineBoxes?.[lineIndex] ?? [];
      return width > 0 && height > 0 ? { x, y, width, height } : [];
    })
    .sort((first, second) => first.y - second.y);
}
