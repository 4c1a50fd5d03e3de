import fc from 'fast-check';

import { applyDrag, startDrag, type Drag } from './drag';
import type { ItemFrame } from './geometry';
import { listGuides } from './guides';
import { findItemAt } from './hitTesting';

const CAMERA = { x: 0, y: 0, scale: 1 };
const VIEWPORT = { x: 0, y: 0, w: 1000, h: 800 };
const IMAGE: ItemFrame = { id: 'image', kind: 'image', x: 0, y: 0, w: 400, h: 300 };
const NOTE: ItemFrame = { id: 'note', kind: 'note', x: 350, y: 250, w: 200, h: 120 };
const ITEMS = [IMAGE, NOTE];

function buildDrag(fields: Partial<Drag>): Drag {
  return { mode: 'move', item: IMAGE, neighbors: [], scale: 1, ...fields };
}

describe('hit testing', () => {
  test('finds the frontmost of overlapping items', () => {
    expect(findItemAt(ITEMS, CAMERA, { x: 380, y: 280 })).toBe(NOTE);
  });

  test('prefers a direct hit to a near miss of an item in front', () => {
    expect(findItemAt(ITEMS, CAMERA, { x: 346, y: 280 })).toBe(IMAGE);
  });

  test('measures a near miss on the screen, at any zoom', () => {
    const camera = { ...CAMERA, scale: 0.1 };
    expect(findItemAt([IMAGE], camera, { x: 46, y: 10 })).toBe(IMAGE);
    expect(findItemAt([IMAGE], camera, { x: 50, y: 10 })).toBeNull();
  });
});

describe('starting a drag', () => {
  test("the selected item's handle wins over an item in front of it", () => {
    const drag = startDrag(ITEMS, IMAGE, CAMERA, VIEWPORT, { x: 405, y: 305 });
    expect(drag).toMatchObject({ mode: 'resize', item: IMAGE });
  });

  test('the center of a tiny selected item moves it', () => {
    const drag = startDrag([IMAGE], IMAGE, { ...CAMERA, scale: 0.05 }, VIEWPORT, { x: 10, y: 7 });
    expect(drag?.mode).toBe('move');
  });

  test('items out of view are no neighbors', () => {
    const items = [...ITEMS, { ...NOTE, id: 'far', x: 5000 }];
    expect(startDrag(items, null, CAMERA, VIEWPORT, { x: 10, y: 10 })?.neighbors).toEqual([NOTE]);
  });
});

describe('moving', () => {
  test('converts the translation to board units', () => {
    expect(applyDrag(buildDrag({ scale: 0.5 }), { x: 10, y: -20 })).toMatchObject({
      x: 20,
      y: -40,
    });
  });

  test('snaps to a near edge, and shows a guide across both items', () => {
    const item = applyDrag(buildDrag({ neighbors: [NOTE] }), { x: -100, y: 246 });
    expect(item).toMatchObject({ x: -100, y: 250 });
    expect(listGuides(item, [NOTE])).toEqual([
      { from: { x: -100, y: 250 }, to: { x: 550, y: 250 } },
    ]);
  });

  test('items of equal height show guides at their edges only', () => {
    const guides = listGuides(IMAGE, [{ ...IMAGE, x: 500 }]);
    expect(guides.map(({ from }) => from.y)).toEqual([0, 300]);
  });

  test('does not snap to an edge beyond the snap distance', () => {
    const item = applyDrag(buildDrag({ neighbors: [NOTE] }), { x: -100, y: 243 });
    expect(item.y).toBe(243);
    expect(listGuides(item, [NOTE])).toEqual([]);
  });
});

describe('resizing', () => {
  test('an image keeps its aspect ratio and a usable size', () => {
    const translation = fc.integer({ min: -2000, max: 2000 });
    fc.assert(
      fc.property(translation, translation, (x, y) => {
        const { w, h } = applyDrag(buildDrag({ mode: 'resize', neighbors: [NOTE] }), { x, y });
        expect(w / h).toBeCloseTo(4 / 3, 2);
        expect(w).toBeGreaterThanOrEqual(48);
      }),
      { seed: 8 },
    );
  });

  test("an image's corner snaps to a neighbor", () => {
    const item = applyDrag(buildDrag({ mode: 'resize', neighbors: [NOTE] }), { x: 148, y: 111 });
    expect(item).toMatchObject({ w: 550, h: 412.5 });
  });

  test('a note changes each side on its own', () => {
    const item = applyDrag(buildDrag({ mode: 'resize', item: NOTE }), { x: 100, y: -500 });
    expect(item).toMatchObject({ w: 300, h: 28 });
  });
});
