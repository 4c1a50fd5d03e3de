import { MAX_PUSH_CHANGE_COUNT } from '@/api/client';
import type { Change, UpdatePayload } from '@/api/edits';

import { buildChange, buildCreate, buildLink, readServerLibrary } from '../fixtures/changes';
import { createTestImage } from '../fixtures/images';
import { buildBoard, buildCanvasItem, buildCapture, buildTag } from '../fixtures/records';
import type { ContractContext } from './context';

const LINK = buildLink('link', { tagIds: ['kept', 'removed'] });
const createLink = () => buildCreate('capture', LINK);
const updateLink = (payload: UpdatePayload<'capture'>, ageMs = 0) =>
  buildChange({ entity: 'capture', entityId: LINK.id, op: 'update', payload }, ageMs);
const deriveLink = (payload: UpdatePayload<'capture'>) => ({
  ...updateLink(payload, 60_000),
  isDerived: true,
});
const deleteLink = () => buildChange({ entity: 'capture', entityId: LINK.id, op: 'delete' }, 1000);

export function describePush(context: ContractContext): void {
  const getLastResult = async (...changes: Change[]) =>
    (await context.api.pushChanges(changes)).at(-1);

  describe('push', () => {
    test('a create returns the whole record, and a second one changes nothing', async () => {
      const results = await context.api.pushChanges([
        createLink(),
        buildCreate('capture', { ...LINK, title: 'Other' }),
      ]);
      expect(results.map(({ status, record }) => [status, record])).toEqual([
        [200, LINK],
        [200, LINK],
      ]);
    });

    test('an update changes only the set members that it names', async () => {
      const result = await getLastResult(
        createLink(),
        updateLink({ addTagIds: ['added'], removeTagIds: ['removed'] }),
      );
      expect(result?.record).toMatchObject({ tagIds: ['kept', 'added'] });
    });

    test('an older edit gets 409 and the stored record', async () => {
      const result = await getLastResult(
        createLink(),
        updateLink({ title: 'New' }),
        updateLink({ title: 'Old' }, 1000),
      );
      expect(result).toMatchObject({ status: 409, record: { title: 'New' } });
    });

    test('of two edits with one timestamp, the later arrival wins', async () => {
      const first = updateLink({ title: 'First' }, 1000);
      const second = { ...updateLink({ title: 'Second' }), modifiedAt: first.modifiedAt };
      expect(await getLastResult(createLink(), first, second)).toMatchObject({
        status: 200,
        record: { title: 'Second' },
      });
    });

    test('a timestamp in the future does not block later edits', async () => {
      await getLastResult(createLink(), updateLink({ title: 'Future' }, -3_600_000));
      expect(await getLastResult(updateLink({ title: 'Now' }))).toMatchObject({ status: 200 });
    });

    test('a replay gets the original status and the current record', async () => {
      const edit = updateLink({ title: 'First' }, 1000);
      await getLastResult(createLink(), edit, updateLink({ title: 'Second' }));
      expect(await getLastResult(edit)).toMatchObject({ status: 200, record: { title: 'Second' } });
    });

    test('a replay gets 409 once a recovery has replaced the record', async () => {
      const edit = updateLink({ title: 'Since the restore' }, 1000);
      const recovery = { ...updateLink({ title: 'Recovered' }), isRecovery: true };
      await getLastResult(createLink(), edit);
      await getLastResult(recovery);
      expect(await context.api.pushChanges([edit, recovery])).toMatchObject([
        { status: 409, record: { title: 'Recovered' } },
        { status: 200 },
      ]);
    });

    test('a derived update never conflicts, and keeps the timestamp and a title', async () => {
      const edit = updateLink({ title: 'Mine' }, 1000);
      const result = await getLastResult(
        createLink(),
        edit,
        deriveLink({ ocrText: 'Text', title: 'Page' }),
      );
      expect(result).toMatchObject({
        status: 200,
        record: { ocrText: 'Text', title: 'Mine', modifiedAt: edit.modifiedAt },
      });
    });

    test('a derived update gives a link its first cover only', async () => {
      const [first, second] = [await createTestImage('#ff0000'), await createTestImage('#0000ff')];
      for (const { ref, bytes } of [first, second]) await context.api.uploadAsset(ref, bytes);
      const result = await getLastResult(
        createLink(),
        deriveLink(first.fields),
        deriveLink(second.fields),
      );
      expect(result?.record).toMatchObject({ ...first.fields, processingState: 'pending' });
    });

    test('an edit newer than a deletion restores the record', async () => {
      const result = await getLastResult(
        createLink(),
        deleteLink(),
        updateLink({ isFavorite: true }),
      );
      expect(result?.record).toMatchObject({ deleted: false });
    });

    test('restoring a capture restores exactly the canvas items that its deletion deleted', async () => {
      const createItem = (id: string) =>
        buildCreate('canvasItem', buildCanvasItem(id, { boardId: 'board', captureId: LINK.id }));
      const listLiveItemIds = async () =>
        [...(await readServerLibrary(context.api)).canvasItem.values()]
          .filter(({ deleted }) => !deleted)
          .map(({ id }) => id);
      const removeItem = buildChange(
        { entity: 'canvasItem', entityId: 'removed', op: 'delete' },
        2000,
      );
      await getLastResult(
        createLink(),
        createItem('kept'),
        createItem('removed'),
        removeItem,
        deleteLink(),
      );
      expect(await listLiveItemIds()).toEqual([]);
      await getLastResult(updateLink({ deleted: false }));
      expect(await listLiveItemIds()).toEqual(['kept']);
    });

    test('a tag whose name exists under another id gets 409 and that tag', async () => {
      const result = await getLastResult(
        buildCreate('tag', buildTag('a', { name: 'Type' })),
        buildCreate('tag', buildTag('b', { name: 'type' })),
      );
      expect(result).toMatchObject({ status: 409, record: { id: 'a' } });
    });

    test('a failed change names its field and leaves the others unaffected', async () => {
      const results = await context.api.pushChanges([
        updateLink({ title: 'Missing' }),
        buildCreate('board', buildBoard('long', { name: 'x'.repeat(81) })),
        buildCreate('capture', buildCapture('notUploaded')),
        createLink(),
      ]);
      expect(results).toMatchObject([
        { status: 404 },
        { status: 422, error: { message: expect.stringContaining('name') } },
        { status: 422, error: { message: expect.stringContaining('assetRef') } },
        { status: 200 },
      ]);
    });

    test('a push of too many changes is refused whole', async () => {
      const changes = Array.from({ length: MAX_PUSH_CHANGE_COUNT + 1 }, createLink);
      await expect(context.api.pushChanges(changes)).rejects.toMatchObject({
        kind: 'refused',
        status: 422,
      });
      expect(await context.api.getLibrary()).toEqual({ libraryFound: false });
    });
  });
}
