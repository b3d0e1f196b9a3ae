import {foldText} from '../foldText';
import {type Home, homeSchema} from '../rows';

const COPY_SUFFIX = / \(\d+\)$/;

function appendSuffix(name: string, suffix: string): string {
  const characters = Array.from(name);
  const joinName = () => characters.join('').trimEnd() + suffix;
  while (!homeSchema.shape.name.safeParse(joinName()).success) {
    characters.pop();
  }
  return joinName();
}

/** Returns `name`, or "name (2)", "name (3)" and so on if one of `otherHomes` has it. */
export function createDistinctName(
  name: string,
  otherHomes: readonly Pick<Home, 'name'>[],
): string {
  const foldedNames = new Set(otherHomes.map(home => foldText(home.name)));
  let distinctName = name;
  for (let number = 2; foldedNames.has(foldText(distinctName)); number += 1) {
    distinctName = appendSuffix(name, ` (${number})`);
  }
  return distinctName;
}

/** A restore changes the id and may add a suffix to the name. */
function isRestoredCopy(backupHome: Home, storedHome: Home): boolean {
  return (
    storedHome.createdAt === backupHome.createdAt &&
    storedHome.origin === backupHome.origin &&
    [storedHome.name, storedHome.name.replace(COPY_SUFFIX, '')].includes(
      backupHome.name,
    )
  );
}

function hasSameId(backupHome: Home, storedHome: Home): boolean {
  return storedHome.id === backupHome.id;
}

/** Returns those of `backupHomes` that are on the phone. A stored home accounts for at most one. */
export function findPresentHomes(
  backupHomes: readonly Home[],
  storedHomes: readonly Home[],
): Set<Home> {
  const presentHomes = new Set<Home>();
  const unmatchedHomes = new Set(storedHomes);
  for (const isMatch of [hasSameId, isRestoredCopy]) {
    for (const storedHome of unmatchedHomes) {
      const matches = backupHomes.filter(
        home => !presentHomes.has(home) && isMatch(home, storedHome),
      );
      const match =
        matches.find(home => home.name === storedHome.name) ?? matches[0];
      if (match) {
        presentHomes.add(match);
        unmatchedHomes.delete(storedHome);
      }
    }
  }
  return presentHomes;
}
