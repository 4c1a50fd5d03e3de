import type { Locator, Page } from '@playwright/test';

import type { Point } from '@/utils/geometry';

interface GestureOptions {
  /** How long the fingers rest before they move. */
  holdMs?: number;
  /** How long they rest before they lift. A rest leaves no velocity for inertia. */
  restMs?: number;
  stepCount?: number;
  /** Runs while the fingers are still down. */
  beforeRelease?: () => Promise<void>;
}

const FRAME_MS = 16;
export const LONG_PRESS_MS = 800;

export async function getCenter(locator: Locator): Promise<Point> {
  const box = await locator.boundingBox();
  if (!box) throw new Error(`${locator} is not visible`);
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

/** Moves one finger along each of `paths`, through real touch events. */
async function moveFingers(
  page: Page,
  paths: [from: Point, to: Point][],
  { holdMs = 0, restMs = 120, stepCount = 12, beforeRelease }: GestureOptions,
): Promise<void> {
  const session = await page.context().newCDPSession(page);
  const sendTouches = (type: 'touchStart' | 'touchMove', fraction: number) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: paths.map(([from, to], id) => ({
        id,
        x: from.x + (to.x - from.x) * fraction,
        y: from.y + (to.y - from.y) * fraction,
      })),
    });

  await sendTouches('touchStart', 0);
  await page.waitForTimeout(holdMs);
  for (let step = 1; step <= stepCount; step += 1) {
    await sendTouches('touchMove', step / stepCount);
    await page.waitForTimeout(FRAME_MS);
  }
  await page.waitForTimeout(restMs);
  await beforeRelease?.();
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await session.detach();
}

export function dragFinger(
  page: Page,
  from: Point,
  to: Point,
  options: GestureOptions = {},
): Promise<void> {
  return moveFingers(page, [[from, to]], options);
}

export async function pressAndHold(locator: Locator): Promise<void> {
  const center = await getCenter(locator);
  await moveFingers(locator.page(), [[center, center]], { holdMs: LONG_PRESS_MS, stepCount: 0 });
}

/** Changes the horizontal distance between two fingers around `center`. */
export function pinchFingers(
  page: Page,
  center: Point,
  fromDistance: number,
  toDistance: number,
): Promise<void> {
  const paths = [-0.5, 0.5].map((side): [Point, Point] => [
    { x: center.x + side * fromDistance, y: center.y },
    { x: center.x + side * toDistance, y: center.y },
  ]);
  return moveFingers(page, paths, {});
}

/** Sends both taps without waiting in between, so that a busy machine cannot separate them. */
export async function doubleTap(page: Page, point: Point): Promise<void> {
  const session = await page.context().newCDPSession(page);
  const sendTap = () => [
    session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [point] }),
    session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] }),
  ];
  await Promise.all([...sendTap(), ...sendTap()]);
  await session.detach();
}
