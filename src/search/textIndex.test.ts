import { createCaptureQuery } from '@/library/collections';
import { loadRecords } from '@/library/loadRecords';
import { countCaptures } from '@/library/queries/captureLists';

import { openTestLibrary } from '../../dev/fixtures/library';
import { buildCapture } from '../../dev/fixtures/records';
import { compactTextIndex } from './textIndex';

/** Each transaction adds one segment. */
async function openFragmentedDatabase() {
  const { database } = await openTestLibrary({});
  for (const id of ['a', 'b', 'c']) {
    await loadRecords(database, { capture: [buildCapture(id, { title: `Poster ${id}` })] });
  }
  return database;
}

test('compaction leaves one segment', async () => {
  const database = await openFragmentedDatabase();
  const listSegments = () => database.query('SELECT DISTINCT segid FROM capture_text_idx');
  expect(await listSegments()).toHaveLength(3);

  await compactTextIndex(database);

  expect(await listSegments()).toHaveLength(1);
});

test('compaction keeps every match', async () => {
  const database = await openFragmentedDatabase();

  await compactTextIndex(database);

  expect(await countCaptures(database, createCaptureQuery({ text: 'post' }))).toBe(3);
});
