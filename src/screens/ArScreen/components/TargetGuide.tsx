import {useAtomValue} from 'jotai';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import {memo, useEffect} from 'react';
import {View} from 'react-native';

import {AppText} from '@/components/AppText';
import {Icon} from '@/components/Icon';
import {PinDot} from '@/components/photoCanvas/MarkGlyphs';
import {useAnnouncement} from '@/hooks/useAnnouncement';
import {
  computeGuidance,
  type TargetDirection,
  updateArrival,
} from '@/models/ar/guidance';
import type {Matrix4} from '@/models/ar/types';
import type {Size} from '@/models/geometry';

import type {PoseAtom} from '../hooks/useArSession';

const INSTRUCTIONS: Record<TargetDirection, string> = {
  inView: 'Move closer',
  left: 'Turn left',
  right: 'Turn right',
  above: 'Aim higher',
  below: 'Aim lower',
  behind: 'Turn around',
};

/** From the centre of the ring to the centre of the arrow, in points. */
const ARROW_OFFSET = 76;

const ArrowIcon = memo(function ArrowIcon() {
  return <Icon icon={ArrowUp} color="chip" size={48} />;
});

interface TargetGuideProps {
  target: Matrix4;
  poseAtom: PoseAtom;
  viewSize: Size;
  hasArrived: boolean;
  onArrivalChange(hasArrived: boolean): void;
  formatMetres(metres: number): string;
}

export function TargetGuide({
  target,
  poseAtom,
  viewSize,
  hasArrived,
  onArrivalChange,
  formatMetres,
}: TargetGuideProps) {
  const pose = useAtomValue(poseAtom);
  const guidance = pose && computeGuidance(pose, target);
  const isAtTarget = guidance
    ? updateArrival(hasArrived, guidance)
    : hasArrived;
  useEffect(() => onArrivalChange(isAtTarget), [isAtTarget, onArrivalChange]);

  const instruction =
    guidance &&
    (hasArrived && guidance.viewPoint
      ? 'Here it is'
      : INSTRUCTIONS[guidance.direction]);
  useAnnouncement(instruction ?? undefined);

  if (!guidance) {
    return null;
  }
  const {viewPoint, arrowDegrees, distanceMetres} = guidance;
  const {x, y} = viewPoint ?? {x: 0.5, y: 0.5};
  const translation = [
    {translateX: x * viewSize.width},
    {translateY: y * viewSize.height},
  ];
  // Near the centre of the view the angle is unstable, so the arrow points up at the ring.
  const arrowTransform = viewPoint
    ? {translateY: ARROW_OFFSET}
    : {rotate: `${Math.round(arrowDegrees)}deg`};

  return (
    <View
      pointerEvents="none"
      className="absolute inset-0 items-center justify-end p-3">
      <View className="items-center rounded-card bg-chip px-4 py-2">
        <AppText className="text-heading font-bold text-highlight">
          {instruction}
        </AppText>
        <AppText className="text-detail font-medium text-white">
          {formatMetres(distanceMetres)}
        </AppText>
      </View>
      {viewPoint && (
        <View
          className="absolute -left-8 -top-8 h-16 w-16 items-center justify-center rounded-full border-4 border-highlight"
          style={{transform: translation}}>
          <PinDot />
        </View>
      )}
      <View
        testID="ar-arrow"
        className="absolute -left-9 -top-9 h-18 w-18 items-center justify-center rounded-full bg-highlight"
        style={{transform: [...translation, arrowTransform]}}>
        <ArrowIcon />
      </View>
    </View>
  );
}
