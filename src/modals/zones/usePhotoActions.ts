import ImageUp from 'lucide-react-native/icons/image-up';
import Trash from 'lucide-react-native/icons/trash';

import {usePickPhotos} from '@/modals/photoSource/usePickPhotos';
import type {MenuAction} from '@/modals/useActionMenu';
import type {Photo} from '@/models/rows';
import {useAppNavigation} from '@/navigation/useAppNavigation';

import {useDeletePhoto} from './useDeletePhoto';

/** The returned function lists the Replace and Delete menu actions of `photo`. */
export function usePhotoActions() {
  const navigation = useAppNavigation();
  const pickPhotos = usePickPhotos();
  const deletePhoto = useDeletePhoto();

  async function pickReplacement(photo: Photo) {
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

  return (photo: Photo, onDeleteConfirmed?: () => void): MenuAction[] => [
    {
      label: 'Replace photo',
      icon: ImageUp,
      onSelect: () => pickReplacement(photo),
    },
    {
      label: 'Delete photo',
      icon: Trash,
      isDestructive: true,
      onSelect: () => deletePhoto(photo, onDeleteConfirmed),
    },
  ];
}
