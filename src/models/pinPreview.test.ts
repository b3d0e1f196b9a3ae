import fc from 'fast-check';

import {getPreviewBounds, PIN_MARGIN} from './pinPreview';

const FRAME = {width: 300, height: 100};
const PHOTO = {width: 600, height: 800};

test('centres the pin vertically in a portrait photo', () => {
  expect(getPreviewBounds(PHOTO, {x: 0.25, y: 0.25}, FRAME)).toEqual({
    left: 0,
    top: -50,
    width: 300,
    height: 400,
  });
});

test('stops at the edge of the photo while the pin has room', () => {
  expect(getPreviewBounds(PHOTO, {x: 0.5, y: 0.9}, FRAME).top).toBe(-300);
});

test('keeps any pin inside the margin of the frame', () => {
  const length = fc.integer({min: 1, max: 4000});
  const fraction = fc.double({min: 0, max: 1, noNaN: true});
  fc.assert(
    fc.property(
      fc.record({width: length, height: length}),
      fc.record({x: fraction, y: fraction}),
      (photo, pin) => {
        const bounds = getPreviewBounds(photo, pin, FRAME);
        const x = bounds.left + pin.x * bounds.width;
        const y = bounds.top + pin.y * bounds.height;
        const distance = Math.min(x, y, FRAME.width - x, FRAME.height - y);
        expect(distance).toBeGreaterThan(PIN_MARGIN - 0.001);
      },
    ),
    {seed: 1},
  );
});
