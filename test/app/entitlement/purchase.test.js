import { act, screen } from '@testing-library/react-native';
import { DEFAULT_INPUTS } from '../../../domain/holdover/inputs.js';
import { FAKE_PURCHASE } from '../../fakes/billing.js';
import { createFakeServices } from '../../fakes/createFakeServices.js';
import {
  openTab,
  pressButton,
  pressText,
  renderAppWithoutData,
  restartApp,
  setAppState,
} from '../../support/renderApp.js';

const isUnlocked = () => screen.queryByText('Paste METAR') !== null;
const pressBuy = () => pressButton('Buy for €9.99');

async function openHoldover({ billing, entitlementServer, secureStorage, state } = {}) {
  const services = createFakeServices();
  Object.assign(services.billing, billing);
  Object.assign(services.entitlementServer, entitlementServer);
  Object.assign(services.secureStorage, secureStorage);
  const app = await renderAppWithoutData({ services, state });
  await openTab('HOT');
  return app;
}

async function buyHoldover(options) {
  const app = await openHoldover(options);
  await pressBuy();
  return app;
}

async function restartOnHoldover(app) {
  await restartApp(app);
  await openTab('HOT');
}

const rejectStorageCall = () => Promise.reject(new Error('The keychain is unavailable'));

describe('buying', () => {
  test('a verified purchase unlocks HOT and finishes the transaction', async () => {
    const { services } = await buyHoldover();

    expect(isUnlocked()).toBe(true);
    expect(services.billing.finishedTransactionIds).toContain(FAKE_PURCHASE.transactionId);
  });

  test.each([
    ['Waiting for approval', { billing: { purchaseStatus: 'pending' } }],
    ['Purchase cancelled', { billing: { purchaseStatus: 'cancelled' } }],
    ['Purchase not confirmed yet', { entitlementServer: { isReachable: false } }],
    ['Purchase not accepted', { entitlementServer: { purchaseStatus: 'rejected' } }],
  ])('"%s" leaves HOT locked and the transaction unfinished', async (title, options) => {
    const { services } = await buyHoldover(options);

    expect(screen.getByText(title)).toBeOnTheScreen();
    expect(isUnlocked()).toBe(false);
    expect(services.billing.finishedTransactionIds.size).toBe(0);
  });

  test('an App Store error during the payment is reported', async () => {
    const { services } = await openHoldover();
    services.billing.isReachable = false;

    await pressBuy();

    expect(screen.getByText('The purchase did not go through')).toBeOnTheScreen();
  });

  test('a cancellation is no longer shown after leaving the tab', async () => {
    await buyHoldover({ billing: { purchaseStatus: 'cancelled' } });

    await openTab('EMR');
    await openTab('HOT');

    expect(screen.queryByText('Purchase cancelled')).toBeNull();
  });

  test('a pending purchase unlocks HOT when it is approved', async () => {
    const { services } = await buyHoldover({ billing: { purchaseStatus: 'pending' } });

    await act(async () => services.billing.emitPurchase(FAKE_PURCHASE));

    expect(isUnlocked()).toBe(true);
  });

  test.each([
    ['at the next launch', restartOnHoldover],
    ['on return to the foreground', () => setAppState('active')],
    ['on request', () => pressButton('Confirm purchase')],
  ])('a paid but unverified purchase is verified %s', async (_description, retryVerification) => {
    const app = await buyHoldover({ entitlementServer: { isReachable: false } });
    app.services.entitlementServer.isReachable = true;

    await retryVerification(app);

    expect(isUnlocked()).toBe(true);
  });
});

describe('without a price', () => {
  test('"Try again" loads the price once the App Store is reachable', async () => {
    const { services } = await openHoldover({ billing: { isReachable: false } });
    services.billing.isReachable = true;

    await pressButton('Try again');

    expect(screen.getByText('Buy for €9.99')).toBeOnTheScreen();
  });

  test.each([
    ['Purchases are turned off on this device', { billing: { product: null } }],
    ['Not sold on this device', { billing: { isAvailable: false } }],
    ['Not available in this version', { entitlementServer: { isAvailable: false } }],
  ])('"%s" replaces the buy button', async (title, options) => {
    await openHoldover(options);

    expect(screen.getByText(title)).toBeOnTheScreen();
    expect(screen.queryByText(/^Buy for/)).toBeNull();
  });
});

describe('the cached entitlement', () => {
  test('keeps HOT unlocked after a restart without a network', async () => {
    const app = await buyHoldover();
    app.services.entitlementServer.isReachable = false;

    await restartOnHoldover(app);

    expect(isUnlocked()).toBe(true);
  });

  test('is deleted when the server replies "revoked"', async () => {
    const app = await buyHoldover();
    app.services.entitlementServer.purchaseStatus = 'revoked';

    await restartOnHoldover(app);

    expect(screen.getByText('Purchase refunded or withdrawn')).toBeOnTheScreen();
    expect(app.services.secureStorage.items.has('entitlement.purchase')).toBe(false);
  });

  test('is replaced by the server’s reply when it is unreadable', async () => {
    await openHoldover({
      billing: { latestPurchase: FAKE_PURCHASE },
      secureStorage: { getItem: rejectStorageCall },
    });

    expect(isUnlocked()).toBe(true);
  });

  test('must be written before the transaction is finished', async () => {
    const { services } = await buyHoldover({ secureStorage: { setItem: rejectStorageCall } });

    expect(services.billing.finishedTransactionIds.size).toBe(0);
  });
});

test('editing the stored state does not unlock HOT', async () => {
  await openHoldover({
    state: {
      settings: { deviceId: 'device', hotPurchased: true },
      entitlement: { isCacheLoaded: true, entitlements: { purchase: { id: 'edited' } } },
    },
  });

  expect(isUnlocked()).toBe(false);
  expect(screen.getByText('Buy for €9.99')).toBeOnTheScreen();
});

describe('a timer without an entitlement', () => {
  const openRunningTimer = () =>
    openHoldover({
      state: {
        holdover: {
          inputs: {
            ...DEFAULT_INPUTS,
            fluidType: 4,
            weatherCondition: 'lightFreezingRain',
            oatC: -3,
          },
          timer: { startAt: Date.now(), holds: [], limits: { minMinutes: 15, maxMinutes: 30 } },
        },
      },
    });

  test('stays readable without unlocking HOT', async () => {
    await openRunningTimer();

    expect(screen.getByText('15–30 min')).toBeOnTheScreen();
    expect(isUnlocked()).toBe(false);
  });

  test('can be stopped', async () => {
    await openRunningTimer();

    await pressButton('Stop and log');
    await pressButton('Takeoff');

    expect(screen.queryByText('15–30 min')).toBeNull();
  });
});

test('a restart leaves one subscription to the App Store', async () => {
  const { services } = await restartApp(await openHoldover());

  expect(services.billing.listeners.size).toBe(1);
});

describe('restoring', () => {
  test('unlocks HOT with a purchase from another device', async () => {
    await openHoldover({ billing: { restorablePurchase: FAKE_PURCHASE } });

    await pressButton('Restore purchase');

    expect(isUnlocked()).toBe(true);
  });

  test('offers no second payment when it fails for a paid but unverified purchase', async () => {
    const { services } = await buyHoldover({ entitlementServer: { isReachable: false } });
    services.billing.isReachable = false;

    await pressButton('Restore purchase');

    expect(screen.getByText('Confirm purchase')).toBeOnTheScreen();
    expect(screen.queryByText(/^Buy for/)).toBeNull();
  });

  test('tells an owner without a network that the purchase stands', async () => {
    const { services } = await buyHoldover();
    services.billing.isReachable = false;
    services.entitlementServer.isReachable = false;
    await openTab('SET');

    await pressText('Restore purchase');

    expect(screen.getByText(/^Already purchased/)).toBeOnTheScreen();
  });

  test('reports nothing when the sign-in prompt is cancelled', async () => {
    await openHoldover({ billing: { syncStatus: 'cancelled' } });

    await pressButton('Restore purchase');

    expect(screen.queryByText('No purchase to restore')).toBeNull();
  });

  test.each([
    ['Purchase restored', { restorablePurchase: FAKE_PURCHASE }],
    ['No purchase to restore', {}],
    ['Could not restore the purchase', { isReachable: false }],
  ])('from SET reports "%s"', async (message, billing) => {
    await openHoldover({ billing });
    await openTab('SET');

    await pressText('Restore purchase');

    expect(screen.getByText(message)).toBeOnTheScreen();
  });
});
