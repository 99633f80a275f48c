import {
  getRole,
  openTab,
  pressButton,
  pressKeys,
  pressText,
} from '../../../dev/automation/previewActions.js';
import { createSector } from '../../../domain/ftl/dutySchema.js';
import {
  buildRestState,
  createNightDuty,
  createPeriods,
  parseUtc,
} from '../../../test/domain/crewRest/fixtures.js';

const createState = (crewRest, dutyOverrides) => ({
  settings: { hasCompletedOnboarding: true },
  ...buildRestState(createNightDuty(dutyOverrides), crewRest),
});

async function openCrewRestAt(page, time, day) {
  await page.clock.setSystemTime(parseUtc(time, day));
  await page.reload();
  await openTab(page, 'FTL');
  await pressButton(page, 'Crew rest');
}

const pressAlarmToggle = (page, crewLabel) =>
  getRole(page, 'switch', `Alarm for ${crewLabel}`).click();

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
    await pressText(page, 'Captain');
    await capture('crew-rest-period');
  },
};

export const running = {
  state: createState({ periods: createPeriods(), cruiseTimer: { isArmed: true } }),
  async run({ page, capture }) {
    await openCrewRestAt(page, '02:18');
    await pressAlarmToggle(page, 'Relief pilot');
    await capture('crew-rest-running');
    await openCrewRestAt(page, '08:10');
    await capture('crew-rest-over');
  },
};

export const warnings = {
  state: createState({ periods: createPeriods({ captain: { endAt: parseUtc('07:10') } }) }),
  async run({ page, capture }) {
    await openCrewRestAt(page, '02:18');
    await setGatewayState(page, { permission: 'denied' });
    await pressAlarmToggle(page, 'First officer');
    await capture('crew-rest-refused');
    await setGatewayState(page, { permission: 'granted', capabilities: { hasExactTiming: false } });
    await pressAlarmToggle(page, 'First officer');
    await capture('crew-rest-inexact');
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
    await pressButton(page, 'Clear crew rest');
    await pressButton(page, 'Clear');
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
