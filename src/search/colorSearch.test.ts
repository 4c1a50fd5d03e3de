import { loadRecords } from '@/library/loadRecords';

import { openTestLibrary } from '../../dev/fixtures/library';
import { buildCapture } from '../../dev/fixtures/records';

const RED = '#e02020';
const BLUE = '#2040e0';

function buildColoredCapture(id: string, weights: Record<string, number>, fields = {}) {
  const palette = Object.entries(weights).map(([hex, weight]) => ({ hex, weight }));
  return buildCapture(id, { palette, ...fields });
}

test('ranks by weight and excludes a score of zero', async () => {
  const { listIds } = await openTestLibrary({
    capture: [
      buildColoredCapture('accent', { [BLUE]: 0.9, [RED]: 0.1 }),
      buildColoredCapture('red', { [RED]: 0.8, '#ffffff': 0.2 }),
      buildColoredCapture('blue', { [BLUE]: 1, [RED]: 0 }),
    ],
  });
  expect(await listIds({ colors: [RED] })).toEqual(['red', 'accent']);
});

test('sums the scores of several colors', async () => {
  const { listIds } = await openTestLibrary({
    capture: [
      buildColoredCapture('both', { [RED]: 0.4, [BLUE]: 0.4 }),
      buildColoredCapture('red', { [RED]: 0.7 }),
    ],
  });
  expect(await listIds({ colors: [RED, BLUE] })).toEqual(['both', 'red']);
});

test('lists the newest first among equal scores', async () => {
  const { listIds } = await openTestLibrary({
    capture: [2024, 2026, 2025].map((year) =>
      buildColoredCapture(`${year}`, { [RED]: 1 }, { createdAt: `${year}-01-01T00:00:00.000Z` }),
    ),
  });
  expect(await listIds({ colors: [RED], order: 'oldest' })).toEqual(['2026', '2025', '2024']);
});

test('a repeated search reflects a changed palette', async () => {
  const { database, listIds } = await openTestLibrary({
    capture: [buildColoredCapture('a', { [RED]: 1 })],
  });
  expect(await listIds({ colors: [RED] })).toEqual(['a']);
  await loadRecords(database, { capture: [buildColoredCapture('a', { [BLUE]: 1 })] });
  expect(await listIds({ colors: [RED] })).toEqual([]);
});
