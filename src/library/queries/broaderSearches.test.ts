import { openTestLibrary } from '../../../dev/fixtures/library';
import { buildCapture } from '../../../dev/fixtures/records';
import { createCaptureQuery, type CaptureQuery } from '../collections';
import { listBroaderSearches } from './broaderSearches';

async function listOffers(query: Partial<CaptureQuery>) {
  const { database } = await openTestLibrary({
    capture: [
      buildCapture('a', { title: 'Jazz poster', palette: [{ hex: '#0000ff', weight: 1 }] }),
    ],
  });
  return listBroaderSearches(database, createCaptureQuery(query));
}

test('only the word that prevents a match is offered for removal', async () => {
  expect(await listOffers({ text: 'jazz zebra poster' })).toMatchObject([
    { removedFilter: 'word', word: 'zebra', captureCount: 1, query: { text: 'jazz poster' } },
  ]);
});

test('the color is offered for removal when the words match without it', async () => {
  expect(await listOffers({ text: 'jazz', colors: ['#ff0000'] })).toMatchObject([
    { removedFilter: 'colors', query: { text: 'jazz', colors: [] } },
  ]);
});

test('the whole library is offered when the match is outside the scope', async () => {
  expect(await listOffers({ text: 'jazz', collection: 'favorites' })).toMatchObject([
    { removedFilter: 'scope', query: { collection: 'all' } },
  ]);
});

test('removing the only filter is not offered', async () => {
  expect(await listOffers({ text: 'zebra' })).toEqual([]);
});
