import type { Locator } from '@playwright/test';

export interface Point {
  x: number;
  y: number;
}

const DRAG_STEP_COUNT = 12;
const LONG_PRESS_DURATION_MS = 1000;

/** Touches `target` at `position` (by default its centre), runs `action`, and releases. */
async function performTouch(
  target: Locator,
  position: Point | undefined,
  action: (moveTouch: (offset: Point) => Promise<void>) => Promise<unknown>,
) {
  // Waits until the target is in view, stable and uncovered.
  await target.hover({ position });
  const box = (await target.boundingBox())!;
  const x = box.x + (position?.x ?? box.width / 2);
  const y = box.y + (position?.y ?? box.height / 2);
  const session = await target.page().context().newCDPSession(target.page());
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchStart',
    touchPoints: [{ x, y }],
  });
  await action(async offset => {
    await session.send('Input.dispatchTouchEvent', {
      type: 'touchMove',
      touchPoints: [{ x: x + offset.x, y: y + offset.y }],
    });
  });
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchEnd',
    touchPoints: [],
  });
  await session.detach();
}

/**
 * Drags one touch by `offset`, from the centre of `target` or from `startPosition` within it.
 * `beforeRelease` runs at the end of the drag, for example to assert a translation.
 */
export function performSwipe(
  target: Locator,
  offset: Partial<Point>,
  options: {
    startPosition?: Point;
    beforeRelease?: () => Promise<unknown>;
  } = {},
) {
  return performTouch(target, options.startPosition, async moveTouch => {
    for (let step = 1; step <= DRAG_STEP_COUNT; step += 1) {
      const fraction = step / DRAG_STEP_COUNT;
      await moveTouch({
        x: (offset.x ?? 0) * fraction,
        y: (offset.y ?? 0) * fraction,
      });
    }
    await options.beforeRelease?.();
  });
}

/** Holds a touch on `target` until `expectedResult` is visible or, without one, for a second on the page's own timer. */
export async function performLongPress(
  target: Locator,
  expectedResult?: Locator,
) {
  // Desktop Chromium would send a click on release, unlike iOS and Android, to whatever the press has opened.
  await target
    .page()
    .evaluate(() =>
      window.addEventListener(
        'touchend',
        event => event.cancelable && event.preventDefault(),
        { once: true, capture: true },
      ),
    );
  await performTouch(target, undefined, () =>
    expectedResult
      ? expectedResult.waitFor()
      : target
          .page()
          .evaluate(
            durationMs =>
              new Promise(resolve => setTimeout(resolve, durationMs)),
            LONG_PRESS_DURATION_MS,
          ),
  );
}
