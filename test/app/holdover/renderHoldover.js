import { FREEZING_RAIN_INPUTS } from '../../domain/holdover/fixtures.js';
import { createFakeServices } from '../../fakes/createFakeServices.js';
import {
  openTab,
  pressButton,
  pressKeys,
  pressText,
  renderAppWithoutData,
  setAppState,
} from '../../support/renderApp.js';
import { seedEntitlement } from '../../support/seedEntitlement.js';

/** Launches the app on HOT with FREEZING_RAIN_INPUTS and `overrides` entered. */
export async function renderHoldover(overrides, { isTablet } = {}) {
  const services = createFakeServices();
  await seedEntitlement(services);
  const holdover = { inputs: { ...FREEZING_RAIN_INPUTS, ...overrides } };
  const app = await renderAppWithoutData({ services, state: { holdover }, isTablet });
  await openTab('HOT');
  return app;
}

/** Starts a timer of 15–30 min at 06:00 UTC, unless `overrides` gives another time. */
export async function renderRunningTimer(overrides) {
  const app = await renderHoldover(overrides);
  await pressButton('Start timer');
  return app;
}

/** Returns to the foreground at `clockTime` UTC, without running each tick in between. */
export async function resumeAppAt(clockTime) {
  jest.setSystemTime(new Date(`2027-01-12T${clockTime}Z`));
  await setAppState('active');
}

export async function selectWeather(title) {
  await pressText('Weather');
  await pressText(title);
}

export async function enterTemperature(keys) {
  await pressText('Temperature');
  await pressButton('Clear');
  await pressKeys(keys);
  await pressButton('Done');
}
