import { buildAimsEvent, buildEvent } from '../../fixtures/rosterFiles.js';
import { listFailureCodes, readEvents, summarizeDuties } from './readEvents.js';

test.each([
  'LH 9101: FRA-OSL',
  'LH9101 : FRA – OSL',
  'DE9101 FRA-OSL',
  '9101 FRA - OSL',
  '4Y9101\u00a0FRA-OSL',
  'SM 9101: FRA-OSL',
  'EW 9101: EDDF ✈ ENGM',
  'EW 9101: FRA ✈️ OSL',
  '(ABC91X) Flight FRA - OSL',
  '✈️ FRA - OSL',
  'LX9101 FRA 0900 OSL 1100 32Q [FA]',
])('"%s" is an operated sector', (title) => {
  expect(summarizeDuties([buildEvent(title, '08:00', '10:00')])).toEqual([
    'flight ?, FRA 08:00 OSL 10:00',
  ]);
});

test.each([
  'DH LH 9101: FRA-OSL',
  'DH EW 9101: EDDF ✈ ENGM',
  '➡️ (DH) FRA - OSL',
  'GRD9101  FRA-OSL',
  '9101  *FRA-OSL',
  'DHC  FRA-OSL',
  'DHD SK9101 FRA-OSL',
  'GRD FRA-OSL',
  'DH SUPERF FRA OSL',
])('"%s" is positioning', (title) => {
  expect(summarizeDuties([buildEvent(title, '08:00', '10:00')])).toEqual([
    'positioning ?, DH FRA 08:00 OSL 10:00',
  ]);
});

test.each(['Briefing: EW9101', 'C/I', '08:00 LT Briefing FRA'])('"%s" is a report', (title) => {
  const events = [
    buildEvent(title, '07:00', '07:30'),
    buildEvent('LH 9101: FRA-OSL', '08:00', '10:00'),
  ];

  expect(summarizeDuties(events)).toEqual(['flight 07:00, FRA 08:00 OSL 10:00']);
});

test('RosterBuster takes the block times and flight number from the location', () => {
  const event = buildEvent('✈️ FRA - OSL', '06:15', '09:45', { location: '(0715Z-0915Z) XX9101' });

  expect(summarizeDuties([event])).toEqual(['flight ?, FRA 07:15 OSL 09:15']);
  expect(readEvents([event]).duties[0].sectors[0].flightNumber).toBe('XX9101');
});

test('a SWISS report without its UTC time is in station time', () => {
  const event = buildEvent('LX9101 ATH 1000 ZRH 1150', '08:00', '10:50', {
    notes: ['Reporting time: 09:00'],
  });

  expect(summarizeDuties([event])).toEqual(['flight 07:00, ATH 08:00 ZRH 10:50']);
});

describe('SunExpress', () => {
  const notes = [
    '2005Z 2305L Report',
    '2105Z-2315Z 0005L-0315L AYT-TBS XQ9101',
    '0005Z-0230Z 0405L-0530L TBS-AYT XQ9102',
  ];

  test('has a whole duty in the notes of one event', () => {
    expect(summarizeDuties([buildEvent('✈️ AYT TBS AYT', '20:05', '03:00+1', { notes })])).toEqual([
      'flight 20:05, AYT 21:05 TBS 23:15, TBS 00:05+1 AYT 02:30+1',
    ]);
  });

  test('marks positioning on its sector line', () => {
    const event = buildEvent('✈️ (DH) AYT TBS AYT', '20:05', '03:00+1', {
      notes: notes.with(2, '0005Z-0230Z 0405L-0530L (TBS-AYT) Positioning XQ9102'),
    });

    expect(summarizeDuties([event])).toEqual([
      'flight 20:05, AYT 21:05 TBS 23:15, DH TBS 00:05+1 AYT 02:30+1',
    ]);
  });

  test('is not read when the notes lack a sector of the title', () => {
    const event = buildEvent('✈️ AYT TBS AYT', '20:05', '03:00+1', { notes: notes.slice(0, 2) });

    expect(listFailureCodes([event])).toEqual(['eventUnreadable']);
  });
});

// Day 292 is 31 October 2027, when Frankfurt shows 02:00 at both 00:00 and 01:00 UTC.
describe('in the hour that the end of summer time repeats', () => {
  const readDuty = (startTime, endTime, ...lines) =>
    summarizeDuties([
      buildEvent('9101 OSL-FRA', startTime, endTime, {
        notes: [...lines, '* All times in Local Base (FRA)'],
      }),
    ]);

  test.each(['00:40+292', '01:40+292'])(
    'an arrival is the one at the event’s end, %s',
    (endTime) => {
      expect(readDuty('22:30+291', endTime, '9101 - OSL (0030) - FRA (0240)')).toEqual([
        `flight ?, OSL 22:30+291 FRA ${endTime}`,
      ]);
    },
  );

  test('a report is the one at the event’s start', () => {
    expect(
      readDuty('01:10+292', '04:00+292', 'Reporting time : 0210', '9101 - OSL (0255) - FRA (0500)'),
    ).toEqual(['flight 01:10+292, OSL 01:55+292 FRA 04:00+292']);
  });
});

describe('ITA', () => {
  test('station times survive the conversion of their Rome label to UTC', () => {
    expect(summarizeDuties([buildEvent('AZ9101 FCO BOS', '09:25', '12:35')])).toEqual([
      'flight ?, FCO 09:25 BOS 18:35',
    ]);
  });

  test('its report title means nothing in another airline’s calendar', () => {
    const events = [
      buildEvent('Report LHR', '07:00'),
      buildEvent('LH 9101: LHR-FRA', '08:00', '10:00'),
    ];

    expect(listFailureCodes(events)).toEqual(['eventUnknown']);
  });
});

describe('AIMS', () => {
  const stationNotes = ['9101 - FRA (0900) - XQZ (1400)', '* All times in Local Station'];
  const stationEvent = buildEvent('9101 FRA-XQZ', '08:00', '11:00', { notes: stationNotes });

  test('marks actual times, but not estimated ones', () => {
    const [duty] = readEvents([
      buildAimsEvent('07:00', ['9101 - FRA (A0810) - OSL (E1010)']),
    ]).duties;

    expect(duty.sectors[0]).toMatchObject({ isOffBlocksActual: true, isOnBlocksActual: false });
  });

  test('takes the post-flight duty from the debriefing time', () => {
    const event = buildAimsEvent('07:00', [
      '9101 - FRA (0800) - OSL (1000)',
      'Debriefing time : 1045',
    ]);

    expect(readEvents([event]).duties[0].postFlightMinutes).toBe(45);
  });

  test('a star before the origin makes only that sector positioning', () => {
    const event = buildAimsEvent('07:00', [
      '9101 - FRA (0800) - OSL (1000)',
      'SK9102 - *OSL (1100) - FRA (1300)',
    ]);

    expect(summarizeDuties([event])).toEqual([
      'flight 07:00, FRA 08:00 OSL 10:00, DH OSL 11:00 FRA 13:00',
    ]);
  });

  test('a scheduled time before the previous actual one stays on its day', () => {
    const event = buildAimsEvent('07:00', [
      '9101 - FRA (A0910) - OSL (A1110)',
      '9102 - OSL (1100) - FRA (1300)',
    ]);

    expect(summarizeDuties([event])).toEqual([
      'flight 07:00, FRA 09:10 OSL 11:10, OSL 11:00 FRA 13:00',
    ]);
  });

  test('a rotation in one event is dated by its day marks', () => {
    const lines = [
      '9101 - FRA (0800) - JFK (1600)',
      'Reporting time : 2100+2',
      '9102 - JFK (2200⁺²) - FRA (0500+3)',
    ];

    expect(summarizeDuties([buildAimsEvent('07:00', lines, '05:30+3')])).toEqual([
      'flight 07:00, FRA 08:00 JFK 16:00',
      'flight 21:00+2, JFK 22:00+2 FRA 05:00+3',
    ]);
  });

  test.each([
    [
      'one sector line is damaged',
      ['9101 - FRA (0800) - OSL (1000)', '9102 - OSL (1100) - FRA'],
      '13:00',
    ],
    ['a clock time is invalid', ['9101 - FRA (0800) - OSL (1075)'], '11:00'],
    ['its sectors end days before it does', ['9101 - FRA (0800) - OSL (1000)'], '13:00+2'],
  ])('an event is not read when %s', (_name, lines, endTime) => {
    expect(listFailureCodes([buildAimsEvent('07:00', lines, endTime)])).toEqual([
      'eventUnreadable',
    ]);
  });

  test('notes without a time basis ask for the zone', () => {
    const event = buildEvent('9101 FRA-OSL', '08:00', '10:00', {
      notes: ['9101 - FRA (0900) - OSL (1100)'],
    });

    expect(listFailureCodes([event])).toEqual(['timeZoneMissing']);
  });

  test('station time at an unknown airport asks for its zone', () => {
    expect(readEvents([stationEvent]).unreadEvents[0].failure).toEqual({
      code: 'airportUnknown',
      airportCode: 'XQZ',
    });
  });

  test('station time uses the zone that the user gave an airport', () => {
    expect(
      summarizeDuties([stationEvent], { airportTimeZones: { XQZ: 'Europe/Istanbul' } }),
    ).toEqual(['flight ?, FRA 08:00 XQZ 11:00']);
  });
});
