import { formatSignedNumber } from '../text/formatNumber.js';
import { formatDuration } from '../time/formatTime.js';

const TYPE_NUMERALS = { 1: 'I', 2: 'II', 3: 'III', 4: 'IV' };

/** "Type IV" */
export const formatFluidType = (fluidType) => `Type ${TYPE_NUMERALS[fluidType]}`;

/** "75/25" */
export const formatDilution = (dilution) => `${dilution}/${100 - dilution}`;

/** "−3 °C" */
export const formatTemperature = (temperatureC) => `${formatSignedNumber(temperatureC)} °C`;

/** "15–30", or "45" for equal limits. */
export const formatLimitMinutes = ({ minMinutes, maxMinutes }) =>
  minMinutes === maxMinutes ? `${maxMinutes}` : `${minMinutes}–${maxMinutes}`;

/** "15–30 min" */
export const formatHoldoverRange = (limits) => `${formatLimitMinutes(limits)} min`;

/** "1:50–2:15 h", or "12:00 h" for equal limits, in the notation of the published tables. */
export function formatHoldoverHours({ minMinutes, maxMinutes }) {
  const maxText = `${formatDuration(maxMinutes)} h`;
  return minMinutes === maxMinutes ? maxText : `${formatDuration(minMinutes)}–${maxText}`;
}

/** "15–30 min" or "No time" for a lookup `result`, and null while an input is missing. */
export function formatLookupResult(result) {
  if (result.reason === 'missingInput') return null;
  return result.reason ? 'No time' : formatHoldoverRange(result);
}

/** "FAA 2026-27 · Table 20", or "FAA 2026-27" without a `tableNumber`. */
export function formatTableName({ authority, season }, tableNumber) {
  return tableNumber ? `${authority} ${season} · Table ${tableNumber}` : `${authority} ${season}`;
}

/** Transport Canada allows no contamination check in place of a new Type I treatment. */
export function describeExpiryAction({ authority, fluidType }) {
  return authority === 'TC' && fluidType === 1
    ? 'A new treatment is required before takeoff.'
    : 'A pre-takeoff contamination check or a new treatment is required.';
}
