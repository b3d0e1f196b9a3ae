import {useStore} from 'jotai';

import {entitlementAtom} from '@/atoms/settings';
import {usePresentSheet} from '@/hooks/usePresentSheet';
import {useServices} from '@/hooks/useServices';
import {isEntitlementActive, type ProFeature} from '@/models/entitlement';

import {PaywallSheet} from './PaywallSheet';

/** The returned function resolves with true if the user has Pro, or gets it on the paywall that it shows. */
export function useRequirePro() {
  const {clock} = useServices();
  const store = useStore();
  const presentSheet = usePresentSheet();
  return async (feature?: ProFeature): Promise<boolean> => {
    // Checked on each call, because the entitlement can expire between renders.
    if (isEntitlementActive(store.get(entitlementAtom), clock.getNow())) {
      return true;
    }
    const isPro = await presentSheet<boolean>(closeSheet => (
      <PaywallSheet feature={feature} onClose={closeSheet} />
    ));
    return isPro ?? false;
  };
}
