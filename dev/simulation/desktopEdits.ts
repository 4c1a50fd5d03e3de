import type { Change, Edit } from '@/api/edits';

import { buildChange, buildCreate, buildLink, readServerLibrary } from '../fixtures/changes';
import { buildBoard, buildTag } from '../fixtures/records';
import { WORDS, type World } from './world';

const INITIAL_CAPTURE_COUNT = 4;

async function pushFromDesktop({ api, ledger, trace }: World, changes: Change[]): Promise<void> {
  const results = await api.pushChanges(changes);
  for (const [index, change] of changes.entries()) {
    trace.push(`desktop ${results[index]?.status} ${JSON.stringify(change)}`);
    // The desktop is not under test, so an edit that it loses counts as reported.
    ledger.recordEdit(change).isReported = results[index]?.status !== 200;
    ledger.recordPush(change, results[index]?.status);
  }
}

export function createInitialLibrary(world: World): Promise<void> {
  return pushFromDesktop(world, [
    buildCreate('board', buildBoard('canvas', { type: 'canvas' })),
    buildCreate('board', buildBoard('grid')),
    buildCreate('board', buildBoard('unsynced', { syncEnabled: false })),
    ...Array.from({ length: INITIAL_CAPTURE_COUNT }, (_, index) =>
      buildCreate(
        'capture',
        buildLink(`initial${index}`, { boardIds: index % 2 ? ['unsynced'] : [] }),
      ),
    ),
  ]);
}

/** Makes an edit that the app has no command for: it recognizes text, or creates or deletes a tag. */
export async function makeDesktopEdit(world: World): Promise<void> {
  const { api, random } = world;
  const library = await readServerLibrary(api);
  const word = random.pickItem(WORDS);
  if (random.isChosen(0.3)) {
    // Its id is not derived from its name, so a device that adds the same name must relink.
    return pushFromDesktop(world, [
      buildCreate('tag', buildTag(random.createId(), { name: word })),
    ]);
  }
  const edits = random.isChosen(0.2)
    ? random
        .pickItems([...library.tag.keys()], 1)
        .map((entityId): Edit => ({ entity: 'tag', entityId, op: 'delete' }))
    : random.pickItems([...library.capture.keys()], 2).map((entityId): Edit => ({
        entity: 'capture',
        entityId,
        op: 'update',
        isDerived: true,
        payload: { ocrText: `${word} x${random.createId()}` },
      }));
  return pushFromDesktop(
    world,
    edits.map((edit) => buildChange(edit)),
  );
}
