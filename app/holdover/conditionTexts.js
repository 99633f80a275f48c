import { formatAltitude } from '../../domain/altitude/altitudeUnits.js';
import { isFromMetar } from '../../domain/holdover/conditions.js';
import { findFluid } from '../../domain/holdover/fluids.js';
import { formatDilution } from '../../domain/holdover/formatHoldover.js';
import { loadGuidelines } from '../../domain/holdover/guidelines.js';
import { listMissingInputs } from '../../domain/holdover/inputs.js';
import { parseMetar } from '../../domain/holdover/metar/findMetars.js';
import { listSnowIntensities } from '../../domain/holdover/snowIntensity.js';
import { joinTexts } from '../../domain/text/joinTexts.js';
import { formatFluidType } from './holdoverTexts.js';

export const SURFACE_LABELS = { composite: 'Composite', aluminum: 'Aluminium' };
export const RAMP_TEST_LABELS = { low: 'Low speed', middle: 'Middle speed', high: 'High speed' };
export const CONFIRMED_REPORT_TEXT = 'Old report, checked as still the same';

const FLUID_INPUT_NAMES = ['fluidType', 'fluidId', 'dilution', 'surface'];
const SIXTEENTH_FRACTIONS =
  ' 1/16 1/8 3/16 1/4 5/16 3/8 7/16 1/2 9/16 5/8 11/16 3/4 13/16 7/8 15/16'.split(' ');

/** "Type IV · Generic · 100/0", or null for an incomplete fluid. `loggedName` outlives the tables. */
export function describeFluid(inputs, loggedName) {
  const { authority, fluidType, fluidId, dilution, surface, rampTestSpeed } = inputs;
  if (listMissingInputs(inputs).some((name) => FLUID_INPUT_NAMES.includes(name))) return null;
  if (fluidType === 1) return `${formatFluidType(fluidType)} · ${SURFACE_LABELS[surface]} wing`;

  const brandName = loggedName ?? findFluid(loadGuidelines(authority), fluidId)?.name ?? fluidId;
  return joinTexts([
    formatFluidType(fluidType),
    brandName ?? 'Generic',
    formatDilution(dilution),
    fluidType === 3 && RAMP_TEST_LABELS[rampTestSpeed],
  ]);
}

/** "3/8" or "1 1/8" */
const formatMiles = (miles) =>
  [Math.floor(miles), SIXTEENTH_FRACTIONS[(miles % 1) * 16]].filter(Boolean).join(' ') || '0';

function formatBand(above, max, formatValue) {
  if (above === null) return `Up to ${formatValue(max)}`;
  if (max === null) return `Over ${formatValue(above)}`;
  return `Over ${formatValue(above)} to ${formatValue(max)}`;
}

/** Both take a row of listSnowIntensities. */
export const formatMetreBand = (row) =>
  `${formatBand(row.aboveVisibilityM, row.maxVisibilityM, formatAltitude)} m`;
export const formatMileBand = (row) =>
  `${formatBand(row.aboveVisibilitySm, row.maxVisibilitySm, formatMiles)} SM`;

/** "1,200 m" or "1 1/2 SM", in the unit of the report. */
export const formatReportedVisibility = ({ visibilityM, visibilitySm }) =>
  visibilitySm === null ? `${formatAltitude(visibilityM)} m` : `${formatMiles(visibilitySm)} SM`;

/** "1,200 m · night", or null when the weather condition does not depend on a visibility. */
export function describeSnowVisibility(conditions) {
  const { inputs, snowVisibility, metar } = conditions;
  if (!snowVisibility) return null;
  const { period, maxVisibilityM } = snowVisibility;
  if (isFromMetar(conditions, 'weatherCondition')) {
    return `${formatReportedVisibility(parseMetar(metar.text))} · ${period}`;
  }
  const row = listSnowIntensities(loadGuidelines(inputs.authority), {
    period,
    oatC: inputs.oatC,
  }).find((candidate) => candidate.maxVisibilityM === maxVisibilityM);
  return row ? `${formatMetreBand(row)} · ${period}` : period;
}
