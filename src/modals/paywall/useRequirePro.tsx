import type {ProFeature} from '@/models/entitlement';

/** The returned function resolves with true if the user has Pro, or gets it on the paywall that it shows. */
export function useRequirePro(): (feature: ProFeature) => Promise<boolean> {
  // NOT_IMPLEMENTED
  return async () => true;
}
