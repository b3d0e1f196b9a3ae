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

function formatPrice({price, period}: Plan): string {
  return `${price} ${PERIOD_NAMES[period]}`;
}

/** Shown beside Subscribe, because large text can push the plans out of view. */
export function PlanTerms({plan}: {plan: Plan}) {
  const renewal =
    plan.period === 'lifetime' ? '' : ', until you cancel in the App Store';
  return (
    <AppText className="text-center text-caption text-muted">
      {`${formatPrice(plan)}${renewal}.`}
    </AppText>
  );
}

interface PlanPickerProps {
  plans: readonly Plan[];
  selectedPlan: Plan;
  onSelect(planId: string): void;
}

export function PlanPicker({plans, selectedPlan, onSelect}: PlanPickerProps) {
  return (
    <View
      role="radiogroup"
      aria-label="Plan"
      className="flex-row flex-wrap gap-2 px-5 pt-4">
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
          <AppText className="text-detail">{formatPrice(plan)}</AppText>
        </Touchable>
      ))}
    </View>
  );
}
