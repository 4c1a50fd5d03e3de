import { copyFileSync, mkdirSync } from 'node:fs';
import { basename, dirname, join } from 'node:path';

/** Metro cannot bundle sqlite-wasm, so the preview serves it and its worker as static files. */
export function copySqliteFiles(publicDirectory: string): void {
  const wasmPath = require.resolve('@sqlite.org/sqlite-wasm/sqlite3.wasm');
  const sourcePaths = [
    wasmPath,
    join(dirname(wasmPath), 'sqlite3.mjs'),
    join(__dirname, 'sqliteWorker.mjs'),
  ];
  const outputDirectory = join(publicDirectory, 'sqlite');
  mkdirSync(outputDirectory, { recursive: true });
  for (const path of sourcePaths) copyFileSync(path, join(outputDirectory, basename(path)));
}
