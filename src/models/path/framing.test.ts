import fc from 'fast-check';

import {framePhoto} from './framing';

const sizes = fc.record({
  width: fc.integer({min: 50, max: 2048}),
  height: fc.integer({min: 50, max: 2048}),
});
const fractions = fc.integer({min: 0, max: 100}).map(percent => percent / 100);
const targets = fc
  .tuple(fractions, fractions, fractions, fractions)
  .map(([x, y, w, h]) => ({x, y, w: w * (1 - x), h: h * (1 - y)}));
const TOLERANCE = 1e-6;

test('centres the whole photo when there is no target', () => {
  expect(
    framePhoto({width: 800, height: 400}, {width: 400, height: 400}, null),
  ).toEqual({x: 0, y: 100, width: 400, height: 200});
});

test('keeps the whole target on the stage', () => {
  fc.assert(
    fc.property(sizes, sizes, targets, (photo, stage, target) => {
      const frame = framePhoto(photo, stage, target);
      expect(frame.x + target.x * frame.width).toBeGreaterThan(-TOLERANCE);
      expect(frame.y + target.y * frame.height).toBeGreaterThan(-TOLERANCE);
      expect(frame.x + (target.x + target.w) * frame.width).toBeLessThan(
        stage.width + TOLERANCE,
      );
      expect(frame.y + (target.y + target.h) * frame.height).toBeLessThan(
        stage.height + TOLERANCE,
      );
    }),
    {seed: 31},
  );
});
