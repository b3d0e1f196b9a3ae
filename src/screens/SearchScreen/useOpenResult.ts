import {useSetAtom} from 'jotai';
import {useCallback} from 'react';
import {Keyboard} from 'react-native';

import {addRecentFindAtom} from '@/atoms/recentFinds';
import type {SearchResult} from '@/models/search/results';
import {useAppNavigation} from '@/navigation/useAppNavigation';

/** The result opens above the search, so Back returns to the same list. */
export function useOpenResult() {
  const navigation = useAppNavigation();
  const addRecentFind = useSetAtom(addRecentFindAtom);
  return useCallback(
    (result: SearchResult) => {
      Keyboard.dismiss();
      if ('object' in result) {
        navigation.navigate('Path', {objectId: result.object.id});
        addRecentFind(result.object.id);
      } else {
        navigation.navigate('ZoneDetail', {zoneId: result.zone.id});
      }
    },
    [navigation, addRecentFind],
  );
}
