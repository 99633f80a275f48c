import { FailureError } from '../failure.js';
import { AUTHORITIES, PERIODS } from './inputs.js';
import { classifyWeather } from './metar/classifyWeather.js';
import { findMetars } from './metar/findMetars.js';
import { findSnowCondition, getReportedSnowVisibility } from './snowIntensity.js';

/**
 * Returns `{ oatC, visibilityM, qnhHpa, weatherCondition }` for the latest METAR in `text`. A missing
 * value is null, as is a condition that the guidance does not cover. `period` is "day" or "night".
 *
 * Throws a failure of findMetars, "severalStations" or "invalidOptions".
 */
export function readMetar(text, { period = 'night', authority = 'FAA' } = {}) {
  if (!PERIODS.includes(period) || !AUTHORITIES.includes(authority)) {
    throw new FailureError('invalidOptions', { period, authority });
  }
  const { reports, failure } = findMetars(text);
  if (failure) throw new FailureError(failure.code);
  if (reports.length > 1) {
    throw new FailureError('severalStations', { stations: reports.map(({ station }) => station) });
  }

  const [report] = reports;
  const { oatC, visibilityM, qnhHpa } = report;
  const snowVisibility = getReportedSnowVisibility(report, { period, authority });
  const snowCondition = findSnowCondition(snowVisibility, { authority, oatC });
  return { oatC, visibilityM, qnhHpa, weatherCondition: classifyWeather(report, snowCondition) };
}
