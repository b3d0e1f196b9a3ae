import {useCommitWrite} from '@/hooks/useCommitWrite';
import {useToast} from '@/hooks/useToast';
import {useConfirm} from '@/modals/useConfirm';
import type {Zone} from '@/models/rows';

interface MoveRequest {
  /** Null is the top level. */
  targetZone: Zone | null;
  /** What the move removes. Null skips the confirmation. */
  warning: string | null;
  writeMove(): Promise<void>;
}

/** The returned function confirms and writes a move. */
export function useConfirmedMove() {
  const confirmAction = useConfirm();
  const commitWrite = useCommitWrite();
  const {showToast} = useToast();

  return async ({
    targetZone,
    warning,
    writeMove,
  }: MoveRequest): Promise<void> => {
    const targetName = targetZone ? `“${targetZone.name}”` : 'the top level';
    const isConfirmed =
      warning === null ||
      (await confirmAction({
        title: `Move to ${targetName}?`,
        message: warning,
        confirmLabel: 'Move',
      }));
    if (isConfirmed) {
      await commitWrite(writeMove);
      showToast(`Moved to ${targetName}`);
    }
  };
}
