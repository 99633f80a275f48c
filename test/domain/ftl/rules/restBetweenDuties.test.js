import {
  buildDayTotal,
  buildDuty,
  buildFlight,
  checkDuties,
  findMissingCode,
  listViolations,
  parseTime,
} from '../../../fixtures/ftlDuties.js';

// Ends at 17:30.
const DAY_DUTY = buildFlight(0, 'LHR LHR', '08:00', '17:00');
// Ends at 22:00 and needs 14:00 of rest.
const LONG_DUTY = buildDuty({ report: '08:00', end: '22:00' });

const checkNextDay = (firstDuty, fields, settings) =>
  checkDuties([firstDuty, buildDuty({ day: 1, ...fields })], settings)[1];

test('a finding names its paragraph and the earliest report', () => {
  expect(checkNextDay(DAY_DUTY, { report: '05:20' }).findings).toEqual([
    {
      rule: 'minimumRest',
      reference: 'ORO.FTL.235(a)',
      requiredMinutes: 720,
      restMinutes: 710,
      earliestStartAt: parseTime('05:30+1'),
    },
  ]);
});

test('23 hours of ground duty make a report at 05:00 red', () => {
  const groundDuty = buildDuty({ report: '00:00', end: '23:00' });

  expect(checkNextDay(groundDuty, { report: '05:00' }).status).toBe('red');
});

test('a day total of 23 hours makes a report at 05:00 red', () => {
  const dayTotals = [buildDayTotal(-1, { dutyMinutes: 23 * 60 })];

  expect(listViolations([buildDuty({ report: '05:00' })], { dayTotals })).toEqual([
    ['minimumRest'],
  ]);
});

test.each([
  ['07:29', ['minimumRest']],
  ['07:30', []],
])('a rest recorded until 07:30 gives a report at %s the violations %j', (report, expected) => {
  const rest = { startAt: parseTime('17:30-1'), earliestReportAt: parseTime('07:30') };

  expect(
    listViolations([buildDuty({ report })], { dayTotals: [buildDayTotal(-1, { rest })] }),
  ).toEqual([expected]);
});

test('a duty that ends 2 hours before a recorded one is a finding', () => {
  const rest = { startAt: parseTime('23:30'), earliestReportAt: parseTime('11:30+1') };
  const dayTotals = [buildDayTotal(0, { dutyMinutes: 240, rest })];

  expect(listViolations([DAY_DUTY], { dayTotals })).toEqual([['minimumRest']]);
});

test('standby before the report ends the rest', () => {
  const standby = { type: 'other', startAt: parseTime('04:00+1') };

  expect(checkNextDay(DAY_DUTY, { standby }).violations).toEqual(['minimumRest']);
});

test('2:00 of the rest for an extension can be taken before it', () => {
  const fields = { report: '07:00', plannedExtension: true, preFlightRestIncreased: true };

  expect(checkNextDay(DAY_DUTY, fields).findings[0].earliestStartAt).toBe(parseTime('07:30+1'));
});

test('a duty that starts at home base needs 12:00 after an arrival nearby', () => {
  const duties = [
    buildFlight(0, 'LHR LGW', '14:00', '20:30'),
    buildFlight(1, 'LHR EDI', '08:00', '10:00'),
  ];

  expect(listViolations(duties)[1]).toEqual(['minimumRest']);
});

test('14:00 after a time difference are due before positioning too', () => {
  const duties = [
    buildFlight(0, 'LHR JFK', '10:00', '18:00'),
    buildFlight(1, 'JFK BOS', '08:29', '10:00', { type: 'positioning' }),
  ];

  expect(listViolations(duties)[1]).toEqual(['minimumRest']);
});

test('reserve leaves the longest gap around it as the rest', () => {
  const reserve = buildDuty({ day: 1, type: 'reserve', report: '02:00', end: '06:00' });

  expect(listViolations([DAY_DUTY, reserve, buildDuty({ day: 1, report: '16:00' })])[2]).toEqual([
    'minimumRest',
  ]);
});

describe('a rest reduced by 2:00', () => {
  const reduced = { restReductionMinutes: 120 };

  test('is a finding without fatigue risk management', () => {
    expect(checkNextDay(LONG_DUTY, { ...reduced, report: '10:00' }).violations).toEqual([
      'minimumRest',
      'reducedRestWithoutFrm',
    ]);
  });

  test('is legal with it, and shortens the FDP', () => {
    expect(
      checkNextDay(LONG_DUTY, { ...reduced, report: '10:00' }, { hasFrm: true }),
    ).toMatchObject({
      violations: [],
      maxFdpMinutes: 660,
    });
  });

  test('is never below 12:00 at home base', () => {
    const result = checkNextDay(DAY_DUTY, { ...reduced, report: '03:30' }, { hasFrm: true });

    expect(result.findings).toMatchObject([{ rule: 'minimumRest', requiredMinutes: 720 }]);
  });

  test('lengthens the next rest', () => {
    const result = checkNextDay({ ...DAY_DUTY, ...reduced }, { report: '07:29' }, { hasFrm: true });

    expect(result.violations).toEqual(['minimumRest']);
  });

  test('is allowed only twice between recovery rests', () => {
    const duties = [0, 1, 2].map((day) => buildFlight(day, 'LHR LHR', '08:00', '12:00', reduced));

    expect(listViolations(duties, { hasFrm: true })).toEqual([[], [], ['reducedRestCount']]);
  });
});

describe('an overlap', () => {
  const innerDuty = buildDuty({ report: '10:00', end: '11:00' });

  test('is a finding on both duties', () => {
    expect(listViolations([innerDuty, DAY_DUTY])).toEqual([['overlap'], ['overlap']]);
  });

  test('does not start the next rest inside the longer duty', () => {
    const duties = [DAY_DUTY, innerDuty, buildDuty({ day: 1, report: '04:00' })];

    expect(listViolations(duties)[2]).toEqual(['minimumRest']);
  });
});

describe('the minimum rest is not checked', () => {
  test('before a first duty', () => {
    expect(findMissingCode('minimumRest', [DAY_DUTY], { knownFromAt: null })).toBe('earlierDuties');
  });

  test('after free days that the user has not confirmed', () => {
    const duties = [DAY_DUTY, buildDuty({ day: 3 })];

    expect(findMissingCode('minimumRest', duties, { knownFromAt: null })).toBe('earlierDuties');
  });

  test('after a duty without its last on-blocks', () => {
    expect(findMissingCode('minimumRest', [buildDuty(), buildDuty({ day: 1 })])).toBe(
      'sectorTimes',
    );
  });

  test('before a duty without a report time', () => {
    const duty = buildDuty({ day: 1, report: null, sectorTimes: [['09:00', '11:00']] });

    expect(findMissingCode('minimumRest', [DAY_DUTY, duty])).toBe('reportTime');
  });

  test('when it is under 14:00 at an unknown airport', () => {
    const duties = [
      buildFlight(0, 'LHR QQQ', '14:00', '20:00'),
      buildFlight(1, 'QQQ LHR', '08:00', '14:00'),
    ];

    expect(findMissingCode('minimumRest', duties)).toBe('airport');
  });
});

test('the rest between duties on consecutive days is checked without a confirmation', () => {
  const duties = [DAY_DUTY, buildDuty({ day: 1 })];

  expect(findMissingCode('minimumRest', duties, { knownFromAt: null })).toBeUndefined();
});
