import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';

const PYTHON_PATH = path.join(__dirname, '../server/.venv/bin/python');
const SUPERVISOR_PATH = path.join(__dirname, 'testServerSupervisor.py');

/** Settings of a real deployment, which must not leak into a test server from the shell. */
const SERVER_VARIABLE_PATTERN = /^(TEARSHEET|CELERY|SOCKETIO|RATELIMIT|MAIL|GUNICORN)_/;

export interface TestServerOptions {
  /** Kept after `close`. Defaults to a temporary directory, which `close` deletes. */
  dataDirectory?: string;
  /** The address to listen on. Defaults to loopback. */
  host?: string;
  /** Defaults to a free port. */
  port?: number;
  /** Browser origins that may call the server. */
  corsOrigins?: readonly string[];
  /** Runs the Celery worker. Without it, no mail is sent and renditions render on request. */
  hasWorker?: boolean;
  /** Further environment variables, such as `MAIL_SERVER`. */
  environment?: Record<string, string>;
}

export interface TestAccount {
  email: string;
  password: string;
}

export interface TestServer {
  url: string;
  dataDirectory: string;
  /** Creates an account, by default with a unique email. Rejects if the email is taken. */
  createAccount(account?: Partial<TestAccount>): Promise<TestAccount>;
  /** Runs `flask --app tearsheet ...commandArguments` and returns its output. */
  runCommand(...commandArguments: string[]): Promise<string>;
  /** Kills the server with SIGKILL and keeps its data. */
  stop(): Promise<void>;
  /** Stops the server if it runs, then starts it on the same port. */
  restart(): Promise<void>;
  /** Takes a backup, which `close` deletes, and returns its directory. */
  createBackup(): Promise<string>;
  /** Replaces the data of every account with a backup, and restarts. */
  restoreBackup(backupDirectory: string): Promise<void>;
  close(): Promise<void>;
}

interface Supervisor {
  call<Value = void>(name: string, ...callArguments: unknown[]): Promise<Value>;
  exit(): Promise<void>;
}

function spawnSupervisor(environment: Record<string, string>): Supervisor {
  const inherited = Object.entries(process.env).filter(
    ([name]) => !SERVER_VARIABLE_PATTERN.test(name),
  );
  const child = spawn(PYTHON_PATH, [SUPERVISOR_PATH], {
    env: {
      ...Object.fromEntries(inherited),
      NODE_ENV: process.env.NODE_ENV,
      PYTHONPATH: path.join(__dirname, '../server'),
      ...environment,
    },
    stdio: ['pipe', 'pipe', 'inherit'],
  });
  const exited = once(child, 'exit');
  const replies = createInterface({ input: child.stdout })[Symbol.asyncIterator]();
  // A write to a dead supervisor surfaces in `call`, as a missing reply.
  child.stdin.on('error', () => undefined);

  return {
    async call<Value>(name: string, ...callArguments: unknown[]) {
      child.stdin.write(`${JSON.stringify([name, ...callArguments])}\n`);
      const line = await replies.next();
      if (line.done) throw new Error(`The test server exited during ${name}.`);
      const reply = JSON.parse(line.value) as { value: Value } | { error: string };
      if ('error' in reply) throw new Error(reply.error);
      return reply.value;
    },
    async exit() {
      child.stdin.end();
      await exited;
    },
  };
}

/** Migrates a data directory and serves it with gunicorn, as in production. */
export async function startTestServer(options: TestServerOptions = {}): Promise<TestServer> {
  if (!existsSync(PYTHON_PATH)) {
    throw new Error("server/.venv is missing. Install the server's packages as the README shows.");
  }
  const { host = '127.0.0.1', corsOrigins = [], hasWorker = false } = options;
  const temporaryDirectory = await mkdtemp(path.join(tmpdir(), 'tearsheet-server-'));
  const dataDirectory = path.resolve(
    options.dataDirectory ?? path.join(temporaryDirectory, 'data'),
  );
  const supervisor = spawnSupervisor({
    TEARSHEET_DATA_DIRECTORY: dataDirectory,
    TEARSHEET_CORS_ORIGINS: corsOrigins.join(','),
    ...options.environment,
  });
  let port = options.port ?? 0;

  const runCommand = (...commandArguments: string[]): Promise<string> =>
    supervisor.call<string>('run_command', commandArguments);
  const stop = (): Promise<void> => supervisor.call('stop_server');

  async function restart(): Promise<void> {
    await stop();
    port = await supervisor.call<number>('start_server', host, port, hasWorker);
  }

  async function close(): Promise<void> {
    await supervisor.exit();
    await rm(temporaryDirectory, { recursive: true, force: true });
  }

  try {
    await runCommand('db', 'upgrade');
    await restart();
  } catch (error) {
    await close();
    throw error;
  }

  return {
    url: `http://127.0.0.1:${port}`,
    dataDirectory,
    runCommand,
    stop,
    restart,
    close,
    async createAccount({ email = `${randomUUID()}@example.test`, password = randomUUID() } = {}) {
      await runCommand('accounts', 'create', email, '--password', password);
      return { email, password };
    },
    async createBackup() {
      const backupDirectory = path.join(temporaryDirectory, randomUUID());
      await runCommand('backup', backupDirectory);
      return backupDirectory;
    },
    async restoreBackup(backupDirectory) {
      await stop();
      await supervisor.call('restore_backup', backupDirectory);
      await restart();
    },
  };
}
