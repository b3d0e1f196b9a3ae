import {foldText} from '../foldText';
import {createObjectSortKey} from '../naturalOrder';
import type {HomeObject} from '../rows';
import {
  listLabelKeys,
  listTextTerms,
  markWordStarts,
  WORD_START,
} from './searchText';

/** Every posting repeats the sort key, and a label has no length limit. */
const MAX_SORT_KEY_LENGTH = 256;

export type SearchableObject = Pick<
  HomeObject,
  'id' | 'name' | 'physicalLabel' | 'model' | 'purpose' | 'locationNote'
> & {zoneName: string};

/** The folded text of one object. */
export interface SearchEntry {
  objectId: string;
  sortKey: string;
  label: string | null;
  /** Name, label and model, with word starts marked. */
  primaryText: string;
  /** Purpose, location note and zone name, with word starts marked. */
  secondaryText: string;
}

export type TextField = 'primaryText' | 'secondaryText';
export type TermField = TextField | 'label';

function createFieldText(values: (string | null)[]): string {
  return WORD_START + markWordStarts(foldText(values.join(' ')));
}

export function createSearchEntry(object: SearchableObject): SearchEntry {
  const {name, physicalLabel, model, purpose, locationNote, zoneName} = object;
  return {
    objectId: object.id,
    sortKey: createObjectSortKey(object).slice(0, MAX_SORT_KEY_LENGTH),
    label: physicalLabel === null ? null : foldText(physicalLabel),
    primaryText: createFieldText([name, physicalLabel, model]),
    secondaryText: createFieldText([purpose, locationNote, zoneName]),
  };
}

/** Lists the distinct terms under which the index stores one field of `entry`. */
export function listFieldTerms(entry: SearchEntry, field: TermField): string[] {
  return field === 'label'
    ? listLabelKeys(entry.label ?? '')
    : listTextTerms(entry[field]);
}
