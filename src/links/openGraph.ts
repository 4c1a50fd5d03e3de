import { Parser } from 'htmlparser2';

import { yieldToEventLoop } from '@/utils/yieldToEventLoop';

import { parseWebUrl } from './webUrl';

export interface PageMetadata {
  title: string | null;
  coverUrl: string | null;
}

/** In order of preference. */
const TITLE_KEYS = ['og:title', 'twitter:title', '<title>'];
const COVER_KEYS = [
  'og:image:secure_url',
  'og:image',
  'og:image:url',
  'twitter:image',
  'twitter:image:src',
  '<image_src>',
];
/** Parsing pauses after this many characters, so that a large page does not block the interface. */
const CHUNK_LENGTH = 32_768;

/** Returns the first value of each meta tag by name, and of a few other tags by `<name>`. */
async function collectValues(html: string): Promise<Map<string, string>> {
  const values = new Map<string, string>();
  let titleText: string | null = null;
  let svgDepth = 0;

  function addValue(key: string | undefined, value: string | undefined): void {
    const normalizedKey = key?.trim().toLowerCase();
    const normalizedValue = value?.replace(/\s+/g, ' ').trim();
    if (normalizedKey && normalizedValue && !values.has(normalizedKey)) {
      values.set(normalizedKey, normalizedValue);
    }
  }

  const parser = new Parser({
    onopentag(name, attributes) {
      if (name === 'meta') addValue(attributes.property ?? attributes.name, attributes.content);
      if (name === 'base') addValue('<base>', attributes.href);
      if (name === 'link' && attributes.rel === 'image_src')
        addValue('<image_src>', attributes.href);
      if (name === 'svg') svgDepth++;
      if (name === 'title' && svgDepth === 0) titleText = '';
    },
    ontext(text) {
      if (titleText !== null) titleText += text;
    },
    onclosetag(name) {
      if (name === 'svg') svgDepth--;
      if (name !== 'title' || titleText === null) return;
      addValue('<title>', titleText);
      titleText = null;
    },
  });

  for (let offset = 0; offset < html.length; offset += CHUNK_LENGTH) {
    if (offset > 0) await yieldToEventLoop();
    parser.write(html.slice(offset, offset + CHUNK_LENGTH));
    if (values.has('og:title') && values.has('og:image')) break;
  }
  return values;
}

/** Reads the title and cover of a page. `pageUrl` is its address after any redirects. */
export async function parsePageMetadata(html: string, pageUrl: string): Promise<PageMetadata> {
  const values = await collectValues(html);
  const findValues = (keys: string[]): string[] => keys.flatMap((key) => values.get(key) ?? []);
  const baseUrl = parseWebUrl(values.get('<base>') ?? '', pageUrl)?.href ?? pageUrl;
  const [coverUrl] = findValues(COVER_KEYS).flatMap((url) => parseWebUrl(url, baseUrl) ?? []);
  // iOS blocks plain HTTP to other sites. Browsers upgrade the images of a secure page too.
  if (coverUrl && pageUrl.startsWith('https:')) coverUrl.protocol = 'https:';
  return { title: findValues(TITLE_KEYS)[0] ?? null, coverUrl: coverUrl?.href ?? null };
}
