import {
  getRole,
  getText,
  openTab,
  pressButton,
  pressKeys,
  pressLocator,
  pressText,
} from '../../../dev/automation/previewActions.js';
import {
  buildDayTotal,
  buildDuty,
  buildDutyState,
  buildFlight,
  parseTime,
} from '../../../test/fixtures/ftlDuties.js';
import { buildViennaRoster } from '../../../test/fixtures/ftlRoster.js';

const timeZone = 'Europe/Paris';
const NIGHT_SECTORS = [
  ['18:15', '22:25'],
  ['23:20', '03:30+1'],
];
const VIENNA_SETTINGS = { homeBase: 'VIE', knownFromDate: '2025-12-01' };

/** `time` is Paris time on DUTY_DATE. `runSteps` receives helpers that press texts and capture. */
function createScenario(state, time, runSteps) {
  return {
    state: { ...state, settings: { hasCompletedOnboarding: true } },
    async run({ page, capture }) {
      await page.clock.setSystemTime(parseTime(time, timeZone));
      await page.reload();
      await openTab(page, 'FTL');

      async function pressTexts(...texts) {
        for (const text of texts) await pressText(page, text);
      }
      async function captureSheet(text, name) {
        await pressText(page, text);
        await capture(name);
        await pressButton(page, 'Close');
      }
      const scrollTo = (text) => getText(page, text).scrollIntoViewIfNeeded();
      await runSteps({ page, capture, captureSheet, pressTexts, scrollTo });
    },
  };
}

export const firstDuty = createScenario(
  {},
  '16:00',
  async ({ page, capture, captureSheet, pressTexts }) => {
    await capture('duty-role');
    await pressTexts('Flight crew');
    await capture('duty-home-base');
    await pressTexts('Choose an airport or zone');
    await getRole(page, 'textbox', 'Airport code, name or city').fill('paris');
    await capture('duty-home-base-search');
    await pressTexts('ORY');
    await capture('duty-empty');
    await pressTexts('Roster');
    await capture('roster-empty');
    await pressTexts('Duty', 'Enter report time');
    await pressKeys(page, '1715');
    await capture('duty-report');
    await pressButton(page, 'Another date');
    await capture('duty-report-date');
    await pressButton(page, 'Close');
    await pressTexts('Route');
    await getRole(page, 'textbox', 'Airports in order').fill('ORY MMMX CUU');
    await capture('duty-report-route');
    await pressTexts('Done', 'Delay or standby', 'Home/hotel');
    await capture('duty-report-standby');
    await pressLocator(getRole(page, 'radio', 'None'));
    await pressTexts('Done');
    await captureSheet('Acclimatisation', 'duty-report-acclimatisation');
    await pressTexts('Crew', 'Cabin crew');
    await captureSheet('3 pilots', 'duty-report-crew');
    await pressTexts('Done');
    await capture('duty-rest-not-planned');
    await captureSheet(/^Not checked/, 'duty-not-checked');
    await pressTexts('Enter sector times');
    await pressKeys(page, '18151100');
    await capture('duty-sector-out-of-order');
  },
);

export const nightDuty = createScenario(
  buildDutyState(buildDuty({ report: '17:15', timeZone, sectorTimes: NIGHT_SECTORS }), {
    homeBase: timeZone,
  }),
  '21:40',
  async ({ page, capture, captureSheet, pressTexts, scrollTo }) => {
    await capture('duty-active');
    await captureSheet('Latest on-blocks', 'duty-calculation');
    await captureSheet('Extension', 'duty-option-extension');
    await captureSheet('Split duty', 'duty-option-split');
    await captureSheet('Discretion', 'duty-option-discretion');
    await captureSheet('Minimum rest', 'duty-minimum-rest');
    await pressButton(page, 'Sector 2 menu');
    await capture('duty-sector-menu');
    await pressTexts('Delay', '+1:00');
    await scrollTo(/^Today/);
    await capture('duty-discretion-used');
    await page.clock.runFor(10_000);
    await pressTexts('Totals and opening balances');
    await capture('duty-totals');
    await captureSheet('Add a day total', 'duty-day-total');
    await pressTexts('December 2026');
    await pressKeys(page, '7230');
    await capture('duty-opening-balance');
  },
);

export const delayedDuty = createScenario(
  buildDutyState(buildViennaRoster(44, 13), VIENNA_SETTINGS),
  '08:15-1',
  async ({ page, capture, captureSheet, pressTexts, scrollTo }) => {
    await pressButton(page, 'Sector 1 menu');
    await pressTexts('On-blocks now', 'Delay');
    await pressKeys(page, '0955');
    await capture('duty-delay');
    await pressTexts('Done');
    await page.clock.runFor(10_000);
    await scrollTo('Add sector');
    await capture('duty-delayed-sectors');
    await scrollTo('Delete duty');
    await capture('duty-cumulative');
    await scrollTo(/^Today/);
    await capture('duty-delayed');
    await pressTexts('Roster');
    await capture('roster');
    await captureSheet(/^Tuesday’s/, 'roster-finding');
    await pressTexts('Home standby');
    await capture('duty-standby');
  },
);

const LONG_HAUL_DUTIES = [
  buildFlight(0, 'FRA SIN', '20:30', '08:40+1', { augmentation: '3FC' }),
  buildDuty({ day: 3, report: null, route: 'SIN FRA', sectorTimes: [['15:50', '05:10+1']] }),
  buildDuty({ day: 6, label: 'Simulator', end: '14:00' }),
  buildFlight(7, 'FRA MUC', '10:00', '11:00', {
    type: 'positioning',
    sectorTimes: [['10:30', '11:30', { isPositioning: true }]],
  }),
];

export const longHaul = createScenario(
  buildDutyState(LONG_HAUL_DUTIES, {
    homeBase: 'FRA',
    dayTotals: [buildDayTotal(-4, { flightMinutes: 310 })],
  }),
  '12:00-4',
  async ({ page, capture, pressTexts }) => {
    await pressTexts('Roster');
    await capture('roster-long-haul');
    await pressTexts('SIN FRA');
    await capture('duty-report-missing');
    await pressTexts('Enter report time');
    await pressKeys(page, '2220');
    await pressTexts('Done');
    await capture('duty-pilot-count');
    await pressTexts('3 pilots');
    await capture('duty-rest-planned');
  },
);

export const distantReport = createScenario(
  buildDutyState(buildDuty({ report: '12:00', timeZone: 'America/New_York' }), { homeBase: 'CDG' }),
  '17:00',
  ({ capture }) => capture('duty-acclimatisation'),
);

export const receivedDuty = createScenario(
  buildDutyState(
    buildDuty({ report: '17:15', timeZone, sectorTimes: NIGHT_SECTORS, needsConfirmation: true }),
  ),
  '16:00',
  ({ capture }) => capture('duty-confirmation'),
);

export const staleDuty = createScenario(
  buildDutyState(buildDuty({ report: '17:15', timeZone, sectorTimes: NIGHT_SECTORS })),
  '16:00+3',
  ({ capture }) => capture('duty-stale'),
);

export const overdueOnBlocks = createScenario(
  buildDutyState(buildDuty({ report: '17:15', timeZone, sectorTimes: NIGHT_SECTORS }), {
    homeBase: timeZone,
  }),
  '18:15',
  async ({ page, capture }) => {
    await pressButton(page, 'Off-blocks now');
    await page.clock.setSystemTime(parseTime('23:50', timeZone));
    await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
    await getText(page, /^If on blocks now/).waitFor();
    await capture('ftl-overdue-on-blocks');
  },
);
