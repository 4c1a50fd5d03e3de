import { realpathSync, type Stats } from 'node:fs';
import path from 'node:path';

import { watch, type FSWatcher } from 'chokidar';

export interface DirectoryListener {
  handleFile(relativePath: string, modifiedAtMs: number): void;
  handleError(error: unknown): void;
}

/** A file counts as fully written once its size has not changed for this long. */
const WRITE_SETTLE_MS = 1000;

/** Hidden files, such as the one that macOS writes a screenshot to first, and partial downloads. */
const IGNORED_NAME = /^\.|\.(crdownload|download|part|tmp)$/i;

/** Reports whether a symbolic link in `names` leads back to a directory earlier in that path. */
function hasLinkCycle(directory: string, names: string[]): boolean {
  const realPath = realpathSync(path.join(directory, ...names));
  return names.some(
    (_, index) => realpathSync(path.join(directory, ...names.slice(0, index))) === realPath,
  );
}

function isIgnored(directory: string, filePath: string, stats?: Stats): boolean {
  const names = path.relative(directory, filePath).split(path.sep).filter(Boolean);
  if (names.some((name) => IGNORED_NAME.test(name))) return true;
  if (stats?.isDirectory()) return hasLinkCycle(directory, names);
  // Reading a named pipe or a device would never end.
  return stats !== undefined && !stats.isFile() && !stats.isSymbolicLink();
}

/**
 * Reports every file under `directory`, resolves, and then reports each new or changed file until
 * the watcher is closed.
 */
export async function watchDirectory(
  directory: string,
  { isSingleScan }: { isSingleScan: boolean },
  listener: DirectoryListener,
): Promise<FSWatcher> {
  const watcher = watch(directory, {
    ignored: (filePath, stats) => isIgnored(directory, filePath, stats),
    alwaysStat: true,
    awaitWriteFinish: { stabilityThreshold: WRITE_SETTLE_MS },
    // Polling is exempt from the system's limit on watched files, which a large import can exceed.
    usePolling: isSingleScan,
  });
  const handleFile = (filePath: string, stats?: Stats): void =>
    listener.handleFile(path.relative(directory, filePath), stats?.mtimeMs ?? 0);
  watcher.on('add', handleFile).on('change', handleFile).on('error', listener.handleError);
  await new Promise<void>((resolve) => watcher.once('ready', resolve));
  return watcher;
}
