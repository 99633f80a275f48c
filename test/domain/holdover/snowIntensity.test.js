// Expected values are read from Table 57 of the FAA Holdover Time Guidelines, Winter 2026-2027.
import { listSnowIntensities } from '../../../domain/holdover/snowIntensity.js';
import { FAA } from './fixtures.js';

test.each([
  [1800, 'night', -6, 'moderateSnow'],
  [1800, 'day', -6, 'lightSnow'],
  [1000, 'day', -1, 'moderateSnow'],
  [1000, 'day', 0, 'heavySnow'],
  [5200, 'night', -1, 'veryLightSnow'],
  [5200, 'night', 0, 'lightSnow'],
])('up to %d m by %s at %d °C is %s', (maxVisibilityM, period, oatC, weatherCondition) => {
  expect(listSnowIntensities(FAA, { period, oatC })).toContainEqual(
    expect.objectContaining({ maxVisibilityM, weatherCondition }),
  );
});

test('a row starts above the maximum of the previous row', () => {
  expect(listSnowIntensities(FAA, { period: 'day', oatC: 0 })[1]).toMatchObject({
    aboveVisibilityM: 600,
    aboveVisibilitySm: 3 / 8,
  });
});
