import {
  buildDayTotal,
  buildDuty,
  buildFlight,
  checkDuties,
  evaluateInRoster,
  listViolations,
  parseTime,
} from '../../../fixtures/ftlDuties.js';

const checkLastDuty = (duties, settings) => checkDuties(duties, settings).at(-1);

test('a night across the end of summer time reaches its limit an hour earlier on the clock', () => {
  const timeZone = 'Europe/Paris';
  const duty = buildDuty({
    date: '2027-10-30',
    timeZone,
    report: '22:00',
    sectorTimes: [['23:00', '08:30+1']],
  });

  expect(checkLastDuty([duty], { homeBase: timeZone })).toMatchObject({
    limitAt: parseTime('08:00', timeZone, '2027-10-31'),
    status: 'red',
  });
});

test('joined earlier ground duty starts the FDP', () => {
  const duties = [buildDuty({ report: '06:00', end: '10:00' }), buildDuty({ report: '10:00' })];

  expect(checkLastDuty(duties).limitAt).toBe(parseTime('19:00'));
});

describe('home standby from 04:00 before a report at 12:00', () => {
  const buildStandby = (end) => buildDuty({ type: 'otherStandby', report: '04:00', end });

  test('ends at the call-out that it overlaps', () => {
    expect(checkLastDuty([buildStandby('16:00'), buildDuty({ report: '12:00' })])).toMatchObject({
      maxFdpMinutes: 660,
      violations: [],
    });
  });

  test('needs a rest after it when it ends before the report', () => {
    const duties = [buildStandby('11:00'), buildDuty({ report: '12:00' })];

    expect(checkLastDuty(duties).violations).toEqual(['minimumRest']);
  });

  test('lasts until the report when the user joins them', () => {
    const duties = [buildStandby('11:00'), buildDuty({ report: '12:00', joinsPrevious: true })];

    expect(checkLastDuty(duties)).toMatchObject({ maxFdpMinutes: 660, violations: [] });
  });
});

test.each([
  ['of its own', buildDuty({ type: 'otherStandby', report: '04:00', end: '20:01' })],
  ['before a flight', buildDuty({ standby: { type: 'other', startAt: parseTime('15:59-1') } })],
])('home standby %s may not exceed 16:00', (_description, duty) => {
  expect(listViolations([duty])).toEqual([['standbyDuration']]);
});

test('positioning after the last operated sector is neither a sector nor FDP', () => {
  const sectorTimes = [
    ['09:00', '11:00'],
    ['12:00', '14:00'],
    ['19:00', '23:00', { isPositioning: true }],
  ];

  expect(checkLastDuty([buildDuty({ sectorTimes })])).toMatchObject({
    maxFdpMinutes: 780,
    marginMinutes: 420,
  });
});

test('a time past the limit is a finding before the last on-blocks is entered', () => {
  expect(listViolations([buildDuty({ sectorTimes: [['09:00', '21:01'], []] })])).toEqual([['fdp']]);
});

test('11 sectors are a finding', () => {
  expect(listViolations([buildDuty({ sectorTimes: Array(11).fill([]) })])).toEqual([
    ['sectorCount'],
  ]);
});

describe('a third extension', () => {
  const buildExtended = (day) =>
    buildFlight(day, 'LHR LHR', '08:00', '12:00', { plannedExtension: true });
  const findRejection = (duties, settings) =>
    evaluateInRoster([...duties, buildDuty()], settings, -1).extension.code;

  test.each([
    [-6, 'extension_count_exceeded'],
    [-7, null],
  ])('with the first on day %i has the rejection %s', (day, expectedCode) => {
    expect(findRejection([buildExtended(day), buildExtended(-2)])).toBe(expectedCode);
  });

  test('is rejected after extensions in day totals', () => {
    const dayTotals = [-6, -2].map((day) => buildDayTotal(day, { hasExtension: true }));

    expect(findRejection([], { dayTotals })).toBe('extension_count_exceeded');
  });

  test('is allowed after one recorded extension across midnight', () => {
    const dayTotals = [-3, -2].map((day) =>
      buildDayTotal(day, { hasExtension: true, dutyId: 'night' }),
    );

    expect(findRejection([], { dayTotals })).toBeNull();
  });
});
