import {z} from 'zod';

import {instantSchema} from './fields';

const GRACE_PERIOD_MS = 7 * 24 * 60 * 60 * 1000;

export const entitlementSchema = z.object({
  isPro: z.boolean(),
  /** Null for an entitlement that does not expire. */
  expiresAt: instantSchema.nullable(),
  checkedAt: instantSchema,
});
export type Entitlement = z.output<typeof entitlementSchema>;

export type ProFeature = 'handoff' | 'printing' | 'scanning' | 'ar';

export function isEntitlementActive(
  entitlement: Entitlement | null,
  now: Date,
): boolean {
  if (!entitlement?.isPro) {
    return false;
  }
  return (
    entitlement.expiresAt === null ||
    now.getTime() <= Date.parse(entitlement.expiresAt) + GRACE_PERIOD_MS
  );
}
