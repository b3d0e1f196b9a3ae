import {useConfirm} from './useConfirm';

/** For a capture whose save failed. The returned function resolves with true to retry and false to discard. */
export function useConfirmRetry() {
  const confirmAction = useConfirm();

  return async function confirmRetry(title: string): Promise<boolean> {
    const shouldRetry = await confirmAction({
      title,
      message: 'Check that your iPhone has free space, then try again.',
      confirmLabel: 'Try again',
      cancelLabel: 'Discard',
    });
    if (shouldRetry) {
      return true;
    }
    // The capture has no other copy, so a tap outside the sheet must not discard it.
    const shouldDiscard = await confirmAction({
      title: 'Discard what was not saved?',
      message: 'You cannot undo this.',
      confirmLabel: 'Discard permanently',
      isDestructive: true,
    });
    return shouldDiscard ? false : confirmRetry(title);
  };
}
