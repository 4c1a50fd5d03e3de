import { createApiClient } from '@/api/client';
import type { ChangePage } from '@/api/responses';

import { createTestSession } from '../fixtures/accounts';
import { buildChange, buildCreate, buildLink } from '../fixtures/changes';
import { buildBoard, buildCanvasItem } from '../fixtures/records';
import type { ContractContext } from './context';

const listIds = (page: ChangePage) =>
  page.changes.map(({ record }) => (record as { id: string }).id);
const createLink = (id: string, day: number) =>
  buildCreate('capture', buildLink(id, { createdAt: `2025-01-0${day}T00:00:00.000Z` }));
const deleteCapture = (entityId: string, ageMs = 0) =>
  buildChange({ entity: 'capture', entityId, op: 'delete' }, ageMs);

export function describeFeed(context: ContractContext): void {
  describe('feed', () => {
    test("an account sees none of another account's records", async () => {
      await context.api.pushChanges([createLink('a', 1)]);
      const otherApi = createApiClient(await createTestSession(context.backend));
      expect(await otherApi.getLibrary()).toEqual({ libraryFound: false });
      expect(await otherApi.pullChanges({ token: null })).toMatchObject({
        changes: [],
        hasMore: false,
        remainingCount: 0,
      });
    });

    test('a first sync delivers boards, captures newest first, canvas items, then deletions', async () => {
      await context.api.pushChanges([
        createLink('deleted', 3),
        deleteCapture('deleted'),
        buildCreate('canvasItem', buildCanvasItem('note', { boardId: 'board', kind: 'note' })),
        createLink('new', 2),
        createLink('old', 1),
        buildCreate('board', buildBoard('board')),
      ]);
      expect(listIds(await context.api.pullChanges({ token: null }))).toEqual([
        'board',
        'new',
        'old',
        'note',
        'deleted',
      ]);
    });

    test('a first sync continues with the changes made since it began', async () => {
      const { api } = context;
      await api.pushChanges([createLink('a', 3), createLink('b', 2), createLink('c', 1)]);
      let page = await api.pullChanges({ token: null, limit: 1 });
      expect(page).toMatchObject({ hasMore: true, remainingCount: 2 });
      await api.pushChanges([deleteCapture('a'), deleteCapture('c'), createLink('d', 4)]);
      const ids = [];
      while (page.hasMore) {
        page = await api.pullChanges({ token: page.token, limit: 1 });
        ids.push(...listIds(page));
      }
      expect(ids.sort()).toEqual(['a', 'b', 'c', 'd']);
      expect(listIds(await api.pullChanges({ token: page.token }))).toEqual([]);
    });

    test('a token from before a restore gets 410, even once new writes have passed it', async () => {
      const { api, backend } = context;
      const backup = await backend.createBackup();
      await api.pushChanges([createLink('lost', 1)]);
      const { token } = await api.pullChanges({ token: null });
      await backend.restoreBackup(backup);
      await api.pushChanges([createLink('a', 1), createLink('b', 1)]);
      await expect(api.pullChanges({ token })).rejects.toMatchObject({
        kind: 'refused',
        status: 410,
      });
    });

    test('a token gets 410 when a restore undid the edit for which its page skipped a record', async () => {
      const { api, backend } = context;
      const { token: firstToken } = await api.pullChanges({ token: null });
      await api.pushChanges([createLink('skipped', 1), createLink('delivered', 2)]);
      const backup = await backend.createBackup();
      await api.pushChanges([deleteCapture('skipped')]);
      const { token } = await api.pullChanges({ token: firstToken, limit: 1 });
      await backend.restoreBackup(backup);
      await expect(api.pullChanges({ token })).rejects.toMatchObject({ status: 410 });
    });

    test('deleted captures are listed newest first', async () => {
      const { api } = context;
      await api.pushChanges([
        createLink('a', 1),
        createLink('b', 2),
        createLink('c', 3),
        deleteCapture('b', 1000),
      ]);
      await api.pushChanges([deleteCapture('a')]);
      expect(await api.listDeletedCaptures()).toMatchObject({
        captures: [{ id: 'a' }, { id: 'b' }],
        nextCursor: null,
      });
    });
  });
}
