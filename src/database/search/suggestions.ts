import type {ObjectResult} from '@/models/search/results';

import type {Database} from '../schema';
import {listEmergencyShutoffs, listObjectResults} from './resultRows';

export interface SearchSuggestions {
  shutoffs: ObjectResult[];
  /** Excludes shutoffs, which are already listed. */
  recentFinds: ObjectResult[];
  hasObjects: boolean;
}

/** Reads what Search lists for an empty query. It does not depend on the search index. */
export async function readSearchSuggestions(
  db: Database,
  recentFindIds: readonly string[],
): Promise<SearchSuggestions> {
  const [shutoffs, recentFinds, anyObject] = await Promise.all([
    listEmergencyShutoffs(db),
    listObjectResults(db, recentFindIds),
    db.selectFrom('objects').select('id').limit(1).executeTakeFirst(),
  ]);
  return {
    shutoffs,
    recentFinds: recentFinds.filter(({object}) => !object.emergency),
    hasObjects: anyObject !== undefined,
  };
}
