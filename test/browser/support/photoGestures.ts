import type {Page} from '@playwright/test';

import type {Point} from '@/models/geometry';

const DRAG_STEP_COUNT = 8;

/** Ignores an editor that is covered by another screen. */
export function getCanvasPart(page: Page, testId: string) {
  return page.locator(`[data-testid="${testId}"]`).last();
}

/** Waits until the photo stops moving, and returns its box in page coordinates. */
export async function getPhotoBox(page: Page) {
  const frame = getCanvasPart(page, 'photo-frame');
  await frame.waitFor();
  return frame.evaluate(async element => {
    let box = element.getBoundingClientRect().toJSON();
    for (let stillFrameCount = 0; stillFrameCount < 4;) {
      await new Promise(resolve =>
        requestAnimationFrame(() => setTimeout(resolve)),
      );
      const newBox = element.getBoundingClientRect().toJSON();
      const isStill = JSON.stringify(newBox) === JSON.stringify(box);
      stillFrameCount = isStill ? stillFrameCount + 1 : 0;
      box = newBox;
    }
    return box;
  });
}

/** Converts a photo fraction to page coordinates. */
export async function getPagePoint(page: Page, {x, y}: Point) {
  const box = await getPhotoBox(page);
  return {x: box.x + x * box.width, y: box.y + y * box.height};
}

export async function tapPhoto(page: Page, fraction: Point) {
  const {x, y} = await getPagePoint(page, fraction);
  await page.touchscreen.tap(x, y);
}

/** Drags the mouse between two photo fractions and leaves its button down. */
export async function startPhotoDrag(
  page: Page,
  startFraction: Point,
  endFraction: Point,
) {
  const start = await getPagePoint(page, startFraction);
  const end = await getPagePoint(page, endFraction);
  await page.mouse.move(start.x, start.y);
  await page.mouse.down();
  await page.mouse.move(end.x, end.y, {steps: DRAG_STEP_COUNT});
}

export async function dragOnPhoto(
  page: Page,
  startFraction: Point,
  endFraction: Point,
) {
  await startPhotoDrag(page, startFraction, endFraction);
  await page.mouse.up();
}

/** Sends real touch events. Each of `strokes` is one finger's `[start, end]` in page coordinates. */
export async function moveFingers(page: Page, strokes: [Point, Point][]) {
  const devtools = await page.context().newCDPSession(page);
  for (let step = 0; step <= DRAG_STEP_COUNT; step += 1) {
    const progress = step / DRAG_STEP_COUNT;
    await devtools.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: strokes.map(([start, end], id) => ({
        id,
        x: start.x + (end.x - start.x) * progress,
        y: start.y + (end.y - start.y) * progress,
      })),
    });
  }
  await devtools.send('Input.dispatchTouchEvent', {
    type: 'touchEnd',
    touchPoints: [],
  });
  await devtools.detach();
}
