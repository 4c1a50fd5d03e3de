import { ZodError } from 'zod';

import { readRecords } from '@/records/store';

import { openTestLibrary, type TestLibrary } from '../../../dev/fixtures/library';
import { buildBoard, buildCapture, buildTag, NEW_LINK } from '../../../dev/fixtures/records';
import { deriveTagId } from '../derivedIds';
import { loadRecords } from '../loadRecords';
import { listTags } from '../queries/facets';
import { listTilesById } from '../queries/tiles';

const INBOX = { boardId: null, tagNames: [] };
let database: TestLibrary['database'];
let commands: TestLibrary['commands'];
let listIds: TestLibrary['listIds'];

const readCapture = async (id: string) => (await readRecords(database, 'capture', [id]))[0];
const readQueue = () =>
  database.query('SELECT entity, op, payload FROM local_changes ORDER BY sequence');

beforeEach(async () => {
  ({ database, commands, listIds } = await openTestLibrary({
    board: [
      buildBoard('source'),
      buildBoard('target'),
      buildBoard('unsynced', { syncEnabled: false }),
    ],
    tag: [buildTag('desktop-id', { name: 'Serif' })],
    capture: [buildCapture('a', { boardIds: ['source', 'unsynced'] })],
  }));
});

describe('boards', () => {
  test('moving from a board replaces that membership and keeps an unsynced one', async () => {
    await commands.moveToBoard(['a'], 'target', 'board:source');
    expect(await readCapture('a')).toMatchObject({
      boardIds: ['unsynced', 'target'],
      inInbox: false,
    });
  });

  test('moving from anywhere else adds the target', async () => {
    await commands.moveToBoard(['a'], 'target', 'all');
    expect(await readCapture('a')).toMatchObject({
      boardIds: ['source', 'unsynced', 'target'],
      inInbox: false,
    });
  });

  test('moving to the source board keeps the capture in it', async () => {
    await commands.moveToBoard(['a'], 'source', 'board:source');
    expect(await listIds({ collection: 'board:source' })).toEqual(['a']);
  });

  test('adding to a board keeps the capture in Inbox', async () => {
    await commands.addToBoard(['a'], 'target');
    expect(await listIds({ collection: 'inbox' })).toEqual(['a']);
  });

  test('an unsynced target is refused and nothing is queued', async () => {
    await expect(commands.moveToBoard(['a'], 'unsynced', 'all')).rejects.toMatchObject({
      code: 'boardNotFound',
    });
    expect(await readQueue()).toEqual([]);
  });

  test('deleting a board keeps its captures', async () => {
    await commands.deleteBoard('source');
    expect(await listIds()).toEqual(['a']);
  });

  test.each(['', '   ', 'x'.repeat(81)])('the board name %j is refused', async (name) => {
    await expect(commands.createBoard(name, 'grid')).rejects.toBeInstanceOf(ZodError);
  });

  test('a name is measured in code points', async () => {
    expect(await commands.createBoard('🎨'.repeat(80), 'grid')).toMatchObject({ changedCount: 1 });
  });
});

describe('queue', () => {
  test('an update carries only what changed', async () => {
    await commands.moveToBoard(['a', 'a'], 'source', 'inbox');
    expect(await readQueue()).toEqual([
      { entity: 'capture', op: 'update', payload: '{"inInbox":false}' },
    ]);
  });

  test('an edit that changes nothing is not queued', async () => {
    expect(await commands.setFavorite(['a', 'missing'], false)).toMatchObject({ changedCount: 0 });
    expect(await readQueue()).toEqual([]);
  });
});

describe('tags', () => {
  test('the id is the UUIDv5 of the normalized name', () => {
    expect(deriveTagId(' CAFE\u0301 ')).toBe('8676b1ce-66e9-5dba-a98f-9b9a3e9ce9d8');
  });

  test('names that differ in case make one searchable tag', async () => {
    await commands.addTags(['a'], ['Type', 'type ']);
    expect((await readCapture('a'))?.tagIds).toEqual([deriveTagId('type')]);
    expect(await listIds({ text: 'type' })).toEqual(['a']);
  });

  test('an existing tag is reused under its own id', async () => {
    await commands.addTags(['a'], ['serif']);
    expect(await listTags(database)).toEqual([
      { id: 'desktop-id', name: 'Serif', captureCount: 1 },
    ]);
  });

  test('a deleted tag is restored with its name', async () => {
    await loadRecords(database, {
      tag: [buildTag(deriveTagId('old'), { name: 'old', deleted: true })],
    });
    await commands.addTags(['a'], ['old']);
    expect((await readQueue())[0]).toEqual({
      entity: 'tag',
      op: 'update',
      payload: '{"name":"old","deleted":false}',
    });
  });

  test('one invalid name adds none of the tags', async () => {
    await expect(commands.addTags(['a'], ['valid', 'x'.repeat(41)])).rejects.toBeInstanceOf(
      ZodError,
    );
    expect(await readQueue()).toEqual([]);
  });
});

describe('new captures', () => {
  test('one starts in Inbox, pending and waiting to upload', async () => {
    const { id } = await commands.createCapture(NEW_LINK, INBOX);
    expect(await readCapture(id)).toMatchObject({ inInbox: true, processingState: 'pending' });
    expect(await listTilesById(database, [id])).toMatchObject([{ isWaitingToUpload: true }]);
  });

  test('one saved to a board is not in Inbox', async () => {
    const { id } = await commands.createCapture(NEW_LINK, { boardId: 'target', tagNames: [] });
    expect(await readCapture(id)).toMatchObject({ inInbox: false, boardIds: ['target'] });
  });

  test('a new tag is queued before the capture that has it', async () => {
    await commands.createCapture(NEW_LINK, { boardId: null, tagNames: ['new'] });
    expect(await readQueue()).toMatchObject([{ entity: 'tag' }, { entity: 'capture' }]);
  });

  test('a link preview fills the cover and keeps a title that the user typed', async () => {
    const { id } = await commands.createCapture(NEW_LINK, INBOX);
    await commands.renameCapture(id, 'Mine');
    const cover = {
      assetRef: 'c',
      thumbRef: 'c.thumb',
      width: 4,
      height: 3,
      byteSize: 9,
      blurhash: null,
      palette: [],
    };
    await commands.applyLinkPreview(id, { title: 'Theirs', cover });
    expect(await readCapture(id)).toMatchObject({ ...cover, title: 'Mine' });
  });
});
