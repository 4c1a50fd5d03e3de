import { Directory, File, FileMode, Paths } from 'expo-file-system';

import type { FileService } from '../types';

/** Ends with a slash. */
const DOCUMENTS_URI = Paths.document.uri;

function getFile(path: string): File {
  return new File(Paths.document, path);
}

/** Returns `file` once its directory exists. */
export function prepareTarget(file: File): File {
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

/** The picker and the clipboard copy into the cache; iOS shares, into the app group for good. */
function isTemporaryCopy(uri: string): boolean {
  return uri.startsWith(Paths.cache.uri) || uri.includes('/Shared/AppGroup/');
}

/** Stored in the documents directory, because the system may empty the cache directory. */
export const nativeFiles: FileService = {
  // Every tile calls this on each change of the cache, and a `File` is a native object.
  getUri: (path) => DOCUMENTS_URI + encodeURI(path),

  async getByteSize(path) {
    const file = getFile(path);
    return file.exists ? file.size : null;
  },

  getFreeByteCount: async () => Paths.availableDiskSpace,

  readBytes: (path) => getFile(path).bytes(),

  async readUriBytes(uri, maxByteCount) {
    const handle = new File(uri).open(FileMode.ReadOnly);
    try {
      return handle.readBytes(maxByteCount);
    } finally {
      handle.close();
    }
  },

  writeBytes: async (path, bytes) => prepareTarget(getFile(path)).write(bytes),

  async copyFromUri(sourceUri, path) {
    const source = new File(sourceUri);
    await source.copy(prepareTarget(getFile(path)), { overwrite: true });
    if (isTemporaryCopy(sourceUri)) source.delete();
  },

  move: async (sourcePath, targetPath) =>
    getFile(sourcePath).move(prepareTarget(getFile(targetPath)), { overwrite: true }),

  async delete(path) {
    const file = getFile(path);
    const entry = file.exists ? file : new Directory(Paths.document, path);
    if (entry.exists) entry.delete();
  },

  async download({ url, path, headers, signal, onProgress }) {
    try {
      await File.downloadFileAsync(url, prepareTarget(getFile(path)), {
        headers,
        signal,
        idempotent: true,
        onProgress: ({ bytesWritten, totalBytes }) => onProgress(bytesWritten, totalBytes),
      });
      return { status: 200 };
    } catch (error) {
      // The module reports a status other than 2xx only in the text of its error.
      const status = /response has status:? (\d{3})/.exec(String(error))?.[1];
      if (!status) throw error;
      return { status: Number(status) };
    }
  },

  upload: ({ url, path, headers, signal, onProgress }) =>
    getFile(path).upload(url, {
      httpMethod: 'PUT',
      headers,
      signal,
      // An iOS background session waits for a connection instead of reporting that there is none.
      sessionType: 'foreground',
      onProgress: ({ bytesSent, totalBytes }) => onProgress(bytesSent, totalBytes),
    }),
};
