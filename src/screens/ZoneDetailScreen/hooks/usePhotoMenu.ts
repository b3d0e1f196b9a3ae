import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';

import type {MarkedPhoto} from '@/database/zoneOverview';
import {useActionMenu} from '@/modals/useActionMenu';
import {usePhotoActions} from '@/modals/zones/usePhotoActions';
import {useReorderSheets} from '@/modals/zones/useReorderSheets';

/** The returned function shows the actions for one of `photos`. */
export function usePhotoMenu(photos: readonly MarkedPhoto[]) {
  const showMenu = useActionMenu();
  const listPhotoActions = usePhotoActions();
  const {reorderPhotos} = useReorderSheets();

  const reorderAction = {
    label: 'Reorder photos',
    icon: ArrowUpDown,
    onSelect: () => reorderPhotos(photos),
  };
  return (photo: MarkedPhoto) =>
    showMenu<unknown>(`Photo ${photos.indexOf(photo) + 1}`, [
      ...(photos.length > 1 ? [reorderAction] : []),
      ...listPhotoActions(photo),
    ]);
}
