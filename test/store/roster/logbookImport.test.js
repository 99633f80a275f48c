import { parseDayIndex } from '../../../domain/ftl/calendarDates.js';
import { listCumulativeTotals } from '../../../domain/ftl/rules/cumulativeLimits.js';
import { selectRoster } from '../../../store/ftl/rosterSelectors.js';
import { catchFailure } from '../../domain/roster/readEvents.js';
import { DUTY_DATE } from '../../fixtures/ftlDuties.js';
import { buildEvent } from '../../fixtures/rosterFiles.js';
import { createRosterStore, importIntoNewStore, PILOT_SETTINGS } from './rosterStore.js';

const LOGBOOK =
  'Date,TotalTime,Crew\n2026-12-01,3.0,\n2027-01-10,2.0,Captain Example\n2027-01-12,1.0,';
const OPTIONS = { time: '22:00' };

const getTotal = (store, rule) =>
  listCumulativeTotals(
    selectRoster(store.getState(), '2027-01').ledger,
    parseDayIndex(DUTY_DATE),
  ).find((total) => total.rule === rule);

test('a logbook checks the flight time of the days that it spans', () => {
  expect(getTotal(importIntoNewStore(LOGBOOK, OPTIONS), 'flight28Days')).toMatchObject({
    totalMinutes: 180,
    missing: null,
  });
});

test.each(['duty7Days', 'flight12CalendarMonths'])(
  'six weeks of logbook leave %s not checked',
  (rule) => {
    expect(getTotal(importIntoNewStore(LOGBOOK, OPTIONS), rule).missing).not.toBeNull();
  },
);

test('a planned flight does not confirm the days before it', () => {
  expect(
    getTotal(importIntoNewStore(LOGBOOK, { time: '12:00-20' }), 'flight28Days').missing,
  ).not.toBeNull();
});

test('importing twice adds nothing', () => {
  expect(
    importIntoNewStore(LOGBOOK, OPTIONS).reviewFile(LOGBOOK, OPTIONS).changes.dayTotals.saved,
  ).toEqual([]);
});

test('a corrected flight replaces its day', () => {
  const store = importIntoNewStore(LOGBOOK, OPTIONS);

  store.importFile(LOGBOOK.replace('2.0', '2.5'), OPTIONS);

  expect(getTotal(store, 'flight28Days').totalMinutes).toBe(210);
});

describe('a flight whose date was corrected', () => {
  const CORRECTED_LOGBOOK = LOGBOOK.replace('2027-01-10', '2027-01-09');

  test('is listed under its former date', () => {
    const review = importIntoNewStore(LOGBOOK, OPTIONS).reviewFile(CORRECTED_LOGBOOK, OPTIONS);

    expect(review.absentTotals.map(({ date }) => date)).toEqual(['2027-01-10']);
  });

  test.each([
    [false, 300],
    [true, 180],
  ])('with removesAbsentTotals %s gives %i minutes', (removesAbsentTotals, expectedMinutes) => {
    const store = importIntoNewStore(LOGBOOK, OPTIONS);

    store.importFile(CORRECTED_LOGBOOK, { ...OPTIONS, removesAbsentTotals });

    expect(getTotal(store, 'flight28Days').totalMinutes).toBe(expectedMinutes);
  });
});

test('a flight in both roster and logbook counts once', () => {
  const store = importIntoNewStore(LOGBOOK, OPTIONS);

  store.importFile([buildEvent('LH 9101: FRA-OSL', '22:30-2', '00:30-1')], OPTIONS);

  expect(getTotal(store, 'flight28Days').totalMinutes).toBe(180);
});

test('an opening balance is not added to the flights that it covers', () => {
  const openingBalances = [{ month: '2026-12', lastDate: '2026-12-31', flightMinutes: 600 }];
  const store = createRosterStore({ ...PILOT_SETTINGS, openingBalances });

  store.importFile(LOGBOOK, OPTIONS);

  expect(getTotal(store, 'flight12CalendarMonths').totalMinutes).toBe(600 + 180);
});

test.each([
  ['PILOTLOG', 'PILOTLOG_DATE,TIME_TOTAL\n11/10/2026,90'],
  ['AIMS', 'Date,FltTime\n11/10/26,01:30'],
])('the date order of %s is asked, since a spreadsheet can have swapped it', (_name, text) => {
  expect(catchFailure(() => createRosterStore().reviewFile(text)).code).toBe('dateOrderAmbiguous');
});

test('no name in a logbook is stored', () => {
  expect(JSON.stringify(importIntoNewStore(LOGBOOK, OPTIONS).getState())).not.toContain('Example');
});
