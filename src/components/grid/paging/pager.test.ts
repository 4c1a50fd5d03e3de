import { createCaptureQuery } from '@/library/collections';
import { loadRecords } from '@/library/loadRecords';

import { openTestLibrary } from '../../../../dev/fixtures/library';
import { buildCapture } from '../../../../dev/fixtures/records';
import { layOutGrid } from '../layout/gridLayout';
import { createPager } from './pager';
import { listPageTiles, MIN_PAGE_SIZE, PAGE_SIZE } from './pages';
import { countArrivals, getEndIndex } from './readWindow';

const CAPTURE_COUNT = 1000;
const QUERY = createCaptureQuery();
const METRICS = { contentWidth: 358, columnCount: 3, captionHeight: 0 };

/** The capture with `index` is that far from the newest. A negative index is newer still. */
function buildCaptureAt(index: number) {
  const createdAt = new Date(Date.parse('2026-01-01') - index * 60_000).toISOString();
  return buildCapture(String(index), { createdAt, height: 300 + (Math.abs(index * 371) % 1300) });
}

function listIds(start: number, end: number) {
  return Array.from({ length: end - start }, (_, index) => String(start + index));
}

async function openPager(index = 0) {
  const capture = listIds(0, CAPTURE_COUNT).map((id) => buildCaptureAt(Number(id)));
  const library = await openTestLibrary({ capture });
  const pager = createPager(library.database);
  await pager.show(QUERY, index);
  const getWindow = () => pager.store.getState().window!;
  return {
    ...library,
    pager,
    getWindow,
    listLoadedIds: () => listPageTiles(getWindow().pages).map(({ id }) => id),
    layOut: () => layOutGrid(getWindow().pages, getEndIndex(getWindow()) < CAPTURE_COUNT, METRICS),
  };
}

test('a jump loads one page, from its index', async () => {
  const { listLoadedIds } = await openPager(500);

  expect(listLoadedIds()).toEqual(listIds(500, 500 + PAGE_SIZE));
});

test('paging in both directions after a jump loads every result once', async () => {
  const { pager, getWindow, listLoadedIds } = await openPager(517);

  for (let count = 0; count < CAPTURE_COUNT / PAGE_SIZE; count += 1) {
    await Promise.all([pager.loadNext(), pager.loadPrevious()]);
  }

  expect(listLoadedIds()).toEqual(listIds(0, CAPTURE_COUNT));
  expect(getWindow().firstIndex).toBe(0);
});

test('adding a page moves no tile', async () => {
  const { pager, layOut } = await openPager();
  const { tiles, blocks } = layOut();

  await pager.loadNext();

  expect(layOut().tiles.slice(0, tiles.length)).toEqual(tiles);
  expect(layOut().blocks.slice(0, blocks.length)).toEqual(blocks);
});

test('trimming keeps the whole pages that hold the given range', async () => {
  const { pager, getWindow, listLoadedIds } = await openPager();
  for (let count = 0; count < 8; count += 1) await pager.loadNext();

  await pager.trim(2 * PAGE_SIZE + 10, 6 * PAGE_SIZE);

  expect(listLoadedIds()).toEqual(listIds(2 * PAGE_SIZE, 7 * PAGE_SIZE));
  expect(getWindow().firstIndex).toBe(2 * PAGE_SIZE);
});

test('new captures wait above a scrolled window, and join it at the top', async () => {
  const { database, pager, getWindow, listLoadedIds } = await openPager();
  const { pages } = getWindow();
  await loadRecords(database, { capture: [buildCaptureAt(-1), buildCaptureAt(-2)] });

  await pager.refresh(() => false);
  expect(getWindow().pages[0]).toBe(pages[0]);
  expect(countArrivals(getWindow())).toBe(2);

  await pager.refresh(() => true);
  expect(listLoadedIds()).toEqual(listIds(-2, PAGE_SIZE));
});

test('a deletion rearranges only its own page', async () => {
  const { commands, pager, getWindow } = await openPager();
  await pager.loadNext();
  const { pages } = getWindow();

  await commands.deleteCaptures(['5']);
  await pager.refresh(() => false);

  expect(getWindow().pages.map(({ tiles }) => tiles.length)).toEqual([PAGE_SIZE - 1, PAGE_SIZE]);
  expect(getWindow().pages[1]).toBe(pages[1]);
});

test.each([
  ['most of the first page', 500, 590],
  ['most of the last page', 600, 690],
  ['the whole window', 450, 800],
  ['everything from the window on', 450, CAPTURE_COUNT],
])('deleting %s leaves full pages at the right index', async (_name, start, end) => {
  const { commands, pager, getWindow, listLoadedIds, listIds: listAllIds } = await openPager(500);
  await pager.loadNext();

  await commands.deleteCaptures(listIds(start, end));
  await pager.refresh(() => false);

  const window = getWindow();
  expect(listLoadedIds()).toEqual(
    (await listAllIds()).slice(window.firstIndex, getEndIndex(window)),
  );
  expect(window.pages.length).toBeGreaterThan(0);
  for (const { tiles } of window.pages) expect(tiles.length).toBeGreaterThanOrEqual(MIN_PAGE_SIZE);
});

test('a failed read is reported', async () => {
  const { database, pager } = await openPager();
  await database.close();

  await pager.loadNext();

  expect(pager.store.getState().hasFailed).toBe(true);
});

test('a slow earlier query never replaces the results of a later one', async () => {
  const { database } = await openTestLibrary({
    capture: [buildCapture('cat', { title: 'Cat' }), buildCapture('car', { title: 'Car' })],
  });
  const slowReads: (() => void)[] = [];
  const pager = createPager({
    ...database,
    async read(callback) {
      if (slowReads.length === 0) await new Promise<void>((resolve) => slowReads.push(resolve));
      return database.read(callback);
    },
  });

  const earlier = pager.show(createCaptureQuery({ text: 'ca' }), 0);
  const later = pager.show(createCaptureQuery({ text: 'cat' }), 0);
  await new Promise(setImmediate);
  slowReads[0]!();
  await Promise.all([earlier, later]);

  expect(pager.store.getState().window).toMatchObject({ query: { text: 'cat' }, resultCount: 1 });
});
