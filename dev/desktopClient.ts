import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const ROOT_DIRECTORY = path.join(__dirname, '..');

export interface DesktopClientOptions {
  serverUrl: string;
  email: string;
  /** Without it, the client has only its stored token. */
  password?: string;
  /** Defaults to an empty temporary directory. */
  directory?: string;
  /** Defaults to a temporary directory. */
  configDirectory?: string;
  /** Further arguments, such as `--once`. */
  commandArguments?: string[];
  environment?: Record<string, string>;
}

export interface DesktopClient {
  /** Resolves with the exit status and everything that the client printed. */
  exited: Promise<{ status: number | null; output: string }>;
  /** Resolves once the client has printed `text` `count` times, and rejects if it exits first. */
  waitForOutput(text: string, count?: number): Promise<void>;
  stop(signal?: NodeJS.Signals): Promise<void>;
}

/** Runs the desktop client as a process, with one recognition worker. */
export function startDesktopClient(options: DesktopClientOptions): DesktopClient {
  const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'tearsheet-desktop-'));
  const {
    directory = temporaryDirectory,
    configDirectory = path.join(temporaryDirectory, '.config'),
    commandArguments = [],
  } = options;
  const clientArguments = [
    '--server',
    options.serverUrl,
    '--email',
    options.email,
    '--workers',
    '1',
  ];
  const child = spawn(
    process.execPath,
    ['--import', 'tsx', 'desktop/main.ts', ...clientArguments, ...commandArguments, directory],
    {
      cwd: ROOT_DIRECTORY,
      env: {
        ...process.env,
        TEARSHEET_PASSWORD: options.password,
        TEARSHEET_CONFIG_DIRECTORY: configDirectory,
        ...options.environment,
      },
      stdio: ['ignore', 'pipe', 'pipe'],
    },
  );
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', (text: string) => {
      output += text;
      child.emit('output');
    });
  }
  const exited = once(child, 'close').then(() => {
    rmSync(temporaryDirectory, { recursive: true, force: true });
    return { status: child.exitCode, output };
  });

  return {
    exited,
    async waitForOutput(text, count = 1) {
      while (output.split(text).length <= count) {
        const hasExited = await Promise.race([
          once(child, 'output').then(() => false),
          exited.then(() => true),
        ]);
        if (hasExited)
          throw new Error(`The desktop client exited before it printed "${text}":\n${output}`);
      }
    },
    async stop(signal = 'SIGINT') {
      child.kill(signal);
      await exited;
    },
  };
}
