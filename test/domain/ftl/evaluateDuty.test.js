import { shiftDuty } from '../../../domain/ftl/reportTimes.js';
import { buildDuty, DUTY_DATE, evaluateWithDefaults, parseTime } from '../../fixtures/ftlDuties.js';

const evaluateFields = (fields, context) => evaluateWithDefaults(buildDuty(fields), context);

test('returns null for a duty that needs confirmation', () => {
  expect(evaluateFields({ needsConfirmation: true })).toBeNull();
});

describe('acclimatisation', () => {
  test('is required more than 2 hours from home base', () => {
    expect(evaluateFields({ localOffsetMinutes: 180 })).toBeNull();
  });

  test('is local time at exactly 2 hours from home base', () => {
    expect(evaluateFields({ localOffsetMinutes: 120 }).input.referenceOffsetMinutes).toBe(120);
  });

  test('measures the difference across the date line', () => {
    const { input } = evaluateFields(
      { localOffsetMinutes: -660 },
      { homeBaseTimeZone: 'Etc/GMT-12' },
    );
    expect(input.referenceOffsetMinutes).toBe(-660);
  });

  test.each([
    [false, 660],
    [true, 720],
  ])('state X with hasFrm %s gives %i minutes', (hasFrm, expectedMinutes) => {
    expect(
      evaluateFields({ acclimatisation: { type: 'unknown' } }, { hasFrm }).fdp.maxFdpMinutes,
    ).toBe(expectedMinutes);
  });
});

describe('positioning', () => {
  const sectorTimes = [
    ['09:00', '11:00'],
    ['12:00', '14:00'],
    ['19:00', '23:00', { isPositioning: true }],
  ];

  test('is not a sector', () => {
    expect(evaluateFields({ sectorTimes }).fdp.maxFdpMinutes).toBe(780);
  });

  test('after the last operated sector leaves the margin unchanged', () => {
    expect(evaluateFields({ sectorTimes }).fdp.marginMinutes).toBe(420);
  });

  test('after the last operated sector provides no split duty break', () => {
    expect(evaluateFields({ sectorTimes }).splitDuty.code).toBe('split_break_too_short');
  });

  test('counts as duty for the following rest', () => {
    expect(evaluateFields({ sectorTimes }).rest.minRestMinutes).toBe(930);
  });
});

describe('an augmented crew', () => {
  const crew = { augmentation: '3FC', facilityClass: 1, cabinFacilityClass: 1 };
  const cabinRest = { plannedRest: { cabinRestMinutes: 91 } };

  test('has the basic limit while no rest is planned', () => {
    expect(evaluateFields(crew)).toMatchObject({
      fdp: { limitAt: parseTime('21:00') },
      limitWithRestAt: parseTime('00:00+1'),
    });
  });

  test('has the extended limit once every pilot has rest', () => {
    const plannedRest = { landingPilotRestMinutes: 120, reliefPilotRestMinutes: 90 };
    expect(evaluateFields(crew, { plannedRest }).fdp.maxFdpMinutes).toBe(960);
  });

  test('gives cabin crew a limit from cabin rest alone', () => {
    expect(evaluateFields({ ...crew, crewType: 'CC' }, cabinRest).fdp.maxFdpMinutes).toBe(870);
  });

  test('gives cabin crew the basic limit when the flight is too short for the pilots to rest', () => {
    const fields = { ...crew, crewType: 'CC', sectorTimes: [['09:00', '14:00']] };
    expect(evaluateFields(fields, cabinRest).fdp.maxFdpMinutes).toBe(780);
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
    fdp: { limitAt: parseTime('21:00') },
    splitDuty: { limitAt: parseTime('23:00') },
  });
});

test('is red when a time passes the limit before the last on-blocks is entered', () => {
  expect(evaluateFields({ sectorTimes: [['09:00', '21:01'], []] })).toMatchObject({
    status: 'red',
    violations: ['sectorPastLimit'],
  });
});

test('reports home standby above 16:00 as a violation', () => {
  const standby = { type: 'other', startAt: parseTime('15:59-1'), contactAt: null };
  expect(evaluateFields({ standby }).violations).toEqual(['standbyDuration']);
});

describe('rest after the duty', () => {
  const sectorTimes = [['09:00', '17:00']];

  test('runs from the end of post-flight duty', () => {
    expect(evaluateFields({ sectorTimes }).rest.earliestReportAt).toBe(parseTime('05:30+1'));
  });

  test('counts airport standby as preceding duty', () => {
    const standby = { type: 'airport', startAt: parseTime('04:00'), contactAt: null };
    expect(evaluateFields({ sectorTimes, standby }).rest.minRestMinutes).toBe(810);
  });

  test('is 14:00 for an augmented crew whose planned rest no longer counts', () => {
    const plannedRest = { landingPilotRestMinutes: 0, reliefPilotRestMinutes: 120 };
    const { rest } = evaluateFields({ sectorTimes, augmentation: '3FC' }, { plannedRest });
    expect(rest.minRestMinutes).toBe(840);
  });

  test('is 14:00 away until the zone is chosen', () => {
    expect(evaluateFields({ sectorTimes, restLocation: 'away' }).rest.minRestMinutes).toBe(840);
  });

  test('is 14:00 in a zone 4 hours from the report', () => {
    expect(
      evaluateFields({ sectorTimes, restLocation: 'away', restOffsetMinutes: 240 }).rest
        .minRestMinutes,
    ).toBe(840);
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
    const { rest } = evaluateFields({
      sectorTimes,
      localOffsetMinutes: -480,
      acclimatisation: { type: 'local' },
    });
    expect(rest.localNights).toBe(4);
  });
});

describe('rest at a Paris home base across a clock change', () => {
  function calculateRestOnDate(date, fields) {
    const duty = buildDuty({ sectorTimes: [['09:00', '19:00']], ...fields });
    const shiftedDuty = shiftDuty(duty, Date.parse(date) - Date.parse(DUTY_DATE));
    return evaluateWithDefaults(shiftedDuty, { homeBaseTimeZone: 'Europe/Paris' }).rest;
  }

  test('has the offset of summer time when it ends after the spring change', () => {
    expect(calculateRestOnDate('2027-03-27', { localOffsetMinutes: 60 }).offsetMinutes).toBe(120);
  });

  test('ends its third local night at 06:00 winter time after the autumn change', () => {
    const fields = { localOffsetMinutes: 120, rotationDifferenceMinutes: 240 };
    expect(calculateRestOnDate('2027-10-30', fields).earliestReportAt).toBe(
      Date.parse('2027-11-02T06:00+01:00'),
    );
  });
});
