import {deleteRow} from '@/database/rowQueries';
import {countZoneContents} from '@/database/zones';
import {useCommitWrite} from '@/hooks/useCommitWrite';
import {useServices} from '@/hooks/useServices';
import {useConfirm} from '@/modals/useConfirm';
import {describeZoneDeletion} from '@/models/removalText';
import type {Zone} from '@/models/rows';

/** The returned function confirms and deletes `zone`. `onDeleted` runs before open screens refresh. */
export function useDeleteZone(onDeleted: () => void) {
  const {db} = useServices();
  const confirmAction = useConfirm();
  const commitWrite = useCommitWrite();

  return async (zone: Zone): Promise<void> => {
    const isConfirmed = await confirmAction({
      title: `Delete “${zone.name}”?`,
      message: describeZoneDeletion(await countZoneContents(db, zone.id)),
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) {
      await commitWrite(async () => {
        await deleteRow(db, 'zones', zone.id);
        onDeleted();
      });
    }
  };
}
