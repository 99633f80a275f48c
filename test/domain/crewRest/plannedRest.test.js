import { buildPlan } from '../../../domain/crewRest/cruiseTimes.js';
import {
  calculatePlannedRestMinutes,
  findPeriodFailure,
} from '../../../domain/crewRest/plannedRest.js';
import { splitCruise } from '../../../domain/crewRest/splitCruise.js';
import { createSector } from '../../../domain/ftl/dutySchema.js';
import { evaluateInRoster } from '../../fixtures/ftlDuties.js';
import { createNightDuty, createPeriods, createRange, parseUtc } from './fixtures.js';

const NOT_PLANNED = {
  landingPilotRestMinutes: null,
  reliefPilotRestMinutes: null,
  cabinRestMinutes: null,
};

const calculateRest = (periods, dutyOverrides) =>
  calculatePlannedRestMinutes(buildPlan({ periods }, createNightDuty(dutyOverrides)));

const createUntimedSectors = (overrides) => ({
  sectors: [createSector({ id: 'sector', carriesCrewRest: true, ...overrides })],
});

test('returns null for every category without periods', () => {
  expect(calculateRest([])).toEqual(NOT_PLANNED);
});

test('returns null for every category when the periods are for another crew', () => {
  expect(calculateRest(createPeriods(), { augmentation: '4FC' })).toEqual(NOT_PLANNED);
});

test('does not count the controlled rest of two pilots', () => {
  const periods = splitCruise('twoPilots', createRange('01:00', '06:00'));
  expect(calculateRest(periods, { augmentation: 'none' })).toEqual(NOT_PLANNED);
});

test('returns the rest of the less rested landing pilot', () => {
  expect(calculateRest(createPeriods({ captain: { endAt: parseUtc('07:15') } }))).toEqual({
    landingPilotRestMinutes: 105,
    reliefPilotRestMinutes: 150,
    cabinRestMinutes: null,
  });
});

test('reads the role and ignores the label', () => {
  const captain = { crewLabel: 'Relief pilot', endAt: parseUtc('07:00') };
  expect(calculateRest(createPeriods({ captain })).landingPilotRestMinutes).toBe(90);
});

test('returns 0 when a landing pilot has no period', () => {
  expect(calculateRest(createPeriods().slice(0, 2)).landingPilotRestMinutes).toBe(0);
});

test('counts a period that ends after on-blocks up to the descent', () => {
  const periods = createPeriods({ captain: createRange('07:00', '09:01') });
  expect(calculateRest(periods).landingPilotRestMinutes).toBe(90);
});

describe('with off-blocks 50 minutes into a first period of 3:20', () => {
  const periods = splitCruise('threePilots', createRange('00:30', '10:30'));
  const sectors = [
    { offBlocksAt: parseUtc('01:20'), onBlocksAt: parseUtc('13:05'), carriesCrewRest: true },
  ];

  test('the part after the climb counts', () => {
    expect(calculateRest(periods, { sectors }).reliefPilotRestMinutes).toBe(105);
  });

  test('the duty needs no discretion', () => {
    const duty = createNightDuty({ sectors, restPlan: { periods } });
    expect(evaluateInRoster([duty])).toMatchObject({ marginMinutes: 25, violations: [] });
  });
});

test('a short break beside a sufficient one is no failure', () => {
  const pattern = { breaks: 'shortLong', shortBreakMinutes: 30 };
  const periods = splitCruise('threePilots', createRange('00:30', '08:00'), { pattern });
  expect(findPeriodFailure(periods[0], buildPlan({ periods }, createNightDuty()))).toBeNull();
});

test('does not count periods that leave one pilot on the flight deck', () => {
  const periods = createPeriods({ reliefPilot: { endAt: parseUtc('03:01') } });
  expect(calculateRest(periods)).toMatchObject({
    landingPilotRestMinutes: 0,
    reliefPilotRestMinutes: 0,
  });
});

test('does not add two periods of one role', () => {
  const periods = createPeriods({ reliefPilot: createRange('00:30', '01:30') });
  periods.push({ ...periods[0], id: 'second', ...createRange('01:40', '03:00') });
  expect(calculateRest(periods).reliefPilotRestMinutes).toBe(80);
});

test('counts typed periods when the sector has no times', () => {
  expect(calculateRest(createPeriods(), createUntimedSectors()).landingPilotRestMinutes).toBe(150);
});

test('does not count a period that starts before the report', () => {
  const periods = createPeriods({ reliefPilot: { startAt: parseUtc('22:00', 12) } });
  expect(calculateRest(periods, createUntimedSectors()).reliefPilotRestMinutes).toBe(0);
});

test('does not count a period that starts before a delayed report', () => {
  const overrides = { ...createUntimedSectors(), delay: { delayedReportAt: parseUtc('01:00') } };
  expect(calculateRest(createPeriods(), overrides).reliefPilotRestMinutes).toBe(0);
});

test('does not count periods after the report has moved to the previous day', () => {
  const overrides = { ...createUntimedSectors(), reportAt: parseUtc('22:30', 11) };
  expect(calculateRest(createPeriods(), overrides).reliefPilotRestMinutes).toBe(0);
});

describe('on a sector without times', () => {
  const [restSector] = createUntimedSectors().sectors;

  test('does not count a period that starts before the previous on-blocks', () => {
    const sectors = [createSector({ id: 'previous', onBlocksAt: parseUtc('01:00') }), restSector];
    expect(calculateRest(createPeriods(), { sectors }).reliefPilotRestMinutes).toBe(0);
  });

  test('does not count a period that ends after the next off-blocks', () => {
    const sectors = [restSector, createSector({ id: 'next', offBlocksAt: parseUtc('07:00') })];
    expect(calculateRest(createPeriods(), { sectors }).landingPilotRestMinutes).toBe(0);
  });
});

test.each([{ isPositioning: true }, { carriesCrewRest: false }])(
  'counts no rest on a sector with %j',
  (overrides) => {
    expect(
      calculateRest(createPeriods(), createUntimedSectors(overrides)).landingPilotRestMinutes,
    ).toBe(0);
  },
);

test('returns the rest of the least rested cabin group', () => {
  const periods = splitCruise('threeCabinGroups', createRange('01:00', '05:35'));
  expect(calculateRest(periods, { crewType: 'CC' })).toEqual({
    ...NOT_PLANNED,
    cabinRestMinutes: 91,
  });
});
