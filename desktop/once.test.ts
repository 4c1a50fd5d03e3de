import { readdir, readFile, stat, truncate, utimes } from 'node:fs/promises';
import path from 'node:path';

import sharp from 'sharp';

import { buildChange } from '../dev/fixtures/changes';
import { createDesktopWorkspace, type DesktopWorkspace } from '../dev/fixtures/desktopWorkspace';
import { createTestImage } from '../dev/fixtures/images';
import { startTestServer, type TestServer } from '../dev/testServer';
import { createBackground, renderTextImage } from './benchmarks/textImage';

jest.setTimeout(120_000);

let server: TestServer;
let workspace: DesktopWorkspace;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

function useWorkspace() {
  beforeAll(async () => {
    workspace = await createDesktopWorkspace(server);
  });
  afterAll(() => workspace.close());
}

async function addColorFile(relativePath: string, hex: string) {
  await workspace.addFile(relativePath, (await createTestImage(hex)).bytes);
}

async function findCapture(title: string) {
  return (await workspace.listCaptures()).find((capture) => capture.title === title)!;
}

async function findBoard(name: string) {
  return (await workspace.listBoards()).find((board) => board.name === name)!;
}

describe('an import', () => {
  const FILE_TIME = new Date('2024-03-02T10:00:00Z');
  let screenshot: Buffer;
  let run: Awaited<ReturnType<DesktopWorkspace['runOnce']>>;

  useWorkspace();
  beforeAll(async () => {
    const labels = [{ text: 'Pollen forecast', left: 20, top: 20, fontSize: 24, color: '#ffffff' }];
    screenshot = await renderTextImage({
      width: 300,
      height: 200,
      shapes: createBackground('#102a6b'),
      labels,
    });
    await workspace.addFile('Weather 1.2.png', screenshot);
    await utimes(path.join(workspace.directory, 'Weather 1.2.png'), FILE_TIME, FILE_TIME);
    const photo = sharp({ create: { width: 40, height: 20, channels: 3, background: 'orange' } })
      .withExif({ IFD2: { DateTimeOriginal: '2021:06:05 14:30:00', OffsetTimeOriginal: '+00:00' } })
      .withMetadata({ orientation: 6 });
    await workspace.addFile('photo', await photo.jpeg().toBuffer());
    await addColorFile('Posters/2024/nested.png', '#ff0000');
    await addColorFile('Posters/copy.png', '#00ff00');
    await addColorFile('Type/copy.png', '#00ff00');
    await addColorFile('Private/secret.png', '#0000ff');
    await addColorFile('.hidden.png', '#ff00ff');
    await workspace.addFile('notes.txt', 'Not an image');
    run = await workspace.runOnce('--unsynced-board', 'private');
  });

  test('ends with a summary and status 0', () => {
    expect(run.output).toContain(
      '5 uploaded, 1 already in the library, 5 recognized, 1 ignored, 0 failed.',
    );
    expect(run.status).toBe(0);
  });

  test("puts a file in Inbox, with its name and the file's time", async () => {
    expect(await findCapture('Weather 1.2')).toMatchObject({
      inInbox: true,
      boardIds: [],
      createdAt: FILE_TIME.toISOString(),
    });
  });

  test('derives text, line boxes, descriptors, palette and blurhash', async () => {
    expect(await findCapture('Weather 1.2')).toMatchObject({
      processingState: 'processed',
      ocrText: 'Pollen forecast',
      ocrLineBoxes: [expect.any(Array)],
      descriptors: expect.arrayContaining(['dark', 'blue']),
      palette: expect.arrayContaining([
        expect.objectContaining({ hex: expect.stringMatching(/^#1/) }),
      ]),
      blurhash: expect.any(String),
    });
  });

  test('takes the date and the orientation of a photo from EXIF', async () => {
    expect(await findCapture('photo')).toMatchObject({
      createdAt: '2021-06-05T14:30:00.000Z',
      width: 20,
      height: 40,
    });
  });

  test('makes a board of a first-level subdirectory', async () => {
    expect(await findCapture('nested')).toMatchObject({
      inInbox: false,
      boardIds: [(await findBoard('Posters')).id],
    });
  });

  test('puts an image that is in two subdirectories in both boards', async () => {
    expect((await findCapture('copy')).boardIds).toHaveLength(2);
  });

  test('creates only the board named by --unsynced-board as unsynced', async () => {
    const unsyncedBoards = (await workspace.listBoards()).filter((board) => !board.syncEnabled);

    expect(unsyncedBoards.map((board) => board.name)).toEqual(['Private']);
  });

  test('leaves the file as it was', async () => {
    const filePath = path.join(workspace.directory, 'Weather 1.2.png');

    expect([await readFile(filePath), (await stat(filePath)).mtimeMs]).toEqual([
      screenshot,
      FILE_TIME.getTime(),
    ]);
  });

  test('stores the token with mode 0600', async () => {
    const [name] = await readdir(workspace.configDirectory);

    expect((await stat(path.join(workspace.configDirectory, name!))).mode & 0o777).toBe(0o600);
  });

  describe('run again after edits in the app, without a password', () => {
    beforeAll(async () => {
      const captureId = (await findCapture('photo')).id;
      const boardId = (await findBoard('Posters')).id;
      await workspace.api.pushChanges([
        buildChange({ entity: 'capture', entityId: captureId, op: 'delete' }),
        buildChange({
          entity: 'board',
          entityId: boardId,
          op: 'update',
          payload: { name: 'Prints' },
        }),
      ]);
      await addColorFile('Posters/new.png', '#ffff00');
      const commandArguments = ['--once', '--synced-board', 'Private', '--unsynced-board', 'Type'];
      run = await workspace.startClient({ password: undefined, commandArguments }).exited;
    });

    test('adds only the new file', () => {
      expect(run.output).toContain('1 uploaded, 6 already in the library, 1 recognized');
    });

    test('does not bring a deleted capture back', async () => {
      const photos = (await workspace.listCaptures()).filter(
        (capture) => capture.title === 'photo',
      );

      expect(photos).toMatchObject([{ deleted: true }]);
    });

    test('keeps a renamed board with its subdirectory', async () => {
      expect((await findCapture('new')).boardIds).toEqual([(await findBoard('Prints')).id]);
    });

    test('changes whether existing boards sync', async () => {
      expect([await findBoard('Private'), await findBoard('Type')]).toMatchObject([
        { syncEnabled: true },
        { syncEnabled: false },
      ]);
    });
  });
});

describe('bad input', () => {
  useWorkspace();

  test('each unreadable file is named, the others are uploaded, and the status is 1', async () => {
    const { bytes } = await createTestImage('#123456');
    await workspace.addFile('good.png', bytes);
    await workspace.addFile('cut.png', bytes.subarray(0, 60));
    await workspace.addFile('scan.tiff', await sharp(bytes).tiff().toBuffer());
    await workspace.addFile('huge.png', bytes);
    await truncate(path.join(workspace.directory, 'huge.png'), 51 * 2 ** 20);

    const { status, output } = await workspace.runOnce();

    expect(output).toContain('Skipped cut.png: ');
    expect(output).toContain('Skipped scan.tiff: It is not a HEIC, PNG, JPEG, GIF or WebP image.');
    expect(output).toContain('Skipped huge.png: It is larger than 50 MB.');
    expect(await workspace.listCaptures()).toMatchObject([{ title: 'good' }]);
    expect(status).toBe(1);
  });

  test('a missing language gets the command that adds it', async () => {
    expect(await workspace.runOnce('--languages', 'eng,tir')).toEqual({
      status: 1,
      output: expect.stringContaining('npm install --workspace desktop @tesseract.js-data/tir'),
    });
  });

  test('a wrong password is named', async () => {
    const client = workspace.startClient({
      password: 'wrong password',
      configDirectory: undefined,
    });

    expect(await client.exited).toEqual({
      status: 1,
      output: expect.stringContaining('The email or the password is wrong.'),
    });
  });

  test('a relative directory starts where the user typed the command', async () => {
    const client = workspace.startClient({
      directory: 'missing',
      environment: { INIT_CWD: workspace.directory },
    });

    expect((await client.exited).output).toContain(
      `${path.join(workspace.directory, 'missing')} is not a directory.`,
    );
  });
});
