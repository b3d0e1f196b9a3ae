import {useEffect, useState} from 'react';

import {Button} from '@/components/Button';
import {Screen} from '@/components/Screen';
import {useServices} from '@/hooks/useServices';
import {useUnitSystem} from '@/hooks/useUnitSystem';
import {formatDistance} from '@/models/ar/guidance';
import type {ArLabel} from '@/models/ar/labels';
import type {SessionFailure} from '@/models/ar/types';
import type {Zone} from '@/models/rows';

import {ArStage} from '../components/ArStage';
import {ObjectTitle} from '../components/ObjectTitle';
import {PhotoFallbackButton} from '../components/PhotoFallbackButton';
import {TargetGuide} from '../components/TargetGuide';
import {useArSession} from '../hooks/useArSession';

interface GuideSectionProps {
  zone: Zone;
  target: ArLabel;
  onScan(): void;
  onFailure(failure: SessionFailure): void;
}

export function GuideSection({
  zone,
  target,
  onScan,
  onFailure,
}: GuideSectionProps) {
  const {device} = useServices();
  const {unitSystem} = useUnitSystem();
  const decimalMark = device.getDecimalMark();
  const session = useArSession(zone.arMapFile, onFailure);

  // Kept above the overlay, so that losing and regaining tracking does not pulse again.
  const [hasArrived, setHasArrived] = useState(false);
  useEffect(() => {
    if (hasArrived) {
      device.triggerHapticPulse();
    }
  }, [hasArrived, device]);

  return (
    <Screen
      title={zone.name}
      isScrollable={false}
      footer={
        <>
          <ObjectTitle object={target.object} />
          <PhotoFallbackButton />
          {session.state.hasTimedOut && (
            <Button
              label="Scan again"
              variant="plain"
              isCompact
              onPress={onScan}
            />
          )}
        </>
      }>
      <ArStage
        session={session}
        renderOverlay={viewSize => (
          <TargetGuide
            target={target.transform}
            poseAtom={session.poseAtom}
            viewSize={viewSize}
            hasArrived={hasArrived}
            onArrivalChange={setHasArrived}
            formatMetres={metres =>
              formatDistance(metres, unitSystem, decimalMark)
            }
          />
        )}
      />
    </Screen>
  );
}
