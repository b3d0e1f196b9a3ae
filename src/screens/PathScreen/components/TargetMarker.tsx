import {View} from 'react-native';

import {AppText} from '@/components/AppText';
import {LabelChip} from '@/components/LabelChip';
import {Touchable} from '@/components/Touchable';
import {useLayoutSize} from '@/hooks/useLayoutSize';
import type {Size} from '@/models/geometry';
import {
  getCaptionPosition,
  getOpening,
  type PhotoFrame,
} from '@/models/path/framing';
import type {PathStep, TargetBounds} from '@/models/path/pathSteps';
import type {HomeObject} from '@/models/rows';

import {Spotlight} from './Spotlight';

const AREA_RADIUS = 10;

interface TargetMarkerProps {
  step: PathStep;
  object: HomeObject;
  target: TargetBounds;
  frame: PhotoFrame;
  stage: Size;
  onPress(): void;
}

/** Highlights the step's area or pin. Its parent has the size of `frame`. */
export function TargetMarker({
  step: {nextZone},
  object,
  target,
  frame,
  stage,
  onPress,
}: TargetMarkerProps) {
  const caption = useLayoutSize();
  const opening = getOpening(frame, target);
  const radius = nextZone ? AREA_RADIUS : opening.width / 2;
  const captionPosition =
    caption.size &&
    getCaptionPosition({caption: caption.size, opening, frame, stage});
  const {name} = nextZone ?? object;
  return (
    <>
      <Spotlight
        opening={opening}
        radius={radius}
        reach={Math.ceil(Math.hypot(frame.width, frame.height))}
      />
      <Touchable
        aria-label={`${nextZone ? 'Area' : 'Pin'}: ${name}`}
        onPress={onPress}
        className="absolute items-center justify-center border-[3px] border-highlight"
        style={{
          left: opening.x,
          top: opening.y,
          width: opening.width,
          height: opening.height,
          borderRadius: radius,
        }}>
        {!nextZone && (
          <View className="h-4 w-4 rounded-full border-2 border-white bg-ember" />
        )}
      </Touchable>
      <View
        aria-hidden
        pointerEvents="none"
        onLayout={caption.onLayout}
        className="absolute max-w-56"
        style={{
          left: captionPosition?.x,
          top: captionPosition?.y,
          opacity: captionPosition ? 1 : 0,
        }}>
        {!nextZone && object.physicalLabel !== null ? (
          <LabelChip label={object.physicalLabel} />
        ) : (
          <View className="rounded-full bg-highlight px-3 py-1">
            <AppText
              numberOfLines={1}
              className="text-detail font-bold text-chip">
              {name}
            </AppText>
          </View>
        )}
      </View>
    </>
  );
}
