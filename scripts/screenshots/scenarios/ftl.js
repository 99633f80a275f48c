import {
  getText,
  openTab,
  pressButton,
  pressKeys,
  pressText,
} from '../../../dev/automation/previewActions.js';
import {
  buildDuty,
  buildDutyState,
  buildRecord,
  parseTime,
} from '../../../test/fixtures/ftlDuties.js';

const OFFSET_MINUTES = 60;
const NIGHT_SECTORS = [
  ['18:15', '22:25'],
  ['23:20', '03:30+1'],
];

const parseLocalTime = (text) => parseTime(text, OFFSET_MINUTES);
const scrollTo = (page, text) => getText(page, text).scrollIntoViewIfNeeded();

/** Three years of five duties a week. */
const buildHistory = (dutyMinutes) =>
  Array.from({ length: 780 }, (_, index) =>
    buildRecord(1 + index + 2 * Math.floor(index / 5), {
      dutyMinutes: index < 5 ? dutyMinutes : 380 + ((index * 35) % 150),
      flightMinutes: 130 + ((index * 25) % 100),
      hasExtension: index === 2,
    }),
  );

function createScenario({ dutyFields, sliceFields, periods = [], time = '21:40' }, runSteps) {
  const duty = dutyFields
    ? buildDuty({ report: '17:15', localOffsetMinutes: OFFSET_MINUTES, ...dutyFields })
    : null;
  return {
    state: {
      ...buildDutyState(duty, { homeBaseTimeZone: 'Europe/Paris', ...sliceFields }),
      crewRest: { periods },
      settings: { hasCompletedOnboarding: true },
    },
    async run({ page, capture }) {
      await page.clock.setSystemTime(parseLocalTime(time));
      await openTab(page, 'FTL');
      async function captureSheet(text, name) {
        await pressText(page, text);
        await capture(name);
        await pressButton(page, 'Close');
      }
      await runSteps({ page, capture, captureSheet });
    },
  };
}

export const firstDuty = createScenario(
  { sliceFields: { isHomeBaseConfirmed: false }, time: '16:00' },
  async ({ page, capture, captureSheet }) => {
    await capture('duty-empty');
    await pressButton(page, 'Enter report time');
    await pressKeys(page, '2460');
    await capture('duty-report-refused');
    await pressButton(page, 'Clear');
    await pressKeys(page, '1715');
    await capture('duty-report');
    await pressText(page, 'Delay or standby');
    await pressText(page, 'Home/hotel');
    await capture('duty-report-standby');
    await page.getByRole('radio', { name: 'None' }).click();
    await pressButton(page, 'Done');
    await pressText(page, 'Crew');
    await pressText(page, 'Cabin crew');
    await captureSheet('3 pilots', 'duty-report-crew');
    await pressButton(page, 'Done');
    await capture('duty-rest-not-planned');
    await pressText(page, 'Enter sector times');
    await pressKeys(page, '18151800');
    await capture('duty-sector-out-of-order');
  },
);

export const activeDuty = createScenario(
  { dutyFields: { sectorTimes: NIGHT_SECTORS }, sliceFields: { history: buildHistory(450) } },
  async ({ page, capture, captureSheet }) => {
    await capture('duty-active');
    await captureSheet('Latest on-blocks', 'duty-calculation');
    await captureSheet('Extension', 'duty-option-extension');
    await captureSheet('Split duty', 'duty-option-split');
    await captureSheet('Discretion', 'duty-option-discretion');
    await pressButton(page, 'Sector 1 menu');
    await capture('duty-sector-menu');
    await pressButton(page, 'Close');
    await pressButton(page, /^Sector 1 on-blocks/);
    await capture('duty-sector-times');
    await pressKeys(page, '2340');
    await capture('duty-sector-overlap');
    await pressButton(page, 'Move 1:15 later');
    await pressButton(page, 'Done');
    await scrollTo(page, /^Today/);
    await capture('duty-over-limit');
    await captureSheet('Minimum rest', 'duty-minimum-rest');
    await captureSheet('Close duty', 'duty-close');
    await scrollTo(page, 'Duty history');
    await capture('duty-cumulative');
    await pressText(page, 'Duty history');
    await capture('duty-history');
    await captureSheet('Mon 11 Jan 2027', 'duty-history-day');
  },
);

export const augmentedDuty = createScenario(
  {
    dutyFields: {
      augmentation: '4FC',
      facilityClass: 1,
      sectorTimes: [
        ['17:45', '18:50', { isPositioning: true }],
        ['20:20', '08:40+1', { carriesCrewRest: true }],
      ],
    },
    periods: [
      ['reliefCrew', '21:00', '02:00+1'],
      ['landingCrew', '02:00+1', '07:40+1'],
    ].map(([role, start, end]) => ({
      id: role,
      role,
      crewLabel: role,
      startAt: parseLocalTime(start),
      endAt: parseLocalTime(end),
      alarmOn: false,
    })),
  },
  ({ capture }) => capture('duty-augmented'),
);

export const cumulativeBreach = createScenario(
  {
    dutyFields: {
      report: '09:30',
      sectorTimes: Array.from({ length: 8 }, (_, index) => [
        `${10 + index}:00`,
        `${10 + index}:35`,
      ]),
    },
    sliceFields: { history: buildHistory(660) },
    time: '17:50',
  },
  ({ capture }) => capture('duty-breach'),
);

export const shortRest = createScenario(
  {
    dutyFields: { sectorTimes: NIGHT_SECTORS, restLocation: 'away' },
    sliceFields: {
      history: [
        buildRecord(0, {
          rest: {
            startAt: parseLocalTime('08:00'),
            earliestReportAt: parseLocalTime('20:00'),
            offsetMinutes: OFFSET_MINUTES,
          },
        }),
      ],
    },
  },
  async ({ capture, captureSheet }) => {
    await capture('duty-short-rest');
    await captureSheet('Minimum rest', 'duty-minimum-rest-away');
  },
);

export const positioningOnly = createScenario(
  {
    dutyFields: { sectorTimes: [['18:15', '22:25', { isPositioning: true }]] },
    sliceFields: { history: buildHistory(660) },
  },
  ({ capture }) => capture('duty-positioning-only'),
);

export const distantZone = createScenario(
  { dutyFields: { localOffsetMinutes: -300 } },
  ({ capture }) => capture('duty-acclimatisation'),
);

export const receivedDuty = createScenario(
  { dutyFields: { sectorTimes: NIGHT_SECTORS, needsConfirmation: true } },
  async ({ page, capture }) => {
    await pressText(page, 'Report time');
    await capture('duty-received');
  },
);

export const staleDuty = createScenario(
  { dutyFields: { sectorTimes: Array(11).fill([]) }, time: '09:00+2' },
  async ({ page, capture }) => {
    await capture('duty-stale-without-limit');
    await pressText(page, 'Duty history');
    await capture('duty-history-empty');
    await openTab(page, 'SET');
    await scrollTo(page, 'Operator has FRM');
    await capture('duty-settings');
  },
);
