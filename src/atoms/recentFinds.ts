import {atom} from 'jotai';
import {z} from 'zod';

import {idSchema} from '@/models/fields';

import {createStoredAtom} from './createStoredAtom';

const MAX_RECENT_FINDS = 10;

/** Ids of the objects last opened from a search, newest first. Some may have been deleted. */
export const recentFindIdsAtom = createStoredAtom(
  'recentFindIds',
  z.array(idSchema),
  [],
);

export const addRecentFindAtom = atom(null, (get, set, objectId: string) => {
  const objectIds = new Set([objectId, ...get(recentFindIdsAtom)]);
  set(recentFindIdsAtom, [...objectIds].slice(0, MAX_RECENT_FINDS));
});
