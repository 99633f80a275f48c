import { loadGuidelines } from './guidelines.js';
import { listMissingInputs } from './inputs.js';
import { lookUpAllowance } from './lookUpAllowance.js';
import { lookUpHoldover } from './lookUpHoldover.js';
import { isIcePelletCondition } from './weatherConditions.js';

// Frozen and freezing weather is rare above this, and a lost sign first selects another row here:
// the warmest one is "−3 °C and above".
const MAX_PLAUSIBLE_OAT_C = 3;

const isTemperaturePlausible = ({ oatC, confirmedOatC, weatherCondition }) =>
  oatC <= MAX_PLAUSIBLE_OAT_C ||
  oatC === confirmedOatC ||
  weatherCondition === 'rainOnColdSoakedWing';

function lookUpLimits(guidelines, inputs) {
  if (!isIcePelletCondition(inputs.weatherCondition)) return lookUpHoldover(guidelines, inputs);
  const allowance = lookUpAllowance(guidelines, inputs);
  if (allowance.reason) return allowance;
  const { minutes } = allowance;
  return { ...allowance, isAllowance: true, minMinutes: minutes, maxMinutes: minutes };
}

/**
 * Returns the result of lookUpHoldover for the pilot's `inputs`, or in ice pellets that of
 * lookUpAllowance with `isAllowance` and equal limits. No default replaces a missing input, and a
 * time at an implausible temperature is withheld as `unconfirmedResult`.
 */
export function evaluateInputs(inputs) {
  if (listMissingInputs(inputs).length > 0) return { reason: 'missingInput' };
  const result = lookUpLimits(loadGuidelines(inputs.authority), inputs);
  if (result.reason || isTemperaturePlausible(inputs)) return result;
  return { reason: 'implausibleTemperature', unconfirmedResult: result };
}
