import { openTestLibrary } from '../../dev/fixtures/library';
import { buildCapture } from '../../dev/fixtures/records';
import { filterUnusedAssetRefs, listDeletedCaptures } from './inventory';
import { readRecords, writeRecords } from './store';

test('a record is read back whole, with fields that this release does not know', async () => {
  const capture = {
    ...buildCapture('a', { title: 'It\'s "quoted"\0 \ud800 😀' }),
    futureField: [1],
  };
  const { database } = await openTestLibrary({ capture: [capture] });
  expect(await readRecords(database, 'capture', ['a', 'missing'])).toEqual([capture]);
});

test('one write can hold more records than one statement', async () => {
  const captures = Array.from({ length: 2001 }, (_, index) =>
    buildCapture(`${index}`, { title: 'poster' }),
  );
  const { listIds } = await openTestLibrary({ capture: captures });
  expect(await listIds({ text: 'poster' })).toHaveLength(2001);
});

test('a rolled-back write leaves no trace in the indexes', async () => {
  const { database, listIds } = await openTestLibrary();
  const capture = buildCapture('a', { title: 'poster', palette: [{ hex: '#ff0000', weight: 1 }] });
  await expect(
    database.transact(async (transaction) => {
      await writeRecords(transaction, 'capture', [capture]);
      throw new Error('interrupted');
    }),
  ).rejects.toThrow('interrupted');
  for (const query of [{}, { text: 'poster' }, { colors: ['#ff0000'] }]) {
    expect(await listIds(query)).toEqual([]);
  }
});

test('a deleted capture keeps its row and its asset until it is removed', async () => {
  const { database } = await openTestLibrary({
    capture: [buildCapture('live'), buildCapture('deleted', { deleted: true })],
  });
  expect(await listDeletedCaptures(database)).toMatchObject([{ id: 'deleted' }]);
  expect(await filterUnusedAssetRefs(database, ['asset-live', 'asset-deleted', 'other'])).toEqual([
    'other',
  ]);
});
