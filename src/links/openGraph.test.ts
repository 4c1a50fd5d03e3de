import fc from 'fast-check';

import { parsePageMetadata } from './openGraph';

const PAGE_URL = 'https://example.test/posts/2027/page';
const buildCoverTag = (url: string) => `<meta property="og:image" content="${url}">`;

test.each([
  ['/a.png', 'https://example.test/a.png'],
  ['../a.png', 'https://example.test/posts/a.png'],
  ['//cdn.example.test/a.png', 'https://cdn.example.test/a.png'],
  ['http://cdn.example.test/a.png', 'https://cdn.example.test/a.png'],
  ['/a.png?w=1&amp;h=2', 'https://example.test/a.png?w=1&h=2'],
  ['/a.png?w=1&copy=2', 'https://example.test/a.png?w=1&copy=2'],
  ['file:///a.png', null],
  ['', null],
])('resolves the cover %j', async (content, expectedUrl) => {
  expect((await parsePageMetadata(buildCoverTag(content), PAGE_URL)).coverUrl).toBe(expectedUrl);
});

test('resolves the cover against the base element', async () => {
  const html = `<base href="/static/">${buildCoverTag('a.png')}`;

  expect((await parsePageMetadata(html, PAGE_URL)).coverUrl).toBe(
    'https://example.test/static/a.png',
  );
});

test.each([
  ['<meta property="og:title" content="It&#039;s here">', "It's here"],
  ['<title>Page</title><META NAME="OG:TITLE" CONTENT="Preferred">', 'Preferred'],
  ['<title>\n  Fish &amp;\n chips </title>', 'Fish & chips'],
  ['<body><svg><title>Icon</title></svg>', null],
  ['<!-- <meta property="og:title" content="Old"> -->', null],
  ['<script>"<meta property=og:title content=Code>"</script>', null],
])('reads the title of %j', async (html, expectedTitle) => {
  expect((await parsePageMetadata(html, PAGE_URL)).title).toBe(expectedTitle);
});

test('finds tags in the body, after 700 kB of script', async () => {
  const html = `<head><script>${'if(a<b)c();'.repeat(64_000)}</script></head><body>${buildCoverTag('/a.png')}`;

  expect((await parsePageMetadata(html, PAGE_URL)).coverUrl).toBe('https://example.test/a.png');
});

test('returns a web URL or no cover for any markup', async () => {
  const fragment = fc.oneof(
    fc.string({ unit: 'binary', maxLength: 6 }),
    fc.constantFrom(
      '<meta property="og:image" content="',
      '">',
      '<title>',
      '</title>',
      '<svg>',
      '</svg>',
    ),
    fc.constantFrom('<base href="', 'data:', '//', '&#x110000;', '<script>', '<!--', '%'),
  );
  await fc.assert(
    fc.asyncProperty(fc.array(fragment, { maxLength: 20, size: 'max' }), async (fragments) => {
      const { coverUrl } = await parsePageMetadata(fragments.join(''), PAGE_URL);
      if (coverUrl !== null) expect(coverUrl).toMatch(/^https?:\/\//);
    }),
    { seed: 7, numRuns: 1000 },
  );
});
