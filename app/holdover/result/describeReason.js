import { formatDilution } from '../../../domain/holdover/formatHoldover.js';
import { listMissingInputs } from '../../../domain/holdover/inputs.js';
import { findWeatherCondition } from '../../../domain/holdover/weatherConditions.js';
import { formatTemperature } from '../holdoverTexts.js';

const INPUT_NAMES = {
  fluidType: 'fluid',
  fluidId: 'fluid brand',
  dilution: 'dilution',
  surface: 'wing surface',
  oatC: 'temperature',
  weatherCondition: 'weather',
};

function describeMissingInputs(inputs) {
  const names = listMissingInputs(inputs).map((name) => INPUT_NAMES[name]);
  const leadingNames = names.slice(0, -1).join(', ');
  return `Select the ${[leadingNames, names.at(-1)].filter(Boolean).join(' and ')}.`;
}

const describeCellLimit = ({ oatMinC, oatAboveC }) =>
  oatMinC === undefined
    ? `at ${formatTemperature(oatAboveC)} and below`
    : `below ${formatTemperature(oatMinC)}`;

/** Explains the `reason` of a holdover or allowance `result` for `inputs`. */
export function describeReason(result, inputs) {
  const weather = findWeatherCondition(inputs.weatherCondition)?.title.toLowerCase();
  switch (result.reason) {
    case 'missingInput':
      return describeMissingInputs(inputs);
    case 'implausibleTemperature':
      return 'Confirm the temperature to see the time.';
    case 'weatherNotCovered':
      return `None is published for ${weather}.`;
    case 'outsideCellLimit':
      return `None is published for ${weather} ${describeCellLimit(result.cellLimit)}.`;
    case 'emptyCell':
      return `None is published for this fluid in ${weather} at ${formatTemperature(inputs.oatC)}.`;
    case 'belowLout':
      return `This fluid must not be used below its lowest operational use temperature (LOUT) of ${formatTemperature(result.loutC)}.`;
    case 'dilutionNotListed':
      return `None is published for this fluid at ${formatDilution(inputs.dilution)}.`;
    case 'brandRequired':
      return 'The fluid brand must be known. Select it under Fluid.';
    case 'fluidNotEligible':
      return 'Only undiluted Type III and Type IV fluids have one.';
    case 'fluidNotValidated':
      return 'This fluid has not been validated for allowance times.';
    default:
      return 'This fluid is not in the tables.';
  }
}
