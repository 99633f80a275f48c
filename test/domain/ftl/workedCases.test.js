import { calculateAcclimatisation } from '../../../domain/ftl/acclimatisation.js';
import { calculateFdp } from '../../../domain/ftl/calculateFdp.js';
import { calculateCumulativeTotals } from '../../../domain/ftl/cumulativeLimits.js';
import { calculateMinimumRest, calculateTimeZoneRest } from '../../../domain/ftl/minimumRest.js';
import workedCases from '../../fixtures/ftlCases.json' with { type: 'json' };

const CALCULATORS = {
  fdp: calculateFdp,
  acclimatisation: calculateAcclimatisation,
  minimum_rest: calculateMinimumRest,
  time_zone_rest: calculateTimeZoneRest,
  cumulative: calculateCumulativeTotals,
};

test.each(workedCases.cases)('$id: $description', ({ kind, input, expected }) => {
  const result = CALCULATORS[kind]({ ...workedCases.defaults[kind], ...input });

  expect(result).toMatchObject(expected);
});
