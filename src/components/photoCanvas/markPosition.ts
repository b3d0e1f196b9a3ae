import type {ViewStyle} from 'react-native';

import type {Point} from '@/models/geometry';

export function formatPercent(fraction: number): `${number}%` {
  // Rounding keeps a tiny value out of exponent notation.
  return `${Number((fraction * 100).toFixed(4))}%`;
}

/** Positions a view at the photo `fraction`, plus an `offset` in points that zoom does not scale. */
export function getPositionStyle(fraction: Point, offset: Point): ViewStyle {
  return {
    position: 'absolute',
    left: formatPercent(fraction.x),
    top: formatPercent(fraction.y),
    marginLeft: offset.x,
    marginTop: offset.y,
  };
}
