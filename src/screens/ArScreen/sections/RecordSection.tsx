import X from 'lucide-react-native/icons/x';

import {Button} from '@/components/Button';
import {IconButton} from '@/components/IconButton';
import {Screen} from '@/components/Screen';
import type {ArZone} from '@/database/arMaps';
import {useAction} from '@/hooks/useAction';
import {useToast} from '@/hooks/useToast';
import {useConfirmDiscard} from '@/modals/forms/useConfirmDiscard';
import {useUnsavedChangesGuard} from '@/modals/forms/useUnsavedChangesGuard';
import {canSaveMap} from '@/models/ar/sessionState';
import type {SessionFailure} from '@/models/ar/types';
import type {Point} from '@/models/geometry';

import {ArStage} from '../components/ArStage';
import {FloatingLabels} from '../components/FloatingLabels';
import {PlacementSurface} from '../components/PlacementSurface';
import {RecorderControls} from '../components/RecorderControls';
import {useArSession} from '../hooks/useArSession';
import {usePlacementDraft} from '../hooks/usePlacementDraft';
import {useSaveRecording} from '../hooks/useSaveRecording';

function getRecordingHint(
  isMapSufficient: boolean,
  hasSelection: boolean,
): string {
  if (!isMapSufficient) {
    return 'Look slowly around the area to scan it.';
  }
  return hasSelection
    ? 'Tap the real object to place its label.'
    : 'Every object has its label.';
}

interface RecordSectionProps {
  arZone: ArZone;
  /** False continues the zone's saved map and keeps its labels. */
  isNewScan: boolean;
  initialObjectId: string | undefined;
  onClose(): void;
  onFailure(failure: SessionFailure): void;
}

export function RecordSection({
  arZone,
  isNewScan,
  initialObjectId,
  onClose,
  onFailure,
}: RecordSectionProps) {
  const {zone, objects, anchors} = arZone;
  const session = useArSession(isNewScan ? null : zone.arMapFile, onFailure);
  const draft = usePlacementDraft(
    objects,
    isNewScan ? [] : anchors,
    initialObjectId,
  );
  const {saveRecording, isSaving} = useSaveRecording(arZone, onClose);
  const confirmDiscard = useConfirmDiscard();
  const {showToast} = useToast();
  const isMapSufficient = canSaveMap(session.state);
  useUnsavedChangesGuard(draft.hasChanges);

  const placeLabel = useAction(async (point: Point) => {
    // A label placed during a save would be shown but not stored.
    if (!draft.selectedObject || isSaving) {
      return;
    }
    const transform = await session.getController().raycastSurface(point);
    if (transform) {
      draft.addPlacement({objectId: draft.selectedObject.id, transform});
    } else {
      showToast('No surface found there. Move closer and tap again.');
    }
  });

  async function cancelRecording() {
    if (!draft.hasChanges || (await confirmDiscard())) {
      onClose();
    }
  }

  return (
    <Screen
      title={`Scan ${zone.name}`}
      exitButton="none"
      headerActions={
        <IconButton
          label="Cancel"
          icon={X}
          disabled={isSaving}
          onPress={cancelRecording}
        />
      }
      isScrollable={false}
      footer={
        <>
          <RecorderControls
            objects={objects}
            draft={draft}
            mapping={session.state.mapping}
          />
          <Button
            label="Save scan"
            isBusy={isSaving}
            disabled={!draft.hasChanges || !isMapSufficient}
            onPress={() => saveRecording(draft.labels, session.getController())}
          />
        </>
      }>
      <ArStage
        session={session}
        hint={getRecordingHint(
          isMapSufficient,
          draft.selectedObject !== undefined,
        )}
        renderOverlay={viewSize => (
          <>
            <PlacementSurface viewSize={viewSize} onTap={placeLabel} />
            <FloatingLabels
              labels={draft.labels}
              poseAtom={session.poseAtom}
              viewSize={viewSize}
            />
          </>
        )}
      />
    </Screen>
  );
}
