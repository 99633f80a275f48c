import { calculateFdp } from '../../../domain/ftl/calculateFdp.js';
import { formatDuration } from '../../../domain/time/formatTime.js';
import { parseTime } from '../../fixtures/ftlDuties.js';

const IN_FLIGHT_REST = {
  augmentation: '3FC',
  facilityClass: 1,
  longestSectorMinutes: 480,
  landingPilotRestMinutes: 120,
  reliefPilotRestMinutes: 90,
};
const SPLIT_DUTY = {
  onBlocksAt: parseTime('14:00'),
  offBlocksAt: parseTime('18:30'),
  excludedMinutes: 30,
  accommodation: 'basic',
};

const calculateNoonFdp = (input) =>
  calculateFdp({
    reportAt: parseTime('12:00'),
    referenceOffsetMinutes: 0,
    sectorCount: 2,
    ...input,
  });
const formatMaxFdp = (input) => formatDuration(calculateNoonFdp(input).maxFdpMinutes);

describe('in-flight rest', () => {
  test.each([
    ['3FC', '14:00'],
    ['4FC', '15:00'],
  ])('class 3 gives %s a maximum of %s', (augmentation, expected) => {
    expect(
      formatMaxFdp({ inFlightRest: { ...IN_FLIGHT_REST, augmentation, facilityClass: 3 } }),
    ).toBe(expected);
  });

  test.each([
    [91, 1, '14:30'],
    [89, 1, '13:00'],
    [600, 3, '16:00'],
  ])(
    'cabin crew with %i minutes of class %i get %s',
    (cabinRestMinutes, cabinFacilityClass, expected) => {
      const inFlightRest = {
        ...IN_FLIGHT_REST,
        augmentation: '4FC',
        cabinRestMinutes,
        cabinFacilityClass,
      };
      expect(formatMaxFdp({ crewType: 'CC', inFlightRest })).toBe(expected);
    },
  );

  test('cabin crew never exceed the maximum of the pilots', () => {
    const inFlightRest = { ...IN_FLIGHT_REST, cabinRestMinutes: 240, cabinFacilityClass: 1 };
    expect(formatMaxFdp({ crewType: 'CC', inFlightRest })).toBe('16:00');
  });

  test.each([{ landingPilotRestMinutes: 119 }, { reliefPilotRestMinutes: 89 }])(
    'is rejected with %o',
    (rest) => {
      expect(calculateNoonFdp({ inFlightRest: { ...IN_FLIGHT_REST, ...rest } })).toMatchObject({
        maxFdpMinutes: 780,
        codes: ['in_flight_rest_too_short'],
      });
    },
  );

  test('a long sector adds nothing to a duty of 3 sectors', () => {
    expect(
      formatMaxFdp({
        sectorCount: 3,
        inFlightRest: { ...IN_FLIGHT_REST, longestSectorMinutes: 600 },
      }),
    ).toBe('16:00');
  });
});

describe('split duty', () => {
  test.each([
    ['with in-flight rest', { inFlightRest: IN_FLIGHT_REST }, 'split_combination_not_allowed'],
    ['in an unknown state without FRM', { acclimatisation: 'unknown' }, 'split_requires_frm'],
    ['after a reduced rest', { restReductionMinutes: 30 }, 'split_after_reduced_rest'],
    [
      'without accommodation',
      { splitDuty: { ...SPLIT_DUTY, accommodation: 'none' } },
      'split_accommodation_missing',
    ],
    [
      'for a 6:00 break in basic accommodation',
      { splitDuty: { ...SPLIT_DUTY, offBlocksAt: parseTime('20:30') } },
      'split_suitable_accommodation_required',
    ],
    [
      'in basic accommodation without a reference time',
      { acclimatisation: 'unknown_frm', referenceOffsetMinutes: null },
      'split_suitable_accommodation_required',
    ],
  ])('is rejected %s', (_condition, input, expectedCode) => {
    expect(calculateNoonFdp({ splitDuty: SPLIT_DUTY, ...input }).codes).toEqual([expectedCode]);
  });

  test('adds its credit to the FRM table in an unknown state', () => {
    expect(formatMaxFdp({ acclimatisation: 'unknown_frm', splitDuty: SPLIT_DUTY })).toBe('14:00');
  });

  test('deducts at least 0:30 from the ground time', () => {
    expect(formatMaxFdp({ splitDuty: { ...SPLIT_DUTY, excludedMinutes: 0 } })).toBe('15:00');
  });
});

describe('standby', () => {
  const airportStandby = { type: 'airport', startAt: parseTime('06:00') };

  test('6:00 at the airport before a 13:00 band gives 10:00', () => {
    expect(formatMaxFdp({ standby: airportStandby })).toBe('10:00');
  });

  test('the combined 16:00 limit applies to split duty', () => {
    expect(formatMaxFdp({ standby: airportStandby, splitDuty: SPLIT_DUTY })).toBe('10:00');
  });

  test('the combined 16:00 limit does not apply to in-flight rest', () => {
    expect(formatMaxFdp({ standby: airportStandby, inFlightRest: IN_FLIGHT_REST })).toBe('14:00');
  });

  test('a call at night ends the night exclusion', () => {
    expect(
      formatMaxFdp({
        standby: { type: 'other', startAt: parseTime('23:30-1'), contactAt: parseTime('05:00') },
      }),
    ).toBe('12:00');
  });

  test('a start before 23:00 has no night exclusion', () => {
    expect(
      formatMaxFdp({
        standby: { type: 'other', startAt: parseTime('22:59-1'), contactAt: parseTime('10:00') },
      }),
    ).toBe('5:59');
  });

  test('split duty raises the threshold at home to 8:00', () => {
    expect(
      formatMaxFdp({
        standby: { type: 'other', startAt: parseTime('03:00') },
        splitDuty: SPLIT_DUTY,
      }),
    ).toBe('14:00');
  });
});

describe('delayed reporting', () => {
  test('a disturbed delay of 10:00 keeps the more limiting band', () => {
    expect(
      formatMaxFdp({
        reportAt: parseTime('22:00'),
        delay: { delayedReportAt: parseTime('08:00+1') },
      }),
    ).toBe('11:00');
  });

  test('a second amendment beyond 4:00 uses the lowest band', () => {
    const delay = {
      delayedReportAt: parseTime('14:00'),
      secondNotificationAt: parseTime('13:30'),
      finalReportAt: parseTime('17:00'),
    };
    expect(calculateNoonFdp({ delay })).toMatchObject({
      fdpStartAt: parseTime('14:00'),
      maxFdpMinutes: 660,
    });
  });

  test('a long delay into a band without an extension rejects the extension', () => {
    const { codes } = calculateNoonFdp({
      plannedExtension: true,
      delay: { delayedReportAt: parseTime('19:00') },
    });
    expect(codes).toEqual(['extension_not_in_table']);
  });
});

test('subtracts a rest reduction from the maximum', () => {
  expect(formatMaxFdp({ restReductionMinutes: 45 })).toBe('12:15');
});

test.each([
  ['amber', '00:01+1', 59],
  ['red', '01:01+1', -1],
])(
  'returns %s for on-blocks at %s, a margin of %i minutes',
  (marginStatus, time, marginMinutes) => {
    expect(calculateNoonFdp({ plannedOnBlocksAt: parseTime(time) })).toMatchObject({
      marginStatus,
      marginMinutes,
    });
  },
);

test('reads the table in the reference zone at the instant of the lookup', () => {
  const input = {
    reportAt: Date.parse('2027-10-30T16:00Z'),
    referenceTimeZone: 'Europe/Paris',
    // 05:00 winter time.
    delay: { delayedReportAt: Date.parse('2027-10-31T04:00Z'), undisturbed: true },
  };

  expect(formatMaxFdp(input)).toBe('12:00');
});

test.each([
  { reportAt: NaN },
  { reportAt: null },
  { reportAt: '2027-01-12T12:00:00Z' },
  { referenceOffsetMinutes: undefined },
  { sectorCount: NaN },
  { plannedOnBlocksAt: NaN },
  { plannedOnBlocksAt: undefined },
  { restReductionMinutes: NaN },
  { standby: { type: 'airport' } },
  { splitDuty: { ...SPLIT_DUTY, excludedMinutes: NaN } },
])('gives no margin for the unknown value in %o', (input) => {
  expect(calculateNoonFdp({ plannedOnBlocksAt: parseTime('15:00'), ...input })).toMatchObject({
    marginMinutes: null,
    marginStatus: null,
  });
});
