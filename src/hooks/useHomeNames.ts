import {useAtomValue} from 'jotai';
import {useMemo} from 'react';

import {navStateAtom} from '@/atoms/settings';
import {listHomes} from '@/database/homes';
import {getDistinctHomeNames} from '@/models/distinctHomeNames';

import {useDatabaseQuery} from './useDatabaseQuery';

/** Distinct home names by id, in display order. */
export type HomeNames = ReadonlyMap<string, string>;

/** Returns undefined while loading. */
export function useHomeNames(): HomeNames | undefined {
  const homes = useDatabaseQuery(['homes'], listHomes);
  return useMemo(() => homes && getDistinctHomeNames(homes), [homes]);
}

/** A home is named on screen only when there is more than one. */
export function getVisibleHomeName(
  homeNames: HomeNames | undefined,
  homeId: string,
): string | undefined {
  return homeNames && homeNames.size > 1 ? homeNames.get(homeId) : undefined;
}

/** Returns the home that is open in the Homes tab, or else the first. Null means there is no home. */
export function useDefaultHomeId(): string | null | undefined {
  const homeNames = useHomeNames();
  const openHomeId = useAtomValue(navStateAtom)?.homeId;
  if (!homeNames) {
    return undefined;
  }
  const homeIds = [...homeNames.keys()];
  return homeIds.find(id => id === openHomeId) ?? homeIds[0] ?? null;
}
