import {useMutation} from '@tanstack/react-query';

import type {ArZone} from '@/database/arMaps';
import {type ArRecording, saveArMap} from '@/features/ar/saveArMap';
import {useCommitWrite} from '@/hooks/useCommitWrite';
import {useToast} from '@/hooks/useToast';
import {useConfirm} from '@/modals/useConfirm';
import {type ArLabel, createLabels} from '@/models/ar/labels';
import {formatCount} from '@/models/displayText';
import type {ArController} from '@/ports/ar';

export function useSaveRecording(
  {zone, objects, anchors}: ArZone,
  onSaved: () => void,
) {
  const commitWrite = useCommitWrite();
  const confirmAction = useConfirm();
  const {showToast} = useToast();
  const {mutateAsync: writeRecording, isPending: isSaving} = useMutation({
    mutationFn: (recording: ArRecording) =>
      commitWrite(services => saveArMap(services, recording)),
  });

  async function confirmLostLabels(
    labels: readonly ArLabel[],
  ): Promise<boolean> {
    const placedIds = new Set(labels.map(({object}) => object.id));
    const lostLabels = createLabels(objects, anchors).filter(
      ({object}) => !placedIds.has(object.id),
    );
    return (
      lostLabels.length === 0 ||
      confirmAction({
        title: 'Replace the old scan?',
        message: `You will lose ${formatCount(lostLabels.length, 'AR label')} that you have not placed again.`,
        confirmLabel: 'Replace scan',
        cancelLabel: 'Keep placing',
        isDestructive: true,
      })
    );
  }

  async function saveRecording(
    labels: readonly ArLabel[],
    controller: ArController,
  ) {
    if (await confirmLostLabels(labels)) {
      await writeRecording({zoneId: zone.id, labels, controller});
      showToast('Scan saved');
      onSaved();
    }
  }

  return {saveRecording, isSaving};
}
