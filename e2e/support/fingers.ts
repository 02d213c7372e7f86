import type { Locator, Page } from '@playwright/test';

export interface Point {
  readonly x: number;
  readonly y: number;
}

type Phase = 'touchStart' | 'touchMove' | 'touchEnd';
export type SendTouch = (type: Phase, ...at: Point[]) => Promise<unknown>;

/** Real touches, which Playwright's own touchscreen can only tap with. */
export async function touchscreenOf(page: Page): Promise<SendTouch> {
  const session = await page.context().newCDPSession(page);
  return (type, ...points) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: points.map(({ x, y }, id) => ({ id, x, y })),
    });
}

export async function middleOf(target: Locator): Promise<Point> {
  const box = await target.boundingBox();
  if (!box) throw new Error(`Nothing to touch: ${target}`);
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

const STEPS = 20;

async function stroke(
  page: Page,
  fingers: (readonly [Point, Point])[],
  restMs: number,
): Promise<void> {
  const send = await touchscreenOf(page);
  const at = (share: number): Point[] =>
    fingers.map(([from, to]) => ({
      x: from.x + (to.x - from.x) * share,
      y: from.y + (to.y - from.y) * share,
    }));
  await send('touchStart', ...at(0));
  for (let step = 1; step <= STEPS; step++) {
    await send('touchMove', ...at(step / STEPS));
  }
  await page.waitForTimeout(restMs);
  await send('touchEnd');
}

/** Moves each finger from its first point to its second, and lifts it at rest. */
export const moveFingers = (
  page: Page,
  ...fingers: (readonly [Point, Point])[]
): Promise<void> => stroke(page, fingers, 200);

/** Slides a finger sideways on an element, holds it there, and lifts it. */
export async function touch(
  target: Locator,
  { slide = 0, holdMs = 0 },
): Promise<void> {
  await target.hover();
  const from = await middleOf(target);
  await stroke(target.page(), [[from, { ...from, x: from.x + slide }]], holdMs);
}

export const swipeAway = (target: Locator): Promise<void> =>
  touch(target, { slide: -150 });
