import { isDeepStrictEqual } from 'node:util';

import { ENTITY_NAMES, type LibraryRecord } from '@/api/records';
import { BUILT_IN_COLLECTIONS, createCaptureQuery, type CaptureQuery } from '@/library/collections';
import { countCaptures, listCaptureIds } from '@/library/queries/captureLists';
import { selectRecords } from '@/records/store';

import type { ServerLibrary } from '../fixtures/changes';
import { createReferenceSearch } from '../fixtures/referenceSearch';
import { COLORS, WORDS, type Replica } from './world';

const SYNC_STATE_TABLES = ['local_changes', 'server_records', 'unconfirmed_records'];

function listSearches(library: ServerLibrary): Partial<CaptureQuery>[] {
  const boardCollections = [...library.board.keys()].map((id) => `board:${id}` as const);
  return [
    ...[...BUILT_IN_COLLECTIONS, ...boardCollections].map((collection) => ({ collection })),
    ...WORDS.map((text) => ({ text })),
    ...COLORS.map((hex) => ({ colors: [hex] })),
  ];
}

/** Returns each way in which the records or the indexes of `replica` differ from the server. */
export async function findDifferences(
  { name, device }: Replica,
  library: ServerLibrary,
): Promise<string[]> {
  const { database } = device;
  const differences: string[] = [];
  const compare = (subject: string, actual: unknown, expected: unknown): void => {
    if (isDeepStrictEqual(actual, expected)) return;
    differences.push(
      `${name} has ${subject} ${JSON.stringify(actual)}, expected ${JSON.stringify(expected)}`,
    );
  };
  // A deleted record may have left the cache.
  const getIfLive = (record: LibraryRecord | undefined) => (record?.deleted ? undefined : record);

  for (const entity of ENTITY_NAMES) {
    const records = new Map(
      (await selectRecords(database, entity, 'true')).map((record) => [record.id, record]),
    );
    for (const id of new Set([...records.keys(), ...library[entity].keys()])) {
      compare(`${entity} ${id}`, getIfLive(records.get(id)), getIfLive(library[entity].get(id)));
    }
  }

  const searchServer = createReferenceSearch(
    [...library.capture.values()],
    [...library.tag.values()],
  );
  for (const fields of listSearches(library)) {
    const query = createCaptureQuery(fields);
    const expectedIds = searchServer(query).map(({ id }) => id);
    const subject = JSON.stringify(fields);
    compare(
      `results of ${subject}`,
      (await listCaptureIds(database, query)).sort(),
      expectedIds.sort(),
    );
    compare(`count of ${subject}`, await countCaptures(database, query), expectedIds.length);
  }

  for (const table of SYNC_STATE_TABLES)
    compare(table, await database.query(`SELECT * FROM ${table}`), []);
  return differences;
}
