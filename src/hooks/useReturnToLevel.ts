import {CommonActions, type Route} from '@react-navigation/native';

import type {RouteParams} from '@/navigation/routes';
import {useAppNavigation} from '@/navigation/useAppNavigation';
import {useOpenLocation} from '@/navigation/useOpenLocation';

/** Returns the id of the home or zone that `route` shows, or null for any other screen. */
function getLevelId({name, params}: Route<string>): string | null {
  if (name === 'HomeDetail') {
    return (params as RouteParams['HomeDetail']).homeId;
  }
  if (name === 'ZoneDetail') {
    return (params as RouteParams['ZoneDetail']).zoneId;
  }
  return null;
}

/**
 * The returned function shows a home, or the last of `zoneIds` (top level first).
 * It pops to the deepest of those levels that is in the current stack, which
 * keeps that screen's state, and pushes the levels below it.
 */
export function useReturnToLevel() {
  const navigation = useAppNavigation();
  const openLocation = useOpenLocation();
  return (homeId: string, zoneIds: string[]) => {
    const state = navigation.getState();
    const stackLevelIds = state.routes.map(getLevelId);
    for (let depth = zoneIds.length; depth >= 0; depth -= 1) {
      const routeIndex = stackLevelIds.lastIndexOf(
        zoneIds[depth - 1] ?? homeId,
      );
      if (routeIndex >= 0) {
        const routes = [
          ...state.routes.slice(0, routeIndex + 1),
          ...zoneIds
            .slice(depth)
            .map(zoneId => ({name: 'ZoneDetail', params: {zoneId}})),
        ];
        navigation.dispatch(
          CommonActions.reset({...state, index: routes.length - 1, routes}),
        );
        return;
      }
    }
    openLocation(homeId, zoneIds);
  };
}
