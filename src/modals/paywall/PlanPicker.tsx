import {View} from 'react-native';

import {AppText} from '@/components/AppText';
import {mergeClassNames} from '@/components/mergeClassNames';
import {Touchable} from '@/components/Touchable';
import type {Plan} from '@/ports/billing';

const PERIOD_NAMES: Record<Plan['period'], string> = {
  month: 'a month',
  year: 'a year',
  lifetime: 'once',
};

interface PlanPickerProps {
  plans: readonly Plan[];
  selectedPlan: Plan;
  onSelect(planId: string): void;
}

export function PlanPicker({plans, selectedPlan, onSelect}: PlanPickerProps) {
  return (
    <View className="gap-2 px-5 pt-4">
      <View
        role="radiogroup"
        aria-label="Plan"
        className="flex-row flex-wrap gap-2">
        {plans.map(plan => (
          <Touchable
            key={plan.id}
            role="radio"
            aria-checked={plan === selectedPlan}
            onPress={() => onSelect(plan.id)}
            className={mergeClassNames(
              'min-w-40 max-w-full grow rounded-card border-2 px-4 py-2.5',
              plan === selectedPlan ? 'border-accent bg-tint' : 'border-line',
            )}>
            <AppText className="font-bold">{plan.title}</AppText>
            <AppText className="text-detail">
              {plan.price} {PERIOD_NAMES[plan.period]}
            </AppText>
          </Touchable>
        ))}
      </View>
      {selectedPlan.period !== 'lifetime' && (
        <AppText className="text-caption text-muted">
          Renews until you cancel it in the App Store.
        </AppText>
      )}
    </View>
  );
}
