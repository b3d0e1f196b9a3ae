import fc from 'fast-check';

import {
  createPointArbitrary,
  fractionArbitrary,
  viewportArbitrary,
} from '../../../test/support/editorArbitraries';
import {containsRect, getDistance} from '../geometry';
import {
  createDefaultRegionBounds,
  getDraggedBounds,
  grabShape,
  MIN_REGION_LENGTH,
  startRegionDrawing,
} from './markDrag';
import {createPinBounds} from './marks';
import {convertToFraction, convertToStage} from './viewport';

const OPTIONS = {seed: 11, numRuns: 300};
const FRAME = {x: 0, y: 0, w: 400, h: 400};
const PHOTO_BOUNDS = {x: 0, y: 0, w: 1 + 1e-12, h: 1 + 1e-12};

function createPin(id, position) {
  return {id, type: 'pin' as const, bounds: createPinBounds(position)};
}

function createRegion(id, bounds = {x: 0.25, y: 0.25, w: 0.5, h: 0.5}) {
  return {id, type: 'region' as const, bounds};
}

describe('grabShape', () => {
  test.each([
    [22, 'pin'],
    [23, undefined],
  ])('a touch %d points from a pin grabs %s', (distance, expectedId) => {
    const shapes = [createPin('pin', {x: 0.5, y: 0.5})];
    expect(grabShape(shapes, {x: 200 + distance, y: 200}, FRAME)?.id).toBe(
      expectedId,
    );
  });

  test('grabs the nearer of two pins', () => {
    const shapes = [
      createPin('near', {x: 0.5, y: 0.5}),
      createPin('far', {x: 0.55, y: 0.5}),
    ];
    expect(grabShape(shapes, {x: 209, y: 200}, FRAME).id).toBe('near');
  });

  test('grabs the smaller of two nested regions', () => {
    const shapes = [
      createRegion('outer', {x: 0, y: 0, w: 1, h: 1}),
      createRegion('inner'),
    ];
    expect(grabShape(shapes, {x: 150, y: 150}, FRAME).id).toBe('inner');
  });

  test('the centre of a region smaller than a finger moves it', () => {
    const shapes = [
      createRegion('small', {x: 0.48, y: 0.48, w: 0.04, h: 0.04}),
    ];
    expect(grabShape(shapes, {x: 200, y: 200}, FRAME).fixedCorner).toBeNull();
  });
});

describe('getDraggedBounds', () => {
  test('a pin keeps its offset from the finger at any zoom', () => {
    fc.assert(
      fc.property(
        viewportArbitrary,
        fractionArbitrary,
        fractionArbitrary,
        createPointArbitrary(-15, 15),
        ({frame}, start, end, offset) => {
          function getTouch(fraction) {
            const {x, y} = convertToStage(fraction, frame);
            return {x: x + offset.x, y: y + offset.y};
          }
          const drag = grabShape(
            [createPin('pin', start)],
            getTouch(start),
            frame,
          );
          const bounds = getDraggedBounds(
            drag,
            convertToFraction(getTouch(end), frame),
          );
          expect(getDistance(bounds, end)).toBeLessThan(1e-9);
        },
      ),
      OPTIONS,
    );
  });

  test('a pin stays inside the photo', () => {
    fc.assert(
      fc.property(
        fractionArbitrary,
        createPointArbitrary(-2, 3),
        (start, end) => {
          const drag = grabShape(
            [createPin('pin', start)],
            convertToStage(start, FRAME),
            FRAME,
          );
          expect(containsRect(PHOTO_BOUNDS, getDraggedBounds(drag, end))).toBe(
            true,
          );
        },
      ),
      OPTIONS,
    );
  });

  test('a drawn region stays inside the photo and never collapses', () => {
    fc.assert(
      fc.property(
        createPointArbitrary(-1, 2),
        createPointArbitrary(-1, 2),
        (start, end) => {
          const drag = startRegionDrawing(convertToStage(start, FRAME), FRAME);
          const bounds = getDraggedBounds(drag, end);
          expect(containsRect(PHOTO_BOUNDS, bounds)).toBe(true);
          expect(Math.min(bounds.w, bounds.h)).toBeGreaterThanOrEqual(
            MIN_REGION_LENGTH,
          );
        },
      ),
      OPTIONS,
    );
  });

  test('a region pushed against the edge keeps its size', () => {
    const drag = grabShape([createRegion('region')], {x: 150, y: 150}, FRAME);
    expect(getDraggedBounds(drag, {x: 2, y: -2})).toEqual({
      x: 0.5,
      y: 0,
      w: 0.5,
      h: 0.5,
    });
  });

  test('a corner dragged past its opposite flips the region', () => {
    const drag = grabShape([createRegion('region')], {x: 100, y: 100}, FRAME);
    expect(getDraggedBounds(drag, {x: 1, y: 1})).toEqual({
      x: 0.75,
      y: 0.75,
      w: 0.25,
      h: 0.25,
    });
  });
});

test('the region that a tap creates is inside the photo', () => {
  fc.assert(
    fc.property(viewportArbitrary, fractionArbitrary, ({frame}, center) => {
      expect(
        containsRect(PHOTO_BOUNDS, createDefaultRegionBounds(center, frame)),
      ).toBe(true);
    }),
    OPTIONS,
  );
});
