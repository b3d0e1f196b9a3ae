import {NavigationContainerRefContext} from '@react-navigation/native';
import {useContext} from 'react';

import {createRootState} from './createRootState';

/** The returned function shows a home, or the last of `zoneIds` (top level first), in the Homes tab. */
export function useOpenLocation() {
  const container = useContext(NavigationContainerRefContext);
  return (homeId: string, zoneIds: string[] = []) =>
    container?.resetRoot(createRootState({homeId, zoneIds, photoId: null}));
}
