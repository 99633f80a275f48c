import { createAppStore } from '../../../store/createAppStore.js';
import { selectIsHoldoverUnlocked } from '../../../store/entitlement/entitlementSlice.js';
import { appClosed, appForegrounded } from '../../../store/lifecycleActions.js';
import { signedIn, signedOut } from '../../../store/server/serverSlice.js';
import { FAKE_ACCOUNT } from '../../fakes/airlineServer.js';
import { createFakeServices } from '../../fakes/createFakeServices.js';
import { runWithTimers } from '../../support/runWithTimers.js';
import { seedEntitlement } from '../../support/seedEntitlement.js';

jest.useFakeTimers();

const runListeners = () => jest.advanceTimersByTimeAsync(50);

let store;

afterEach(() => {
  store.dispatch(appClosed());
});

async function signInToLicensedAirline(services = createFakeServices()) {
  services.entitlementServer.licenceStatus = 'active';
  store = await runWithTimers(createAppStore(services));
  await runListeners();
  services.airlineServer.userId = FAKE_ACCOUNT.userId;
  store.dispatch(signedIn({ account: FAKE_ACCOUNT }));
  await runListeners();
  return {
    services,
    dispatch: store.dispatch,
    isUnlocked: () => selectIsHoldoverUnlocked(store.getState()),
  };
}

test('signing in to a licensed airline unlocks HOT', async () => {
  const { isUnlocked } = await signInToLicensedAirline();

  expect(isUnlocked()).toBe(true);
});

test('signing out removes the licence', async () => {
  const { dispatch, isUnlocked } = await signInToLicensedAirline();

  dispatch(signedOut());
  await runListeners();

  expect(isUnlocked()).toBe(false);
});

test('signing out keeps a purchase', async () => {
  const services = createFakeServices();
  await seedEntitlement(services);
  const { dispatch, isUnlocked } = await signInToLicensedAirline(services);

  dispatch(signedOut());
  await runListeners();

  expect(isUnlocked()).toBe(true);
});

test.each(['airlineId', 'projectId'])(
  'an account with another %s does not keep the licence offline',
  async (fieldName) => {
    const { services, dispatch, isUnlocked } = await signInToLicensedAirline();
    services.entitlementServer.isReachable = false;

    dispatch(signedIn({ account: { ...FAKE_ACCOUNT, [fieldName]: 'other' } }));
    await runListeners();

    expect(isUnlocked()).toBe(false);
  },
);

test('a reply that arrives after signing out is ignored', async () => {
  const { dispatch, isUnlocked } = await signInToLicensedAirline();

  dispatch(appForegrounded());
  dispatch(signedOut());
  await runListeners();

  expect(isUnlocked()).toBe(false);
});
