import {useConfirm} from '@/modals/useConfirm';

export function useConfirmDiscard() {
  const confirmAction = useConfirm();
  return () =>
    confirmAction({
      title: 'Discard changes?',
      message: 'What you entered here has not been saved.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      isDestructive: true,
    });
}
