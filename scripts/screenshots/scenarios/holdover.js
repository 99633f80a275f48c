import {
  getRole,
  getText,
  openTab,
  pressButton,
  pressKeys,
  pressLocator,
  pressText,
} from '../../../dev/automation/previewActions.js';
import { unlockHoldover } from '../../../dev/automation/unlockHoldover.js';
import { DEFAULT_INPUTS } from '../../../domain/holdover/inputs.js';

const FREEZING_RAIN = { fluidType: 4, weatherCondition: 'lightFreezingRain', oatC: -3 };

const SNOW_METAR = 'LOWW 120550Z 32012KT 1200 -SN BR OVC008 M04/M05 Q1009 NOSIG';

const parseUtcTime = (clockTime) => Date.parse(`2027-01-12T${clockTime}Z`);

const createState = (inputs, fields) => ({
  settings: { hasCompletedOnboarding: true },
  holdover: { inputs: { ...DEFAULT_INPUTS, ...inputs }, ...fields },
});

async function setClock(page, clockTime) {
  await page.clock.setFixedTime(parseUtcTime(clockTime));
  // The readouts take the new time as on a return to the foreground.
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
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

async function pasteMetar(page, text) {
  await page.evaluate((clipboardText) => {
    window.previewServices.clipboard.readText = async () => clipboardText;
  }, text);
  await pressText(page, /^Paste (METAR|new)$/);
}

const scrollToText = (page, text) =>
  getText(page, text).evaluate((element) => element.scrollIntoView({ block: 'center' }));

export const inputs = {
  state: createState({}, { recentFluidIds: ['kilfrost-abc-s-plus'] }),
  async run({ page, capture }) {
    await openHoldover(page);
    await capture('holdover-empty');
    await pressButton(page, 'Deicing log');
    await capture('holdover-log-empty');
    await pressButton(page, 'Back to holdover');
    await pressText(page, 'Fluid');
    await pressText(page, 'Type I');
    await capture('holdover-fluid-type-1');
    await pressText(page, 'Type III');
    await capture('holdover-fluid-type-3');
    await pressText(page, 'Type IV');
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
    await pressLocator(getRole(page, 'radio', /^Over 1,400 to 1,800 m/));
    await scrollToText(page, 'Holdover time');
    await capture('holdover-ready');
    await pressText(page, 'Weather');
    await scrollToText(page, 'Ice pellets or small hail');
    await capture('holdover-weather-ice-pellets');
    await pressText(page, 'Light ice pellets with light freezing rain');
    await scrollToText(page, 'Start timer');
    await capture('holdover-allowance');
    await pressButton(page, 'Start timer');
    await capture('holdover-allowance-timer');
    await setClock(page, '07:30:00');
    await capture('holdover-allowance-expired');
  },
};

export const timer = {
  state: createState(FREEZING_RAIN),
  async run({ page, capture }) {
    await openHoldover(page);
    await capture('holdover-timer-ready');
    await pressButton(page, 'Start timer');
    await setClock(page, '06:49:05');
    await pressLocator(page.getByRole('timer'));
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
    await pressText(page, 'Dismiss');
    await pressText(page, 'Log takeoff or new treatment');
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

export const undo = {
  state: createState(FREEZING_RAIN),
  async run({ page, capture }) {
    await openHoldover(page);
    await pressButton(page, 'Start timer');
    await selectWeather(page, 'Heavy snow');
    await pressText(page, 'Undo');
    await capture('holdover-undo');
    await pressButton(page, 'Undo change');
    await pressLocator(page.getByRole('timer'));
    await pressText(page, 'Hold 1');
    await capture('holdover-holds');
  },
};

export const metar = {
  state: createState({ fluidType: 4 }),
  async run({ page, capture }) {
    await openHoldover(page, parseUtcTime('06:02:00'));
    await pasteMetar(page, SNOW_METAR);
    await capture('holdover-metar-confirm');
    await pressButton(page, 'Use this METAR');
    await pressText(page, 'Planned takeoff');
    await pressKeys(page, '0624');
    await capture('holdover-planned-takeoff');
    await pressButton(page, 'Set takeoff');
    await capture('holdover-metar-ready');
    await pressButton(page, 'Start timer');
    await setClock(page, '06:09:20');
    await capture('holdover-metar-running');
    await pressLocator(page.getByRole('timer'));
    await pasteMetar(page, 'SPECI LOWW 120607Z 32012KT 1200 -SN FZFG VV002 M05/M05 Q1009');
    await capture('holdover-metar-change');
    await pressButton(page, 'Use this METAR');
    await pressButton(page, 'Stop and log');
    await pressButton(page, 'Takeoff');
    await pressButton(page, 'Deicing log');
    await capture('holdover-log');
    await pressText(page, '12 Jan 2027 06:02 UTC');
    await capture('holdover-log-entry');
  },
};

export const metarProblems = {
  state: createState({ fluidType: 4 }),
  async run({ page, capture }) {
    await openHoldover(page, parseUtcTime('06:02:00'));
    const textsByName = {
      empty: '',
      taf: 'TAF LOWW 120530Z 1206/1312 32012KT 3000 -SN BKN010',
      old: SNOW_METAR.replace('0550Z', '0250Z'),
      'no-guidance': SNOW_METAR.replace('-SN BR', '-FZDZ FZFG'),
      stations: `${SNOW_METAR}\nCYYZ 120600Z 05016KT 1 1/2SM -SN OVC008 M02/M03 A2982 RMK SF8`,
    };
    for (const [name, text] of Object.entries(textsByName)) {
      await pasteMetar(page, text);
      await capture(`holdover-metar-${name}`);
      await pressButton(page, 'Close');
    }
    await pasteMetar(page, textsByName.old);
    await pressText(page, 'Checked, still the same');
    await capture('holdover-metar-old-checked');
  },
};

export const implausibleTemperature = {
  state: createState({ fluidType: 4, weatherCondition: 'freezingFog', oatC: 14 }),
  async run({ page, capture }) {
    await openHoldover(page);
    await capture('holdover-implausible');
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
