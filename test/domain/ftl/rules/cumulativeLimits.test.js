import { addMonths, listDatesOfMonth } from '../../../../domain/ftl/calendarDates.js';
import {
  buildDayTotal,
  buildDuty,
  buildFlight,
  evaluateInRoster,
  findMissingCode,
  listViolations,
  parseTime,
} from '../../../fixtures/ftlDuties.js';

// 2:00 of flight time and 2:30 of duty.
const SHORT_FLIGHT = buildFlight(0, 'LHR LHR', '08:00', '10:00');

const getTotalMinutes = (rule, duties, settings) =>
  evaluateInRoster(duties, settings, -1).totals.find((total) => total.rule === rule).totalMinutes;
const buildLoggedFlight = (day, flightMinutes) =>
  buildDayTotal(day, { dutyMinutes: null, flightMinutes });

test.each([
  ['otherStandby', 61],
  ['airportStandby', 241],
  ['reserve', 0],
])('4:01 of %s count as %i minutes of duty', (type, expectedMinutes) => {
  expect(getTotalMinutes('duty7Days', [buildDuty({ type, end: '12:01' })])).toBe(expectedMinutes);
});

test('day totals count toward a duty’s limits', () => {
  const dayTotals = [-1, -2, -3, -4, -6].map((day) => buildDayTotal(day, { dutyMinutes: 691 }));

  expect(listViolations([SHORT_FLIGHT], { dayTotals })).toEqual([['duty7Days']]);
});

test('a later duty on the same day is not counted against an earlier one', () => {
  const dayTotals = [-1, -2, -3, -4, -6].map((day) => buildDayTotal(day, { dutyMinutes: 690 }));
  const duties = [SHORT_FLIGHT, buildDuty({ report: '12:00', end: '12:01' })];

  expect(listViolations(duties, { dayTotals })).toEqual([[], ['duty7Days']]);
});

test('a duty is divided at midnight at home base', () => {
  const duties = [buildDuty({ day: -7, report: '20:00', end: '23:30' }), SHORT_FLIGHT];

  expect(getTotalMinutes('duty7Days', duties, { homeBase: 'CDG' })).toBe(30 + 150);
});

test('a duty that could run past a cumulative limit has that limit at risk', () => {
  const dayTotals = [-1, -2, -3, -4, -5].map((day) => buildDayTotal(day, { dutyMinutes: 660 }));

  expect(evaluateInRoster([buildDuty()], { dayTotals }).limitsAtRisk).toEqual(['duty7Days']);
});

describe('a logbook', () => {
  const nightFlight = buildFlight(-2, 'LHR LHR', '22:00', '06:00+1');

  test.each([
    ['the same time', 480, 480],
    ['a longer time', 490, 490],
    ['a shorter time', 470, 480],
  ])('with %s for a rostered flight across midnight counts it once', (_name, logged, expected) => {
    const dayTotals = [buildLoggedFlight(-2, logged)];

    expect(getTotalMinutes('flight28Days', [nightFlight], { dayTotals })).toBe(expected);
  });

  test('counts a flight once that a day total holds too', () => {
    const dayTotals = [buildLoggedFlight(-2, 300), buildDayTotal(-2, { flightMinutes: 300 })];

    expect(getTotalMinutes('flight28Days', [SHORT_FLIGHT], { dayTotals })).toBe(300 + 120);
  });

  test('leaves the duty limits not checked for a flight without a duty', () => {
    const dayTotals = [buildLoggedFlight(-2, 480)];

    expect(findMissingCode('duty7Days', [SHORT_FLIGHT], { dayTotals })).toBe('dutyTimes');
  });

  test('makes the flight time known up to the roster', () => {
    const logbookPeriods = [{ firstDate: '2025-12-08', lastDate: '2027-01-10' }];
    const settings = { logbookPeriods, knownFromAt: parseTime('00:00-1') };

    expect(findMissingCode('flight12CalendarMonths', [SHORT_FLIGHT], settings)).toBeUndefined();
  });
});

describe('opening balances', () => {
  const knownFromAt = parseTime('00:00');
  const lastDates = Array.from({ length: 11 }, (_, index) =>
    new Date(Date.UTC(2026, index + 2, 0)).toISOString().slice(0, 10),
  );
  const buildBalances = (hours) =>
    [...lastDates, '2027-01-11'].map((lastDate) => ({
      month: lastDate.slice(0, 7),
      lastDate,
      flightMinutes: hours * 60,
    }));

  test('make the 1,000 hours a finding on the first day', () => {
    const settings = { knownFromAt, openingBalances: buildBalances(84) };

    expect(listViolations([SHORT_FLIGHT], settings)).toEqual([['flight12CalendarMonths']]);
  });

  test('are not added on top of the flights that they cover', () => {
    const duties = [buildFlight(-3, 'LHR LHR', '08:00', '12:00'), SHORT_FLIGHT];

    expect(
      getTotalMinutes('flightCalendarYear', duties, { openingBalances: buildBalances(10) }),
    ).toBe(600 + 120);
  });

  test.each([
    ['every month', 0, undefined],
    ['all months but one', 1, 'openingBalances'],
  ])('for %s leave the 12 months missing nothing or them', (_name, firstIndex, expectedCode) => {
    const settings = { knownFromAt, openingBalances: buildBalances(50).slice(firstIndex) };

    expect(findMissingCode('flight12CalendarMonths', [SHORT_FLIGHT], settings)).toBe(expectedCode);
  });
});

test.each([
  ['00:00-6', undefined],
  ['00:01-6', 'earlierDuties'],
])('7 days in a roster known from %s are missing %s', (knownFrom, expectedCode) => {
  expect(findMissingCode('duty7Days', [SHORT_FLIGHT], { knownFromAt: parseTime(knownFrom) })).toBe(
    expectedCode,
  );
});

test('an earlier duty without sector times leaves the limits not checked', () => {
  expect(findMissingCode('flight28Days', [buildDuty({ day: -20 }), SHORT_FLIGHT])).toBe(
    'sectorTimes',
  );
});

test('with every earlier month entered, the 12 months ask only for the confirmation of the roster', () => {
  const openingBalances = Array.from({ length: 12 }, (_, index) => addMonths('2026-01', index)).map(
    (month) => ({
      month,
      lastDate: listDatesOfMonth(month).at(-1),
      flightMinutes: 0,
    }),
  );

  expect(
    findMissingCode('flight12CalendarMonths', [SHORT_FLIGHT], {
      openingBalances,
      knownFromAt: null,
    }),
  ).toBe('earlierDuties');
});
