import { LAST_DATE } from '../../../../domain/ftl/calendarDates.js';
import {
  buildFlight,
  findMissingCode,
  listViolations,
  parseTime,
} from '../../../fixtures/ftlDuties.js';

const buildDayFlight = (day, fields) => buildFlight(day, 'LHR LHR', '08:00', '10:00', fields);
const createGapSettings = (firstDate, lastDate = firstDate) => ({
  rosterGaps: [{ firstDate, lastDate }],
});

const DUTIES = [buildDayFlight(-4), buildDayFlight(0)];
const GAP_YESTERDAY = createGapSettings('2027-01-11');

test.each(['minimumRest', 'recoveryRest', 'timeZoneRest', 'duty7Days', 'flight12CalendarMonths'])(
  'a gap on the day before leaves %s not checked',
  (rule) => {
    expect(findMissingCode(rule, DUTIES, GAP_YESTERDAY)).toBe('rosterGap');
  },
);

test('a gap on the day before leaves the acclimatisation assumed', () => {
  expect(findMissingCode('acclimatisation', DUTIES, GAP_YESTERDAY)).toBe('acclimatisation');
});

test('a gap within 7 days leaves the extension count not checked', () => {
  const duty = buildFlight(0, 'LHR LHR', '08:00', '21:30', { plannedExtension: true });

  expect(findMissingCode('extensionCount', [duty], GAP_YESTERDAY)).toBe('rosterGap');
});

test('a gap before the counted days changes nothing', () => {
  expect(findMissingCode('duty7Days', DUTIES, createGapSettings('2027-01-05'))).toBeUndefined();
});

test('a gap leaves even the rest between consecutive days not checked', () => {
  expect(
    findMissingCode('minimumRest', [buildDayFlight(-1), buildDayFlight(0)], GAP_YESTERDAY),
  ).toBe('rosterGap');
});

test('after the imported roster, the rest between consecutive days is checked', () => {
  const settings = createGapSettings('2027-01-01', LAST_DATE);

  expect(
    findMissingCode('minimumRest', [buildDayFlight(-1), buildDayFlight(0)], settings),
  ).toBeUndefined();
});

test('a gap hides no finding', () => {
  const duties = [buildFlight(-1, 'LHR LHR', '15:00', '22:00'), buildDayFlight(0)];

  expect(listViolations(duties, GAP_YESTERDAY)[1]).toEqual(['minimumRest']);
});

test('a logbook gives the flight time of a gap', () => {
  const settings = { ...GAP_YESTERDAY, logbookPeriods: GAP_YESTERDAY.rosterGaps };

  expect(findMissingCode('flight28Days', DUTIES, settings)).toBeUndefined();
});

test('two logbooks say nothing of the months between them', () => {
  const logbookPeriods = [
    { firstDate: '2025-12-01', lastDate: '2026-03-31' },
    { firstDate: '2026-09-01', lastDate: '2027-01-11' },
  ];
  const settings = { logbookPeriods, knownFromAt: parseTime('00:00') };

  expect(findMissingCode('flight12CalendarMonths', DUTIES, settings)).toBe('openingBalances');
});
