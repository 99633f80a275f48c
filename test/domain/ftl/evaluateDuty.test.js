import { splitCruise } from '../../../domain/crewRest/splitCruise.js';
import { buildDuty, buildFlight, evaluateInRoster, parseTime } from '../../fixtures/ftlDuties.js';

const evaluateFields = (fields, settings) => evaluateInRoster([buildDuty(fields)], settings);

function planRest(crewId, startTime, endTime) {
  const periods = splitCruise(crewId, { startAt: parseTime(startTime), endAt: parseTime(endTime) });
  return { periods, cruiseTimer: null };
}

describe('an augmented crew', () => {
  const crew = {
    augmentation: '3FC',
    facilityClass: 1,
    cabinFacilityClass: 1,
    sectorTimes: [['09:00', '17:00', { carriesCrewRest: true }]],
  };
  const cabinCrew = {
    ...crew,
    crewType: 'CC',
    restPlan: planRest('twoCabinGroups', '10:00', '13:02'),
  };

  test('has the basic limit while no rest is planned', () => {
    expect(evaluateFields(crew)).toMatchObject({
      limitAt: parseTime('21:00'),
      limitWithRestAt: parseTime('00:00+1'),
    });
  });

  test('has the extended limit once every pilot has rest', () => {
    const restPlan = planRest('threePilots', '10:00', '15:30');

    expect(evaluateFields({ ...crew, restPlan }).maxFdpMinutes).toBe(960);
  });

  test('gives cabin crew a limit from cabin rest alone', () => {
    expect(evaluateFields(cabinCrew).maxFdpMinutes).toBe(870);
  });

  test('gives cabin crew the basic limit when the flight is too short for the pilots to rest', () => {
    const sectorTimes = [['09:00', '14:00', { carriesCrewRest: true }]];

    expect(evaluateFields({ ...cabinCrew, sectorTimes }).maxFdpMinutes).toBe(780);
  });

  test('needs 14:00 of rest, also without a rest plan', () => {
    expect(evaluateFields(crew).rest.minRestMinutes).toBe(840);
  });
});

test('previews a split duty without adding it to the limit', () => {
  expect(
    evaluateFields({
      sectorTimes: [
        ['09:00', '11:00'],
        ['15:30', '18:00'],
      ],
    }),
  ).toMatchObject({
    limitAt: parseTime('21:00'),
    splitDuty: { limitAt: parseTime('23:00') },
  });
});

test('a stop before final positioning is no split duty break', () => {
  const sectorTimes = [
    ['09:00', '14:00'],
    ['19:00', '23:00', { isPositioning: true }],
  ];

  expect(evaluateFields({ sectorTimes }).splitDuty.code).toBe('split_break_too_short');
});

describe('rest after the duty', () => {
  const sectorTimes = [['09:00', '17:00']];

  test('runs from the end of post-flight duty', () => {
    expect(evaluateFields({ sectorTimes }).rest.earliestReportAt).toBe(parseTime('05:30+1'));
  });

  test.each([
    ['after airport standby', { standby: { type: 'airport', startAt: parseTime('04:00') } }, 810],
    ['at another airport', { route: 'LHR ATH' }, 600],
    ['at an airport 4 hours away', { route: 'LHR DXB' }, 840],
    [
      'at another airport that the user calls home',
      { route: 'LHR LGW', restLocation: 'home' },
      720,
    ],
    ['in a hotel at home base', { restLocation: 'home_with_accommodation' }, 600],
    ['away, until the zone is chosen', { restLocation: 'away' }, 840],
    ['away in a near zone', { restLocation: 'away', restTimeZone: 'Europe/Paris' }, 600],
  ])('has its own length %s', (_description, fields, expectedMinutes) => {
    expect(evaluateFields({ sectorTimes, ...fields }).rest.minRestMinutes).toBe(expectedMinutes);
  });

  test.each([
    ['23:30', '06:00+2'],
    ['23:31', '06:00+3'],
  ])('with 2 local nights after on-blocks at %s lasts until %s', (onBlocks, expectedTime) => {
    const { rest } = evaluateFields({
      report: '13:00',
      sectorTimes: [['14:00', onBlocks]],
      rotationDifferenceMinutes: 240,
      rotationElapsedMinutes: 0,
    });

    expect(rest.earliestReportAt).toBe(parseTime(expectedTime));
  });

  test('includes the most local nights after a distant report until the rotation is entered', () => {
    const fields = {
      sectorTimes,
      timeZone: 'America/Los_Angeles',
      acclimatisation: { type: 'local' },
    };

    expect(evaluateFields(fields).rest.localNights).toBe(4);
  });

  test('ends its third local night at 06:00 winter time after the autumn change', () => {
    const fields = { date: '2027-10-30', sectorTimes, rotationDifferenceMinutes: 240 };

    expect(evaluateFields(fields, { homeBase: 'CDG' }).rest.earliestReportAt).toBe(
      Date.parse('2027-11-02T06:00+01:00'),
    );
  });
});

describe('later findings', () => {
  const nextDuty = buildFlight(1, 'LHR LHR', '07:00', '10:00');

  test('include too little rest before the next duty', () => {
    const duties = [buildFlight(0, 'LHR LHR', '12:00', '20:00'), nextDuty];

    expect(evaluateInRoster(duties).laterFindings).toMatchObject([
      { finding: { rule: 'minimumRest' }, isCausedByDelay: false },
    ]);
  });

  test('say when the delay of this duty causes them', () => {
    const sectorTimes = [['13:00', '19:00', { scheduledOnBlocksAt: parseTime('18:00') }]];

    expect(
      evaluateInRoster([buildDuty({ report: '12:00', sectorTimes }), nextDuty]).laterFindings,
    ).toMatchObject([{ finding: { rule: 'minimumRest' }, isCausedByDelay: true }]);
  });
});

test('gives no earliest next report while the report time is missing', () => {
  const duty = buildDuty({ report: null, sectorTimes: [['08:00', '20:00']] });

  expect(evaluateInRoster([duty]).rest).toBeNull();
});
