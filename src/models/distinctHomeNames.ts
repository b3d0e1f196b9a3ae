import {createDistinctName} from './handoff/homeIdentity';
import {sortByKey} from './naturalOrder';
import type {Home} from './rows';

/** Maps ids to distinct names, in the order of `homes`. Of homes that share a name, the oldest keeps it. */
export function getDistinctHomeNames(
  homes: readonly Home[],
): Map<string, string> {
  const namesById = new Map(homes.map(home => [home.id, home.name]));
  const olderHomes: {name: string}[] = [];
  for (const home of sortByKey(homes, ({createdAt, id}) => createdAt + id)) {
    const name = createDistinctName(home.name, olderHomes);
    olderHomes.push({name});
    namesById.set(home.id, name);
  }
  return namesById;
}
