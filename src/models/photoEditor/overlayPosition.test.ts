import fc from 'fast-check';

import {
  fractionArbitrary,
  viewportArbitrary,
} from '../../../test/support/editorArbitraries';
import {containsRect, hasOverlap} from '../geometry';
import {getLoupePosition, getPopoverPosition} from './overlayPosition';

const OPTIONS = {seed: 13, numRuns: 300};

test('the loupe is on the stage and clear of the finger', () => {
  fc.assert(
    fc.property(viewportArbitrary, fractionArbitrary, ({stage}, {x, y}) => {
      const dragPoint = {x: x * stage.width, y: y * stage.height};
      const loupe = {
        ...getLoupePosition(dragPoint, 104, stage),
        w: 104,
        h: 104,
      };
      const finger = {x: dragPoint.x - 40, y: dragPoint.y - 40, w: 80, h: 80};
      expect(
        containsRect({x: 0, y: 0, w: stage.width, h: stage.height}, loupe),
      ).toBe(true);
      expect(hasOverlap(loupe, finger)).toBe(false);
    }),
    OPTIONS,
  );
});

test('a popover is on the stage and clear of its pin', () => {
  fc.assert(
    fc.property(fractionArbitrary, ({x, y}) => {
      const anchor = {x: x * 375, y: y * 500};
      const position = getPopoverPosition(
        anchor,
        {width: 272, height: 160},
        {width: 375, height: 500},
      );
      const popover = {...position, w: 272, h: 160};
      const pin = {x: anchor.x - 16, y: anchor.y - 16, w: 32, h: 32};
      expect(containsRect({x: 0, y: 0, w: 375, h: 500}, popover)).toBe(true);
      expect(hasOverlap(popover, pin)).toBe(false);
    }),
    OPTIONS,
  );
});
