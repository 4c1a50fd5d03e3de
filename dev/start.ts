// `npm run dev`: the API and its worker, Metro for the phone, and the browser preview.
import { networkInterfaces } from 'node:os';
import { join } from 'node:path';
import { parseArgs } from 'node:util';

import concurrently from 'concurrently';

import { copyPreviewFiles } from './copyPreviewFiles';
import { seedSampleLibrary } from './seed';
import { startTestServer, type TestServer } from './testServer';

const API_PORT = 5050;
const METRO_PORT = 8081;
const PREVIEW_PORT = 8082;
const TEST_LOGIN = { email: 'demo@tearsheet.test', password: 'tearsheet-demo' };

function getLanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flatMap((entries) => entries ?? []);
  const lanAddress = addresses.find(({ family, internal }) => family === 'IPv4' && !internal);
  if (!lanAddress) throw new Error('--lan needs a network interface with an IPv4 address.');
  return lanAddress.address;
}

async function seedTestAccount(server: TestServer): Promise<void> {
  const accountList = await server.runCommand('accounts', 'list');
  if (!accountList.includes(TEST_LOGIN.email)) await server.createAccount(TEST_LOGIN);
  await seedSampleLibrary({ serverUrl: server.url, ...TEST_LOGIN });
}

async function runBundlers(isOnLan: boolean): Promise<void> {
  const { result } = concurrently(
    [
      {
        name: 'phone',
        command: `expo start --dev-client --port ${METRO_PORT} ${isOnLan ? '--lan' : '--localhost'}`,
      },
      { name: 'preview', command: `expo start dev --port ${PREVIEW_PORT} --localhost` },
    ],
    { cwd: join(__dirname, '..'), killOthersOn: ['failure', 'success'] },
  );
  await result.catch(() => {
    // The bundler has printed its own error.
    process.exitCode = 1;
  });
}

async function main(): Promise<void> {
  const { values } = parseArgs({ options: { lan: { type: 'boolean', default: false } } });
  const apiHost = values.lan ? getLanAddress() : 'localhost';
  const server = await startTestServer({
    dataDirectory: join(__dirname, '.data'),
    host: values.lan ? '0.0.0.0' : '127.0.0.1',
    port: API_PORT,
    corsOrigins: [`http://localhost:${PREVIEW_PORT}`, `http://127.0.0.1:${PREVIEW_PORT}`],
    hasWorker: true,
  });
  try {
    await seedTestAccount(server);
    copyPreviewFiles();
    console.log(`
  Browser preview   http://localhost:${PREVIEW_PORT}
  Phone (Metro)     http://${apiHost}:${METRO_PORT}

  Server address    http://${apiHost}:${API_PORT}
  Email             ${TEST_LOGIN.email}
  Password          ${TEST_LOGIN.password}

  Ctrl-C stops everything.
`);
    await runBundlers(values.lan);
  } finally {
    await server.close();
  }
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
