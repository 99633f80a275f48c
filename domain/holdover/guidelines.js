import faaGuidelines from './data/faa-2026-27.json' with { type: 'json' };
import tcGuidelines from './data/tc-2026-27.json' with { type: 'json' };

const AUGUST_INDEX = 7;
const GUIDELINES_BY_AUTHORITY = { FAA: faaGuidelines, TC: tcGuidelines };

/** Returns the content of the data file of `authority`, "FAA" or "TC". */
export const loadGuidelines = (authority) => GUIDELINES_BY_AUTHORITY[authority];

/** The `season` "2026-27" is out of date from 1 August 2027. */
export function isSeasonOutOfDate(season, now) {
  const startYear = Number(season.slice(0, 4));
  return now >= Date.UTC(startYear + 1, AUGUST_INDEX, 1);
}
