import axios from 'axios';

import type { FileService, FileTransfer } from '@/services/types';

interface StoredFile {
  blob: Blob;
  uri: string;
}

const KEY_PREFIX = 'https://files.invalid/';

/** Files are blobs in Cache Storage. All are opened at start, because `getUri` is synchronous. */
export async function createBrowserFiles(): Promise<FileService> {
  const cache = await caches.open('files');
  const files = new Map<string, StoredFile>();

  async function openFile(path: string): Promise<void> {
    const blob = await (await cache.match(KEY_PREFIX + path))!.blob();
    files.set(path, { blob, uri: URL.createObjectURL(blob) });
  }

  async function writeFile(path: string, blob: Blob): Promise<void> {
    await cache.put(KEY_PREFIX + path, new Response(blob));
    files.set(path, { blob, uri: URL.createObjectURL(blob) });
  }

  function getBlob(path: string): Blob {
    const file = files.get(path);
    if (!file) throw new Error(`No file at path ${path}`);
    return file.blob;
  }

  async function deletePath(path: string): Promise<void> {
    for (const [filePath, file] of files) {
      if (filePath !== path && !filePath.startsWith(`${path}/`)) continue;
      files.delete(filePath);
      URL.revokeObjectURL(file.uri);
      await cache.delete(KEY_PREFIX + filePath);
    }
  }

  const keys = await cache.keys();
  await Promise.all(keys.map(({ url }) => openFile(decodeURI(url.slice(KEY_PREFIX.length)))));

  return {
    getUri: (path) => files.get(path)?.uri ?? `blob:missing/${path}`,
    getByteSize: async (path) => files.get(path)?.blob.size ?? null,
    async getFreeByteCount() {
      const { quota = Infinity, usage = 0 } = await navigator.storage.estimate();
      return quota - usage;
    },
    readBytes: async (path) => new Uint8Array(await getBlob(path).arrayBuffer()),
    readUriBytes: async (uri, maxByteCount) =>
      new Uint8Array(await (await fetch(uri)).arrayBuffer()).slice(0, maxByteCount),
    writeBytes: (path, bytes) => writeFile(path, new Blob([bytes.slice()])),
    copyFromUri: async (sourceUri, path) => writeFile(path, await (await fetch(sourceUri)).blob()),
    async move(sourcePath, targetPath) {
      await writeFile(targetPath, getBlob(sourcePath));
      await deletePath(sourcePath);
    },
    delete: deletePath,
    async download(transfer) {
      const { status, data } = await axios.get<Blob>(transfer.url, {
        ...getRequestOptions(transfer),
        responseType: 'blob',
        onDownloadProgress: ({ loaded, total }) => transfer.onProgress(loaded, total ?? -1),
      });
      await writeFile(transfer.path, data);
      return { status };
    },
    async upload(transfer) {
      const { status, data } = await axios.put<string>(transfer.url, getBlob(transfer.path), {
        ...getRequestOptions(transfer),
        responseType: 'text',
        onUploadProgress: ({ loaded, total }) => transfer.onProgress(loaded, total ?? -1),
      });
      return { status, body: data };
    },
  };
}

function getRequestOptions({ headers, signal }: FileTransfer) {
  return { headers, signal, validateStatus: null };
}
