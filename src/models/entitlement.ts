import {z} from 'zod';

import {formatCalendarDay, getCalendarDay} from './calendarDay';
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

function formatDay(epochMs: number): string {
  return formatCalendarDay(getCalendarDay(new Date(epochMs)));
}

export function describeEntitlement(
  entitlement: Entitlement | null,
  now: Date,
): string {
  const isActive = isEntitlementActive(entitlement, now);
  if (!entitlement?.expiresAt) {
    return isActive ? 'Active, with no end date' : 'You are on the free plan';
  }
  const expiryMs = Date.parse(entitlement.expiresAt);
  if (!isActive) {
    return 'Your plan has ended. All your records are still here.';
  }
  return now.getTime() <= expiryMs
    ? `Active until ${formatDay(expiryMs)}`
    : `Active. Go online by ${formatDay(expiryMs + GRACE_PERIOD_MS)} to confirm your renewal.`;
}
