import { createCaptureQuery } from './collections';
import { listSuggestions } from './searchSuggestions';

const toEntries = (names: string[]) => names.map((name) => ({ name, captureCount: 1 }));
const VOCABULARY = {
  tag: toEntries(['dark mode', 'Décor', 'video']),
  site: toEntries(['vimeo.com']),
  descriptor: toEntries(['moody']),
};

function suggestQueries(text: string) {
  return listSuggestions(VOCABULARY, createCaptureQuery({ text })).map(({ query }) => query);
}

test('a tag completes the last word and keeps the others', () => {
  expect(suggestQueries('poster deco')).toMatchObject([{ text: 'poster Décor' }]);
});

test('a tag of two words replaces both', () => {
  expect(suggestQueries('chart dark mo')).toMatchObject([{ text: 'chart dark mode' }]);
});

test('a site becomes the scope', () => {
  expect(suggestQueries('poster vim')).toMatchObject([
    { text: 'poster', collection: 'site:vimeo.com' },
  ]);
});

test.each(['', '  ', '%', 'Video', 'dark mode'])('%j has nothing to complete', (text) => {
  expect(suggestQueries(text)).toEqual([]);
});
