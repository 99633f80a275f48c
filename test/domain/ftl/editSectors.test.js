import { applyRoute, listRouteCodes, replaceSectors } from '../../../domain/ftl/editSectors.js';
import { formatClockTime } from '../../../domain/time/formatTime.js';
import { buildDuty } from '../../fixtures/ftlDuties.js';

const DUTY = buildDuty({
  route: 'VIE CDG VIE',
  sectorTimes: [
    ['09:00', '11:00', { carriesCrewRest: true }],
    ['12:00', '14:00'],
  ],
  restPlan: { periods: [{ id: 'captain', alarmOn: true }], cruiseTimer: { isArmed: true } },
});

test.each([
  ['VIE ORY VIE', '09:00 12:00'],
  ['VIE CDG VIE FCO VIE', '09:00 12:00 none none'],
  ['VIE CDG', '09:00'],
  ['CDG VIE', '12:00'],
  ['GRZ VIE CDG VIE', 'none 09:00 12:00'],
])('the route %s keeps the off-blocks times %s', (route, expectedTimes) => {
  const sectors = applyRoute(DUTY.sectors, route.split(' '));

  expect(listRouteCodes(sectors).join(' ')).toBe(route);
  expect(
    sectors
      .map(({ offBlocksAt }) => (offBlocksAt ? formatClockTime(offBlocksAt) : 'none'))
      .join(' '),
  ).toBe(expectedTimes);
});

test('crew rest is deleted with the sector that carries it', () => {
  expect(replaceSectors(DUTY, DUTY.sectors.slice(1)).restPlan).toMatchObject({
    periods: [],
    cruiseTimer: null,
  });
});

test('a duty whose sectors are all positioning is of that type', () => {
  const sectors = DUTY.sectors.map((sector) => ({ ...sector, isPositioning: true }));

  expect(replaceSectors(DUTY, sectors).type).toBe('positioning');
});
