import {describeEntitlement, isEntitlementActive} from './entitlement';

const ENTITLEMENT = {
  isPro: true,
  expiresAt: '2027-03-10T12:00:00.000Z',
  checkedAt: '2027-02-10T12:00:00.000Z',
};

test.each([
  ['2027-03-10T11:00:00.000Z', true],
  ['2027-03-17T12:00:00.000Z', true],
  ['2027-03-17T12:00:00.001Z', false],
])('at %s, a plan that expires on 10 March is active: %s', (now, expected) => {
  expect(isEntitlementActive(ENTITLEMENT, new Date(now))).toBe(expected);
});

test('an entitlement with no expiry stays active', () => {
  const lifetime = {...ENTITLEMENT, expiresAt: null};
  expect(isEntitlementActive(lifetime, new Date('2099-01-01'))).toBe(true);
});

test('an entitlement that the store has ended gets no grace period', () => {
  const ended = {...ENTITLEMENT, isPro: false};
  expect(isEntitlementActive(ended, new Date('2027-03-11'))).toBe(false);
});

test('a missing entitlement is not active', () => {
  expect(isEntitlementActive(null, new Date('2027-03-11'))).toBe(false);
});

test.each([
  [null, '2027-03-01', /^You are on the free plan$/],
  [{...ENTITLEMENT, expiresAt: null}, '2027-03-01', /no end date/],
  [ENTITLEMENT, '2027-03-01', /^Active until 1[01] Mar 2027$/],
  [ENTITLEMENT, '2027-03-12', /Go online by 1[78] Mar 2027/],
  [ENTITLEMENT, '2027-03-20', /^Your plan has ended/],
])('describes the entitlement %j on %s', (entitlement, now, expected) => {
  expect(describeEntitlement(entitlement, new Date(now))).toMatch(expected);
});
