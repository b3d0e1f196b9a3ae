import {View} from 'react-native';

import {AppText} from '@/components/AppText';
import {LabelChip} from '@/components/LabelChip';
import {Touchable} from '@/components/Touchable';
import {useLayoutSize} from '@/hooks/useLayoutSize';
import type {Rect, Size} from '@/models/geometry';
import {getCaptionPosition, getCutout} from '@/models/path/framing';
import type {PathStep} from '@/models/path/pathSteps';
import type {HomeObject} from '@/models/rows';

import {Spotlight} from './Spotlight';

const REGION_RADIUS = 10;

interface TargetMarkerProps {
  step: PathStep;
  object: HomeObject;
  target: Rect;
  frame: Rect;
  stage: Size;
  onPress(): void;
}

/** Highlights the step's region or pin. Its parent has the size of `frame`. */
export function TargetMarker({
  step: {nextZone},
  object,
  target,
  frame,
  stage,
  onPress,
}: TargetMarkerProps) {
  const caption = useLayoutSize();
  const cutout = getCutout(frame, target);
  const radius = nextZone ? REGION_RADIUS : cutout.w / 2;
  const captionPosition =
    caption.size &&
    getCaptionPosition({caption: caption.size, cutout, frame, stage});
  const {name} = nextZone ?? object;
  return (
    <>
      <Spotlight
        cutout={cutout}
        radius={radius}
        spread={Math.ceil(Math.hypot(frame.w, frame.h))}
      />
      <Touchable
        aria-label={`${nextZone ? 'Area' : 'Pin'}: ${name}`}
        onPress={onPress}
        className="absolute items-center justify-center border-[3px] border-highlight"
        style={{
          left: cutout.x,
          top: cutout.y,
          width: cutout.w,
          height: cutout.h,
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
          <LabelChip label={object.physicalLabel} className="max-w-56" />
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
