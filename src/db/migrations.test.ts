import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { createCaptureQuery, type CaptureQuery } from '@/library/collections';
import { listCanvasEntries } from '@/library/queries/canvas';
import { listCaptureIds } from '@/library/queries/captureLists';
import { listSavedSearches } from '@/library/queries/savedSearches';
import { listChanges } from '@/sync/changeLists';

import { createNodeDatabases } from '../../dev/standIns/node/databases';
import { openDatabase, type Database } from './database';

const DUMP_DIRECTORY = path.join(__dirname, '../../dev/fixtures/databaseDumps');
const SELECT_COLUMNS = `
  SELECT object.name AS objectName, info.name, info.type
  FROM sqlite_schema AS object LEFT JOIN pragma_table_info(object.name) AS info ORDER BY 1, 2`;

describe.each(readdirSync(DUMP_DIRECTORY))('a database of %s', (fileName) => {
  let database: Database;

  beforeAll(async () => {
    const databases = createNodeDatabases();
    const connection = await databases.open('library');
    await connection.executeScript(readFileSync(path.join(DUMP_DIRECTORY, fileName), 'utf8'));
    await connection.close();
    database = await openDatabase(databases, 'library');
  });

  test('has the tables, columns and indexes of a new database', async () => {
    const newDatabase = await openDatabase(createNodeDatabases(), 'library');
    expect(await database.query(SELECT_COLUMNS)).toEqual(await newDatabase.query(SELECT_COLUMNS));
  });

  test.each<[Partial<CaptureQuery>, string[]]>([
    [{}, ['forecast', 'poster']],
    [{ collection: 'favorites' }, ['poster']],
    [{ text: 'eleve 天気 type' }, ['forecast']],
    [{ colors: ['#2040e0'] }, ['forecast']],
  ])('answers the query %j', async (fields, expectedIds) => {
    expect(await listCaptureIds(database, createCaptureQuery(fields))).toEqual(expectedIds);
  });

  test('keeps its canvas and saved search', async () => {
    expect(await listCanvasEntries(database, 'moodboard')).toMatchObject([{ id: 'item', x: 40 }]);
    expect(await listSavedSearches(database)).toMatchObject([{ query: 'pollen' }]);
  });

  test('keeps its queued edit and its position in the feed', async () => {
    expect(await listChanges(database, 'queued')).toMatchObject([{ entityId: 'poster' }]);
    expect(await database.query('SELECT change_token FROM sync_state')).toEqual([
      { change_token: 'token' },
    ]);
  });
});
