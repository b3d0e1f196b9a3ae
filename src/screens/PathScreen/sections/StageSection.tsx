import {View} from 'react-native';

import {useLayoutSize} from '@/hooks/useLayoutSize';
import type {PathStep} from '@/models/path/pathSteps';
import type {HomeObject} from '@/models/rows';

import {StepView} from '../components/StepView';

interface StageSectionProps {
  steps: PathStep[];
  stepIndex: number;
  object: HomeObject;
  onPressTarget(): void;
}

/** Every step stays mounted, so each photo is decoded before it is needed. */
export function StageSection({
  steps,
  stepIndex,
  object,
  onPressTarget,
}: StageSectionProps) {
  const {size, onLayout} = useLayoutSize();
  return (
    <View
      testID="path-stage"
      onLayout={onLayout}
      className="min-h-44 flex-1 overflow-hidden bg-stage">
      {size &&
        steps.map((step, index) => {
          const isCurrent = index === stepIndex;
          return (
            <View
              key={step.photo?.id ?? step.zone.id}
              aria-hidden={!isCurrent}
              pointerEvents={isCurrent ? 'auto' : 'none'}
              className="absolute inset-0"
              style={{opacity: isCurrent ? 1 : 0}}>
              <StepView
                step={step}
                object={object}
                stage={size}
                isCurrent={isCurrent}
                onPressTarget={onPressTarget}
              />
            </View>
          );
        })}
    </View>
  );
}
