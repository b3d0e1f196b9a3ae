import {useActionMenu} from '@/modals/useActionMenu';
import {usePhotoActions} from '@/modals/zones/usePhotoActions';
import type {Photo} from '@/models/rows';
import {useAppNavigation} from '@/navigation/useAppNavigation';

export function usePhotoMenu(photo: Photo) {
  const navigation = useAppNavigation();
  const showActionMenu = useActionMenu();
  const listPhotoActions = usePhotoActions();
  return () =>
    showActionMenu('Photo', listPhotoActions(photo, navigation.goBack));
}
