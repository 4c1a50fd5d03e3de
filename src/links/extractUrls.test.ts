import fc from 'fast-check';

import { extractUrls, parseTypedUrl } from './extractUrls';

test.each([
  ['https://example.test/a,120.html', ['https://example.test/a,120.html']],
  ['See (https://example.test/Poster_(print)).', ['https://example.test/Poster_(print)']],
  ['見て https://example.test/p。', ['https://example.test/p']],
  ['「https://example.test/p」を見て', ['https://example.test/p']],
  ['https://example.test/wiki/東京', ['https://example.test/wiki/%E6%9D%B1%E4%BA%AC']],
  ['Wow https://example.test/p🔥', ['https://example.test/p']],
  ['"https://example.test/p?q=1&r[]=2#top", she said', ['https://example.test/p?q=1&r[]=2#top']],
  ['<HTTPS://Example.test/Case>', ['https://example.test/Case']],
  ['[a](https://a.test/1)[b](https://b.test/2)', ['https://a.test/1', 'https://b.test/2']],
  ['https://a.test/1,https://b.test/2', ['https://a.test/1', 'https://b.test/2']],
  ['https://a.test/1\nhttps://a.test/1', ['https://a.test/1']],
  ['https://a.test/web/2020/https://b.test/', ['https://a.test/web/2020/https://b.test/']],
])('finds the URLs in %j', (text, expectedUrls) => {
  expect(extractUrls(text)).toEqual(expectedUrls);
});

test.each([
  'NOTE: call back',
  'javascript:void(0)',
  '',
  'file:///photo.png',
  'https://',
  'https://)',
])('finds no URL in %j', (text) => {
  expect(extractUrls(text)).toEqual([]);
});

test('skips a URL that the server would refuse for its length', () => {
  expect(extractUrls(`https://example.test/${'a'.repeat(9000)}`)).toEqual([]);
});

test('returns only web URLs for any text', () => {
  const fragment = fc.oneof(
    fc.string({ unit: 'binary', maxLength: 4 }),
    fc.constantFrom(
      'https://',
      'http://',
      'a.test',
      '(',
      ')',
      '[',
      ']',
      '/',
      '.',
      ',',
      '%',
      '@',
      ':',
      ' ',
    ),
  );
  fc.assert(
    fc.property(fc.array(fragment, { maxLength: 20, size: 'max' }), (fragments) => {
      for (const url of extractUrls(fragments.join(''))) {
        expect(new URL(url).protocol).toMatch(/^https?:$/);
      }
    }),
    { seed: 7, numRuns: 2000 },
  );
});

test('finds a URL whole inside any surrounding prose', () => {
  const segment = fc.stringMatching(/^[a-z\d]{1,6}([,._~=-][a-z\d]{1,4})?(_\([a-z]{1,4}\))?$/);
  const wrapper = fc.constantFrom(
    ['', ''],
    ['(', ').'],
    ['“', '”'],
    ['見て', '。次'],
    ['<', '>'],
    ['see ', '!?'],
  );
  fc.assert(
    fc.property(fc.array(segment, { minLength: 1 }), wrapper, (segments, [before, after]) => {
      const url = `https://example.test/${segments.join('/')}`;
      expect(extractUrls(before + url + after)).toEqual([url]);
    }),
    { seed: 7, numRuns: 500 },
  );
});

test.each([
  ['example.test/page ', 'https://example.test/page'],
  ['http://example.test', 'http://example.test/'],
  ['call back', null],
  ['mara@example.test', null],
])('reads the typed address %j', (text, expectedUrl) => {
  expect(parseTypedUrl(text)).toBe(expectedUrl);
});
