import { findCurrentDuty } from '../../../domain/ftl/dutyPhase.js';
import { buildFlight, parseTime } from '../../fixtures/ftlDuties.js';

const DUTIES = [
  buildFlight(0, 'LHR LHR', '08:00', '12:00'),
  buildFlight(1, 'LHR LHR', '08:00', '12:00'),
];

test.each([
  ['before the first report', '06:00', 0],
  ['while a late arrival is still possible', '16:00', 0],
  ['in the evening', '21:00', 1],
  ['after the last duty', '08:00+9', 1],
])('the current duty %s', (_description, time, expectedIndex) => {
  expect(findCurrentDuty(DUTIES, parseTime(time))).toBe(DUTIES[expectedIndex]);
});
