import {AppText} from '@/components/AppText';
import {Button} from '@/components/Button';
import {Sheet} from '@/components/Sheet';
import {usePresentSheet} from '@/hooks/usePresentSheet';

import {useConfirm} from './useConfirm';

/** For a capture whose save failed. The returned function resolves with true to retry and false to discard. */
export function useConfirmRetry() {
  const presentSheet = usePresentSheet();
  const confirmAction = useConfirm();

  return async function confirmRetry(title: string): Promise<boolean> {
    const shouldRetry = await presentSheet<boolean>(closeSheet => (
      <Sheet
        title={title}
        onDismiss={closeSheet}
        footer={
          <>
            <Button label="Try again" onPress={() => closeSheet(true)} />
            <Button
              label="Discard"
              variant="secondary"
              onPress={() => closeSheet(false)}
            />
          </>
        }>
        <AppText className="px-5 text-muted">
          Check that your iPhone has free space, then try again.
        </AppText>
      </Sheet>
    ));
    if (shouldRetry !== undefined) {
      return shouldRetry;
    }
    // The capture has no other copy, so a tap outside the sheet must not discard it.
    const shouldDiscard = await confirmAction({
      title: 'Discard what was not saved?',
      message: 'You cannot undo this.',
      confirmLabel: 'Discard',
      isDestructive: true,
    });
    return shouldDiscard ? false : confirmRetry(title);
  };
}
