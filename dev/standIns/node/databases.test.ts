import { createNodeDatabases } from './databases';

async function createNotes(databases = createNodeDatabases()) {
  const connection = await databases.open('library');
  await connection.executeScript('CREATE VIRTUAL TABLE notes USING fts5(body)');
  await connection.query('INSERT INTO notes VALUES (?)', ['golden hour']);
  await connection.close();
  return databases;
}

test('a reopened database has its committed data', async () => {
  const connection = await (await createNotes()).open('library');

  expect(await connection.query("SELECT body FROM notes('gold*')")).toStrictEqual([
    { body: 'golden hour' },
  ]);
});

test('a deleted database reopens empty', async () => {
  const databases = await createNotes();

  await databases.delete('library');

  const connection = await databases.open('library');
  await expect(connection.query('SELECT * FROM notes')).rejects.toThrow('no such table');
});

test('a number is bound as REAL, as expo-sqlite binds it', async () => {
  const connection = await createNodeDatabases().open('library');

  expect(await connection.query('SELECT typeof(?) AS type', [1])).toEqual([{ type: 'real' }]);
});
