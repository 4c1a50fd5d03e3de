import fc from 'fast-check';

import type { Capture } from '@/api/records';
import type { Database } from '@/db/database';
import { removeRecords } from '@/records/store';
import { getColorSearch } from '@/search/colorSearch';

import { openTestLibrary } from '../../../dev/fixtures/library';
import { buildCapture, buildTag } from '../../../dev/fixtures/records';
import { createReferenceSearch } from '../../../dev/fixtures/referenceSearch';
import { createCaptureQuery, type CaptureQuery } from '../collections';
import { loadRecords } from '../loadRecords';
import { countCaptures, findCaptureIndex, listCaptureIds, listTiles } from './captureLists';
import { listMonths } from './months';

const WORDS = [
  'Café',
  'cafeteria',
  'dark',
  'Darkroom',
  'Straße',
  'сегодня',
  'w-4',
  '天気',
  '気 予',
  'or',
];
const QUERY_WORDS = [
  'c',
  'CAFÉ',
  'cafet',
  'da',
  'darkr',
  'strass',
  'сег',
  '4',
  '天',
  '気予',
  'OR',
  'ark',
];
const TAGS = [
  buildTag('t1', { name: 'Dark mode' }),
  buildTag('t2', { name: 'cafe', deleted: true }),
];

const joinWords = (words: string[], maxLength: number) =>
  fc.array(fc.constantFrom(...words), { maxLength }).map((chosen) => chosen.join(' '));
const anyColor = fc
  .array(fc.oneof(fc.integer({ min: 90, max: 150 }), fc.nat(255)), { minLength: 3, maxLength: 3 })
  .map((channels) => `#${Buffer.from(channels).toString('hex')}`);
const anyCapture = fc
  .record({
    index: fc.nat(24),
    year: fc.integer({ min: 2024, max: 2025 }),
    kind: fc.constantFrom('image', 'link'),
    title: joinWords(WORDS, 2),
    ocrText: joinWords(WORDS, 6),
    siteDomain: fc.constantFrom(null, 'cafe.example'),
    isFavorite: fc.boolean(),
    inInbox: fc.boolean(),
    deleted: fc.nat(5).map((value) => value === 0),
    boardIds: fc.subarray(['b1', 'b2']),
    tagIds: fc.subarray(['t1', 't2']),
    palette: fc.array(
      fc.record({ hex: anyColor, weight: fc.nat(100).map((value) => value / 100) }),
      { maxLength: 6 },
    ),
  })
  .map(({ index, year, ...fields }) =>
    buildCapture(`c${index}`, {
      ...fields,
      createdAt: new Date(year, 0, 1 + index * 9).toISOString(),
    }),
  );
const anyQuery: fc.Arbitrary<CaptureQuery> = fc.record({
  collection: fc.constantFrom(
    'all',
    'all',
    'inbox',
    'favorites',
    'links',
    'board:b1',
    'site:cafe.example',
  ),
  text: joinWords(QUERY_WORDS, 2),
  colors: fc.oneof(fc.constant([]), fc.array(anyColor, { maxLength: 3 })),
  order: fc.constantFrom('newest', 'oldest'),
});
const anyHistory = fc.array(
  fc.record({
    written: fc.array(anyCapture, { maxLength: 25, size: 'max' }),
    removedIds: fc.array(
      fc.nat(24).map((index) => `c${index}`),
      { maxLength: 3 },
    ),
  }),
  { minLength: 1, maxLength: 3 },
);

/** Runs `check` on libraries built by random writes, rewrites and removals, for random queries. */
function checkQueries(
  seed: number,
  check: (
    database: Database,
    query: CaptureQuery,
    expectedIds: string[],
    captures: Map<string, Capture>,
  ) => Promise<void>,
) {
  return fc.assert(
    fc.asyncProperty(
      anyHistory,
      fc.array(anyQuery, { minLength: 8, maxLength: 8 }),
      async (history, queries) => {
        const { database } = await openTestLibrary({ tag: TAGS });
        const captures = new Map<string, Capture>();
        for (const { written, removedIds } of history) {
          await loadRecords(database, { capture: written });
          await database.transact((transaction) =>
            removeRecords(transaction, 'capture', removedIds),
          );
          for (const capture of written) captures.set(capture.id, capture);
          for (const id of removedIds) captures.delete(id);
          // Makes the color index catch up between writes instead of loading once at the end.
          await getColorSearch(database).loadIndex();
        }
        const searchReference = createReferenceSearch([...captures.values()], TAGS);
        for (const query of queries) {
          await check(
            database,
            query,
            searchReference(query).map(({ id }) => id),
            captures,
          );
        }
        await database.close();
      },
    ),
    { seed, numRuns: 25 },
  );
}

const getIds = (tiles: { id: string }[]) => tiles.map(({ id }) => id);

test('results and their count equal a brute-force search', () =>
  checkQueries(1, async (database, query, expectedIds) => {
    expect(await listCaptureIds(database, query)).toEqual(expectedIds);
    expect(await countCaptures(database, query)).toBe(expectedIds.length);
  }));

test('pages by index and by keyset are slices of the results', () =>
  checkQueries(2, async (database, query, expectedIds) => {
    const tiles = await listTiles(database, query, { index: 3, limit: 4 });
    expect(getIds(tiles)).toEqual(expectedIds.slice(3, 7));
    if (tiles.length === 0) return;
    const { sortKey } = tiles[0]!;
    expect(getIds(await listTiles(database, query, { after: sortKey, limit: 2 }))).toEqual(
      expectedIds.slice(4, 6),
    );
    expect(getIds(await listTiles(database, query, { before: sortKey, limit: 2 }))).toEqual(
      expectedIds.slice(1, 3),
    );
  }));

test('the index of a capture is its position in the results', () =>
  checkQueries(3, async (database, query, expectedIds) => {
    for (const id of ['c0', 'c7', expectedIds.at(-1) ?? 'missing']) {
      const expectedIndex = expectedIds.includes(id) ? expectedIds.indexOf(id) : null;
      expect(await findCaptureIndex(database, query, id)).toBe(expectedIndex);
    }
  }));

test('months partition the results of a query without colors', () =>
  checkQueries(4, async (database, query, expectedIds, captures) => {
    const expectedTimes = expectedIds.map((id) => new Date(captures.get(id)!.createdAt).setDate(1));
    const times: number[] = [];
    for (const { startTime, firstIndex, captureCount } of await listMonths(database, query)) {
      expect(firstIndex).toBe(times.length);
      times.push(...Array(captureCount).fill(startTime));
    }
    expect(times).toEqual(query.colors.length > 0 ? [] : expectedTimes);
  }));

test('any number of captures can share one timestamp', async () => {
  const buildBatch = (prefix: string) =>
    Array.from({ length: 40 }, (_, index) => buildCapture(prefix + index));
  const { database, listIds } = await openTestLibrary({
    capture: [...buildBatch('a'), buildCapture('later', { createdAt: '2026-01-01T00:00:01.000Z' })],
  });
  await loadRecords(database, { capture: buildBatch('b') });
  const ids = await listIds();
  expect(new Set(ids).size).toBe(81);
  expect(ids[0]).toBe('later');
});

test('a tile summarizes its capture', async () => {
  const { database } = await openTestLibrary({
    capture: [
      buildCapture('a', {
        title: '{"a": 1}',
        isFavorite: true,
        palette: [{ hex: '#102030', weight: 1 }],
      }),
    ],
  });
  expect(await listTiles(database, createCaptureQuery(), { index: 0, limit: 1 })).toEqual([
    {
      sortKey: expect.any(Number),
      id: 'a',
      kind: 'image',
      title: '{"a": 1}',
      createdAt: '2026-01-01T00:00:00.000Z',
      width: 800,
      height: 600,
      assetRef: 'asset-a',
      thumbRef: 'asset-a.thumb',
      blurhash: null,
      dominantColor: '#102030',
      isFavorite: true,
      siteDomain: null,
      sourceUrl: null,
      isWaitingToUpload: false,
    },
  ]);
});
