import {sortByKey} from './naturalOrder';
import type {Home} from './rows';

/** Of several homes with one name, the oldest local one keeps it. */
function createPriorityKey({origin, createdAt, id}: Home): string {
  return `${origin === 'local' ? 0 : 1}${createdAt}${id}`;
}

/** Maps each home's id to a name that no other home has. */
export function getDistinctHomeNames(
  homes: readonly Home[],
): Map<string, string> {
  const namesById = new Map(homes.map(home => [home.id, home.name]));
  const usedNames = new Set<string>();
  for (const home of sortByKey(homes, createPriorityKey)) {
    let name = home.name;
    if (usedNames.has(name) && home.origin === 'imported') {
      name = `${home.name} (imported)`;
    }
    for (let suffix = 2; usedNames.has(name); suffix += 1) {
      name = `${home.name} (${suffix})`;
    }
    usedNames.add(name);
    namesById.set(home.id, name);
  }
  return namesById;
}
