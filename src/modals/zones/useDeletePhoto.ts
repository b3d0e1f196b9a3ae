import {deleteRow} from '@/database/rowQueries';
import {countPhotoMarks} from '@/database/zonePhotos';
import {useCommitWrite} from '@/hooks/useCommitWrite';
import {useServices} from '@/hooks/useServices';
import {useConfirm} from '@/modals/useConfirm';
import {describePhotoDeletion} from '@/models/removalText';
import type {Photo} from '@/models/rows';

/**
 * The returned function confirms and deletes `photo`. `onConfirmed` runs before
 * the write, so that a screen that shows the photo can close first.
 */
export function useDeletePhoto() {
  const {db} = useServices();
  const confirmAction = useConfirm();
  const commitWrite = useCommitWrite();

  return async (
    photo: Pick<Photo, 'id'>,
    onConfirmed?: () => void,
  ): Promise<void> => {
    const isConfirmed = await confirmAction({
      title: 'Delete this photo?',
      message: describePhotoDeletion(await countPhotoMarks(db, photo.id)),
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) {
      onConfirmed?.();
      await commitWrite(() => deleteRow(db, 'photos', photo.id));
    }
  };
}
