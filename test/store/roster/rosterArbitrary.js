import * as fc from 'fast-check';
import { REST_ROLES } from '../../../domain/crewRest/restCrews.js';
import { LAST_DATE } from '../../../domain/ftl/calendarDates.js';
import { dutySchema } from '../../../domain/ftl/dutySchema.js';
import { HOUR_MS, MINUTE_MS } from '../../../domain/time/units.js';
import { buildDayTotal, parseTime } from '../../fixtures/ftlDuties.js';

const chooseInteger = (min, max) => fc.integer({ min, max });

const textArbitrary = fc.oneof(
  fc.constantFrom(
    '=1+1',
    '+49 69',
    '@SUM(A1)',
    '007',
    '1-2',
    '4 Mar',
    'TRUE',
    '1e3',
    "'quoted",
    ' a;"b",\nc ',
    'Übung ✈',
  ),
  fc.string({ minLength: 1, maxLength: 12 }),
);
const airportArbitrary = fc.constantFrom('FRA', 'JFK', 'SIN', 'XQZ', null);

const sectorArbitrary = fc.record({
  flightNumber: fc.option(textArbitrary),
  from: airportArbitrary,
  to: airportArbitrary,
  blockMinutes: fc.option(chooseInteger(30, 230)),
  isPositioning: fc.boolean(),
  isOffBlocksActual: fc.boolean(),
});

const dutyArbitrary = fc.record({
  type: fc.constantFrom('flight', 'flight', 'ground', 'airportStandby', 'otherStandby', 'reserve'),
  startOffsetMs: fc.oneof(
    chooseInteger(0, 1439).map((minutes) => minutes * MINUTE_MS),
    chooseInteger(0, HOUR_MS),
  ),
  label: fc.option(textArbitrary),
  sectors: fc.array(sectorArbitrary, { minLength: 1, maxLength: 4 }),
  hasReport: fc.boolean(),
  augmentation: fc.constantFrom('none', '3FC'),
  plannedExtension: fc.boolean(),
  postFlightMinutes: chooseInteger(0, 60),
  acclimatisation: fc.constantFrom(null, { type: 'unknown' }),
});

function buildDuty({ startOffsetMs, hasReport, sectors, ...fields }, day) {
  const reportAt = parseTime(`00:00+${day}`) + startOffsetMs;
  const duty = { ...fields, id: `-duty-${day}`, reportAt, savedAt: reportAt + 1 };
  if (fields.type !== 'flight') return dutySchema.cast({ ...duty, endAt: reportAt + 9 * HOUR_MS });

  const [role] = Object.keys(REST_ROLES);
  const period = {
    id: 'rest',
    role,
    crewLabel: fields.label ?? 'Captain',
    startAt: reportAt + 2 * HOUR_MS,
    endAt: reportAt + 4 * HOUR_MS,
    alarmOn: true,
  };
  return dutySchema.cast({
    ...duty,
    reportAt: hasReport ? reportAt : null,
    restPlan: { periods: fields.augmentation === 'none' ? [] : [period] },
    sectors: sectors.map(({ blockMinutes, ...sector }, index) => {
      const offBlocksAt = reportAt + (1 + 4 * index) * HOUR_MS;
      return {
        ...sector,
        id: `sector-${index}`,
        offBlocksAt,
        onBlocksAt: blockMinutes && offBlocksAt + blockMinutes * MINUTE_MS,
      };
    }),
  });
}

/** The `changes` of applyChanges that fill a device with duties, totals and settings. */
export const rosterArbitrary = fc.record({
  duties: fc
    .array(dutyArbitrary, { maxLength: 10 })
    .map((duties) => ({ saved: duties.map(buildDuty) })),
  dayTotals: fc
    .array(
      fc.record({
        dutyMinutes: fc.option(chooseInteger(0, 1600)),
        flightMinutes: chooseInteger(0, 900),
        isNightDuty: fc.boolean(),
      }),
    )
    .map((totals) => ({ saved: totals.map((total, index) => buildDayTotal(-1 - index, total)) })),
  dutySettings: fc.record({
    homeBase: fc.constantFrom('FRA', 'Europe/Lisbon'),
    isHomeBaseConfirmed: fc.constant(true),
    crewType: fc.constantFrom('FC', 'CC'),
    hasFrm: fc.boolean(),
    disruptiveScheduleType: fc.constantFrom('early', 'late'),
    knownFromDate: fc.constant('2026-12-01'),
    rosterGaps: fc.subarray([
      { firstDate: '2027-01-05', lastDate: '2027-01-06' },
      { firstDate: '2027-01-18', lastDate: '2027-01-18' },
      { firstDate: '2027-01-19', lastDate: LAST_DATE },
    ]),
    logbookPeriods: fc.subarray([{ firstDate: '2026-01-01', lastDate: '2026-10-31' }]),
    openingBalances: chooseInteger(0, 12_000).map((flightMinutes) => [
      { month: '2026-11', lastDate: '2026-11-11', flightMinutes },
    ]),
    airportTimeZones: fc.constantFrom({}, { XQZ: 'Asia/Tokyo' }),
  }),
  importSettings: fc.record({
    reportLeadMinutes: fc.option(chooseInteger(0, 120)),
    codeMeanings: fc.subarray([{ code: 'FTGD', type: 'ground', hours: null }]),
    carrierMeanings: fc.subarray([{ carrier: 'XX', isPositioning: true }]),
  }),
});
