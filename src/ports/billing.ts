import type {Entitlement} from '@/models/entitlement';

export interface Plan {
  id: string;
  title: string;
  /** Formatted by the store in the user's currency. */
  price: string;
  period: 'month' | 'year' | 'lifetime';
}

/** The rejection value of a Billing call. */
export interface BillingFailure extends Error {
  code: 'cancelled' | 'unavailable';
}

export interface Billing {
  getPlans(): Promise<Plan[]>;
  purchase(planId: string): Promise<Entitlement>;
  restore(): Promise<Entitlement | 'nothing_to_restore'>;
  getEntitlement(): Promise<Entitlement>;
}
