import { execFileSync } from 'node:child_process';
import { appendFile } from 'node:fs/promises';
import path from 'node:path';

import type { DesktopClient } from '../dev/desktopClient';
import { buildChange, buildCreate } from '../dev/fixtures/changes';
import { createDesktopWorkspace, type DesktopWorkspace } from '../dev/fixtures/desktopWorkspace';
import { createTestImage } from '../dev/fixtures/images';
import { buildCapture } from '../dev/fixtures/records';
import { startTestServer, type TestServer } from '../dev/testServer';
import { createBackground, renderTextImage } from './benchmarks/textImage';

jest.setTimeout(120_000);

let server: TestServer;
let workspace: DesktopWorkspace;
let client: DesktopClient;

beforeAll(async () => {
  server = await startTestServer();
  workspace = await createDesktopWorkspace(server);
  client = workspace.startClient();
  await client.waitForOutput('Watching');
});
afterAll(async () => {
  await workspace.close();
  await server.close();
});

function renderScreenshot(text: string) {
  const labels = [{ text, left: 20, top: 20, fontSize: 28, color: '#000000' }];
  return renderTextImage({ width: 320, height: 80, shapes: createBackground('#ffffff'), labels });
}

/** sharp has no HEIC encoder, but the server's Python environment has. */
function convertToHeic(png: Buffer) {
  const script = `import sys, pillow_heif, PIL.Image
pillow_heif.from_pillow(PIL.Image.open(sys.stdin.buffer)).save(sys.stdout.buffer)`;
  return execFileSync(path.join(__dirname, '../server/.venv/bin/python'), ['-c', script], {
    input: png,
  });
}

async function listByTitle(title: string) {
  return (await workspace.listCaptures()).filter((capture) => capture.title === title);
}

async function addFromPhone(id: string, bytes: Uint8Array, fields = {}) {
  await workspace.api.uploadAsset(id, bytes);
  const capture = buildCapture(id, {
    title: id,
    assetRef: id,
    processingState: 'pending',
    ...fields,
  });
  await workspace.api.pushChanges([buildCreate('capture', capture)]);
  return capture;
}

test('a file whose writer stalls is uploaded once it is whole', async () => {
  const bytes = await renderScreenshot('Checkout');
  await workspace.addFile('parts.png', bytes.subarray(0, 100));
  await client.waitForOutput('Skipped parts.png');
  await appendFile(path.join(workspace.directory, 'parts.png'), bytes.subarray(100));

  await client.waitForOutput('Recognized parts');

  expect(await listByTitle('parts')).toMatchObject([
    { byteSize: bytes.length, ocrText: 'Checkout', inInbox: true },
  ]);
});

test('a HEIC file is uploaded with its size and palette', async () => {
  await workspace.addFile('camera.heic', convertToHeic(await renderScreenshot('Harbour')));

  await client.waitForOutput('Recognized camera');

  expect(await listByTitle('camera')).toMatchObject([
    { width: 320, height: 80, palette: expect.arrayContaining([expect.anything()]) },
  ]);
});

test('a HEIC from a phone is recognized', async () => {
  await addFromPhone('shared', convertToHeic(await renderScreenshot('Boarding pass')));

  await client.waitForOutput('Recognized shared');

  expect(await listByTitle('shared')).toMatchObject([
    { ocrText: 'Boarding pass', processingState: 'processed' },
  ]);
});

test("recognition changes neither the user's fields nor modifiedAt", async () => {
  const { modifiedAt } = await addFromPhone('pasted', await renderScreenshot('Invoice'), {
    isFavorite: true,
  });

  await client.waitForOutput('Recognized pasted');

  expect(await listByTitle('pasted')).toMatchObject([
    { ocrText: 'Invoice', isFavorite: true, modifiedAt },
  ]);
});

test('the cover that a link gets later is recognized', async () => {
  const link = buildCapture('link', {
    kind: 'link',
    title: 'link',
    sourceUrl: 'https://example.test',
    assetRef: null,
    processingState: 'pending',
  });
  await workspace.api.pushChanges([buildCreate('capture', link)]);
  await workspace.api.uploadAsset('cover', await renderScreenshot('Portfolio'));
  const payload = { assetRef: 'cover', width: 320, height: 80 };
  await workspace.api.pushChanges([
    buildChange({ entity: 'capture', entityId: 'link', op: 'update', isDerived: true, payload }),
  ]);

  await client.waitForOutput('Recognized link');

  expect(await listByTitle('link')).toMatchObject([{ ocrText: 'Portfolio' }]);
});

test('a file that arrives during an outage is uploaded afterwards', async () => {
  await server.stop();
  await workspace.addFile('outage.png', (await createTestImage('#aa0000')).bytes);
  await client.waitForOutput('Retrying.');
  await server.restart();

  await client.waitForOutput('Recognized outage');

  expect(await listByTitle('outage')).toHaveLength(1);
});

test('a file that a restored server has lost is uploaded again', async () => {
  const backup = await server.createBackup();
  await workspace.addFile('lost.png', (await createTestImage('#00aa00')).bytes);
  await client.waitForOutput('Recognized lost');
  // The client must have read past the backup, or the restore is invisible to it.
  await addFromPhone('marker', (await createTestImage('#00aaaa')).bytes);
  await client.waitForOutput('Recognized marker');
  await server.restoreBackup(backup);

  await client.waitForOutput('Recognized lost', 2);

  expect(await listByTitle('lost')).toMatchObject([{ processingState: 'processed' }]);
});

test('a run after a kill finishes the work without duplicates', async () => {
  const colors = ['#000010', '#000020', '#000030', '#000040', '#000050', '#000060'];
  for (const hex of colors)
    await workspace.addFile(`${hex}/batch.png`, (await createTestImage(hex)).bytes);
  await client.waitForOutput('batch.png');
  await client.stop('SIGKILL');

  await workspace.runOnce();

  expect((await listByTitle('batch')).map((capture) => capture.processingState)).toEqual(
    colors.map(() => 'processed'),
  );
});

test('signing the computer out from another device ends the client', async () => {
  client = workspace.startClient();
  await client.waitForOutput('Watching');
  const session = (await workspace.api.listSessions()).find(({ isCurrent }) => !isCurrent);

  await workspace.api.revokeSession(session!.id);

  expect(await client.exited).toEqual({ status: 1, output: expect.stringContaining('signed out') });
});
