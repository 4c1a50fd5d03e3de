import { expect, type Locator, type Page } from '@playwright/test';
import sharp from 'sharp';

import type { CanvasItem } from '@/api/records';
import type { Frame } from '@/canvas/geometry';
import type { Point } from '@/utils/geometry';

import { buildBoard, buildCanvasItem } from '../../dev/fixtures/records';
import { getButton, getHomeEntry, signInToLibrary } from './actions';
import type { ServerAccount } from './serverAccount';
import { createColorTable, uploadCapture } from './viewer';

export const BOARD_ID = 'studio';

/** Colors that nothing else on the screen has, so that a screenshot tells where an item is. */
const COLORS = { red: '#ff0000', green: '#00ff00', blue: '#0000ff', note: '#ffe9a8' };
/** Shadows darken the edges of an image. A note's color is too near to gray for that tolerance. */
const TOLERANCES = { image: 56, note: 12 };

type ItemColor = keyof typeof COLORS;

/** By item id. The board fits a tablet at its actual size, so one dp is one board unit there. */
const IMAGE_FRAMES = {
  red: { x: 0, y: 0, w: 400, h: 300 },
  blue: { x: 500, y: 0, w: 300, h: 300 },
  green: { x: 0, y: 400, w: 200, h: 200 },
};

export function getCanvas(page: Page): Locator {
  return page.getByTestId('canvas');
}

export async function createCanvasItem(
  account: ServerAccount,
  entityId: string,
  fields: Partial<CanvasItem>,
): Promise<void> {
  const payload = buildCanvasItem(entityId, { boardId: BOARD_ID, ...fields });
  await account.pushEdits([{ entity: 'canvasItem', entityId, op: 'create', payload }]);
}

export async function createEmptyBoard(account: ServerAccount): Promise<void> {
  const payload = buildBoard(BOARD_ID, { name: 'Studio', type: 'canvas' });
  await account.pushEdits([{ entity: 'board', entityId: BOARD_ID, op: 'create', payload }]);
}

/** Creates the canvas "Studio" with the images of `IMAGE_FRAMES`, each titled with its id. */
export async function createColorBoard(account: ServerAccount): Promise<void> {
  await createEmptyBoard(account);
  for (const [z, [id, frame]] of Object.entries(IMAGE_FRAMES).entries()) {
    const bytes = await createColorTable(frame.w * 2, frame.h * 2, [[COLORS[id as ItemColor]]]);
    const capture = await uploadCapture(account, bytes, { title: id, boardIds: [BOARD_ID] });
    await createCanvasItem(account, id, { ...frame, z, captureId: capture.id });
  }
}

export async function openBoard(page: Page, name: string): Promise<void> {
  await getHomeEntry(page, name).click();
  await expect(getCanvas(page)).toBeVisible();
}

/** Signs in and opens "Studio", and starts edit mode. */
export async function editBoard(page: Page, account: ServerAccount): Promise<void> {
  await signInToLibrary(page, account);
  await openBoard(page, 'Studio');
  await getButton(page, 'Edit').click();
}

export async function readItem(
  account: ServerAccount,
  id: string,
): Promise<CanvasItem | undefined> {
  return (await account.listRecords('canvasItem')).find((item) => item.id === id);
}

/** Returns the bounds, in the page, of the canvas's pixels that have `color`. */
export async function findDrawnFrame(page: Page, color: ItemColor): Promise<Frame | null> {
  const clip = await getCanvas(page).boundingBox();
  if (!clip) return null;
  const { data, info } = await sharp(await page.screenshot({ clip, scale: 'css' }))
    .raw()
    .toBuffer({ resolveWithObject: true });
  const channels = [...Buffer.from(COLORS[color].slice(1), 'hex')];
  const tolerance = color === 'note' ? TOLERANCES.note : TOLERANCES.image;
  let [left, top, right, bottom] = [Infinity, Infinity, -1, -1];
  for (let index = 0; index < info.width * info.height; index += 1) {
    const isMatch = channels.every(
      (value, channel) =>
        Math.abs(data.readUInt8(index * info.channels + channel) - value) <= tolerance,
    );
    if (!isMatch) continue;
    const x = index % info.width;
    bottom = Math.floor(index / info.width);
    [left, top, right] = [Math.min(left, x), Math.min(top, bottom), Math.max(right, x)];
  }
  if (right < 0) return null;
  return { x: clip.x + left, y: clip.y + top, w: right - left + 1, h: bottom - top + 1 };
}

/** Returns where an item is drawn, once it is there and has stopped moving. */
export async function getDrawnFrame(page: Page, color: ItemColor): Promise<Frame> {
  let frame: Frame | null = null;
  await expect(async () => {
    const previousFrame = frame;
    frame = await findDrawnFrame(page, color);
    expect(frame).not.toBeNull();
    expect(frame).toEqual(previousFrame);
  }).toPass({ intervals: [50], timeout: 30_000 });
  return frame as unknown as Frame;
}

/** Waits until an item is drawn within a few dp of `expectedFrame`. */
export async function expectDrawnAt(
  page: Page,
  color: ItemColor,
  expectedFrame: Frame,
): Promise<void> {
  const getError = async (): Promise<number> => {
    const frame = await findDrawnFrame(page, color);
    const keys = ['x', 'y', 'w', 'h'] as const;
    return frame ? Math.max(...keys.map((key) => Math.abs(frame[key] - expectedFrame[key]))) : NaN;
  };
  await expect.poll(getError, { intervals: [50] }).toBeLessThanOrEqual(3);
}

export function translate<Shape extends Point>(shape: Shape, x: number, y: number): Shape {
  return { ...shape, x: shape.x + x, y: shape.y + y };
}
