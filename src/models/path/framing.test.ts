import fc from 'fast-check';

import {containsRect, hasOverlap, translateRect} from '../geometry';
import {frameCloseUp, getCaptionPosition, getCutout} from './framing';

const sizes = fc.record({
  width: fc.integer({min: 176, max: 2048}),
  height: fc.integer({min: 176, max: 2048}),
});
const fractions = fc.integer({min: 0, max: 100}).map(percent => percent / 100);
const pins = fc
  .tuple(fractions, fractions)
  .map(([x, y]) => ({x, y, w: 0, h: 0}));
const regions = fc
  .tuple(fractions, fractions, fractions, fractions)
  .map(([x, y, w, h]) => ({x, y, w: w * (1 - x), h: h * (1 - y)}));
const TOLERANCE = 1e-6;

function isOnStage(rect, stage) {
  const stageRect = {
    x: -TOLERANCE,
    y: -TOLERANCE,
    w: stage.width + 2 * TOLERANCE,
    h: stage.height + 2 * TOLERANCE,
  };
  return containsRect(stageRect, rect);
}

test('the whole cutout is on the stage, also in a corner of the photo', () => {
  fc.assert(
    fc.property(
      sizes,
      sizes,
      fc.oneof(pins, regions),
      (photo, stage, target) => {
        const frame = frameCloseUp(photo, stage, target);
        const cutout = translateRect(getCutout(frame, target), frame);
        expect(isOnStage(cutout, stage)).toBe(true);
      },
    ),
    {seed: 31},
  );
});

test('a caption is on the stage and clear of its pin', () => {
  const caption = {width: 112, height: 24};
  fc.assert(
    fc.property(sizes, sizes, pins, (photo, stage, pin) => {
      const frame = frameCloseUp(photo, stage, pin);
      const cutout = getCutout(frame, pin);
      const position = getCaptionPosition({caption, cutout, frame, stage});
      const captionRect = {...position, w: caption.width, h: caption.height};
      expect(isOnStage(translateRect(captionRect, frame), stage)).toBe(true);
      expect(hasOverlap(captionRect, cutout)).toBe(false);
    }),
    {seed: 32},
  );
});
