import {
  buildDuty,
  buildFlight,
  checkDuties,
  findMissingCode,
  parseTime,
} from '../../../fixtures/ftlDuties.js';

const NEW_YORK = 'America/New_York';
const listStates = (duties, settings) =>
  checkDuties(duties, settings).map(({ acclimatisationState }) => acclimatisationState);

test('a first duty over 2 hours from home base has no limit before the answer', () => {
  expect(checkDuties([buildDuty({ timeZone: NEW_YORK })])).toMatchObject([
    { acclimatisationState: null, maxFdpMinutes: null, status: null },
  ]);
});

test('a first duty exactly 2 hours from home base is read in local time', () => {
  const [result] = checkDuties([buildDuty({ report: '06:00', timeZone: 'Europe/Helsinki' })]);

  expect(result.maxFdpMinutes).toBe(780);
});

test.each([
  [{ type: 'local' }, 'D'],
  [{ type: 'unknown' }, 'X'],
  [{ type: 'otherZone', elapsedMinutes: 0 }, 'B'],
  [{ type: 'otherZone', elapsedMinutes: 2880 }, 'X'],
  [{ type: 'otherZone', elapsedMinutes: 4320 }, 'D'],
  [{ type: 'otherZone', elapsedMinutes: null }, null],
  [{ type: 'otherZone', timeZone: 'America/Chicago', elapsedMinutes: null }, 'D'],
])('the answer %j gives state %s', (acclimatisation, expectedState) => {
  expect(listStates([buildDuty({ timeZone: NEW_YORK, acclimatisation })])).toEqual([expectedState]);
});

test.each([
  [false, 660],
  [true, 720],
])('state X with hasFrm %s gives %i minutes', (hasFrm, expectedMinutes) => {
  const [result] = checkDuties([buildDuty({ acclimatisation: { type: 'unknown' } })], { hasFrm });

  expect(result.maxFdpMinutes).toBe(expectedMinutes);
});

test('an answer overrides the derived state', () => {
  const duties = [
    buildFlight(0, 'LHR JFK', '10:00', '18:00'),
    buildFlight(1, 'JFK LHR', '22:00', '05:00+1', { acclimatisation: { type: 'unknown' } }),
  ];

  expect(listStates(duties)).toEqual(['D', 'X']);
});

test('a duty far from the last arrival asks again', () => {
  const duties = [
    buildFlight(0, 'LHR JFK', '10:00', '18:00'),
    buildFlight(3, 'LHR EDI', '10:00', '12:00'),
  ];

  expect(listStates(duties)).toEqual(['D', null]);
});

test('a return after acclimatising elsewhere reads Table 1 at home base', () => {
  const duties = [
    buildFlight(0, 'LHR JFK', '10:00', '18:00'),
    buildFlight(4, 'JFK LHR', '14:00', '21:00'),
    buildFlight(7, 'LHR EDI', '08:00', '10:00'),
  ];

  expect(listStates(duties)).toEqual(['D', 'D', 'X']);
});

test('an unknown reporting airport gives no limit', () => {
  expect(findMissingCode('fdp', [buildFlight(0, 'QQQ LHR', '10:00', '12:00')])).toBe('airport');
});

test('a zone from the user makes an unknown airport count', () => {
  const settings = { airportTimeZones: { QQQ: 'Europe/Paris' } };

  expect(listStates([buildFlight(0, 'QQQ LHR', '10:00', '12:00')], settings)).toEqual(['D']);
});

test.each([
  ['08:00-5', undefined],
  ['08:01-5', 'acclimatisation'],
])('a roster known from %s leaves the state missing %s', (knownFrom, expectedCode) => {
  const settings = { knownFromAt: parseTime(knownFrom) };

  expect(findMissingCode('acclimatisation', [buildDuty()], settings)).toBe(expectedCode);
});
