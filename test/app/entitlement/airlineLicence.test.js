import { screen } from '@testing-library/react-native';
import { FAKE_ACCOUNT } from '../../fakes/airlineServer.js';
import { createFakeServices } from '../../fakes/createFakeServices.js';
import {
  openTab,
  pressText,
  renderAppWithoutData,
  restartApp,
  setAppState,
} from '../../support/renderApp.js';

const isUnlocked = () => screen.queryByText('Paste METAR') !== null;

/** Launches signed in, on a device without billing. */
async function openHoldover(licenceStatus) {
  const services = createFakeServices();
  services.billing.isAvailable = false;
  services.entitlementServer.licenceStatus = licenceStatus;
  const app = await renderAppWithoutData({
    services,
    state: { server: { account: FAKE_ACCOUNT } },
  });
  await openTab('HOT');
  return app;
}

test('the airline’s licence unlocks HOT for signed-in crew', async () => {
  await openHoldover('active');

  expect(isUnlocked()).toBe(true);
});

test('SET names the licence and offers no restore without billing', async () => {
  await openHoldover('active');

  await openTab('SET');

  expect(screen.getByText('Airline licence')).toBeOnTheScreen();
  expect(screen.queryByText('Restore purchase')).toBeNull();
});

test('checking again finds a licence granted since the launch', async () => {
  const { services } = await openHoldover('none');
  services.entitlementServer.licenceStatus = 'active';

  await pressText(/Sample Air has no licence/);

  expect(isUnlocked()).toBe(true);
});

test('the licence keeps HOT unlocked after a restart without a network', async () => {
  const app = await openHoldover('active');
  app.services.airlineServer.errorCode = 'unreachable';
  app.services.entitlementServer.isReachable = false;

  await restartApp(app);
  await openTab('HOT');

  expect(isUnlocked()).toBe(true);
});

test('a revoked licence locks HOT on return to the foreground', async () => {
  const { services } = await openHoldover('active');
  services.entitlementServer.licenceStatus = 'revoked';

  await setAppState('active');

  expect(screen.getByText(/The licence of Sample Air has ended/)).toBeOnTheScreen();
});

test('an expired session asks for a new sign-in', async () => {
  const { services } = await openHoldover('none');
  services.airlineServer.errorCode = 'signInRequired';

  await pressText('Airline licence');

  expect(screen.getByText('Sign in to Sample Air again to check it.')).toBeOnTheScreen();
});
