import type {BillingFailure} from '@/ports/billing';

export const BILLING_TIMEOUT_MS = 15_000;

export type BillingFailureCode = BillingFailure['code'] | 'timeout';

function getFailureCode(error: unknown): BillingFailureCode {
  const isCancelled =
    error instanceof Error && 'code' in error && error.code === 'cancelled';
  return isCancelled ? 'cancelled' : 'unavailable';
}

/**
 * Resolves with the result of `request`, or with the reason it failed. A
 * timeout cannot abort `request`, so handlers chained to it still run.
 */
export function settleBillingRequest<Result>(
  request: Promise<Result>,
): Promise<Result | BillingFailureCode> {
  return new Promise(resolve => {
    const timer = setTimeout(() => resolve('timeout'), BILLING_TIMEOUT_MS);
    request
      .then(resolve, (error: unknown) => resolve(getFailureCode(error)))
      .finally(() => clearTimeout(timer));
  });
}
