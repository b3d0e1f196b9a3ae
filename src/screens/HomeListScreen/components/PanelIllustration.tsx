import {View} from 'react-native';
import Svg, {Circle, G, Path, Rect} from 'react-native-svg';

import {LabelChip} from '@/components/LabelChip';
import {usePalette} from '@/hooks/usePalette';

const BREAKER_POSITIONS = [62, 90, 118, 146].flatMap(y => [
  {x: 42, y},
  {x: 94, y},
]);
const PIN_POSITIONS = [
  {x: 116, y: 99},
  {x: 228, y: 140},
];

/** A breaker panel and a water valve, each with a labelled pin. */
export function PanelIllustration() {
  const palette = usePalette();
  return (
    <View aria-hidden className="overflow-hidden rounded-sheet bg-tint">
      <Svg width={300} height={212}>
        <G stroke={palette.outline} strokeWidth={2} fill={palette.raised}>
          <Path d="M62 0v36M90 0v36M118 0v36" />
          <Rect x={28} y={36} width={124} height={146} rx={10} />
          {BREAKER_POSITIONS.map(({x, y}) => (
            <G key={`${x},${y}`} strokeWidth={0}>
              <Rect
                x={x}
                y={y}
                width={44}
                height={18}
                rx={4}
                fill={palette.pressed}
              />
              <Rect
                x={x + 4}
                y={y + 4}
                width={13}
                height={10}
                rx={2}
                fill={palette.outline}
              />
            </G>
          ))}
          <Rect x={219} y={-2} width={18} height={216} />
          <Circle cx={228} cy={48} r={22} />
          <Path
            d="M215 50a13 13 0 0 1 19-13M228 50l10-8"
            strokeLinecap="round"
          />
          <Rect
            x={238}
            y={134}
            width={44}
            height={12}
            rx={6}
            fill={palette.pressed}
          />
          <Rect x={211} y={120} width={34} height={40} rx={7} />
        </G>
        {PIN_POSITIONS.map(({x, y}) => (
          <Circle
            key={x}
            cx={x}
            cy={y}
            r={10}
            fill={palette.ember}
            stroke={palette.white}
            strokeWidth={3}
          />
        ))}
      </Svg>
      <LabelChip label="B12" className="absolute bottom-32 left-24" />
      <LabelChip label="MAIN" className="absolute right-11.5 top-39" />
    </View>
  );
}
