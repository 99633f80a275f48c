import { lookUpAcclimatisation } from '../../../domain/ftl/acclimatisation.js';
import { calculateFdp } from '../../../domain/ftl/calculateFdp.js';
import { parseDayIndex } from '../../../domain/ftl/calendarDates.js';
import { checkRoster, evaluateRoster } from '../../../domain/ftl/checkRoster.js';
import { calculateMinimumRest, calculateTimeZoneRest } from '../../../domain/ftl/minimumRest.js';
import { listCumulativeTotals } from '../../../domain/ftl/rules/cumulativeLimits.js';
import { getZoneDifferenceMinutes } from '../../../domain/time/timeZones.js';
import dutyCases from '../../fixtures/ftlCases.json' with { type: 'json' };
import { parseInstants } from '../../fixtures/ftlDuties.js';
import rosterCases from '../../fixtures/rosterCases.json' with { type: 'json' };

function calculateAcclimatisation({
  acclimatisedOffsetMinutes,
  localOffsetMinutes,
  elapsedMinutes,
}) {
  const differenceMinutes = getZoneDifferenceMinutes(acclimatisedOffsetMinutes, localOffsetMinutes);
  const state = lookUpAcclimatisation(differenceMinutes, elapsedMinutes);
  const offsetsByState = { B: acclimatisedOffsetMinutes, D: localOffsetMinutes, X: null };
  return { state, referenceOffsetMinutes: offsetsByState[state] };
}

function calculateCumulativeTotals({ date, history }) {
  const { ledger } = evaluateRoster([], { homeBase: 'UTC', dayTotals: history });
  const totals = listCumulativeTotals(ledger, parseDayIndex(date));
  return {
    totalMinutes: Object.fromEntries(totals.map(({ rule, totalMinutes }) => [rule, totalMinutes])),
    exceededLimits: totals.filter(({ leftMinutes }) => leftMinutes < 0).map(({ rule }) => rule),
  };
}

const CALCULATORS = {
  fdp: calculateFdp,
  acclimatisation: calculateAcclimatisation,
  minimum_rest: calculateMinimumRest,
  time_zone_rest: calculateTimeZoneRest,
  cumulative: calculateCumulativeTotals,
};

test.each(parseInstants(dutyCases.cases))('$id: $description', ({ kind, input, expected }) => {
  expect(CALCULATORS[kind]({ ...dutyCases.defaults[kind], ...input })).toMatchObject(expected);
});

test.each(parseInstants(rosterCases))('roster $id: $description', ({ input, expected }) => {
  expect(checkRoster(input)).toMatchObject(expected);
});
