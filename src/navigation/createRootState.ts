import type {NavigationState, PartialState} from '@react-navigation/native';

import type {NavState} from '@/models/settings';

/** Builds the state of a user who navigated down to `location`, so that Back climbs the zones. */
export function createRootState({
  homeId,
  zoneIds,
  photoId,
}: NavState): PartialState<NavigationState> {
  const homeRoutes = [
    {name: 'HomeList'},
    {name: 'HomeDetail', params: {homeId}},
    ...zoneIds.map(zoneId => ({name: 'ZoneDetail', params: {zoneId}})),
  ];
  const tabsRoute = {
    name: 'Tabs',
    state: {routes: [{name: 'Homes', state: {routes: homeRoutes}}]},
  };
  return {
    routes:
      photoId === null
        ? [tabsRoute]
        : [tabsRoute, {name: 'PhotoEditor', params: {photoId}}],
  };
}
