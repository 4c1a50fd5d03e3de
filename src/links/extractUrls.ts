import { parseWebUrl } from './webUrl';

/** The server's limit for a source URL. */
const MAX_URL_LENGTH = 8192;

/** A URL ends at white space, a double quote, an angle bracket, CJK punctuation or an emoji. */
const CANDIDATE_PATTERN =
  /https?:\/\/[^\s<>"`«»“”…\u200b\u3001-\u3003\u3008-\u301f\uff01\uff08\uff09\uff0c\uff1a\uff1b\uff1f\u2600-\u27bf\u{1f000}-\u{1faff}]+/giu;
/** iOS joins several shared texts with commas. */
const JOINED_URL_SEPARATOR = /,(?=https?:\/\/)/gi;
const TRAILING_PUNCTUATION = ".,;:!?'’*";
const OPENING_BRACKETS = '([{';
const CLOSING_BRACKETS = ')]}';

/** Returns the index of the first closing bracket that the URL itself did not open, or its length. */
function findUnmatchedBracket(candidate: string): number {
  let depth = 0;
  for (let index = 0; index < candidate.length; index++) {
    if (OPENING_BRACKETS.includes(candidate.charAt(index))) depth++;
    if (CLOSING_BRACKETS.includes(candidate.charAt(index)) && --depth < 0) return index;
  }
  return candidate.length;
}

function trimPunctuation(candidate: string): string {
  let end = candidate.length;
  while (end > 0 && TRAILING_PUNCTUATION.includes(candidate.charAt(end - 1))) end--;
  return candidate.slice(0, end);
}

/** Returns the distinct http and https URLs in `text`, normalized, without the prose around them. */
export function extractUrls(text: string): string[] {
  const separatedText = text.replace(JOINED_URL_SEPARATOR, ' ');
  const pattern = new RegExp(CANDIDATE_PATTERN);
  const urls = new Set<string>();
  for (let match; (match = pattern.exec(separatedText));) {
    const candidate = match[0].slice(0, findUnmatchedBracket(match[0]));
    // In `[a](https://a.test)[b](https://b.test)` another URL follows the bracket.
    pattern.lastIndex = match.index + candidate.length;
    const url = parseWebUrl(trimPunctuation(candidate));
    if (url && url.href.length <= MAX_URL_LENGTH) urls.add(url.href);
  }
  return [...urls];
}

/** Returns the URL in an address field, where people leave out `https://`, or null. */
export function parseTypedUrl(text: string): string | null {
  const isBareAddress = /^[^\s/:@.]+(\.[^\s/:@.]+)+(:\d+)?([/?#]\S*)?$/.test(text.trim());
  return extractUrls(isBareAddress ? `https://${text.trim()}` : text)[0] ?? null;
}
