import {
  getRole,
  openTab,
  pressButton,
  pressKeys,
  pressLocator,
  pressText,
} from '../../../dev/automation/previewActions.js';
import { splitCruise } from '../../../domain/crewRest/splitCruise.js';
import { createSector } from '../../../domain/ftl/dutySchema.js';
import { shiftDuty } from '../../../domain/ftl/reportTimes.js';
import { DAY_MS } from '../../../domain/time/units.js';
import {
  buildRestState,
  createNightDuty,
  createPeriods,
  createRange,
  parseUtc,
} from '../../../test/domain/crewRest/fixtures.js';

const createState = (crewRest, dutyOverrides) => ({
  settings: { hasCompletedOnboarding: true },
  ...buildRestState(createNightDuty(dutyOverrides), crewRest),
});

const createSingaporeFlight = (
  offBlocksAt = parseUtc('23:45', 12),
  onBlocksAt = parseUtc('11:50'),
) => ({
  facilityClass: 1,
  cabinFacilityClass: 1,
  sectors: [{ from: 'LHR', to: 'SIN', offBlocksAt, onBlocksAt, carriesCrewRest: true }],
});

const createSingaporePlan = (crewId, pattern) => ({
  periods: splitCruise(crewId, createRange('00:30', '10:50'), { pattern }),
  pattern,
  cruiseTimer: { isArmed: true },
});

async function openCrewRestAt(page, time, day) {
  await page.clock.setSystemTime(parseUtc(time, day));
  await page.reload();
  await openTab(page, 'FTL');
  await pressButton(page, 'Crew rest');
}

const pressAlarmToggle = (page, crewLabel) =>
  pressLocator(getRole(page, 'switch', `Alarm for ${crewLabel}`).first());

const setGatewayState = (page, gatewayState) =>
  page.evaluate((fields) => {
    Object.assign(window.previewServices.notificationGateway, fields);
  }, gatewayState);

export const planning = {
  state: createState({}),
  async run({ page, capture }) {
    await openCrewRestAt(page, '00:10');
    await capture('crew-rest-empty');
    await pressButton(page, 'Plan crew rest');
    await capture('crew-rest-split');
    await pressButton(page, 'Split the cruise');
    await capture('crew-rest-planned');
    await pressButton(page, 'Arm for 00:30');
    await capture('crew-rest-armed');
    await pressButton(page, /^Captain/);
    await capture('crew-rest-period');
    await pressButton(page, 'Earlier');
    await pressText(page, 'Add period');
    await capture('crew-rest-new-period');
  },
};

export const running = {
  state: createState(
    createSingaporePlan('threePilots', { handoverMinutes: 10 }),
    createSingaporeFlight(),
  ),
  async run({ page, capture }) {
    await openCrewRestAt(page, '06:00');
    await pressAlarmToggle(page, 'First officer');
    await capture('crew-rest-running');
    await openCrewRestAt(page, '11:00');
    await capture('crew-rest-over');
  },
};

export const shortAndLong = {
  state: createState(
    createSingaporePlan('threePilots', { handoverMinutes: 5, isRounded: true }),
    createSingaporeFlight(),
  ),
  async run({ page, capture }) {
    await openCrewRestAt(page, '00:10');
    for (const text of ['Pattern', 'Breaks', 'Short, then long']) await pressText(page, text);
    await capture('crew-rest-pattern');
    await pressButton(page, 'Use this pattern');
    await capture('crew-rest-short-long');
  },
};

export const services = {
  state: createState(
    createSingaporePlan('twoCabinGroups', {
      firstServiceMinutes: 120,
      middleServiceMinutes: 30,
      lastServiceMinutes: 90,
    }),
    { ...createSingaporeFlight(), crewType: 'CC' },
  ),
  async run({ page, capture }) {
    await openCrewRestAt(page, '03:30');
    await capture('crew-rest-services');
    await pressText(page, 'Pattern');
    await capture('crew-rest-services-pattern');
  },
};

export const delayed = {
  state: createState(
    createSingaporePlan('threePilots', { handoverMinutes: 10 }),
    createSingaporeFlight(parseUtc('01:20'), parseUtc('13:25')),
  ),
  async run({ page, capture }) {
    await openCrewRestAt(page, '01:25');
    await capture('crew-rest-delayed');
    await pressButton(page, 'Back');
    await capture('crew-rest-delayed-duty');
  },
};

export const otherPlan = {
  state: {
    ...createState({}, shiftDuty(createNightDuty(), 2 * DAY_MS)),
    crewRest: { unassignedPlan: { periods: createPeriods() } },
  },
  async run({ page, capture }) {
    await openCrewRestAt(page, '00:10');
    await pressButton(page, 'Back');
    for (const text of ['Roster', '1 sector']) await pressText(page, text);
    await pressButton(page, 'Crew rest');
    await capture('crew-rest-other-plan');
  },
};

export const warnings = {
  state: createState({ periods: createPeriods({ captain: { endAt: parseUtc('07:10') } }) }),
  async run({ page, capture }) {
    await openCrewRestAt(page, '02:18');
    await setGatewayState(page, { permission: 'denied' });
    await pressAlarmToggle(page, 'First officer');
    await capture('crew-rest-refused');
    await pressText(page, 'Cancel alarm');
    await setGatewayState(page, { permission: 'granted', capabilities: { hasExactTiming: false } });
    await pressAlarmToggle(page, 'First officer');
    await capture('crew-rest-inexact');
    await pressText(page, 'Cancel alarm');
    await setGatewayState(page, {
      capabilities: { hasExactTiming: true, ringsInSilentMode: false },
    });
    await pressAlarmToggle(page, 'First officer');
    await capture('crew-rest-silent-mode');
    await openTab(page, 'SET');
    await pressText(page, 'Test alarm');
    await capture('crew-rest-test-alarm');
    await pressButton(page, 'End test');
    await capture('crew-rest-settings');
  },
};

export const cabinCrew = {
  state: createState({}, { crewType: 'CC', sectors: ['1', '2'].map((id) => createSector({ id })) }),
  async run({ page, capture }) {
    await openCrewRestAt(page, '00:10');
    await pressButton(page, 'Plan crew rest');
    await pressKeys(page, '01000340');
    await capture('crew-rest-cabin-split');
  },
};

export const twoPilots = {
  state: createState({ periods: createPeriods() }, { augmentation: 'none' }),
  async run({ page, capture }) {
    await openCrewRestAt(page, '00:10');
    await capture('crew-rest-other-crew');
    await pressText(page, 'Clear crew rest');
    await pressButton(page, 'Plan crew rest');
    await pressKeys(page, '02000320');
    await pressButton(page, 'Split the cruise');
    await capture('crew-rest-two-pilots');
  },
};

export const mismatchedDuty = {
  state: createState(
    { periods: createPeriods() },
    {
      reportAt: parseUtc('22:30', 11),
      sectors: [createSector({ id: 'sector', carriesCrewRest: true })],
    },
  ),
  async run({ page, capture }) {
    await openCrewRestAt(page, '00:10', 12);
    await pressAlarmToggle(page, 'Relief pilot');
    await capture('crew-rest-later-day');
  },
};
