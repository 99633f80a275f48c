import { planSuggestedRest } from '../../../domain/crewRest/planSuggestedRest.js';
import { buildDuty, parseTime } from '../../fixtures/ftlDuties.js';

const planRest = (sectorTimes, lastPattern) =>
  planSuggestedRest(buildDuty({ augmentation: '3FC', sectorTimes }), lastPattern);

test('puts the rest on the longest sector', () => {
  const { sectors } = planRest([
    ['09:00', '10:00'],
    ['11:00', '21:00'],
  ]);

  expect(sectors.map(({ carriesCrewRest }) => carriesCrewRest)).toEqual([false, true]);
});

test('follows the last pattern', () => {
  const { restPlan } = planRest([['09:00', '20:05']], { handoverMinutes: 10 });

  expect(restPlan.periods[1].startAt).toBe(parseTime('12:55'));
});

test('returns null when the cruise is a minute short of the minimum rest', () => {
  expect(planRest([['09:00', '16:14']])).toBeNull();
});

test('returns null for 4 sectors', () => {
  expect(planRest([['09:00', '19:00'], [], [], []])).toBeNull();
});
