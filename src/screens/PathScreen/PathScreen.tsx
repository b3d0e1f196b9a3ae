import {useState} from 'react';
import {View} from 'react-native';

import {Button} from '@/components/Button';
import {ChoiceChips} from '@/components/ChoiceChips';
import {Screen} from '@/components/Screen';
import {UnavailableScreen} from '@/components/UnavailableScreen';
import {findObjectPath} from '@/database/objectPath';
import {useDatabaseQuery} from '@/hooks/useDatabaseQuery';
import {ArSearchButton} from '@/modals/ar/ArSearchButton';
import type {RouteProps} from '@/navigation/routes';

import {SwipeArea} from './components/SwipeArea';
import {DirectionsSection} from './sections/DirectionsSection';
import {StageSection} from './sections/StageSection';
import {SummarySection} from './sections/SummarySection';
import {ThumbnailSection} from './sections/ThumbnailSection';

export function PathScreen({route, navigation}: RouteProps<'Path'>) {
  const {objectId} = route.params;
  const path = useDatabaseQuery(['objectPath', objectId], db =>
    findObjectPath(db, objectId),
  );
  const [selectedIndex, setSelectedIndex] = useState(0);
  const [angleIndex, setAngleIndex] = useState(0);
  if (!path) {
    return <UnavailableScreen data={path} noun="object" />;
  }

  // The object can be edited while this screen is open, which may remove steps and angles.
  const {object, breadcrumb, stepsByAngle} = path;
  const steps = stepsByAngle[angleIndex] ?? stepsByAngle[0] ?? [];
  const stepIndex = Math.min(selectedIndex, steps.length);
  const step = steps[stepIndex];

  function moveBySteps(stepOffset: number) {
    setSelectedIndex(Math.max(0, stepIndex + stepOffset));
  }

  function selectAngle(index: number) {
    setAngleIndex(index);
    setSelectedIndex((stepsByAngle[index] ?? steps).length - 1);
  }

  return (
    <Screen
      title={object.name}
      exitButton="close"
      isScrollable={false}
      headerActions={<ArSearchButton object={object} />}
      footer={
        <View className="flex-row gap-3">
          <Button
            label="Back"
            variant="secondary"
            disabled={stepIndex === 0}
            onPress={() => moveBySteps(-1)}
            className="min-w-28"
          />
          <Button
            label={step ? 'Next' : 'Done'}
            onPress={step ? () => moveBySteps(1) : navigation.goBack}
            className="flex-1"
          />
        </View>
      }>
      <SwipeArea onSwipe={moveBySteps}>
        {step ? (
          <>
            <StageSection
              steps={steps}
              stepIndex={stepIndex}
              object={object}
              onPressTarget={() => moveBySteps(1)}
            />
            <DirectionsSection
              key={stepIndex}
              step={step}
              object={object}
              progressText={`${stepIndex + 1} of ${steps.length}`}>
              {step.pin && stepsByAngle.length > 1 && (
                <ChoiceChips
                  label="Angle"
                  choices={stepsByAngle.map((_, index) => ({
                    value: String(index),
                    label: `Angle ${index + 1}`,
                  }))}
                  value={String(angleIndex)}
                  onChange={value => selectAngle(Number(value))}
                />
              )}
            </DirectionsSection>
          </>
        ) : (
          <SummarySection object={object} breadcrumb={breadcrumb} />
        )}
      </SwipeArea>
      <ThumbnailSection
        steps={steps}
        stepIndex={stepIndex}
        onSelectStep={setSelectedIndex}
      />
    </Screen>
  );
}
