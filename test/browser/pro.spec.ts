import {createBoilerHome} from '../support/boilerHome';
import {expect, test} from './support/fixtures';
import {openBoiler} from './support/objectSteps';

const DAY_MS = 24 * 60 * 60 * 1000;
const FREE_STATUS = 'You are on the free plan';

async function openPaywall(app) {
  await app.openTab('Settings');
  await app.pressButton(/^Get Hearthpin Pro/);
}

/** Opens the paywall, and switches Billing to `mode` once the plans have loaded. */
async function openPaywallInMode(app, mode) {
  await openPaywall(app);
  await expect(app.getButton('Subscribe')).toBeEnabled();
  await app.setSwitch('billing', mode);
}

async function cacheExpiredPlan(app, daysSinceExpiry) {
  const expiresAt = new Date(Date.now() - daysSinceExpiry * DAY_MS);
  const entitlement = {isPro: true, expiresAt, checkedAt: expiresAt};
  await app.setStoredValue('entitlement', entitlement);
  await app.setStoredValue('localBilling.entitlement', entitlement);
}

async function expectStatus(app, status) {
  await app.launchApp();
  await app.openTab('Settings');
  await expect(app.getText(status)).toBeVisible();
}

test('Subscribe buys the selected plan', async ({app, page}) => {
  await page.clock.setSystemTime('2027-03-10T12:00:00');
  await openPaywall(app);
  await app.selectChoice(/^Monthly/);
  await app.expectAccessible();
  await app.pressButton('Subscribe');
  await expect(app.getText('Active until 10 Apr 2027')).toBeVisible();
});

test('the price stays in view at the largest text size', async ({app}) => {
  await app.setSwitch('textSize', '200%');
  await app.launchApp();
  await openPaywall(app);
  await expect(app.getText(/^\$24\.99 a year, until/)).toBeInViewport();
});

test('after a purchase the gated action carries on', async ({app}) => {
  await openBoiler(app, createBoilerHome());
  await app.pressButton('Add document');
  await app.pressButton('Scan');
  await app.pressButton('Subscribe');
  await expect(app.getField('Title')).toHaveValue('Scan');
});

for (const [mode, button, message] of [
  ['refuse', 'Subscribe', /^Cancelled/],
  ['fail', 'Subscribe', /^The App Store is unavailable/],
  ['fail', 'Restore', /^The App Store is unavailable/],
  ['grant', 'Restore', /^Nothing to restore/],
]) {
  test(`${button} in billing mode "${mode}" shows its message and changes nothing`, async ({
    app,
  }) => {
    await openPaywallInMode(app, mode);
    await app.pressButton(button);
    await expect(app.getText(message)).toBeVisible();
    await app.pressButton('Close');
    await expect(app.getText(FREE_STATUS)).toBeVisible();
  });
}

test('a purchase that completes after its timeout is kept', async ({
  app,
  page,
}) => {
  await page.clock.install();
  await openPaywallInMode(app, 'delay');
  await app.pressButton('Subscribe');
  await page.clock.fastForward(15_000);
  await expect(app.getText(/^The App Store is taking too long/)).toBeVisible();
  await app.pressButton('Close');
  await expect(app.getText(FREE_STATUS)).toBeVisible();
  await page.clock.fastForward(60_000);
  await expect(app.getText(/^Active until/)).toBeVisible();
});

test('Restore activates a plan that the store holds', async ({app}) => {
  await openPaywall(app);
  await app.setStoredValue('localBilling.entitlement', {
    isPro: true,
    expiresAt: null,
    checkedAt: new Date(),
  });
  await app.pressButton('Restore');
  await expect(app.getText('Active, with no end date')).toBeVisible();
});

test('plans that failed to load can be retried', async ({app}) => {
  await app.setSwitch('billing', 'fail');
  await openPaywall(app);
  await expect(app.getText(/^The App Store is unavailable/)).toBeVisible();
  await app.setSwitch('billing', 'grant');
  await app.pressButton('Try again');
  await expect(app.getButton('Subscribe')).toBeEnabled();
});

test('a build without Billing says so', async ({app}) => {
  await app.setSwitch('billing', 'absent');
  await app.launchApp();
  await openPaywall(app);
  await expect(
    app.getText('Purchases are not available in this build.'),
  ).toBeVisible();
  await expect(app.getButton('Subscribe')).toBeHidden();
});

for (const [mode, daysSinceExpiry, status] of [
  ['fail', 6, /^Active\./],
  ['delay', 6, /^Active\./],
  ['fail', 8, /^Your plan has ended/],
  ['grant', 1, /^Your plan has ended/],
]) {
  test(`on day ${daysSinceExpiry} after expiry, in billing mode "${mode}", the status is ${status}`, async ({
    app,
  }) => {
    await cacheExpiredPlan(app, daysSinceExpiry);
    await app.setSwitch('billing', mode);
    await expectStatus(app, status);
  });
}
