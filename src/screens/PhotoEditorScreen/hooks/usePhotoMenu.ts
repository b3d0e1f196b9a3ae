import ImageUp from 'lucide-react-native/icons/image-up';
import Trash from 'lucide-react-native/icons/trash';

import {usePickPhotos} from '@/modals/photoSource/usePickPhotos';
import {useActionMenu} from '@/modals/useActionMenu';
import {useDeletePhoto} from '@/modals/zones/useDeletePhoto';
import type {Photo} from '@/models/rows';
import {useAppNavigation} from '@/navigation/useAppNavigation';

export function usePhotoMenu(photo: Photo) {
  const navigation = useAppNavigation();
  const showActionMenu = useActionMenu();
  const pickPhotos = usePickPhotos();
  const deletePhoto = useDeletePhoto();

  async function pickReplacement() {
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

  return () =>
    showActionMenu<unknown>('Photo', [
      {label: 'Replace photo', icon: ImageUp, onSelect: pickReplacement},
      {
        label: 'Delete photo',
        icon: Trash,
        isDestructive: true,
        onSelect: () => deletePhoto(photo, navigation.goBack),
      },
    ]);
}
