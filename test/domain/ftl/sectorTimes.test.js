import * as fc from 'fast-check';
import {
  findReportConflict,
  findReportError,
  shiftReportByDays,
} from '../../../domain/ftl/reportTimes.js';
import {
  clearSectorTimes,
  enterSectorTime,
  listSectorTimes,
  shiftSectorTimes,
} from '../../../domain/ftl/sectorTimes.js';
import { parseClockDigits } from '../../../domain/time/clockTime.js';
import { addMinutes } from '../../../domain/time/intervals.js';
import { buildDuty, parseTime } from '../../fixtures/ftlDuties.js';

const TWO_SECTORS = [
  ['09:00', '10:30'],
  ['11:10', '12:40'],
];

const enterDigits = (duty, timeIndex, digits) =>
  enterSectorTime(duty, { timeIndex, minuteOfDay: parseClockDigits(digits), offsetMinutes: 0 });
const parseTimes = (texts) => texts.map((text) => parseTime(text));

test('a first sector 00:30–02:00 after a report at 23:30 flies on the next day', () => {
  const duty = buildDuty({ report: '23:30', sectorTimes: [[]] });

  const { sectors } = enterDigits(
    { ...duty, sectors: enterDigits(duty, 0, '0030').sectors },
    1,
    '0200',
  );

  expect(listSectorTimes(sectors)).toEqual(parseTimes(['00:30+1', '02:00+1']));
});

test('a delay into the next sector moves it by the delay on the same day', () => {
  const { sectors, conflict } = enterDigits(buildDuty({ sectorTimes: TWO_SECTORS }), 1, '1130');

  expect(listSectorTimes(shiftSectorTimes(sectors, conflict))).toEqual(
    parseTimes(['09:00', '11:30', '12:10', '13:40']),
  );
});

test('a delay within the turnaround is no conflict', () => {
  expect(enterDigits(buildDuty({ sectorTimes: TWO_SECTORS }), 1, '1100').conflict).toBeNull();
});

test('a time shortly before the previous one is refused instead of dated a day later', () => {
  expect(enterDigits(buildDuty({ sectorTimes: TWO_SECTORS }), 2, '1020')).toBeNull();
});

test.each([
  ['07:00', null],
  ['09:30', { firstTimeIndex: 0, shiftMs: 90 * 60_000 }],
  ['08:00-1', { firstTimeIndex: 0, shiftMs: -1440 * 60_000 }],
])('moving the report from 08:00 to %s gives the conflict %j', (report, expectedConflict) => {
  const duty = buildDuty({ sectorTimes: TWO_SECTORS });
  expect(findReportConflict(duty, { ...duty, reportAt: parseTime(report) })).toEqual(
    expectedConflict,
  );
});

test.each([
  [
    'a delayed report before the original',
    { delay: { delayedReportAt: parseTime('07:00') } },
    /delayed report/,
  ],
  [
    'a second delay without its notification',
    { delay: { delayedReportAt: parseTime('09:00'), finalReportAt: parseTime('10:00') } },
    /second delay/,
  ],
  [
    'a second delayed report before the first',
    {
      delay: {
        delayedReportAt: parseTime('12:00'),
        secondNotificationAt: parseTime('09:00'),
        finalReportAt: parseTime('09:30'),
      },
    },
    /after the first/,
  ],
  ['a standby without a start', { standby: { type: 'airport', startAt: null } }, /standby started/],
  [
    'a standby after the report',
    { standby: { type: 'airport', startAt: parseTime('09:00') } },
    /before the report/,
  ],
  [
    'a delayed report on airport standby',
    {
      standby: { type: 'airport', startAt: parseTime('07:00') },
      delay: { delayedReportAt: parseTime('11:00') },
    },
    /airport standby/,
  ],
  [
    'a call before the standby',
    { standby: { type: 'other', startAt: parseTime('05:00'), contactAt: parseTime('04:00') } },
    /The call/,
  ],
])('refuses %s', (_input, fields, expectedMessage) => {
  expect(findReportError(buildDuty(fields))).toMatch(expectedMessage);
});

test('changing the report day clears the elapsed time of the acclimatisation answer', () => {
  const acclimatisation = { type: 'otherZone', acclimatisedOffsetMinutes: 300, elapsedMinutes: 0 };

  expect(
    shiftReportByDays(buildDuty({ acclimatisation }), 1).acclimatisation.elapsedMinutes,
  ).toBeNull();
});

test('sector times never run backwards after any sequence of edits', () => {
  const editArbitrary = fc.record({
    reportShiftMinutes: fc.oneof(fc.constant(null), fc.integer({ min: -2880, max: 2880 })),
    timeIndex: fc.nat(7),
    minuteOfDay: fc.nat(1439),
    offsetMinutes: fc.constantFrom(0, 345, -480),
    resolveConflict: fc.constantFrom(shiftSectorTimes, clearSectorTimes),
  });

  function applyEdit(duty, { reportShiftMinutes, resolveConflict, ...entry }) {
    const editedDuty = { ...duty, reportAt: addMinutes(duty.reportAt, reportShiftMinutes ?? 0) };
    const { sectors = duty.sectors, conflict } =
      reportShiftMinutes === null
        ? (enterSectorTime(duty, entry) ?? {})
        : { conflict: findReportConflict(duty, editedDuty) };
    return { ...editedDuty, sectors: conflict ? resolveConflict(sectors, conflict) : sectors };
  }

  fc.assert(
    fc.property(fc.array(editArbitrary, { maxLength: 30, size: 'max' }), (edits) => {
      const duty = edits.reduce(applyEdit, buildDuty({ sectorTimes: [[], [], [], []] }));
      const instants = [duty.reportAt, ...listSectorTimes(duty.sectors).filter(Boolean)];
      expect(instants).toEqual(instants.toSorted((first, second) => first - second));
    }),
    { seed: 1, numRuns: 500 },
  );
});
