import {useStore} from 'jotai';
import {useEffect} from 'react';

import {entitlementAtom} from '@/atoms/settings';

import {useIsAppActive} from './useIsAppActive';
import {useServices} from './useServices';

/** Updates the cached entitlement in the background, at launch and on each return to the foreground. */
export function useEntitlementRefresh() {
  const {billing} = useServices();
  const store = useStore();
  const isAppActive = useIsAppActive();
  useEffect(() => {
    if (!billing || !isAppActive) {
      return;
    }
    const cachedEntitlement = store.get(entitlementAtom);
    billing
      .getEntitlement()
      .then(entitlement => {
        // A purchase that completed during the request is newer than this response.
        if (store.get(entitlementAtom) === cachedEntitlement) {
          store.set(entitlementAtom, entitlement);
        }
      })
      // While Billing is unreachable, the cached entitlement applies.
      .catch(() => undefined);
  }, [billing, isAppActive, store]);
}
