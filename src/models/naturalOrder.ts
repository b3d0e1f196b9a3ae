import {foldText} from './foldText';
import type {HomeObject} from './rows';

type SortableObject = Pick<HomeObject, 'name' | 'physicalLabel'>;

/** Returns a key whose string order is the natural order of `text`: B2 before B10. */
export function createSortKey(text: string): string {
  return foldText(text).replace(
    /0*(\d+)/g,
    (_, digits: string) => String(digits.length).padStart(2, '0') + digits,
  );
}

export function sortByKey<Item>(
  items: readonly Item[],
  getKey: (item: Item) => string,
): Item[] {
  return items
    .map(item => ({item, key: getKey(item)}))
    .sort(
      (left, right) =>
        Number(left.key > right.key) - Number(left.key < right.key),
    )
    .map(({item}) => item);
}

export function sortNaturally<Item>(
  items: readonly Item[],
  getText: (item: Item) => string,
): Item[] {
  return sortByKey(items, item => createSortKey(getText(item)));
}

/** Orders labelled objects by label, then unlabelled objects by name. */
export function createObjectSortKey({
  name,
  physicalLabel,
}: SortableObject): string {
  return physicalLabel === null
    ? `1${createSortKey(name)}`
    : `0${createSortKey(physicalLabel)}\t${createSortKey(name)}`;
}

export function sortObjects<Item extends SortableObject>(
  objects: readonly Item[],
): Item[] {
  return sortByKey(objects, createObjectSortKey);
}
