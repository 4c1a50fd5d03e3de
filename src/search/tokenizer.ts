/** Scripts in which a word can start at any character: Thai, Lao, Myanmar, Khmer and CJK. */
export const UNSPACED_CHARACTERS =
  '\\u0e00-\\u0eff\\u1000-\\u109f\\u1780-\\u17ff\\u3005-\\u3007\\u3040-\\u30ff\\u3400-\\u9fff' +
  '\\uac00-\\ud7a3\\uf900-\\ufaff\\u{20000}-\\u{323af}';

const UNSPACED_CHARACTER = new RegExp(`[${UNSPACED_CHARACTERS}]`, 'u');
const UNSPACED_RUN = new RegExp(`[${UNSPACED_CHARACTERS}]+`, 'gu');
/** Text recognition puts spaces and line breaks inside words of these scripts. */
const SPACED_OUT_RUN = new RegExp(
  `[${UNSPACED_CHARACTERS}](?:\\s*[${UNSPACED_CHARACTERS}])*`,
  'gu',
);

const NON_ASCII_CHARACTER = /[\u0080-\uffff]/;
const NON_ASCII_RUN = /[\u0080-\uffff]+/g;
/** Latin, Greek, Cyrillic, Hebrew and Arabic accents, variation selectors and the soft hyphen. */
const IGNORED_MARK = /[\u0300-\u036f\u05b0-\u05bd\u064b-\u065f\ufe00-\ufe0f\u00ad]/g;
const SYMBOL = /[^\p{L}\p{N}\p{M}\p{Zs}]/gu;
const EMOJI = /\p{Extended_Pictographic}/u;
/** The characters that SQLite's `ascii` tokenizer keeps in a token, after folding. */
const TOKEN = /[a-z0-9\u0080-\uffff]+/g;

/** Letters that Unicode does not decompose. */
const LETTER_REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  ø: 'o',
  ł: 'l',
  ı: 'i',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  æ: 'ae',
  œ: 'oe',
  ς: 'σ',
};
const REPLACED_LETTER = new RegExp(`[${Object.keys(LETTER_REPLACEMENTS).join('')}]`, 'g');

/**
 * Removes case, accents and compatibility forms. In the result, every separator is an ASCII
 * character and every emoji is a word of its own.
 */
export function foldText(text: string): string {
  return text.replace(NON_ASCII_RUN, foldNonAsciiRun).toLowerCase();
}

function foldNonAsciiRun(run: string): string {
  return run
    .normalize('NFKD')
    .toLowerCase()
    .replace(IGNORED_MARK, '')
    .normalize('NFC')
    .replace(REPLACED_LETTER, (letter) => LETTER_REPLACEMENTS[letter] ?? letter)
    .replace(SYMBOL, (symbol) => (EMOJI.test(symbol) ? `.${symbol}.` : '.'));
}

/** Returns the text to index for `fields`; SQLite splits it into tokens at ASCII separators. */
export function createIndexText(fields: readonly string[]): string {
  const text = fields.join('.');
  if (!NON_ASCII_CHARACTER.test(text)) return text;
  return foldText(text).replace(SPACED_OUT_RUN, (run) => {
    const characters = Array.from(run.replace(/\s+/g, ''));
    // The last character starts no bigram, so it needs a token of its own.
    return ` ${listBigrams(characters).join(' ')} ${characters.at(-1)} `;
  });
}

/** Returns the distinct terms of a query. Each must be the prefix of an indexed token. */
export function tokenizeQuery(text: string): string[] {
  const spacedText = foldText(text).replace(UNSPACED_RUN, (run) => {
    const bigrams = listBigrams(Array.from(run));
    return ` ${bigrams.length > 0 ? bigrams.join(' ') : run} `;
  });
  return [...new Set(spacedText.match(TOKEN))];
}

export function isUnspacedTerm(term: string): boolean {
  return UNSPACED_CHARACTER.test(term);
}

function listBigrams(characters: readonly string[]): string[] {
  return characters.slice(1).map((character, index) => characters[index] + character);
}
