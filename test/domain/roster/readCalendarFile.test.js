import { buildEvent } from '../../fixtures/rosterFiles.js';
import { listFailureCodes, readEvents, summarizeDuties } from './readEvents.js';

const FLIGHT = buildEvent('LH 9101: FRA-OSL', '08:00', '10:00');
const listTypes = (titles, options) =>
  titles.map((title) => readEvents([buildEvent(title, '08:00', '12:00')], options).duties[0]?.type);

describe('activity codes', () => {
  test.each([
    ['otherStandby', ['SBY', 'Standby at home', 'SBY-BCS', 'IM', 'SB90  FRA-FRA']],
    ['airportStandby', ['ASBY', 'APSBY-BCS', 'Standby (SBAO)']],
    ['reserve', ['RES', 'RES10  FRA-FRA', 'RE  Reserva']],
    ['ground', ['SM', 'SEP', 'OFC8  FRA-FRA', 'Office Day', 'TRAINING A320']],
    ['positioning', ['DH SUPERF', 'GRD']],
  ])('give the type %s', (type, titles) => {
    expect(listTypes(titles)).toEqual(titles.map(() => type));
  });

  test.each([
    'Sim card',
    'RE: dinner',
    'SEP 12 party',
    'Buy SIM',
    'OFF-SITE',
    'FRA-OSL',
    'Office party',
    'FTGD',
    'DH',
    'SB60 FRA-FRA',
    'LH 9101: FRA-LAX-FRA',
  ])('"%s" is asked about, and is no duty', (title) => {
    const { duties, unreadEvents } = readEvents([buildEvent(title, '08:00', '12:00')]);

    expect({ duties, titles: unreadEvents.map((event) => event.title) }).toEqual({
      duties: [],
      titles: [title],
    });
  });

  test('are airports within a route', () => {
    expect(listTypes(['9101 RES-AEP', '✈️ SBY - PHL'])).toEqual(['flight', 'flight']);
  });

  test('take the user’s meaning before the listed one', () => {
    const codeMeanings = [
      { code: 'SBY', type: 'airportStandby' },
      { code: 'FTGD', type: 'ground' },
      { code: 'IM', type: 'off' },
    ];

    expect(listTypes(['SBY', 'FTGD', 'IM'], { codeMeanings })).toEqual([
      'airportStandby',
      'ground',
      undefined,
    ]);
  });

  test('"DH" as hotel rest leaves "DH" with a route positioning', () => {
    const codeMeanings = [{ code: 'DH', type: 'off' }];

    expect(listTypes(['DH', 'DH LH 9101: FRA-MUC', 'DH FRA-MUC'], { codeMeanings })).toEqual([
      undefined,
      'positioning',
      'positioning',
    ]);
  });

  test('are never taken from the notes', () => {
    const notes = ['SBY', '9101 - FRA (0800) - OSL (1000)', '* All times in UTC'];

    expect(summarizeDuties([buildEvent('Lunch', '08:00', '12:00', { notes })])).toEqual([]);
  });
});

describe('duty boundaries', () => {
  test.each([
    ['19:59', 1],
    ['20:00', 2],
  ])(
    'a sector without a report at %s after an arrival at 10:00 gives %i',
    (startTime, dutyCount) => {
      expect(
        summarizeDuties([FLIGHT, buildEvent('LH 9102: OSL-FRA', startTime, '22:00')]),
      ).toHaveLength(dutyCount);
    },
  );

  test('a report starts a duty after any gap', () => {
    const events = [
      FLIGHT,
      buildEvent('C/I', '13:00'),
      buildEvent('LH 9102: OSL-FRA', '14:00', '16:00'),
    ];

    expect(summarizeDuties(events)).toHaveLength(2);
  });

  test('a report without a sector is asked about', () => {
    expect(listFailureCodes([FLIGHT, buildEvent('C/I', '07:00+1')])).toEqual(['eventUnreadable']);
  });

  test('of two exports of a retimed sector, the later arrival counts', () => {
    expect(summarizeDuties([buildEvent('LH 9101: FRA-OSL', '08:20', '10:20'), FLIGHT])).toEqual([
      'flight ?, FRA 08:20 OSL 10:20',
    ]);
  });

  test('a sector that lasts a whole rotation is asked about', () => {
    expect(listFailureCodes([buildEvent('LH 9101: FRA-LAX', '08:00', '10:00+3')])).toEqual([
      'eventUnreadable',
    ]);
  });

  test('home standby is void after an earlier report', () => {
    expect(
      summarizeDuties([buildEvent('C/I', '07:00'), FLIGHT, buildEvent('SBY', '07:30', '18:00')]),
    ).toHaveLength(1);
  });
});

describe('all-day standby', () => {
  test.each([
    ['as a date', buildEvent('SBY', '+0', '+1')],
    ['with "Full day" in its notes', buildEvent('SBY', '00:00', '23:59', { notes: ['Full day'] })],
  ])('%s asks for its hours', (_name, event) => {
    expect(listFailureCodes([event])).toEqual(['hoursMissing']);
  });

  test('becomes one duty a day at the given hours of home base', () => {
    const codeMeanings = [
      { code: 'SBY', type: 'otherStandby', hours: { startMinute: 20 * 60, endMinute: 4 * 60 } },
    ];

    expect(summarizeDuties([buildEvent('SBY', '+0', '+2')], { codeMeanings })).toEqual([
      'otherStandby 19:00-03:00+1',
      'otherStandby 19:00+1-03:00+2',
    ]);
  });
});

describe('the covered periods', () => {
  test('run from the first roster event to the last, days off included', () => {
    const events = [buildEvent('Dentist', '08:00-9'), FLIGHT, buildEvent('OFF', '+3', '+5')];

    expect(readEvents(events).coveredPeriods).toEqual([
      { firstDate: '2027-01-12', lastDate: '2027-01-16' },
    ]);
  });

  test('leave out more than a week without a roster event', () => {
    expect(
      readEvents([FLIGHT, buildEvent('SIM', '08:00+9', '12:00+9')]).coveredPeriods,
    ).toHaveLength(2);
  });

  test('limit the personal events that are asked about', () => {
    expect(listFailureCodes([FLIGHT, buildEvent('Dentist', '08:00+9')])).toEqual([]);
  });
});

test('the result holds no notes, and no title of a duty', () => {
  const event = buildEvent('SIM with Captain Example', '08:00', '12:00', {
    notes: ['Crew: Example'],
  });

  expect(JSON.stringify(readEvents([event]))).not.toContain('Example');
});
