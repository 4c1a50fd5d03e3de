import { foldText, isUnspacedTerm, UNSPACED_CHARACTERS } from './tokenizer';

/** UTF-16 offsets; `end` is exclusive. */
export interface TextRange {
  start: number;
  end: number;
}

export interface TermRange extends TextRange {
  term: string;
}

/** A run of ASCII without marks, or any one character with the marks that follow it. */
const CLUSTER = /[\0-\x7f]+(?![\p{M}\uff9e\uff9f])|[\u1100-\u11ff]+|[^][\p{M}\uff9e\uff9f]*/gu;

/** Returns a function that finds where the index would match `terms` in an original text. */
export function createTermFinder(terms: readonly string[]): (text: string) => TermRange[] {
  const patterns = terms.map((term) => ({ term, pattern: createTermPattern(term) }));
  return (text) => {
    const foldedText = foldText(text);
    const foldedRanges = patterns.flatMap(({ term, pattern }) =>
      Array.from(foldedText.matchAll(pattern), ({ index, 0: match }) => ({
        term,
        start: index,
        end: index + match.length,
      })),
    );
    if (foldedRanges.length === 0) return [];
    const sourceRanges = mapFoldedOffsets(text);
    return foldedRanges
      .map(({ term, start, end }) => ({
        term,
        start: sourceRanges[start]?.start ?? text.length,
        end: sourceRanges[end - 1]?.end ?? text.length,
      }))
      .sort((first, second) => first.start - second.start);
  };
}

/** Matches `term` in folded text. A term contains no ASCII punctuation, so it needs no escaping. */
export function createTermPattern(term: string): RegExp {
  const source = isUnspacedTerm(term)
    ? Array.from(term).join('\\s*')
    : `(?<=^|[^a-z0-9\\u0080-\\u{10ffff}]|[${UNSPACED_CHARACTERS}])${term}`;
  return new RegExp(source, 'gu');
}

/** Returns, for each offset of the folded text, the range of `text` that it came from. */
function mapFoldedOffsets(text: string): TextRange[] {
  const sourceRanges: TextRange[] = [];
  for (const { index, 0: cluster } of text.matchAll(CLUSTER)) {
    const foldedCluster = foldText(cluster);
    const isOneToOne = foldedCluster === cluster.toLowerCase() && cluster.charCodeAt(0) < 0x80;
    for (let offset = 0; offset < foldedCluster.length; offset += 1) {
      sourceRanges.push(
        isOneToOne
          ? { start: index + offset, end: index + offset + 1 }
          : { start: index, end: index + cluster.length },
      );
    }
  }
  return sourceRanges;
}

/** Joins the ranges that overlap or touch. `ranges` must be ordered by `start`. */
export function mergeRanges(ranges: readonly TextRange[]): TextRange[] {
  const mergedRanges: TextRange[] = [];
  for (const { start, end } of ranges) {
    const last = mergedRanges.at(-1);
    if (last && start <= last.end) last.end = Math.max(last.end, end);
    else mergedRanges.push({ start, end });
  }
  return mergedRanges;
}
