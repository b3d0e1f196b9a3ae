import {useQuery} from '@tanstack/react-query';
import {useSetAtom} from 'jotai';
import {useState} from 'react';

import {entitlementAtom} from '@/atoms/settings';
import {
  type BillingFailureCode,
  settleBillingRequest,
} from '@/features/billing/settleBillingRequest';
import {useToast} from '@/hooks/useToast';
import type {Entitlement} from '@/models/entitlement';
import type {Billing} from '@/ports/billing';

export type CheckoutFailure = BillingFailureCode | 'nothing_to_restore';
type CheckoutAction = 'purchase' | 'restore';
type CheckoutResponse = Entitlement | 'nothing_to_restore';

async function loadPlans(billing: Billing) {
  const plans = await billing.getPlans();
  return plans.length > 0 ? plans : 'unavailable';
}

/** Loads the plans, and runs one purchase or restore at a time. */
export function useCheckout(billing: Billing) {
  const setEntitlement = useSetAtom(entitlementAtom);
  const {showToast} = useToast();
  const [pendingAction, setPendingAction] = useState<CheckoutAction>();
  const [actionFailure, setActionFailure] = useState<CheckoutFailure>();
  const {data, isFetching, refetch} = useQuery({
    queryKey: ['billingPlans'],
    queryFn: () => settleBillingRequest(loadPlans(billing)),
    gcTime: 0,
  });
  const plansFailure =
    typeof data === 'string' && !isFetching ? data : undefined;

  function saveResponse(response: CheckoutResponse) {
    if (response === 'nothing_to_restore' || !response.isPro) {
      return 'nothing_to_restore' as const;
    }
    setEntitlement(response);
    showToast('Hearthpin Pro is active.');
  }

  async function runAction(
    action: CheckoutAction,
    request: Promise<CheckoutResponse>,
  ) {
    setActionFailure(undefined);
    setPendingAction(action);
    // Chained before the timeout, so a purchase that completes late is still saved.
    setActionFailure(await settleBillingRequest(request.then(saveResponse)));
    setPendingAction(undefined);
  }

  return {
    plans: Array.isArray(data) ? data : [],
    isLoadingPlans: isFetching,
    failure: actionFailure ?? plansFailure,
    pendingAction,
    reloadPlans() {
      setActionFailure(undefined);
      return refetch();
    },
    purchasePlan: (planId: string) =>
      runAction('purchase', billing.purchase(planId)),
    restorePurchase: () => runAction('restore', billing.restore()),
  };
}
