import {AppText} from '@/components/AppText';
import {Button} from '@/components/Button';
import {Sheet} from '@/components/Sheet';
import type {CloseSheet} from '@/hooks/usePresentSheet';
import {useConfirm} from '@/modals/useConfirm';

export type KeepFileChoice = 'save' | 'postpone' | 'delete';

export function KeepFileSheet({
  onClose,
}: {
  onClose: CloseSheet<KeepFileChoice>;
}) {
  const confirmAction = useConfirm();

  async function confirmDeletion() {
    const isConfirmed = await confirmAction({
      title: 'Delete this file?',
      message: 'You cannot undo this.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) {
      onClose('delete');
    }
  }

  return (
    <Sheet
      title="Keep this file?"
      onDismiss={onClose}
      footer={
        <>
          <Button label="Save to Files" onPress={() => onClose('save')} />
          <Button
            label="Keep for later"
            variant="secondary"
            onPress={() => onClose('postpone')}
          />
          <Button
            label="Delete file"
            variant="plain"
            isCompact
            onPress={confirmDeletion}
          />
        </>
      }>
      <AppText className="px-5 text-muted">
        It came from another app and may be the only copy. If you keep it for
        later, it opens again the next time Hearthpin starts.
      </AppText>
    </Sheet>
  );
}
