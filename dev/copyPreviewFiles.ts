import { copyFileSync } from 'node:fs';
import { join } from 'node:path';

import { copySqliteFiles } from './standIns/browser/copySqliteFiles';

const PUBLIC_DIRECTORY = join(__dirname, 'public');

/** Copies the WebAssembly files that Metro cannot bundle into the preview's public directory. */
export function copyPreviewFiles(): void {
  copySqliteFiles(PUBLIC_DIRECTORY);
  copyFileSync(
    require.resolve('canvaskit-wasm/bin/full/canvaskit.wasm'),
    join(PUBLIC_DIRECTORY, 'canvaskit.wasm'),
  );
}
