import { loadGuidelines } from './guidelines.js';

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
 * Returns `inputs` with the weather condition of `snowVisibility`, which may be null. The same
 * visibility can mean heavier snow at another temperature or under another authority.
 */
export function applySnowVisibility(inputs, snowVisibility) {
  const { authority, oatC } = inputs;
  if (!snowVisibility || oatC === null) return inputs;
  const { period, maxVisibilityM } = snowVisibility;
  const rows = listSnowIntensities(loadGuidelines(authority), { period, oatC });
  const { weatherCondition } = rows.find((row) => row.maxVisibilityM === maxVisibilityM);
  return { ...inputs, weatherCondition };
}
