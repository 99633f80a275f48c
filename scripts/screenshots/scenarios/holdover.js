import {
  getRole,
  getText,
  openTab,
  pressButton,
  pressKeys,
  pressText,
} from '../../../dev/automation/previewActions.js';
import { unlockHoldover } from '../../../dev/automation/unlockHoldover.js';
import { DEFAULT_INPUTS } from '../../../domain/holdover/inputs.js';

const FREEZING_RAIN = { fluidType: 4, weatherCondition: 'lightFreezingRain', oatC: -3 };

const parseUtcTime = (clockTime) => Date.parse(`2027-01-12T${clockTime}Z`);

const createState = (inputs, fields) => ({
  settings: { hasCompletedOnboarding: true },
  holdover: { inputs: { ...DEFAULT_INPUTS, ...inputs }, ...fields },
});

async function setClock(page, clockTime) {
  await page.clock.setFixedTime(parseUtcTime(clockTime));
  // The readouts take the new time at their next tick.
  await page.waitForTimeout(1100);
}

async function openHoldover(page, now = parseUtcTime('06:42:00')) {
  await page.clock.setFixedTime(now);
  await unlockHoldover(page);
  await openTab(page, 'HOT');
}

async function selectWeather(page, title) {
  await pressText(page, 'Weather');
  await pressText(page, title);
}

const scrollToText = (page, text) =>
  getText(page, text).evaluate((element) => element.scrollIntoView({ block: 'center' }));

export const inputs = {
  state: createState({}, { recentFluidIds: ['kilfrost-abc-s-plus'] }),
  async run({ page, capture }) {
    await openHoldover(page);
    await capture('holdover-empty');
    await pressText(page, 'Type IV');
    await pressText(page, 'Fluid');
    await capture('holdover-fluids');
    await page.getByLabel('Search fluids').fill('glycol x');
    await capture('holdover-fluids-no-match');
    await page.getByLabel('Search fluids').fill('launch');
    await pressText(page, 'Safewing MP IV LAUNCH');
    await pressText(page, 'Weather');
    await capture('holdover-weather-no-temperature');
    await pressText(page, 'Enter temperature');
    await pressKeys(page, '-3');
    await capture('holdover-temperature');
    await pressButton(page, 'Done');
    await capture('holdover-weather');
    await pressText(page, 'Snow intensity from visibility');
    await capture('holdover-visibility');
    await getRole(page, 'radio', /^Over 1400 to 1800 m/).click();
    await scrollToText(page, 'Holdover time');
    await capture('holdover-ready');
    await pressText(page, 'Weather');
    await scrollToText(page, 'Ice pellets or small hail');
    await capture('holdover-weather-ice-pellets');
    await pressText(page, 'Light ice pellets with light freezing rain');
    await scrollToText(page, 'Holdover time');
    await capture('holdover-allowance');
  },
};

export const timer = {
  state: createState(FREEZING_RAIN),
  async run({ page, capture }) {
    await openHoldover(page);
    await capture('holdover-timer-ready');
    await pressButton(page, 'Start timer');
    await setClock(page, '06:49:05');
    await page.getByRole('timer').click();
    await setClock(page, '06:51:20');
    await capture('holdover-timer-green');
    await pressButton(page, 'Start 06:42');
    await pressKeys(page, '0700');
    await pressButton(page, 'Set start');
    await capture('holdover-start-refused');
    await pressButton(page, 'Clear');
    await pressKeys(page, '0645');
    await pressButton(page, 'Set start');
    await capture('holdover-start-later');
    for (const label of ['Cancel', 'Close', 'Discard changes']) await pressButton(page, label);
    await setClock(page, '07:01:10');
    await capture('holdover-timer-amber');
    await openTab(page, 'SET');
    await capture('holdover-strip');
    await openTab(page, 'HOT');
    await setClock(page, '07:14:10');
    await capture('holdover-timer-expired');
    await pressButton(page, 'Stop');
    await capture('holdover-stop');
  },
};

export const weatherChange = {
  state: createState({ ...FREEZING_RAIN, weatherCondition: 'veryLightSnow' }),
  async run({ page, capture }) {
    await openHoldover(page);
    await page.evaluate(() => {
      window.previewServices.notificationGateway.permission = 'denied';
    });
    await pressButton(page, 'Start timer');
    await capture('holdover-notifications-refused');
    await selectWeather(page, 'Active frost');
    await scrollToText(page, 'Within holdover');
    await capture('holdover-change-kept');
    await selectWeather(page, 'Heavy snow');
    await scrollToText(page, 'Holdover expired');
    await capture('holdover-change-no-time');
  },
};

export const belowLout = {
  state: createState({
    fluidType: 3,
    fluidId: 'allclear-aeroclear-max',
    weatherCondition: 'lightSnow',
    oatC: -18,
  }),
  async run({ page, capture }) {
    await openHoldover(page);
    await capture('holdover-below-lout');
  },
};

export const noAllowance = {
  state: createState({ fluidType: 4, weatherCondition: '-PL', oatC: -3 }),
  async run({ page, capture }) {
    await openHoldover(page);
    await capture('holdover-no-allowance');
  },
};

export const genericLoutCaution = {
  state: createState({ fluidType: 4, weatherCondition: 'activeFrost', oatC: -24 }),
  async run({ page, capture }) {
    await openHoldover(page);
    await capture('holdover-lout-caution');
    await pressButton(page, 'Start timer');
    await capture('holdover-timer-single-limit');
  },
};

export const canadaOutOfDate = {
  state: createState({ ...FREEZING_RAIN, authority: 'TC', fluidType: 1 }),
  async run({ page, capture }) {
    await openHoldover(page, Date.parse('2027-11-02T06:00:00Z'));
    await capture('holdover-canada-out-of-date');
  },
};

export const sharedWithoutWeather = {
  state: createState(
    { ...FREEZING_RAIN, weatherCondition: null },
    { timer: { startAt: parseUtcTime('06:38:00'), holds: [], limits: null } },
  ),
  async run({ page, capture }) {
    await openHoldover(page);
    await capture('holdover-shared-incomplete');
  },
};
