import {useFocusEffect} from '@react-navigation/native';
import {useSetAtom} from 'jotai';
import {useCallback} from 'react';

import {navStateAtom} from '@/atoms/settings';
import type {Breadcrumb} from '@/models/breadcrumb';

/**
 * Saves the focused screen's location for the next launch. A null `breadcrumb`
 * means the Homes list; undefined (still loading) saves nothing.
 */
export function useSaveNavState(
  breadcrumb: Breadcrumb | null | undefined,
  photoId: string | null = null,
) {
  const setNavState = useSetAtom(navStateAtom);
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
}
