import { createReadStream, createWriteStream, statSync } from 'node:fs';
import * as fs from 'node:fs/promises';
import { type IncomingMessage, request } from 'node:http';
import { dirname, join } from 'node:path';
import { buffer, text } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import { fileURLToPath, pathToFileURL } from 'node:url';

import type { FileService, FileTransfer } from '@/services/types';

/** Returns a file service on the real disk under `rootDirectory`, which the caller removes. */
export function createNodeFiles(rootDirectory: string): FileService {
  const resolvePath = (path: string): string => join(rootDirectory, path);

  async function prepareTarget(path: string): Promise<string> {
    await fs.mkdir(dirname(resolvePath(path)), { recursive: true });
    return resolvePath(path);
  }

  return {
    getUri: (path) => pathToFileURL(resolvePath(path)).href,
    getByteSize: async (path) =>
      statSync(resolvePath(path), { throwIfNoEntry: false })?.size ?? null,
    async getFreeByteCount() {
      const { bavail, bsize } = await fs.statfs(rootDirectory);
      return bavail * bsize;
    },
    readBytes: async (path) => new Uint8Array(await fs.readFile(resolvePath(path))),
    readUriBytes: async (uri, maxByteCount) =>
      new Uint8Array(await buffer(createReadStream(fileURLToPath(uri), { end: maxByteCount - 1 }))),
    writeBytes: async (path, bytes) => fs.writeFile(await prepareTarget(path), bytes),
    copyFromUri: async (sourceUri, path) =>
      fs.copyFile(fileURLToPath(sourceUri), await prepareTarget(path)),
    move: async (sourcePath, targetPath) =>
      fs.rename(resolvePath(sourcePath), await prepareTarget(targetPath)),
    delete: (path) => fs.rm(resolvePath(path), { recursive: true, force: true }),
    download: async (transfer) => downloadFile(transfer, await prepareTarget(transfer.path)),
    upload: (transfer) => uploadFile(transfer, resolvePath(transfer.path)),
  };
}

async function downloadFile(
  { url, headers, signal, onProgress }: FileTransfer,
  targetPath: string,
): Promise<{ status: number }> {
  const response = await new Promise<IncomingMessage>((resolve, reject) => {
    request(url, { headers, signal }, resolve).on('error', reject).end();
  });
  let byteCount = 0;
  response.on('data', (chunk: Buffer) => {
    onProgress((byteCount += chunk.length), Number(response.headers['content-length'] ?? -1));
  });
  await pipeline(response, createWriteStream(targetPath));
  return { status: response.statusCode ?? 0 };
}

async function uploadFile(
  { url, headers, signal, onProgress }: FileTransfer,
  sourcePath: string,
): Promise<{ status: number; body: string }> {
  const { size } = await fs.stat(sourcePath);
  const response = await new Promise<IncomingMessage>((resolve, reject) => {
    const options = { method: 'PUT', headers: { ...headers, 'Content-Length': size }, signal };
    let byteCount = 0;
    createReadStream(sourcePath)
      .on('data', (chunk) => onProgress((byteCount += chunk.length), size))
      .pipe(request(url, options, resolve).on('error', reject));
  });
  return { status: response.statusCode ?? 0, body: await text(response) };
}
