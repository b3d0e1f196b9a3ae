import {AppText} from '@/components/AppText';
import {Button} from '@/components/Button';
import {Sheet} from '@/components/Sheet';
import {usePresentSheet} from '@/hooks/usePresentSheet';

interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

export function useConfirm() {
  const presentSheet = usePresentSheet();
  return async ({
    title,
    message,
    confirmLabel,
    cancelLabel = 'Cancel',
    isDestructive,
  }: Confirmation): Promise<boolean> => {
    const isConfirmed = await presentSheet<boolean>(closeSheet => (
      <Sheet
        title={title}
        onDismiss={closeSheet}
        footer={
          <>
            <Button
              label={confirmLabel}
              variant={isDestructive ? 'danger' : 'primary'}
              onPress={() => closeSheet(true)}
            />
            <Button
              label={cancelLabel}
              variant="secondary"
              onPress={closeSheet}
            />
          </>
        }>
        <AppText className="px-5 text-muted">{message}</AppText>
      </Sheet>
    ));
    return isConfirmed ?? false;
  };
}
