import {
  buildDayTotal,
  buildDuty,
  buildFlight,
  findMissingCode,
  listViolations,
} from '../../../fixtures/ftlDuties.js';

describe('four duties before a recovery rest under 60:00', () => {
  function isFinding(report, end, disruptiveScheduleType) {
    const duties = [0, 1, 2, 3].map((day) => buildDuty({ day, report, end }));
    const nextDuty = buildDuty({ day: 6, report: '00:00', end: '01:00' });
    const lateNextDuty = buildDuty({ day: 6, report: '08:00', end: '09:00' });
    return listViolations([...duties, report < '12:00' ? nextDuty : lateNextDuty], {
      disruptiveScheduleType,
    })
      .at(-1)
      .includes('disruptiveRecoveryRest');
  }

  test.each([
    ['06:30', '14:00', 'early', false],
    ['06:30', '14:00', 'late', true],
    ['06:30', '14:00', undefined, true],
    ['16:00', '23:30', 'early', true],
    ['16:00', '23:30', 'late', false],
    ['16:00', '23:30', undefined, true],
    ['18:00', '02:00+1', 'late', true],
  ])('from %s to %s under the type %s are disruptive: %s', (report, end, type, expected) => {
    expect(isFinding(report, end, type)).toBe(expected);
  });
});

test('ground duty between a night duty and an early start changes nothing', () => {
  const duties = [
    buildFlight(0, 'LHR LHR', '00:00', '04:00'),
    buildDuty({ report: '10:00', end: '12:00' }),
    buildFlight(1, 'LHR LHR', '05:30', '09:00'),
  ];

  expect(listViolations(duties)[2]).toEqual(['disruptiveTransition']);
});

describe('a night duty of 5 sectors', () => {
  const nightDuty = buildDuty({ report: '22:00', sectorTimes: Array(5).fill([]) });
  const earlierNight = buildFlight(-2, 'LHR LHR', '22:00', '04:00+1');
  const buildDayEntry = (type) => buildDuty({ day: -1, type, report: '18:00', end: '20:00' });

  test.each([
    ['ground', []],
    ['otherStandby', ['consecutiveNightSectors']],
    ['reserve', ['consecutiveNightSectors']],
  ])('with %s since the last night duty has the violations %j', (type, expected) => {
    expect(listViolations([earlierNight, buildDayEntry(type), nightDuty]).at(-1)).toEqual(expected);
  });

  test.each([
    [0, ['consecutiveNightSectors']],
    [-1, ['consecutiveNightSectors']],
    [-2, []],
  ])('after a day total with a night duty on day %i has the violations %j', (day, expected) => {
    const dayTotals = [buildDayTotal(day, { isNightDuty: true })];

    expect(listViolations([nightDuty], { dayTotals })).toEqual([expected]);
  });

  test('is not checked until the duty before it is known', () => {
    expect(findMissingCode('consecutiveNightSectors', [nightDuty], { knownFromAt: null })).toBe(
      'earlierDuties',
    );
  });
});
