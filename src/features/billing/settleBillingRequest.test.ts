import {createLocalBilling} from '../../../dev/localBilling';
import {BILLING_TIMEOUT_MS, settleBillingRequest} from './settleBillingRequest';

function purchasePlan(mode) {
  const values = new Map();
  const billing = createLocalBilling({
    keyValueStore: {
      getString: key => values.get(key),
      setString: (key, value) => values.set(key, value),
    },
    clock: {getNow: () => new Date('2027-01-08T12:00:00Z')},
    getMode: () => mode,
  });
  return settleBillingRequest(billing.purchase('pro.yearly'));
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('resolves with the entitlement of a granted purchase', async () => {
  expect(await purchasePlan('grant')).toMatchObject({
    isPro: true,
    expiresAt: '2028-01-08T12:00:00.000Z',
  });
});

test.each([
  ['refuse', 'cancelled'],
  ['fail', 'unavailable'],
])('reports the billing mode %s as %s', async (mode, expected) => {
  expect(await purchasePlan(mode)).toBe(expected);
});

test('reports a delayed response as a timeout', async () => {
  const outcome = purchasePlan('delay');
  await jest.advanceTimersByTimeAsync(BILLING_TIMEOUT_MS);
  expect(await outcome).toBe('timeout');
});

test('reports an unknown error as unavailable', async () => {
  const request = Promise.reject(new Error('Unknown store error'));
  expect(await settleBillingRequest(request)).toBe('unavailable');
});
