import {
  getText,
  openTab,
  pressButton,
  pressText,
} from '../../../dev/automation/previewActions.js';
import { DEFAULT_INPUTS } from '../../../domain/holdover/inputs.js';
import { FAKE_ACCOUNT } from '../../../test/fakes/airlineServer.js';
import { FAKE_PURCHASE } from '../../../test/fakes/billing.js';

const state = { settings: { hasCompletedOnboarding: true } };

/** Makes a service's method resolve to `result`, or "reject", or stay "pending". */
async function stubMethod(page, serviceName, methodName, result) {
  await getText(page, 'SET').waitFor();
  await page.evaluate(
    (stub) => {
      window.previewServices[stub.serviceName][stub.methodName] = async () => {
        if (stub.result === 'reject') throw new Error(`${stub.methodName} failed`);
        return stub.result === 'pending' ? new Promise(() => {}) : stub.result;
      };
    },
    { serviceName, methodName, result },
  );
}

async function reopenHoldover(page) {
  await openTab(page, 'EMR');
  await openTab(page, 'HOT');
}

const createUnavailableScenario = (serviceName, captureName) => ({
  state,
  async run({ page, capture }) {
    await getText(page, 'SET').waitFor();
    await page.evaluate((name) => {
      window.previewServices[name].isAvailable = false;
    }, serviceName);
    await openTab(page, 'HOT');
    await capture(captureName);
  },
});

export const offer = {
  state,
  async run({ page, capture }) {
    const results = { loading: 'pending', offline: 'reject', 'payments-off': null };
    for (const [name, result] of Object.entries(results)) {
      await stubMethod(page, 'billing', 'getProduct', result);
      await reopenHoldover(page);
      await capture(`purchase-${name}`);
    }
  },
};

export const payment = {
  state,
  async run({ page, capture }) {
    await openTab(page, 'HOT');
    await capture('purchase-offer');
    await pressButton(page, 'Restore purchase');
    await capture('purchase-nothing-to-restore');
    await stubMethod(page, 'billing', 'syncPurchases', 'reject');
    await pressButton(page, 'Restore purchase');
    await capture('purchase-restore-failed');
    for (const status of ['cancelled', 'failed', 'pending']) {
      await stubMethod(page, 'billing', 'purchaseProduct', { status });
      await pressButton(page, /^Buy for/);
      await capture(`purchase-${status}`);
    }
  },
};

export const verification = {
  state,
  async run({ page, capture }) {
    const stubReply = (reply) => stubMethod(page, 'entitlementServer', 'verifyPurchase', reply);
    await openTab(page, 'HOT');
    for (const status of ['rejected', 'revoked']) {
      await stubReply({ status });
      await pressButton(page, /^Buy for/);
      await capture(`purchase-${status}`);
    }
    await stubReply('reject');
    await pressButton(page, /^Buy for/);
    await capture('purchase-unverified');
    await stubReply('pending');
    await pressButton(page, 'Confirm purchase');
    await capture('purchase-verifying');
  },
};

export const licence = {
  state: { ...state, server: { account: FAKE_ACCOUNT } },
  async run({ page, capture }) {
    await stubMethod(page, 'airlineServer', 'getIdToken', 'token');
    await openTab(page, 'HOT');
    const replies = {
      none: { status: 'none' },
      revoked: { status: 'revoked' },
      offline: 'reject',
      checking: 'pending',
    };
    for (const [name, reply] of Object.entries(replies)) {
      await stubMethod(page, 'entitlementServer', 'getAirlineEntitlement', reply);
      // The app checks the licence on each return to the foreground.
      await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
      await getText(page, 'Airline licence').scrollIntoViewIfNeeded();
      await capture(`purchase-licence-${name}`);
    }
  },
};

export const settings = {
  state,
  async run({ page, capture }) {
    await stubMethod(page, 'billing', 'getLatestPurchase', FAKE_PURCHASE);
    await stubMethod(page, 'entitlementServer', 'verifyPurchase', { id: '1', status: 'active' });
    await openTab(page, 'SET');
    await pressText(page, 'Restore purchase');
    await getText(page, 'Purchase restored').waitFor();
    await getText(page, 'Restore purchase').scrollIntoViewIfNeeded();
    await capture('purchase-settings-restored');
  },
};

export const lockedTimer = {
  state: {
    ...state,
    holdover: {
      inputs: { ...DEFAULT_INPUTS, fluidType: 4, weatherCondition: 'lightFreezingRain', oatC: -3 },
      timer: {
        startAt: Date.parse('2027-01-12T06:42:00Z'),
        holds: [],
        limits: { minMinutes: 15, maxMinutes: 30 },
      },
    },
  },
  async run({ page, capture }) {
    await page.clock.setSystemTime('2027-01-12T06:51:20Z');
    await openTab(page, 'HOT');
    await capture('purchase-locked-timer');
  },
};

export const withoutBilling = createUnavailableScenario('billing', 'purchase-android');

export const withoutServer = createUnavailableScenario('entitlementServer', 'purchase-no-server');
