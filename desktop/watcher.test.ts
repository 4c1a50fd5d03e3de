import { mkdir, mkdtemp, rm, symlink, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { watchDirectory } from './watcher';

let root: string;

beforeEach(async () => {
  root = await mkdtemp(path.join(tmpdir(), 'tearsheet-watcher-'));
  await mkdir(path.join(root, 'images/Posters'), { recursive: true });
  await writeFile(path.join(root, 'images/first.png'), '');
});
afterEach(() => rm(root, { recursive: true }));

async function listFiles() {
  const relativePaths: string[] = [];
  const watcher = await watchDirectory(
    path.join(root, 'images'),
    { isSingleScan: true },
    { handleFile: (relativePath) => relativePaths.push(relativePath), handleError: console.error },
  );
  await watcher.close();
  return relativePaths.sort();
}

test('a link to an ancestor does not repeat its files', async () => {
  await symlink('..', path.join(root, 'images/Posters/parent'));

  expect(await listFiles()).toEqual(['first.png']);
});

test('a link to another directory is followed', async () => {
  await mkdir(path.join(root, 'other'));
  await writeFile(path.join(root, 'other/second.png'), '');
  await symlink('../other', path.join(root, 'images/Type'));

  expect(await listFiles()).toEqual(['Type/second.png', 'first.png']);
});
