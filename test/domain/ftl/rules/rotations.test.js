import {
  buildDuty,
  buildFlight,
  checkDuties,
  findMissingCode,
  listViolations,
  parseTime,
} from '../../../fixtures/ftlDuties.js';

// Ends at 06:00 on day 2, after 44:00, and needs 2 local nights.
const WEST_ROTATION = [
  buildFlight(0, 'LHR JFK', '10:00', '18:00'),
  buildFlight(1, 'JFK LHR', '22:30', '05:30+1'),
];

test('reserve ends the time-zone rest too', () => {
  const reserve = buildDuty({ day: 3, type: 'reserve', report: '10:00', end: '12:00' });

  expect(checkDuties([...WEST_ROTATION, reserve])[2].findings).toMatchObject([
    {
      rule: 'timeZoneRest',
      nightCount: 1,
      requiredNightCount: 2,
      earliestStartAt: parseTime('06:00+4'),
    },
  ]);
});

test('a rotation that turns east on its second duty is reported on its first', () => {
  const eastRotation = [
    buildFlight(4, 'LHR ATH', '10:00', '14:00'),
    buildFlight(5, 'ATH DEL', '10:00', '16:00'),
  ];

  expect(listViolations([...WEST_ROTATION, ...eastRotation])).toEqual([
    [],
    [],
    ['eastWestTransition'],
    [],
  ]);
});

test('two rotations in one direction need no third night', () => {
  expect(
    listViolations([...WEST_ROTATION, buildFlight(4, 'LHR BOS', '10:00', '17:00')])[2],
  ).toEqual([]);
});

test('positioning out and back is no rotation', () => {
  const duties = WEST_ROTATION.map((duty) => ({ ...duty, type: 'positioning' }));

  expect(listViolations([...duties, buildDuty({ day: 3, end: '12:00' })])[2]).toEqual([]);
});

test('the time-zone rest is not checked until the start of the rotation is known', () => {
  const duties = [WEST_ROTATION[1], buildDuty({ day: 4 })];

  expect(findMissingCode('timeZoneRest', duties)).toBe('earlierDuties');
});

test('the east-west transition is not checked until 3 nights at home base are known', () => {
  const settings = { knownFromAt: parseTime('12:00-2') };

  expect(findMissingCode('eastWestTransition', [WEST_ROTATION[0]], settings)).toBe('earlierDuties');
});

test('a rest 12:00 from home base is opposite to a westward rotation', () => {
  const duties = [...WEST_ROTATION, buildFlight(4, 'LHR NAN', '10:00', '22:00')];

  expect(listViolations(duties)[2]).toEqual(['eastWestTransition']);
});
