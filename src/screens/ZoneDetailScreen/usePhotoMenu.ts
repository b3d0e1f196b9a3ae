import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Trash2 from 'lucide-react-native/icons/trash-2';

import type {MarkedPhoto} from '@/database/zoneOverview';
import {usePickPhotos} from '@/modals/photoSource/usePickPhotos';
import {useActionMenu} from '@/modals/useActionMenu';
import {useDeletePhoto} from '@/modals/zones/useDeletePhoto';
import {useReorderSheets} from '@/modals/zones/useReorderSheets';
import {useAppNavigation} from '@/navigation/useAppNavigation';

/** The returned function shows the actions for one of `photos`. */
export function usePhotoMenu(photos: readonly MarkedPhoto[]) {
  const navigation = useAppNavigation();
  const showMenu = useActionMenu();
  const pickPhotos = usePickPhotos();
  const deletePhoto = useDeletePhoto();
  const {reorderPhotos} = useReorderSheets();

  async function replacePhoto(photo: MarkedPhoto) {
    const [source] = await pickPhotos({
      title: 'Replace photo',
      allowMultiple: false,
    });
    if (source) {
      navigation.push('ReplacePhoto', {
        photoId: photo.id,
        sourcePath: source.path,
        sourceName: source.name,
      });
    }
  }

  const reorderAction = {
    label: 'Reorder photos',
    icon: ArrowUpDown,
    onSelect: () => reorderPhotos(photos),
  };
  return (photo: MarkedPhoto) =>
    showMenu<unknown>(`Photo ${photos.indexOf(photo) + 1}`, [
      ...(photos.length > 1 ? [reorderAction] : []),
      {
        label: 'Replace photo',
        icon: RefreshCw,
        onSelect: () => replacePhoto(photo),
      },
      {
        label: 'Delete photo',
        icon: Trash2,
        isDestructive: true,
        onSelect: () => deletePhoto(photo),
      },
    ]);
}
