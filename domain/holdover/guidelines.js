const AUGUST_INDEX = 7;

// An inline require is evaluated on the first call, which keeps the tables out of start-up.
const GUIDELINE_LOADERS = {
  FAA: () => require('./data/faa-2026-27.json'),
  TC: () => require('./data/tc-2026-27.json'),
};

/** Returns the content of the data file of `authority`, "FAA" or "TC". */
export const loadGuidelines = (authority) => GUIDELINE_LOADERS[authority]();

/** The `season` "2026-27" is out of date from 1 August 2027. */
export function isSeasonOutOfDate(season, now) {
  const startYear = Number(season.slice(0, 4));
  return now >= Date.UTC(startYear + 1, AUGUST_INDEX, 1);
}
