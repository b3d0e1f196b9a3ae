import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Undo2 from 'lucide-react-native/icons/undo-2';
import {View} from 'react-native';

import {AppText} from '@/components/AppText';
import {Icon} from '@/components/Icon';
import {IconButton} from '@/components/IconButton';
import {ProgressBar} from '@/components/ProgressBar';
import {Touchable} from '@/components/Touchable';
import {usePresentSheet} from '@/hooks/usePresentSheet';
import type {MappingStatus} from '@/models/ar/types';
import type {HomeObject} from '@/models/rows';

import type {PlacementDraft} from '../hooks/usePlacementDraft';
import {ObjectChoiceSheet} from './ObjectChoiceSheet';
import {ObjectTitle} from './ObjectTitle';

const SCAN_QUALITIES: Record<MappingStatus, {name: string; fraction: number}> =
  {
    unavailable: {name: 'Scanning', fraction: 0},
    limited: {name: 'Weak scan', fraction: 1 / 3},
    extending: {name: 'Fair scan', fraction: 2 / 3},
    mapped: {name: 'Good scan', fraction: 1},
  };

interface RecorderControlsProps {
  objects: readonly HomeObject[];
  draft: PlacementDraft;
  mapping: MappingStatus;
}

export function RecorderControls({
  objects,
  draft,
  mapping,
}: RecorderControlsProps) {
  const presentSheet = usePresentSheet();
  const quality = SCAN_QUALITIES[mapping];

  async function chooseObject() {
    const object = await presentSheet<HomeObject>(closeSheet => (
      <ObjectChoiceSheet
        objects={objects}
        labels={draft.labels}
        closeSheet={closeSheet}
      />
    ));
    if (object) {
      draft.selectObject(object.id);
    }
  }

  return (
    <>
      <ProgressBar
        label={`${quality.name} · ${draft.labels.length} of ${objects.length} placed`}
        fraction={quality.fraction}
      />
      <View className="mt-1 flex-row items-center gap-2">
        <Touchable
          accessibilityHint="Chooses the object to place"
          className="min-h-11 flex-1 flex-row items-center justify-between gap-2 rounded-control border border-outline px-3"
          onPress={chooseObject}>
          {draft.selectedObject ? (
            <ObjectTitle object={draft.selectedObject} />
          ) : (
            <AppText className="text-muted">Move a label</AppText>
          )}
          <Icon icon={ChevronDown} color="muted" size={18} />
        </Touchable>
        <IconButton
          label="Undo"
          icon={Undo2}
          disabled={!draft.hasChanges}
          onPress={draft.undoPlacement}
        />
      </View>
    </>
  );
}
