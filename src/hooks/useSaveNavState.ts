import {useFocusEffect} from '@react-navigation/native';
import {atom, useSetAtom} from 'jotai';
import {useCallback, useEffect} from 'react';

import {navStateAtom} from '@/atoms/settings';
import type {Breadcrumb} from '@/models/breadcrumb';

const clearSavedPhotoAtom = atom(null, (get, set, photoId: string) => {
  const navState = get(navStateAtom);
  if (navState?.photoId === photoId) {
    set(navStateAtom, {...navState, photoId: null});
  }
});

/**
 * Saves the focused screen's location for the next launch. A null `breadcrumb`
 * means the Homes list; undefined (still loading) saves nothing.
 */
export function useSaveNavState(
  breadcrumb: Breadcrumb | null | undefined,
  photoId: string | null = null,
) {
  const setNavState = useSetAtom(navStateAtom);
  const clearSavedPhoto = useSetAtom(clearSavedPhotoAtom);
  useFocusEffect(
    useCallback(() => {
      if (breadcrumb !== undefined) {
        setNavState(
          breadcrumb && {
            homeId: breadcrumb.home.id,
            zoneIds: breadcrumb.zones.map(zone => zone.id),
            photoId,
          },
        );
      }
    }, [breadcrumb, photoId, setNavState]),
  );
  // The screen under a closed photo may save no location of its own.
  useEffect(
    () => () => {
      if (photoId !== null) {
        clearSavedPhoto(photoId);
      }
    },
    [photoId, clearSavedPhoto],
  );
}
