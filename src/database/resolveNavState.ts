import type {NavState} from '@/models/settings';

import {findRow} from './rowQueries';
import type {Database} from './schema';
import {findBreadcrumb} from './zoneContents';

/** Returns `saved` if it still exists, else its nearest surviving ancestor, else null. */
export async function resolveNavState(
  db: Database,
  saved: NavState | null,
): Promise<NavState | null> {
  if (!saved) {
    return null;
  }
  for (const zoneId of [...saved.zoneIds].reverse()) {
    const breadcrumb = await findBreadcrumb(db, zoneId);
    if (breadcrumb) {
      const photo =
        saved.photoId === null
          ? null
          : await findRow(db, 'photos', saved.photoId);
      return {
        homeId: breadcrumb.home.id,
        zoneIds: breadcrumb.zones.map(zone => zone.id),
        photoId: photo?.zoneId === zoneId ? photo.id : null,
      };
    }
  }
  const home = await findRow(db, 'homes', saved.homeId);
  return home && {homeId: home.id, zoneIds: [], photoId: null};
}
