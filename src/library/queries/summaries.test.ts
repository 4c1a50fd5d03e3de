import type { Capture } from '@/api/records';
import type { Database } from '@/db/database';

import { openTestLibrary } from '../../../dev/fixtures/library';
import {
  buildBoard,
  buildCapture,
  buildSavedSearch,
  buildTag,
} from '../../../dev/fixtures/records';
import { listBoardSummaries } from './boards';
import { findImageByAssetRef, findLinkBySourceUrl, getCaptureDetails } from './captures';
import { getLibraryCounts, listDescriptors, listSites, listTags } from './facets';
import { listSavedSearches } from './savedSearches';

const PAGE_URL = 'https://a.example/page';
let database: Database;

beforeAll(async () => {
  const buildDatedCapture = (id: string, day: number, fields: Partial<Capture>) =>
    buildCapture(id, {
      createdAt: `2026-01-0${day}T00:00:00.000Z`,
      boardIds: ['first'],
      ...fields,
    });
  ({ database } = await openTestLibrary({
    board: [
      buildBoard('second', { sortIndex: 2 }),
      buildBoard('first', { sortIndex: 1 }),
      buildBoard('unsynced', { syncEnabled: false }),
      buildBoard('deleted', { deleted: true }),
    ],
    tag: [buildTag('unused'), buildTag('used'), buildTag('deleted', { deleted: true })],
    savedSearch: [
      buildSavedSearch('scoped', { scope: 'board:first', query: 'dark', colors: ['#000000'] }),
      buildSavedSearch('stale', { scope: 'board:deleted', createdAt: '2026-02-01T00:00:00.000Z' }),
      buildSavedSearch('deleted', { deleted: true }),
    ],
    capture: [
      buildDatedCapture('a', 1, {
        boardIds: ['first', 'unsynced', 'deleted'],
        tagIds: ['used', 'deleted'],
      }),
      buildDatedCapture('b', 2, {
        kind: 'link',
        siteDomain: 'a.example',
        sourceUrl: PAGE_URL,
        inInbox: false,
      }),
      buildDatedCapture('c', 3, { siteDomain: 'b.example', sourceUrl: PAGE_URL, isFavorite: true }),
      buildDatedCapture('d', 4, {
        siteDomain: 'b.example',
        processingState: 'pending',
        descriptors: ['warm'],
      }),
      buildDatedCapture('e', 5, { siteDomain: 'c.example', deleted: true }),
    ],
  }));
});

test('counts leave out deleted captures', async () => {
  expect(await getLibraryCounts(database)).toEqual({
    all: 4,
    inbox: 3,
    favorites: 1,
    links: 1,
    pending: 1,
  });
});

test('only synced boards are listed, in order, with counts and their newest covers', async () => {
  const summaries = await listBoardSummaries(database);
  expect(
    summaries.map(({ id, captureCount, covers }) => [
      id,
      captureCount,
      covers.map((tile) => tile.id),
    ]),
  ).toEqual([
    ['first', 4, ['d', 'c', 'b']],
    ['second', 0, []],
  ]);
});

test('sites are listed most used first', async () => {
  expect(await listSites(database)).toEqual([
    { name: 'b.example', captureCount: 2 },
    { name: 'a.example', captureCount: 1 },
  ]);
});

test('tags are listed most used first, without deleted ones', async () => {
  expect(await listTags(database)).toEqual([
    { id: 'used', name: 'used', captureCount: 1 },
    { id: 'unused', name: 'unused', captureCount: 0 },
  ]);
});

test('descriptors are listed with their counts', async () => {
  expect(await listDescriptors(database)).toEqual([{ name: 'warm', captureCount: 1 }]);
});

test('a saved search of a deleted board searches All', async () => {
  expect((await listSavedSearches(database)).map((entry) => entry.captureQuery)).toEqual([
    { collection: 'board:first', text: 'dark', colors: ['#000000'], order: 'newest' },
    { collection: 'all', text: '', colors: [], order: 'newest' },
  ]);
});

test('details leave out deleted tags and boards that are deleted or unsynced', async () => {
  expect(await getCaptureDetails(database, 'a')).toMatchObject({
    tags: [{ id: 'used' }],
    boards: [{ id: 'first' }],
  });
});

test('a deleted capture has no details', async () => {
  expect(await getCaptureDetails(database, 'e')).toBeNull();
});

test('an asset identifies an image, but not a link cover or a deleted image', async () => {
  expect(await findImageByAssetRef(database, 'asset-a')).toMatchObject({ id: 'a' });
  expect(await findImageByAssetRef(database, 'asset-b')).toBeNull();
  expect(await findImageByAssetRef(database, 'asset-e')).toBeNull();
});

test('a URL identifies the link, not a screenshot of that page', async () => {
  expect(await findLinkBySourceUrl(database, PAGE_URL)).toMatchObject({ id: 'b' });
});
