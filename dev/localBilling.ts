import dayjs from 'dayjs';

import {type Entitlement, entitlementSchema} from '@/models/entitlement';
import type {Billing, BillingFailure, Plan} from '@/ports/billing';
import type {Clock} from '@/ports/clock';
import type {KeyValueStore} from '@/ports/keyValueStore';

const STORAGE_KEY = 'localBilling.entitlement';
/** Longer than the app waits for Billing, so a delayed response arrives after its timeout. */
const DELAY_MS = 60_000;

const PLANS: Plan[] = [
  {id: 'pro.yearly', title: 'Yearly', price: '$24.99', period: 'year'},
  {id: 'pro.monthly', title: 'Monthly', price: '$3.99', period: 'month'},
];

interface LocalBillingOptions {
  keyValueStore: KeyValueStore;
  clock: Clock;
  getMode(): 'grant' | 'refuse' | 'delay' | 'fail';
}

function createFailure(code: BillingFailure['code']): BillingFailure {
  return Object.assign(
    new Error(`Local billing rejected with code "${code}"`),
    {code},
  );
}

export function createLocalBilling({
  keyValueStore,
  clock,
  getMode,
}: LocalBillingOptions): Billing {
  async function simulateRequest() {
    if (getMode() === 'fail') {
      throw createFailure('unavailable');
    }
    if (getMode() === 'delay') {
      await new Promise<void>(resolve => setTimeout(resolve, DELAY_MS));
    }
  }

  async function getEntitlement(): Promise<Entitlement> {
    await simulateRequest();
    const json = keyValueStore.getString(STORAGE_KEY);
    const checkedAt = clock.getNow().toISOString();
    if (json === undefined) {
      return {isPro: false, expiresAt: null, checkedAt};
    }
    const {expiresAt} = entitlementSchema.parse(JSON.parse(json));
    return {
      isPro: expiresAt === null || expiresAt > checkedAt,
      expiresAt,
      checkedAt,
    };
  }

  return {
    getEntitlement,
    async getPlans() {
      await simulateRequest();
      return PLANS;
    },
    async purchase(planId) {
      await simulateRequest();
      const plan = PLANS.find(({id}) => id === planId);
      if (!plan || getMode() === 'refuse') {
        throw createFailure(plan ? 'cancelled' : 'unavailable');
      }
      const now = dayjs(clock.getNow());
      const expiresAt =
        plan.period === 'lifetime'
          ? null
          : now.add(1, plan.period).toISOString();
      const entitlement = {
        isPro: true,
        expiresAt,
        checkedAt: now.toISOString(),
      };
      keyValueStore.setString(STORAGE_KEY, JSON.stringify(entitlement));
      return entitlement;
    },
    async restore() {
      const entitlement = await getEntitlement();
      return entitlement.isPro ? entitlement : 'nothing_to_restore';
    },
  };
}
