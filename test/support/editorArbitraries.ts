import fc from 'fast-check';

import {fitFrame, panFrame, zoomFrame} from '@/models/photoEditor/viewport';

/** Evenly spread, unlike `fc.double`, which favours values near zero. */
export function createNumberArbitrary(min, max) {
  return fc
    .integer({min: 0, max: 9973})
    .map(step => min + ((max - min) * step) / 9973);
}

export function createPointArbitrary(min, max) {
  return fc.record({
    x: createNumberArbitrary(min, max),
    y: createNumberArbitrary(min, max),
  });
}

export const fractionArbitrary = createPointArbitrary(0, 1);

/** A photo of any aspect ratio on a phone-sized stage, at any zoom and pan. */
export const viewportArbitrary = fc
  .record({
    photo: fc.record({
      width: fc.integer({min: 200, max: 2048}),
      height: fc.integer({min: 200, max: 2048}),
    }),
    stage: fc.record({
      width: fc.integer({min: 320, max: 440}),
      height: fc.integer({min: 120, max: 760}),
    }),
    zoom: createNumberArbitrary(1, 8),
    offset: createPointArbitrary(-2000, 0),
  })
  .map(({photo, stage, zoom, offset}) => {
    const zoomed = zoomFrame(fitFrame(photo, stage), zoom, {x: 0, y: 0}, stage);
    return {photo, stage, frame: panFrame(zoomed, offset, stage)};
  });
