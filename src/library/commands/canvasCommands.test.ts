import fc from 'fast-check';

import type { Frame } from '@/canvas/geometry';
import { readRecords } from '@/records/store';

import { openTestLibrary, type TestLibrary } from '../../../dev/fixtures/library';
import { buildBoard, buildCanvasItem, buildCapture } from '../../../dev/fixtures/records';
import { createFrameAllocator } from '../canvasPlacement';
import { deriveCanvasItemId } from '../derivedIds';
import { loadRecords } from '../loadRecords';
import { listCanvasEntries } from '../queries/canvas';

let database: TestLibrary['database'];
let commands: TestLibrary['commands'];
let listIds: TestLibrary['listIds'];

const listItemIds = async () => (await listCanvasEntries(database, 'canvas')).map(({ id }) => id);

beforeEach(async () => {
  ({ database, commands, listIds } = await openTestLibrary({
    board: [buildBoard('canvas', { type: 'canvas' }), buildBoard('grid')],
    capture: [buildCapture('placed', { boardIds: ['canvas'] }), buildCapture('new')],
    canvasItem: [
      buildCanvasItem('front', { boardId: 'canvas', captureId: 'placed', z: 5 }),
      buildCanvasItem('back', { boardId: 'canvas', captureId: 'placed', z: 1 }),
    ],
  }));
});

test('a capture that enters a canvas gets an item with a derived id, in front', async () => {
  await commands.moveToBoard(['new', 'placed'], 'canvas', 'inbox');
  expect(await listItemIds()).toEqual(['back', 'front', deriveCanvasItemId('canvas', 'new')]);
});

test('a capture that returns to a canvas gets its item back', async () => {
  await commands.addToBoard(['new'], 'canvas');
  await commands.removeFromBoard(['new'], 'canvas');
  await commands.addToBoard(['new'], 'canvas');
  expect(await listItemIds()).toContain(deriveCanvasItemId('canvas', 'new'));
});

test('a capture that is moved away loses its items', async () => {
  await commands.moveToBoard(['placed'], 'grid', 'board:canvas');
  expect(await listItemIds()).toEqual([]);
});

test('a deleted capture shows no item until it is restored', async () => {
  const { undo } = await commands.deleteCaptures(['placed']);
  expect(await listItemIds()).toEqual([]);
  await undo();
  expect(await listItemIds()).toEqual(['back', 'front']);
});

test('only removing its last item takes a capture off the board', async () => {
  await commands.removeCanvasItem('front');
  expect(await listIds({ collection: 'board:canvas' })).toEqual(['placed']);
  await commands.removeCanvasItem('back');
  expect(await listIds({ collection: 'board:canvas' })).toEqual([]);
  expect(await listIds()).toContain('placed');
});

describe('a capture that is in the board without an item', () => {
  const itemId = deriveCanvasItemId('canvas', 'new');

  beforeEach(() =>
    loadRecords(database, { capture: [buildCapture('new', { boardIds: ['canvas'] })] }),
  );

  test('is shown', async () => {
    expect(await listItemIds()).toContain(itemId);
  });

  test('gets a stored item when it is dragged', async () => {
    await commands.updateCanvasItem(itemId, { x: 900 });
    expect(await readRecords(database, 'canvasItem', [itemId])).toMatchObject([
      { x: 900, captureId: 'new' },
    ]);
  });

  test('can be removed', async () => {
    await commands.removeCanvasItem(itemId);
    expect(await listIds({ collection: 'board:canvas' })).toEqual(['placed']);
  });
});

test('a position that is not a number is refused', async () => {
  await expect(commands.updateCanvasItem('front', { x: NaN })).rejects.toThrow('NaN');
});

test('an allocated frame overlaps no other frame', () => {
  const coordinate = fc.integer({ min: -2000, max: 2000 });
  const length = fc.nat(3000);
  const isOverlapping = (first: Frame, second: Frame) =>
    first.x < second.x + second.w &&
    second.x < first.x + first.w &&
    first.y < second.y + second.h &&
    second.y < first.y + first.h;
  fc.assert(
    fc.property(
      fc.array(fc.record({ x: coordinate, y: coordinate, w: length, h: length })),
      fc.array(fc.record({ width: length, height: length })),
      (occupiedFrames, sizes) => {
        const allocateFrame = createFrameAllocator(occupiedFrames, sizes.length);
        const frames = [...occupiedFrames];
        for (const frame of sizes.map(allocateFrame)) {
          expect(frames.filter((other) => isOverlapping(frame, other))).toEqual([]);
          frames.push(frame);
        }
      },
    ),
    { seed: 1 },
  );
});
