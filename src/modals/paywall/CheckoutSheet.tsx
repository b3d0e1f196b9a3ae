import {type ComponentProps, useState} from 'react';
import {ActivityIndicator, View} from 'react-native';

import {Button} from '@/components/Button';
import {Notice} from '@/components/Notice';
import {Sheet, type SheetProps} from '@/components/Sheet';
import {usePalette} from '@/hooks/usePalette';
import type {Billing} from '@/ports/billing';

import {PlanPicker, PlanTerms} from './PlanPicker';
import {type CheckoutFailure, useCheckout} from './useCheckout';

const FAILURE_NOTICES: Record<
  CheckoutFailure,
  ComponentProps<typeof Notice>
> = {
  cancelled: {
    tone: 'warning',
    message: 'Cancelled. You have not been charged.',
  },
  nothing_to_restore: {
    tone: 'warning',
    message: 'Nothing to restore. This Apple Account has no active Pro plan.',
  },
  unavailable: {
    tone: 'danger',
    message:
      'The App Store is unavailable. Check your connection, then try again.',
  },
  timeout: {
    tone: 'danger',
    message:
      'The App Store is taking too long. Try again later. If a purchase goes through, Pro turns on by itself.',
  },
};

/** A sheet with the plans below `children`, and Subscribe and Restore as its footer. */
export function CheckoutSheet({
  billing,
  children,
  ...sheetProps
}: SheetProps & {billing: Billing}) {
  const palette = usePalette();
  const checkout = useCheckout(billing);
  const {plans, isLoadingPlans, failure, pendingAction} = checkout;
  const [selectedPlanId, setSelectedPlanId] = useState<string>();
  const selectedPlan = plans.find(({id}) => id === selectedPlanId) ?? plans[0];

  const footer = (
    <>
      {failure && <Notice {...FAILURE_NOTICES[failure]} />}
      {selectedPlan && <PlanTerms plan={selectedPlan} />}
      {selectedPlan || isLoadingPlans ? (
        <Button
          label="Subscribe"
          isBusy={pendingAction === 'purchase'}
          disabled={!selectedPlan || pendingAction === 'restore'}
          onPress={() => selectedPlan && checkout.purchasePlan(selectedPlan.id)}
        />
      ) : (
        <Button label="Try again" onPress={checkout.reloadPlans} />
      )}
      <Button
        label="Restore"
        variant="plain"
        isCompact
        isBusy={pendingAction === 'restore'}
        disabled={pendingAction === 'purchase'}
        onPress={checkout.restorePurchase}
      />
    </>
  );
  return (
    <Sheet {...sheetProps} footer={footer}>
      {children}
      {isLoadingPlans && (
        <View className="h-27.5 justify-center">
          <ActivityIndicator aria-label="Loading plans" color={palette.muted} />
        </View>
      )}
      {selectedPlan && (
        <PlanPicker
          plans={plans}
          selectedPlan={selectedPlan}
          onSelect={setSelectedPlanId}
        />
      )}
    </Sheet>
  );
}
