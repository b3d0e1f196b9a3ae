import {formatBreadcrumb} from '../breadcrumb';
import type {HomeObject, Zone} from '../rows';

/** About two lines of a list row on the smallest iPhone. */
const MAX_LOCATION_LENGTH = 72;

interface ResultLocation {
  /** The home's name, then the names of the enclosing zones from the top level down. */
  locationNames: string[];
}

export interface ObjectResult extends ResultLocation {
  object: Omit<
    HomeObject,
    'zoneId' | 'manufacturer' | 'serial' | 'installedOn'
  >;
}

export interface ZoneResult extends ResultLocation {
  zone: Pick<Zone, 'id' | 'name' | 'type'>;
}

export type SearchResult = ObjectResult | ZoneResult;

export interface SearchResponse {
  foldedQuery: string;
  /** Objects by rank, then zones. */
  results: SearchResult[];
  hasMore: boolean;
  /** False if recent changes could not be indexed, for example on a full disk. */
  isIndexCurrent: boolean;
}

/** Formats a breadcrumb. A long one omits upper zones, but never the home or the last zone. */
export function formatLocation(locationNames: readonly string[]): string {
  const levels = locationNames.map(name => ({name}));
  let text = formatBreadcrumb(levels);
  for (
    let startIndex = 2;
    text.length > MAX_LOCATION_LENGTH && startIndex < levels.length;
    startIndex += 1
  ) {
    text = formatBreadcrumb([
      ...levels.slice(0, 1),
      {name: '…'},
      ...levels.slice(startIndex),
    ]);
  }
  return text;
}
