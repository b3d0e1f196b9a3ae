import {View} from 'react-native';

import {Button} from '@/components/Button';
import {Screen} from '@/components/Screen';
import type {ArLabel} from '@/models/ar/labels';
import type {SessionFailure} from '@/models/ar/types';
import type {Zone} from '@/models/rows';

import {ArStage} from '../components/ArStage';
import {FloatingLabels} from '../components/FloatingLabels';
import {useArSession} from '../hooks/useArSession';

interface BrowseSectionProps {
  zone: Zone;
  labels: readonly ArLabel[];
  onEditLabels(): void;
  onScan(): void;
  onFailure(failure: SessionFailure): void;
}

export function BrowseSection({
  zone,
  labels,
  onEditLabels,
  onScan,
  onFailure,
}: BrowseSectionProps) {
  const session = useArSession(zone.arMapFile, onFailure);
  return (
    <Screen
      title={zone.name}
      isScrollable={false}
      footer={
        <View className="flex-row flex-wrap gap-2">
          <Button
            label="Edit labels"
            variant="secondary"
            className="grow"
            onPress={onEditLabels}
          />
          <Button
            label="Scan again"
            variant="secondary"
            className="grow"
            onPress={onScan}
          />
        </View>
      }>
      <ArStage
        session={session}
        hint={
          labels.length === 0
            ? 'This scan has no labels. Add some with Edit labels.'
            : undefined
        }
        renderOverlay={viewSize => (
          <FloatingLabels
            labels={labels}
            poseAtom={session.poseAtom}
            viewSize={viewSize}
            isPressable
          />
        )}
      />
    </Screen>
  );
}
