import fc from 'fast-check';

import {
  fractionArbitrary,
  viewportArbitrary,
} from '../../../test/support/editorArbitraries';
import {hasOverlap, translateRect} from '../geometry';
import {layOutLabels} from './labelLayout';
import {createPinBounds} from './marks';

const OPTIONS = {seed: 19, numRuns: 100};
const STAGE = {width: 375, height: 500};

function createPins(count, getPosition, labelSize = {width: 40, height: 24}) {
  return Array.from({length: count}, (_, index) => ({
    id: `pin${index}`,
    type: 'pin' as const,
    bounds: createPinBounds(getPosition(index)),
    labelSize,
  }));
}

function listLabelRects(shapes, photoSize, stage = STAGE) {
  const placements = layOutLabels(shapes, photoSize, stage);
  return shapes
    .filter(({id}) => placements[id])
    .map(({id, bounds}) =>
      translateRect(placements[id].label, {
        x: bounds.x * photoSize.width,
        y: bounds.y * photoSize.height,
      }),
    );
}

const layoutArbitrary = fc
  .tuple(
    viewportArbitrary,
    fc.array(fractionArbitrary, {minLength: 30, maxLength: 80}),
    fc.record({
      width: fc.integer({min: 20, max: 120}),
      height: fc.integer({min: 20, max: 44}),
    }),
  )
  .map(([{frame, stage}, positions, labelSize]) => {
    const pins = createPins(
      positions.length,
      index => positions[index],
      labelSize,
    );
    return {
      labels: listLabelRects(pins, {width: frame.w, height: frame.h}, stage),
      dots: positions.map(({x, y}) => ({
        x: x * frame.w - 8,
        y: y * frame.h - 8,
        w: 16,
        h: 16,
      })),
    };
  });

test('no label covers another', () => {
  fc.assert(
    fc.property(layoutArbitrary, ({labels}) => {
      const covered = labels.filter(label =>
        labels.some(other => other !== label && hasOverlap(label, other)),
      );
      expect(covered).toEqual([]);
    }),
    OPTIONS,
  );
});

test('no label covers a pin', () => {
  fc.assert(
    fc.property(layoutArbitrary, ({labels, dots}) => {
      expect(
        dots.filter(dot => labels.some(label => hasOverlap(label, dot))),
      ).toEqual([]);
    }),
    OPTIONS,
  );
});

test('eight valves in a row all show a name three times as wide as their spacing', () => {
  const pins = createPins(
    8,
    index => ({x: 0.2 + index * 0.087, y: 0.6 + index * 0.003}),
    {width: 96, height: 22},
  );
  expect(listLabelRects(pins, {width: 375, height: 282})).toHaveLength(8);
});

test('two columns of breakers put their labels on the outside', () => {
  const pins = createPins(24, index => ({
    x: index % 2 === 0 ? 0.42 : 0.58,
    y: 0.2 + Math.floor(index / 2) * 0.05,
  }));
  const placements = layOutLabels(pins, STAGE, STAGE);
  expect(pins.map(({id}) => placements[id].label.x > 0)).toEqual(
    pins.map((_, index) => index % 2 === 1),
  );
});

test('labels that do not fit appear once the photo is zoomed', () => {
  const pins = createPins(100, index => ({
    x: 0.3 + (index % 10) * 0.05,
    y: 0.3 + Math.floor(index / 10) * 0.04,
  }));
  expect(listLabelRects(pins, STAGE).length).toBeLessThan(50);
  expect(listLabelRects(pins, {width: 1500, height: 2000})).toHaveLength(100);
});

test('a region that fills the stage gets its name inside', () => {
  const region = {
    id: 'region',
    type: 'region',
    bounds: {x: 0, y: 0, w: 1, h: 1},
    labelSize: {width: 100, height: 30},
  };
  expect(listLabelRects([region], STAGE)).toEqual([
    {x: 137.5, y: 8, w: 100, h: 30},
  ]);
});

test('labels in a row leave the next object in the row uncovered', () => {
  const pins = createPins(3, index => ({x: 0.5 + index * 0.08, y: 0.5}));
  const nextObject = {x: 0.74 * 375 - 9, y: 241, w: 18, h: 18};
  expect(
    listLabelRects(pins, STAGE).filter(label => hasOverlap(label, nextObject)),
  ).toEqual([]);
});
