import Maximize from 'lucide-react-native/icons/maximize';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import {useState} from 'react';
import {View} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';

import {AppText} from '@/components/AppText';
import {Icon} from '@/components/Icon';
import {IconButton} from '@/components/IconButton';
import {ZONE_TYPE_ICONS} from '@/constant/icons';
import type {Size} from '@/models/geometry';
import {frameCloseUp} from '@/models/path/framing';
import {getTargetBounds, type PathStep} from '@/models/path/pathSteps';
import {fitFrame} from '@/models/photoEditor/viewport';
import type {HomeObject} from '@/models/rows';

import {StepPhoto} from './StepPhoto';
import {TargetMarker} from './TargetMarker';

interface StepViewProps {
  step: PathStep;
  object: HomeObject;
  stage: Size;
  isCurrent: boolean;
  onPressTarget(): void;
}

export function StepView({
  step,
  object,
  stage,
  isCurrent,
  onPressTarget,
}: StepViewProps) {
  const [showsWholePhoto, setShowsWholePhoto] = useState(false);
  const isMotionReduced = useReducedMotion();
  const {photo, zone} = step;
  if (!photo) {
    return (
      <View className="flex-1 items-center justify-center gap-3 bg-band px-8">
        <Icon icon={ZONE_TYPE_ICONS[zone.type]} color="muted" size={64} />
        <AppText numberOfLines={2} className="text-center text-title font-bold">
          {zone.name}
        </AppText>
      </View>
    );
  }
  const target = getTargetBounds(step);
  const fittedFrame = fitFrame(photo, stage);
  const closeUpFrame = target
    ? frameCloseUp(photo, stage, target)
    : fittedFrame;
  return (
    <>
      <StepPhoto
        filePath={photo.filePath}
        fittedFrame={fittedFrame}
        closeUpFrame={closeUpFrame}
        isZoomedIn={(isCurrent || isMotionReduced) && !showsWholePhoto}>
        {isCurrent && target && (
          <TargetMarker
            step={step}
            object={object}
            target={target}
            frame={closeUpFrame}
            stage={stage}
            onPress={onPressTarget}
          />
        )}
      </StepPhoto>
      {isCurrent && target && closeUpFrame.w > fittedFrame.w && (
        <IconButton
          label={showsWholePhoto ? 'Show close-up' : 'Show whole photo'}
          icon={showsWholePhoto ? ZoomIn : Maximize}
          color="white"
          onPress={() => setShowsWholePhoto(!showsWholePhoto)}
          // The corner away from the target, so that the button never covers it.
          className={
            target.x + target.w / 2 > 0.75
              ? 'absolute bottom-3 left-3 border border-outline bg-chip'
              : 'absolute bottom-3 right-3 border border-outline bg-chip'
          }
        />
      )}
    </>
  );
}
