import {expect, type Page} from '@playwright/test';

import type {HomeRecord} from '@/models/homeRecord';

import {createHomeBuilder} from '../../../dev/sample/homeBuilder';
import {getCanvasPart, getPhotoBox, startPhotoDrag} from './photoGestures';

const COLUMN_COUNT = 10;
const FIRST_PIN = {x: 0.14, y: 0.15};

/** The fields of React's internal tree node that the recorder reads. */
interface Fiber {
  child: Fiber | null;
  sibling: Fiber | null;
  stateNode: unknown;
  memoizedProps: {'aria-label': string};
}

/** Builds a home with one panel whose photo has `pinCount` pins, at most 200, in a grid. */
export function createPinnedPanel(pinCount: number) {
  const builder = createHomeBuilder('Workshop');
  const zone = builder.addZone('Panel', null, {type: 'electrical_panel'});
  const photo = builder.addPhoto(zone);
  for (let index = 0; index < pinCount; index += 1) {
    const object = builder.addObject(zone, `Circuit ${index + 1}`, {
      physicalLabel: `B${index + 1}`,
    });
    builder.addPin(photo, object, {
      x: FIRST_PIN.x + (index % COLUMN_COUNT) * 0.08,
      y: FIRST_PIN.y + Math.floor(index / COLUMN_COUNT) * 0.04,
    });
  }
  return {record: builder.record, zone, photo};
}

/**
 * Runs in the page before React loads. An element gets a new props object only
 * when its component renders, so comparing them needs no help from the app.
 */
function installRenderRecorder() {
  const propsByElement = new WeakMap();
  const renderedPinNames: string[] = [];
  function visitFibers(firstFiber: Fiber | null) {
    for (let fiber = firstFiber; fiber; fiber = fiber.sibling) {
      const {stateNode: element, memoizedProps: props} = fiber;
      const isPin =
        element instanceof Element &&
        element.matches('[data-testid="photo-frame"] > button');
      if (isPin && propsByElement.get(element) !== props) {
        propsByElement.set(element, props);
        renderedPinNames.push(props['aria-label']);
      }
      visitFibers(fiber.child);
    }
  }
  Object.assign(window, {
    renderedPinNames,
    __REACT_DEVTOOLS_GLOBAL_HOOK__: {
      supportsFiber: true,
      inject: () => 1,
      onCommitFiberRoot: (_: number, root: {current: Fiber}) =>
        visitFibers(root.current),
    },
  });
}

/** Takes effect at the next launch. */
export async function recordPinRenders(page: Page) {
  await page.addInitScript(installRenderRecorder);
}

/** In the open editor, drags the first pin of `createPinnedPanel`, and counts renders and row writes. */
export async function measureDragCost(page: Page, record: HomeRecord) {
  const undoButton = page.getByRole('button', {name: 'Undo'});
  const executeSql = (sql: string) =>
    page.evaluate(statement => window.hearthpinDev.executeSql(statement), sql);
  const takeRenderedNames = () =>
    page.evaluate<string[]>('renderedPinNames.splice(0)');
  const countWrites = async () =>
    (await executeSql('SELECT id FROM pinWrites')).length;
  await getCanvasPart(page, 'mark-label').waitFor();
  await executeSql('CREATE TEMP TABLE pinWrites (id TEXT)');
  for (const event of ['INSERT', 'UPDATE']) {
    await executeSql(
      `CREATE TEMP TRIGGER pins_${event} AFTER ${event} ON pins
       BEGIN INSERT INTO pinWrites VALUES (NEW.id); END`,
    );
  }
  // Proves that the recorder sees pins render.
  expect(new Set(await takeRenderedNames()).size).toBe(record.pins.length);

  await startPhotoDrag(page, FIRST_PIN, {x: 0.6, y: 0.05});
  await getPhotoBox(page);
  const writeCountBeforeRelease = await countWrites();
  await page.mouse.up();
  await expect.poll(countWrites, {timeout: 60_000}).toBeGreaterThan(0);
  // Undo is queued behind the drop, so once it ends no write or render of the drop is pending.
  await undoButton.click();
  await expect
    .poll(() => executeSql('SELECT x, y FROM pins WHERE id IN pinWrites'), {
      timeout: 60_000,
    })
    .toEqual([FIRST_PIN]);
  const undoWriteCount = 1;
  const writeCount = (await countWrites()) - undoWriteCount;
  const otherNames = (await takeRenderedNames()).filter(
    name => name !== 'Circuit 1, B1',
  );
  return {
    otherPinRenderCount: otherNames.length,
    writeCountBeforeRelease,
    writeCount,
  };
}
