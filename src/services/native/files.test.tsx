import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { nativeFiles } from './files';
import { nativeSharing } from './sharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const BYTES = new Uint8Array([1, 2, 3]);
const TRANSFER = {
  url: 'https://example.test/assets/a',
  path: 'downloads/a',
  headers: {},
  signal: new AbortController().signal,
  onProgress() {},
};

afterEach(() => jest.restoreAllMocks());

test('a write creates its directories', async () => {
  await nativeFiles.writeBytes('new/nested/file', BYTES);

  expect([...(await nativeFiles.readUriBytes(nativeFiles.getUri('new/nested/file'), 2))]).toEqual([
    1, 2,
  ]);
});

test('getUri matches the URI of the file at that path', () => {
  expect(nativeFiles.getUri('library/files/digest.thumb')).toBe(
    new File(Paths.document, 'library/files/digest.thumb').uri,
  );
});

test('a move replaces its target', async () => {
  await nativeFiles.writeBytes('move/source', BYTES);
  await nativeFiles.writeBytes('move/target', new Uint8Array(9));

  await nativeFiles.move('move/source', 'move/target');

  expect(await nativeFiles.getByteSize('move/target')).toBe(BYTES.length);
});

test('deleting removes a directory, and ignores a missing path', async () => {
  await nativeFiles.writeBytes('old/file', BYTES);

  await nativeFiles.delete('old');
  await nativeFiles.delete('old');

  expect(await nativeFiles.getByteSize('old/file')).toBeNull();
});

test.each([
  ['is deleted from the cache directory', Paths.cache, false],
  ['stays anywhere else', Paths.document, true],
])('the source of a copy %s', async (_, directory, isKept) => {
  const source = new File(directory, 'picked.png');
  source.write(BYTES);

  await nativeFiles.copyFromUri(source.uri, 'incoming/0');

  expect(source.exists).toBe(isKept);
});

test.each([
  'Unable to download a file: response has status 404',
  "Call to function 'FileSystem.downloadFileAsync' has been rejected.\n→ Caused by: Unable to download a file: response has status: 404",
])('a download resolves with the status in the error %j', async (message) => {
  jest.spyOn(File, 'downloadFileAsync').mockRejectedValue(new Error(message));

  expect(await nativeFiles.download(TRANSFER)).toEqual({ status: 404 });
});

test('a download without a response rejects', async () => {
  jest.spyOn(File, 'downloadFileAsync').mockRejectedValue(new Error('Unable to resolve host'));

  await expect(nativeFiles.download(TRANSFER)).rejects.toThrow('Unable to resolve host');
});

test('a shared file is a copy with the given name', async () => {
  await nativeFiles.writeBytes('images/digest', BYTES);

  await nativeSharing.shareFile({
    uri: nativeFiles.getUri('images/digest'),
    fileName: 'Dunes.png',
    mimeType: 'image/png',
  });

  const sharedFile = new File(jest.mocked(shareAsync).mock.calls[0]![0]);
  expect([sharedFile.name, sharedFile.size]).toEqual(['Dunes.png', BYTES.length]);
});
