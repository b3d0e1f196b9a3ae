import fc from 'fast-check';

import {
  createNumberArbitrary,
  createPointArbitrary,
  fractionArbitrary,
  viewportArbitrary,
} from '../../../test/support/editorArbitraries';
import {containsPoint, getDistance} from '../geometry';
import {
  convertToFraction,
  convertToStage,
  fitFrame,
  panFrame,
  revealFraction,
  zoomFrame,
} from './viewport';

const OPTIONS = {seed: 7, numRuns: 300};

test('a fitted landscape photo is centred vertically', () => {
  expect(
    fitFrame({width: 2000, height: 1000}, {width: 400, height: 600}),
  ).toEqual({x: 0, y: 200, w: 400, h: 200});
});

test('a fraction survives the round trip through the stage', () => {
  fc.assert(
    fc.property(viewportArbitrary, fractionArbitrary, ({frame}, fraction) => {
      const result = convertToFraction(convertToStage(fraction, frame), frame);
      expect(getDistance(result, fraction)).toBeLessThan(1e-9);
    }),
    OPTIONS,
  );
});

test('zooming keeps the aspect ratio', () => {
  fc.assert(
    fc.property(
      viewportArbitrary,
      createNumberArbitrary(0, 20),
      ({photo, stage, frame}, factor) => {
        const {w, h} = zoomFrame(frame, factor, {x: 50, y: 50}, stage);
        expect(w / h).toBeCloseTo(photo.width / photo.height, 9);
      },
    ),
    OPTIONS,
  );
});

test('zooming in on a photo that covers the stage keeps the focus still', () => {
  fc.assert(
    fc.property(
      viewportArbitrary,
      fractionArbitrary,
      createNumberArbitrary(1, 4),
      ({stage, frame}, {x, y}, factor) => {
        fc.pre(frame.w >= stage.width && frame.h >= stage.height);
        const focus = {x: x * stage.width, y: y * stage.height};
        const zoomed = zoomFrame(frame, factor, focus, stage);
        const result = convertToStage(convertToFraction(focus, frame), zoomed);
        expect(getDistance(result, focus)).toBeLessThan(1e-6);
      },
    ),
    OPTIONS,
  );
});

test('zooming out stops at the fitted frame', () => {
  fc.assert(
    fc.property(viewportArbitrary, ({photo, stage, frame}) => {
      const expected = fitFrame(photo, stage);
      const result = zoomFrame(frame, 0, {x: 10, y: 10}, stage);
      expect(result.w).toBeCloseTo(expected.w, 6);
      expect(getDistance(result, expected)).toBeLessThan(1e-6);
    }),
    OPTIONS,
  );
});

test('panning shows as much of the photo as fits', () => {
  fc.assert(
    fc.property(
      viewportArbitrary,
      createPointArbitrary(-5000, 5000),
      ({stage, frame}, offset) => {
        const {x, y, w, h} = panFrame(frame, offset, stage);
        const visibleWidth = Math.min(x + w, stage.width) - Math.max(x, 0);
        const visibleHeight = Math.min(y + h, stage.height) - Math.max(y, 0);
        expect(visibleWidth).toBeCloseTo(Math.min(w, stage.width), 6);
        expect(visibleHeight).toBeCloseTo(Math.min(h, stage.height), 6);
      },
    ),
    OPTIONS,
  );
});

test('a revealed fraction is on the stage', () => {
  fc.assert(
    fc.property(
      viewportArbitrary,
      fractionArbitrary,
      ({stage, frame}, fraction) => {
        const point = convertToStage(
          fraction,
          revealFraction(frame, fraction, stage),
        );
        const stageRect = {
          x: -0.01,
          y: -0.01,
          w: stage.width + 0.02,
          h: stage.height + 0.02,
        };
        expect(containsPoint(stageRect, point)).toBe(true);
      },
    ),
    OPTIONS,
  );
});

test('revealing a fraction that is well in view moves nothing', () => {
  const frame = {x: -200, y: -300, w: 800, h: 1200};
  expect(
    revealFraction(frame, {x: 0.55, y: 0.45}, {width: 400, height: 600}),
  ).toEqual(frame);
});
