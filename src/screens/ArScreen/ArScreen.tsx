import {useState} from 'react';

import {UnavailableScreen} from '@/components/UnavailableScreen';
import {findArZone} from '@/database/arMaps';
import {useDatabaseQuery} from '@/hooks/useDatabaseQuery';
import {createLabels} from '@/models/ar/labels';
import type {SessionFailure} from '@/models/ar/types';
import type {RouteProps} from '@/navigation/routes';

import {BrowseSection} from './sections/BrowseSection';
import {CameraAccessGate} from './sections/CameraAccessGate';
import {GuideSection} from './sections/GuideSection';
import {PromptSection} from './sections/PromptSection';
import {RecordSection} from './sections/RecordSection';
import {ScannedZonesSection} from './sections/ScannedZonesSection';

export function ArScreen({route, navigation}: RouteProps<'Ar'>) {
  const {zoneId, targetObjectId} = route.params;
  const arZone = useDatabaseQuery(['arZone', zoneId], db =>
    findArZone(db, zoneId),
  );
  const [mode, setMode] = useState<'view' | 'editLabels' | 'newScan'>('view');
  const [failure, setFailure] = useState<SessionFailure | null>(null);
  if (!arZone) {
    return <UnavailableScreen data={arZone} noun="zone" />;
  }
  const {zone, objects, anchors} = arZone;
  const labels = createLabels(objects, anchors);
  const target = labels.find(({object}) => object.id === targetObjectId);

  const editLabels = () => setMode('editLabels');
  const clearFailure = () => setFailure(null);
  function startScan() {
    clearFailure();
    setMode('newScan');
  }

  if (failure) {
    const restartSession =
      failure === 'mapUnreadable' ? startScan : clearFailure;
    return (
      <PromptSection zone={zone} name={failure} onAction={restartSession} />
    );
  }
  if (mode !== 'view') {
    return (
      <CameraAccessGate zone={zone}>
        <RecordSection
          arZone={arZone}
          isNewScan={mode === 'newScan'}
          initialObjectId={targetObjectId}
          onClose={() => setMode('view')}
          onFailure={setFailure}
        />
      </CameraAccessGate>
    );
  }

  const scannedZones = targetObjectId === undefined && (
    <ScannedZonesSection zone={zone} />
  );
  if (objects.length === 0) {
    const addObject = () => navigation.push('ObjectForm', {zoneId});
    return (
      <PromptSection zone={zone} name="noObjects" onAction={addObject}>
        {scannedZones}
      </PromptSection>
    );
  }
  if (zone.arMapFile === null) {
    return (
      <PromptSection zone={zone} name="noMap" onAction={startScan}>
        {scannedZones}
      </PromptSection>
    );
  }
  if (targetObjectId !== undefined && !target) {
    return <PromptSection zone={zone} name="noAnchor" onAction={editLabels} />;
  }
  return (
    <CameraAccessGate zone={zone}>
      {target ? (
        <GuideSection
          zone={zone}
          target={target}
          onScan={startScan}
          onFailure={setFailure}
        />
      ) : (
        <BrowseSection
          zone={zone}
          labels={labels}
          onEditLabels={editLabels}
          onScan={startScan}
          onFailure={setFailure}
        />
      )}
    </CameraAccessGate>
  );
}
