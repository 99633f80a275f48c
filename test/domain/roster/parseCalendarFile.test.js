import { MAX_EVENT_COUNT } from '../../../domain/roster/limits.js';
import { readCalendarFile } from '../../../domain/roster/readCalendarFile.js';
import { buildCalendar, buildEvent } from '../../fixtures/rosterFiles.js';
import { catchFailure, listFailureCodes, readEvents, summarizeDuties } from './readEvents.js';

const buildFlight = (zone) => buildEvent('LH 9101: FRA-LHR', '08:00', '09:00', { zone });
const buildSimulator = (...lines) =>
  buildEvent('SIM', '08:00', '12:00', { zone: 'Europe/Berlin', lines });
const buildZone = (rule) =>
  [
    'BEGIN:VTIMEZONE',
    'TZID:W. Europe Standard Time',
    'BEGIN:STANDARD',
    'DTSTART:16010101T030000',
    'TZOFFSETFROM:+0200',
    'TZOFFSETTO:+0100',
    `RRULE:${rule}`,
    'END:STANDARD',
    'END:VTIMEZONE',
  ].join('\r\n');

describe('time zones', () => {
  test.each([null, 'Crew Time'])('the zone %p is asked for, and no duty guessed', (zone) => {
    expect(readEvents([buildFlight(zone)])).toMatchObject({
      duties: [],
      unreadEvents: [{ failure: { code: 'timeZoneMissing' } }],
    });
  });

  test.each([
    ['UTC', 'FRA 08:00 LHR 09:00'],
    ['Europe/Berlin', 'FRA 07:00 LHR 08:00'],
    ['station', 'FRA 07:00 LHR 09:00'],
  ])('the answer %s gives %s', (assumedZone, sector) => {
    expect(summarizeDuties([buildFlight(null)], { assumedZone })).toEqual([`flight ?, ${sector}`]);
  });

  test('a name that is not IANA’s is read from its VTIMEZONE', () => {
    const events = [
      buildZone('FREQ=YEARLY;BYDAY=-1SU;BYMONTH=10'),
      buildFlight('W. Europe Standard Time'),
    ];

    expect(summarizeDuties(events)).toEqual(['flight ?, FRA 07:00 LHR 08:00']);
  });

  test('a VTIMEZONE at the end of a long file applies to every event', () => {
    const zone = 'W. Europe Standard Time';
    const events = Array.from({ length: 120 }, (_, day) =>
      buildEvent('SIM', `08:00+${day}`, `12:00+${day}`, { zone }),
    );

    expect(
      summarizeDuties([...events, buildZone('FREQ=YEARLY;BYDAY=-1SU;BYMONTH=10')]),
    ).toHaveLength(120);
  });

  test('a VTIMEZONE that changes every second is not evaluated', () => {
    expect(
      listFailureCodes([buildZone('FREQ=SECONDLY'), buildFlight('W. Europe Standard Time')]),
    ).toEqual(['timeZoneMissing']);
  });
});

describe('a repeating duty', () => {
  test('keeps its clock time into summer time', () => {
    expect(summarizeDuties([buildSimulator('RRULE:FREQ=WEEKLY;INTERVAL=12;COUNT=2')])).toEqual([
      'ground 07:00-11:00',
      'ground 06:00+84-10:00+84',
    ]);
  });

  test('includes the occurrence at its UNTIL in UTC', () => {
    expect(
      summarizeDuties([buildSimulator('RRULE:FREQ=DAILY;UNTIL=20270114T070000Z')]),
    ).toHaveLength(3);
  });

  test('omits an excluded occurrence', () => {
    expect(
      summarizeDuties([buildSimulator('RRULE:FREQ=DAILY;COUNT=2', 'EXDATE:20270112T070000Z')]),
    ).toEqual(['ground 07:00+1-11:00+1']);
  });

  test('takes a moved occurrence once', () => {
    const events = [
      buildSimulator('UID:1', 'RRULE:FREQ=WEEKLY;WKST=MO;BYDAY=TU,WE;COUNT=2'),
      buildEvent('SIM', '13:00+1', '17:00+1', {
        lines: ['UID:1', 'RECURRENCE-ID:20270113T070000Z'],
      }),
    ];

    expect(summarizeDuties(events)).toEqual(['ground 07:00-11:00', 'ground 13:00+1-17:00+1']);
  });

  test.each([
    ['FREQ=DAILY', 'recurrenceEndless'],
    ['FREQ=DAILY;COUNT=999999999', 'tooManyEvents'],
    ['FREQ=DAILY;UNTIL=99991231', 'tooManyEvents'],
    ['FREQ=DAILY;COUNT=8001', 'tooManyDuties'],
    ['FREQ=SECONDLY;UNTIL=20280101', 'recurrenceUnsupported'],
    ['FREQ=DAILY;BYMONTH=2;BYMONTHDAY=30;COUNT=2', 'recurrenceUnsupported'],
    ['FREQ=DAILY;INTERVAL=7;BYDAY=MO;COUNT=2', 'recurrenceUnsupported'],
    ['FREQ=MONTHLY;BYDAY=9MO;BYMONTHDAY=1;COUNT=2', 'recurrenceUnsupported'],
  ])('with %s is refused as %s', (rule, code) => {
    expect(catchFailure(() => readEvents([buildSimulator(`RRULE:${rule}`)])).code).toBe(code);
  });
});

test('a personal event that repeats forever is asked about once', () => {
  const birthday = buildEvent('Birthday', '-900', '-899', { lines: ['RRULE:FREQ=YEARLY'] });

  expect(listFailureCodes([birthday, buildFlight()])).toEqual(['eventUnknown']);
});

test('a DURATION gives the end', () => {
  expect(summarizeDuties([buildSimulator().replace(/DTEND.*/, 'DURATION:PT3H30M')])).toEqual([
    'ground 07:00-10:30',
  ]);
});

test.each([
  ['rosterFileUnknown', () => 'Date,TotalTime'],
  ['calendarDamaged', () => buildCalendar(buildFlight()).slice(0, -20)],
  ['calendarDamaged', () => buildCalendar(buildFlight().replace('20270112', '20271312'))],
  ['tooManyEvents', () => buildCalendar('BEGIN:VEVENT\n'.repeat(MAX_EVENT_COUNT + 1))],
  ['rosterFileTooLarge', () => buildCalendar(' '.repeat(20_000_000))],
])('refuses a file as %s', (code, buildText) => {
  expect(catchFailure(() => readCalendarFile(buildText(), { homeBase: 'FRA' })).code).toBe(code);
});
