import {StyleSheet} from 'react-native';
import Svg, {Path} from 'react-native-svg';

import type {MarkedPhoto} from '@/database/zoneOverview';
import {usePalette} from '@/hooks/usePalette';
import type {Size} from '@/models/geometry';

/** A read-only miniature of a photo's pins and regions. It uses four paths for any number of them. */
export function PhotoMarks({
  photo,
  size: {width, height},
}: {
  photo: MarkedPhoto;
  size: Size;
}) {
  const palette = usePalette();
  const regionsPath = photo.regions
    .map(
      ({x, y, w, h}) =>
        `M${x * width} ${y * height}h${w * width}v${h * height}H${x * width}z`,
    )
    .join('');
  // A very short line with round caps draws a dot.
  const pinsPath = photo.pins
    .map(({x, y}) => `M${x * width} ${y * height}h0.01`)
    .join('');
  return (
    <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
      <Path
        d={regionsPath}
        fill="none"
        stroke={palette.scrim}
        strokeWidth={3.5}
        strokeLinejoin="round"
      />
      <Path
        d={regionsPath}
        fill="none"
        stroke={palette.white}
        strokeWidth={1.5}
        strokeLinejoin="round"
      />
      <Path
        d={pinsPath}
        stroke={palette.white}
        strokeWidth={9}
        strokeLinecap="round"
      />
      <Path
        d={pinsPath}
        stroke={palette.ember}
        strokeWidth={6}
        strokeLinecap="round"
      />
    </Svg>
  );
}
