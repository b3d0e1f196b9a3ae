import type {Home, Zone} from './rows';

export const MAX_ZONE_DEPTH = 6;

/** A home and the zones from its top level down to one zone. */
export interface Breadcrumb {
  home: Home;
  zones: Zone[];
}

export function formatBreadcrumb(levels: readonly {name: string}[]): string {
  return levels.map(level => level.name).join(' › ');
}
