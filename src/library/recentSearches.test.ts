import { openTestLibrary } from '../../dev/fixtures/library';
import { createCaptureQuery } from './collections';
import {
  listRecentSearches,
  MAX_RECENT_SEARCH_COUNT,
  recordRecentSearch,
  removeRecentSearches,
} from './recentSearches';

async function recordSearches(texts: string[]) {
  const { database } = await openTestLibrary();
  for (const text of texts) await recordRecentSearch(database, createCaptureQuery({ text }));
  const listTexts = async () => (await listRecentSearches(database)).map(({ text }) => text);
  return { database, listTexts };
}

test('a repeated search moves to the top, whatever its case and accents', async () => {
  const { listTexts } = await recordSearches(['cafe', 'poster', 'Café ']);

  expect(await listTexts()).toEqual(['Café', 'poster']);
});

test('only the newest searches are kept', async () => {
  const texts = Array.from({ length: MAX_RECENT_SEARCH_COUNT + 2 }, (_, index) => `word${index}`);
  const { listTexts } = await recordSearches(texts);

  expect(await listTexts()).toEqual(texts.slice(2).reverse());
});

test('a search keeps its colors and scope', async () => {
  const { database } = await openTestLibrary();
  const query = createCaptureQuery({ text: `50% "off'`, colors: ['#cb3427'], collection: 'links' });

  await recordRecentSearch(database, query);

  expect(await listRecentSearches(database)).toEqual([query]);
});

test('removing one search keeps the others', async () => {
  const { database, listTexts } = await recordSearches(['cafe', 'poster']);

  await removeRecentSearches(database, [createCaptureQuery({ text: 'poster' })]);

  expect(await listTexts()).toEqual(['cafe']);
});
