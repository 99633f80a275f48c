import { loadGuidelines } from './guidelines.js';
import { listMissingInputs } from './inputs.js';
import { lookUpHoldover } from './lookUpHoldover.js';

/** Returns the lookup result for the pilot's `inputs`. No default replaces a missing input. */
export function evaluateInputs(inputs) {
  if (listMissingInputs(inputs).length > 0) return { reason: 'missingInput' };
  return lookUpHoldover(loadGuidelines(inputs.authority), inputs);
}
