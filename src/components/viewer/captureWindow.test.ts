import { createCaptureQuery } from '@/library/collections';

import { openTestLibrary } from '../../../dev/fixtures/library';
import { buildCapture } from '../../../dev/fixtures/records';
import { readCaptureWindow, type CaptureWindow } from './captureWindow';

const favorites = createCaptureQuery({ collection: 'favorites' });

/** Captures `a` to `j`, in that order both by date and by their share of red. */
function openLibrary() {
  return openTestLibrary({
    capture: Array.from('abcdefghij', (id, index) =>
      buildCapture(id, {
        isFavorite: true,
        createdAt: new Date(Date.UTC(2026, 0, 31 - index)).toISOString(),
        palette: [{ hex: '#ff0000', weight: 1 - index / 20 }],
      }),
    ),
  });
}

function summarize({ entries, ...position }: CaptureWindow) {
  return { ids: entries.map(({ id }) => id).join(''), ...position };
}

test.each([
  ['a', 'abcd', 0],
  ['e', 'bcdefgh', 1],
  ['j', 'ghij', 6],
])('the window around %s is %s', async (id, ids, firstIndex) => {
  const { database } = await openLibrary();
  const window = await readCaptureWindow(database, favorites, id, null);
  expect(summarize(window)).toEqual({ ids, firstIndex, totalCount: 10 });
});

test.each([
  ['date', favorites],
  ['color', { ...favorites, colors: ['#ff0000'] }],
])('a capture that has left a list ordered by %s keeps its neighbors', async (_, query) => {
  const { database, commands } = await openLibrary();
  await commands.setFavorite(['e'], false);
  const window = await readCaptureWindow(database, query, 'e', 4);
  expect(summarize(window)).toMatchObject({ firstIndex: 1, totalCount: 10 });
  expect(summarize(window).ids).toMatch(/^bcdefgh/);
});

test('a capture stays last when the list has shrunk below its index', async () => {
  const { database, commands } = await openLibrary();
  await commands.setFavorite([...'cdefghij'], false);
  const window = await readCaptureWindow(database, favorites, 'j', 9);
  expect(summarize(window)).toEqual({ ids: 'abj', firstIndex: 0, totalCount: 3 });
});

test('an unknown id yields one entry without a capture', async () => {
  const { database } = await openLibrary();
  const { entries } = await readCaptureWindow(database, favorites, 'unknown', null);
  expect(entries).toEqual([{ id: 'unknown', capture: null, lineBoxes: [] }]);
});
