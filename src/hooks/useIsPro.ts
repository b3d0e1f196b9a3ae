import {useAtomValue} from 'jotai';

import {entitlementAtom} from '@/atoms/settings';
import {isEntitlementActive} from '@/models/entitlement';

import {useServices} from './useServices';

export function useIsPro(): boolean {
  const {clock} = useServices();
  return isEntitlementActive(useAtomValue(entitlementAtom), clock.getNow());
}
