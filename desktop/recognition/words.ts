import {
  getArea,
  getHeight,
  getOverlapArea,
  getUnion,
  getVerticalOverlap,
  getWidth,
  type Box,
} from './raster';

export interface Word extends Box {
  text: string;
  /** From 0 to 100. */
  confidence: number;
}

/** The words of one attempt at one candidate line. Several readings can cover the same text. */
export type Reading = Word[];

const HIGH_CONFIDENCE = 85;
/** With this many certain lines an image is a page of text, not a photo with a caption. */
const MIN_PAGE_LINE_COUNT = 3;
/** The mean width of a letter over the height of its line is at least this in ordinary type. */
const MIN_LETTER_ASPECT_RATIO = 0.35;

const UNSPACED_CHARACTER = /[\p{scx=Han}\p{scx=Hiragana}\p{scx=Katakana}]/gu;

/** Chinese and Japanese characters count twice, since each one is a syllable or a word. */
function countCharacters(text: string): number {
  const letters = text.replace(/[^\p{L}\p{N}]/gu, '');
  return letters.length + (letters.match(UNSPACED_CHARACTER)?.length ?? 0);
}

export function isConfident(word: Word): boolean {
  return word.confidence >= HIGH_CONFIDENCE;
}

/** Joins the pieces into which Tesseract cuts Chinese and Japanese, which have no spaces. */
export function joinUnspacedWords(words: Word[]): Reading {
  const reading: Reading = [];
  for (const word of words) {
    const previous = reading.at(-1);
    if (
      previous &&
      (previous.text.slice(-1) + word.text[0]).match(UNSPACED_CHARACTER)?.length === 2
    ) {
      const text = previous.text + word.text;
      const confidence =
        (previous.confidence * previous.text.length + word.confidence * word.text.length) /
        text.length;
      reading[reading.length - 1] = { ...getUnion(previous, word), text, confidence };
    } else {
      reading.push(word);
    }
  }
  return reading;
}

/** Reports whether confident words span `line`, with nothing wider than a space between them. */
export function isCoveredByWords(line: Box, readings: Reading[]): boolean {
  const height = getHeight(line);
  const words = readings
    .flatMap((reading) =>
      reading.filter((word) => isConfident(word) && getVerticalOverlap(word, line) > height * 0.6),
    )
    .sort((first, second) => first.left - second.left);
  // The ends allow less than a space, so that a missing first or last letter is noticed.
  let reach = line.left + height * 0.2;
  for (const word of words) {
    if (word.left > reach) break;
    if (word.right <= line.left) continue;
    if (word.right >= line.right - height * 0.3) return true;
    reach = Math.max(reach, word.right + height);
  }
  return false;
}

/** Drops noise, and keeps the best word wherever readings overlap. */
export function selectWords(readings: Reading[]): Word[] {
  const isPage = readings.filter(isCertainlyText).length >= MIN_PAGE_LINE_COUNT;
  const candidates = readings
    .filter((reading) => isPage || isCertainlyText(reading))
    .flatMap((reading) => dropNoise(reading).map((word) => ({ word, reading })))
    .filter(({ word }) => !readings.some((reading) => splitsWord(reading, word)))
    .sort((first, second) => getScore(second.word) - getScore(first.word));

  const selected: typeof candidates = [];
  for (const candidate of candidates) {
    const isDuplicate = selected.some(
      ({ word, reading }) => reading !== candidate.reading && overlaps(word, candidate.word),
    );
    if (!isDuplicate) selected.push(candidate);
  }
  return selected.map(({ word }) => word);
}

/** Texture and icons can look like two or three low-confidence letters, but hardly like more. */
function isCertainlyText(reading: Reading): boolean {
  const lengths = reading.filter(isConfident).map((word) => countCharacters(word.text));
  return (
    lengths.some((length) => length >= 4) ||
    lengths.filter((length) => length >= 2).length >= 2 ||
    reading.some((word) => word.confidence >= 93 && countCharacters(word.text) === 3)
  );
}

/** A symbol at either end of a line is an icon, such as a clock read as "@". */
function dropNoise(reading: Reading): Word[] {
  const isInTextLine = isCertainlyText(reading);
  const words = reading.filter((word) => word.confidence >= getMinConfidence(word, isInTextLine));
  const hasCharacters = (word: Word): boolean => countCharacters(word.text) > 0;
  return words.slice(words.findIndex(hasCharacters), words.findLastIndex(hasCharacters) + 1);
}

/** Correctly read names and addresses get a low confidence, so a long word needs less. */
function getMinConfidence({ text }: Word, isInTextLine: boolean): number {
  const length = countCharacters(text);
  if (length >= 8) return 0;
  if (length >= 5) return isInTextLine ? 0 : 40;
  if (length >= 3) return isInTextLine ? 10 : 65;
  if (length === 2) return isInTextLine ? 55 : 80;
  return isInTextLine ? HIGH_CONFIDENCE : Infinity;
}

/** Reports whether `reading` has several more confident words where `word` lost their spaces. */
function splitsWord(reading: Reading, word: Word): boolean {
  const parts = reading.filter(
    (part) =>
      part.confidence > word.confidence &&
      overlaps(part, word) &&
      countCharacters(part.text) > 1 &&
      !reading.includes(word),
  );
  return parts.length >= 2;
}

/**
 * Length counts so that a whole word wins over a confident reading of a part of it. A box that is
 * too tall for its letters spans an icon or two lines, and loses to a closer one.
 */
function getScore(word: Word): number {
  const fit = Math.min(
    1,
    getWidth(word) / word.text.length / getHeight(word) / MIN_LETTER_ASPECT_RATIO,
  );
  return (word.confidence + 20) * Math.sqrt(countCharacters(word.text) * Math.max(0, fit));
}

function overlaps(first: Box, second: Box): boolean {
  return getOverlapArea(first, second) > 0.4 * Math.min(getArea(first), getArea(second));
}
