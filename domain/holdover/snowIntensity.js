import { loadGuidelines } from './guidelines.js';
import { getReportedSnowIntensity } from './metar/classifyWeather.js';

/**
 * Returns the rows of the snowfall intensity table for `period` ("day" or "night") and `oatC`.
 * A row covers the visibilities above `above…` up to and including `max…`; null is an open bound.
 */
export function listSnowIntensities(guidelines, { period, oatC }) {
  const column = `${period}${oatC > -1 ? 'AboveMinus1C' : 'AtOrBelowMinus1C'}`;
  return guidelines.snowfallIntensity.rows.map((row, index, rows) => ({
    aboveVisibilityM: rows[index - 1]?.maxVisibilityM ?? null,
    aboveVisibilitySm: rows[index - 1]?.maxVisibilitySm ?? null,
    maxVisibilityM: row.maxVisibilityM,
    maxVisibilitySm: row.maxVisibilitySm,
    weatherCondition: `${row[column]}Snow`,
  }));
}

/**
 * Returns the snow condition of `snowVisibility`, or null without it or a temperature. The same
 * visibility can mean heavier snow at another temperature or under another authority.
 */
export function findSnowCondition(snowVisibility, { authority, oatC }) {
  if (!snowVisibility || !Number.isFinite(oatC)) return null;
  const { period, maxVisibilityM } = snowVisibility;
  const rows = listSnowIntensities(loadGuidelines(authority), { period, oatC });
  return rows.find((row) => row.maxVisibilityM === maxVisibilityM)?.weatherCondition ?? null;
}

/** Returns the `{ period, maxVisibilityM }` of a METAR, or null without snow or a visibility. */
export function getReportedSnowVisibility(report, { period, authority }) {
  const { visibilityM, visibilitySm } = report;
  if (visibilityM === null || !getReportedSnowIntensity(report)) return null;
  // 5/8 SM converts to 1,006 m, which is in a milder row.
  const { maxVisibilityM } = loadGuidelines(authority).snowfallIntensity.rows.find((row) =>
    visibilitySm === null
      ? visibilityM <= (row.maxVisibilityM ?? Infinity)
      : visibilitySm <= (row.maxVisibilitySm ?? Infinity),
  );
  return { period, maxVisibilityM };
}
