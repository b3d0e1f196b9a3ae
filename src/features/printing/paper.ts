import type {Size} from '@/models/geometry';
import type {UnitSystem} from '@/models/settings';

export type Paper = 'A4' | 'Letter';

/** In points. A4 is rounded down, because the PDF library adds a blank page at a height of 842. */
export const PAPER_SIZES: Record<Paper, Size> = {
  A4: {width: 595, height: 841},
  Letter: {width: 612, height: 792},
};

export const PAGE_MARGIN = 36;
export const POINTS_PER_MILLIMETRE = 72 / 25.4;

export function getDefaultPaper(unitSystem: UnitSystem): Paper {
  return unitSystem === 'us' ? 'Letter' : 'A4';
}
