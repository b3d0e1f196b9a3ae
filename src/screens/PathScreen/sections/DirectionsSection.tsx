import type {ReactNode} from 'react';
import {ScrollView, View} from 'react-native';

import {AppText} from '@/components/AppText';
import {useAnnouncement} from '@/hooks/useAnnouncement';
import {describeStep} from '@/models/path/directions';
import type {PathStep} from '@/models/path/pathSteps';
import type {HomeObject} from '@/models/rows';

interface DirectionsSectionProps {
  step: PathStep;
  object: HomeObject;
  /** For example "2 of 3". */
  progressText: string;
  children?: ReactNode;
}

export function DirectionsSection({
  step,
  object,
  progressText,
  children,
}: DirectionsSectionProps) {
  const {location, instruction, position, note} = describeStep(step, object);
  const {locationNote, physicalLabel} = step.nextZone
    ? {locationNote: null, physicalLabel: null}
    : object;
  const labelText = physicalLabel && `Labelled ${physicalLabel}.`;
  const detailText = [position, labelText].filter(Boolean).join(' ');
  const spokenText = [
    `Step ${progressText}.`,
    `${location}.`,
    `${instruction}.`,
    note && `${note}.`,
    detailText,
    locationNote,
  ]
    .filter(Boolean)
    .join(' ');
  useAnnouncement(spokenText);
  return (
    <ScrollView
      tabIndex={0}
      alwaysBounceVertical={false}
      className="max-h-[45%] grow-0"
      contentContainerClassName="min-h-24 gap-2 px-5 pb-1 pt-3">
      <View accessible role="group" aria-label={spokenText} className="gap-0.5">
        <View className="flex-row gap-2">
          <AppText className="text-detail font-bold text-accent">
            {progressText}
          </AppText>
          <AppText
            numberOfLines={1}
            className="flex-1 text-detail font-semibold">
            {location}
          </AppText>
        </View>
        <AppText numberOfLines={3} className="text-title font-bold">
          {instruction}
        </AppText>
        {note !== null && (
          <AppText className="text-detail font-semibold text-warning">
            {note}
          </AppText>
        )}
        {locationNote !== null && <AppText>{locationNote}</AppText>}
        {detailText !== '' && (
          <AppText className="text-detail text-muted">{detailText}</AppText>
        )}
      </View>
      {children}
    </ScrollView>
  );
}
