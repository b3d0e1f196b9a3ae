import type {HomeObject} from '@/models/rows';

export interface ObjectRequest {
  title: string;
  homeId: string;
  /** Limits the list to the objects directly in this zone. */
  zoneId?: string;
  excludedIds?: readonly string[];
}

/** The returned function shows a searchable object list. It resolves with undefined on cancel. */
export function usePickObject(): (
  request: ObjectRequest,
) => Promise<HomeObject | undefined> {
  // NOT_IMPLEMENTED
  return async () => undefined;
}
