import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { join } from 'node:path';

import sirv from 'sirv';

import { copyPreviewFiles } from './copyPreviewFiles';

export interface StaticPreview {
  url: string;
  close(): void;
}

/** Builds the preview in production mode, and serves it on a free loopback port. */
export async function serveStaticPreview(): Promise<StaticPreview> {
  copyPreviewFiles();
  execFileSync('npx', ['expo', 'export', '--platform', 'web', '--output-dir', 'dist'], {
    cwd: __dirname,
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  // A route such as /collection/site:example.com ends like a file name, but is not one.
  const server = createServer(sirv(join(__dirname, 'dist'), { single: true, ignores: false }));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    close: () => void server.close(),
  };
}
